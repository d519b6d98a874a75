import type { ReactElement } from 'react';

import { useReportEvents } from '@/api/use-report-events';
import { useReportSync } from '@/api/use-report-sync';
import { useAccountSync } from '@/auth/account-hooks';
import { useForegroundSync } from '@/wearables/sync/use-foreground-sync';

import { ThemedStack } from './themed-stack';

/** A component of its own, so that an update to these hooks does not render the navigator. */
function BackgroundSync(): null {
  useAccountSync();
  useReportSync();
  useReportEvents();
  useForegroundSync();
  return null;
}

export function SignedInLayout(): ReactElement {
  return (
    <>
      <BackgroundSync />
      <ThemedStack />
    </>
  );
}
