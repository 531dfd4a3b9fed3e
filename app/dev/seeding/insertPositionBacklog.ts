import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { generateTrack } from '../generators/generateTrack';
import type { SimulatedApp } from './simulatedApp';

const TRIP_INTERVAL_MS = 12 * HOUR_MS;
const TRIP_LENGTHS = [168, 310, 94, 422, 236, 270];
const POSITIONS_PER_CYCLE = TRIP_LENGTHS.reduce((total, length) => total + length);
const CYCLE_DURATION_MS = TRIP_LENGTHS.length * TRIP_INTERVAL_MS;

/** Returns `[ageMs, lat, lon, accuracyM, altitudeM, speedMps]` rows, newest first. */
function generateCycleRows(): number[][] {
  return TRIP_LENGTHS.flatMap((fixCount, index) =>
    generateTrack({
      endMs: -index * TRIP_INTERVAL_MS,
      fixCount,
      bearingDegrees: 55 + 67 * index,
      seed: index + 1,
    }).reverse(),
  ).map((fix) => [
    -fix.timeMs,
    Number(fix.lat.toFixed(7)),
    Number(fix.lon.toFixed(7)),
    fix.accuracyM,
    Math.round(fix.altitudeM ?? 0),
    Number(fix.speedMps?.toFixed(1)),
  ]);
}

/**
 * Inserts pending positions with one statement, as two trips a day up to a minute ago. It repeats
 * a few generated trips, because recording 200,000 fixes through the services takes minutes.
 */
export async function insertPositionBacklog(
  { context }: SimulatedApp,
  positionCount: number,
): Promise<void> {
  await context.database.execute(
    `WITH RECURSIVE
       cycles(cycle_index) AS (
         SELECT (CAST(?1 AS INTEGER) - 1) / ${POSITIONS_PER_CYCLE}
         UNION ALL SELECT cycle_index - 1 FROM cycles WHERE cycle_index > 0
       ),
       points AS MATERIALIZED (
         SELECT key AS point_index, value ->> 0 AS age_ms, value ->> 1 AS lat, value ->> 2 AS lon,
           value ->> 3 AS accuracy_m, value ->> 4 AS altitude_m, value ->> 5 AS speed_mps
         FROM json_each(?3) ORDER BY key DESC
       ),
       backlog AS (
         SELECT CAST(?2 AS INTEGER) - cycle_index * ${CYCLE_DURATION_MS} - age_ms AS time_ms, *
         FROM cycles CROSS JOIN points
         WHERE cycle_index * ${POSITIONS_PER_CYCLE} + point_index < ?1
       )
     INSERT INTO positions
       (id, queued_at_ms, recorded_at_ms, lat, lon, accuracy_m, altitude_m, speed_mps)
     SELECT printf('%08x-%04x-7000-8000-%012x', time_ms >> 16, time_ms & 0xffff, point_index),
       time_ms, time_ms, lat, lon, accuracy_m, altitude_m, speed_mps
     FROM backlog`,
    [positionCount, context.clock.getNowMs() - MINUTE_MS, JSON.stringify(generateCycleRows())],
  );
}
