import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { OpenSqlite, SqliteConnection, Unsubscribe } from '@/platform';

import { migrateDatabase } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { relationalSchema } from './relations';
import { runImmediateTransaction, runWithoutFsync } from './transaction';

/** Drizzle's own `transaction` and `batch` take no lock, so they are hidden. */
export type Transaction = Omit<
  SqliteRemoteDatabase<typeof relationalSchema>,
  'transaction' | 'batch'
>;

/** What a query function takes: `Database.reader` or a `Transaction`. */
export type Executor = Transaction;

interface TransactionOptions {
  /** False only for writes that the server can send again; see `runWithoutFsync`. */
  isDurable?: boolean;
}

export interface Database {
  /** Waits for the open transaction, so using it inside `runTransaction` deadlocks. */
  reader: Executor;
  /** Holds the only connection until `callback` settles, so it must not await the network. */
  runTransaction: <Result>(
    callback: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  /** `listener` runs after each transaction that changed a row. */
  addCommitListener: (listener: () => void) => Unsubscribe;
  close: () => Promise<void>;
}

// A large pull changes most pages of the fleet's indexes. With the default 2 MB cache and 4 MB
// checkpoint interval, SQLite would write each of them several times. 8 KB pages save system calls.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA journal_size_limit = 32000000`;

function createExecutor(executeStatement: SqliteConnection['executeStatement']): Executor {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters);
      // For `get`, sqlite-proxy expects the first row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // sqlite-proxy reads both `casing` and `schema` only if they follow a batch callback.
    () => Promise.reject(new Error('Executor does not support batch')),
    { casing: 'snake_case', schema: relationalSchema },
  );
}

export async function openDatabase(openSqlite: OpenSqlite, name: string): Promise<Database> {
  const connection = await openSqlite(name);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, migrationScripts);
    // Migrations rebuild tables, which would cascade deletes if foreign keys were already on.
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const transaction = createExecutor(connection.executeStatement);
  let notifiedChangeCount = 0;

  async function notifyIfChanged(): Promise<void> {
    const [row] = await connection.executeStatement('SELECT total_changes()', []);
    const changeCount = Number(row?.[0]);
    if (changeCount === notifiedChangeCount) return;
    notifiedChangeCount = changeCount;
    commitListeners.forEach((listener) => listener());
  }

  return {
    reader: createExecutor((sql, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: (callback, { isDurable = true } = {}) => {
      return mutex.runExclusive(async () => {
        const runCallback = (): ReturnType<typeof callback> =>
          runImmediateTransaction(connection, () => callback(transaction));
        const result = await (isDurable ? runCallback() : runWithoutFsync(connection, runCallback));
        await notifyIfChanged();
        return result;
      });
    },
    addCommitListener: (listener) => {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () => mutex.runExclusive(connection.close),
  };
}
