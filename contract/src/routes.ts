import { z } from 'zod';

import { MAX_POSITIONS_PER_BATCH } from './limits.ts';

export const ROUTE_PATHS = {
  positions: '/positions',
  workouts: '/workouts',
  photos: '/photos',
} as const;

/**
 * A server that does not implement the connection test answers its zero-length body with one of
 * these. The app treats them as "reachable, token accepted".
 */
export const TOLERATED_CONNECTION_TEST_STATUSES = [400, 411, 415, 422];

const MIN_TIME_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** PostgreSQL refuses an offset of 16 hours or more, and a very long fraction. */
const STORABLE_TIME_PATTERN = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/;

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

function isStorableTimestamp(text: string): boolean {
  const timeMs = Date.parse(text);
  return (
    timeMs >= MIN_TIME_MS &&
    timeMs <= MAX_TIME_MS &&
    !text.startsWith('0000') &&
    STORABLE_TIME_PATTERN.test(text)
  );
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(
    isStorableTimestamp,
    'expected a year from 0001 to 9999, an offset under 16 hours and at most 9 fractional digits',
  );

export const idSchema = z.guid();
const textSchema = z
  .string()
  .min(1)
  .max(255)
  .refine(
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'expected text without NUL characters or unpaired surrogates',
  );
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

/** Zod reports every invalid element, and a body can hold enough of them to exhaust memory. */
function createSampleArraySchema<Sample extends z.ZodType>(sampleSchema: Sample) {
  return z.preprocess((input) => {
    if (!Array.isArray(input)) {
      return input;
    }
    const invalidIndex = input.findIndex((sample) => !z.validate(sampleSchema, sample));
    return invalidIndex === -1 ? input : input.slice(0, invalidIndex + 1);
  }, z.array(sampleSchema));
}

export const positionSchema = z.object({
  id: idSchema,
  recordedAt: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().nonnegative(),
  altitudeM: z.number().nullable(),
  speedMps: z.number().nonnegative().nullable(),
});

export const positionsBodySchema = z.object({
  // One position past the limit is enough to refuse the batch without validating the rest.
  positions: z.preprocess(
    (input) => (Array.isArray(input) ? input.slice(0, MAX_POSITIONS_PER_BATCH + 1) : input),
    z.array(positionSchema).max(MAX_POSITIONS_PER_BATCH),
  ),
});

export const workoutBodySchema = z
  .object({
    id: idSchema,
    sourceId: textSchema,
    activityType: textSchema,
    start: timestampSchema,
    end: timestampSchema,
    distanceM: z.number().nonnegative().nullable(),
    energyKcal: z.number().nonnegative().nullable(),
    heartRate: createSampleArraySchema(
      z.object({ t: timestampSchema, bpm: z.int32().nonnegative() }),
    ),
    route: createSampleArraySchema(
      z.object({ t: timestampSchema, lat: latitudeSchema, lon: longitudeSchema }),
    ),
  })
  .refine(({ start, end }) => Date.parse(start) <= Date.parse(end), {
    path: ['end'],
    message: 'expected a time at or after start',
  });

export const photoMetaSchema = z
  .object({
    id: idSchema,
    takenAt: timestampSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  })
  .refine(({ lat, lon }) => (lat === null) === (lon === null), {
    path: ['lon'],
    message: 'expected lat and lon to be both numbers or both null',
  });

export type PositionsBody = z.infer<typeof positionsBodySchema>;
export type WorkoutBody = z.infer<typeof workoutBodySchema>;
export type PhotoMeta = z.infer<typeof photoMetaSchema>;
