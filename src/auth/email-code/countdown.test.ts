import { act, renderHook } from '@testing-library/react-native';

import { formatCountdown, useCountdown } from './countdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(60));

  jest.setSystemTime(Date.now() + 44_000);
  act(() => jest.advanceTimersByTime(1_000));

  expect(result.current.remainingSeconds).toBe(15);
});

it('stops at zero', () => {
  const { result } = renderHook(() => useCountdown(2));

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current.remainingSeconds).toBe(0);
});

it.each([
  [9, '0:09'],
  [60, '1:00'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
