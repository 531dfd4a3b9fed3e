import type { IssueCode } from '../domain/issues';
import { countAllInState } from '../domain/queue';
import { readQueueCounts } from '../storage/queueRepository';
import { readSettings } from '../storage/settingsRepository';
import { sendIfDue } from './autoSend';
import { notifyChange, type ServiceContext } from './context';
import { retryFailedItems } from './editQueue';
import type { SendResult } from './runSendCycle';
import { sendNow } from './sendNow';
import { readSavedServer } from './serverConfig';
import { syncLocationUpdates } from './syncLocationUpdates';
import { type RouteTest, testConnection } from './testConnection';

/** `rechecked` means that the list of Issues itself shows the result. */
export type RetryResult =
  SendResult | { kind: 'tested'; routeTests: RouteTest[] } | { kind: 'rechecked' };

/** Only Auto mode sends items on Retry. Otherwise the connection test decides. */
async function retryServer(context: ServiceContext): Promise<RetryResult> {
  const { mode, serverUrl } = await readSettings(context.database);
  const counts = await readQueueCounts(context.database);
  if (mode === 'auto' && countAllInState(counts, 'pending') > 0) {
    return sendNow(context, 'automatic');
  }
  const server = await readSavedServer(context, serverUrl);
  if (server.state !== 'available') {
    return { kind: server.state === 'missing' ? 'no_server' : 'token_unreadable' };
  }
  return { kind: 'tested', routeTests: await testConnection(context, server.config) };
}

export async function retryIssue(context: ServiceContext, code: IssueCode): Promise<RetryResult> {
  switch (code) {
    case 'token_refused':
    case 'server_unreachable':
    case 'server_error':
      return retryServer(context);
    case 'items_failed':
      await retryFailedItems(context);
      break;
    case 'storage_low':
      // The next failed write raises the Issue again.
      notifyChange(context, { hasRecordingWriteFailed: false, hasSendWriteFailed: false });
      void sendIfDue(context);
      break;
    default:
      await syncLocationUpdates(context);
  }
  return { kind: 'rechecked' };
}
