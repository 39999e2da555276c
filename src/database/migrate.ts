import type { SqliteConnection } from '@/platform';

import { runImmediateTransaction } from './transaction';

/** `user_version` counts the applied scripts, and commits together with each of them. */
export async function migrateDatabase(
  connection: SqliteConnection,
  scripts: readonly string[],
): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(row?.[0]);
  if (appliedCount > scripts.length) {
    throw new Error(`user_version ${appliedCount} exceeds the migration count ${scripts.length}`);
  }
  for (const [index, script] of scripts.slice(appliedCount).entries()) {
    await runImmediateTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  }
}
