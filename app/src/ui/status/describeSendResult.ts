import { ITEM_KINDS } from '../../domain/queue';
import type { LocalePreferences } from '../../ports/uiPorts';
import type { RetryResult } from '../../services/retryIssue';
import type { CycleReport } from '../../services/runSendCycle';
import type { RouteTest } from '../../services/testConnection';
import type { ToastContent } from '../components/Toast';
import { formatItemCounts } from '../format/items';
import { formatCount, formatNumber } from '../format/numbers';

export type ReportedResult = Exclude<RetryResult, { kind: 'rechecked' }>;

const NOT_SENT_TITLES = {
  offline: 'You are offline',
  no_server: 'No server connected',
  token_unreadable: 'The saved token can’t be read',
  token_refused: 'Server refused the token',
};

function describeCycle(report: CycleReport, locale: LocalePreferences): ToastContent {
  const sentCount = ITEM_KINDS.reduce((total, kind) => total + report.sentCounts[kind], 0);
  // Without an error, the pending items are those recorded while the cycle ran.
  const unsentCount = report.lastError === null ? 0 : report.failedCount + report.pendingCount;
  if (unsentCount === 0) {
    const sentItems = formatItemCounts(report.sentCounts, locale);
    return sentCount === 0
      ? { kind: 'info', title: 'Nothing to send' }
      : { kind: 'success', title: `Sent ${sentItems}` };
  }
  const verb = unsentCount === 1 ? 'stays' : 'stay';
  const message = `${report.lastError} ${formatCount(unsentCount, 'item', locale)} ${verb} on this phone.`;
  if (sentCount === 0) {
    return { kind: 'error', title: 'Nothing was sent', message };
  }
  const total = formatCount(sentCount + unsentCount, 'item', locale);
  return { kind: 'warning', title: `Sent ${formatNumber(sentCount, locale)} of ${total}`, message };
}

function describeConnectionTest(routeTests: RouteTest[]): ToastContent {
  const failedTest = routeTests.find(({ verdict }) => verdict !== 'passed');
  return failedTest
    ? { kind: 'error', title: 'Still not working', message: failedTest.message }
    : { kind: 'success', title: 'The connection works' };
}

export function describeSendResult(
  result: ReportedResult,
  locale: LocalePreferences,
): ToastContent {
  switch (result.kind) {
    case 'completed':
      return describeCycle(result, locale);
    case 'tested':
      return describeConnectionTest(result.routeTests);
    default:
      return {
        kind: result.kind === 'offline' ? 'warning' : 'error',
        title: NOT_SENT_TITLES[result.kind],
        message: 'Nothing was sent. Everything stays on this phone.',
      };
  }
}
