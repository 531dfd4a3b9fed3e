import type { RouteProblem } from '../domain/classifyResult';
import { ITEM_KINDS, type ItemKind } from '../domain/queue';
import type { RouteState, RouteStates } from '../domain/schedule';
import type { SqlExecutor } from './database';

type RouteStateRow = Omit<RouteState, 'problem'> & {
  kind: ItemKind;
  code: RouteProblem['code'] | null;
  message: string;
};

export async function readRouteStates(database: SqlExecutor): Promise<RouteStates> {
  const rows = await database.queryRows<RouteStateRow>(
    `SELECT kind, failure_count AS failureCount, next_attempt_at_ms AS nextAttemptAtMs,
       retry_after_at_ms AS retryAfterAtMs, problem_code AS code, problem_message AS message
     FROM route_states`,
  );
  const entries = rows.map(({ kind, code, message, ...backoff }) => [
    kind,
    { ...backoff, problem: code === null ? null : { code, message } },
  ]);
  return Object.fromEntries(entries);
}

export async function saveRouteState(
  database: SqlExecutor,
  kind: ItemKind,
  { failureCount, nextAttemptAtMs, retryAfterAtMs, problem }: RouteState,
): Promise<void> {
  await database.execute(
    `UPDATE route_states SET failure_count = ?, next_attempt_at_ms = ?, retry_after_at_ms = ?,
       problem_code = ?, problem_message = ?
     WHERE kind = ?`,
    [
      failureCount,
      nextAttemptAtMs,
      retryAfterAtMs,
      problem?.code ?? null,
      problem?.message ?? null,
      kind,
    ],
  );
}

/** Replaces each route's state with the result of `update`; writes only those that changed. */
export async function updateRouteStates(
  transaction: SqlExecutor,
  update: (route: RouteState, kind: ItemKind) => RouteState,
): Promise<void> {
  const routes = await readRouteStates(transaction);
  for (const kind of ITEM_KINDS) {
    const route = update(routes[kind], kind);
    if (route !== routes[kind]) {
      await saveRouteState(transaction, kind, route);
    }
  }
}
