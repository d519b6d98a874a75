import { SleepStageType, type RecordResult } from 'react-native-health-connect';

import type { IntervalSample, ValueSample, ZonedTime } from './health-store';

type ZoneOffset = { totalSeconds: number } | null;
type SleepSession = RecordResult<'SleepSession'>;

/** The native module sends both zone offsets, although the library's types omit them. */
interface IntervalRecord {
  startTime: string;
  endTime: string;
  startZoneOffset?: ZoneOffset;
  endZoneOffset?: ZoneOffset;
}

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

function createZonedTime(isoTime: string, zoneOffset?: ZoneOffset): ZonedTime {
  return { epochMs: Date.parse(isoTime), utcOffsetSeconds: zoneOffset?.totalSeconds };
}

export function convertIntervalRecord(record: IntervalRecord): IntervalSample {
  return {
    start: createZonedTime(record.startTime, record.startZoneOffset),
    end: createZonedTime(record.endTime, record.endZoneOffset),
  };
}

export function convertValueRecord(
  record: RecordResult<'RestingHeartRate'> | RecordResult<'HeartRateVariabilityRmssd'>,
): ValueSample {
  return {
    time: createZonedTime(record.time, record.zoneOffset),
    value: 'beatsPerMinute' in record ? record.beatsPerMinute : record.heartRateVariabilityMillis,
    sourceId: record.metadata?.dataOrigin ?? '',
  };
}

/** An app can revise a night by writing a second session without deleting the first. */
function isRevisionOf(candidate: SleepSession, session: SleepSession): boolean {
  const getModifiedMs = ({ metadata }: SleepSession): number =>
    Date.parse(metadata?.lastModifiedTime ?? '');
  return (
    candidate.metadata?.dataOrigin === session.metadata?.dataOrigin &&
    Date.parse(candidate.startTime) < Date.parse(session.endTime) &&
    Date.parse(session.startTime) < Date.parse(candidate.endTime) &&
    getModifiedMs(candidate) > getModifiedMs(session)
  );
}

function listAsleepIntervals(session: SleepSession): IntervalSample[] {
  const stages = session.stages ?? [];
  const hasKnownStage = stages.some(({ stage }) => stage !== SleepStageType.UNKNOWN);
  if (!hasKnownStage) return [convertIntervalRecord(session)];
  return stages
    .filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    .map(({ startTime, endTime }) => convertIntervalRecord({ ...session, startTime, endTime }));
}

export function convertSleepSessions(sessions: readonly SleepSession[]): IntervalSample[] {
  return sessions
    .filter((session) => !sessions.some((candidate) => isRevisionOf(candidate, session)))
    .flatMap(listAsleepIntervals);
}
