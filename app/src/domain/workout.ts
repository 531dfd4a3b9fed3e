import { isValidCoordinates, roundCoordinates, type TrackPoint } from './geo';
import { normalizeMagnitude } from './measurement';
import type { QueueFields } from './queue';
import { isWireTime, MINUTE_MS } from './time';
import { findZoneAt, type Zone } from './zone';

const MAX_PLAUSIBLE_BPM = 1000;

/** Watches measure every few seconds in a workout, and about every 5 minutes at rest. */
const MAX_WORKOUT_SAMPLE_INTERVAL_MS = 4 * MINUTE_MS;

export type HeartRateSample = { timeMs: number; bpm: number };

type WorkoutFields = {
  sourceId: string;
  /** Lower snake case, such as `cycling` or `strength_training`. */
  activityType: string;
  startMs: number;
  endMs: number;
  distanceM: number | null;
  energyKcal: number | null;
};

/** A workout as the health store returns it. Both sample arrays are in time order. */
export type SourceWorkout = WorkoutFields & {
  heartRate: HeartRateSample[];
  route: TrackPoint[];
  /** True when Health Connect withholds the route until the user consents. */
  isRouteConsentRequired: boolean;
};

/**
 * `read` means that the health store returned a route, even if private zones removed all of it.
 * `declined` means that the user refused or dismissed the consent request.
 */
export type RouteAvailability = 'missing' | 'needs_consent' | 'declined' | 'read';

/** A queued workout without its samples. */
export type Workout = QueueFields &
  WorkoutFields & {
    routeAvailability: RouteAvailability;
    heartRateSampleCount: number;
    averageBpm: number | null;
    maxBpm: number | null;
  };

export type WorkoutSamples = Pick<SourceWorkout, 'heartRate' | 'route'>;

export type HeartRateSummary = Pick<Workout, 'heartRateSampleCount' | 'averageBpm' | 'maxBpm'>;

export function summarizeHeartRate(samples: HeartRateSample[]): HeartRateSummary {
  if (samples.length === 0) {
    return { heartRateSampleCount: 0, averageBpm: null, maxBpm: null };
  }
  let totalBpm = 0;
  let maxBpm = 0;
  for (const { bpm } of samples) {
    totalBpm += bpm;
    maxBpm = Math.max(maxBpm, bpm);
  }
  const averageBpm = Math.round(totalBpm / samples.length);
  return { heartRateSampleCount: samples.length, averageBpm, maxBpm };
}

export function decideRouteAvailability(
  source: SourceWorkout,
  previous: RouteAvailability,
): RouteAvailability {
  if (previous === 'read' || source.route.length > 0) {
    return 'read';
  }
  if (previous === 'declined') {
    return previous;
  }
  return source.isRouteConsentRequired ? 'needs_consent' : 'missing';
}

/** One invalid sample must not make the server reject the whole workout. */
export function selectValidHeartRate(samples: HeartRateSample[]): HeartRateSample[] {
  return samples
    .filter(({ timeMs, bpm }) => isWireTime(timeMs) && bpm > 0 && bpm < MAX_PLAUSIBLE_BPM)
    .map(({ timeMs, bpm }) => ({ timeMs, bpm: Math.round(bpm) }));
}

/** Returns the rounded route points that may leave the phone. */
export function selectPublicRoute(route: TrackPoint[], zones: Zone[]): TrackPoint[] {
  return route
    .filter((point) => isWireTime(point.timeMs) && isValidCoordinates(point))
    .map((point) => ({ timeMs: point.timeMs, ...roundCoordinates(point) }))
    .filter((point) => findZoneAt(point, zones) === null);
}

/** Sparse heart rate counts as missing: it can be the watch's resting samples of that period. */
export function isWorkoutIncomplete(workout: Workout): boolean {
  const expectedSampleCount = (workout.endMs - workout.startMs) / MAX_WORKOUT_SAMPLE_INTERVAL_MS;
  return (
    workout.routeAvailability !== 'read' || workout.heartRateSampleCount <= expectedSampleCount
  );
}

export function hasNewTotal(workout: Workout, source: SourceWorkout): boolean {
  return (
    (workout.distanceM === null && normalizeMagnitude(source.distanceM) !== null) ||
    (workout.energyKcal === null && normalizeMagnitude(source.energyKcal) !== null)
  );
}

/** True when `source` has something that the stored `workout` lacks. */
export function hasNewData(workout: Workout, source: SourceWorkout): boolean {
  return (
    source.heartRate.length > workout.heartRateSampleCount ||
    decideRouteAvailability(source, workout.routeAvailability) !== workout.routeAvailability ||
    hasNewTotal(workout, source)
  );
}

/** Averages runs of consecutive samples, so that at most `maxCount` remain. */
export function averageHeartRate(samples: HeartRateSample[], maxCount: number): HeartRateSample[] {
  const runLength = Math.ceil(samples.length / maxCount);
  const averages: HeartRateSample[] = [];
  for (let start = 0; start < samples.length; start += runLength) {
    const run = samples.slice(start, start + runLength);
    averages.push({
      timeMs: run.reduce((total, sample) => total + sample.timeMs, 0) / run.length,
      bpm: run.reduce((total, sample) => total + sample.bpm, 0) / run.length,
    });
  }
  return averages;
}
