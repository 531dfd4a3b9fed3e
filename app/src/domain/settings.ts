export type Mode = 'auto' | 'manual' | 'paused';

export type Preferences = {
  distanceThresholdM: number;
  isWorkoutSyncEnabled: boolean;
  workoutLookbackDays: number;
};

/** `refused` is permanent for the origin, so that a proxy's 415 does not recur on every cycle. */
export type GzipSupport = 'unknown' | 'advertised' | 'refused';

export type Settings = Preferences & {
  mode: Mode;
  serverUrl: string | null;
  /** Increases on each save, so that a response to older credentials can be recognized. */
  serverRevision: number;
  isTokenRefused: boolean;
  gzipSupport: GzipSupport;
  lastSendAtMs: number | null;
  workoutAnchor: string | null;
  /** The start of the period that `workoutAnchor` covers. */
  workoutSinceMs: number | null;
};

export function getOrigin(serverUrl: string): string {
  return new URL(serverUrl).origin;
}

/** Paused records nothing, so it reads no workouts either. */
export function isWorkoutImportEnabled({ mode, isWorkoutSyncEnabled }: Settings): boolean {
  return mode !== 'paused' && isWorkoutSyncEnabled;
}
