import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../ports/sqlConnection';

export async function openExpoSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    execute: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
