import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createSqlJsStorage } from '../../../dev/node/sqlJsStorage';
import { startAppProcess } from '../../../dev/seeding/simulatedApp';
import { startForegroundWork } from '../../../src/services/triggers';
import { checkCommit } from './checkCommit';
import { type Coverage, createHistory } from './history';
import { type Interceptor, interceptPorts } from './interceptPorts';
import { createModelServer } from './modelServer';
import { PHOTO_COPY_BYTES } from './photoBytes';
import type { ServerPlan } from './replies';
import { listItems, observeCommits } from './snapshot';
import { createStepScheduler } from './stepScheduler';

export const INJECTED_FAILURE_MESSAGE = 'Injected SQL failure';

export type Interruption = {
  effect: 'kill_before' | 'kill_after' | 'suspend' | 'fail_sql';
  /** The number of counted calls that pass first. */
  callIndex: number;
  /** Counts only the calls of this port, or those of every port when null. */
  portName: string | null;
  /** Counts only the calls of this method. */
  methodName?: string;
  /** Counts only the calls that are made while an item is in `sending`. */
  isOnlyWhileSending: boolean;
  /** The duration of `suspend`. */
  stepCount: number;
};

export type Phone = ReturnType<typeof createPhone>;

const waitForever = () => new Promise<never>(() => {});

/** The real services in a process that can be killed, suspended or failed at any port call. */
export function createPhone(serverPlan: ServerPlan, coverage: Coverage) {
  const device = createFakeDevice({ readSampleFile: async () => PHOTO_COPY_BYTES, seed: 1 });
  const storage = createSqlJsStorage();
  const history = createHistory(coverage);
  const scheduler = createStepScheduler();
  const server = createModelServer(serverPlan, { clock: device.clock, history, scheduler });
  let interruption: Interruption | null = null;
  let appProcess = startProcess();

  function hasSendingItem(): boolean {
    return listItems(history.snapshot, (item) => item.state === 'sending').length > 0;
  }

  function takeDueInterruption(portName: string, methodName: string): Interruption | null {
    const armed = interruption;
    if (
      armed === null ||
      (armed.isOnlyWhileSending && !hasSendingItem()) ||
      (armed.portName ?? portName) !== portName ||
      (armed.methodName ?? methodName) !== methodName
    ) {
      return null;
    }
    interruption = armed.callIndex === 0 ? null : { ...armed, callIndex: armed.callIndex - 1 };
    return armed.callIndex === 0 ? armed : null;
  }

  function killProcess(): void {
    appProcess.isAlive = false;
    history.countSituation(server.hasRequestInFlight() ? 'kill during a request' : 'other kill');
  }

  async function interruptCall({ effect, stepCount }: Interruption, call: () => Promise<unknown>) {
    if (effect === 'fail_sql') {
      history.recordingGapCount += 1;
      throw new Error(INJECTED_FAILURE_MESSAGE);
    }
    const result = effect === 'kill_before' ? waitForever() : call();
    // The caller handles a rejection later, or never if its process is killed.
    result.catch(() => {});
    if (effect === 'suspend') {
      await scheduler.waitForSteps(stepCount);
      return result;
    }
    killProcess();
    return waitForever();
  }

  async function openConnection() {
    return observeCommits(await storage.openConnection(), (snapshot) =>
      checkCommit(history, server, snapshot),
    );
  }

  function startProcess() {
    const state = { isAlive: true, stopForegroundWork: null as (() => void) | null };
    const intercept: Interceptor = (portName, methodName, call) => {
      if (!state.isAlive) {
        return waitForever();
      }
      const due = takeDueInterruption(portName, methodName);
      if (due === null) {
        return call();
      }
      history.countSituation(`${due.effect} at ${portName}`);
      return interruptCall(due, call);
    };
    const loadContext = startAppProcess(device, {
      ...interceptPorts(device, { http: server.http, openConnection }, intercept),
      clock: { ...device.clock, yieldToEventLoop: async () => {} },
    });
    return Object.assign(state, { loadContext });
  }

  function endProcess(): void {
    appProcess.isAlive = false;
    appProcess.stopForegroundWork?.();
    device.clock.cancelAllTimers();
    device.lifecycle.setActive(false);
    storage.closeConnection();
    server.abandonRequests();
    history.runningCommands.clear();
  }

  return {
    device,
    history,
    scheduler,
    server,
    hasSendingItem,
    killProcess,
    endProcess,
    getProcess: () => appProcess,
    loadContext: () => appProcess.loadContext(),
    setInterruption(value: Interruption | null): void {
      interruption = value;
    },
    /** Brings the app to the foreground, mounting its views if the process has none. */
    async openApp(): Promise<void> {
      const openedProcess = appProcess;
      device.lifecycle.setActive(true);
      const context = await openedProcess.loadContext();
      openedProcess.stopForegroundWork ??= startForegroundWork(context);
    },
    /** Runs the app until it is blocked. No port uses real I/O, so one macrotask is enough. */
    async runUntilBlocked(): Promise<void> {
      await waitForMicrotasks();
      if (!appProcess.isAlive) {
        endProcess();
        appProcess = startProcess();
      }
    },
  };
}
