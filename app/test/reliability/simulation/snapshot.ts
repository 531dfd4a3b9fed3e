import type { ItemKind, ItemState } from '../../../src/domain/queue';
import type { Mode } from '../../../src/domain/settings';
import type { Zone } from '../../../src/domain/zone';
import type { SqlConnection } from '../../../src/ports/sqlConnection';

export type ItemRow = {
  id: string;
  kind: ItemKind;
  state: ItemState;
  /** The fix's time, the workout's `sourceId` or the photo's `assetId`. */
  sourceKey: number | string;
  lastError: string | null;
  /** Positions only. */
  lat: number;
  lon: number;
  /** Workouts only. */
  heartRateCount?: number;
  routeCount?: number;
  routeAvailability?: string;
};

/** The committed content of the phone's database. */
export type Snapshot = {
  mode: Mode;
  serverUrl: string | null;
  items: Map<string, ItemRow>;
  zones: Zone[];
};

export const EMPTY_SNAPSHOT: Snapshot = {
  mode: 'auto',
  serverUrl: null,
  items: new Map(),
  zones: [],
};

function buildItemsSql(kind: ItemKind, fields: string): string {
  return `(SELECT json_group_array(json_object(
    'kind', '${kind}', 'id', id, 'state', state, 'lastError', last_error, ${fields})) FROM ${kind})`;
}

function buildSampleCountSql(series: string): string {
  return `(SELECT total(json_array_length(samples_json)) FROM workout_samples
    WHERE workout_id = id AND series = '${series}')`;
}

const WORKOUT_FIELDS = `'sourceKey', source_id, 'routeAvailability', route_availability,
  'heartRateCount', ${buildSampleCountSql('heartRate')},
  'routeCount', ${buildSampleCountSql('route')}`;

const SNAPSHOT_QUERY = `SELECT mode, server_url AS serverUrl,
  ${buildItemsSql('positions', "'sourceKey', recorded_at_ms, 'lat', lat, 'lon', lon")} AS positions,
  ${buildItemsSql('workouts', WORKOUT_FIELDS)} AS workouts,
  ${buildItemsSql('photos', "'sourceKey', asset_key")} AS photos,
  (SELECT json_group_array(json_object(
    'id', id, 'name', name, 'lat', lat, 'lon', lon, 'radiusM', radius_m)) FROM zones) AS zones
  FROM settings`;

/** Reads the tables directly, so that a fault in a repository cannot hide itself. */
async function readSnapshot(connection: SqlConnection): Promise<Snapshot> {
  const [row] = await connection.queryRows<Record<string, string>>(SNAPSHOT_QUERY, []);
  const items: ItemRow[] = [row.positions, row.workouts, row.photos].flatMap((json) =>
    JSON.parse(json),
  );
  return {
    mode: row.mode as Mode,
    serverUrl: row.serverUrl,
    items: new Map(items.map((item) => [item.id, item])),
    zones: JSON.parse(row.zones),
  };
}

/** Calls `onCommit` after each transaction, and after each write outside a transaction. */
export function observeCommits(
  connection: SqlConnection,
  onCommit: (snapshot: Snapshot) => void,
): SqlConnection {
  let isInTransaction = false;
  return {
    ...connection,
    async execute(sql, parameters) {
      const rowCount = await connection.execute(sql, parameters);
      if (rowCount > 0 && !isInTransaction) {
        onCommit(await readSnapshot(connection));
      }
      return rowCount;
    },
    async executeScript(sql) {
      await connection.executeScript(sql);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
        isInTransaction = sql.startsWith('BEGIN');
      }
      if (sql === 'COMMIT') {
        onCommit(await readSnapshot(connection));
      }
    },
  };
}

export function listItems(snapshot: Snapshot, predicate: (item: ItemRow) => boolean): ItemRow[] {
  return [...snapshot.items.values()].filter(predicate);
}
