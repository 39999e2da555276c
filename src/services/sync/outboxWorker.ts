import type { Executor } from '@/database/connection';
import { getNextAttemptAt } from '@/database/sync/queues';
import { isAttemptDue } from '@/domain/backoff';

import type { SyncContext } from '../context';
import { createSyncWorker, type SingleTaskWorker, SYNC_INTERVAL_MS } from './worker';

/** Items that were already due at `runStartedAt` are blocked, and need no timer of their own. */
async function getNextRunDelayMs(
  { database, clock }: SyncContext,
  runStartedAt: Date,
): Promise<number> {
  const nextAttemptAt = await getNextAttemptAt(database.reader, runStartedAt);
  if (nextAttemptAt === null) return SYNC_INTERVAL_MS;
  const remainingMs = Date.parse(nextAttemptAt) - clock.now().getTime();
  return Math.min(Math.max(remainingMs, 0), SYNC_INTERVAL_MS);
}

/** Sends the entries whose backoff has ended, and runs again when the next one ends. */
export function createOutboxWorker<Entry extends { nextAttemptAt: string | null }>(
  context: SyncContext,
  listEntries: (executor: Executor) => Promise<Entry[]>,
  sendEntries: (entries: Entry[]) => Promise<void>,
): SingleTaskWorker {
  return createSyncWorker(context.clock, async ({ skipBackoff }) => {
    const startedAt = context.clock.now();
    const entries = await listEntries(context.database.reader);
    const dueEntries = entries.filter(
      (entry) => skipBackoff || isAttemptDue(entry.nextAttemptAt, startedAt),
    );
    if (dueEntries.length > 0) await sendEntries(dueEntries);
    return getNextRunDelayMs(context, startedAt);
  });
}
