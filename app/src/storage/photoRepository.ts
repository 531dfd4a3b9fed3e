import type { Coordinates } from '../domain/geo';
import type { Photo, QueueFields } from '../domain/queue';
import { queryFirstRow, type SqlExecutor } from './database';
import { ID_IN_LIST, IS_WAITING, QUEUE_COLUMNS } from './queueRepository';

const SELECT_PHOTOS = `SELECT ${QUEUE_COLUMNS}, asset_key AS assetKey, taken_at_ms AS takenAtMs,
  lat, lon, file_name AS fileName, width_px AS widthPx, height_px AS heightPx,
  byte_count AS byteCount
  FROM photos`;

const NEWEST_FIRST = 'ORDER BY rowid DESC';

export async function insertPhoto(
  database: SqlExecutor,
  id: string,
  photo: Omit<Photo, keyof QueueFields>,
  queuedAtMs: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO photos (id, queued_at_ms, asset_key, taken_at_ms, lat, lon, file_name,
       width_px, height_px, byte_count)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      queuedAtMs,
      photo.assetKey,
      photo.takenAtMs,
      photo.lat,
      photo.lon,
      photo.fileName,
      photo.widthPx,
      photo.heightPx,
      photo.byteCount,
    ],
  );
}

export function findPhoto(database: SqlExecutor, id: string): Promise<Photo | null> {
  return queryFirstRow(database, `${SELECT_PHOTOS} WHERE id = ?`, [id]);
}

/** Most recently picked first. */
export function listWaitingPhotos(database: SqlExecutor, limit: number): Promise<Photo[]> {
  return database.queryRows(`${SELECT_PHOTOS} WHERE ${IS_WAITING} ${NEWEST_FIRST} LIMIT ?`, [
    limit,
  ]);
}

/** Most recently picked first. */
export function listSentPhotos(database: SqlExecutor, limit: number): Promise<Photo[]> {
  return database.queryRows(`${SELECT_PHOTOS} WHERE state = 'sent' ${NEWEST_FIRST} LIMIT ?`, [
    limit,
  ]);
}

export async function listPhotoFileNames(database: SqlExecutor): Promise<string[]> {
  const rows = await database.queryRows<{ file_name: string }>('SELECT file_name FROM photos');
  return rows.map((row) => row.file_name);
}

export function listWaitingPhotoCoordinates(
  database: SqlExecutor,
): Promise<(Coordinates & { id: string })[]> {
  return database.queryRows(
    `SELECT id, lat, lon FROM photos WHERE ${IS_WAITING} AND lat IS NOT NULL`,
  );
}

export async function clearPhotoCoordinates(database: SqlExecutor, ids: string[]): Promise<void> {
  await database.execute(`UPDATE photos SET lat = NULL, lon = NULL WHERE ${ID_IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}
