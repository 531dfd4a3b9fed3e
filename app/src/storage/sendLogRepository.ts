import { MAX_SEND_LOG_ENTRY_COUNT, type SendLogEntry } from '../domain/sendLog';
import type { SqlExecutor } from './database';

export async function appendSendLogEntry(
  transaction: SqlExecutor,
  entry: Omit<SendLogEntry, 'id'>,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO send_log
       (started_at_ms, kind, item_count, byte_count, duration_ms, http_status, outcome, message)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.startedAtMs,
      entry.kind,
      entry.itemCount,
      entry.byteCount,
      entry.durationMs,
      entry.httpStatus,
      entry.outcome,
      entry.message,
    ],
  );
  await transaction.execute('DELETE FROM send_log WHERE id <= (SELECT MAX(id) FROM send_log) - ?', [
    MAX_SEND_LOG_ENTRY_COUNT,
  ]);
}

/** Newest first. */
export function listSendLogEntries(database: SqlExecutor): Promise<SendLogEntry[]> {
  return database.queryRows(
    `SELECT id, started_at_ms AS startedAtMs, kind, item_count AS itemCount,
       byte_count AS byteCount, duration_ms AS durationMs, http_status AS httpStatus, outcome,
       message
     FROM send_log ORDER BY id DESC`,
  );
}
