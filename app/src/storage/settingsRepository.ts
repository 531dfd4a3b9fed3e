import type { Settings } from '../domain/settings';
import { queryRequiredRow, type SqlExecutor } from './database';

const COLUMN_NAMES: Record<keyof Settings, string> = {
  mode: 'mode',
  distanceThresholdM: 'distance_threshold_m',
  isWorkoutSyncEnabled: 'is_workout_sync_enabled',
  workoutLookbackDays: 'workout_lookback_days',
  workoutAnchor: 'workout_anchor',
  workoutSinceMs: 'workout_since_ms',
  serverUrl: 'server_url',
  serverRevision: 'server_revision',
  isTokenRefused: 'is_token_refused',
  gzipSupport: 'gzip_support',
  lastSendAtMs: 'last_send_at_ms',
};

const SELECTED_COLUMNS = Object.entries(COLUMN_NAMES)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');

type BooleanField = 'isWorkoutSyncEnabled' | 'isTokenRefused';
type SettingsRow = Omit<Settings, BooleanField> & Record<BooleanField, number>;

export async function readSettings(database: SqlExecutor): Promise<Settings> {
  const row = await queryRequiredRow<SettingsRow>(
    database,
    `SELECT ${SELECTED_COLUMNS} FROM settings`,
  );
  return {
    ...row,
    isWorkoutSyncEnabled: row.isWorkoutSyncEnabled === 1,
    isTokenRefused: row.isTokenRefused === 1,
  };
}

export async function updateSettings(
  database: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof Settings)[];
  await database.execute(
    `UPDATE settings SET ${fields.map((field) => `${COLUMN_NAMES[field]} = ?`).join(', ')}`,
    Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}
