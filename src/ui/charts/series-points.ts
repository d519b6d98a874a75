import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Metric } from '@/api/schema';
import { parseDate } from '@/i18n/dates';

import type { ChartPoint } from './chart-point';

interface Series {
  metric?: Metric;
  points: readonly { date: string; value: number }[];
}

/** Converts a series to chart points. A daily metric gets a null point wherever days are missing. */
export function createChartPoints({ metric, points }: Series): ChartPoint[] {
  return points.flatMap(({ date, value }, index): ChartPoint[] => {
    const point = { date: parseDate(date), value };
    const nextPoint = points[index + 1];
    const precedesGap =
      metric && nextPoint && differenceInCalendarDays(parseDate(nextPoint.date), point.date) > 1;
    return precedesGap ? [point, { date: addDays(point.date, 1), value: null }] : [point];
  });
}
