/** A reference range. An absent bound is open-ended. */
export interface Band {
  low?: number | null;
  high?: number | null;
}

type Domain = [min: number, max: number];

/** Margin on each side, as a fraction of the span, that keeps marks off the chart's edges. */
const MARGIN_RATIO = 0.2;

/** Minimum span as a fraction of the largest magnitude, so that a 1% change does not fill the chart. */
const MIN_SPAN_RATIO = 0.2;

/** Returns a padded domain that contains every value and bound. It is negative only if one of them is. */
export function computeDomain(
  values: readonly (number | null | undefined)[],
  band: Band = {},
): Domain {
  const numbers = [...values, band.low, band.high].filter((value) => typeof value === 'number');
  if (numbers.length === 0) return [0, 1];
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  const span = Math.max(max - min, Math.max(-min, max) * MIN_SPAN_RATIO) || 1;
  const center = (min + max) / 2;
  const radius = span * (0.5 + MARGIN_RATIO);
  return [min < 0 ? center - radius : Math.max(0, center - radius), center + radius];
}

/** Returns a domain with only the bound nearest to `values`, since a distant one flattens the line. */
export function computeLineDomain(values: readonly (number | null)[], { low, high }: Band): Domain {
  const numbers = values.filter((value) => value !== null);
  const getDistance = (bound: number): number =>
    Math.min(...numbers.map((value) => Math.abs(value - bound)));
  const [nearestBound] = [low, high]
    .filter((bound) => typeof bound === 'number')
    .sort((first, second) => getDistance(first) - getDistance(second));
  return computeDomain([...numbers, nearestBound]);
}

/** Returns the position of `value` in `domain`, from 0 to 100. */
export function scaleToPercent(value: number, [min, max]: Domain): number {
  return ((value - min) / (max - min)) * 100;
}

/** Returns the part of the band that lies within the domain, or null if it has no bounds. */
export function resolveBand({ low, high }: Band, [min, max]: Domain): Domain | null {
  if (typeof low !== 'number' && typeof high !== 'number') return null;
  return [Math.max(low ?? min, min), Math.min(high ?? max, max)];
}
