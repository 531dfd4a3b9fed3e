import { normalizeHeartRate, normalizeRoute } from '../../../src/adapters/health/workoutSamples';

const TIME_RANGE = { startMs: 100, endMs: 200 };

function listHeartRateTimes(timesMs: number[]): number[] {
  const samples = timesMs.map((timeMs) => ({ timeMs, bpm: 120 }));
  return normalizeHeartRate(samples, TIME_RANGE).map(({ timeMs }) => timeMs);
}

test('clips heart rate to the workout, including both ends', () => {
  expect(listHeartRateTimes([99, 100, 200, 201])).toEqual([100, 200]);
});

test('sorts heart rate by time', () => {
  expect(listHeartRateTimes([150, 110])).toEqual([110, 150]);
});

test('rounds heart rate to whole beats per minute', () => {
  expect(normalizeHeartRate([{ timeMs: 150, bpm: 130.6 }], TIME_RANGE)[0].bpm).toBe(131);
});

test('drops route points with invalid coordinates', () => {
  const validPoint = { timeMs: 3, lat: 48.2, lon: 16.37 };

  const route = normalizeRoute([
    { timeMs: 1, lat: -180, lon: -180 },
    { timeMs: 2, lat: 0, lon: 0 },
    validPoint,
  ]);

  expect(route).toEqual([validPoint]);
});
