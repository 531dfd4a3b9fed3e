import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { CONNECTION_TIMEOUT_MS } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations in one transaction. A concurrent caller waits for the first. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // The runner also throws every error that it logs, and the caller reports it.
    log: () => {},
  });
}
