import { ExerciseType, type AggregateResult, type RecordResult } from 'react-native-health-connect';

import type { TrackPoint } from '../../domain/geo';
import type { TimeRange } from '../../domain/time';
import type { HeartRateSample, SourceWorkout } from '../../domain/workout';
import { clipHeartRate, sortByTime } from './workoutSamples';

export type ExerciseSession = RecordResult<'ExerciseSession'>;

type RouteLocations = NonNullable<ExerciseSession['exerciseRoute']>['route'];

/** A total is null when the user has not granted access to its record type. */
type SessionRecords = {
  session: ExerciseSession;
  heartRateRecords: RecordResult<'HeartRate'>[];
  distance: AggregateResult<'Distance'> | null;
  energy: AggregateResult<'ActiveCaloriesBurned'> | null;
};

/** The types whose Health Connect name differs from the name that both platforms report. */
const RENAMED_ACTIVITY_TYPES: Partial<Record<number, string>> = {
  [ExerciseType.BIKING]: 'cycling',
  [ExerciseType.BIKING_STATIONARY]: 'cycling',
  [ExerciseType.FOOTBALL_AMERICAN]: 'american_football',
  [ExerciseType.FOOTBALL_AUSTRALIAN]: 'australian_football',
  [ExerciseType.FRISBEE_DISC]: 'disc_sports',
  [ExerciseType.ICE_HOCKEY]: 'hockey',
  [ExerciseType.ICE_SKATING]: 'skating',
  [ExerciseType.OTHER_WORKOUT]: 'other',
  [ExerciseType.ROCK_CLIMBING]: 'climbing',
  [ExerciseType.ROLLER_HOCKEY]: 'hockey',
  [ExerciseType.ROWING_MACHINE]: 'rowing',
  [ExerciseType.RUNNING_TREADMILL]: 'running',
  [ExerciseType.SCUBA_DIVING]: 'diving',
  [ExerciseType.STAIR_CLIMBING_MACHINE]: 'stair_climbing',
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swimming',
  [ExerciseType.SWIMMING_POOL]: 'swimming',
  [ExerciseType.WEIGHTLIFTING]: 'strength_training',
};

export function getHealthConnectActivityName(exerciseType: number): string {
  const constantName = Object.entries(ExerciseType).find(([, type]) => type === exerciseType)?.[0];
  return RENAMED_ACTIVITY_TYPES[exerciseType] ?? constantName?.toLowerCase() ?? 'other';
}

/** The library types `metadata` as optional because it is optional when writing. */
export function getSessionId(session: ExerciseSession): string {
  const id = session.metadata?.id;
  if (id === undefined) {
    throw new Error('Health Connect returned an exercise session without metadata.id');
  }
  return id;
}

export function convertRouteLocations(locations: RouteLocations): TrackPoint[] {
  return sortByTime(
    locations.map(({ time, latitude, longitude }) => ({
      timeMs: Date.parse(time),
      lat: latitude,
      lon: longitude,
    })),
  );
}

function flattenHeartRateRecords(
  records: RecordResult<'HeartRate'>[],
  timeRange: TimeRange,
): HeartRateSample[] {
  const samples = records
    .flatMap((record) => record.samples)
    .map(({ time, beatsPerMinute }) => ({ timeMs: Date.parse(time), bpm: beatsPerMinute }));
  return clipHeartRate(samples, timeRange);
}

/** Prefers the app that saved the session, because apps often copy each other's samples. */
function selectHeartRate({ session, heartRateRecords }: SessionRecords, timeRange: TimeRange) {
  const sameOriginSamples = flattenHeartRateRecords(
    heartRateRecords.filter(
      ({ metadata }) => metadata?.dataOrigin === session.metadata?.dataOrigin,
    ),
    timeRange,
  );
  return sameOriginSamples.length > 0
    ? sameOriginSamples
    : flattenHeartRateRecords(heartRateRecords, timeRange);
}

export function convertHealthConnectWorkout(records: SessionRecords): SourceWorkout {
  const { session, distance, energy } = records;
  const timeRange = { startMs: Date.parse(session.startTime), endMs: Date.parse(session.endTime) };
  return {
    sourceId: getSessionId(session),
    activityType: getHealthConnectActivityName(session.exerciseType),
    ...timeRange,
    // An aggregate over no records is 0 and has no data origins.
    distanceM: distance?.dataOrigins.length ? distance.DISTANCE.inMeters : null,
    energyKcal: energy?.dataOrigins.length ? energy.ACTIVE_CALORIES_TOTAL.inKilocalories : null,
    heartRate: selectHeartRate(records, timeRange),
    route: convertRouteLocations(session.exerciseRoute?.route ?? []),
    // The native module returns the name of the enum member, although its type is numeric.
    isRouteConsentRequired: String(session.exerciseRoute?.type) === 'CONSENT_REQUIRED',
  };
}
