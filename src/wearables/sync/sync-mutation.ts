import { MutationObserver, useIsMutating } from '@tanstack/react-query';

import { invalidateHealthData } from '@/api/invalidation';
import { queryClient } from '@/api/query-client';
import type { Provider } from '@/api/schema';

import type { SyncOutcome } from './sync-connection';

function getSyncKey(provider: Provider): string[] {
  return ['wearableSync', provider];
}

export function isSyncing(provider: Provider): boolean {
  return queryClient.isMutating({ mutationKey: getSyncKey(provider) }) > 0;
}

export function useIsSyncing(provider: Provider): boolean {
  return useIsMutating({ mutationKey: getSyncKey(provider) }) > 0;
}

/** Runs a sync as a mutation that belongs to no screen, so that every screen sees its progress. */
export async function runSyncMutation(
  provider: Provider,
  mutationFn: () => Promise<SyncOutcome>,
): Promise<SyncOutcome> {
  const observer = new MutationObserver(queryClient, {
    mutationKey: getSyncKey(provider),
    mutationFn,
    onSettled: () => invalidateHealthData(),
  });
  try {
    return await observer.mutate();
  } finally {
    observer.reset();
  }
}
