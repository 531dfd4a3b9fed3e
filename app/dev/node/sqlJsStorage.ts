import initSqlJs, { type Database, type SqlJsStatic, type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/ports/sqlConnection';

const SQLITE_MAX_PAGE_COUNT = 4294967294;

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

function readRows<Row>(statement: Statement, parameters: SqlValue[]): Row[] {
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.reset();
  }
}

/** One SQLite file in memory. Its bytes outlive each connection, as a file outlives a process. */
export function createSqlJsStorage(initialBytes?: Uint8Array) {
  let fileBytes = initialBytes;
  let openDatabase: Database | null = null;
  let isDiskFull = false;

  function applyPageLimit(): void {
    // SQLite raises a limit below the current size to that size.
    openDatabase?.exec(`PRAGMA max_page_count = ${isDiskFull ? 1 : SQLITE_MAX_PAGE_COUNT}`);
  }

  /** Rolls back an open transaction and makes the connection's later calls reject. */
  function closeConnection(): void {
    if (openDatabase !== null) {
      // ROLLBACK fails outside a transaction, and SAVEPOINT opens one when there is none.
      openDatabase.exec('SAVEPOINT closing; ROLLBACK');
      fileBytes = openDatabase.export();
      openDatabase.close();
      openDatabase = null;
    }
  }

  /** Closes the previous connection first, as the end of its process would. */
  async function openConnection(): Promise<SqlConnection> {
    const sqlJs = await (sqlJsPromise ??= initSqlJs());
    closeConnection();
    const database = new sqlJs.Database(fileBytes?.slice());
    openDatabase = database;
    if (isDiskFull) {
      applyPageLimit();
    }

    function getDatabase(): Database {
      if (openDatabase !== database) {
        throw new Error('The SQLite connection is closed');
      }
      return database;
    }

    // Compiling SQL is most of the time of a property test. Closing frees the statements.
    const statements = new Map<string, Statement>();

    function runStatement<Row>(sql: string, parameters: SqlValue[]): Row[] {
      const currentDatabase = getDatabase();
      const statement = statements.get(sql) ?? currentDatabase.prepare(sql);
      statements.set(sql, statement);
      return readRows(statement, parameters);
    }

    return {
      queryRows: async (sql, parameters) => runStatement(sql, parameters),
      async execute(sql, parameters) {
        runStatement(sql, parameters);
        return database.getRowsModified();
      },
      async executeScript(sql) {
        getDatabase().exec(sql);
      },
      async close() {
        if (openDatabase === database) {
          closeConnection();
        }
      },
    };
  }

  return {
    openConnection,
    closeConnection,
    /** Closes the connection and returns the file. */
    exportBytes(): Uint8Array | undefined {
      closeConnection();
      return fileBytes;
    },
    /** While true, a write that needs a new page fails with SQLITE_FULL. */
    setDiskFull(value: boolean): void {
      isDiskFull = value;
      applyPageLimit();
    },
  };
}
