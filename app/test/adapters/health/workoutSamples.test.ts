import { clipHeartRate } from '../../../src/adapters/health/workoutSamples';

const TIME_RANGE = { startMs: 100, endMs: 200 };

function listHeartRateTimes(timesMs: number[]): number[] {
  const samples = timesMs.map((timeMs) => ({ timeMs, bpm: 120 }));
  return clipHeartRate(samples, TIME_RANGE).map(({ timeMs }) => timeMs);
}

test('clips heart rate to the workout, including both ends', () => {
  expect(listHeartRateTimes([99, 100, 200, 201])).toEqual([100, 200]);
});

test('sorts heart rate by time', () => {
  expect(listHeartRateTimes([150, 110])).toEqual([110, 150]);
});
