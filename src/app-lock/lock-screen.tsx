import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSignOutMutation } from '@/auth/account-hooks';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';

interface LockScreenProps {
  isEnrolled: boolean;
  /** Absent while the screen only covers the app switcher's preview. */
  onUnlock?: () => void;
}

export function LockScreen({ isEnrolled, onUnlock }: LockScreenProps): ReactElement {
  const signOut = useSignOutMutation();
  const text = strings.appLock;
  return (
    <View className="absolute inset-0">
      <MessageScreen
        icon={LockKeyhole}
        title={text.title}
        message={isEnrolled ? text.message : text.notEnrolled}
      >
        {onUnlock && (
          <>
            <Button label={text.unlock} onPress={onUnlock} />
            <Button
              label={text.signOut}
              variant="plain"
              isLoading={signOut.isPending}
              onPress={signOut.mutate}
            />
          </>
        )}
      </MessageScreen>
    </View>
  );
}
