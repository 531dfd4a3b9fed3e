import type { TimeRange } from '../../domain/time';
import type { HeartRateSample } from '../../domain/workout';

/** The importer holds the samples of one page of workouts in memory. */
export const WORKOUT_PAGE_SIZE = 10;

/** Sorts `samples` in place and returns them. */
export function sortByTime<Sample extends { timeMs: number }>(samples: Sample[]): Sample[] {
  return samples.sort((left, right) => left.timeMs - right.timeMs);
}

/** Returns the samples within the time range, in time order. */
export function clipHeartRate(
  samples: HeartRateSample[],
  { startMs, endMs }: TimeRange,
): HeartRateSample[] {
  return sortByTime(samples.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs));
}
