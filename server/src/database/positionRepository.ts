import type { PositionsBody } from '@trip-recorder/contract';

import type { Queryable } from './database.ts';

/** Stores the batch in one statement, so it commits whole. A known id keeps its first version. */
export async function insertPositions(
  database: Queryable,
  positions: PositionsBody['positions'],
): Promise<void> {
  // ORDER BY makes concurrent batches that share ids lock them in one order, without deadlock.
  await database.queryRows(
    `INSERT INTO positions (id, recorded_at, lat, lon, accuracy_m, altitude_m, speed_mps)
     SELECT * FROM unnest(
       $1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[],
       $5::float8[], $6::float8[], $7::float8[]
     ) AS batch (id)
     ORDER BY id
     ON CONFLICT (id) DO NOTHING`,
    [
      positions.map((position) => position.id),
      positions.map((position) => position.recordedAt),
      positions.map((position) => position.lat),
      positions.map((position) => position.lon),
      positions.map((position) => position.accuracyM),
      positions.map((position) => position.altitudeM),
      positions.map((position) => position.speedMps),
    ],
  );
}
