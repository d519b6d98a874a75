import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { useTheme } from './theme';
import { ThemeProvider } from './theme-provider';

it.each([
  { preference: 'system', systemScheme: 'dark', expectedScheme: 'dark' },
  { preference: 'system', systemScheme: 'light', expectedScheme: 'light' },
  { preference: 'light', systemScheme: 'dark', expectedScheme: 'light' },
  { preference: 'dark', systemScheme: 'light', expectedScheme: 'dark' },
] as const)(
  'uses $expectedScheme for the preference $preference on a $systemScheme system',
  ({ preference, systemScheme, expectedScheme }) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    useAppearanceStore.setState({ preference });

    const { result } = renderHook(useTheme, { wrapper: ThemeProvider });

    expect(result.current.scheme).toBe(expectedScheme);
  },
);
