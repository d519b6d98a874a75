import * as library from 'react-native-health-connect';

import { readDailyMetrics } from './daily-metrics';
import { healthConnectStore } from './health-connect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const healthConnect = library as unknown as Record<keyof typeof library, jest.Mock>;
const { SleepStageType } = library;

function grantPermissions(...recordTypes: string[]) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function buildRecord(start: string, end: string, fields: object = {}) {
  return {
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
    ...fields,
  };
}

function buildStepGroup(date: string, stepCount: number, dataOrigins = ['android']) {
  return { startTime: `${date}T00:00`, result: { COUNT_TOTAL: stepCount, dataOrigins } };
}

function mockSleepSessions(...records: object[]) {
  grantPermissions('SleepSession');
  healthConnect.readRecords.mockResolvedValue({ records });
}

function mockStepGroups(...groups: object[]) {
  grantPermissions('Steps');
  healthConnect.aggregateGroupByPeriod.mockResolvedValue(groups);
}

function readMetrics() {
  return readDailyMetrics(healthConnectStore, 'google_health', 90);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-31T15:20') });
  jest.resetAllMocks();
});

describe('healthConnectStore', () => {
  it.each([
    [1, 'missing'],
    [2, 'outdated'],
    [3, 'available'],
  ])('reports SDK status %i as %s', async (status, expected) => {
    healthConnect.getSdkStatus.mockResolvedValue(status);

    expect(await healthConnectStore.getAvailability()).toBe(expected);
  });

  it('requests read access only', async () => {
    await healthConnectStore.requestAccess();

    expect(healthConnect.requestPermission).toHaveBeenCalledWith(
      Array(6).fill(expect.objectContaining({ accessType: 'read' })),
    );
  });

  it('has no access when no type is granted', async () => {
    grantPermissions();

    expect(await healthConnectStore.hasAccess()).toBe(false);
  });

  it('reads the granted types when others are refused', async () => {
    mockStepGroups(buildStepGroup('2026-03-12', 8200));
    healthConnect.readRecords.mockRejectedValue({ code: 'PERMISSION_ERROR' });

    expect(await readMetrics()).toMatchObject([{ metric: 'steps', value: 8200 }]);
  });

  it('reads every page', async () => {
    grantPermissions('HeartRateVariabilityRmssd');
    healthConnect.readRecords.mockImplementation(async (_type, { pageToken }) => ({
      records: [{ time: '2026-03-12T00:00:00Z', heartRateVariabilityMillis: pageToken ? 50 : 30 }],
      pageToken: pageToken ? null : 'second-page',
    }));

    expect(await readMetrics()).toMatchObject([{ value: 40, hrvMethod: 'rmssd' }]);
  });

  it('tells an empty aggregate from a recorded zero', async () => {
    mockStepGroups(buildStepGroup('2026-03-11', 0, []), buildStepGroup('2026-03-12', 0));

    expect(await readMetrics()).toMatchObject([{ date: '2026-03-12', value: 0 }]);
  });

  it('drops a first total that the history limit may have truncated', async () => {
    mockStepGroups(buildStepGroup('2026-03-01', 900), buildStepGroup('2026-03-02', 8200));

    expect(await readMetrics()).toMatchObject([{ date: '2026-03-02' }]);
  });

  it('reads within the last 30 days when older history is refused', async () => {
    mockStepGroups();
    healthConnect.aggregateGroupByPeriod.mockRejectedValueOnce({ code: 'PERMISSION_ERROR' });

    await readMetrics();

    const { startTime } = healthConnect.aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter;
    expect(new Date(startTime)).toEqual(new Date('2026-03-02T00:00'));
  });

  it('fails on an error other than a refusal', async () => {
    mockStepGroups();
    healthConnect.aggregateGroupByPeriod.mockRejectedValueOnce({ code: 'IO_EXCEPTION' });

    await expect(readMetrics()).rejects.toEqual({ code: 'IO_EXCEPTION' });
  });

  it("filters by the provider's package", async () => {
    mockSleepSessions();

    await readDailyMetrics(healthConnectStore, 'fitbit', 30);

    expect(healthConnect.readRecords.mock.lastCall[1].dataOriginFilter).toEqual([
      'com.fitbit.FitbitMobile',
    ]);
  });

  it('leaves awake stages out of sleep', async () => {
    const stages = [
      buildRecord('2026-03-11T22:30', '2026-03-11T23:00', { stage: SleepStageType.AWAKE }),
      buildRecord('2026-03-11T23:00', '2026-03-12T06:30', { stage: SleepStageType.LIGHT }),
    ];
    mockSleepSessions(buildRecord('2026-03-11T22:30', '2026-03-12T06:30', { stages }));

    expect(await readMetrics()).toMatchObject([{ value: 450 }, { value: 660 }]);
  });

  it("replaces a session with the same app's later revision", async () => {
    const buildSession = (end: string, lastModifiedTime: string) =>
      buildRecord('2026-03-11T23:00', end, {
        metadata: { dataOrigin: 'com.ouraring.oura', lastModifiedTime },
      });
    mockSleepSessions(
      buildSession('2026-03-12T08:00', '2026-03-12T01:00:00Z'),
      buildSession('2026-03-12T06:30', '2026-03-12T02:00:00Z'),
    );

    expect((await readMetrics())[0]).toMatchObject({ metric: 'sleep_minutes', value: 450 });
  });

  it("uses the session's zone offset", async () => {
    const offset = { id: 'Z', totalSeconds: 0 };
    mockSleepSessions(
      buildRecord('2026-03-11T22:30Z', '2026-03-12T06:00Z', {
        startZoneOffset: offset,
        endZoneOffset: offset,
      }),
    );

    expect((await readMetrics())[1]).toMatchObject({ metric: 'sleep_onset_time', value: 630 });
  });
});
