export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MIN_WIRE_TIME_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_WIRE_TIME_MS = Date.parse('9999-12-31T23:59:59Z');

/** Both ends are inclusive. */
export type TimeRange = { startMs: number; endMs: number };

export const ALL_TIME: TimeRange = { startMs: MIN_WIRE_TIME_MS, endMs: MAX_WIRE_TIME_MS };

/** True when the contract's four-digit year can express `timeMs`. */
export function isWireTime(timeMs: number): boolean {
  return timeMs >= MIN_WIRE_TIME_MS && timeMs <= MAX_WIRE_TIME_MS;
}

/** UTC in whole seconds, such as `2024-05-02T08:14:03Z`. */
export function formatWireTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}
