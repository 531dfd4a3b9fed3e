import { buildRouteProblem, type Outcome } from '../domain/classifyResult';
import type { ItemKind } from '../domain/queue';
import { getRetryAfterMs } from '../domain/requestResult';
import { backOffRoute, CLEAR_ROUTE_STATE, type RouteState } from '../domain/schedule';
import type { Settings } from '../domain/settings';
import type { SqlExecutor } from '../storage/database';
import { readQueueCounts, type Settlement, settleItems } from '../storage/queueRepository';
import { updateRouteStates } from '../storage/routeStateRepository';
import { appendSendLogEntry } from '../storage/sendLogRepository';
import { readSettings, updateSettings } from '../storage/settingsRepository';
import type { ServiceContext } from './context';
import type { CompletedRequest } from './postToRoute';
import { updateGzipSupport } from './serverState';

export type SettledRequest = CompletedRequest & {
  kind: ItemKind;
  ids: string[];
  outcome: Outcome;
  /** The `serverRevision` that the request was made with. */
  serverRevision: number;
};

function isBackoffOutcome(outcome: Outcome): boolean {
  return outcome === 'retry_later' || outcome === 'network_error';
}

function decideSettlement(request: SettledRequest, isCurrent: boolean, nowMs: number): Settlement {
  const { outcome } = request;
  if (outcome === 'confirmed') {
    return { state: 'sent', sentAtMs: nowMs };
  }
  // A rejection by a server that the user has since replaced says nothing about the item.
  const isFailed = isCurrent && (outcome === 'rejected' || outcome === 'route_missing');
  return {
    state: isFailed ? 'failed' : 'pending',
    isAttemptCounted: isFailed || isBackoffOutcome(outcome),
    reason: request.logFields.message,
  };
}

async function saveServerState(
  transaction: SqlExecutor,
  settings: Settings,
  { kind, outcome, result }: SettledRequest,
  nowMs: number,
): Promise<void> {
  await updateGzipSupport(transaction, settings, result);
  if (outcome === 'confirmed') {
    await updateSettings(transaction, { lastSendAtMs: nowMs });
  } else if (outcome === 'token_refused') {
    await updateSettings(transaction, { isTokenRefused: true });
  } else if (outcome === 'compression_refused') {
    await updateSettings(transaction, { gzipSupport: 'refused' });
  }

  const counts = await readQueueCounts(transaction);
  await updateRouteStates(transaction, (route, routeKind): RouteState => {
    if (routeKind === kind && isBackoffOutcome(outcome)) {
      const retryAfterMs = getRetryAfterMs(result, nowMs);
      return backOffRoute(route, { problem: buildRouteProblem(result), retryAfterMs }, nowMs);
    }
    if (routeKind === kind) {
      return CLEAR_ROUTE_STATE;
    }
    // A route with nothing to send makes no request that could clear its problem.
    const isProblemObsolete = outcome === 'confirmed' && counts[routeKind].pending === 0;
    return isProblemObsolete && route.problem !== null ? { ...route, problem: null } : route;
  });
}

/** Commits a request's effect on its items, the backoff and the send log in one transaction. */
export function settleRequest(
  { database, clock }: ServiceContext,
  request: SettledRequest,
): Promise<Settlement> {
  return database.runTransaction(async (transaction) => {
    const nowMs = clock.getNowMs();
    const settings = await readSettings(transaction);
    const isCurrent = settings.serverRevision === request.serverRevision;
    const settlement = decideSettlement(request, isCurrent, nowMs);
    await settleItems(transaction, request.kind, request.ids, settlement);
    await appendSendLogEntry(transaction, {
      ...request.logFields,
      itemCount: request.ids.length,
      outcome: settlement.state === 'pending' ? 'kept' : settlement.state,
    });
    if (isCurrent) {
      await saveServerState(transaction, settings, request, nowMs);
    }
    return settlement;
  });
}
