import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard, Platform, type AppStateStatus } from 'react-native';

import { useSessionStore, useUser } from '@/auth/session-store';
import { useDevice } from '@/device/device';
import { isSystemDialogOpen } from '@/device/system-dialog';
import { strings } from '@/i18n';

// Android does not report that the member left the app from a picker, so a long absence locks.
export const SYSTEM_DIALOG_TIMEOUT_MS = 5 * 60_000;

interface AppLock {
  isLocked: boolean;
  /** The content is hidden: while locked, and while the app is in the app switcher. */
  isCovered: boolean;
  /** False once an attempt finds that the phone has no screen lock. */
  isEnrolled: boolean;
  requestUnlock(): void;
}

/** Does nothing unless the member has turned the app lock on. */
export function lockApp(): void {
  useSessionStore.setState(({ session }) => ({ isLocked: session?.user.appLock ?? false }));
}

/** Returns an app state listener that locks on leaving and calls `onReturn` once on coming back. */
function createLockListener(onReturn: () => void): (state: AppStateStatus) => void {
  let lockTime: number | null = null;

  return (state) => {
    if (state === 'background') {
      const isBehindDialog = Platform.OS === 'android' && isSystemDialogOpen();
      lockTime = isBehindDialog ? Date.now() + SYSTEM_DIALOG_TIMEOUT_MS : 0;
      if (!isBehindDialog) lockApp();
    } else if (state === 'active' && lockTime !== null) {
      if (Date.now() >= lockTime) {
        lockApp();
        onReturn();
      }
      lockTime = null;
    }
  };
}

/** Makes Android back leave the app instead of popping a hidden screen. Returns the unsubscriber. */
function interceptAndroidBack(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function useAppLock(): AppLock {
  const { biometrics, screenPrivacy } = useDevice();
  const isEnabled = useUser()?.appLock ?? false;
  const isLocked = useSessionStore((state) => state.isLocked);
  const [isInForeground, setIsInForeground] = useState(true);

  const { mutate: requestUnlock, data: outcome } = useMutation({
    async mutationFn() {
      if (!(await biometrics.isEnrolled())) return 'notEnrolled';
      if (!(await biometrics.authenticate(strings.appLock.prompt))) return 'refused';
      useSessionStore.setState({ isLocked: false });
      return 'unlocked';
    },
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state === 'active' || isSystemDialogOpen()),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (useSessionStore.getState().isLocked) requestUnlock();
    void screenPrivacy.hideAppPreview();
    const subscription = AppState.addEventListener('change', createLockListener(requestUnlock));
    return () => {
      subscription.remove();
      void screenPrivacy.showAppPreview();
    };
  }, [isEnabled, requestUnlock, screenPrivacy]);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    void screenPrivacy.closeBrowser();
    return interceptAndroidBack();
  }, [isLocked, screenPrivacy]);

  return {
    isLocked,
    isCovered: isLocked || (isEnabled && !isInForeground),
    isEnrolled: outcome !== 'notEnrolled',
    requestUnlock,
  };
}
