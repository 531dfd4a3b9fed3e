import type { TrackPoint } from '../domain/geo';
import type { Workout } from '../domain/workout';
import { requeueItem } from '../storage/queueRepository';
import { findWorkout, saveRouteAvailability } from '../storage/workoutRepository';
import { sendIfDue } from './autoSend';
import type { ServiceContext } from './context';
import { savePublicRoute } from './saveWorkoutSamples';

/** Saves the user's answer, unless the workout was deleted or got its route in the meantime. */
function saveConsentResult(
  { clock, database }: ServiceContext,
  workoutId: string,
  route: TrackPoint[] | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const workout = await findWorkout(transaction, workoutId);
    if (workout === null || workout.routeAvailability === 'read') {
      return;
    }
    await saveRouteAvailability(transaction, workoutId, route === null ? 'declined' : 'read');
    if (route !== null && (await savePublicRoute(clock, transaction, workoutId, route))) {
      await requeueItem(transaction, 'workouts', workoutId, clock.getNowMs());
    }
  });
}

/** Shows Health Connect's consent dialog, and resolves to whether the user consented. */
export async function addWorkoutRoute(context: ServiceContext, workout: Workout): Promise<boolean> {
  const route = await context.health.requestRoute(workout.sourceId);
  // Queueing a claimed workout again would let the user delete it before its request has started.
  await context.mutexes.requestStart.runExclusive(() =>
    saveConsentResult(context, workout.id, route),
  );
  void sendIfDue(context);
  return route !== null;
}

export function dismissRouteConsent(context: ServiceContext, workoutId: string): Promise<void> {
  return saveConsentResult(context, workoutId, null);
}
