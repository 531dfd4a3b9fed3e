import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '../../domain/fix';
import { MINUTE_MS } from '../../domain/time';
import { logError } from '../deviceLog';
import { convertLocationToFix } from './convertLocation';

// The operating system stores this name, so changing it stops recording until the app is opened.
export const LOCATION_TASK_NAME = 'record-positions';

/** Allows for a phone whose clock is a few minutes behind satellite time. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

let newestFixTimeMs = 0;

/**
 * On Android, expo-location drops every fix that is not newer than the newest one it has seen,
 * until the process ends. One fix dated in the future therefore stops all deliveries.
 */
export function isBlockedByFutureFix(): boolean {
  return Platform.OS === 'android' && newestFixTimeMs > Date.now() + MAX_CLOCK_SKEW_MS;
}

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
    const fixes = data.locations.map((location) => convertLocationToFix(location, Platform.OS));
    newestFixTimeMs = Math.max(newestFixTimeMs, ...fixes.map((fix) => fix.timeMs));
    await onFixes(fixes);
  });
}
