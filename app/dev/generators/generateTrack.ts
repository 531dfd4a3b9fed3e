import type { ValidFix } from '../../src/domain/fix';
import type { Coordinates } from '../../src/domain/geo';
import { offsetCoordinates, ORIGIN } from './offsetCoordinates';
import { createRandom, type Random } from './random';

export const SPEEDS_MPS = { walking: 1.4, running: 3, cycling: 5, driving: 13 };

const STREET_LENGTH_RANGE_M = [250, 900] as const;
// A repeated value is chosen more often.
const STREET_OFFSETS_DEGREES = [-90, -45, -45, 0, 45, 45, 90];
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

/** Turns by 45° or 90° on a street grid, and stays within 90° of the overall direction. */
function planStreet(previousOffsetDegrees: number, overallBearingDegrees: number, random: Random) {
  const offsets = STREET_OFFSETS_DEGREES.filter((offset) =>
    [45, 90].includes(Math.abs(offset - previousOffsetDegrees)),
  );
  const offsetDegrees = offsets[Math.floor(random.getNumber(0, offsets.length))] ?? 0;
  return {
    offsetDegrees,
    bearingDegrees: overallBearingDegrees + offsetDegrees + random.getNumber(-6, 6),
    remainingM: random.getNumber(...STREET_LENGTH_RANGE_M),
    curvatureDegreesPerM: random.getNumber(-0.02, 0.02),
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
  let street = planStreet(0, bearingDegrees, random);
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
      street = planStreet(street.offsetDegrees, bearingDegrees, random);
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
