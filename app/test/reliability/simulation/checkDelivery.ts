/** The delivery invariants that are checked once the app has recovered. */
import { ITEM_KINDS } from '../../../src/domain/queue';
import { loadStatus } from '../../../src/services/loadStatus';
import { DISTANCE_THRESHOLD_M } from './dataActions';
import type { History } from './history';
import type { ObservedRequest } from './modelServer';
import type { Phone } from './phone';
import { listItems } from './snapshot';
import { isInsideAnyCircle, measureDistanceM } from './sphere';
import { getServerToken } from './userActions';

/** Covers the rounding of coordinates by the app and by EXIF. */
export const ROUNDING_MARGIN_M = 0.5;

function checkRequest(history: History, request: ObservedRequest): void {
  const { url, headers, items, kind, snapshot, commandNames, deletedIds, replyName } = request;
  const isTokenOfServer = headers.Authorization === `Bearer ${getServerToken(url)}`;
  history.checkInvariant(isTokenOfServer, 'Token of another server sent to', url);
  if (items.length === 0) {
    history.checkInvariant(commandNames.includes('retry'), 'Connection test without a tap:', url);
    return;
  }
  const isAllowed =
    snapshot.mode === 'auto' || (snapshot.mode === 'manual' && commandNames.includes('send'));
  history.checkInvariant(isAllowed, 'Request without a tap in mode', snapshot.mode);
  const isSavedServer = url === `${snapshot.serverUrl}/${kind}`;
  history.checkInvariant(isSavedServer, 'Request to a server that is not saved:', url);
  for (const { id } of items) {
    history.checkInvariant(!deletedIds.has(id), 'Sent after its deletion:', { kind, id });
  }

  if (request.isAnswered) {
    history.countSituation(`request in ${snapshot.mode}`);
    history.countSituation(`${replyName} to ${items.length > 1 ? 'a batch' : 'one item'}`);
    history.countSituation(`${replyName} to ${request.isCompressed ? 'gzip' : 'identity'}`);
  }
}

function checkSourcesAreStored(history: History): void {
  const sourceKeys = new Set([...history.storedItems.values()].map((item) => item.sourceKey));
  history.checkInvariant(sourceKeys.size === history.storedItems.size, 'An item was stored twice');
  const zones = [...history.storedZones.values()];
  for (const fix of history.acceptedFixes.filter(({ timeMs }) => !sourceKeys.has(timeMs))) {
    const mayBeDropped =
      isInsideAnyCircle(fix, zones, ROUNDING_MARGIN_M) ||
      history.generatedFixes.some(
        (other) => other !== fix && measureDistanceM(other, fix) <= DISTANCE_THRESHOLD_M,
      );
    history.checkInvariant(mayBeDropped, 'A fix was not stored:', fix);
  }
  for (const { sourceId } of history.workouts) {
    history.checkInvariant(sourceKeys.has(sourceId), 'A workout was not stored:', sourceId);
  }
}

function checkItemsAreSettled({ history, server }: Phone): void {
  for (const item of history.storedItems.values()) {
    const isDelivered = item.state === 'sent' && server.storedItems.has(item.id);
    const isSettled = isDelivered || item.state === 'failed' || history.deletedIds.has(item.id);
    history.checkInvariant(isSettled, 'Not delivered, deleted or failed:', item);
  }
}

async function checkStatusMatchesRows({ history, loadContext }: Phone): Promise<void> {
  const { counts, issues } = await loadStatus(await loadContext());
  for (const kind of ITEM_KINDS) {
    for (const [state, count] of Object.entries(counts[kind])) {
      const rows = listItems(history.snapshot, (row) => row.kind === kind && row.state === state);
      history.checkInvariant(rows.length === count, 'Wrong count:', { kind, state, count });
    }
  }
  const hasFailedItem = listItems(history.snapshot, (item) => item.state === 'failed').length > 0;
  const hasIssue = issues.some((issue) => issue.code === 'items_failed');
  history.checkInvariant(hasIssue === hasFailedItem, 'items_failed does not match:', issues);
}

export async function checkDelivery(phone: Phone): Promise<void> {
  phone.server.requests.forEach((request) => checkRequest(phone.history, request));
  checkSourcesAreStored(phone.history);
  checkItemsAreSettled(phone);
  await checkStatusMatchesRows(phone);
}
