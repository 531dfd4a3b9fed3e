import {
  aggregateRecord,
  readRecord,
  readRecords,
  type RecordResult,
} from 'react-native-health-connect';

import { HOUR_MS } from '../../domain/time';
import type { SourceWorkout } from '../../domain/workout';
import { convertHealthConnectWorkout, type ExerciseSession } from './convertHealthConnectWorkout';

// A time filter matches a record by its start, and one heart-rate record holds many samples.
const HEART_RATE_LEAD_MS = HOUR_MS;

// The error code is the same as for a failed service, so only the message identifies this case.
const RECORD_NOT_FOUND_MESSAGE = 'No records';

async function readSession(sourceId: string): Promise<ExerciseSession | null> {
  try {
    return await readRecord('ExerciseSession', sourceId);
  } catch (error) {
    if (error instanceof Error && error.message === RECORD_NOT_FOUND_MESSAGE) {
      return null;
    }
    throw error;
  }
}

async function readHeartRateRecords(session: ExerciseSession) {
  const startTime = new Date(Date.parse(session.startTime) - HEART_RATE_LEAD_MS).toISOString();
  const records: RecordResult<'HeartRate'>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', {
      timeRangeFilter: { operator: 'between', startTime, endTime: session.endTime },
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A session holds no totals. The origin filter excludes what other apps measured meanwhile. */
function readTotal<Type extends 'Distance' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  { startTime, endTime, metadata }: ExerciseSession,
) {
  return aggregateRecord({
    recordType,
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: metadata?.dataOrigin === undefined ? [] : [metadata.dataOrigin],
  });
}

/** Reads only `grantedTypes`, because reading any other record type rejects. */
export async function readHealthConnectWorkout(
  sourceId: string,
  grantedTypes: Set<string>,
): Promise<SourceWorkout | null> {
  const session = await readSession(sourceId);
  if (session === null) {
    return null;
  }
  const [heartRateRecords, distance, energy] = await Promise.all([
    grantedTypes.has('HeartRate') ? readHeartRateRecords(session) : [],
    grantedTypes.has('Distance') ? readTotal('Distance', session) : null,
    grantedTypes.has('ActiveCaloriesBurned') ? readTotal('ActiveCaloriesBurned', session) : null,
  ]);
  return convertHealthConnectWorkout({ session, heartRateRecords, distance, energy });
}
