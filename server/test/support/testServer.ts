import { after, beforeEach } from 'node:test';

import { encodeJson, type Payload } from '../../../contract/cli/sampleRequests.ts';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabases.ts';
import { DEV_TOKEN } from '../../dev/startDevServer.ts';
import { buildServer, type ServerOptions } from '../../src/buildServer.ts';
import { openDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { generateTestDatabaseName } from './testDatabaseName.ts';

export const AUTHORIZATION = { authorization: `Bearer ${DEV_TOKEN}` };

const TABLES = ['positions', 'workouts', 'workout_heart_rates', 'workout_route_points', 'photos'];

/** Creates a database without tables, which is dropped after the current test or test file. */
export async function createTestDatabase() {
  const databaseName = generateTestDatabaseName();
  const databaseUrl = await ensureDatabase(databaseName);
  const database = openDatabase(databaseUrl, 2);
  after(async () => {
    await database.close();
    await dropDatabase(databaseName);
  });
  async function countRows(table: string): Promise<number> {
    const [row] = await database.queryRows(`SELECT count(*)::integer FROM ${table}`);
    return row.count;
  }
  return {
    ...database,
    databaseUrl,
    countRows,
    countRowsByTable: async () =>
      Object.fromEntries(
        await Promise.all(TABLES.map(async (name) => [name, await countRows(name)])),
      ),
    deleteAllRows: () => database.queryRows(TABLES.map((name) => `DELETE FROM ${name}`).join(';')),
  };
}

/** Creates a migrated database for a test file. Each test starts with empty tables. */
export async function setUpDatabase() {
  const database = await createTestDatabase();
  await migrateDatabase(database.databaseUrl);
  beforeEach(() => database.deleteAllRows());
  return database;
}

export function createClient(url: string) {
  async function sendRequest(path: string, init: RequestInit) {
    const headers = { ...AUTHORIZATION, ...init.headers };
    const response = await fetch(url + path, { ...init, headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const message = response.ok ? undefined : JSON.parse(text).message;
    return { status: response.status, headers: response.headers, bytes, text, message };
  }
  const post = (path: string, payload: Partial<Payload> | RequestInit) =>
    sendRequest(path, { method: 'POST', ...payload });
  return {
    url,
    post,
    get: (path: string, headers = {}) => sendRequest(path, { headers }),
    postPositions: (positions: unknown[]) => post('/positions', encodeJson({ positions })),
    postWorkout: (workout: unknown) => post('/workouts', encodeJson(workout)),
  };
}

/** Serves on loopback until the current test or test file ends, and returns a client. */
export async function startTestServer(databaseUrl: string, options: Partial<ServerOptions> = {}) {
  const server = await buildServer({ databaseUrl, apiToken: DEV_TOKEN, ...options });
  after(async () => {
    server.server.closeAllConnections();
    await server.close();
  });
  return createClient(await server.listen({ host: '127.0.0.1', port: 0 }));
}
