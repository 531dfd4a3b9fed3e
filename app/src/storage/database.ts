import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '../ports/sqlConnection';

/** What repositories need. Both a `Database` and an open transaction provide it. */
export interface SqlExecutor {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface Database extends SqlExecutor {
  /** Blocks all other calls until it ends, so `work` must use `transaction` and no network. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Serializes all use of one connection, so that no statement joins another caller's transaction.
 * `onChange` is called after each committed write.
 */
export function createDatabase(connection: SqlConnection, onChange: () => void): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    queryRows: (sql, parameters = []) => connection.queryRows(sql, parameters),
    execute: (sql, parameters = []) => connection.execute(sql, parameters),
  };

  return {
    queryRows: (sql, parameters) => mutex.runExclusive(() => executor.queryRows(sql, parameters)),
    async execute(sql, parameters) {
      const changedRowCount = await mutex.runExclusive(() => executor.execute(sql, parameters));
      if (changedRowCount > 0) {
        onChange();
      }
      return changedRowCount;
    },
    async runTransaction(work) {
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () => work(executor)),
      );
      onChange();
      return result;
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function queryFirstRow<Row>(
  database: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await database.queryRows<Row>(sql, parameters);
  return row ?? null;
}

/** For a query that the schema guarantees a row for. */
export async function queryRequiredRow<Row>(
  database: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const row = await queryFirstRow<Row>(database, sql, parameters);
  if (row === null) {
    throw new Error(`Expected one row, received none for: ${sql}`);
  }
  return row;
}
