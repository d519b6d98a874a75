import type { Change, SeriesPoint, Trend, TrendReading } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate, formatMonthYear } from '@/i18n/dates';

const text = strings.trends;

/** The server labels a trend from this many readings, unless they show no clear direction. */
const MIN_LABELLED_POINT_COUNT = 3;

export function formatQuantity(displayValue: string, displayUnit: string): string {
  return `${displayValue} ${displayUnit}`.trim();
}

export function describeLabel({ label, points }: Trend): string {
  if (label) return text.labels[label];
  return points.length < MIN_LABELLED_POINT_COUNT ? text.tooFewReports : text.unclear;
}

/** Returns the latest change, then the total change unless both start from the same reading. */
export function listChanges({ latestChange, totalChange }: Trend): Change[] {
  const isSameChange = totalChange?.previousRowId === latestChange?.previousRowId;
  return [latestChange, isSameChange ? undefined : totalChange].filter(
    (change) => change !== undefined,
  );
}

export function describeChange({ difference, displayDifference, previousDate }: Change): string {
  return text.change(
    difference === 0 ? text.noChange : displayDifference,
    formatMonthYear(previousDate),
  );
}

/** Returns a trend's latest result, label and changes as one screen-reader label. */
export function describeTrend(trend: Trend): string {
  return [
    trend.name,
    formatQuantity(trend.displayValue, trend.displayUnit),
    formatDate(trend.latestDate),
    strings.common.flags[trend.flag],
    describeLabel(trend),
    ...listChanges(trend).map(describeChange),
  ].join(', ');
}

export function describeRange(
  { displayRange, rangeSource }: Pick<TrendReading, 'displayRange' | 'rangeSource'>,
  displayUnit: string,
): string {
  if (displayRange === null || rangeSource === 'none') return text.detail.ranges.none;
  return text.detail.ranges[rangeSource](formatQuantity(displayRange, displayUnit));
}

/** Returns a chart's text alternative for `points`, which are oldest first. */
export function describeSeries(
  name: string,
  displayUnit: string,
  points: readonly SeriesPoint[],
): string {
  const [first, ...rest] = points.map((point) =>
    text.chartSummary.point(
      formatQuantity(point.displayValue, displayUnit),
      formatDate(point.date),
    ),
  );
  const last = rest.at(-1);
  if (!first) return name;
  return last
    ? text.chartSummary.series(name, points.length, first, last)
    : text.chartSummary.single(name, first);
}
