import { Fragment, type ReactElement } from 'react';

import { Text } from '@/ui/text';

import { splitDisplayValue } from './metric-text';

/** One space in the unit's size is too narrow beside a large figure. */
const SEPARATOR = '  ';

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
          <Text variant={variant === 'display' ? 'label' : 'overline'} color="secondary">
            {SEPARATOR + part.unit}
            {index < parts.length - 1 && SEPARATOR}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
