import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MAX_FONT_SCALE, typography } from './tokens';

const variantClasses = {
  display: 'font-manrope-extrabold text-display',
  title: 'font-manrope-extrabold text-title',
  heading: 'font-manrope-extrabold text-heading',
  label: 'font-manrope-bold text-label',
  body: 'font-manrope text-body',
  overline: 'font-manrope-bold text-overline',
  caption: 'font-manrope text-caption',
  badge: 'font-manrope-bold text-caption',
  micro: 'font-manrope-bold text-micro',
};

const colorClasses = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  tertiary: 'text-tertiary',
  inverse: 'text-inverse',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  pattern: 'text-pattern',
  neutral: 'text-neutral',
};

type TextVariant = keyof typeof variantClasses;
export type TextColor = keyof typeof colorClasses;

// Beyond these multipliers a single long word no longer fits a 320-point screen.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  micro: 1.2,
};

const tabularStyle: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: TextColor;
  /** Uses tabular figures, so that values align in a column. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isNumeric = false,
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      className={clsx(variantClasses[variant], colorClasses[color], className)}
      style={isNumeric ? tabularStyle : undefined}
      {...textProps}
    />
  );
}

/** One space in the unit's size is too narrow beside a large figure. */
export const UNIT_SEPARATOR = '  ';

interface UnitTextProps {
  unit: string;
  /** The variant of the enclosing `Text`. */
  figureVariant: TextVariant;
}

/**
 * A smaller unit inside a figure's `Text`. It sets no line height, because Android applies the last
 * span's line height to the whole line, which clips the figure.
 */
export function UnitText({ unit, figureVariant }: UnitTextProps): ReactElement {
  const { fontSize, letterSpacing } = typography[figureVariant === 'display' ? 'body' : 'caption'];
  return (
    <NativeText className="font-manrope text-secondary" style={{ fontSize, letterSpacing }}>
      {UNIT_SEPARATOR + unit}
    </NativeText>
  );
}
