import { Stack } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useConnectivityMonitor } from '@/api/use-connectivity-monitor';
import { AppLockGate } from '@/app-lock/app-lock-gate';
import { restoreSession } from '@/auth/session';
import { useSessionStatus } from '@/auth/session-store';
import { useDevice } from '@/device/device';
import { useAppFonts } from '@/ui/fonts';
import { ToastHost } from '@/ui/toast-host';

import { Providers } from './providers';
import { ThemedStack } from './themed-stack';

// Signing out removes the lock's cover, so a transition would show the screen that it hid.
const WITHOUT_TRANSITION = { animation: 'none' } as const;

function GuardedRoutes(): ReactElement | null {
  const device = useDevice();
  const status = useSessionStatus();
  const isReady = useAppFonts() && status !== 'restoring';
  useConnectivityMonitor();

  useEffect(() => {
    if (status === 'restoring') void restoreSession(device);
  }, [device, status]);

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppLockGate>
      <ThemedStack>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" options={WITHOUT_TRANSITION} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'onboarding'}>
          <Stack.Screen name="(onboarding)/onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="(auth)" options={WITHOUT_TRANSITION} />
        </Stack.Protected>
      </ThemedStack>
      <ToastHost />
    </AppLockGate>
  );
}

export function RootLayout(): ReactElement {
  return (
    <Providers>
      <GuardedRoutes />
    </Providers>
  );
}
