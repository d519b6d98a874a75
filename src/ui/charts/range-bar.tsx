import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../tokens';
import { fillClasses } from '../tone-classes';
import { computeDomain, resolveBand, scaleToPercent, type Band } from './scale';

interface RangeBarProps {
  accessibilityLabel: string;
  value: number;
  /** In the same unit as `value`; drawn as a hollow dot. */
  previousValue?: number | null;
  band: Band;
  tone: Tone;
}

/** Shows a value against its reference range. Renders nothing for a range without bounds. */
export function RangeBar({
  accessibilityLabel,
  value,
  previousValue,
  band,
  tone,
}: RangeBarProps): ReactElement | null {
  // A one-sided range has no width of its own, so zero supplies the scale.
  const isOneSided = typeof band.low !== 'number' || typeof band.high !== 'number';
  const domain = computeDomain([value, previousValue, isOneSided ? 0 : null], band);
  const extent = resolveBand(band, domain);
  if (!extent) return null;
  const getOffset = (position: number): `${number}%` => `${scaleToPercent(position, domain)}%`;

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="h-4 justify-center">
      <View className="h-1.5 rounded-full bg-border" />
      <View
        className="absolute h-1.5 rounded-full bg-accent-fill opacity-40"
        style={{ left: getOffset(extent[0]), right: `${100 - scaleToPercent(extent[1], domain)}%` }}
      />
      {typeof previousValue === 'number' && (
        <View
          className="absolute -ml-1.5 h-3 w-3 rounded-full border-2 border-neutral-fill bg-card"
          style={{ left: getOffset(previousValue) }}
        />
      )}
      <View
        className={clsx(
          'absolute -ml-2 h-4 w-4 rounded-full border-2 border-card',
          fillClasses[tone],
        )}
        style={{ left: getOffset(value) }}
      />
    </View>
  );
}
