import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import pg from 'pg';

import { SAMPLE_JPEG } from '../../contract/cli/sampleRequests.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { createTestDatabase, startTestServer } from './support/testServer.ts';

function readFixture(fileName: string): string {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

/** Uses a connection of its own, because a dump clears the session's `search_path`. */
async function restoreDump(databaseUrl: string, sql: string): Promise<void> {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  await connection.query(sql).finally(() => connection.end());
}

test('applies each migration once when several servers start together', async () => {
  const { databaseUrl, countRows } = await createTestDatabase();

  await Promise.all([databaseUrl, databaseUrl, databaseUrl].map(migrateDatabase));

  const migrationFileNames = readdirSync(new URL('../migrations', import.meta.url));
  assert.equal(await countRows('migrations'), migrationFileNames.length);
});

test('opens a populated dump of schema version 1 whole', async () => {
  const { databaseUrl } = await createTestDatabase();
  await restoreDump(databaseUrl, readFixture('schemaVersion1.sql'));

  await migrateDatabase(databaseUrl);

  const client = await startTestServer(databaseUrl);
  const document = JSON.parse((await client.get('/export.geojson')).text);
  assert.deepEqual(document, JSON.parse(readFixture('schemaVersion1.json')));
  const photo = await client.get(`/${document.features.at(-1).properties.href}`);
  assert.deepEqual(photo.bytes, SAMPLE_JPEG);
});
