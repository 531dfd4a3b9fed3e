import { expediteRoute } from '../domain/schedule';
import { updateRouteStates } from '../storage/routeStateRepository';
import { readSettings } from '../storage/settingsRepository';
import { runLoggingErrors, type ServiceContext } from './context';
import { importWorkouts } from './importWorkouts';
import { runSendCycle } from './runSendCycle';
import { getNextAttempt } from './sendSchedule';

/** Waits for a running cycle, then runs `step`. No user is waiting, so a failure is only logged. */
function runBetweenCycles(context: ServiceContext, step: () => Promise<unknown>): Promise<void> {
  return runLoggingErrors(context, 'Automatic send', () =>
    context.mutexes.cycle.runExclusive(step),
  );
}

async function isSendDue(context: ServiceContext): Promise<boolean> {
  const nextAttempt = await getNextAttempt(context);
  return nextAttempt.kind === 'scheduled' && nextAttempt.dueAtMs <= context.clock.getNowMs();
}

/** A completed cycle has read the workouts itself. */
async function sendOrImport(context: ServiceContext, shouldSend: boolean): Promise<void> {
  const result = shouldSend ? await runSendCycle(context, 'automatic') : null;
  if (result?.kind !== 'completed') {
    await importWorkouts(context);
  }
}

/** Runs a cycle in Auto mode when a trigger or a retry is due. Never rejects. */
export function sendIfDue(context: ServiceContext): Promise<void> {
  return runBetweenCycles(context, async () => {
    if (await isSendDue(context)) {
      await runSendCycle(context, 'automatic');
    }
  });
}

/** Like `sendIfDue`, and reads new workouts even when no cycle runs. */
export function importAndSendIfDue(context: ServiceContext): Promise<void> {
  return runBetweenCycles(context, async () => sendOrImport(context, await isSendDue(context)));
}

/** Reads new workouts and, in Auto mode, sends without waiting for a trigger. Never rejects. */
export function importAndSend(context: ServiceContext): Promise<void> {
  return runBetweenCycles(context, async () => {
    const { mode } = await readSettings(context.database);
    await sendOrImport(context, mode === 'auto');
  });
}

/** Ends each route's backoff, except for a delay that the server asked for. Never rejects. */
export function expediteRetries(context: ServiceContext): Promise<void> {
  // Waiting for the running cycle also ends the backoff that its failing request is about to set.
  return runBetweenCycles(context, () =>
    context.database.runTransaction((transaction) =>
      updateRouteStates(transaction, (route) => expediteRoute(route, context.clock.getNowMs())),
    ),
  );
}
