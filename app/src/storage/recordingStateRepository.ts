import type { RecordingState } from '../domain/fix';
import { queryRequiredRow, type SqlExecutor } from './database';

/** Kept apart from the queue, so that deleting or purging positions does not reset it. */
export async function readRecordingState(database: SqlExecutor): Promise<RecordingState> {
  const row = await queryRequiredRow<{ reference_point_json: string; last_fix_json: string }>(
    database,
    'SELECT reference_point_json, last_fix_json FROM recording_state',
  );
  return {
    referencePoint: JSON.parse(row.reference_point_json),
    lastFix: JSON.parse(row.last_fix_json),
  };
}

export async function saveRecordingState(
  database: SqlExecutor,
  { referencePoint, lastFix }: RecordingState,
): Promise<void> {
  await database.execute('UPDATE recording_state SET reference_point_json = ?, last_fix_json = ?', [
    JSON.stringify(referencePoint),
    JSON.stringify(lastFix),
  ]);
}
