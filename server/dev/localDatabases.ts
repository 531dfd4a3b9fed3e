import { userInfo } from 'node:os';

import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from '../src/database/database.ts';
import { describeError } from '../src/describeError.ts';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432';
const DUPLICATE_DATABASE_SQLSTATE = '42P04';

/** Takes only the address and credentials from DATABASE_URL, so its database is never touched. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `PostgreSQL is unreachable at ${client.host}:${client.port} (${describeError(error)}). ` +
        'Start it, or set DATABASE_URL.',
    );
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  try {
    await runMaintenanceStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_SQLSTATE)) {
      throw error;
    }
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
