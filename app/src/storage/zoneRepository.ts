import type { Zone } from '../domain/zone';
import type { SqlExecutor } from './database';

export function listZones(database: SqlExecutor): Promise<Zone[]> {
  return database.queryRows(
    'SELECT id, name, lat, lon, radius_m AS radiusM FROM zones ORDER BY name COLLATE NOCASE, id',
  );
}

export async function upsertZone(database: SqlExecutor, zone: Zone): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO zones (id, name, lat, lon, radius_m) VALUES (?, ?, ?, ?, ?)',
    [zone.id, zone.name, zone.lat, zone.lon, zone.radiusM],
  );
}

export async function deleteZone(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM zones WHERE id = ?', [id]);
}
