import { EMPTY_TRACK, extendTrack, type Track } from '../domain/track';
import { averageHeartRate, type HeartRateSample, type Workout } from '../domain/workout';
import { findWorkout, readSamples } from '../storage/workoutRepository';
import type { ServiceContext } from './context';
import { forEachSlice } from './slices';

const MAX_CHART_POINT_COUNT = 120;

/** Both series are simplified for drawing. */
export type WorkoutDetail = { workout: Workout; route: Track; heartRate: HeartRateSample[] };

export async function loadWorkoutDetail(
  { clock, database }: ServiceContext,
  id: string,
): Promise<WorkoutDetail | null> {
  const workout = await findWorkout(database, id);
  if (workout === null) {
    return null;
  }
  const samples = await readSamples(database, id, 'heartRate');
  const heartRate = averageHeartRate(samples, MAX_CHART_POINT_COUNT);
  let route = EMPTY_TRACK;
  await forEachSlice(clock, await readSamples(database, id, 'route'), (slice) => {
    route = extendTrack(route, slice);
  });
  return { workout, route, heartRate };
}
