import type { LocationObject } from 'expo-location';

export function buildLocation(
  coords: Partial<LocationObject['coords']> = {},
  timestamp = Date.now(),
): LocationObject {
  return {
    timestamp,
    coords: {
      latitude: 48.2,
      longitude: 16.37,
      accuracy: 8,
      altitude: 190,
      altitudeAccuracy: 4,
      heading: 90,
      speed: 1.4,
      ...coords,
    },
  };
}
