/** The invariants that hold after every commit on the phone. */
import { type History, isCommandRunning } from './history';
import type { ModelServer, ObservedRequest } from './modelServer';
import { REPLIES } from './replies';
import type { ItemRow, Snapshot } from './snapshot';
import { isInsideAnyCircle } from './sphere';

const MAX_REJECTED_BATCH_COUNT = 20;

function findLastRequest(server: ModelServer, id: string): ObservedRequest | undefined {
  return server.requests.findLast((request) => request.items.some((item) => item.id === id));
}

/** A confirmation of a workout does not cover samples that it gained after the request started. */
function isConfirmed(request: ObservedRequest | undefined, item: ItemRow): boolean {
  if (!request?.isAnswered || !REPLIES[request.replyName].isConfirmation) {
    return false;
  }
  const { heartRate, route } = request.decodedBody;
  return (
    item.kind !== 'workouts' ||
    (heartRate.length >= item.heartRateCount && route.length >= item.routeCount)
  );
}

function isRejectedBatch({ items, replyName }: ObservedRequest): boolean {
  return items.length > 1 && REPLIES[replyName].rejects === 'isolated_item';
}

function isRejected(server: ModelServer, request: ObservedRequest | undefined): boolean {
  switch (request?.isAnswered && REPLIES[request.replyName].rejects) {
    case 'always':
      return true;
    case 'single_item':
      return request.items.length === 1;
    case 'isolated_item':
      return (
        request.items.length === 1 ||
        server.requests.filter(isRejectedBatch).length > MAX_REJECTED_BATCH_COUNT
      );
    case 'uncompressed':
      return !request.isCompressed;
    default:
      return false;
  }
}

function checkStateChange(history: History, server: ModelServer, item: ItemRow): void {
  if (item.state === 'sent') {
    const request = findLastRequest(server, item.id);
    history.checkInvariant(isConfirmed(request, item), 'Sent without a confirmation:', item);
    history.countSituation(`${item.kind} sent`);
  } else if (item.state === 'failed') {
    const request = findLastRequest(server, item.id);
    const hasCause = isRejected(server, request) || history.photoIdsWithoutFile.has(item.id);
    history.checkInvariant(hasCause, 'Failed without a rejection:', item);
    history.checkInvariant(item.lastError !== null, 'Failed without a reason:', item);
    history.countSituation(`${item.kind} failed`);
    if (request !== undefined && isRejectedBatch(request)) {
      history.countSituation('rejected batch failed whole');
    }
  }
}

function checkRemoval(history: History, item: ItemRow, { zones }: Snapshot): void {
  if (item.state === 'sent') {
    history.countSituation(`${item.kind} purged`);
    return;
  }
  const isDeletedByUser =
    item.state !== 'sending' &&
    (isCommandRunning(history, `delete ${item.id}`) ||
      isCommandRunning(history, `delete ${item.kind}`));
  const isDeletedByZone = item.kind === 'positions' && isInsideAnyCircle(item, zones, 0.001);
  history.checkInvariant(isDeletedByUser || isDeletedByZone, 'Lost from the queue:', item);
  history.deletedIds.add(item.id);
  history.countSituation(`${item.kind} deleted`);
}

/** Compares `snapshot` with the previous one, and adds it to `history`. */
export function checkCommit(history: History, server: ModelServer, snapshot: Snapshot): void {
  const previousItems = history.snapshot.items;
  for (const item of snapshot.items.values()) {
    const previous = previousItems.get(item.id);
    // Picking a photo is an explicit command, which Paused allows.
    if (previous === undefined && item.kind !== 'photos') {
      history.checkInvariant(snapshot.mode !== 'paused', 'Stored while Paused:', item);
    }
    if (item.state !== previous?.state) {
      checkStateChange(history, server, item);
    }
    if (previous?.state === 'sent' && item.state === 'pending') {
      history.countSituation(`${item.kind} queued again`);
    }
    history.storedItems.set(item.id, item);
  }
  for (const item of previousItems.values()) {
    if (!snapshot.items.has(item.id)) {
      checkRemoval(history, item, snapshot);
    }
  }
  for (const zone of snapshot.zones) {
    history.storedZones.set(JSON.stringify(zone), zone);
  }
  history.recordingGapCount += snapshot.mode === 'paused' ? 1 : 0;
  history.snapshot = snapshot;
}
