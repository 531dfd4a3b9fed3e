import { z } from 'zod';

import { MAX_POSITIONS_PER_BATCH } from './limits.ts';

export const ROUTE_PATHS = {
  positions: '/positions',
  workouts: '/workouts',
  photos: '/photos',
} as const;

const idSchema = z.guid();
const timestampSchema = z.iso.datetime({ offset: true });
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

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
  positions: z.array(positionSchema).max(MAX_POSITIONS_PER_BATCH),
});

export const workoutBodySchema = z.object({
  id: idSchema,
  sourceId: z.string().min(1).max(255),
  activityType: z.string().min(1).max(255),
  start: timestampSchema,
  end: timestampSchema,
  distanceM: z.number().nonnegative().nullable(),
  energyKcal: z.number().nonnegative().nullable(),
  heartRate: z.array(z.object({ t: timestampSchema, bpm: z.int32().nonnegative() })),
  route: z.array(z.object({ t: timestampSchema, lat: latitudeSchema, lon: longitudeSchema })),
});

export const photoMetaSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
});

export type PositionsBody = z.infer<typeof positionsBodySchema>;
export type WorkoutBody = z.infer<typeof workoutBodySchema>;
export type PhotoMeta = z.infer<typeof photoMetaSchema>;
