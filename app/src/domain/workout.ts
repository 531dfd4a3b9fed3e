import type { TrackPoint } from './geo';
import type { QueueFields } from './queue';

export type HeartRateSample = { timeMs: number; bpm: number };

type WorkoutFields = {
  sourceId: string;
  /** Lower snake case, such as `cycling` or `strength_training`. */
  activityType: string;
  startMs: number;
  endMs: number;
  distanceM: number | null;
  energyKcal: number | null;
};

/** A workout as the health store returns it. Both sample arrays are in time order. */
export type SourceWorkout = WorkoutFields & {
  heartRate: HeartRateSample[];
  route: TrackPoint[];
  /** True when Health Connect withholds the route until the user consents. */
  isRouteConsentRequired: boolean;
};

/**
 * `read` means that the health store returned a route, even if private zones removed all of it.
 * `declined` means that the user refused or dismissed the consent request.
 */
export type RouteState = 'missing' | 'needs_consent' | 'declined' | 'read';

/** A queued workout without its samples. */
export type Workout = QueueFields &
  WorkoutFields & {
    routeState: RouteState;
    heartRateSampleCount: number;
    averageBpm: number | null;
    maxBpm: number | null;
  };
