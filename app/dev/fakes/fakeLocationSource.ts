import type { Fix } from '../../src/domain/fix';
import type { Coordinates } from '../../src/domain/geo';
import type { LocationAccess } from '../../src/domain/permissions';
import type { AppLifecycle } from '../../src/ports/appLifecycle';
import type { LocationSource } from '../../src/ports/locationSource';
import { SPEEDS_MPS } from '../generators/generateTrack';
import { offsetCoordinates, ORIGIN } from '../generators/offsetCoordinates';
import type { FakeClock } from './fakeClock';

const WALK_STEP_M = 10;

// Without it, rounding can leave five 10 m steps just short of a 50 m threshold.
const WALK_STEP_MARGIN_M = 0.01;

const APPROXIMATE_ACCURACY_M = 3000;

export const FULL_LOCATION_ACCESS: LocationAccess = {
  permission: 'always',
  isPrecise: true,
  areServicesEnabled: true,
  isBlockedByFutureFix: false,
};

export function createFakeLocationSource(clock: FakeClock, lifecycle: AppLifecycle) {
  const state = {
    access: { ...FULL_LOCATION_ACCESS },
    /** The most that the user grants when the system asks. */
    permissionAnswer: 'always' as Exclude<LocationAccess['permission'], 'undetermined'>,
    permissionRequests: [] as ('foreground' | 'background')[],
    /** Makes `startUpdates` reject. */
    startError: null as Error | null,
    /** Null while updates are stopped. */
    distanceIntervalM: null as number | null,
    coordinates: ORIGIN as Coordinates,
    /** The entry point's handler for deliveries. */
    onFixes: null as ((fixes: Fix[]) => Promise<unknown>) | null,
  };

  function canReadLocation(): boolean {
    const { permission, areServicesEnabled } = state.access;
    const isPermitted =
      permission === 'always' || (permission === 'while_using' && lifecycle.isActive());
    return isPermitted && areServicesEnabled;
  }

  function buildCurrentFix(): Fix {
    return {
      ...state.coordinates,
      timeMs: clock.getNowMs(),
      accuracyM: state.access.isPrecise ? 6 : APPROXIMATE_ACCURACY_M,
      altitudeM: 190,
      speedMps: SPEEDS_MPS.walking,
    };
  }

  /** Delivers even while updates are stopped, as a delivery that was already under way does. */
  async function deliver(fixes: Fix[]): Promise<void> {
    if (state.onFixes === null) {
      throw new Error('location.onFixes must be set before fixes are delivered');
    }
    await state.onFixes(fixes);
  }

  /** Moves the phone along `fixes`, and delivers them only if the system would. */
  async function moveAlong(fixes: Fix[]): Promise<void> {
    const { lat, lon } = fixes.at(-1) ?? state.coordinates;
    state.coordinates = { lat, lon };
    if (state.distanceIntervalM !== null && canReadLocation()) {
      await deliver(fixes);
    }
  }

  /** Walks in 10 m steps. The walk ends at the current time, and the clock does not move. */
  async function moveBy(distanceM: number, bearingDegrees = 0): Promise<void> {
    const start = buildCurrentFix();
    const stepCount = Math.ceil(distanceM / WALK_STEP_M);
    const fixes = Array.from({ length: stepCount + 1 }, (_, index) => {
      const walkedM = Math.min(distanceM, index * WALK_STEP_M);
      return {
        ...start,
        ...offsetCoordinates(start, walkedM + index * WALK_STEP_MARGIN_M, bearingDegrees),
        timeMs: start.timeMs - Math.round((1000 * (distanceM - walkedM)) / SPEEDS_MPS.walking),
      };
    });
    await moveAlong(fixes);
  }

  const port: LocationSource = {
    getAccess: async () => ({ ...state.access }),
    async requestForegroundPermission() {
      state.permissionRequests.push('foreground');
      if (state.access.permission === 'undetermined') {
        state.access.permission = state.permissionAnswer === 'denied' ? 'denied' : 'while_using';
      }
    },
    async requestBackgroundPermission() {
      state.permissionRequests.push('background');
      if (state.access.permission === 'while_using' && state.permissionAnswer === 'always') {
        state.access.permission = 'always';
      }
    },
    async startUpdates(distanceIntervalM) {
      if (state.startError !== null) {
        throw state.startError;
      }
      if (!lifecycle.isActive()) {
        throw new Error('Location updates cannot start while the app is in the background');
      }
      if (state.access.permission === 'undetermined' || state.access.permission === 'denied') {
        throw new Error(`Location updates cannot start with permission ${state.access.permission}`);
      }
      state.distanceIntervalM = distanceIntervalM;
    },
    async stopUpdates() {
      state.distanceIntervalM = null;
    },
    async readCurrentFix() {
      if (!canReadLocation()) {
        throw new Error('The current location is unavailable');
      }
      return buildCurrentFix();
    },
  };

  return Object.assign(state, port, {
    deliver,
    moveAlong,
    moveBy,
    isStarted: (): boolean => state.distanceIntervalM !== null,
    /** Ends updates without telling the app, as a force quit or a battery manager does. */
    removeTask(): void {
      state.distanceIntervalM = null;
    },
  });
}
