import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/platform';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** Finalizes `statement` if it fails. */
async function readRows(
  statement: SQLiteStatement,
  parameters: readonly SqlValue[],
): Promise<SqlValue[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
      ...parameters,
    ]);
    return await result.getAllAsync();
  } catch (error) {
    // sqlite3_finalize only repeats the statement's error, and would replace its message.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
}

/** Reuses statements, which saves SQLite's compilation and two native calls of each execution. */
function createStatementExecutor(database: SQLiteDatabase): SqliteConnection['executeStatement'] {
  // Ordered from the least recently used. Closing the database finalizes them.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statementsBySql.set(sql, statement);
    for (const [oldestSql, oldestStatement] of statementsBySql) {
      if (statementsBySql.size <= MAX_CACHED_STATEMENT_COUNT) return;
      statementsBySql.delete(oldestSql);
      await oldestStatement.finalizeAsync();
    }
  }

  return async (sql, parameters) => {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.delete(sql);
    const rows = await readRows(statement, parameters);
    await cacheStatement(sql, statement);
    return rows;
  };
}

export async function openSqlite(name: string): Promise<SqliteConnection> {
  // By default expo-sqlite shares one connection, and so one transaction, for each name.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: createStatementExecutor(database),
    close: () => database.closeAsync(),
  };
}
