import * as HealthKit from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit/types';

import { createHealthKitSource } from '../../../src/adapters/health/healthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const source = createHealthKitSource();

function queuePage({ workoutCount = 0, deletionCount = 0, newAnchor = 'next' }): void {
  library.queryWorkoutSamplesWithAnchor.mockResolvedValueOnce({
    workouts: Array.from({ length: workoutCount }, (_, index) => ({ uuid: `workout-${index}` })),
    deletedSamples: Array.from({ length: deletionCount }, () => ({ uuid: 'deleted' })),
    newAnchor,
  });
}

function setWorkout(fields: object = {}) {
  const workout = {
    uuid: 'workout-0',
    workoutActivityType: WorkoutActivityType.cycling,
    startDate: new Date(1000),
    endDate: new Date(9000),
    getWorkoutRoutes: async () => [],
    ...fields,
  };
  library.queryWorkoutSamples.mockResolvedValue([workout]);
  return workout;
}

function buildRoute(...timesMs: number[]) {
  return {
    locations: timesMs.map((timeMs) => ({ date: new Date(timeMs), latitude: 48, longitude: 16 })),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.isProtectedDataAvailableAsync.mockResolvedValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.unnecessary,
  );
  library.queryQuantitySamples.mockResolvedValue([]);
});

describe('access', () => {
  test('is unavailable on a device without health data', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);

    expect(await source.getAccess()).toBe('unavailable');
  });

  test('is requested, never granted, after the user has answered', async () => {
    expect(await source.getAccess()).toBe('requested');
  });

  test('is requested for reading workouts, routes and heart rate only', async () => {
    await source.requestAccess();

    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKWorkoutRouteTypeIdentifier',
        'HKQuantityTypeIdentifierHeartRate',
      ],
    });
  });
});

describe.each([
  ['readChanges', () => source.readChanges({ anchor: null, sinceMs: 0 })],
  ['readWorkout', () => source.readWorkout('workout-0')],
])('%s', (_name, read) => {
  test('rejects before access was requested', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(
      AuthorizationRequestStatus.shouldRequest,
    );

    await expect(read()).rejects.toThrow('received "undetermined"');
  });

  test('rejects while the phone is locked', async () => {
    library.isProtectedDataAvailableAsync.mockResolvedValue(false);

    await expect(read()).rejects.toThrow('locked');
  });
});

describe('paging', () => {
  test('queries a page of 10 from the anchor, with the date filter', async () => {
    queuePage({});

    await source.readChanges({ anchor: 'saved', sinceMs: 5000 });

    expect(library.queryWorkoutSamplesWithAnchor).toHaveBeenCalledWith({
      anchor: 'saved',
      limit: 10,
      filter: { date: { startDate: new Date(5000) } },
    });
  });

  test('returns the ids and the new anchor', async () => {
    queuePage({ workoutCount: 1 });

    expect(await source.readChanges({ anchor: null, sinceMs: 0 })).toEqual({
      sourceIds: ['workout-0'],
      anchor: 'next',
      hasMore: false,
    });
  });

  test('has more after a page filled by workouts and deletions', async () => {
    queuePage({ workoutCount: 7, deletionCount: 3 });

    expect((await source.readChanges({ anchor: null, sinceMs: 0 })).hasMore).toBe(true);
  });

  test.each([null, 'saved'])('keeps the anchor %s when no workout is returned', async (anchor) => {
    queuePage({});

    expect((await source.readChanges({ anchor, sinceMs: 0 })).anchor).toBe(anchor);
  });

  test('continues past a page that holds only deletions', async () => {
    queuePage({ deletionCount: 10, newAnchor: 'after-deletions' });
    queuePage({ workoutCount: 1 });

    const changes = await source.readChanges({ anchor: null, sinceMs: 0 });

    expect(library.queryWorkoutSamplesWithAnchor.mock.lastCall[0].anchor).toBe('after-deletions');
    expect(changes.sourceIds).toEqual(['workout-0']);
  });
});

describe('a workout', () => {
  test('has its type, times and totals', async () => {
    setWorkout({ totalDistance: { quantity: 12400 }, totalEnergyBurned: { quantity: 410 } });

    expect(await source.readWorkout('workout-0')).toEqual({
      sourceId: 'workout-0',
      activityType: 'cycling',
      startMs: 1000,
      endMs: 9000,
      distanceM: 12400,
      energyKcal: 410,
      heartRate: [],
      route: [],
      isRouteConsentRequired: false,
    });
  });

  test('has null for missing totals', async () => {
    setWorkout();

    expect(await source.readWorkout('workout-0')).toMatchObject({
      distanceM: null,
      energyKcal: null,
    });
  });

  test('is null after its deletion', async () => {
    library.queryWorkoutSamples.mockResolvedValue([]);

    expect(await source.readWorkout('workout-0')).toBeNull();
  });

  test('joins all route segments in time order', async () => {
    setWorkout({ getWorkoutRoutes: async () => [buildRoute(5000, 6000), buildRoute(2000)] });

    const { route } = await source.readWorkout('workout-0');

    expect(route.map(({ timeMs }) => timeMs)).toEqual([2000, 5000, 6000]);
  });

  test('rejects when the route cannot be read', async () => {
    setWorkout({ getWorkoutRoutes: () => Promise.reject(new Error('Query failed')) });

    await expect(source.readWorkout('workout-0')).rejects.toThrow('Query failed');
  });

  test('queries all its associated heart rate in beats per minute', async () => {
    const workout = setWorkout();
    library.queryQuantitySamples.mockResolvedValue([{ startDate: new Date(2000), quantity: 131 }]);

    await source.readWorkout('workout-0');

    expect(library.queryQuantitySamples.mock.calls).toEqual([
      ['HKQuantityTypeIdentifierHeartRate', { filter: { workout }, limit: 0, unit: 'count/min' }],
    ]);
  });

  test('takes heart rate from its time range when none is associated', async () => {
    setWorkout();
    library.queryQuantitySamples.mockImplementation(async (_type, { filter }) =>
      filter.date ? [{ startDate: filter.date.endDate, quantity: 131 }] : [],
    );

    const { heartRate } = await source.readWorkout('workout-0');

    expect(heartRate).toEqual([{ timeMs: 9000, bpm: 131 }]);
  });
});
