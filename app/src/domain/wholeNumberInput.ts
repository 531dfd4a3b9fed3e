import { z } from 'zod';

export type NumberLimits = { min: number; max: number };

/** Digits with optional thousands separators, a zero fraction and a unit: `1,000`, `50.0 m`. */
const WHOLE_NUMBER_PATTERN = /^(\d{1,3}(?:[,.'\s]\d{3})+|\d+)(?:[.,]0{1,2})?\s*(?:m|days?)?$/i;

/** Returns null when `text` is not a whole number. */
export function parseWholeNumber(text: string): number | null {
  const digits = WHOLE_NUMBER_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

export function createWholeNumberSchema({ min, max }: NumberLimits) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number(message).min(min, message).max(max, message));
}
