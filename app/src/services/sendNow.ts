import type { ServiceContext } from './context';
import { runSendCycle, type SendResult } from './runSendCycle';
import type { Cycle } from './sendRoute';
import { clearServerProblems } from './serverState';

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
