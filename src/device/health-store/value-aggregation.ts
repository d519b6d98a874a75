import { groupItems } from '@/collections/grouping';

import type { DailyValue, ValueSample } from './health-store';
import { getLocalTime } from './local-time';
import { getSourceRank } from './source-apps';

export function computeTotal(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function computeMean(values: readonly number[]): number {
  return computeTotal(values) / values.length;
}

/** Returns one value for each date in `items`, oldest first. */
export function combineByDate(
  items: readonly DailyValue[],
  combineValues: (values: number[]) => number,
): DailyValue[] {
  return [...groupItems(items, (item) => item.date)]
    .map(([date, dayItems]) => ({ date, value: combineValues(dayItems.map((item) => item.value)) }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}

function listSeriesByPriority(samples: readonly ValueSample[]): DailyValue[][] {
  // Some apps write 0 for a failed measurement.
  const datedSamples = samples
    .filter(({ value }) => Number.isFinite(value) && value > 0)
    .map((sample) => ({ ...sample, date: getLocalTime(sample.time).date }));
  return [...groupItems(datedSamples, (sample) => sample.sourceId)]
    .map(([sourceId, items]) => ({ sourceId, days: combineByDate(items, computeMean) }))
    .sort(
      (left, right) =>
        getSourceRank(left.sourceId) - getSourceRank(right.sourceId) ||
        right.days.length - left.days.length ||
        left.sourceId.localeCompare(right.sourceId),
    )
    .map((series) => series.days);
}

function isWithinSpan(date: string, series: readonly DailyValue[]): boolean {
  return series.some((day) => day.date <= date) && series.some((day) => day.date >= date);
}

/**
 * Averages each day's samples from one source, since devices measure differently. A source of lower
 * priority supplies only the dates before or after a higher one's, as when a device is replaced.
 */
export function aggregateValues(samples: readonly ValueSample[]): DailyValue[] {
  const seriesList = listSeriesByPriority(samples);
  return seriesList.flatMap((series, index) => {
    const preferredSeriesList = seriesList.slice(0, index);
    return series.filter(
      ({ date }) => !preferredSeriesList.some((other) => isWithinSpan(date, other)),
    );
  });
}
