import {
  type Coordinates,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '../../src/domain/geo';

/** Vienna. Generated tracks and the fake phone start here. */
export const ORIGIN: Coordinates = { lat: 48.2012, lon: 16.3691 };

/** `bearingDegrees` is clockwise from north. Exact along a meridian, and close for short steps. */
export function offsetCoordinates(
  from: Coordinates,
  distanceM: number,
  bearingDegrees = 0,
): Coordinates {
  const bearingRadians = bearingDegrees * RADIANS_PER_DEGREE;
  const distanceDegrees = distanceM / METRES_PER_LATITUDE_DEGREE;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const lon = from.lon + (distanceDegrees * Math.sin(bearingRadians)) / longitudeScale;
  return {
    lat: from.lat + distanceDegrees * Math.cos(bearingRadians),
    lon: unwrapLongitude(lon, 0),
  };
}
