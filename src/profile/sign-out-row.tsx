import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { useSignOutMutation } from '@/auth/account-hooks';
import { strings } from '@/i18n';
import { Dialog } from '@/ui/dialog';
import { SettingsRow } from '@/ui/settings-row';

const text = strings.profile.signOut;

export function SignOutRow(): ReactElement {
  const signOut = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow icon={LogOut} title={text.action} onPress={() => setIsConfirming(true)} />
      <Dialog
        title={text.title}
        message={text.message}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        confirmAction={{
          label: text.action,
          isLoading: signOut.isPending,
          onPress: signOut.mutate,
        }}
      />
    </>
  );
}
