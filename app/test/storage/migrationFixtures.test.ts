import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqlJsStorage } from '../../dev/node/sqlJsStorage';
import { pairServer } from '../../dev/seeding/seedData';
import { sendNow } from '../../src/services/sendNow';
import { SCHEMA_VERSION } from '../../src/storage/migrateDatabase';
import { createTestApp } from '../support/createTestApp';
import { readRows } from '../support/queueState';

const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

/** Each schema version has a file in `fixtures/` with the same items, in every table. */
function readFixture(version: number): Uint8Array {
  return readFileSync(path.join(__dirname, `fixtures/schema-${version}.sqlite`));
}

function openFixture(version: number) {
  return createTestApp({ isPaired: false, databaseBytes: readFixture(version) });
}

async function readAllTables(database) {
  const tables = await database.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.queryRows(`SELECT * FROM ${name}`, []);
  }
  return rowsByTable;
}

function readSchema({ context }) {
  return context.database.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe.each(SCHEMA_VERSIONS)('a database of schema version %d', (version) => {
  test('opens with every stored value', async () => {
    const unmigrated = await createSqlJsStorage(readFixture(version)).openConnection();
    const storedRows = await readAllTables(unmigrated);

    const app = await openFixture(version);

    expect(await readAllTables(app.context.database)).toMatchObject(storedRows);
  });

  test('has the schema of a fresh install', async () => {
    const freshApp = await createTestApp({ isPaired: false });

    expect(await readSchema(await openFixture(version))).toEqual(await readSchema(freshApp));
  });

  test('shows its settings, zones and offers', async () => {
    const app = await openFixture(version);

    expect(await app.loadStatus()).toMatchObject({
      settings: { mode: 'manual', distanceThresholdM: 80, serverUrl: 'https://trips.example.org' },
      zones: [{ name: 'Café “Home”', radiusM: 300 }],
      lastFix: { lat: 48.2057271 },
      workoutsNeedingRouteConsent: [{ averageBpm: 127 }],
    });
  });

  test('delivers its waiting items', async () => {
    const app = await openFixture(version);
    const [, waitingPhoto] = await readRows(app, 'photos');
    app.device.photoFiles.files.set(waitingPhoto.file_name, new Uint8Array(1));
    await pairServer(app, app.server.url);

    const report = await sendNow(app.context);

    expect(report).toMatchObject({ sentCounts: { positions: 4, workouts: 1, photos: 1 } });
  });
});
