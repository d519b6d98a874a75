import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/query-client';
import { ScreenBannerContext } from '@/ui/screen-banner';
import { ThemeProvider } from '@/ui/theme-provider';

import { ConnectivityBanner } from './connectivity-banner';

const banner = <ConnectivityBanner />;

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
