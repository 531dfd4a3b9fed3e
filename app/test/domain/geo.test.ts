import { calculateDistanceM } from '../../src/domain/geo';

describe('calculateDistanceM', () => {
  test('measures one degree of the equator', () => {
    expect(calculateDistanceM({ lat: 0, lon: 1 }, { lat: 0, lon: 2 })).toBeCloseTo(111195.08, 1);
  });

  test('takes the short way across the 180th meridian', () => {
    const distanceM = calculateDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 });

    expect(distanceM).toBeCloseTo(111.2, 1);
  });
});
