import type { Coordinates, TrackPoint } from '../../../src/domain/geo';
import type { SourceWorkout } from '../../../src/domain/workout';
import type { Zone } from '../../../src/domain/zone';
import { EMPTY_SNAPSHOT, type ItemRow } from './snapshot';

/** How often each named situation occurred, summed over all sequences. */
export type Coverage = Record<string, number>;

export type History = ReturnType<typeof createHistory>;

/** What happened in one sequence. It survives process restarts, and the app never reads it. */
export function createHistory(coverage: Coverage) {
  const violations: string[] = [];
  return {
    snapshot: EMPTY_SNAPSHOT,
    /** The last committed row of every item that was ever stored. */
    storedItems: new Map<string, ItemRow>(),
    deletedIds: new Set<string>(),
    /** Every version of every zone that was ever stored. */
    storedZones: new Map<string, Zone>(),
    generatedFixes: [] as TrackPoint[],
    /** The fixes of deliveries that completed without a pause or an injected failure. */
    acceptedFixes: [] as TrackPoint[],
    /** Increases with each pause or injected failure, which both allow a fix to be dropped. */
    recordingGapCount: 0,
    /** Complete, even where the health store still withholds samples. */
    workouts: [] as SourceWorkout[],
    photoCoordinates: new Map<string, Coordinates>(),
    photoIdsWithoutFile: new Set<string>(),
    /** The user's commands that are running, such as `send` or `delete <id>`. */
    runningCommands: new Set<{ name: string }>(),
    violations,
    /** Records instead of throwing, because the services catch what a port throws. */
    checkInvariant(isSatisfied: boolean, description: string, subject: unknown = ''): void {
      if (!isSatisfied) {
        violations.push(`${description} ${JSON.stringify(subject)}`);
      }
    },
    countSituation(name: string): void {
      coverage[name] = (coverage[name] ?? 0) + 1;
    },
  };
}

export function isCommandRunning(history: History, name: string): boolean {
  return [...history.runningCommands].some((command) => command.name === name);
}
