import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';

import { formatIsoDate, parseDate } from '@/i18n/dates';

import {
  convertIntervalRecord,
  convertSleepSessions,
  convertValueRecord,
} from './health-connect-records';
import type { DailyValue, HealthSamples, HealthStore, SampleQuery } from './health-store';

const RECORD_TYPES = [
  'SleepSession',
  'ExerciseSession',
  'RestingHeartRate',
  'HeartRateVariabilityRmssd',
  'Steps',
] as const;

type RecordType = (typeof RECORD_TYPES)[number];

/** Without the history permission, an app can read this far back from its first grant. */
const DEFAULT_HISTORY_DAYS = 30;

function createFilters({ startTime, endTime, sourceIds = [] }: SampleQuery): ReadRecordsOptions {
  return {
    timeRangeFilter: {
      operator: 'between',
      startTime: startTime.toISOString(),
      endTime: endTime.toISOString(),
    },
    dataOriginFilter: sourceIds,
  };
}

/** Returns the start of the day in which the default history limit falls on the day of the grant. */
function getHistoryLimitDay({ endTime }: SampleQuery): Date {
  return startOfDay(subDays(endTime, DEFAULT_HISTORY_DAYS));
}

async function listGrantedTypes(): Promise<RecordType[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

async function readAllPages<Type extends RecordType>(
  type: Type,
  query: SampleQuery,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { ...createFilters(query), pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readSteps(query: SampleQuery): Promise<DailyValue[]> {
  const groups = await aggregateGroupByPeriod({
    ...createFilters(query),
    recordType: 'Steps',
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // The library reports an empty day as 0; a recorded 0 has an origin. `startTime` is a local time.
  const days = groups
    .filter(({ result }) => result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0)
    .map(({ startTime, result }) => ({
      date: formatIsoDate(parseDate(startTime)),
      value: result.COUNT_TOTAL,
    }));
  // Totals that begin on the limit's day may have been truncated there without an error.
  return days[0]?.date === formatIsoDate(getHistoryLimitDay(query)) ? days.slice(1) : days;
}

async function readGrantedSamples(query: SampleQuery): Promise<HealthSamples> {
  const grantedTypes = await listGrantedTypes();
  const readIfGranted = async <Type extends RecordType>(
    type: Type,
  ): Promise<RecordResult<Type>[]> =>
    grantedTypes.includes(type) ? readAllPages(type, query) : [];
  return {
    startTime: query.startTime,
    sleep: convertSleepSessions(await readIfGranted('SleepSession')),
    workouts: (await readIfGranted('ExerciseSession')).map(convertIntervalRecord),
    restingHeartRate: (await readIfGranted('RestingHeartRate')).map(convertValueRecord),
    hrv: (await readIfGranted('HeartRateVariabilityRmssd')).map(convertValueRecord),
    hrvMethod: 'rmssd',
    steps: grantedTypes.includes('Steps') ? await readSteps(query) : [],
    exerciseMinutes: [],
  };
}

/** The library never reports the history permission, so its absence shows only as a refused read. */
async function readSamples(query: SampleQuery): Promise<HealthSamples> {
  try {
    return await readGrantedSamples(query);
  } catch (error) {
    if ((error as { code?: string }).code !== 'PERMISSION_ERROR') throw error;
    return readGrantedSamples({ ...query, startTime: addDays(getHistoryLimitDay(query), 1) });
  }
}

export const healthConnectStore: HealthStore = {
  provider: 'google_health',
  reportsDeniedAccess: true,
  async getAvailability() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'missing' : 'outdated';
  },
  async requestAccess() {
    await initialize();
    await requestPermission([
      ...RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }) as const),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },
  hasAccess: async () => (await listGrantedTypes()).length > 0,
  readSamples,
  openSettings: async () => openHealthConnectSettings(),
};
