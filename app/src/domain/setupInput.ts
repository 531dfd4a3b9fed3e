import { serverUrlSchema, tokenSchema } from '@trip-recorder/contract';
import { z } from 'zod';

import { extraHeadersSchema } from './extraHeaders';
import { createWholeNumberSchema } from './wholeNumberInput';

export const DISTANCE_THRESHOLD_LIMITS_M = { min: 10, max: 1000 };
export const WORKOUT_LOOKBACK_LIMITS_DAYS = { min: 1, max: 365 };

/** Validates the server part of the Setup form, and pairing links. */
export const serverInputSchema = z.object({
  serverUrl: serverUrlSchema,
  token: tokenSchema,
  extraHeaders: extraHeadersSchema,
});

export const preferencesInputSchema = z.object({
  distanceThresholdM: createWholeNumberSchema(DISTANCE_THRESHOLD_LIMITS_M),
  isWorkoutSyncEnabled: z.boolean(),
  workoutLookbackDays: createWholeNumberSchema(WORKOUT_LOOKBACK_LIMITS_DAYS),
});

export type ServerConfig = z.output<typeof serverInputSchema>;

/** Plain http is valid only for local addresses, and the user is warned before it is used. */
export function isUnencryptedUrl(serverUrl: string): boolean {
  return serverUrl.startsWith('http://');
}
