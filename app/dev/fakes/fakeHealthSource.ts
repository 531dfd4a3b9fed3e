import type { HealthAccess } from '../../src/domain/permissions';
import type { SourceWorkout } from '../../src/domain/workout';
import type { HealthSource } from '../../src/ports/healthSource';
import { createGate } from './gate';

export function createFakeHealthSource() {
  // An anchor is an index into this list.
  const workouts: SourceWorkout[] = [];
  const state = {
    access: 'granted' as HealthAccess,
    /** The access after the user answers the system's request. */
    accessAnswer: 'granted' as HealthAccess,
    isLocked: false,
    /** Makes `readWorkout` reject for these workouts only. */
    unreadableSourceIds: new Set<string>(),
    /** Close it to make reads hang. */
    readGate: createGate(),
    pageSize: 100,
    readCount: 0,
    openedSettingsCount: 0,
  };

  const findWorkout = (sourceId: string) =>
    workouts.find((workout) => workout.sourceId === sourceId) ?? null;

  function getWorkout(sourceId: string): SourceWorkout {
    const workout = findWorkout(sourceId);
    if (workout === null) {
      throw new Error(`No workout has sourceId ${sourceId}`);
    }
    return workout;
  }

  async function beginRead(): Promise<void> {
    state.readCount += 1;
    await state.readGate.pass();
    if (state.isLocked) {
      throw new Error('The health store is locked');
    }
    if (state.access !== 'granted' && state.access !== 'requested') {
      throw new Error(`The health store cannot be read with access ${state.access}`);
    }
  }

  const port: HealthSource = {
    getAccess: async () => state.access,
    async requestAccess() {
      if (state.access === 'undetermined' || state.access === 'denied') {
        state.access = state.accessAnswer;
      }
    },
    async openSettings() {
      state.openedSettingsCount += 1;
    },
    async readChanges({ anchor, sinceMs }) {
      await beginRead();
      const startIndex = Number(anchor ?? 0);
      const endIndex = Math.min(workouts.length, startIndex + state.pageSize);
      const sourceIds = workouts
        .slice(startIndex, endIndex)
        .filter((workout) => workout.endMs >= sinceMs)
        .map((workout) => workout.sourceId);
      return { sourceIds, anchor: String(endIndex), hasMore: endIndex < workouts.length };
    },
    async readWorkout(sourceId) {
      await beginRead();
      if (state.unreadableSourceIds.has(sourceId)) {
        throw new Error(`The workout with sourceId ${sourceId} is unreadable`);
      }
      const workout = findWorkout(sourceId);
      return workout && { ...workout, route: workout.isRouteConsentRequired ? [] : workout.route };
    },
    async requestRoute(sourceId) {
      await beginRead();
      return findWorkout(sourceId)?.route ?? null;
    },
  };

  return Object.assign(state, port, {
    /** With `isRouteConsentRequired`, only `requestRoute` returns the route. */
    addWorkouts(...addedWorkouts: SourceWorkout[]): void {
      workouts.push(...addedWorkouts.map((workout) => ({ ...workout })));
    },
    /** Adds late samples. As in HealthKit, `readChanges` does not list the workout again. */
    updateWorkout(sourceId: string, changes: Partial<SourceWorkout>): void {
      Object.assign(getWorkout(sourceId), changes);
    },
  });
}
