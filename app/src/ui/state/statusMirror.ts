import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../../services/context';
import { loadStatus, type Status } from '../../services/loadStatus';

/** The pause after a load. All changes during a load and its pause cause one further load. */
export const RELOAD_PAUSE_MS = 200;
/** Keeps relative times, such as "2 minutes ago", current. */
const CLOCK_TICK_MS = 15_000;

export type MirrorState = {
  status: Status;
  /** True when the latest load failed, so that `status` may be out of date. */
  isStale: boolean;
  /** Grows after each load. Other reads follow it, and so share its pacing. */
  loadCount: number;
  nowMs: number;
  isAppActive: boolean;
};

export type StatusMirror = StoreApi<MirrorState>;

export function createStatusMirror(context: ServiceContext, status: Status): StatusMirror {
  return createStore<MirrorState>(() => ({
    status,
    isStale: false,
    loadCount: 0,
    nowMs: context.clock.getNowMs(),
    isAppActive: context.lifecycle.isActive(),
  }));
}

/** Reloads `mirror` on every data change in the foreground. Returns a function that stops it. */
export function startMirroring(context: ServiceContext, mirror: StatusMirror): () => void {
  const { clock, lifecycle, runtime } = context;
  let isStopped = false;
  let isBusy = false;
  let isReloadRequested = false;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let cancelTick: (() => void) | undefined;

  async function loadChanges(): Promise<Partial<MirrorState>> {
    try {
      return { status: await loadStatus(context), isStale: false };
    } catch (error) {
      context.logError('loadStatus failed', error);
      return { isStale: true };
    }
  }

  async function reloadIfRequested(): Promise<void> {
    if (isBusy || isStopped || !isReloadRequested || !lifecycle.isActive()) {
      return;
    }
    isBusy = true;
    isReloadRequested = false;
    const changes = await loadChanges();
    if (isStopped) {
      return;
    }
    mirror.setState(({ loadCount }) => ({
      ...changes,
      loadCount: loadCount + 1,
      nowMs: clock.getNowMs(),
    }));
    pauseTimer = setTimeout(() => {
      isBusy = false;
      void reloadIfRequested();
    }, RELOAD_PAUSE_MS);
  }

  function requestReload(): void {
    isReloadRequested = true;
    void reloadIfRequested();
  }

  function scheduleTick(): void {
    cancelTick = clock.setTimer(() => {
      mirror.setState({ nowMs: clock.getNowMs() });
      if (mirror.getState().isStale) {
        requestReload();
      }
      scheduleTick();
    }, CLOCK_TICK_MS);
  }

  function handleLifecycleChange(isAppActive: boolean): void {
    cancelTick?.();
    mirror.setState({ isAppActive });
    if (isAppActive) {
      // Permissions can change in the system settings without any data change.
      requestReload();
      scheduleTick();
    }
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(handleLifecycleChange);
  const unsubscribeFromRuntime = runtime.subscribe((state, previous) => {
    if (state.dataRevision !== previous.dataRevision) {
      requestReload();
    }
  });
  handleLifecycleChange(lifecycle.isActive());

  return () => {
    isStopped = true;
    clearTimeout(pauseTimer);
    cancelTick?.();
    unsubscribeFromLifecycle();
    unsubscribeFromRuntime();
  };
}
