export type SqlValue = string | number | Uint8Array | null;

/** One connection with no locking of its own: the caller serialises statements and transactions. */
export interface SqliteConnection {
  /** Runs any number of statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement. Each row is an array in column order, as sqlite-proxy expects. */
  executeStatement: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

/** Opens a new connection to the database file `name`, which is created if missing. */
export type OpenSqlite = (name: string) => Promise<SqliteConnection>;
