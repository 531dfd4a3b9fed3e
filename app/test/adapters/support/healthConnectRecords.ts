import { ExerciseType } from 'react-native-health-connect';

export const SESSION_ORIGIN = 'org.example.bike';

/** The native module's output for one session, whose route type is a string. */
export function buildSession(id = 'session-1', fields: object = {}) {
  return {
    metadata: { id, dataOrigin: SESSION_ORIGIN },
    exerciseType: ExerciseType.BIKING,
    startTime: '2026-05-02T08:00:00Z',
    endTime: '2026-05-02T09:00:00Z',
    exerciseRoute: { type: 'NO_DATA', route: [] },
    ...fields,
  };
}

export function buildHeartRateRecord(beatsPerMinute: number, dataOrigin = SESSION_ORIGIN) {
  return { metadata: { dataOrigin }, samples: [{ time: '2026-05-02T08:30:00Z', beatsPerMinute }] };
}

export const ROUTE_LOCATION = { time: '2026-05-02T08:10:00Z', latitude: 48.2, longitude: 16.37 };

export const ROUTE_POINT = { timeMs: Date.parse(ROUTE_LOCATION.time), lat: 48.2, lon: 16.37 };
