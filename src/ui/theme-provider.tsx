import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { ThemeScope } from './theme-scope';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // Applies the override to native surfaces too: the keyboard, pickers and share sheet.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-background">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
