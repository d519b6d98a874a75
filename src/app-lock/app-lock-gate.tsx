import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayCoverContext } from '@/ui/overlay';

import { LockScreen } from './lock-screen';
import { useAppLock } from './use-app-lock';

/**
 * Covers every route, so a deep link cannot bypass it. The content stays mounted underneath and keeps
 * any unsaved input.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isCovered, isEnrolled, requestUnlock } = useAppLock();
  const cover = isCovered ? (
    <LockScreen isEnrolled={isEnrolled} onUnlock={isLocked ? requestUnlock : undefined} />
  ) : null;
  return (
    <OverlayCoverContext value={cover}>
      {/* Without `collapsable`, toggling `aria-hidden` would re-parent the native screens. */}
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      {cover}
    </OverlayCoverContext>
  );
}
