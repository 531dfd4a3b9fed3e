const EARTH_RADIUS_M = 6371008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export type Coordinates = { lat: number; lon: number };

export type TrackPoint = Coordinates & { timeMs: number };

/** Haversine distance. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Receivers and cameras report exactly 0, 0 when they have no location. */
export function isValidCoordinates({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !(lat === 0 && lon === 0);
}

/** Rounds to 7 decimals, about 1 cm. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}

/** Shifts `lon` by whole turns to within 180° of `referenceLon`, for tracks that cross ±180°. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
