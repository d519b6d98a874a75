import { useState } from 'react';

import type { Connection, Provider } from '@/api/schema';
import { useDevice } from '@/device/device';
import { strings } from '@/i18n';
import { playSuccessHaptic } from '@/ui/haptics';
import { showErrorToast } from '@/ui/request-error';
import { showToast } from '@/ui/toast';

import { connectProvider, syncConnection, type SyncOutcome } from '../sync/sync-connection';
import { runSyncMutation, useIsSyncing } from '../sync/sync-mutation';

const text = strings.wearables.connections;

export interface ProviderSync {
  isSyncing: boolean;
  wasAccessDenied: boolean;
  startConnection: () => void;
  startSync: (connection: Connection) => void;
}

/** The syncs that a member starts, which report their outcome. */
export function useProviderSync(provider: Provider): ProviderSync {
  const { healthStore } = useDevice();
  const isSyncing = useIsSyncing(provider);
  const [wasAccessDenied, setWasAccessDenied] = useState(false);
  const name = strings.wearables.providers[provider];

  function reportOutcome(outcome: SyncOutcome): void {
    setWasAccessDenied(outcome === 'denied');
    if (outcome === 'synced') {
      playSuccessHaptic();
      showToast({ message: text.synced(name) });
    } else {
      showToast({ message: text.nothingSynced(name), isError: true });
    }
  }

  function runAndReport(runSync: () => Promise<SyncOutcome>): void {
    runSyncMutation(provider, runSync).then(reportOutcome, showErrorToast);
  }

  return {
    isSyncing,
    wasAccessDenied,
    startConnection: () => runAndReport(() => connectProvider(healthStore, provider)),
    startSync: (connection) => runAndReport(() => syncConnection(healthStore, connection)),
  };
}
