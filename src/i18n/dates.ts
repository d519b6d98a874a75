import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

import { common } from './common';

const MINUTE_MS = 60_000;

/** A Date, or an API string: a calendar date (`2026-03-12`) or a timestamp. */
type DateInput = Date | string;

/** Parses a calendar date as local midnight. `new Date` would use UTC and can shift the day. */
export function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** `2026-03-12`, the API's calendar date, in the local time zone. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `12 Mar 2026` */
export function formatDate(date: DateInput): string {
  return format(parseDate(date), 'd MMM yyyy');
}

/** `12 Mar` */
export function formatDayMonth(date: DateInput): string {
  return format(parseDate(date), 'd MMM');
}

/** `Mar 2026` */
export function formatMonthYear(date: DateInput): string {
  return format(parseDate(date), 'MMM yyyy');
}

/** `Mar ’26`, for chart axes. */
export function formatShortMonthYear(date: DateInput): string {
  return format(parseDate(date), 'MMM ’yy');
}

/** `Thursday, 12 March` */
export function formatWeekdayDate(date: DateInput): string {
  return format(parseDate(date), 'EEEE, d MMMM');
}

/** `12 Mar 2026, 9:05 am` */
export function formatDateTime(date: DateInput): string {
  return format(parseDate(date), 'd MMM yyyy, h:mm aaa');
}

/** `just now`, `5 minutes ago` or `in 7 days` */
export function formatRelativeTime(date: DateInput, now: Date = new Date()): string {
  const parsedDate = parseDate(date);
  if (Math.abs(now.getTime() - parsedDate.getTime()) < MINUTE_MS) return common.justNow;
  return formatDistanceStrict(parsedDate, now, { addSuffix: true });
}
