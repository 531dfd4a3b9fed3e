import {
  isGzipAdvertised,
  isPossibleGzipFailure,
  type RequestResult,
} from '../domain/requestResult';
import { CLEAR_ROUTE_STATE } from '../domain/schedule';
import type { Settings } from '../domain/settings';
import type { SqlExecutor } from '../storage/database';
import { updateRouteStates } from '../storage/routeStateRepository';
import { updateSettings } from '../storage/settingsRepository';

/** Clears the token refusal and each route's backoff and problem, `Retry-After` included. */
export async function clearServerProblems(transaction: SqlExecutor): Promise<void> {
  await updateSettings(transaction, { isTokenRefused: false });
  await updateRouteStates(transaction, () => CLEAR_ROUTE_STATE);
}

export async function updateGzipSupport(
  transaction: SqlExecutor,
  settings: Settings,
  result: RequestResult,
): Promise<void> {
  if (settings.gzipSupport === 'unknown' && isGzipAdvertised(result)) {
    await updateSettings(transaction, { gzipSupport: 'advertised' });
  } else if (settings.gzipSupport === 'advertised' && isPossibleGzipFailure(result)) {
    await updateSettings(transaction, { gzipSupport: 'unknown' });
  }
}
