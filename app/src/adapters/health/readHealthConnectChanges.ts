import { getChanges, readRecords } from 'react-native-health-connect';

import type { WorkoutChanges } from '../../ports/healthSource';
import { getSessionId } from './convertHealthConnectWorkout';
import { WORKOUT_PAGE_SIZE } from './workoutSamples';

/** A page token is valid only with the time range of the request that returned it. */
type Backfill = { sinceMs: number; pageToken?: string };

/**
 * A changes token covers only what is written after its creation, so a backfill first pages
 * through the existing sessions. `backfill` is null once that has finished.
 */
type Anchor = { changesToken: string; backfill: Backfill | null };

function encodeAnchor(anchor: Anchor): string {
  return JSON.stringify(anchor);
}

async function readBackfillPage(changesToken: string, backfill: Backfill): Promise<WorkoutChanges> {
  const { records, pageToken } = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'after', startTime: new Date(backfill.sinceMs).toISOString() },
    pageSize: WORKOUT_PAGE_SIZE,
    pageToken: backfill.pageToken,
  });
  return {
    sourceIds: records.map(getSessionId),
    // The last page's token is null or an empty string, depending on the Android version.
    anchor: encodeAnchor({ changesToken, backfill: pageToken ? { ...backfill, pageToken } : null }),
    // The last page is followed by the changes made during the backfill.
    hasMore: true,
  };
}

/** Obtains the token first, so that no session is written between the backfill and the token. */
async function startBackfill(sinceMs: number): Promise<WorkoutChanges> {
  const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  return readBackfillPage(nextChangesToken, { sinceMs });
}

async function readChangesPage(changesToken: string, sinceMs: number): Promise<WorkoutChanges> {
  const changes = await getChanges({ changesToken });
  if (changes.changesTokenExpired) {
    return startBackfill(sinceMs);
  }
  return {
    sourceIds: changes.upsertionChanges.flatMap(({ record }) =>
      'exerciseType' in record && Date.parse(record.endTime) >= sinceMs ? getSessionId(record) : [],
    ),
    anchor: encodeAnchor({ changesToken: changes.nextChangesToken, backfill: null }),
    hasMore: changes.hasMore,
  };
}

export function readHealthConnectChanges(
  anchor: string | null,
  sinceMs: number,
): Promise<WorkoutChanges> {
  if (anchor === null) {
    return startBackfill(sinceMs);
  }
  const { changesToken, backfill } = JSON.parse(anchor) as Anchor;
  return backfill === null
    ? readChangesPage(changesToken, sinceMs)
    : readBackfillPage(changesToken, backfill);
}
