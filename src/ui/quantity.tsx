import type { ReactElement } from 'react';

import { Text, UnitText, type TextColor } from './text';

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
      {unit ? <UnitText unit={unit} figureVariant={variant} /> : null}
    </Text>
  );
}
