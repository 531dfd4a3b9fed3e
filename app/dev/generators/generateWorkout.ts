import type { Coordinates, TrackPoint } from '../../src/domain/geo';
import type { HeartRateSample, SourceWorkout } from '../../src/domain/workout';
import { MINUTE_MS } from '../../src/domain/time';
import { generateTrack, SPEEDS_MPS } from './generateTrack';
import { createRandom } from './random';

const RESTING_BPM = 88;
const KCAL_PER_MINUTE = 9.8;

export type WorkoutOptions = Partial<Omit<SourceWorkout, 'startMs'>> & {
  endMs: number;
  durationMinutes?: number;
  /** The number of heart-rate samples and of route points. */
  sampleCount?: number;
  speedMps?: number;
  start?: Coordinates;
  seed?: number;
};

/** A warm-up, then intervals of effort. */
function generateHeartRate(route: TrackPoint[], seed: number): HeartRateSample[] {
  const random = createRandom(seed);
  let driftBpm = 0;
  return route.map(({ timeMs }, index) => {
    const progress = index / route.length;
    const effortBpm = 48 + 13 * Math.sin(progress * 17 + seed) + 9 * Math.sin(progress * 5);
    driftBpm = 0.9 * driftBpm + random.getNumber(-1.6, 1.6);
    const bpm = RESTING_BPM + effortBpm * Math.min(1, progress * 9) + driftBpm;
    return { timeMs, bpm: Math.round(bpm) };
  });
}

/** A ride with heart rate and route, unless the options replace those fields. */
export function generateWorkout({
  endMs,
  durationMinutes = 42,
  sampleCount = 252,
  speedMps = SPEEDS_MPS.cycling,
  start,
  seed = 7,
  ...fields
}: WorkoutOptions): SourceWorkout {
  const durationMs = durationMinutes * MINUTE_MS;
  const startMs = endMs - durationMs;
  const distanceM = Math.round((speedMps * durationMs) / 1000);
  const stepM = distanceM / sampleCount;
  const route = generateTrack({ endMs, fixCount: sampleCount, stepM, start, seed }).map(
    ({ lat, lon }, index) => ({
      lat,
      lon,
      timeMs: startMs + Math.round((durationMs * index) / sampleCount),
    }),
  );
  return {
    sourceId: `workout-${endMs}`,
    activityType: 'cycling',
    startMs,
    endMs,
    distanceM,
    energyKcal: Math.round(durationMinutes * KCAL_PER_MINUTE),
    heartRate: generateHeartRate(route, seed),
    route,
    isRouteConsentRequired: false,
    ...fields,
  };
}
