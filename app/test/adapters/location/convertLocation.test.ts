import {
  convertLocationPermissions,
  convertLocationToFix,
} from '../../../src/adapters/location/convertLocation';
import { buildLocation } from '../support/buildLocation';

describe('convertLocationToFix', () => {
  test('converts a complete reading and rounds its time', () => {
    expect(convertLocationToFix(buildLocation({}, 1000.6), 'ios')).toEqual({
      timeMs: 1001,
      lat: 48.2,
      lon: 16.37,
      accuracyM: 8,
      altitudeM: 190,
      speedMps: 1.4,
    });
  });

  test.each([
    ['ios', { speed: -1 }, { speedMps: null }],
    ['ios', { speed: 0 }, { speedMps: 0 }],
    ['ios', { accuracy: -1 }, { accuracyM: null }],
    ['ios', { altitude: 0, altitudeAccuracy: -1 }, { altitudeM: null }],
    ['ios', { altitude: -20 }, { altitudeM: -20 }],
    ['android', { speed: 0 }, { speedMps: null }],
    ['android', { accuracy: 0 }, { accuracyM: null }],
    ['android', { altitude: 0, altitudeAccuracy: 0 }, { altitudeM: null }],
    ['android', { altitude: 0, altitudeAccuracy: 3 }, { altitudeM: 0 }],
    ['android', { altitude: 190, altitudeAccuracy: 0 }, { altitudeM: 190 }],
  ] as const)('on %s converts %j to %j', (platform, coords, expected) => {
    expect(convertLocationToFix(buildLocation(coords), platform)).toMatchObject(expected);
  });
});

describe('convertLocationPermissions', () => {
  const granted = { granted: true, status: 'granted' };

  test.each([
    [{ granted: false, status: 'undetermined' }, false, 'undetermined'],
    [{ granted: false, status: 'denied' }, false, 'denied'],
    [granted, false, 'while_using'],
    [granted, true, 'always'],
  ])('converts %j with background access %s to %s', (foreground, isBackgroundGranted, expected) => {
    expect(convertLocationPermissions(foreground, isBackgroundGranted).permission).toBe(expected);
  });

  test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('converts %j to isPrecise %s', (details, expected) => {
    expect(convertLocationPermissions({ ...granted, ...details }, true).isPrecise).toBe(expected);
  });
});
