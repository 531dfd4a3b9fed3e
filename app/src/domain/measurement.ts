export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Rounds to 1 decimal; a value that is not finite becomes null. */
export function normalizeMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) ? roundToTenth(value) : null;
}

/** For speed, distance and energy, where a negative value means unknown. */
export function normalizeMagnitude(value: number | null): number | null {
  return value !== null && value >= 0 ? normalizeMeasurement(value) : null;
}
