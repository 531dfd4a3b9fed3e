import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  type FilterForSamples,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit/types';
import { Linking } from 'react-native';

import type { HealthAccess } from '../../domain/permissions';
import type { HealthSource, WorkoutChanges } from '../../ports/healthSource';
import { convertHealthKitWorkout } from './convertHealthKitWorkout';
import { WORKOUT_PAGE_SIZE } from './workoutSamples';

const HEALTH_APP_URL = 'x-apple-health://';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const NO_LIMIT = 0;

// Querying a type that was never requested can crash, so all three are requested together.
const AUTHORIZATION_TYPES = {
  toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier', HEART_RATE_TYPE],
} as const;

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const status = await getRequestStatusForAuthorization(AUTHORIZATION_TYPES);
  return status === AuthorizationRequestStatus.unnecessary ? 'requested' : 'undetermined';
}

async function assertReadable(): Promise<void> {
  const access = await getAccess();
  if (access !== 'requested') {
    throw new Error(`HealthKit access must be "requested" before a read, received "${access}"`);
  }
  if (!(await isProtectedDataAvailableAsync())) {
    throw new Error('HealthKit cannot be read while the device is locked');
  }
}

/**
 * A denied read is indistinguishable from an empty one, so the anchor advances only with a workout.
 * Otherwise the workouts that a denial hid would stay hidden after access is granted.
 */
async function readWorkoutPage(anchor: string | null, sinceMs: number): Promise<WorkoutChanges> {
  let pageAnchor = anchor ?? undefined;
  for (;;) {
    const { workouts, deletedSamples, newAnchor } = await queryWorkoutSamplesWithAnchor({
      anchor: pageAnchor,
      limit: WORKOUT_PAGE_SIZE,
      filter: { date: { startDate: new Date(sinceMs) } },
    });
    // Deletions can count towards the limit, and can fill a page alone.
    const hasMore = workouts.length + deletedSamples.length >= WORKOUT_PAGE_SIZE;
    if (workouts.length > 0) {
      return { sourceIds: workouts.map(({ uuid }) => uuid), anchor: newAnchor, hasMore };
    }
    if (!hasMore) {
      return { sourceIds: [], anchor, hasMore };
    }
    pageAnchor = newAnchor;
  }
}

function queryHeartRate(filter: FilterForSamples) {
  // The default unit is the user's preference.
  return queryQuantitySamples(HEART_RATE_TYPE, { filter, limit: NO_LIMIT, unit: 'count/min' });
}

/** Some apps save heart rate without associating it with their workout. */
async function readHeartRate(workout: WorkoutProxyTyped) {
  const associatedSamples = await queryHeartRate({ workout });
  return associatedSamples.length > 0
    ? associatedSamples
    : queryHeartRate({ date: { startDate: workout.startDate, endDate: workout.endDate } });
}

export function createHealthKitSource(): HealthSource {
  return {
    getAccess,

    async requestAccess() {
      await requestAuthorization(AUTHORIZATION_TYPES);
    },

    openSettings: () => Linking.openURL(HEALTH_APP_URL),

    async readChanges({ anchor, sinceMs }) {
      await assertReadable();
      return readWorkoutPage(anchor, sinceMs);
    },

    async readWorkout(sourceId) {
      await assertReadable();
      const [workout] = await queryWorkoutSamples({ filter: { uuid: sourceId }, limit: 1 });
      if (workout === undefined) {
        return null;
      }
      const [heartRateSamples, routes] = await Promise.all([
        readHeartRate(workout),
        workout.getWorkoutRoutes(),
      ]);
      return convertHealthKitWorkout(workout, heartRateSamples, routes);
    },

    requestRoute: (sourceId) =>
      Promise.reject(new Error(`HealthKit has no consent dialog for the route of ${sourceId}`)),
  };
}
