import type { Mode } from '../../../src/domain/settings';
import { MINUTE_MS } from '../../../src/domain/time';
import { loadStatus } from '../../../src/services/loadStatus';
import { DATA_ACTIONS } from './dataActions';
import type { Coverage } from './history';
import { createPhone, INJECTED_FAILURE_MESSAGE, type Interruption, type Phone } from './phone';
import type { ServerPlan } from './replies';
import { SYSTEM_ACTIONS } from './systemActions';
import { SERVER_URLS, USER_ACTIONS } from './userActions';

const ACTIONS = { ...DATA_ACTIONS, ...SYSTEM_ACTIONS, ...USER_ACTIONS };

/** The consequences of injected faults. Any other error is a violation. */
const EXPECTED_ERROR_TEXTS = [
  INJECTED_FAILURE_MESSAGE,
  'store is locked',
  'No photo file',
  'exceeded timeoutMs',
  'while the app is in the background',
  'at least one new workout',
];

/** The first fix only becomes the reference point. */
const REFERENCE_LINE = { start: { lat: 1, lon: 1 }, bearingDegrees: 0, pointCount: 1 };

/** Longer than the longest backoff. */
const RECOVERY_INTERVAL_MS = 61 * MINUTE_MS;

/** One task imports workouts, one can meet a deadline of a clock that was ahead, one sends. */
const RECOVERY_TASK_COUNT = 3;

export type ActionName = keyof typeof ACTIONS;

export type Step = {
  action: ActionName;
  argument?: unknown;
  /** Armed before the action starts. It stays armed until it occurs or is replaced. */
  interruption?: Interruption | null;
  /** Starts the next step at once, so that the port calls of both alternate. */
  isConcurrent?: boolean;
};

export type Sequence = { mode: Mode; steps: Step[]; serverPlan: ServerPlan };

function checkError({ history }: Phone, error: unknown): void {
  const isExpected = EXPECTED_ERROR_TEXTS.some((text) => String(error).includes(text));
  history.checkInvariant(isExpected, 'Unexpected error:', (error as Error).stack);
}

function countInterleaving({ history, server, hasSendingItem }: Phone, action: ActionName): void {
  if (server.hasRequestInFlight()) {
    history.countSituation(`${action} during a request`);
  } else if (hasSendingItem()) {
    history.countSituation(`${action} while items are claimed`);
  }
}

function createStepRunner(phone: Phone) {
  const unfinishedSteps = new Map<Step, { isAlive: boolean }>();

  async function performAction(step: Step): Promise<void> {
    unfinishedSteps.set(step, phone.getProcess());
    try {
      await ACTIONS[step.action](phone, step.argument as never);
    } catch (error) {
      checkError(phone, error);
    }
    unfinishedSteps.delete(step);
  }

  async function endStep(): Promise<void> {
    await phone.runUntilBlocked();
    phone.scheduler.endStep();
    await phone.runUntilBlocked();
  }

  return {
    async runStep(step: Step): Promise<void> {
      if (step.interruption) {
        phone.setInterruption(step.interruption);
      }
      countInterleaving(phone, step.action);
      void performAction({ ...step });
      if (!step.isConcurrent) {
        await endStep();
      }
    },
    /** Resumes everything that is delayed, and checks that no action is left waiting. */
    async finishActions(): Promise<void> {
      do {
        await endStep();
      } while (phone.scheduler.hasWaiters());
      const blockedSteps = [...unfinishedSteps].filter(([, appProcess]) => appProcess.isAlive);
      phone.history.checkInvariant(blockedSteps.length === 0, 'Deadlock:', blockedSteps);
    },
  };
}

/** Ends every fault. The user then does only what the Status screen asks for. */
async function recoverFromFaults(
  phone: Phone,
  runner: ReturnType<typeof createStepRunner>,
): Promise<void> {
  const runAction = (action: ActionName, argument?: unknown) =>
    runner.runStep({ action, argument });
  phone.setInterruption(null);
  phone.server.discardPlannedReplies();
  await runner.finishActions();
  await runAction('setLocked', false);
  await runAction('setConnected', true);

  const { issues, settings } = await loadStatus(await phone.loadContext());
  if (issues.some((issue) => issue.code === 'no_server')) {
    await runAction('saveServer', SERVER_URLS[0]);
  } else if (issues.some((issue) => issue.code === 'token_refused')) {
    await runAction('retryIssue', 'token_refused');
  }
  if (settings.mode === 'paused') {
    await runAction('saveMode', 'auto');
  }
  await runAction('releaseLateSeries', 'route');
  await runAction('releaseLateSeries', 'heartRate');
  for (let taskIndex = 0; taskIndex < RECOVERY_TASK_COUNT; taskIndex += 1) {
    phone.device.clock.jump(RECOVERY_INTERVAL_MS);
    await runAction('runBackgroundTask');
    await runAction('consentToRoutes');
  }
  if (settings.mode === 'manual') {
    await runAction('sendNow');
  }
  await runner.finishActions();
}

/** Runs the steps, lets the app recover, runs `checkOutcome`, and throws on any violation. */
export async function runSequence(
  { mode, steps, serverPlan }: Sequence,
  coverage: Coverage,
  checkOutcome: (phone: Phone) => Promise<void> | void,
): Promise<void> {
  const phone = createPhone(serverPlan, coverage);
  const runner = createStepRunner(phone);
  try {
    await phone.loadContext();
    await runner.runStep({ action: 'deliverFixes', argument: REFERENCE_LINE });
    phone.history.acceptedFixes.length = 0;
    await runner.runStep({ action: 'saveServer', argument: SERVER_URLS[0] });
    await runner.runStep({ action: 'saveMode', argument: mode });
    await runner.runStep({ action: 'openApp' });
    for (const step of steps) {
      await runner.runStep(step);
    }
    await recoverFromFaults(phone, runner);
    await checkOutcome(phone);
    phone.device.loggedErrors.forEach(({ error }) => checkError(phone, error));
  } finally {
    phone.endProcess();
  }
  if (phone.history.violations.length > 0) {
    throw new Error(phone.history.violations.slice(0, 5).join('\n'));
  }
}
