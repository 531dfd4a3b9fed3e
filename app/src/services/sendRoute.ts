import {
  adjustBatchSizing,
  canIsolateRejection,
  INITIAL_BATCH_SIZING,
} from '../domain/batchSizing';
import { classifyResult } from '../domain/classifyResult';
import type { ItemKind } from '../domain/queue';
import type { Settings } from '../domain/settings';
import type { ServerConfig } from '../domain/setupInput';
import { claimItems, type Settlement, settleItems } from '../storage/queueRepository';
import { readSettings } from '../storage/settingsRepository';
import { buildRequestBody, type ClaimedIds } from './buildRequestBody';
import type { ServiceContext } from './context';
import { type CompletedRequest, postToRoute } from './postToRoute';
import { settleRequest } from './settleRequest';

const MISSING_DATA_SETTLEMENT: Settlement = {
  state: 'failed',
  isAttemptCounted: false,
  reason: 'Its copy is missing from this phone. Delete it and pick it again.',
};

export type Cycle = {
  trigger: 'automatic' | 'user';
  config: ServerConfig;
  serverRevision: number;
  onSettled: (kind: ItemKind, itemCount: number, settlement: Settlement) => void;
};

type RequestStart =
  | { kind: 'cancelled' }
  | { kind: 'drained' }
  | { kind: 'missing_data'; ids: ClaimedIds }
  | {
      kind: 'started';
      ids: ClaimedIds;
      isCompressed: boolean;
      completion: Promise<CompletedRequest>;
    };

function isCycleAllowed(cycle: Cycle, { mode, serverRevision }: Settings): boolean {
  const isModeAllowed = cycle.trigger === 'user' ? mode !== 'paused' : mode === 'auto';
  return isModeAllowed && serverRevision === cycle.serverRevision;
}

function startNextRequest(
  context: ServiceContext,
  cycle: Cycle,
  kind: ItemKind,
  maxItemCount: number,
): Promise<RequestStart> {
  return context.mutexes.requestStart.runExclusive(async () => {
    const settings = await readSettings(context.database);
    if (!isCycleAllowed(cycle, settings)) {
      return { kind: 'cancelled' };
    }
    const [firstId, ...otherIds] = await context.database.runTransaction((transaction) =>
      claimItems(transaction, kind, maxItemCount),
    );
    if (firstId === undefined) {
      return { kind: 'drained' };
    }
    const ids: ClaimedIds = [firstId, ...otherIds];
    const body = await buildRequestBody(context, kind, ids, settings.gzipSupport === 'advertised');
    if (body === null) {
      return { kind: 'missing_data', ids };
    }
    // The completion is not awaited here, so the mutex is released while the request is in flight.
    const completion = postToRoute(context, cycle.config, kind, body);
    return { kind: 'started', ids, isCompressed: body.isCompressed, completion };
  });
}

/** Sends the pending items of one kind. Resolves to false when the whole cycle must end. */
export async function sendRoute(
  context: ServiceContext,
  cycle: Cycle,
  kind: ItemKind,
): Promise<boolean> {
  let sizing = INITIAL_BATCH_SIZING;
  while (true) {
    const maxItemCount = kind === 'positions' ? sizing.size : 1;
    const start = await startNextRequest(context, cycle, kind, maxItemCount);
    if (start.kind === 'cancelled' || start.kind === 'drained') {
      return start.kind === 'drained';
    }
    const { ids } = start;
    if (start.kind === 'missing_data') {
      await settleItems(context.database, kind, ids, MISSING_DATA_SETTLEMENT);
      cycle.onSettled(kind, ids.length, MISSING_DATA_SETTLEMENT);
      continue;
    }

    const completed = await start.completion;
    const outcome = classifyResult(completed.result, {
      itemCount: ids.length,
      isCompressed: start.isCompressed,
      canIsolateRejection: canIsolateRejection(sizing),
    });
    const request = { ...completed, kind, ids, outcome, serverRevision: cycle.serverRevision };
    cycle.onSettled(kind, ids.length, await settleRequest(context, request));

    if (outcome === 'token_refused' || outcome === 'network_error') {
      return false;
    }
    if (outcome === 'retry_later' || outcome === 'route_missing') {
      return true;
    }
    sizing = adjustBatchSizing(sizing, outcome, ids.length);
  }
}
