// @ts-expect-error -- nativewind publishes an empty declaration file for its preset.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { fontFamilies, palettes, radii, spacing, toKebabCase, typography } from './src/ui/tokens';

function mapTokens<Token, Value>(
  tokens: Record<string, Token>,
  convert: (token: Token, name: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [
      toKebabCase(name),
      convert(token, toKebabCase(name)),
    ]),
  );
}

function formatPixels(value: number): string {
  return `${value}px`;
}

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles use this name for placeholder text.
      gray: { 400: 'var(--color-tertiary)' },
      ...mapTokens(palettes.light, (_color, name) => `var(--color-${name})`),
    },
    borderRadius: mapTokens(radii, formatPixels),
    fontSize: mapTokens(typography, (style): [string, object] => [
      formatPixels(style.fontSize),
      {
        lineHeight: formatPixels(style.lineHeight),
        letterSpacing: formatPixels(style.letterSpacing),
      },
    ]),
    extend: {
      fontFamily: mapTokens(fontFamilies, (family) => [family]),
      spacing: mapTokens(spacing, formatPixels),
    },
  },
} satisfies Config;
