import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from './theme';
import { palettes, toKebabCase, type ColorScheme, type Palette } from './tokens';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [`--color-${toKebabCase(name)}`, color]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies `scheme` to both the colour classes and `useTheme` of its descendants. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={colorVariables[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
