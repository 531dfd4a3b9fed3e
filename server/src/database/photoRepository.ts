import type { PhotoMeta } from '@trip-recorder/contract';

import type { Queryable } from './database.ts';

/** A known id keeps its first version. */
export async function insertPhoto(
  database: Queryable,
  meta: PhotoMeta,
  jpeg: Buffer,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO photos (id, taken_at, lat, lon, jpeg) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [meta.id, meta.takenAt, meta.lat, meta.lon, jpeg],
  );
}

export async function findPhotoJpeg(database: Queryable, id: string): Promise<Buffer | null> {
  const [row] = await database.queryRows<{ jpeg: Buffer }>(
    'SELECT jpeg FROM photos WHERE id = $1',
    [id],
  );
  return row?.jpeg ?? null;
}
