import type { TrackPoint } from '../domain/geo';
import { normalizeMagnitude } from '../domain/measurement';
import {
  type HeartRateSample,
  type RouteAvailability,
  type SourceWorkout,
  summarizeHeartRate,
  type Workout,
  type WorkoutSamples,
} from '../domain/workout';
import { queryFirstRow, type SqlExecutor } from './database';
import { IS_WAITING, QUEUE_COLUMNS } from './queueRepository';

const SELECT_WORKOUTS = `SELECT ${QUEUE_COLUMNS}, source_id AS sourceId,
  activity_type AS activityType, start_ms AS startMs, end_ms AS endMs, distance_m AS distanceM,
  energy_kcal AS energyKcal, route_availability AS routeAvailability,
  heart_rate_sample_count AS heartRateSampleCount, average_bpm AS averageBpm, max_bpm AS maxBpm
  FROM workouts`;

/** Inserts the workout without samples, or updates the totals of the one with this `id`. */
export async function saveWorkout(
  database: SqlExecutor,
  id: string,
  source: SourceWorkout,
  queuedAtMs: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO workouts
       (id, queued_at_ms, source_id, activity_type, start_ms, end_ms, distance_m, energy_kcal)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       distance_m = COALESCE(excluded.distance_m, distance_m),
       energy_kcal = COALESCE(excluded.energy_kcal, energy_kcal)`,
    [
      id,
      queuedAtMs,
      source.sourceId,
      source.activityType,
      Math.round(source.startMs),
      Math.round(source.endMs),
      normalizeMagnitude(source.distanceM),
      normalizeMagnitude(source.energyKcal),
    ],
  );
}

export function findWorkout(database: SqlExecutor, id: string): Promise<Workout | null> {
  return queryFirstRow(database, `${SELECT_WORKOUTS} WHERE id = ?`, [id]);
}

/** Newest first, without samples. */
export function listWaitingWorkouts(database: SqlExecutor, limit: number): Promise<Workout[]> {
  return database.queryRows(
    `${SELECT_WORKOUTS} WHERE ${IS_WAITING} ORDER BY start_ms DESC LIMIT ?`,
    [limit],
  );
}

/** Newest first, sent ones included, without samples. */
export function listWorkouts(database: SqlExecutor): Promise<Workout[]> {
  return database.queryRows(`${SELECT_WORKOUTS} ORDER BY start_ms DESC`);
}

/** Newest first. */
export function listWorkoutsByRouteAvailability(
  database: SqlExecutor,
  availability: RouteAvailability,
): Promise<Workout[]> {
  return database.queryRows(
    `${SELECT_WORKOUTS} WHERE route_availability = ? ORDER BY start_ms DESC`,
    [availability],
  );
}

export async function saveRouteAvailability(
  database: SqlExecutor,
  id: string,
  availability: RouteAvailability,
): Promise<void> {
  await database.execute('UPDATE workouts SET route_availability = ? WHERE id = ?', [
    availability,
    id,
  ]);
}

export async function readSamples<Series extends keyof WorkoutSamples>(
  database: SqlExecutor,
  workoutId: string,
  series: Series,
): Promise<WorkoutSamples[Series]> {
  const row = await queryFirstRow<{ samples_json: string }>(
    database,
    'SELECT samples_json FROM workout_samples WHERE workout_id = ? AND series = ?',
    [workoutId, series],
  );
  return JSON.parse(row?.samples_json ?? '[]');
}

async function saveSamples<Series extends keyof WorkoutSamples>(
  database: SqlExecutor,
  workoutId: string,
  series: Series,
  samples: WorkoutSamples[Series],
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO workout_samples (workout_id, series, samples_json) VALUES (?, ?, ?)',
    [workoutId, series, JSON.stringify(samples)],
  );
}

export function saveRoute(database: SqlExecutor, id: string, route: TrackPoint[]): Promise<void> {
  return saveSamples(database, id, 'route', route);
}

export async function saveHeartRate(
  transaction: SqlExecutor,
  id: string,
  samples: HeartRateSample[],
): Promise<void> {
  await saveSamples(transaction, id, 'heartRate', samples);
  const { heartRateSampleCount, averageBpm, maxBpm } = summarizeHeartRate(samples);
  await transaction.execute(
    'UPDATE workouts SET heart_rate_sample_count = ?, average_bpm = ?, max_bpm = ? WHERE id = ?',
    [heartRateSampleCount, averageBpm, maxBpm, id],
  );
}
