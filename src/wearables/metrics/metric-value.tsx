import { Fragment, type ReactElement } from 'react';

import { Text } from '@/ui/text';

import { splitDisplayValue } from './metric-text';

interface MetricValueProps {
  value: string;
  unit: string;
  variant: 'display' | 'title' | 'heading' | 'label';
}

/** Like `Quantity`, for a value that can hold several units, as a duration does. */
export function MetricValue({ value, unit, variant }: MetricValueProps): ReactElement {
  return (
    <Text variant={variant}>
      {splitDisplayValue(value, unit).map((part) => (
        <Fragment key={part.unit}>
          {part.figure}
          <Text variant={variant === 'display' ? 'label' : 'overline'} color="secondary">
            {` ${part.unit} `}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
