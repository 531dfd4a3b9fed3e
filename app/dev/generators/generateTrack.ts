import type { ValidFix } from '../../src/domain/fix';
import type { Coordinates } from '../../src/domain/geo';
import { offsetCoordinates, ORIGIN } from './offsetCoordinates';
import { createRandom, type Random } from './random';

export const SPEEDS_MPS = { walking: 1.4, running: 3, cycling: 5, driving: 13 };

const STREET_LENGTH_RANGE_M = [180, 750] as const;
const CORNER_SPEED_FACTOR = 0.55;
const LOCATION_NOISE_M = 1.5;

export type TrackOptions = {
  /** The time of the last fix. */
  endMs: number;
  fixCount: number;
  /** The default exceeds the default threshold, so the app stores every fix. */
  stepM?: number;
  speedMps?: number;
  start?: Coordinates;
  /** The overall direction of travel. */
  bearingDegrees?: number;
  seed?: number;
};

/** Alternates between the two axes of a street grid, with an occasional detour. */
function planStreet(streetIndex: number, overallBearingDegrees: number, random: Random) {
  const side = streetIndex % 2 === 0 ? 1 : -1;
  const isDetour = random.getNumber(0, 1) < 0.25;
  const turnDegrees = side * ((isDetour ? 105 : 42) + random.getNumber(-12, 12));
  return {
    bearingDegrees: overallBearingDegrees + turnDegrees,
    remainingM: random.getNumber(...STREET_LENGTH_RANGE_M) * (isDetour ? 0.6 : 1),
    curvatureDegreesPerM: random.getNumber(-0.035, 0.035),
  };
}

/** Returns fixes in time order, along streets, with the noise of a phone's receiver. */
export function generateTrack({
  endMs,
  fixCount,
  stepM = 56,
  speedMps = SPEEDS_MPS.cycling,
  start = ORIGIN,
  bearingDegrees = 55,
  seed = 1,
}: TrackOptions): ValidFix[] {
  const random = createRandom(seed);
  const fixes: ValidFix[] = [];
  let streetIndex = 0;
  let street = planStreet(streetIndex, bearingDegrees, random);
  let coordinates = start;
  let elapsedMs = 0;
  let speedFactor = CORNER_SPEED_FACTOR;

  for (let index = 0; index < fixCount; index += 1) {
    const noiseM = random.getNumber(0, LOCATION_NOISE_M);
    fixes.push({
      ...offsetCoordinates(coordinates, noiseM, random.getNumber(0, 360)),
      timeMs: Math.round(elapsedMs),
      accuracyM: Math.round(4 + 10 * random.getNumber(0, 1) ** 3),
      altitudeM: 185 + 22 * Math.sin((index * stepM) / 1400) + random.getNumber(-1.5, 1.5),
      speedMps: speedMps * speedFactor,
    });
    if (street.remainingM <= 0) {
      streetIndex += 1;
      street = planStreet(streetIndex, bearingDegrees, random);
      speedFactor = CORNER_SPEED_FACTOR;
    }
    street.remainingM -= stepM;
    street.bearingDegrees += street.curvatureDegreesPerM * stepM;
    coordinates = offsetCoordinates(coordinates, stepM, street.bearingDegrees);
    speedFactor += (random.getNumber(0.9, 1.3) - speedFactor) * Math.min(1, stepM / 80);
    elapsedMs += (1000 * stepM) / (speedMps * speedFactor);
  }

  const startMs = endMs - (fixes.at(-1)?.timeMs ?? 0);
  return fixes.map((fix) => ({ ...fix, timeMs: startMs + fix.timeMs }));
}
