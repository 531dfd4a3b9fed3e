import type { TrackPoint } from '../domain/geo';
import type { HealthAccess } from '../domain/permissions';
import type { SourceWorkout } from '../domain/workout';

export type WorkoutChanges = {
  /** May repeat ids of earlier pages. */
  sourceIds: string[];
  /** Opaque. Null when the next read must start from `sinceMs` again. */
  anchor: string | null;
  hasMore: boolean;
};

/** Every read rejects on failure or while the store is locked; none reports a failure as empty. */
export interface HealthSource {
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<void>;
  /** Opens the system screen where the user changes this app's health access. */
  openSettings(): Promise<void>;
  /** Lists one page of the workouts added after `anchor` that are not older than `sinceMs`. */
  readChanges(query: { anchor: string | null; sinceMs: number }): Promise<WorkoutChanges>;
  /** Resolves to null when the workout no longer exists. */
  readWorkout(sourceId: string): Promise<SourceWorkout | null>;
  /** Shows the consent dialog for one route; resolves to null on refusal. Call it only on a tap. */
  requestRoute(sourceId: string): Promise<TrackPoint[] | null>;
}
