import type { Fix } from '../domain/fix';
import type { LocationAccess } from '../domain/permissions';

/** Fixes do not arrive through this port: the entry point passes each delivery to `handleFixes`. */
export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Both requests resolve without a dialog when the system no longer shows one. */
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Starts updates, or replaces the options of running ones. Call it only in the foreground. */
  startUpdates(distanceIntervalM: number): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
  /** One fresh reading for placing a private zone. Rejects when none is available. */
  readCurrentFix(): Promise<Fix>;
}
