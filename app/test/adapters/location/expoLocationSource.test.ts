import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { createExpoLocationSource } from '../../../src/adapters/location/expoLocationSource';
import { LOCATION_TASK_NAME } from '../../../src/adapters/location/locationTask';
import { buildLocation } from '../support/buildLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({}));

const library = jest.mocked(Location);
const source = createExpoLocationSource();

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test("starts updates with options that override the library's defaults and buffer nothing", async () => {
  await source.startUpdates(25);

  expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    distanceInterval: 25,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording your trips',
      notificationBody: expect.any(String),
      killServiceOnDestroy: false,
    },
  });
});

test('stops running updates', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await source.stopUpdates();

  expect(library.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});

test('does not stop a task that is not registered', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await source.stopUpdates();

  expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('combines both permissions and the state of location services', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  library.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await source.getAccess()).toEqual({
    permission: 'while_using',
    isPrecise: true,
    areServicesEnabled: false,
    isBlockedByFutureFix: false,
  });
});

test.each([
  ['android', 33, true, [['android.permission.POST_NOTIFICATIONS']]],
  ['android', 33, false, []],
  ['android', 32, true, []],
  ['ios', '26.0', true, []],
])('on %s %s with location granted %s also requests %j', async (os, version, granted, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  await source.requestForegroundPermission();

  expect(requestPermission.mock.calls).toEqual(expected);
});

test('reads the current fix at high accuracy without a settings dialog', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(buildLocation());

  await source.readCurrentFix();

  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});
