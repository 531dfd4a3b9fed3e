import type { Credentials } from '../domain/credentials';
import { removeForeignHeaders } from '../domain/extraHeaders';
import { getOrigin } from '../domain/settings';
import type { ServerConfig } from '../domain/setupInput';
import type { ServiceContext } from './context';

export type SavedServer =
  { state: 'available'; config: ServerConfig } | { state: 'missing' | 'unreadable' };

async function readCredentials(
  context: ServiceContext,
): Promise<Credentials | null | 'unreadable'> {
  try {
    return await context.credentialStore.readCredentials();
  } catch (error) {
    context.logError('readCredentials failed', error);
    return 'unreadable';
  }
}

/** Joins the saved URL with its credentials. Credentials of another origin count as missing. */
export async function readSavedServer(
  context: ServiceContext,
  serverUrl: string | null,
): Promise<SavedServer> {
  if (serverUrl === null) {
    return { state: 'missing' };
  }
  const credentials = await readCredentials(context);
  if (credentials === 'unreadable') {
    return { state: 'unreadable' };
  }
  if (credentials?.origin !== getOrigin(serverUrl)) {
    return { state: 'missing' };
  }
  const { token, extraHeaders } = credentials;
  return { state: 'available', config: { serverUrl, token, extraHeaders } };
}

/** Returns `config` without the extra headers that were saved for another origin. */
export async function excludeForeignHeaders(
  context: ServiceContext,
  config: ServerConfig,
): Promise<ServerConfig> {
  const credentials = await readCredentials(context);
  const saved = credentials === 'unreadable' ? null : credentials;
  const origin = getOrigin(config.serverUrl);
  return { ...config, extraHeaders: removeForeignHeaders(config.extraHeaders, origin, saved) };
}
