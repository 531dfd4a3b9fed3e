import { generateTrack } from '../../dev/generators/generateTrack';
import { MINUTE_MS } from '../../src/domain/time';
import { EMPTY_TRACK, extendTrack, simplifyLine } from '../../src/domain/track';
import { buildFix, NOW_MS } from '../support/builders';

function buildPoints(...steps: [distanceFromOriginM: number, timeMs: number][]) {
  return steps.map(([distanceFromOriginM, timeMs]) => buildFix({ distanceFromOriginM, timeMs }));
}

test('starts a new segment after a gap of exactly 15 minutes', () => {
  const track = extendTrack(EMPTY_TRACK, buildPoints([0, 0], [100, 15 * MINUTE_MS]));

  expect(track.segments).toHaveLength(2);
});

test('continues the segment after a gap just below 15 minutes', () => {
  const track = extendTrack(EMPTY_TRACK, buildPoints([0, 0], [100, 15 * MINUTE_MS - 1]));

  expect(track.segments).toHaveLength(1);
});

test('leaves the gap between trips out of the distance', () => {
  const points = buildPoints([0, 0], [100, MINUTE_MS], [9000, 60 * MINUTE_MS]);

  expect(extendTrack(EMPTY_TRACK, points).distanceM).toBeCloseTo(100);
});

test('leaves a stop out of the moving time', () => {
  const points = buildPoints([0, 0], [100, MINUTE_MS], [150, 11 * MINUTE_MS]);

  expect(extendTrack(EMPTY_TRACK, points).movingMs).toBe(MINUTE_MS);
});

test('gives the same figures when a track is built in two steps', () => {
  const points = generateTrack({ endMs: NOW_MS, fixCount: 200 });
  const { distanceM, movingMs } = extendTrack(EMPTY_TRACK, points);

  const track = extendTrack(extendTrack(EMPTY_TRACK, points.slice(0, 77)), points.slice(77));

  expect(track).toMatchObject({ distanceM, movingMs, pointCount: 200 });
});

test('simplifies a straight line across the 180th meridian to its two ends', () => {
  const points = [179.8, 179.9, -180, -179.9].map((lon) => ({ lat: 10, lon, timeMs: 0 }));

  expect(simplifyLine(points).map((point) => point.lon)).toEqual([179.8, -179.9]);
});
