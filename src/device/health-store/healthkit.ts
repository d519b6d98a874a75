import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  querySources,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { formatIsoDate } from '@/i18n/dates';

import type {
  DailyValue,
  HealthSamples,
  HealthStore,
  IntervalSample,
  SampleQuery,
  ValueSample,
  ZonedTime,
} from './health-store';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT = 'HKWorkoutTypeIdentifier';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const EXERCISE_TIME = 'HKQuantityTypeIdentifierAppleExerciseTime';

const READ_TYPES = [SLEEP, WORKOUT, RESTING_HEART_RATE, HRV, STEPS, EXERCISE_TIME] as const;

const UNITS = {
  [RESTING_HEART_RATE]: 'count/min',
  [HRV]: 'ms',
  [STEPS]: 'count',
  [EXERCISE_TIME]: 'min',
} as const;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

/** The `limit` that returns every sample in one response. */
const NO_LIMIT = 0;

type SampleFilter = Pick<FilterForSamples, 'date' | 'sources'>;

async function runFilteredQuery<Result>(
  type: (typeof READ_TYPES)[number],
  { startTime, endTime, sourceIds }: SampleQuery,
  runQuery: (filter: SampleFilter) => Promise<readonly Result[]>,
): Promise<readonly Result[]> {
  const date = { startDate: startTime, endDate: endTime };
  if (!sourceIds) return runQuery({ date });
  const sources = (await querySources(type)).filter((source) =>
    sourceIds.includes(source.bundleIdentifier),
  );
  // The library treats an empty `sources` as no filter, which would return other apps' data.
  return sources.length > 0 ? runQuery({ date, sources }) : [];
}

function createZonedTime(epochMs: number, metadata: { HKTimeZone?: unknown }): ZonedTime {
  const { HKTimeZone: timeZone } = metadata;
  return { epochMs, timeZone: typeof timeZone === 'string' ? timeZone : undefined };
}

async function readSleep(query: SampleQuery): Promise<IntervalSample[]> {
  const samples = await runFilteredQuery(SLEEP, query, (filter) =>
    queryCategorySamples(SLEEP, { filter, limit: NO_LIMIT }),
  );
  return samples
    .filter((sample) => ASLEEP_VALUES.includes(sample.value))
    .map(({ startDate, endDate, metadata }) => ({
      start: createZonedTime(startDate.getTime(), metadata),
      end: createZonedTime(endDate.getTime(), metadata),
    }));
}

async function readWorkouts(query: SampleQuery): Promise<IntervalSample[]> {
  const workouts = await runFilteredQuery(WORKOUT, query, (filter) =>
    queryWorkoutSamples({ filter, limit: NO_LIMIT }),
  );
  // `duration` is in seconds and excludes pauses, which `endDate` includes.
  return workouts.map(({ startDate, duration, metadata }) => ({
    start: createZonedTime(startDate.getTime(), metadata),
    end: createZonedTime(startDate.getTime() + duration.quantity * 1000, metadata),
  }));
}

async function readValues(
  type: typeof RESTING_HEART_RATE | typeof HRV,
  query: SampleQuery,
): Promise<ValueSample[]> {
  const samples = await runFilteredQuery(type, query, (filter) =>
    queryQuantitySamples(type, { filter, limit: NO_LIMIT, unit: UNITS[type] }),
  );
  return samples.map(({ startDate, endDate, metadata, quantity, sourceRevision }) => ({
    // A sample can span a night or a whole day; its midpoint lies in the day that it describes.
    time: createZonedTime((startDate.getTime() + endDate.getTime()) / 2, metadata),
    value: quantity,
    sourceId: sourceRevision.source.bundleIdentifier,
  }));
}

async function readDailyTotals(
  type: typeof STEPS | typeof EXERCISE_TIME,
  query: SampleQuery,
): Promise<DailyValue[]> {
  const days = await runFilteredQuery(type, query, (filter) =>
    queryStatisticsCollectionForQuantity(
      type,
      ['cumulativeSum'],
      query.startTime,
      { day: 1 },
      { filter, unit: UNITS[type] },
    ),
  );
  return days.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? { date: formatIsoDate(startDate), value: sumQuantity.quantity } : [],
  );
}

async function readSamples(query: SampleQuery): Promise<HealthSamples> {
  return {
    startTime: query.startTime,
    sleep: await readSleep(query),
    workouts: await readWorkouts(query),
    restingHeartRate: await readValues(RESTING_HEART_RATE, query),
    hrv: await readValues(HRV, query),
    hrvMethod: 'sdnn',
    steps: await readDailyTotals(STEPS, query),
    exerciseMinutes: await readDailyTotals(EXERCISE_TIME, query),
  };
}

export const healthKitStore: HealthStore = {
  provider: 'apple_health',
  reportsDeniedAccess: false,
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'missing'),
  async requestAccess() {
    await requestAuthorization({ toRead: READ_TYPES });
  },
  // HealthKit reveals only whether its prompt was answered. A query before that crashes the app.
  async hasAccess() {
    const status = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
    return status === AuthorizationRequestStatus.unnecessary;
  },
  readSamples,
  openSettings: () => Linking.openSettings(),
};
