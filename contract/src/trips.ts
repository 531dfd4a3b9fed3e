/** A position recorded at least this long after the previous one starts a new trip. */
export const TRIP_GAP_MS = 15 * 60 * 1000;

export function isTripGap(previousTimeMs: number, timeMs: number): boolean {
  return timeMs - previousTimeMs >= TRIP_GAP_MS;
}
