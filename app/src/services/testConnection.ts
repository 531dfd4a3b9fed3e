import { buildRouteProblem, classifyTestResult } from '../domain/classifyResult';
import { ITEM_KINDS, type ItemKind } from '../domain/queue';
import { encodeJsonBody } from '../domain/requestBodies';
import { expediteRoute } from '../domain/schedule';
import type { Settings } from '../domain/settings';
import type { ServerConfig } from '../domain/setupInput';
import type { SqlExecutor } from '../storage/database';
import { readRouteStates, saveRouteState } from '../storage/routeStateRepository';
import { appendSendLogEntry } from '../storage/sendLogRepository';
import { readSettings, updateSettings } from '../storage/settingsRepository';
import type { ServiceContext } from './context';
import { type CompletedRequest, postToRoute } from './postToRoute';
import { excludeForeignHeaders, readSavedServer } from './serverConfig';
import { updateGzipSupport } from './serverState';

export type RouteTest = {
  kind: ItemKind;
  verdict: ReturnType<typeof classifyTestResult>;
  durationMs: number;
  /** In the user's words. */
  message: string;
};

function buildRouteTest({ result, logFields }: CompletedRequest): RouteTest {
  const verdict = classifyTestResult(result);
  const message =
    verdict === 'passed'
      ? `Reachable, token accepted (${logFields.httpStatus}).`
      : logFields.message;
  return { kind: logFields.kind, verdict, durationMs: logFields.durationMs, message };
}

function isSameConfig(left: ServerConfig, right: ServerConfig): boolean {
  return (
    left.serverUrl === right.serverUrl &&
    left.token === right.token &&
    JSON.stringify(left.extraHeaders) === JSON.stringify(right.extraHeaders)
  );
}

/** Raises or clears the Issues of the saved server. */
async function saveTestResults(
  transaction: SqlExecutor,
  settings: Settings,
  requests: CompletedRequest[],
  nowMs: number,
): Promise<void> {
  const routes = await readRouteStates(transaction);
  for (const { result, logFields } of requests) {
    const verdict = classifyTestResult(result);
    const route = routes[logFields.kind];
    await saveRouteState(transaction, logFields.kind, {
      ...(verdict === 'passed' ? expediteRoute(route, nowMs) : route),
      problem: verdict === 'failed' ? buildRouteProblem(result) : null,
    });
    await updateGzipSupport(transaction, settings, result);
  }
  const verdicts = requests.map(({ result }) => classifyTestResult(result));
  if (verdicts.some((verdict) => verdict !== 'failed')) {
    await updateSettings(transaction, { isTokenRefused: verdicts.includes('token_refused') });
  }
}

/** Posts an empty body to each route. `input` need not be the saved server. */
export async function testConnection(
  context: ServiceContext,
  input: ServerConfig,
): Promise<RouteTest[]> {
  const { clock, database, network } = context;
  const config = await excludeForeignHeaders(context, input);
  const { serverUrl, serverRevision } = await readSettings(database);
  const saved = await readSavedServer(context, serverUrl);
  const isSavedServer = saved.state === 'available' && isSameConfig(saved.config, config);
  const isConclusive = isSavedServer && (await network.isConnected());

  const body = { ...encodeJsonBody(''), isCompressed: false };
  const requests = await Promise.all(
    ITEM_KINDS.map((kind) => postToRoute(context, config, kind, body)),
  );

  await database.runTransaction(async (transaction) => {
    for (const request of requests) {
      const { verdict, message } = buildRouteTest(request);
      const outcome = verdict === 'passed' ? 'test_passed' : 'test_failed';
      await appendSendLogEntry(transaction, {
        ...request.logFields,
        itemCount: 0,
        outcome,
        message,
      });
    }
    const settings = await readSettings(transaction);
    if (isConclusive && settings.serverRevision === serverRevision) {
      await saveTestResults(transaction, settings, requests, clock.getNowMs());
    }
  });
  return requests.map(buildRouteTest);
}
