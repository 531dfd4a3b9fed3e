import type { TrackPoint } from '../domain/geo';
import {
  decideRouteAvailability,
  selectPublicRoute,
  selectValidHeartRate,
  type SourceWorkout,
  type Workout,
} from '../domain/workout';
import type { Clock } from '../ports/clock';
import type { SqlExecutor } from '../storage/database';
import { saveHeartRate, saveRoute, saveRouteAvailability } from '../storage/workoutRepository';
import { listZones } from '../storage/zoneRepository';
import { convertInSlices } from './slices';

/**
 * Saves the part of `route` outside the private zones; resolves to whether any part remained.
 * Reading the zones in the same transaction keeps a zone from being added in between.
 */
export async function savePublicRoute(
  clock: Clock,
  transaction: SqlExecutor,
  workoutId: string,
  route: TrackPoint[],
): Promise<boolean> {
  const zones = await listZones(transaction);
  const publicRoute = await convertInSlices(clock, route, (slice) =>
    selectPublicRoute(slice, zones),
  );
  await saveRoute(transaction, workoutId, publicRoute);
  return publicRoute.length > 0;
}

/** Saves the samples that `workout` lacks and `source` has; resolves to whether it gained any. */
export async function saveMissingSamples(
  clock: Clock,
  transaction: SqlExecutor,
  workout: Pick<Workout, 'id' | 'heartRateSampleCount' | 'routeAvailability'>,
  source: SourceWorkout,
): Promise<boolean> {
  const heartRate = await convertInSlices(clock, source.heartRate, selectValidHeartRate);
  const hasGainedHeartRate = heartRate.length > workout.heartRateSampleCount;
  if (hasGainedHeartRate) {
    await saveHeartRate(transaction, workout.id, heartRate);
  }

  const availability = decideRouteAvailability(source, workout.routeAvailability);
  let hasGainedRoute = false;
  if (availability !== workout.routeAvailability) {
    await saveRouteAvailability(transaction, workout.id, availability);
    hasGainedRoute =
      availability === 'read' &&
      (await savePublicRoute(clock, transaction, workout.id, source.route));
  }
  return hasGainedHeartRate || hasGainedRoute;
}
