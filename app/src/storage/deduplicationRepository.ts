/** The keys outlive their items, so that a purged workout or photo is not queued again. */
import { queryFirstRow, type SqlExecutor } from './database';

type KeyedKind = 'workouts' | 'photos';

export async function hasDeduplicationKey(database: SqlExecutor, kind: KeyedKind, key: string) {
  const sql = 'SELECT 1 FROM deduplication_keys WHERE kind = ? AND source_key = ?';
  return (await queryFirstRow(database, sql, [kind, key])) !== null;
}

export async function hasAnyDeduplicationKey(database: SqlExecutor, kind: KeyedKind) {
  const sql = 'SELECT 1 FROM deduplication_keys WHERE kind = ? LIMIT 1';
  return (await queryFirstRow(database, sql, [kind])) !== null;
}

export async function insertDeduplicationKey(database: SqlExecutor, kind: KeyedKind, key: string) {
  await database.execute('INSERT INTO deduplication_keys (kind, source_key) VALUES (?, ?)', [
    kind,
    key,
  ]);
}

export async function deleteDeduplicationKey(database: SqlExecutor, kind: KeyedKind, key: string) {
  await database.execute('DELETE FROM deduplication_keys WHERE kind = ? AND source_key = ?', [
    kind,
    key,
  ]);
}
