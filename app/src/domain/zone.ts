import { z } from 'zod';

import { calculateDistanceM, type Coordinates, METRES_PER_LATITUDE_DEGREE } from './geo';
import type { ItemKind } from './queue';
import { createWholeNumberSchema } from './wholeNumberInput';

export const ZONE_RADIUS_LIMITS_M = { min: 100, max: 2000 };

const MAX_NAME_LENGTH = 40;

export type Circle = Coordinates & { radiusM: number };

export type Zone = Circle & { id: string; name: string };

/** The waiting items that have a coordinate inside a zone. */
export type ZoneImpact = Record<ItemKind, number>;

export const zoneInputSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name, such as Home.')
    .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters.`),
  radiusM: createWholeNumberSchema(ZONE_RADIUS_LIMITS_M),
});

/** No point of the circle is further north or south of its centre than this. */
export function getLatitudeRadius(circle: Circle): number {
  return (circle.radiusM + 1) / METRES_PER_LATITUDE_DEGREE;
}

export function isInsideCircle(point: Coordinates, circle: Circle): boolean {
  // The latitude comparison spares the trigonometry for most points of a long route.
  return (
    Math.abs(point.lat - circle.lat) <= getLatitudeRadius(circle) &&
    calculateDistanceM(circle, point) <= circle.radiusM
  );
}

export function findZoneAt(point: Coordinates, zones: Zone[]): Zone | null {
  return zones.find((zone) => isInsideCircle(point, zone)) ?? null;
}
