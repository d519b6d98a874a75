import { minutesInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { DailyMetric, Metric, Provider } from '@/api/schema';
import { formatIsoDate } from '@/i18n/dates';

import type { DailyValue, HealthSamples, HealthStore, IntervalSample } from './health-store';
import { getDurationMinutes, mergeIntervals } from './intervals';
import { getLocalTime } from './local-time';
import { aggregateSleep } from './sleep-aggregation';
import { isSourceApp, SOURCE_IDS } from './source-apps';
import { aggregateValues, combineByDate, computeTotal } from './value-aggregation';

function splitAtMidnight(workout: IntervalSample): DailyValue[] {
  const start = getLocalTime(workout.start);
  const durationMinutes = getDurationMinutes(workout);
  const firstDayMinutes = Math.min(durationMinutes, minutesInDay - start.minuteOfDay);
  return [
    { date: start.date, value: firstDayMinutes },
    { date: getLocalTime(workout.end).date, value: durationMinutes - firstDayMinutes },
  ].filter(({ value }) => value > 0);
}

/** Exercise minutes already include workouts, so the two are never added. */
function aggregateActiveMinutes({ exerciseMinutes, workouts }: HealthSamples): DailyValue[] {
  if (exerciseMinutes.length > 0) return exerciseMinutes;
  return combineByDate(mergeIntervals(workouts).flatMap(splitAtMidnight), computeTotal);
}

/** Leaves out the day of `samples.startTime`, whose night began before the samples do. */
export function aggregateDailyMetrics(samples: HealthSamples, provider: Provider): DailyMetric[] {
  const sleep = aggregateSleep(samples.sleep);
  const valuesByMetric: [Metric, DailyValue[]][] = [
    ['sleep_minutes', sleep.map(({ date, asleepMinutes }) => ({ date, value: asleepMinutes }))],
    ['sleep_onset_time', sleep.map(({ date, onsetMinutes }) => ({ date, value: onsetMinutes }))],
    ['resting_hr', aggregateValues(samples.restingHeartRate)],
    ['steps', samples.steps],
    ['active_minutes', aggregateActiveMinutes(samples)],
    ['hrv_ms', aggregateValues(samples.hrv)],
  ];
  const incompleteDate = formatIsoDate(samples.startTime);
  return valuesByMetric.flatMap(([metric, values]) =>
    values
      // JSON encodes a non-finite value as null, for which the server would refuse the whole sync.
      .filter(({ date, value }) => date > incompleteDate && Number.isFinite(value))
      .map(({ date, value }) => ({
        date,
        provider,
        metric,
        value: Math.round(value * 10) / 10,
        ...(metric === 'hrv_ms' && { hrvMethod: samples.hrvMethod }),
      })),
  );
}

/** Returns the metrics of `provider` for the `dayCount` local days that end today. */
export async function readDailyMetrics(
  healthStore: HealthStore,
  provider: Provider,
  dayCount: number,
): Promise<DailyMetric[]> {
  const now = new Date();
  const samples = await healthStore.readSamples({
    startTime: subDays(startOfDay(now), dayCount),
    endTime: now,
    sourceIds: isSourceApp(provider) ? SOURCE_IDS[provider] : undefined,
  });
  return aggregateDailyMetrics(samples, provider);
}
