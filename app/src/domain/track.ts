import { isTripGap } from '@trip-recorder/contract';
import simplify from 'simplify-js';

import { calculateDistanceM, RADIANS_PER_DEGREE, type TrackPoint, unwrapLongitude } from './geo';
import { SECOND_MS } from './time';

/** A slower step between two positions includes a stop and does not count as moving time. */
const MIN_MOVING_SPEED_MPS = 0.4;

/** A simplified line stays within 1/1000 of its own extent of the original. */
const SIMPLIFICATION_RESOLUTION = 1000;

export type Track = {
  /** Simplified for drawing, one per trip. The figures come from all points. */
  segments: TrackPoint[][];
  distanceM: number;
  movingMs: number;
  pointCount: number;
};

export const EMPTY_TRACK: Track = { segments: [], distanceM: 0, movingMs: 0, pointCount: 0 };

/** Keeps the first and the last point. */
export function simplifyLine(points: TrackPoint[]): TrackPoint[] {
  const [origin] = points;
  if (origin === undefined) {
    return [];
  }
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const projected = points.map((point) => ({
    x: (unwrapLongitude(point.lon, origin.lon) - origin.lon) * longitudeScale,
    y: point.lat - origin.lat,
    point,
  }));
  const extent = projected.reduce((max, { x, y }) => Math.max(max, Math.abs(x), Math.abs(y)), 0);
  // simplify-js returns a subset of the objects that it is given, which its types do not express.
  const kept = simplify(projected, extent / SIMPLIFICATION_RESOLUTION) as typeof projected;
  return kept.map(({ point }) => point);
}

/** Returns `track` extended by later points, so that a long track can be built in short steps. */
export function extendTrack(track: Track, points: TrackPoint[]): Track {
  let { distanceM, movingMs } = track;
  let previous = track.segments.at(-1)?.at(-1);
  const continuation: TrackPoint[] = [];
  const newTrips: TrackPoint[][] = [];

  for (const point of points) {
    if (previous === undefined || isTripGap(previous.timeMs, point.timeMs)) {
      newTrips.push([]);
    } else {
      const stepM = calculateDistanceM(previous, point);
      const stepMs = point.timeMs - previous.timeMs;
      distanceM += stepM;
      movingMs += stepM >= (stepMs / SECOND_MS) * MIN_MOVING_SPEED_MPS ? stepMs : 0;
    }
    (newTrips.at(-1) ?? continuation).push(point);
    previous = point;
  }

  const lastIndex = track.segments.length - 1;
  const existingSegments = track.segments.map((segment, index) =>
    index === lastIndex ? segment.concat(simplifyLine(continuation)) : segment,
  );
  return {
    segments: [...existingSegments, ...newTrips.map(simplifyLine)],
    distanceM,
    movingMs,
    pointCount: track.pointCount + points.length,
  };
}
