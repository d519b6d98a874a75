import { createContext, use } from 'react';

import { palettes, type ColorScheme, type Palette } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the colours for props that cannot take a class: icons, charts and gradients. */
export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}
