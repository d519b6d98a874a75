import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useSessionStatus, type SessionStatus } from '@/auth/session-store';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';

const START_ROUTES: Record<SessionStatus, string> = {
  restoring: '/',
  signedOut: '/welcome',
  onboarding: '/onboarding',
  signedIn: '/',
};

export function NotFoundScreen(): ReactElement {
  const status = useSessionStatus();
  const { title, message, action } = strings.errors.notFound;
  return (
    <MessageScreen icon={Compass} title={title} message={message}>
      <Button label={action} onPress={() => router.dismissTo(START_ROUTES[status])} />
    </MessageScreen>
  );
}
