import { isValidCoordinates, type TrackPoint } from '../../domain/geo';
import type { HeartRateSample } from '../../domain/workout';

export type TimeRange = { startMs: number; endMs: number };

/** The importer holds the samples of one page of workouts in memory. */
export const WORKOUT_PAGE_SIZE = 10;

function compareByTime(left: { timeMs: number }, right: { timeMs: number }): number {
  return left.timeMs - right.timeMs;
}

/** Returns the samples within the time range, in time order, as whole beats per minute. */
export function normalizeHeartRate(
  samples: HeartRateSample[],
  { startMs, endMs }: TimeRange,
): HeartRateSample[] {
  return samples
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .map(({ timeMs, bpm }) => ({ timeMs, bpm: Math.round(bpm) }))
    .sort(compareByTime);
}

/** Returns the valid points in time order. One invalid point would fail the whole request. */
export function normalizeRoute(points: TrackPoint[]): TrackPoint[] {
  return points.filter(isValidCoordinates).sort(compareByTime);
}
