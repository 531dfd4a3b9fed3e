/** The state transitions of all three item kinds. An `ItemKind` is also the name of its table. */
import { ITEM_KINDS, type ItemKind, type ItemState, type QueueCounts } from '../domain/queue';
import { queryFirstRow, type SqlExecutor } from './database';

export const QUEUE_COLUMNS = 'id, state, attempt_count AS attemptCount, last_error AS lastError';

/** Binds a list of ids as one JSON parameter. */
export const ID_IN_LIST = 'id IN (SELECT value FROM json_each(?))';

/** Must match the condition of the partial index `positions_waiting`. */
export const IS_WAITING = "state <> 'sent'";

/** An item in `sending` may already be on the server, so the user cannot delete it. */
export const IS_DELETABLE = "state IN ('pending', 'failed')";

/** Fewest attempts first, so that one workout or photo that keeps failing blocks no other. */
const SENDING_ORDER: Record<ItemKind, string> = {
  positions: 'recorded_at_ms',
  workouts: 'attempt_count, start_ms',
  photos: 'attempt_count, queued_at_ms',
};

/** How a request ends for its items. */
export type Settlement =
  | { state: 'sent'; sentAtMs: number }
  | { state: 'pending' | 'failed'; isAttemptCounted: boolean; reason: string };

export async function readQueueCounts(database: SqlExecutor): Promise<QueueCounts> {
  const rows = await database.queryRows<{ kind: ItemKind; state: ItemState; item_count: number }>(
    'SELECT kind, state, item_count FROM queue_counts',
  );
  const zeroCounts = { pending: 0, sending: 0, sent: 0, failed: 0 };
  const counts = {
    positions: { ...zeroCounts },
    workouts: { ...zeroCounts },
    photos: { ...zeroCounts },
  };
  for (const row of rows) {
    counts[row.kind][row.state] = row.item_count;
  }
  return counts;
}

export async function readOldestQueuedAtMs(
  database: SqlExecutor,
  kind: ItemKind,
): Promise<number | null> {
  // Without INDEXED BY, SQLite picks the index on `state` and sorts every pending row.
  const row = await queryFirstRow<{ queued_at_ms: number }>(
    database,
    `SELECT queued_at_ms FROM ${kind} INDEXED BY ${kind}_pending
     WHERE state = 'pending' ORDER BY queued_at_ms LIMIT 1`,
  );
  return row?.queued_at_ms ?? null;
}

/** Moves the next pending items to `sending` and resolves to their ids. */
export async function claimItems(
  transaction: SqlExecutor,
  kind: ItemKind,
  maxCount: number,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(
    `UPDATE ${kind} SET state = 'sending'
     WHERE rowid IN (
       SELECT rowid FROM ${kind} WHERE state = 'pending' ORDER BY ${SENDING_ORDER[kind]} LIMIT ?
     )
     RETURNING id`,
    [maxCount],
  );
  return rows.map((row) => row.id);
}

/** Skips an item that left `sending` during the request, such as a workout that gained a route. */
export async function settleItems(
  database: SqlExecutor,
  kind: ItemKind,
  ids: string[],
  settlement: Settlement,
): Promise<void> {
  const isSent = settlement.state === 'sent';
  await database.execute(
    `UPDATE ${kind}
     SET state = ?, sent_at_ms = ?, last_error = ?, attempt_count = attempt_count + ?
     WHERE state = 'sending' AND ${ID_IN_LIST}`,
    [
      settlement.state,
      isSent ? settlement.sentAtMs : null,
      isSent ? null : settlement.reason,
      !isSent && settlement.isAttemptCounted ? 1 : 0,
      JSON.stringify(ids),
    ],
  );
}

/** Returns the items of an interrupted request to `pending`. Call it only between requests. */
export async function resetSendingItems(database: SqlExecutor): Promise<void> {
  const counts = await readQueueCounts(database);
  for (const kind of ITEM_KINDS.filter((itemKind) => counts[itemKind].sending > 0)) {
    await database.execute(`UPDATE ${kind} SET state = 'pending' WHERE state = 'sending'`);
  }
}

/** Returns the failed items of one kind, or only the one with `id`, to `pending`. */
export async function resetFailedItems(
  database: SqlExecutor,
  kind: ItemKind,
  id: string | null = null,
): Promise<void> {
  await database.execute(
    `UPDATE ${kind} SET state = 'pending', last_error = NULL
     WHERE state = 'failed' AND (? IS NULL OR id = ?)`,
    [id, id],
  );
}

/** Queues an item again, whatever its state, because its content changed. */
export async function requeueItem(
  database: SqlExecutor,
  kind: ItemKind,
  id: string,
  nowMs: number,
): Promise<void> {
  await database.execute(
    `UPDATE ${kind}
     SET queued_at_ms = CASE state WHEN 'sent' THEN ? ELSE queued_at_ms END,
       state = 'pending', sent_at_ms = NULL, last_error = NULL
     WHERE id = ?`,
    [nowMs, id],
  );
}

/** Resolves to false when the item is being sent, was sent or does not exist. */
export async function deleteWaitingItem(
  database: SqlExecutor,
  kind: ItemKind,
  id: string,
): Promise<boolean> {
  const rowCount = await database.execute(`DELETE FROM ${kind} WHERE id = ? AND ${IS_DELETABLE}`, [
    id,
  ]);
  return rowCount > 0;
}

/** Deletes at most `maxCount` items confirmed at or before `cutoffMs`; resolves to the count. */
export function deleteSentItems(
  database: SqlExecutor,
  kind: ItemKind,
  cutoffMs: number,
  maxCount: number,
): Promise<number> {
  // A workout stays until the user has answered the request for its route.
  const exemption = kind === 'workouts' ? "AND route_availability <> 'needs_consent'" : '';
  return database.execute(
    `DELETE FROM ${kind} WHERE rowid IN (
       SELECT rowid FROM ${kind} INDEXED BY ${kind}_sent
       WHERE sent_at_ms <= ? AND state = 'sent' ${exemption} LIMIT ?
     )`,
    [cutoffMs, maxCount],
  );
}
