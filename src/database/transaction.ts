import type { SqliteConnection } from '@/platform';

export async function runImmediateTransaction<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Commits in `callback` skip fsync. A power failure can roll them back, each as a
 * whole, until the next durable commit. A crash of the app cannot.
 */
export async function runWithoutFsync<Result>(
  connection: SqliteConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('PRAGMA synchronous = NORMAL');
  try {
    return await callback();
  } finally {
    await connection.executeScript('PRAGMA synchronous = FULL');
  }
}
