import { countAllInState, ITEM_KINDS, type ItemKind } from '../domain/queue';
import { isBackingOff } from '../domain/schedule';
import { readQueueCounts, resetSendingItems, type Settlement } from '../storage/queueRepository';
import { readRouteStates } from '../storage/routeStateRepository';
import { readSettings } from '../storage/settingsRepository';
import { notifyChange, type ServiceContext } from './context';
import { importWorkouts } from './importWorkouts';
import { type Cycle, sendRoute } from './sendRoute';
import { readSavedServer } from './serverConfig';

export type CycleReport = {
  kind: 'completed';
  sentCounts: Record<ItemKind, number>;
  /** The items that failed in this cycle. */
  failedCount: number;
  /** The items that are still pending after it. */
  pendingCount: number;
  /** Why the last unconfirmed request was not confirmed, in the user's words. */
  lastError: string | null;
};

export type SendResult =
  CycleReport | { kind: 'offline' | 'no_server' | 'token_unreadable' | 'token_refused' };

function addSettlement(
  report: CycleReport,
  kind: ItemKind,
  itemCount: number,
  settlement: Settlement,
): void {
  if (settlement.state === 'sent') {
    report.sentCounts[kind] += itemCount;
  } else {
    report.failedCount += settlement.state === 'failed' ? itemCount : 0;
    report.lastError = settlement.reason;
  }
}

async function sendAllRoutes(
  context: ServiceContext,
  cycle: Omit<Cycle, 'onSettled'>,
): Promise<CycleReport> {
  const { database, runtime, clock } = context;
  const report: CycleReport = {
    kind: 'completed',
    sentCounts: { positions: 0, workouts: 0, photos: 0 },
    failedCount: 0,
    pendingCount: 0,
    lastError: null,
  };
  let completedCount = 0;
  let totalCount = 0;
  const publishProgress = () =>
    runtime.setState({
      sendProgress: { completedCount, totalCount: Math.max(totalCount, completedCount) },
    });
  const onSettled: Cycle['onSettled'] = (kind, itemCount, settlement) => {
    addSettlement(report, kind, itemCount, settlement);
    completedCount += settlement.state === 'pending' ? 0 : itemCount;
    publishProgress();
  };

  let canContinue = true;
  for (const kind of ITEM_KINDS) {
    // Reading after the positions keeps a slow health store from delaying them.
    if (kind === 'workouts') {
      await importWorkouts(context);
    }
    const counts = await readQueueCounts(database);
    const routes = await readRouteStates(database);
    if (canContinue && counts[kind].pending > 0 && !isBackingOff(routes[kind], clock.getNowMs())) {
      totalCount = completedCount + countAllInState(counts, 'pending');
      publishProgress();
      canContinue = await sendRoute(context, { ...cycle, onSettled }, kind);
    }
  }
  report.pendingCount = countAllInState(await readQueueCounts(database), 'pending');
  return report;
}

/** Sends every route that is not backing off. The caller holds `mutexes.cycle`. */
export async function runSendCycle(
  context: ServiceContext,
  trigger: Cycle['trigger'],
): Promise<SendResult> {
  const { serverUrl, serverRevision, isTokenRefused } = await readSettings(context.database);
  if (isTokenRefused) {
    return { kind: 'token_refused' };
  }
  const server = await readSavedServer(context, serverUrl);
  if (server.state !== 'available') {
    return { kind: server.state === 'missing' ? 'no_server' : 'token_unreadable' };
  }
  if (!(await context.network.isConnected())) {
    return { kind: 'offline' };
  }

  let hasSendWriteFailed = true;
  try {
    await resetSendingItems(context.database);
    const report = await sendAllRoutes(context, { trigger, config: server.config, serverRevision });
    hasSendWriteFailed = false;
    return report;
  } finally {
    notifyChange(context, { sendProgress: null, hasSendWriteFailed });
  }
}
