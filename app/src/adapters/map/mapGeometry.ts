import type { LatLng, Region } from 'react-native-maps';

import {
  type Coordinates,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '../../domain/geo';
import type { Circle } from '../../domain/zone';
import type { TrackMapProps } from '../../ports/trackMap';

const PADDING_FACTOR = 1.4;
const MIN_SPAN_DEGREES = 400 / METRES_PER_LATITUDE_DEGREE;

// MapKit throws on a region that exceeds the world, and Google Maps reads 360° as 0°.
const MAX_LATITUDE = 85;
const MAX_LONGITUDE_SPAN = 359;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function listCircleCorners({ lat, lon, radiusM }: Circle): Coordinates[] {
  const latOffset = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lonOffset = latOffset / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    { lat: lat - latOffset, lon: lon - lonOffset },
    { lat: lat + latOffset, lon: lon + lonOffset },
  ];
}

function calculatePaddedRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns the region that shows everything, or undefined when there is nothing to show. */
export function calculateFittedRegion({
  segments,
  marker,
  circles = [],
}: Pick<TrackMapProps, 'segments' | 'marker' | 'circles'>): Region | undefined {
  const points = [...segments.flat(), ...circles.flatMap(listCircleCorners)].concat(marker ?? []);
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    return undefined;
  }
  const latitudes = calculatePaddedRange(points.map(({ lat }) => lat));
  const longitudes = calculatePaddedRange(
    points.map(({ lon }) => unwrapLongitude(lon, firstPoint.lon)),
  );
  const latitudeDelta = Math.min(latitudes.span, 2 * MAX_LATITUDE);
  const maxCenterLatitude = MAX_LATITUDE - latitudeDelta / 2;
  return {
    latitude: Math.max(-maxCenterLatitude, Math.min(maxCenterLatitude, latitudes.center)),
    longitude: unwrapLongitude(longitudes.center, 0),
    latitudeDelta,
    longitudeDelta: Math.min(longitudes.span, MAX_LONGITUDE_SPAN),
  };
}

/** Cuts a segment where it crosses ±180°, so that no line is drawn across the whole map. */
export function splitAtAntimeridian(segment: Coordinates[]): Coordinates[][] {
  let line: Coordinates[] = [];
  const lines = [line];
  for (const point of segment) {
    const previous = line.at(-1);
    if (previous !== undefined && Math.abs(point.lon - previous.lon) > 180) {
      const edgeLon = Math.sign(previous.lon) * 180;
      const lonDistance = unwrapLongitude(point.lon, previous.lon) - previous.lon;
      const fraction = lonDistance === 0 ? 0 : (edgeLon - previous.lon) / lonDistance;
      const edgeLat = previous.lat + (point.lat - previous.lat) * fraction;
      line.push({ lat: edgeLat, lon: edgeLon });
      line = [{ lat: edgeLat, lon: -edgeLon }];
      lines.push(line);
    }
    line.push(point);
  }
  return lines;
}
