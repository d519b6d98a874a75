import type { ReactElement } from 'react';

import { Text, type TextColor } from './text';

/** One space in Manrope's caption size is too narrow beside a large figure. */
const UNIT_SEPARATOR = '  ';

interface QuantityProps {
  /** Already formatted, so that it keeps its printed precision. */
  value: string;
  unit?: string;
  variant?: 'display' | 'title' | 'heading' | 'label';
  color?: TextColor;
}

/** A value in tabular figures, followed by its unit in a smaller size. */
export function Quantity({ value, unit, variant = 'heading', color }: QuantityProps): ReactElement {
  return (
    <Text variant={variant} color={color} isNumeric>
      {value}
      {unit ? (
        <Text variant={variant === 'display' ? 'body' : 'caption'} color="secondary">
          {UNIT_SEPARATOR + unit}
        </Text>
      ) : null}
    </Text>
  );
}
