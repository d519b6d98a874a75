import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Connection } from '@/api/schema';
import { useDevice } from '@/device/device';
import { strings } from '@/i18n';
import { playSuccessHaptic } from '@/ui/haptics';
import { showErrorToast } from '@/ui/request-error';
import { showToast } from '@/ui/toast';

import { connectProvider, syncConnection, type SyncOutcome } from '../sync/sync-connection';
import { runSyncMutation, useIsSyncing } from '../sync/sync-mutation';
import { findProblem, type ConnectionProblem, type ProviderState } from './connection-state';

const text = strings.wearables.connections;

export interface ProviderSync {
  isSyncing: boolean;
  problem: ConnectionProblem | undefined;
  startConnection: () => void;
  startSync: (connection: Connection) => void;
}

/** The syncs that a member starts, which report their outcome. */
export function useProviderSync(state: ProviderState): ProviderSync {
  const { provider, name } = state;
  const { healthStore } = useDevice();
  const isSyncing = useIsSyncing(provider);
  const [wasAccessDenied, setWasAccessDenied] = useState(false);
  const problem = findProblem(state, wasAccessDenied);

  function reportOutcome(outcome: SyncOutcome): void {
    setWasAccessDenied(outcome === 'denied');
    if (outcome === 'synced') {
      playSuccessHaptic();
      showToast({ message: text.synced(name) });
    } else if (problem) {
      // The card already shows a problem, so the failed retry would otherwise go unnoticed.
      showToast({ message: text.nothingSynced(name), isError: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text.nothingSynced(name));
    }
  }

  function runAndReport(runSync: () => Promise<SyncOutcome>): void {
    runSyncMutation(provider, runSync).then(reportOutcome, showErrorToast);
  }

  return {
    isSyncing,
    problem,
    startConnection: () => runAndReport(() => connectProvider(healthStore, provider)),
    startSync: (connection) => runAndReport(() => syncConnection(healthStore, connection)),
  };
}
