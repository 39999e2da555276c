import initSqlJs, { type Database } from 'sql.js';

import type { OpenSqlite, SqlValue } from '@/platform';

function executeStatement(database: Database, sql: string, parameters: readonly SqlValue[]) {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.get());
    return rows;
  } finally {
    statement.free();
  }
}

/** Opening a name again acts as an app restart: only committed rows remain. */
export function createFakeSqlite(databases = new Map<string, Database>()): OpenSqlite {
  return async (name) => {
    const sqlJs = await initSqlJs();
    const database = databases.get(name) ?? new sqlJs.Database();
    databases.set(name, database);
    // SAVEPOINT makes ROLLBACK valid whether or not a transaction is open.
    database.exec('SAVEPOINT restart; ROLLBACK; PRAGMA foreign_keys = OFF');

    return {
      executeScript: async (sql) => void database.exec(sql),
      executeStatement: async (sql, parameters) => executeStatement(database, sql, parameters),
      close: async () => {},
    };
  };
}
