import { timestampSchema } from '@trip-recorder/contract';
import { z } from 'zod';

/** Inclusive bounds as ISO 8601 timestamps. An absent bound is unlimited. */
export type TimeRange = { from?: string; to?: string };

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const BOUND_MESSAGE = 'expected a date (2024-05-02) or a time with a zone (2024-05-02T08:00:00Z)';

function createBoundSchema(timeOfDay: string) {
  return (
    z
      .string(BOUND_MESSAGE)
      .trim()
      // An unescaped "+" of an offset arrives as a space.
      .transform((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
      .transform((text) => (DATE_PATTERN.test(text) ? `${text}T${timeOfDay}Z` : text))
      .refine((text) => timestampSchema.safeParse(text).success, BOUND_MESSAGE)
      .optional()
  );
}

/** Strict, because a misspelled bound would otherwise export everything. */
export const timeRangeSchema = z
  .strictObject({ from: createBoundSchema('00:00:00'), to: createBoundSchema('23:59:59.999') })
  .refine(({ from, to }) => !from || !to || Date.parse(from) <= Date.parse(to), {
    path: ['to'],
    message: 'expected a time at or after from',
  });
