import { useMutation } from '@tanstack/react-query';
import { openSettings, sendIntent } from 'expo-linking';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useUpdateAccountMutation } from '@/auth/account-hooks';
import { useUser } from '@/auth/session-store';
import { useDevice } from '@/device/device';
import { strings } from '@/i18n';
import { Dialog } from '@/ui/dialog';
import { showErrorToast } from '@/ui/request-error';
import { SwitchRow } from '@/ui/settings-row';

const text = strings.profile.appLock;

/** iOS lets an app open only its own page of Settings. */
function openScreenLockSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? sendIntent('android.settings.SECURITY_SETTINGS')
    : openSettings();
}

export function AppLockRow(): ReactElement {
  const { biometrics } = useDevice();
  const isOnline = useIsOnline();
  const isEnabled = useUser()?.appLock ?? false;
  const updateAccount = useUpdateAccountMutation();
  const [isEnrolmentDialogOpen, setIsEnrolmentDialogOpen] = useState(false);

  const changeAppLock = useMutation({
    async mutationFn(appLock: boolean) {
      const isEnrolled = await biometrics.isEnrolled();
      if (appLock && !isEnrolled) return setIsEnrolmentDialogOpen(true);
      // A phone without a screen lock cannot authenticate, but must be able to turn the lock off.
      const promptMessage = appLock ? text.enablePrompt : text.disablePrompt;
      if (isEnrolled && !(await biometrics.authenticate(promptMessage))) return undefined;
      return updateAccount.mutateAsync({ appLock });
    },
    onError: showErrorToast,
  });

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={text.title}
        subtitle={text.subtitle}
        value={changeAppLock.isPending ? changeAppLock.variables : isEnabled}
        isDisabled={!isOnline || changeAppLock.isPending}
        onChange={(appLock) => changeAppLock.mutate(appLock)}
      />
      <Dialog
        title={text.notEnrolledTitle}
        message={text.notEnrolledMessage}
        isOpen={isEnrolmentDialogOpen}
        onClose={() => setIsEnrolmentDialogOpen(false)}
        confirmAction={{
          label: strings.common.openSettings,
          onPress() {
            setIsEnrolmentDialogOpen(false);
            openScreenLockSettings().catch(showErrorToast);
          },
        }}
      />
    </>
  );
}
