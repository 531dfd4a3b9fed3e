export type SqlValue = string | number | null;

/** One SQLite connection. `storage/database.ts` serializes the calls and adds transactions. */
export interface SqlConnection {
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Runs one statement and resolves to the number of rows that it changed. */
  execute(sql: string, parameters: SqlValue[]): Promise<number>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
