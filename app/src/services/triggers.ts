/** The events that wake the app. Each awaits all its work: Android ends the process afterwards. */
import type { Fix } from '../domain/fix';
import { SECOND_MS } from '../domain/time';
import { expediteRetries, importAndSend, importAndSendIfDue, sendIfDue } from './autoSend';
import { notifyChange, runLoggingErrors, type ServiceContext } from './context';
import { deleteOrphanedPhotoFiles } from './deleteOrphanedPhotoFiles';
import { purgeSentItems } from './purgeSentItems';
import { recordFixes } from './recordFixes';
import { syncLocationUpdates } from './syncLocationUpdates';
import { expireOverdueTimeouts } from './timeouts';

export const FOREGROUND_TIMER_INTERVAL_MS = 30 * SECOND_MS;

/** Every wake ends overdue requests before it sends, and purges after. */
async function runWake(context: ServiceContext, send: () => Promise<void>): Promise<void> {
  expireOverdueTimeouts(context);
  await send();
  await runLoggingErrors(context, 'purgeSentItems', () => purgeSentItems(context));
}

export async function handleFixes(context: ServiceContext, fixes: Fix[]): Promise<void> {
  await runLoggingErrors(context, 'recordFixes', () => recordFixes(context, fixes));
  await runWake(context, () => sendIfDue(context));
}

export function handleBackgroundTask(context: ServiceContext): Promise<void> {
  return runWake(context, () => importAndSendIfDue(context));
}

export async function handleForeground(context: ServiceContext): Promise<void> {
  await runLoggingErrors(context, 'syncLocationUpdates', () => syncLocationUpdates(context));
  // Permissions may have changed in the system settings.
  notifyChange(context);
  await runWake(context, async () => {
    await expediteRetries(context);
    await importAndSend(context);
  });
  await runLoggingErrors(context, 'deleteOrphanedPhotoFiles', () =>
    deleteOrphanedPhotoFiles(context),
  );
}

export function handleReconnection(context: ServiceContext): Promise<void> {
  return runWake(context, async () => {
    await expediteRetries(context);
    await sendIfDue(context);
  });
}

export async function handleForegroundTimer(context: ServiceContext): Promise<void> {
  // Android's quick settings switch location services without leaving the app.
  if (context.runtime.getState().hasLocationStartFailed) {
    await runLoggingErrors(context, 'syncLocationUpdates', () => syncLocationUpdates(context));
  }
  notifyChange(context);
  await runWake(context, () => sendIfDue(context));
}

/** Subscribes to the events that exist only while the app has views. Returns the unsubscriber. */
export function startForegroundWork(context: ServiceContext): () => void {
  const { clock, lifecycle, network } = context;
  let cancelTimer = () => {};
  let wasConnected: boolean | null = null;

  function scheduleTimer() {
    cancelTimer = clock.setTimer(() => {
      scheduleTimer();
      void handleForegroundTimer(context);
    }, FOREGROUND_TIMER_INTERVAL_MS);
  }

  function handleActiveChange(isActive: boolean) {
    cancelTimer();
    if (isActive) {
      scheduleTimer();
      void handleForeground(context);
    }
  }

  function handleConnectionChange(isConnected: boolean) {
    if (isConnected === wasConnected) {
      return;
    }
    wasConnected = isConnected;
    notifyChange(context);
    if (isConnected) {
      void handleReconnection(context);
    }
  }

  const unsubscribeLifecycle = lifecycle.subscribe(handleActiveChange);
  const unsubscribeNetwork = network.subscribe(handleConnectionChange);
  handleActiveChange(lifecycle.isActive());
  return () => {
    cancelTimer();
    unsubscribeLifecycle();
    unsubscribeNetwork();
  };
}
