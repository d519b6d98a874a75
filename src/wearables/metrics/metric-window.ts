import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';

import type { MetricAverage, MetricSeries, SeriesPoint } from '@/api/schema';
import { formatIsoDate, parseDate } from '@/i18n/dates';

export interface MetricDay {
  date: string;
  /** Absent when the device recorded nothing. */
  point?: SeriesPoint;
}

export interface MetricWindow {
  startDate: string;
  endDate: string;
  /** Every calendar day, oldest first. */
  days: MetricDay[];
  points: SeriesPoint[];
  average?: MetricAverage;
}

/** Returns the `windowDays` calendar days of `series` that end on `endDate`. */
export function selectWindow(
  series: MetricSeries,
  endDate: string,
  windowDays: number,
): MetricWindow {
  const end = parseDate(endDate);
  const start = subDays(end, windowDays - 1);
  const pointsByDate = new Map(series.points.map((point) => [point.date, point]));
  const days = eachDayOfInterval({ start, end })
    .map(formatIsoDate)
    .map((date) => ({ date, point: pointsByDate.get(date) }));
  return {
    startDate: formatIsoDate(start),
    endDate,
    days,
    points: days.flatMap((day) => day.point ?? []),
    average: series.averages.find((average) => average.windowDays === windowDays),
  };
}
