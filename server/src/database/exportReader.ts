import { isTripGap } from '@trip-recorder/contract';
import type pg from 'pg';

import type { TimeRange } from '../export/timeRange.ts';
import type { Queryable } from './database.ts';

const PAGE_ROW_COUNT = 500;

/** A route point shows the latest heart-rate sample that is at most this old. */
const MAX_HEART_RATE_AGE = '30 seconds';

/** Rows in pages of limited size. No page is empty. */
export type Pages<Row> = AsyncIterable<Row[]>;

export type TrackPoint = {
  time: string;
  lat: number;
  lon: number;
  altitudeM?: number | null;
  bpm?: number | null;
};
export type Trip = { start: string; end: string; pointCount: number };
export type Workout = Trip & {
  id: string;
  activityType: string;
  distanceM: number | null;
  energyKcal: number | null;
};
export type Photo = { id: string; takenAt: string | null; lat: number | null; lon: number | null };

export type ExportReader = ReturnType<typeof createExportReader>;

/** Returns the SQL for `column` as an ISO 8601 string in UTC, without a zero fraction. */
function buildTimeSql(column: string): string {
  const text = `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return `replace(${text}, '.000', '')`;
}

/** Returns the SQL condition that `column` is within the bounds `$1` and `$2`, each nullable. */
function buildRangeSql(column: string): string {
  return `($1::timestamptz IS NULL OR ${column} >= $1) AND ($2::timestamptz IS NULL OR ${column} <= $2)`;
}

const POSITION_TIMES_SQL = `
  SELECT ${buildTimeSql('recorded_at')} AS time
  FROM positions WHERE ${buildRangeSql('recorded_at')} ORDER BY recorded_at`;

const POSITIONS_SQL = `
  SELECT ${buildTimeSql('recorded_at')} AS time, lat, lon, altitude_m AS "altitudeM"
  FROM positions WHERE ${buildRangeSql('recorded_at')} ORDER BY recorded_at, id`;

const WORKOUTS_SQL = `
  SELECT id, activity_type AS "activityType",
    ${buildTimeSql('started_at')} AS start, ${buildTimeSql('ended_at')} AS "end",
    distance_m AS "distanceM", energy_kcal AS "energyKcal",
    (SELECT count(*)::integer FROM workout_route_points WHERE workout_id = id) AS "pointCount"
  FROM workouts WHERE ${buildRangeSql('started_at')} ORDER BY started_at, id`;

const ROUTE_SQL = `
  SELECT ${buildTimeSql('recorded_at')} AS time, lat, lon, (
    SELECT bpm FROM workout_heart_rates AS sample
    WHERE sample.workout_id = point.workout_id
      AND sample.recorded_at
        BETWEEN point.recorded_at - interval '${MAX_HEART_RATE_AGE}' AND point.recorded_at
    ORDER BY sample.recorded_at DESC, sample.sample_index DESC LIMIT 1
  ) AS bpm
  FROM workout_route_points AS point WHERE workout_id = $1 ORDER BY recorded_at, sample_index`;

const HEART_RATE_SQL = `
  SELECT ${buildTimeSql('recorded_at')} AS t, bpm
  FROM workout_heart_rates WHERE workout_id = $1 ORDER BY recorded_at, sample_index`;

const PHOTOS_SQL = `
  SELECT id, ${buildTimeSql('taken_at')} AS "takenAt", lat, lon
  FROM photos WHERE ${buildRangeSql('taken_at')} ORDER BY taken_at, id`;

async function* flattenPages<Row>(pages: Pages<Row>): AsyncIterable<Row> {
  for await (const rows of pages) {
    yield* rows;
  }
}

async function* groupIntoTrips(pages: Pages<{ time: string }>): AsyncIterable<Trip> {
  let trip: Trip | undefined;
  for await (const { time } of flattenPages(pages)) {
    if (trip !== undefined && isTripGap(Date.parse(trip.end), Date.parse(time))) {
      yield trip;
      trip = undefined;
    }
    trip ??= { start: time, end: time, pointCount: 0 };
    trip.end = time;
    trip.pointCount += 1;
  }
  if (trip !== undefined) {
    yield trip;
  }
}

/** Reads everything in `range` in time order, through cursors of `transaction`. */
export function createExportReader(transaction: Queryable, range: TimeRange) {
  const bounds = [range.from ?? null, range.to ?? null];
  let cursorCount = 0;

  // SQL cursors can be nested on one connection, which pg-cursor does not allow.
  async function* readPages<Row extends pg.QueryResultRow>(
    sql: string,
    parameters: unknown[],
  ): Pages<Row> {
    cursorCount += 1;
    const cursorName = `export_${cursorCount}`;
    await transaction.queryRows(`DECLARE ${cursorName} NO SCROLL CURSOR FOR ${sql}`, parameters);
    let rowCount: number;
    do {
      const rows = await transaction.queryRows<Row>(`FETCH ${PAGE_ROW_COUNT} FROM ${cursorName}`);
      rowCount = rows.length;
      if (rowCount > 0) {
        // pg's array stays reachable until a major garbage collection. Moving the rows out of it
        // lets minor collections free them.
        yield rows.splice(0);
      }
    } while (rowCount === PAGE_ROW_COUNT);
    await transaction.queryRows(`CLOSE ${cursorName}`);
  }

  return {
    readTrips: () => groupIntoTrips(readPages(POSITION_TIMES_SQL, bounds)),
    readTripPoints: (trip: Trip) => readPages<TrackPoint>(POSITIONS_SQL, [trip.start, trip.end]),
    readWorkouts: () => flattenPages(readPages<Workout>(WORKOUTS_SQL, bounds)),
    readRoute: ({ id }: Workout) => readPages<TrackPoint>(ROUTE_SQL, [id]),
    readHeartRate: ({ id }: Workout) => readPages<{ t: string; bpm: number }>(HEART_RATE_SQL, [id]),
    readPhotos: () => flattenPages(readPages<Photo>(PHOTOS_SQL, bounds)),
  };
}
