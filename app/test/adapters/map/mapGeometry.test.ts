import { calculateFittedRegion, splitAtAntimeridian } from '../../../src/adapters/map/mapGeometry';
import { METRES_PER_LATITUDE_DEGREE } from '../../../src/domain/geo';

function buildSegment(...coordinates: [number, number][]) {
  return coordinates.map(([lat, lon]) => ({ lat, lon, timeMs: 0 }));
}

describe('calculateFittedRegion', () => {
  test('is undefined when there is nothing to show', () => {
    expect(calculateFittedRegion({ segments: [[]], marker: null })).toBeUndefined();
  });

  test('surrounds all segments and the marker with a margin', () => {
    const segments = [buildSegment([48, 16]), buildSegment([49, 17])];

    expect(calculateFittedRegion({ segments, marker: { lat: 50, lon: 20 } })).toEqual({
      latitude: 49,
      longitude: 18,
      latitudeDelta: 2.8,
      longitudeDelta: 5.6,
    });
  });

  test('shows 400 m around a single point', () => {
    const region = calculateFittedRegion({ segments: [], marker: { lat: 48, lon: 16 } });

    expect(region.latitudeDelta * METRES_PER_LATITUDE_DEGREE).toBeCloseTo(400);
  });

  test('contains a whole circle, which spans twice the longitude at 60° north', () => {
    const circles = [{ lat: 60, lon: 10, radiusM: 2000 }];

    const region = calculateFittedRegion({ segments: [], circles });

    expect(region.latitudeDelta * METRES_PER_LATITUDE_DEGREE).toBeGreaterThan(4000);
    expect(region.longitudeDelta / region.latitudeDelta).toBeCloseTo(2);
  });

  test('spans the short way across the 180th meridian', () => {
    const region = calculateFittedRegion({ segments: [buildSegment([-17, 179], [-17, -177])] });

    expect(region).toMatchObject({ longitude: -179, longitudeDelta: 5.6 });
  });

  test('never exceeds the world', () => {
    const segments = [buildSegment([-70, 0], [89, 170], [0, -170])];

    expect(calculateFittedRegion({ segments })).toMatchObject({
      latitude: 0,
      latitudeDelta: 170,
      longitudeDelta: 359,
    });
  });
});

describe('splitAtAntimeridian', () => {
  test('keeps a segment that crosses the prime meridian whole', () => {
    const segment = buildSegment([51, -1], [51, 1]);

    expect(splitAtAntimeridian(segment)).toEqual([segment]);
  });

  test.each([1, -1])('ends both parts at the interpolated crossing, in direction %i', (sign) => {
    const [start, end] = buildSegment([10, sign * 179], [14, sign * -177]);

    expect(splitAtAntimeridian([start, end])).toEqual([
      [start, { lat: 11, lon: sign * 180 }],
      [{ lat: 11, lon: sign * -180 }, end],
    ]);
  });
});
