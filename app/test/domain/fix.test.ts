import { decideFixStorage, roundFix, selectUsableFixes } from '../../src/domain/fix';
import { calculateDistanceM } from '../../src/domain/geo';
import { buildFix, NOW_MS, ORIGIN } from '../support/builders';

describe('selectUsableFixes', () => {
  test('keeps a fix whose accuracy is exactly 100 m', () => {
    expect(selectUsableFixes([buildFix({ accuracyM: 100 })], NOW_MS)).toHaveLength(1);
  });

  test.each([
    ['an accuracy worse than 100 m', { accuracyM: 100.1 }],
    ['a missing accuracy', { accuracyM: null }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['an accuracy of NaN', { accuracyM: NaN }],
    ['a latitude out of range', { lat: 90.1 }],
    ['a longitude out of range', { lon: -180.1 }],
    ['a latitude of NaN', { lat: NaN }],
    ['coordinates of exactly 0, 0', { lat: 0, lon: 0 }],
  ])('drops a fix with %s', (_description, fields) => {
    expect(selectUsableFixes([buildFix(fields)], NOW_MS)).toEqual([]);
  });

  test('sorts a delivery by time', () => {
    const fixes = [3000, 1000, 2000].map((timeMs) => buildFix({ timeMs }));

    expect(selectUsableFixes(fixes, NOW_MS).map((fix) => fix.timeMs)).toEqual([1000, 2000, 3000]);
  });

  test.each([NaN, 1e18])('replaces a timeMs of %d with the current time', (timeMs) => {
    expect(selectUsableFixes([buildFix({ timeMs })], NOW_MS)).toMatchObject([{ timeMs: NOW_MS }]);
  });
});

describe('decideFixStorage', () => {
  const fix = buildFix({ distanceFromOriginM: 60 });

  test('makes the first fix the reference', () => {
    expect(decideFixStorage(fix, null, 50, [])).toEqual({ kind: 'set_reference' });
  });

  test('stores a fix at exactly the threshold', () => {
    const thresholdM = calculateDistanceM(ORIGIN, fix);

    expect(decideFixStorage(fix, ORIGIN, thresholdM, [])).toEqual({ kind: 'store' });
  });

  test('drops a fix below the threshold', () => {
    expect(decideFixStorage(fix, ORIGIN, 61, [])).toMatchObject({ reason: 'below_threshold' });
  });

  test('drops a fix inside a private zone', () => {
    const zone = { id: 'zone', name: 'Home', ...ORIGIN, radiusM: 100 };

    expect(decideFixStorage(fix, ORIGIN, 50, [zone])).toMatchObject({ reason: 'private_zone' });
  });
});

describe('roundFix', () => {
  test('rounds degrees to 7 decimals and other values to 1', () => {
    const fix = { timeMs: 1, lat: 48.123456789, lon: -16.987654321 };

    expect(roundFix({ ...fix, accuracyM: 4.26, altitudeM: -3.14, speedMps: 1.449 })).toEqual({
      timeMs: 1,
      lat: 48.1234568,
      lon: -16.9876543,
      accuracyM: 4.3,
      altitudeM: -3.1,
      speedMps: 1.4,
    });
  });

  test('turns a negative speed into null', () => {
    expect(roundFix(buildFix({ speedMps: -1 })).speedMps).toBeNull();
  });
});
