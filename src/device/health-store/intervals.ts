import { millisecondsInMinute } from 'date-fns/constants';

import type { IntervalSample } from './health-store';

/** A longer sample is a timer left running, and merging it would absorb the valid ones it covers. */
const MAX_SAMPLE_MINUTES = 20 * 60;

export function getDurationMinutes({ start, end }: IntervalSample): number {
  return (end.epochMs - start.epochMs) / millisecondsInMinute;
}

function isPlausibleInterval(interval: IntervalSample): boolean {
  const durationMinutes = getDurationMinutes(interval);
  return durationMinutes > 0 && durationMinutes <= MAX_SAMPLE_MINUTES;
}

/** Returns the union of the plausible `intervals`, oldest first, so that no minute counts twice. */
export function mergeIntervals(intervals: readonly IntervalSample[]): IntervalSample[] {
  const sortedIntervals = intervals
    .filter(isPlausibleInterval)
    .sort((left, right) => left.start.epochMs - right.start.epochMs);
  const mergedIntervals: IntervalSample[] = [];
  for (const { start, end } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (!previous || start.epochMs > previous.end.epochMs) mergedIntervals.push({ start, end });
    else if (end.epochMs > previous.end.epochMs) previous.end = end;
  }
  return mergedIntervals;
}
