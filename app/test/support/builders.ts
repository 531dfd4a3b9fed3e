import { DEFAULT_START_TIME_MS } from '../../dev/fakes/fakeClock';
import { generateWorkout, type WorkoutOptions } from '../../dev/generators/generateWorkout';
import { offsetCoordinates, ORIGIN } from '../../dev/generators/offsetCoordinates';
import type { Fix } from '../../src/domain/fix';
import { HOUR_MS } from '../../src/domain/time';

export { buildLibraryPhoto, buildLibraryPhotos } from '../../dev/fakes/fakePhotoSource';
export { ORIGIN };

/** The fake clock's time when a test starts. */
export const NOW_MS = DEFAULT_START_TIME_MS;

export const DEFAULT_PREFERENCES = {
  distanceThresholdM: 50,
  isWorkoutSyncEnabled: true,
  workoutLookbackDays: 30,
};

/** An accurate fix, `distanceFromOriginM` north of `ORIGIN`. */
export function buildFix({
  distanceFromOriginM = 0,
  ...fields
}: Partial<Fix> & { distanceFromOriginM?: number } = {}): Fix {
  return {
    ...offsetCoordinates(ORIGIN, distanceFromOriginM),
    timeMs: NOW_MS,
    accuracyM: 5,
    altitudeM: 190,
    speedMps: 1.4,
    ...fields,
  };
}

/** A 42-minute ride with 12 heart-rate samples and route points, which ended an hour ago. */
export function buildWorkout(options: Partial<WorkoutOptions> = {}) {
  return generateWorkout({ endMs: NOW_MS - HOUR_MS, sampleCount: 12, ...options });
}
