// The only source of colours, type sizes and radii. tailwind.config.ts and app.config.ts load
// this module in Node, so it must not import React Native.

const lightPalette = {
  background: '#F5F2EB',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  border: '#ECE8DF',
  borderStrong: '#D5D0C4',
  backdrop: 'rgba(14, 21, 18, 0.45)',
  primary: '#141414',
  secondary: '#5A5A52',
  tertiary: '#6B6B64',
  button: '#141414',
  inverse: '#FFFFFF',
  accent: '#0F735E',
  accentTint: '#E7F0EC',
  accentFill: '#1E9478',
  warning: '#8A5A00',
  warningTint: '#FBF0D9',
  warningFill: '#C98410',
  danger: '#B3261E',
  dangerTint: '#F9EAE8',
  dangerFill: '#C9463D',
  info: '#1D5E93',
  infoTint: '#DEEDFB',
  infoFill: '#3580BF',
  pattern: '#5B45C9',
  patternTint: '#E7E4FD',
  patternFill: '#7663DB',
  neutral: '#5A5A52',
  neutralTint: '#F1EFE9',
  neutralFill: '#94928A',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

/** Each tone has a text colour, a `Tint` for surfaces and a `Fill` for chart marks. */
export type Tone = 'accent' | 'warning' | 'danger' | 'info' | 'pattern' | 'neutral';

const darkPalette: Palette = {
  background: '#0E1512',
  card: '#1B221F',
  sheet: '#141A17',
  border: 'rgba(255, 255, 255, 0.1)',
  borderStrong: 'rgba(255, 255, 255, 0.22)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  primary: '#FFFFFF',
  secondary: '#B2B4B3',
  tertiary: '#959997',
  button: '#F2F5F3',
  inverse: '#0E1512',
  accent: '#7FD9C0',
  accentTint: '#1E302A',
  accentFill: '#7FD9C0',
  warning: '#E9C46A',
  warningTint: '#312E1F',
  warningFill: '#E9C46A',
  danger: '#E5837B',
  dangerTint: '#2F2422',
  dangerFill: '#E5837B',
  info: '#8FC2EF',
  infoTint: '#1F2E35',
  infoFill: '#8FC2EF',
  pattern: '#B4A5F8',
  patternTint: '#282B3B',
  patternFill: '#B4A5F8',
  neutral: '#B2B4B3',
  neutralTint: '#262C2A',
  neutralFill: '#757B78',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Colours of the logo, splash screen and sign-in artwork, identical in both schemes. */
export const brandColors = {
  darkest: '#04211B',
  deep: '#07352B',
  forest: '#0A4739',
  green: '#0F735E',
  mint: '#7FD9C0',
  gold: '#F6D488',
  cream: '#FFF8E7',
} as const;

export const googleColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

export const fontFamilies = {
  manrope: 'Manrope_400Regular',
  manropeBold: 'Manrope_700Bold',
  manropeExtrabold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontSize: 28, lineHeight: 33, letterSpacing: -0.9 },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  label: { fontSize: 15.5, lineHeight: 21, letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  overline: { fontSize: 13, lineHeight: 18, letterSpacing: 0.2 },
  caption: { fontSize: 12.5, lineHeight: 17, letterSpacing: 0 },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

/** Larger system text would leave no room for content between a pinned header and footer. */
export const MAX_FONT_SCALE = 2;

export const radii = {
  small: 7,
  tile: 12,
  field: 14,
  card: 20,
  dialog: 26,
  sheet: 28,
  full: 999,
} as const;

export const spacing = {
  gutter: 22,
  card: 18,
  cardGap: 12,
  touch: 44,
  field: 50,
  button: 54,
  tabBar: 74,
} as const;

export const shadows = { floating: '0px 8px 24px rgba(14, 21, 18, 0.14)' } as const;

export const motion = {
  entranceMs: 420,
  entranceOffset: 14,
  staggerMs: 60,
  indicatorMs: 320,
  overlayMs: 220,
} as const;

/** Converts a token name to its class and CSS variable form: `accentTint` to `accent-tint`. */
export function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
