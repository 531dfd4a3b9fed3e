import {
  WorkoutActivityType,
  type QuantitySample,
  type WorkoutRoute,
  type WorkoutSample,
} from '@kingstinct/react-native-healthkit/types';

import type { SourceWorkout } from '../../domain/workout';
import { clipHeartRate, sortByTime } from './workoutSamples';

type HealthKitWorkout = Pick<
  WorkoutSample,
  'uuid' | 'workoutActivityType' | 'startDate' | 'endDate' | 'totalDistance' | 'totalEnergyBurned'
>;

/** The types whose HealthKit name differs from the name that both platforms report. */
const RENAMED_ACTIVITY_TYPES: Partial<Record<WorkoutActivityType, string>> = {
  [WorkoutActivityType.cardioDance]: 'dancing',
  [WorkoutActivityType.dance]: 'dancing',
  [WorkoutActivityType.danceInspiredTraining]: 'dancing',
  [WorkoutActivityType.downhillSkiing]: 'skiing',
  [WorkoutActivityType.flexibility]: 'stretching',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength_training',
  [WorkoutActivityType.paddleSports]: 'paddling',
  [WorkoutActivityType.skatingSports]: 'skating',
  [WorkoutActivityType.socialDance]: 'dancing',
  [WorkoutActivityType.stairs]: 'stair_climbing',
  [WorkoutActivityType.surfingSports]: 'surfing',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength_training',
  [WorkoutActivityType.underwaterDiving]: 'diving',
  [WorkoutActivityType.wheelchairRunPace]: 'wheelchair',
  [WorkoutActivityType.wheelchairWalkPace]: 'wheelchair',
};

/** The library reports every type that is missing from its enum as `other`. */
export function getHealthKitActivityName(type: WorkoutActivityType): string {
  return (
    RENAMED_ACTIVITY_TYPES[type] ?? WorkoutActivityType[type].replace(/[A-Z]/g, '_$&').toLowerCase()
  );
}

/** `heartRateSamples` must be in count/min. The library reports totals in metres and kcal. */
export function convertHealthKitWorkout(
  workout: HealthKitWorkout,
  heartRateSamples: readonly Pick<QuantitySample, 'startDate' | 'quantity'>[],
  routes: readonly WorkoutRoute[],
): SourceWorkout {
  const timeRange = { startMs: workout.startDate.getTime(), endMs: workout.endDate.getTime() };
  const heartRate = heartRateSamples.map(({ startDate, quantity }) => ({
    timeMs: startDate.getTime(),
    bpm: quantity,
  }));
  const routePoints = routes
    .flatMap(({ locations }) => locations)
    .map(({ date, latitude, longitude }) => ({
      timeMs: date.getTime(),
      lat: latitude,
      lon: longitude,
    }));
  return {
    sourceId: workout.uuid,
    activityType: getHealthKitActivityName(workout.workoutActivityType),
    ...timeRange,
    distanceM: workout.totalDistance?.quantity ?? null,
    energyKcal: workout.totalEnergyBurned?.quantity ?? null,
    heartRate: clipHeartRate(heartRate, timeRange),
    route: sortByTime(routePoints),
    isRouteConsentRequired: false,
  };
}
