import type {
  HealthSamples,
  IntervalSample,
  SampleQuery,
  StoreAvailability,
  StoreProvider,
} from '@/device/health-store/health-store';

/** A time without an offset is in the phone's zone. */
export function buildInterval(startTime: string, endTime: string): IntervalSample {
  return { start: { epochMs: Date.parse(startTime) }, end: { epochMs: Date.parse(endTime) } };
}

export function buildHealthSamples(overrides: Partial<HealthSamples> = {}): HealthSamples {
  return {
    startTime: new Date('2026-01-01T00:00'),
    sleep: [],
    workouts: [],
    restingHeartRate: [],
    hrv: [],
    hrvMethod: 'sdnn',
    steps: [],
    exerciseMinutes: [],
    ...overrides,
  };
}

/** Behaves like HealthKit with access granted. It returns whatever a test assigns to `samples`. */
export function createFakeHealthStore() {
  const healthStore = {
    samples: {} as Partial<HealthSamples>,
    provider: 'apple_health' as StoreProvider,
    reportsDeniedAccess: false,
    getAvailability: jest.fn(async (): Promise<StoreAvailability> => 'available'),
    requestAccess: jest.fn(async () => undefined),
    hasAccess: jest.fn(async () => true),
    readSamples: jest.fn(async ({ startTime }: SampleQuery): Promise<HealthSamples> =>
      buildHealthSamples({ startTime, ...healthStore.samples }),
    ),
    openSettings: jest.fn(async () => undefined),
  };
  return healthStore;
}
