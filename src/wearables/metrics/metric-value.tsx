import { Fragment, type ReactElement } from 'react';

import { Text, UNIT_SEPARATOR, UnitText } from '@/ui/text';

import { splitDisplayValue } from './metric-text';

interface MetricValueProps {
  value: string;
  unit: string;
  variant: 'display' | 'title' | 'heading' | 'label';
}

/** Like `Quantity`, for a value that can hold several units, as a duration does. */
export function MetricValue({ value, unit, variant }: MetricValueProps): ReactElement {
  const parts = splitDisplayValue(value, unit);
  return (
    <Text variant={variant}>
      {parts.map((part, index) => (
        <Fragment key={part.unit}>
          {part.figure}
          <UnitText
            unit={index < parts.length - 1 ? part.unit + UNIT_SEPARATOR : part.unit}
            figureVariant={variant}
          />
        </Fragment>
      ))}
    </Text>
  );
}
