import Storage from 'expo-sqlite/kv-store';
import * as HealthConnect from 'react-native-health-connect';

import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createHealthConnectSource } from '../../../src/adapters/health/healthConnectSource';
import {
  buildHeartRateRecord,
  buildSession,
  ROUTE_LOCATION,
  ROUTE_POINT,
  SESSION_ORIGIN,
} from '../support/healthConnectRecords';

jest.mock('react-native-health-connect');
jest.mock('expo-sqlite/kv-store', () => jest.requireActual('../support/kvStoreMock'));

const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;

const library = jest.mocked(HealthConnect);
const lifecycle = createFakeAppLifecycle();
const source = createHealthConnectSource(lifecycle);

function grantTypes(...recordTypes: string[]): void {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  Storage.clearSync();
  lifecycle.setActive(true);
  library.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  library.readRecord.mockResolvedValue(buildSession());
  grantTypes('ExerciseSession');
});

describe('access', () => {
  test('is unavailable without a usable Health Connect', async () => {
    library.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

    expect(await source.getAccess()).toBe('unavailable');
  });

  test('is granted when sessions can be read', async () => {
    expect(await source.getAccess()).toBe('granted');
  });

  test('is undetermined before the first request', async () => {
    grantTypes();

    expect(await source.getAccess()).toBe('undetermined');
  });

  test('is denied after a request that did not grant sessions', async () => {
    grantTypes('HeartRate');

    await source.requestAccess();

    expect(await source.getAccess()).toBe('denied');
  });

  test('is requested for reading only, and never for ExerciseRoute', async () => {
    await source.requestAccess();

    expect(library.requestPermission).toHaveBeenCalledWith(
      [
        'ExerciseSession',
        'HeartRate',
        'Distance',
        'ActiveCaloriesBurned',
        'ReadHealthDataHistory',
      ].map((recordType) => ({ accessType: 'read', recordType })),
    );
  });
});

describe('a read', () => {
  test('initializes the library first', async () => {
    await source.readWorkout('session-1');

    expect(library.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      library.getGrantedPermissions.mock.invocationCallOrder[0],
    );
  });

  test('rejects in the background', async () => {
    lifecycle.setActive(false);

    await expect(source.readChanges({ anchor: null, sinceMs: 0 })).rejects.toThrow('foreground');
  });

  test('rejects when the app left the foreground meanwhile', async () => {
    library.readRecord.mockImplementation(async () => {
      lifecycle.setActive(false);
      throw new Error('No records');
    });

    await expect(source.readWorkout('session-1')).rejects.toThrow('foreground');
  });
});

describe('readWorkout', () => {
  test('resolves to null for a deleted session', async () => {
    library.readRecord.mockRejectedValue(new Error('No records'));

    expect(await source.readWorkout('session-1')).toBeNull();
  });

  test('rejects on any other failure', async () => {
    library.readRecord.mockRejectedValue(new Error('Rate limit exceeded'));

    await expect(source.readWorkout('session-1')).rejects.toThrow('Rate limit exceeded');
  });

  test('reads no record type that was not granted', async () => {
    await source.readWorkout('session-1');

    expect(library.readRecords).not.toHaveBeenCalled();
    expect(library.aggregateRecord).not.toHaveBeenCalled();
  });

  test('reads every page of heart rate', async () => {
    grantTypes('ExerciseSession', 'HeartRate');
    library.readRecords.mockImplementation(async (_type, { pageToken }) =>
      pageToken === 'page-2'
        ? { records: [buildHeartRateRecord(140)], pageToken: null }
        : { records: [buildHeartRateRecord(130)], pageToken: 'page-2' },
    );

    const { heartRate } = await source.readWorkout('session-1');

    expect(heartRate).toMatchObject([{ bpm: 130 }, { bpm: 140 }]);
  });

  test("sums distance over the session's time range and origin", async () => {
    grantTypes('ExerciseSession', 'Distance');
    const { startTime, endTime } = buildSession();

    await source.readWorkout('session-1');

    expect(library.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Distance',
      timeRangeFilter: { operator: 'between', startTime, endTime },
      dataOriginFilter: [SESSION_ORIGIN],
    });
  });
});

describe('requestRoute', () => {
  test('resolves to the route after consent', async () => {
    library.requestExerciseRoute.mockResolvedValue([ROUTE_LOCATION]);

    expect(await source.requestRoute('session-1')).toEqual([ROUTE_POINT]);
  });

  test('resolves to null on refusal', async () => {
    library.requestExerciseRoute.mockRejectedValue(
      new Error('Request to access exercise route denied'),
    );

    expect(await source.requestRoute('session-1')).toBeNull();
  });

  test('rejects on any other failure', async () => {
    library.requestExerciseRoute.mockRejectedValue(new Error('Service unavailable'));

    await expect(source.requestRoute('session-1')).rejects.toThrow('Service unavailable');
  });
});
