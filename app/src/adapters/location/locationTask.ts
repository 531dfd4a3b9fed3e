import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '../../domain/fix';
import { logError } from '../deviceLog';
import { convertLocationToFix } from './convertLocation';

// The operating system stores this name, so changing it stops recording until the app is opened.
export const LOCATION_TASK_NAME = 'record-positions';

/**
 * Call it at module scope: an event for an undefined task unregisters that task. `onFixes` must
 * resolve only after all its work, because Android then destroys a runtime that has no views.
 */
export function defineLocationTask(onFixes: (fixes: Fix[]) => Promise<unknown>): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (error) {
      logError(`Task ${LOCATION_TASK_NAME} received an error instead of locations`, error);
      return;
    }
    await onFixes(data.locations.map((location) => convertLocationToFix(location, Platform.OS)));
  });
}
