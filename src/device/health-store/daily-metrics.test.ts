import { buildHealthSamples, buildInterval, createFakeHealthStore } from '@test/fake-health-store';

import { aggregateDailyMetrics, readDailyMetrics } from './daily-metrics';
import type { HealthSamples } from './health-store';

const RING = 'com.ouraring.oura';
const WATCH = 'com.apple.health.1234';

function buildValueSample(time: string, value: number, sourceId = WATCH) {
  return { time: { epochMs: Date.parse(time) }, value, sourceId };
}

function aggregateByDate(samples: Partial<HealthSamples>) {
  const items = aggregateDailyMetrics(buildHealthSamples(samples), 'apple_health');
  return Object.fromEntries(items.map(({ date, value }) => [date, value]));
}

describe('aggregateDailyMetrics', () => {
  it('returns no item for a day without samples', () => {
    expect(aggregateByDate({})).toEqual({});
  });

  it('averages the samples on each side of local midnight separately', () => {
    const hrv = [
      buildValueSample('2026-03-11T23:59', 30),
      buildValueSample('2026-03-12T00:00', 40),
      buildValueSample('2026-03-12T04:00', 45),
    ];

    expect(aggregateByDate({ hrv })).toEqual({ '2026-03-11': 30, '2026-03-12': 42.5 });
  });

  it('labels HRV with the method of its store', () => {
    const samples = buildHealthSamples({
      hrv: [buildValueSample('2026-03-12T04:00', 45)],
      hrvMethod: 'rmssd',
    });

    expect(aggregateDailyMetrics(samples, 'oura')).toEqual([
      { date: '2026-03-12', provider: 'oura', metric: 'hrv_ms', value: 45, hrvMethod: 'rmssd' },
    ]);
  });

  it('uses only the preferred of two concurrent sources', () => {
    const restingHeartRate = [
      ...[10, 11, 12].map((day) => buildValueSample(`2026-03-${day}T08:00`, 64)),
      ...[10, 12].map((day) => buildValueSample(`2026-03-${day}T08:00`, 55, RING)),
    ];

    expect(aggregateByDate({ restingHeartRate })).toEqual({ '2026-03-10': 55, '2026-03-12': 55 });
  });

  it('continues with another source after the preferred one stops', () => {
    const restingHeartRate = [
      buildValueSample('2026-03-10T08:00', 55, RING),
      buildValueSample('2026-03-11T08:00', 64),
    ];

    expect(aggregateByDate({ restingHeartRate })).toEqual({ '2026-03-10': 55, '2026-03-11': 64 });
  });

  it.each([0, -1, NaN, Infinity])('leaves a reading of %d out of the average', (value) => {
    const restingHeartRate = [
      buildValueSample('2026-03-12T07:00', value),
      buildValueSample('2026-03-12T08:00', 60),
    ];

    expect(aggregateByDate({ restingHeartRate })).toEqual({ '2026-03-12': 60 });
  });

  it('drops a total that JSON cannot encode and keeps the rest', () => {
    const steps = [
      { date: '2026-03-11', value: NaN },
      { date: '2026-03-12', value: 8200 },
    ];

    expect(aggregateByDate({ steps })).toEqual({ '2026-03-12': 8200 });
  });

  it('counts a workout that two apps recorded once', () => {
    const workouts = [
      buildInterval('2026-03-12T07:00', '2026-03-12T07:40'),
      buildInterval('2026-03-12T07:05', '2026-03-12T07:45'),
    ];

    expect(aggregateByDate({ workouts })).toEqual({ '2026-03-12': 45 });
  });

  it('splits a workout at midnight', () => {
    const workouts = [buildInterval('2026-03-11T23:40', '2026-03-12T00:30')];

    expect(aggregateByDate({ workouts })).toEqual({ '2026-03-11': 20, '2026-03-12': 30 });
  });

  it('prefers exercise minutes to workouts', () => {
    const workouts = [buildInterval('2026-03-12T07:00', '2026-03-12T07:40')];
    const exerciseMinutes = [{ date: '2026-03-12', value: 52 }];

    expect(aggregateByDate({ workouts, exerciseMinutes })).toEqual({ '2026-03-12': 52 });
  });

  it('drops the night that began before the samples', () => {
    const sleep = [buildInterval('2026-03-12T00:00', '2026-03-12T06:30')];

    expect(aggregateByDate({ sleep, startTime: new Date('2026-03-12T00:00') })).toEqual({});
  });
});

describe('readDailyMetrics', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-31T15:20') }));

  it('reads from the local midnight one day before the window', async () => {
    const healthStore = createFakeHealthStore();

    await readDailyMetrics(healthStore, 'apple_health', 30);

    expect(healthStore.readSamples).toHaveBeenCalledWith({
      startTime: new Date('2026-03-01T00:00'),
      endTime: new Date(),
    });
  });

  it("filters a wearable's own connection by its source app", async () => {
    const healthStore = createFakeHealthStore();

    await readDailyMetrics(healthStore, 'oura', 30);

    expect(healthStore.readSamples).toHaveBeenCalledWith(
      expect.objectContaining({ sourceIds: [RING] }),
    );
  });
});
