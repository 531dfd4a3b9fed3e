import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationSource } from '../../ports/locationSource';
import { convertLocationPermissions, convertLocationToFix } from './convertLocation';
import { isBlockedByFutureFix, LOCATION_TASK_NAME } from './locationTask';

const NOTIFICATION_PERMISSION_MIN_API_LEVEL = 33;

// The `deferredUpdates*` options stay unset: they buffer fixes in memory, where a crash loses them.
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  // The default, Balanced, is accurate to 100 m, which is the limit for storing a fix.
  accuracy: Location.Accuracy.High,
  // The native default is true, although the types say false. Paused updates may never resume.
  pausesUpdatesAutomatically: false,
  // Without the indicator, iOS may suspend an app that sets a distance filter.
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your trips',
    notificationBody: 'Positions go only to your server. Open the app to pause.',
    killServiceOnDestroy: false,
  },
};

/** A refusal only hides the recording notification; recording continues. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_MIN_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export function createExpoLocationSource(): LocationSource {
  return {
    async getAccess() {
      const [foreground, background, areServicesEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        ...convertLocationPermissions(foreground, background.granted),
        areServicesEnabled,
        isBlockedByFutureFix: isBlockedByFutureFix(),
      };
    },

    async requestForegroundPermission() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) {
        await requestNotificationPermission();
      }
    },

    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },

    startUpdates: (distanceIntervalM) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        distanceInterval: distanceIntervalM,
      }),

    async stopUpdates() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },

    async readCurrentFix() {
      const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // That dialog asks the user to share location data with Google.
        mayShowUserSettingsDialog: false,
      });
      return convertLocationToFix(location, Platform.OS);
    },
  };
}
