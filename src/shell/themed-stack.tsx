import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '@/ui/theme';

/** Screens draw their own headers. A route file needs no entry in `children`. */
export function ThemedStack({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // From iOS 26 a swipe anywhere goes back, which competes with panning a page or a chart.
        fullScreenGestureEnabled: false,
      }}
    >
      {children}
    </Stack>
  );
}
