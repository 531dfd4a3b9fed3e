import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { AppLifecycle } from '../../ports/appLifecycle';
import type { HealthSource } from '../../ports/healthSource';
import { getMissingPermissionState, recordPermissionRequest } from '../permissionHistory';
import { convertRouteLocations } from './convertHealthConnectWorkout';
import { readHealthConnectChanges } from './readHealthConnectChanges';
import { readHealthConnectWorkout } from './readHealthConnectWorkout';

// Requesting read access to ExerciseRoute throws in an unguarded coroutine of the library.
const PERMISSIONS: Parameters<typeof requestPermission>[0] = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'Distance' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  // Without it, data from more than 30 days before the first grant is hidden.
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
];

// The library rejects a refusal with the code UNKNOWN_ERROR, so only the message identifies it.
const ROUTE_REFUSED_MESSAGE = 'Request to access exercise route denied';

async function readGrantedTypes(): Promise<Set<string>> {
  const permissions = await getGrantedPermissions();
  return new Set(
    permissions
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType),
  );
}

/** Each method calls `initialize`, which is idempotent and must run once in every runtime. */
export function createHealthConnectSource(lifecycle: AppLifecycle): HealthSource {
  function assertForeground(): void {
    if (!lifecycle.isActive()) {
      throw new Error('Health Connect can only be read while the app is in the foreground');
    }
  }

  /** A background read can omit other apps' records without an error, so its result is discarded. */
  async function readInForeground<Result>(read: () => Promise<Result>): Promise<Result> {
    assertForeground();
    await initialize();
    const result = await read();
    assertForeground();
    return result;
  }

  return {
    async getAccess() {
      if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
        return 'unavailable';
      }
      await initialize();
      const grantedTypes = await readGrantedTypes();
      return grantedTypes.has('ExerciseSession')
        ? 'granted'
        : getMissingPermissionState('healthConnect');
    },

    async requestAccess() {
      await initialize();
      await requestPermission(PERMISSIONS);
      await recordPermissionRequest('healthConnect');
    },

    openSettings: async () => openHealthConnectSettings(),

    readChanges: ({ anchor, sinceMs }) =>
      readInForeground(() => readHealthConnectChanges(anchor, sinceMs)),

    readWorkout: (sourceId) =>
      readInForeground(async () => readHealthConnectWorkout(sourceId, await readGrantedTypes())),

    async requestRoute(sourceId) {
      await initialize();
      try {
        return convertRouteLocations(await requestExerciseRoute(sourceId));
      } catch (error) {
        if (error instanceof Error && error.message === ROUTE_REFUSED_MESSAGE) {
          return null;
        }
        throw error;
      }
    },
  };
}
