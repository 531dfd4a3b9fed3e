import { countAllInState, ITEM_KINDS } from '../domain/queue';
import { getDueTimeMs } from '../domain/schedule';
import { readOldestQueuedAtMs, readQueueCounts } from '../storage/queueRepository';
import { readRouteStates } from '../storage/routeStateRepository';
import { readSettings } from '../storage/settingsRepository';
import type { ServiceContext } from './context';

/** When the next automatic attempt is due, or why there is none. */
export type NextAttempt =
  | { kind: 'scheduled'; dueAtMs: number }
  | { kind: 'manual' | 'paused' | 'no_server' | 'token_refused' | 'offline' | 'nothing_pending' };

/** Reads stored deadlines only, so the result is the same in a new process. */
export async function getNextAttempt(context: ServiceContext): Promise<NextAttempt> {
  const { database, clock, network } = context;
  const { mode, serverUrl, isTokenRefused } = await readSettings(database);
  if (serverUrl === null) {
    return { kind: 'no_server' };
  }
  if (mode !== 'auto') {
    return { kind: mode };
  }
  if (isTokenRefused) {
    return { kind: 'token_refused' };
  }
  if (!(await network.isConnected())) {
    return { kind: 'offline' };
  }

  const counts = await readQueueCounts(database);
  // Outside a cycle, items in `sending` remain from a failed write and must be sent again.
  if (countAllInState(counts, 'sending') > 0) {
    return { kind: 'scheduled', dueAtMs: clock.getNowMs() };
  }
  const routes = await readRouteStates(database);
  const dueTimesMs: number[] = [];
  for (const kind of ITEM_KINDS) {
    const count = counts[kind].pending;
    const oldestQueuedAtMs = count > 0 ? await readOldestQueuedAtMs(database, kind) : null;
    if (oldestQueuedAtMs !== null) {
      const pending = { count, oldestQueuedAtMs };
      dueTimesMs.push(getDueTimeMs(kind, pending, routes[kind], clock.getNowMs()));
    }
  }
  return dueTimesMs.length === 0
    ? { kind: 'nothing_pending' }
    : { kind: 'scheduled', dueAtMs: Math.min(...dueTimesMs) };
}
