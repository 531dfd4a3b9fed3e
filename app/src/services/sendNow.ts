import { CLEAR_ROUTE_STATE } from '../domain/schedule';
import type { SqlExecutor } from '../storage/database';
import { updateRouteStates } from '../storage/routeStateRepository';
import { updateSettings } from '../storage/settingsRepository';
import type { ServiceContext } from './context';
import { runSendCycle, type SendResult } from './runSendCycle';
import type { Cycle } from './sendRoute';

/** Clears the token refusal and each route's backoff and problem, `Retry-After` included. */
export async function clearServerProblems(transaction: SqlExecutor): Promise<void> {
  await updateSettings(transaction, { isTokenRefused: false });
  await updateRouteStates(transaction, () => CLEAR_ROUTE_STATE);
}

/** Runs a cycle at the user's request, whatever the backoff. */
export function sendNow(
  context: ServiceContext,
  trigger: Cycle['trigger'] = 'user',
): Promise<SendResult> {
  return context.mutexes.cycle.runExclusive(async () => {
    // Offline, no request could raise the cleared problems again.
    if (!(await context.network.isConnected())) {
      return { kind: 'offline' };
    }
    await context.database.runTransaction(clearServerProblems);
    return runSendCycle(context, trigger);
  });
}
