import { addMinutes } from 'date-fns/addMinutes';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';

import type {
  HealthSamples,
  HealthStore,
  IntervalSample,
  SampleQuery,
  ValueSample,
} from '@/device/health-store/health-store';
import { SOURCE_IDS } from '@/device/health-store/source-apps';
import { formatIsoDate } from '@/i18n/dates';

import { getDevSetting } from './settings';

const NOT_WORN_PROBABILITY = 0.08;
const WORKOUT_START_MINUTE = 7.5 * 60;

interface SimulatedDay {
  midnight: Date;
  isWorn: boolean;
  /** Relative to `midnight`, so negative on the evening before. */
  onsetMinute: number;
  sleepMinutes: number;
  restingHeartRate: number;
  hrv: number;
  stepCount: number;
  activeMinutes: number;
}

/** The values depend only on the date, so a repeated sync changes nothing. */
function simulateDay(midnight: Date): SimulatedDay {
  let drawCount = Number(formatIsoDate(midnight).replaceAll('-', '')) * 100;
  const drawUniform = (): number => Math.abs(Math.sin(drawCount++) * 43758.5453) % 1;
  const drawNormal = (mean: number, deviation: number): number =>
    Math.round(mean + deviation * 2 * (drawUniform() + drawUniform() + drawUniform() - 1.5));

  const onsetMinute = drawNormal(-52, 38);
  const stepCount = drawNormal(6900, 1700);
  // The demo member has the same levels and pattern, so a sync keeps that member's Sparks.
  const isEarlyNight = onsetMinute >= -120 && onsetMinute <= -60;
  return {
    midnight,
    isWorn: drawUniform() >= NOT_WORN_PROBABILITY,
    onsetMinute,
    sleepMinutes: drawNormal(412, 36),
    restingHeartRate: drawNormal(isEarlyNight ? 58 : 63, 1.8),
    hrv: drawNormal(44, 6),
    stepCount,
    activeMinutes: drawNormal(stepCount / 270, 7),
  };
}

function createInterval(
  { midnight }: SimulatedDay,
  startMinute: number,
  durationMinutes: number,
): IntervalSample {
  return {
    start: { epochMs: addMinutes(midnight, startMinute).getTime() },
    end: { epochMs: addMinutes(midnight, startMinute + durationMinutes).getTime() },
  };
}

function createValueSample({ midnight }: SimulatedDay, value: number): ValueSample {
  return { time: { epochMs: midnight.getTime() }, value, sourceId: 'simulated' };
}

/** Each source lacks a metric: Oura the resting heart rate, and every other source HRV. */
function simulateSamples({ startTime, endTime, sourceIds }: SampleQuery): HealthSamples {
  const dayCount = Number(getDevSetting('healthStoreDayCount') ?? 90);
  const start = max([startTime, subDays(endTime, dayCount - 1)]);
  const dates = dayCount > 0 ? eachDayOfInterval({ start, end: endTime }) : [];
  const days = dates.map(simulateDay).filter((day) => day.isWorn);
  const isOura = sourceIds === SOURCE_IDS.oura;
  return {
    startTime,
    sleep: days.map((day) => createInterval(day, day.onsetMinute, day.sleepMinutes)),
    workouts: days.map((day) => createInterval(day, WORKOUT_START_MINUTE, day.activeMinutes)),
    restingHeartRate: isOura ? [] : days.map((day) => createValueSample(day, day.restingHeartRate)),
    hrv: isOura ? days.map((day) => createValueSample(day, day.hrv)) : [],
    hrvMethod: 'sdnn',
    steps: days.map((day) => ({ date: formatIsoDate(day.midnight), value: day.stepCount })),
    exerciseMinutes: [],
  };
}

/**
 * An Apple Health store with generated data. The dev setting `healthStore` makes it `missing`,
 * `denied` or `failing`, and `healthStoreDayCount` limits its history.
 */
export const simulatedHealthStore: HealthStore = {
  provider: 'apple_health',
  reportsDeniedAccess: true,
  getAvailability: async () =>
    getDevSetting('healthStore') === 'missing' ? 'missing' : 'available',
  requestAccess: async () => undefined,
  hasAccess: async () => getDevSetting('healthStore') !== 'denied',
  async readSamples(query) {
    if (getDevSetting('healthStore') === 'failing') throw new Error('simulated read failure');
    return simulateSamples(query);
  },
  openSettings: async () => undefined,
};
