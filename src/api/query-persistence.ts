import type { QueryCacheNotifyEvent } from '@tanstack/react-query';

import type { Device } from '@/device/device';

import { enqueueCacheWrite, eraseEncryptedCache, openEncryptedCache } from './encrypted-cache';
import { queryClient } from './query-client';
import {
  deleteStoredQuery,
  eraseStoredQueries,
  readStoredQueries,
  writeStoredQuery,
} from './query-storage';

let unsubscribe: (() => void) | undefined;

function persistChange(event: QueryCacheNotifyEvent): void {
  const { queryKey, state, meta } = event.query;
  if (meta?.isPersisted === false) return;

  const actionType = event.type === 'updated' ? event.action.type : null;
  if (event.type === 'removed' || (actionType === 'setState' && state.data === undefined)) {
    void enqueueCacheWrite((cache) => deleteStoredQuery(cache, queryKey));
  } else if (actionType === 'success') {
    const query = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    void enqueueCacheWrite((cache) => writeStoredQuery(cache, query));
  }
}

/**
 * Loads the stored queries as stale data, then stores each later change. TanStack's persisters do
 * not fit: one rewrites the whole cache as a single item, and the other stores keys unencrypted.
 */
export async function startQueryPersistence(device: Device): Promise<void> {
  const cache = await openEncryptedCache(device);
  for (const { queryKey, data, updatedAt } of await readStoredQueries(cache)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  unsubscribe = queryClient.getQueryCache().subscribe(persistChange);
}

export function stopQueryPersistence(): void {
  unsubscribe?.();
}

/** Removes every cached response and file from memory and from disk. */
export async function eraseCachedData(device: Device): Promise<void> {
  stopQueryPersistence();
  queryClient.clear();
  await eraseEncryptedCache(device).finally(eraseStoredQueries);
}
