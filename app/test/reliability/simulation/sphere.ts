import type { Coordinates } from '../../../src/domain/geo';
import type { Circle } from '../../../src/domain/zone';

const EARTH_RADIUS_M = 6371008.8;

function convertToUnitVector({ lat, lon }: Coordinates): [number, number, number] {
  const latRadians = (lat * Math.PI) / 180;
  const lonRadians = (lon * Math.PI) / 180;
  const parallelRadius = Math.cos(latRadians);
  return [
    parallelRadius * Math.cos(lonRadians),
    parallelRadius * Math.sin(lonRadians),
    Math.sin(latRadians),
  ];
}

/** Derived from the chord between two unit vectors, so it shares no code with the app. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const [fromX, fromY, fromZ] = convertToUnitVector(from);
  const [toX, toY, toZ] = convertToUnitVector(to);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.hypot(toX - fromX, toY - fromY, toZ - fromZ) / 2);
}

/** A positive `marginM` enlarges each circle. */
export function isInsideAnyCircle(point: Coordinates, circles: Circle[], marginM = 0): boolean {
  return circles.some((circle) => measureDistanceM(point, circle) <= circle.radiusM + marginM);
}
