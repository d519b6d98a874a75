import { minutesInDay } from 'date-fns/constants';

import { groupItems } from '@/collections/grouping';

import type { IntervalSample } from './health-store';
import { getDurationMinutes, mergeIntervals } from './intervals';
import { getLocalTime, type LocalTime } from './local-time';

/** Sleep that resumes within this time belongs to the same session. */
const MAX_AWAKE_GAP_MINUTES = 120;
const MAX_NAP_MINUTES = 180;
/** A short session that starts earlier in the day is a short night, not a nap. */
const EARLIEST_NAP_MINUTE = 8 * 60;
const NOON_MINUTE = 12 * 60;

interface SleepSession {
  onset: LocalTime;
  wakeDate: string;
  asleepMinutes: number;
}

interface DailySleep {
  date: string;
  asleepMinutes: number;
  /** Local minutes after noon: 22:30 is 630. */
  onsetMinutes: number;
}

function listSessions(samples: readonly IntervalSample[]): SleepSession[] {
  const sessions: (IntervalSample & { asleepMinutes: number })[] = [];
  for (const interval of mergeIntervals(samples)) {
    const asleepMinutes = getDurationMinutes(interval);
    const previous = sessions.at(-1);
    const awakeGap = previous && { start: previous.end, end: interval.start };
    if (awakeGap && getDurationMinutes(awakeGap) <= MAX_AWAKE_GAP_MINUTES) {
      previous.end = interval.end;
      previous.asleepMinutes += asleepMinutes;
    } else {
      sessions.push({ ...interval, asleepMinutes });
    }
  }
  return sessions.map(({ start, end, asleepMinutes }) => ({
    onset: getLocalTime(start),
    wakeDate: getLocalTime(end).date,
    asleepMinutes,
  }));
}

function isNap({ onset, wakeDate, asleepMinutes }: SleepSession): boolean {
  return (
    asleepMinutes < MAX_NAP_MINUTES &&
    onset.date === wakeDate &&
    onset.minuteOfDay >= EARLIEST_NAP_MINUTE
  );
}

/**
 * Totals sleep by wake date, with the onset of the longest session. Naps add to the total, but a
 * date with only naps has no value, since its night was not recorded.
 */
export function aggregateSleep(samples: readonly IntervalSample[]): DailySleep[] {
  const sessionsByDate = groupItems(listSessions(samples), (session) => session.wakeDate);
  return [...sessionsByDate].flatMap(([date, sessions]) => {
    const [mainSession] = sessions
      .filter((session) => !isNap(session))
      .sort((left, right) => right.asleepMinutes - left.asleepMinutes);
    if (!mainSession) return [];
    return {
      date,
      asleepMinutes: sessions.reduce((total, session) => total + session.asleepMinutes, 0),
      onsetMinutes: (mainSession.onset.minuteOfDay + NOON_MINUTE) % minutesInDay,
    };
  });
}
