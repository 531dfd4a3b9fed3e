import type { SqlConnection } from '../ports/sqlConnection';
import { runInTransaction } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';

/** Append only: a released migration has already run on users' phones. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version is ${version}, expected at most ${SCHEMA_VERSION}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Resolves to 0 for a new database. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Configures the connection and applies the missing migrations, each in one transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(version);
  }
  await connection.executeScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
  `);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) {
      await runInTransaction(connection, () =>
        connection.executeScript(`${migration}; PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
