import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { Metric } from '@/api/schema';
import { strings } from '@/i18n';
import { formatWeekdayDate, parseDate } from '@/i18n/dates';

import { isPartialTotal } from './metric-definitions';

const text = strings.wearables;

/** Names today and yesterday, and passes any other `date` to `formatOtherDate`. */
export function formatMetricDate(
  metric: Metric,
  date: string,
  formatOtherDate: (date: string) => string = formatWeekdayDate,
): string {
  if (isPartialTotal(metric, date)) return text.todaySoFar;
  if (isToday(parseDate(date))) return text.today;
  return isYesterday(parseDate(date)) ? text.yesterday : formatOtherDate(date);
}

interface ValuePart {
  figure: string;
  unit: string;
}

/** Splits a server-formatted value, such as `7 h 5 min` or `10:30 pm`, into figures and units. */
export function splitDisplayValue(displayValue: string, displayUnit: string): ValuePart[] {
  const matches = `${displayValue} ${displayUnit}`.matchAll(/([\d,.:]+)\s*([a-z]*)/g);
  return Array.from(matches, ([, figure = '', unit = '']) => ({ figure, unit }));
}
