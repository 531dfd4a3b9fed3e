import type { WorkoutBody } from '@trip-recorder/contract';

import type { Database, Queryable } from './database.ts';

async function upsertSummary(transaction: Queryable, workout: WorkoutBody): Promise<void> {
  await transaction.queryRows(
    `INSERT INTO workouts
       (id, source_id, activity_type, started_at, ended_at, distance_m, energy_kcal)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET
       source_id = $2, activity_type = $3, started_at = $4, ended_at = $5,
       distance_m = $6, energy_kcal = $7, received_at = now()`,
    [
      workout.id,
      workout.sourceId,
      workout.activityType,
      workout.start,
      workout.end,
      workout.distanceM,
      workout.energyKcal,
    ],
  );
}

async function replaceHeartRate(transaction: Queryable, { id, heartRate }: WorkoutBody) {
  await transaction.queryRows('DELETE FROM workout_heart_rates WHERE workout_id = $1', [id]);
  await transaction.queryRows(
    `INSERT INTO workout_heart_rates (workout_id, recorded_at, bpm, sample_index)
     SELECT $1, * FROM unnest($2::timestamptz[], $3::integer[]) WITH ORDINALITY`,
    [id, heartRate.map((sample) => sample.t), heartRate.map((sample) => sample.bpm)],
  );
}

async function replaceRoute(transaction: Queryable, { id, route }: WorkoutBody) {
  await transaction.queryRows('DELETE FROM workout_route_points WHERE workout_id = $1', [id]);
  await transaction.queryRows(
    `INSERT INTO workout_route_points (workout_id, recorded_at, lat, lon, sample_index)
     SELECT $1, * FROM unnest($2::timestamptz[], $3::float8[], $4::float8[]) WITH ORDINALITY`,
    [
      id,
      route.map((point) => point.t),
      route.map((point) => point.lat),
      route.map((point) => point.lon),
    ],
  );
}

/**
 * Replaces the stored workout that has the same `id` or `sourceId`, keeping its stored id, or adds
 * a new one. An empty sample array leaves the stored samples in place.
 * Returns `conflict`, and changes nothing, when `id` and `sourceId` match two different workouts.
 */
export async function saveWorkout(
  database: Database,
  workout: WorkoutBody,
): Promise<'saved' | 'conflict'> {
  const transaction = await database.beginTransaction();
  try {
    // PostgreSQL frees the lock below even when this server's host disappears mid-transaction.
    await transaction.queryRows("SET LOCAL idle_in_transaction_session_timeout = '60s'");
    // ON CONFLICT covers only one unique key, so writers are serialized. Readers are not blocked.
    await transaction.queryRows('LOCK TABLE workouts IN SHARE ROW EXCLUSIVE MODE');
    const matches = await transaction.queryRows<{ id: string }>(
      'SELECT id FROM workouts WHERE id = $1 OR source_id = $2',
      [workout.id, workout.sourceId],
    );
    if (matches.length > 1) {
      return 'conflict';
    }
    const storedWorkout = { ...workout, id: matches[0]?.id ?? workout.id };
    await upsertSummary(transaction, storedWorkout);
    if (workout.heartRate.length > 0) {
      await replaceHeartRate(transaction, storedWorkout);
    }
    if (workout.route.length > 0) {
      await replaceRoute(transaction, storedWorkout);
    }
    await transaction.commit();
    return 'saved';
  } finally {
    transaction.release();
  }
}
