import simplify from 'simplify-js';

import {
  type Coordinates,
  METRES_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '../../domain/geo';

export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** `center` is in world units; `scale` is pixels per world unit. */
export type Viewport = Size & { center: Point; scale: number };

/** Mercator diverges at the poles. */
const MAX_LATITUDE = 89;
/** Keeps a single point or a short track from filling the map. */
const MIN_FITTED_SPAN_M = 250;
const SIMPLIFY_TOLERANCE_PX = 0.6;

/** Mercator. One world unit is one degree of longitude, and `y` grows southwards like a screen's. */
export function projectCoordinates({ lat, lon }: Coordinates, referenceLon: number): Point {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: unwrapLongitude(lon, referenceLon),
    y: -Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
  };
}

export function convertWorldYToLatitude(y: number): number {
  return Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getMetresPerWorldUnit(y: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(convertWorldYToLatitude(y) * RADIANS_PER_DEGREE);
}

/** Unwraps each longitude against the previous one, so that a track can cross ±180°. */
export function projectSegments(segments: Coordinates[][]): Point[][] {
  let previousX: number | null = null;
  return segments.map((segment) =>
    segment.map((coordinates) => {
      const point = projectCoordinates(coordinates, previousX ?? coordinates.lon);
      previousX = point.x;
      return point;
    }),
  );
}

/** `worldPoints` must not be empty. `paddingPx` stays free on every side. */
export function fitViewport(worldPoints: Point[], size: Size, paddingPx: number): Viewport {
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of worldPoints) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const minSpan = MIN_FITTED_SPAN_M / getMetresPerWorldUnit(center.y);
  const scale = Math.min(
    Math.max(1, size.width - 2 * paddingPx) / Math.max(maxX - minX, minSpan),
    Math.max(1, size.height - 2 * paddingPx) / Math.max(maxY - minY, minSpan),
  );
  return { ...size, center, scale };
}

export function convertToScreen(worldPoint: Point, viewport: Viewport): Point {
  return {
    x: (worldPoint.x - viewport.center.x) * viewport.scale + viewport.width / 2,
    y: (worldPoint.y - viewport.center.y) * viewport.scale + viewport.height / 2,
  };
}

export function convertToWorld(screenPoint: Point, viewport: Viewport): Point {
  return {
    x: (screenPoint.x - viewport.width / 2) / viewport.scale + viewport.center.x,
    y: (screenPoint.y - viewport.height / 2) / viewport.scale + viewport.center.y,
  };
}

/** Moves the content by `offsetPx`. */
export function panViewport(viewport: Viewport, offsetPx: Point): Viewport {
  const screenCenter = { x: viewport.width / 2 - offsetPx.x, y: viewport.height / 2 - offsetPx.y };
  return { ...viewport, center: convertToWorld(screenCenter, viewport) };
}

/** Changes the scale while the content under `focusPx` stays in position. */
export function zoomViewport(viewport: Viewport, scale: number, focusPx: Point): Viewport {
  const zoomed = { ...viewport, scale };
  const movedFocus = convertToScreen(convertToWorld(focusPx, viewport), zoomed);
  return panViewport(zoomed, { x: focusPx.x - movedFocus.x, y: focusPx.y - movedFocus.y });
}

/** Drops the points that move the line by less than a pixel at `scale`. */
export function simplifyForScale(worldPoints: Point[], scale: number): Point[] {
  return simplify(worldPoints, SIMPLIFY_TOLERANCE_PX / scale);
}

export function buildPathData(screenPoints: Point[]): string {
  return screenPoints
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
