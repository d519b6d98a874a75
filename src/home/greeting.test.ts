import { getGreeting } from './greeting';

it.each([
  ['04:59', 'Good evening.'],
  ['05:00', 'Good morning.'],
  ['11:59', 'Good morning.'],
  ['12:00', 'Good afternoon.'],
  ['17:59', 'Good afternoon.'],
  ['18:00', 'Good evening.'],
])('greets at %s with "%s"', (time, expectedGreeting) => {
  expect(getGreeting(new Date(`2026-03-04T${time}:00`))).toBe(expectedGreeting);
});
