import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from './deviceLog';

// The operating system stores this name, so changing it drops the registered task.
const PERIODIC_TASK_NAME = 'send-queued-items';

// The shortest interval that Android accepts. The library's default is 12 hours or more.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: an event for an undefined task unregisters that task. */
export function definePeriodicTask(runTask: () => Promise<unknown>): void {
  defineTask(PERIODIC_TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(`Task ${PERIODIC_TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Does nothing when the task is already registered. */
export function registerPeriodicTask(): Promise<void> {
  return registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
