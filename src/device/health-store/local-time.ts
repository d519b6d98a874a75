import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { ZonedTime } from './health-store';

export interface LocalTime {
  /** `yyyy-MM-dd` */
  date: string;
  minuteOfDay: number;
}

function convertToNamedZone(epochMs: number, timeZone: string): number | undefined {
  try {
    const parts = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }).formatToParts(epochMs);
    const getPart = (type: string): number =>
      Number(parts.find((part) => part.type === type)?.value);
    return Date.UTC(
      getPart('year'),
      getPart('month') - 1,
      getPart('day'),
      getPart('hour'),
      getPart('minute'),
    );
  } catch {
    // Another app wrote `timeZone`, so it may not be a valid IANA name.
    return undefined;
  }
}

/** Returns a timestamp whose UTC fields equal the wall-clock time. */
function computeWallClockMs({ epochMs, timeZone, utcOffsetSeconds }: ZonedTime): number {
  if (utcOffsetSeconds !== undefined) return epochMs + utcOffsetSeconds * 1000;
  const phoneWallClockMs = epochMs - new Date(epochMs).getTimezoneOffset() * millisecondsInMinute;
  return (timeZone && convertToNamedZone(epochMs, timeZone)) || phoneWallClockMs;
}

/** Returns the date and time where `time` was recorded, so that later travel does not change them. */
export function getLocalTime(time: ZonedTime): LocalTime {
  const wallClock = new Date(computeWallClockMs(time));
  return {
    date: wallClock.toISOString().slice(0, 'yyyy-MM-dd'.length),
    minuteOfDay: wallClock.getUTCHours() * minutesInHour + wallClock.getUTCMinutes(),
  };
}
