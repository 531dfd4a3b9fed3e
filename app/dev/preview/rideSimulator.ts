import type { FakeDevice } from '../fakes/fakeDevice';
import { generateTrack } from '../generators/generateTrack';

const FIX_INTERVAL_MS = 1000;
const RIDE_FIX_COUNT = 600;

export type RideSimulator = ReturnType<typeof createRideSimulator>;

/**
 * Rides from the phone's location, with one fix per real second. The clock advances by the time
 * between the fixes only when it stands still otherwise, so live data is never dated in the future.
 */
export function createRideSimulator(device: FakeDevice, isClockLive: boolean) {
  const { clock, location } = device;
  let interval: ReturnType<typeof setInterval> | undefined;
  let rideCount = 0;

  const stop = (): void => clearInterval(interval);

  function start(): void {
    stop();
    rideCount += 1;
    const fixes = generateTrack({
      endMs: 0,
      fixCount: RIDE_FIX_COUNT,
      start: location.coordinates,
      seed: rideCount,
    });
    interval = setInterval(() => {
      const [previousFix, fix] = fixes;
      if (previousFix === undefined || fix === undefined) {
        stop();
        return;
      }
      fixes.shift();
      if (!isClockLive) {
        clock.advance(fix.timeMs - previousFix.timeMs);
      }
      location
        .moveAlong([{ ...fix, timeMs: clock.getNowMs() }])
        .catch((error: unknown) => device.logError('The simulated fix was not handled', error));
    }, FIX_INTERVAL_MS);
  }

  return { start, stop };
}
