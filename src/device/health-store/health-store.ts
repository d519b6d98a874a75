import type { HrvMethod, Provider } from '@/api/schema';

export type StoreProvider = Extract<Provider, 'apple_health' | 'google_health'>;
export type SourceApp = Exclude<Provider, StoreProvider>;

/** `outdated` means that the store needs installing or updating. */
export type StoreAvailability = 'available' | 'outdated' | 'missing';

/** An instant and the zone in which it was recorded. Without a zone, the phone's own applies. */
export interface ZonedTime {
  epochMs: number;
  /** An IANA name, as HealthKit records it. */
  timeZone?: string;
  /** As Health Connect records it. */
  utcOffsetSeconds?: number;
}

export interface IntervalSample {
  start: ZonedTime;
  end: ZonedTime;
}

export interface ValueSample {
  time: ZonedTime;
  value: number;
  /** The bundle identifier or package name of the app that wrote the sample. */
  sourceId: string;
}

export interface DailyValue {
  /** The local calendar date, as `yyyy-MM-dd`. */
  date: string;
  value: number;
}

/** A type that the app may not read has no samples. */
export interface HealthSamples {
  /** Later than the requested start when the store restricts history. */
  startTime: Date;
  /** Only the time asleep. Intervals may overlap. */
  sleep: IntervalSample[];
  workouts: IntervalSample[];
  restingHeartRate: ValueSample[];
  hrv: ValueSample[];
  hrvMethod: HrvMethod;
  /** Totalled by the store, which removes duplicates between a phone and a watch. */
  steps: DailyValue[];
  exerciseMinutes: DailyValue[];
}

export interface SampleQuery {
  /** A local midnight. */
  startTime: Date;
  endTime: Date;
  /** Without it, every source is read. */
  sourceIds?: string[];
}

/** The phone's health store, read-only. */
export interface HealthStore {
  provider: StoreProvider;
  /** False when a refused permission is indistinguishable from having no data. */
  reportsDeniedAccess: boolean;
  getAvailability(): Promise<StoreAvailability>;
  /** Shows the system's permission prompt, unless the member has already answered it. */
  requestAccess(): Promise<void>;
  /** Must resolve to true before `readSamples` is called. */
  hasAccess(): Promise<boolean>;
  readSamples(query: SampleQuery): Promise<HealthSamples>;
  openSettings(): Promise<void>;
}
