import { convertHealthConnectWorkout } from '../../../src/adapters/health/convertHealthConnectWorkout';
import {
  buildHeartRateRecord,
  buildSession,
  ROUTE_LOCATION,
  ROUTE_POINT,
  SESSION_ORIGIN,
} from '../support/healthConnectRecords';

function convertRecords(records: object) {
  const defaults = { session: buildSession(), heartRateRecords: [], distance: null, energy: null };
  return convertHealthConnectWorkout({ ...defaults, ...records });
}

test('converts a session with its route and totals', () => {
  const workout = convertRecords({
    session: buildSession('ride', { exerciseRoute: { type: 'DATA', route: [ROUTE_LOCATION] } }),
    distance: { DISTANCE: { inMeters: 12400 }, dataOrigins: [SESSION_ORIGIN] },
    energy: { ACTIVE_CALORIES_TOTAL: { inKilocalories: 410 }, dataOrigins: [SESSION_ORIGIN] },
  });

  expect(workout).toEqual({
    sourceId: 'ride',
    activityType: 'cycling',
    startMs: Date.UTC(2026, 4, 2, 8),
    endMs: Date.UTC(2026, 4, 2, 9),
    distanceM: 12400,
    energyKcal: 410,
    heartRate: [],
    route: [ROUTE_POINT],
    isRouteConsentRequired: false,
  });
});

test('converts a total without data origins to null instead of 0', () => {
  const workout = convertRecords({
    distance: { DISTANCE: { inMeters: 0 }, dataOrigins: [] },
    energy: { ACTIVE_CALORIES_TOTAL: { inKilocalories: 0 }, dataOrigins: [] },
  });

  expect(workout).toMatchObject({ distanceM: null, energyKcal: null });
});

test('recognizes the string that marks a route as needing consent', () => {
  const session = buildSession('ride', { exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } });

  expect(convertRecords({ session }).isRouteConsentRequired).toBe(true);
});

test('prefers the heart rate of the app that saved the session', () => {
  const heartRateRecords = [
    buildHeartRateRecord(90, 'org.example.ring'),
    buildHeartRateRecord(131),
  ];

  expect(convertRecords({ heartRateRecords }).heartRate).toMatchObject([{ bpm: 131 }]);
});

test("uses another app's heart rate when the session's app saved none", () => {
  const heartRateRecords = [buildHeartRateRecord(90, 'org.example.ring')];

  expect(convertRecords({ heartRateRecords }).heartRate).toMatchObject([{ bpm: 90 }]);
});
