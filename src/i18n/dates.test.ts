import { formatDate, formatDateTime, formatIsoDate, formatRelativeTime, parseDate } from './dates';

it('formats a date with the day first', () => {
  expect(formatDate('2026-03-04')).toBe('4 Mar 2026');
});

it('parses a calendar date as local midnight', () => {
  expect(parseDate('2026-03-04')).toEqual(new Date(2026, 2, 4));
});

it('keeps the local day when the UTC day differs', () => {
  expect(formatIsoDate(new Date('2026-03-03T17:00:00Z'))).toBe('2026-03-04');
});

it('formats a timestamp in the local time zone', () => {
  expect(formatDateTime('2026-03-04T01:05:00Z')).toBe('4 Mar 2026, 9:05 am');
});

it.each([
  ['2026-03-04T11:59:01Z', 'just now'],
  ['2026-03-04T11:59:00Z', '1 minute ago'],
  ['2026-03-11T12:00:00Z', 'in 7 days'],
])('formats %s relative to noon as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date('2026-03-04T12:00:00Z'))).toBe(expectedText);
});
