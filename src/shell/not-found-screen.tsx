import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useStartRoute } from '@/auth/session-store';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';

export function NotFoundScreen(): ReactElement {
  const startRoute = useStartRoute();
  const { title, message, action } = strings.errors.notFound;
  return (
    <MessageScreen icon={Compass} title={title} message={message}>
      <Button label={action} onPress={() => router.dismissTo(startRoute)} />
    </MessageScreen>
  );
}
