import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/platform';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
      ...parameters,
    ]);
    return await result.getAllAsync();
  } finally {
    // sqlite3_finalize only repeats the statement's error, and would replace its message.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function openSqlite(name: string): Promise<SqliteConnection> {
  // By default expo-sqlite shares one connection, and so one transaction, for each name.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
    close: () => database.closeAsync(),
  };
}
