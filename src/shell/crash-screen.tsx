import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { queryClient } from '@/api/query-client';
import { lockApp } from '@/app-lock/use-app-lock';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { ThemeProvider } from '@/ui/theme-provider';

/** Replaces the root layout and its providers. The error stays hidden: it can quote a result. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { title, message, action } = strings.errors.crash;
  const isOnline = useIsOnline();

  function restartApp(): void {
    // A cached response that caused the error would cause it again. Offline, it is the only copy.
    if (isOnline) queryClient.clear();
    // The app lock is unmounted on this screen, so it cannot tell whether the member has left.
    lockApp();
    void retry();
  }

  return (
    <ThemeProvider>
      <MessageScreen icon={TriangleAlert} tone="warning" title={title} message={message}>
        <Button label={action} onPress={restartApp} />
      </MessageScreen>
    </ThemeProvider>
  );
}
