import type { LocationObject, LocationPermissionResponse } from 'expo-location';
import type { PlatformOSType } from 'react-native';

import type { Fix } from '../../domain/fix';
import type { LocationAccess } from '../../domain/permissions';

/** iOS marks an unknown reading with a negative value, Android with 0. */
export function convertLocationToFix(
  { coords, timestamp }: LocationObject,
  platform: PlatformOSType,
): Fix {
  const isKnown = (value: number | null) =>
    value !== null && (platform === 'android' ? value > 0 : value >= 0);
  // An altitude can be negative, so iOS marks an unknown one in altitudeAccuracy. Some Android
  // providers report an altitude without its accuracy.
  const isAltitudeKnown =
    isKnown(coords.altitudeAccuracy) || (platform === 'android' && coords.altitude !== 0);
  return {
    timeMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isKnown(coords.accuracy) ? coords.accuracy : null,
    altitudeM: isAltitudeKnown ? coords.altitude : null,
    speedMps: isKnown(coords.speed) ? coords.speed : null,
  };
}

export function convertLocationPermissions(
  foreground: LocationPermissionResponse,
  isBackgroundGranted: boolean,
): Pick<LocationAccess, 'permission' | 'isPrecise'> {
  const isPrecise =
    foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
  if (foreground.granted) {
    return { permission: isBackgroundGranted ? 'always' : 'while_using', isPrecise };
  }
  return { permission: foreground.status === 'denied' ? 'denied' : 'undetermined', isPrecise };
}
