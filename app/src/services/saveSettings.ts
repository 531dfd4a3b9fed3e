/** Each change resolves once it is saved. A send or import that it starts continues unawaited. */
import { ITEM_KINDS } from '../domain/queue';
import { getOrigin, type Mode, type Preferences } from '../domain/settings';
import type { ServerConfig } from '../domain/setupInput';
import type { SqlExecutor } from '../storage/database';
import { resetFailedItems } from '../storage/queueRepository';
import { readSettings, updateSettings } from '../storage/settingsRepository';
import { importAndSend, importAndSendIfDue } from './autoSend';
import type { ServiceContext } from './context';
import { excludeForeignHeaders } from './serverConfig';
import { clearServerProblems } from './serverState';
import { syncLocationUpdates } from './syncLocationUpdates';

export async function saveMode(context: ServiceContext, mode: Mode): Promise<void> {
  await context.mutexes.requestStart.runExclusive(() => updateSettings(context.database, { mode }));
  await syncLocationUpdates(context);
  void importAndSendIfDue(context);
}

export async function savePreferences(
  context: ServiceContext,
  { distanceThresholdM, isWorkoutSyncEnabled, workoutLookbackDays }: Preferences,
): Promise<void> {
  const preferences = { distanceThresholdM, isWorkoutSyncEnabled, workoutLookbackDays };
  await updateSettings(context.database, preferences);
  await syncLocationUpdates(context);
  void importAndSendIfDue(context);
}

async function replaceServerUrl(transaction: SqlExecutor, serverUrl: string | null): Promise<void> {
  const previous = await readSettings(transaction);
  await updateSettings(transaction, { serverUrl, serverRevision: previous.serverRevision + 1 });
  await clearServerProblems(transaction);
  if (serverUrl === previous.serverUrl) {
    return;
  }
  // "Last sent" is shown beside the server's name, so it must not describe another server.
  await updateSettings(transaction, { lastSendAtMs: null });
  const [origin, previousOrigin] = [serverUrl, previous.serverUrl].map(
    (url) => url && getOrigin(url),
  );
  if (origin !== previousOrigin) {
    await updateSettings(transaction, { gzipSupport: 'unknown' });
  }
  if (serverUrl !== null) {
    for (const kind of ITEM_KINDS) {
      await resetFailedItems(transaction, kind);
    }
  }
}

/** Resolves to what was saved: `input` without the extra headers of a previous origin. */
export async function saveServer(
  context: ServiceContext,
  input: ServerConfig,
): Promise<ServerConfig> {
  const config = await excludeForeignHeaders(context, input);
  const { serverUrl, token, extraHeaders } = config;
  await context.mutexes.requestStart.runExclusive(async () => {
    const credentials = { origin: getOrigin(serverUrl), token, extraHeaders };
    await context.credentialStore.saveCredentials(credentials);
    await context.database.runTransaction((transaction) =>
      replaceServerUrl(transaction, serverUrl),
    );
  });
  void importAndSend(context);
  return config;
}

/** Clears the URL, the token and the extra headers. The queue is kept. */
export function forgetServer(context: ServiceContext): Promise<void> {
  return context.mutexes.requestStart.runExclusive(async () => {
    await context.credentialStore.deleteCredentials();
    await context.database.runTransaction((transaction) => replaceServerUrl(transaction, null));
  });
}
