import { isWorkoutImportEnabled, type Settings } from '../domain/settings';
import { DAY_MS, MINUTE_MS } from '../domain/time';
import {
  hasNewData,
  hasNewTotal,
  isWorkoutIncomplete,
  type SourceWorkout,
  type Workout,
} from '../domain/workout';
import type { SqlExecutor } from '../storage/database';
import { hasDeduplicationKey, insertDeduplicationKey } from '../storage/deduplicationRepository';
import { requeueItem } from '../storage/queueRepository';
import { readSettings, updateSettings } from '../storage/settingsRepository';
import { findWorkout, listWorkouts, saveWorkout } from '../storage/workoutRepository';
import { generateId, notifyChange, type ServiceContext } from './context';
import { saveMissingSamples } from './saveWorkoutSamples';
import { TimeoutError, waitWithTimeout } from './timeouts';

/** A health store that never answers would otherwise block every later send cycle. */
const HEALTH_READ_TIMEOUT_MS = MINUTE_MS;

type ReadCursor = { anchor: string | null; sinceMs: number };

function waitForHealthStore<Result>(context: ServiceContext, read: Promise<Result>) {
  return waitWithTimeout(context, read, HEALTH_READ_TIMEOUT_MS);
}

/** Discards the anchor when the look-back starts before the period that the anchor covers. */
function getReadCursor(settings: Settings, nowMs: number): ReadCursor {
  const { workoutAnchor, workoutSinceMs, workoutLookbackDays } = settings;
  const lookbackStartMs = nowMs - workoutLookbackDays * DAY_MS;
  if (workoutAnchor === null || workoutSinceMs === null || lookbackStartMs < workoutSinceMs) {
    return { anchor: null, sinceMs: lookbackStartMs };
  }
  return { anchor: workoutAnchor, sinceMs: workoutSinceMs };
}

/**
 * Resolves to whether `step` succeeded for every item. One unreadable workout does not stop the
 * others; a store that has stopped answering does.
 */
async function runForEachWorkout<Item>(
  { logError }: ServiceContext,
  items: Iterable<Item>,
  step: (item: Item) => Promise<void>,
): Promise<boolean> {
  let isComplete = true;
  for (const item of items) {
    try {
      await step(item);
    } catch (error) {
      if (error instanceof TimeoutError) {
        throw error;
      }
      logError('Reading one workout failed', error);
      isComplete = false;
    }
  }
  return isComplete;
}

async function readUnseenWorkouts(
  context: ServiceContext,
  sourceIds: string[],
): Promise<{ workouts: SourceWorkout[]; isComplete: boolean }> {
  const workouts: SourceWorkout[] = [];
  const isComplete = await runForEachWorkout(context, new Set(sourceIds), async (sourceId) => {
    if (!(await hasDeduplicationKey(context.database, 'workouts', sourceId))) {
      const workout = await waitForHealthStore(context, context.health.readWorkout(sourceId));
      if (workout !== null) {
        workouts.push(workout);
      }
    }
  });
  return { workouts, isComplete };
}

async function queueWorkout(
  context: ServiceContext,
  transaction: SqlExecutor,
  source: SourceWorkout,
): Promise<void> {
  const id = generateId(context);
  await insertDeduplicationKey(transaction, 'workouts', source.sourceId);
  await saveWorkout(transaction, id, source, context.clock.getNowMs());
  const workout = { id, heartRateSampleCount: 0, routeAvailability: 'missing' } as const;
  await saveMissingSamples(context.clock, transaction, workout, source);
}

/**
 * Commits each page's workouts together with its anchor, and resolves to whether all were readable.
 * The saved anchor stays before an unreadable workout, so that the next read lists it again.
 */
async function importNewWorkouts(context: ServiceContext, cursor: ReadCursor): Promise<boolean> {
  const { sinceMs } = cursor;
  let { anchor } = cursor;
  let hasMore = true;
  let areAllReadable = true;
  while (hasMore) {
    const page = await waitForHealthStore(context, context.health.readChanges({ anchor, sinceMs }));
    const { workouts, isComplete } = await readUnseenWorkouts(context, page.sourceIds);
    areAllReadable &&= isComplete;
    const isCommitted = await context.database.runTransaction(async (transaction) => {
      if (!isWorkoutImportEnabled(await readSettings(transaction))) {
        return false;
      }
      for (const workout of workouts) {
        await queueWorkout(context, transaction, workout);
      }
      if (areAllReadable) {
        await updateSettings(transaction, { workoutAnchor: page.anchor, workoutSinceMs: sinceMs });
      }
      return true;
    });
    anchor = page.anchor;
    hasMore = isCommitted && page.hasMore;
  }
  return areAllReadable;
}

async function refreshWorkout(context: ServiceContext, listedWorkout: Workout): Promise<void> {
  const { clock, database, health } = context;
  const source = await waitForHealthStore(context, health.readWorkout(listedWorkout.sourceId));
  if (source === null || !hasNewData(listedWorkout, source)) {
    return;
  }
  await database.runTransaction(async (transaction) => {
    // The user can delete the workout or pause during the read.
    const workout = await findWorkout(transaction, listedWorkout.id);
    if (workout === null || !isWorkoutImportEnabled(await readSettings(transaction))) {
      return;
    }
    const hasGainedSamples = await saveMissingSamples(clock, transaction, workout, source);
    if (hasGainedSamples || hasNewTotal(workout, source)) {
      await saveWorkout(transaction, workout.id, source, clock.getNowMs());
      await requeueItem(transaction, 'workouts', workout.id, clock.getNowMs());
    }
  });
}

/**
 * Queues new workouts, and adds routes and heart rate that arrived late. A failed read is logged
 * and repeated by the next call. The caller holds `mutexes.cycle`.
 */
export async function importWorkouts(context: ServiceContext): Promise<void> {
  const { clock, database, health, lifecycle } = context;
  const settings = await readSettings(database);
  if (!isWorkoutImportEnabled(settings)) {
    return;
  }
  try {
    const access = await waitForHealthStore(context, health.getAccess());
    if (access !== 'granted' && access !== 'requested') {
      return;
    }
    const incompleteWorkouts = (await listWorkouts(database)).filter(isWorkoutIncomplete);
    const cursor = getReadCursor(settings, clock.getNowMs());
    const areAllReadable = await importNewWorkouts(context, cursor);
    await runForEachWorkout(context, incompleteWorkouts, (workout) =>
      refreshWorkout(context, workout),
    );
    if (!areAllReadable) {
      throw new Error('readWorkout failed for at least one new workout');
    }
    notifyChange(context, { lastHealthRead: 'succeeded' });
  } catch (error) {
    context.logError('importWorkouts failed', error);
    // In the background a failure is expected: the phone is locked, or the store allows no read.
    if (lifecycle.isActive()) {
      notifyChange(context, { lastHealthRead: 'failed' });
    }
  }
}
