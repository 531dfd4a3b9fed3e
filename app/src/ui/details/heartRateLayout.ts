import type { TimeRange } from '../../domain/time';
import type { HeartRateSample } from '../../domain/workout';
import type { Point, Size } from '../map/projection';

const TICK_STEPS_BPM = [10, 20, 30, 50, 100];
const MAX_TICK_STEP_BPM = 250;
const MAX_INTERVAL_COUNT = 4;

export type HeartRateLayout = {
  points: Point[];
  /** Lowest first. */
  ticks: { bpm: number; y: number }[];
  getY: (bpm: number) => number;
};

/** Returns at least two round values that enclose `minBpm` and `maxBpm`. */
function chooseTicks(minBpm: number, maxBpm: number): number[] {
  const countIntervals = (step: number) =>
    Math.max(1, Math.ceil(maxBpm / step) - Math.floor(minBpm / step));
  const stepBpm =
    TICK_STEPS_BPM.find((step) => countIntervals(step) <= MAX_INTERVAL_COUNT) ?? MAX_TICK_STEP_BPM;
  const firstBpm = Math.floor(minBpm / stepBpm) * stepBpm;
  return Array.from(
    { length: countIntervals(stepBpm) + 1 },
    (_, index) => firstBpm + index * stepBpm,
  );
}

/** `samples` must not be empty. A sample outside `range` is drawn at the nearest edge. */
export function layOutHeartRate(
  samples: HeartRateSample[],
  { startMs, endMs }: TimeRange,
  { width, height }: Size,
): HeartRateLayout {
  const values = samples.map(({ bpm }) => bpm);
  const ticksBpm = chooseTicks(Math.min(...values), Math.max(...values));
  const [bottomBpm, topBpm] = [Math.min(...ticksBpm), Math.max(...ticksBpm)];
  const getY = (bpm: number) => (height * (topBpm - bpm)) / (topBpm - bottomBpm);
  const getX = (timeMs: number) =>
    width * Math.min(1, Math.max(0, (timeMs - startMs) / Math.max(1, endMs - startMs)));
  return {
    points: samples.map(({ timeMs, bpm }) => ({ x: getX(timeMs), y: getY(bpm) })),
    ticks: ticksBpm.map((bpm) => ({ bpm, y: getY(bpm) })),
    getY,
  };
}
