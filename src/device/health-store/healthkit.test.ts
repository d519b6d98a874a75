import * as library from '@kingstinct/react-native-healthkit';

import { readDailyMetrics } from './daily-metrics';
import { healthKitStore } from './healthkit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  querySources: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = library as unknown as Record<keyof typeof library, jest.Mock>;

function buildSample(start: string, end: string, fields: object) {
  return { startDate: new Date(start), endDate: new Date(end), metadata: {}, ...fields };
}

function mockResults(query: jest.Mock, typeSuffix: string, results: object[]) {
  query.mockImplementation(async (type: string) => (type.endsWith(typeSuffix) ? results : []));
}

function readMetrics() {
  return readDailyMetrics(healthKitStore, 'apple_health', 30);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-31T15:20') });
  for (const mock of Object.values(healthKit).filter(jest.isMockFunction))
    mock.mockReset().mockResolvedValue([]);
});

describe('healthKitStore', () => {
  it('requests read access only', async () => {
    await healthKitStore.requestAccess();

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
  });

  it.each([
    [0, false],
    [1, false],
    [2, true],
  ])(
    'has access only once the prompt is answered (request status %i)',
    async (status, expected) => {
      healthKit.getRequestStatusForAuthorization.mockResolvedValue(status);

      expect(await healthKitStore.hasAccess()).toBe(expected);
    },
  );

  it('counts the asleep stages but not time in bed or awake', async () => {
    healthKit.queryCategorySamples.mockResolvedValue(
      [0, 1, 2, 3, 4, 5].map((value) =>
        buildSample(`2026-03-12T0${value}:00`, `2026-03-12T0${value + 1}:00`, { value }),
      ),
    );

    expect(await readMetrics()).toMatchObject([
      { metric: 'sleep_minutes', value: 240 },
      { metric: 'sleep_onset_time', value: 780 },
    ]);
  });

  it('reads the time zone from the metadata', async () => {
    const metadata = { HKTimeZone: 'Europe/London' };
    healthKit.queryCategorySamples.mockResolvedValue([
      buildSample('2026-03-11T22:30Z', '2026-03-12T06:00Z', { value: 1, metadata }),
    ]);

    expect((await readMetrics())[1]).toMatchObject({ metric: 'sleep_onset_time', value: 630 });
  });

  it('dates an overnight resting heart rate by its midpoint', async () => {
    const sourceRevision = { source: { bundleIdentifier: 'com.whoop.iphone' } };
    mockResults(healthKit.queryQuantitySamples, 'RestingHeartRate', [
      buildSample('2026-03-11T23:00', '2026-03-12T06:30', { quantity: 57, sourceRevision }),
    ]);

    expect(await readMetrics()).toMatchObject([
      { date: '2026-03-12', metric: 'resting_hr', value: 57 },
    ]);
  });

  it('leaves a gap for a day without a step total', async () => {
    mockResults(healthKit.queryStatisticsCollectionForQuantity, 'StepCount', [
      { startDate: new Date('2026-03-11T00:00') },
      { startDate: new Date('2026-03-12T00:00'), sumQuantity: { quantity: 8200 } },
    ]);

    expect(await readMetrics()).toMatchObject([
      { date: '2026-03-12', metric: 'steps', value: 8200 },
    ]);
  });

  it("leaves a workout's pauses out of the active minutes", async () => {
    healthKit.queryWorkoutSamples.mockResolvedValue([
      buildSample('2026-03-12T07:00', '2026-03-12T08:00', {
        duration: { quantity: 2400, unit: 's' },
      }),
    ]);

    expect(await readMetrics()).toMatchObject([{ metric: 'active_minutes', value: 40 }]);
  });

  it("passes only the provider's source to a query", async () => {
    const ouraSource = { bundleIdentifier: 'com.ouraring.oura' };
    healthKit.querySources.mockResolvedValue([
      { bundleIdentifier: 'com.apple.health' },
      ouraSource,
    ]);

    await readDailyMetrics(healthKitStore, 'oura', 30);

    expect(healthKit.queryCategorySamples.mock.lastCall[1].filter.sources).toEqual([ouraSource]);
  });

  it("returns no other app's samples for a provider that has written none", async () => {
    healthKit.queryCategorySamples.mockResolvedValue([
      buildSample('2026-03-11T23:00', '2026-03-12T06:30', { value: 1 }),
    ]);

    expect(await readDailyMetrics(healthKitStore, 'oura', 30)).toEqual([]);
  });
});
