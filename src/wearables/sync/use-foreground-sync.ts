import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { queryClient } from '@/api/query-client';
import type { Connection } from '@/api/schema';
import { useDevice } from '@/device/device';
import type { HealthStore } from '@/device/health-store/health-store';

import { connectionListQuery } from '../wearable-queries';
import { isOtherPlatformStore } from './provider-support';
import { syncConnection } from './sync-connection';
import { isSyncing, runSyncMutation } from './sync-mutation';

/** Closing a picker or a Face ID prompt also counts as a return to the foreground. */
const MIN_SYNC_INTERVAL_MS = 60_000;

function isSyncDue({ provider, status, lastSyncAt, availableMetrics }: Connection): boolean {
  if (status === 'disconnected' || isSyncing(provider)) return false;
  // The member may have just granted access in Settings.
  if (status !== 'connected' || availableMetrics.length === 0 || !lastSyncAt) return true;
  return Math.abs(Date.now() - Date.parse(lastSyncAt)) >= MIN_SYNC_INTERVAL_MS;
}

async function syncDueConnections(healthStore: HealthStore): Promise<void> {
  if ((await healthStore.getAvailability()) !== 'available') return;
  for (const connection of await queryClient.fetchQuery(connectionListQuery)) {
    const { provider } = connection;
    if (isOtherPlatformStore(provider, healthStore.provider) || !isSyncDue(connection)) continue;
    await runSyncMutation(provider, () => syncConnection(healthStore, connection));
  }
}

/** Syncs at launch, on each return to the foreground and on reconnection, without any prompt. */
export function useForegroundSync(): void {
  const { healthStore } = useDevice();
  const isOnline = useIsOnline();
  const lastAttemptMsRef = useRef(0);

  useEffect(() => {
    if (!isOnline) return undefined;

    function startSync(): void {
      lastAttemptMsRef.current = Date.now();
      // The connectivity banner reports a failed request, and the next foreground repeats the sync.
      syncDueConnections(healthStore).catch(() => undefined);
    }

    // A failed upload is itself followed by a reconnection, which must not start a loop.
    const isRecentAttempt = Date.now() - lastAttemptMsRef.current < MIN_SYNC_INTERVAL_MS;
    if (focusManager.isFocused() && !isRecentAttempt) startSync();
    return focusManager.subscribe((isFocused) => isFocused && startSync());
  }, [healthStore, isOnline]);
}
