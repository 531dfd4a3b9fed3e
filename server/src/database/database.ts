import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5_000;

/** Shorter than the app's request timeout, so that the app receives the 503. */
const QUERY_TIMEOUT_MS = 25_000;

/** SQLSTATE classes: connection, authorization, missing database, resources, shutdown. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

export class DatabaseUnavailableError extends Error {}

export interface Queryable {
  queryRows<Row extends pg.QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  commit(): Promise<void>;
  /** Must always be called. Rolls the transaction back unless it was committed. */
  release(): void;
}

export interface Database extends Queryable {
  beginTransaction(mode?: 'READ WRITE' | 'ISOLATION LEVEL REPEATABLE READ'): Promise<Transaction>;
  close(): Promise<void>;
}

/** The messages of failed statements can quote stored values, so only their SQLSTATE is kept. */
function throwDatabaseError(error: Error): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')) {
    throw new Error(`PostgreSQL rejected a statement with SQLSTATE ${error.code}`);
  }
  throw new DatabaseUnavailableError(`PostgreSQL is unavailable: ${error.message}`);
}

function createQueryable(connection: pg.Pool | pg.PoolClient): Queryable {
  return {
    queryRows: (sql, parameters) =>
      connection.query(sql, parameters).then((result) => result.rows, throwDatabaseError),
  };
}

/** An unhandled `error` event would end the process. The next query reports the failure instead. */
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string, maxConnectionCount: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...createQueryable(pool),
    async beginTransaction(mode = 'READ WRITE') {
      const client = await pool.connect().catch(throwDatabaseError);
      const { queryRows } = createQueryable(client);
      let isCommitted = false;
      // Destroying the connection rolls back even when a ROLLBACK statement could not be sent.
      const release = () => client.release(!isCommitted);
      try {
        await queryRows(`BEGIN ${mode}`);
      } catch (error) {
        release();
        throw error;
      }
      return {
        queryRows,
        release,
        async commit() {
          await queryRows('COMMIT');
          isCommitted = true;
        },
      };
    },
    close: () => pool.end(),
  };
}

/** Rejects with `DatabaseUnavailableError` when PostgreSQL does not answer. */
export async function checkDatabase(database: Queryable): Promise<void> {
  await database.queryRows('SELECT 1');
}
