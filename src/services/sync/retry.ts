import { getErrorCode, getErrorStatus } from '@/api/errors';
import type { Transaction } from '@/database/connection';
import { getSyncState } from '@/database/queries/syncState';
import type { PushBatch } from '@/database/sync/batch';
import { updatePendingItems } from '@/database/sync/queues';
import { getRetryDelayMs } from '@/domain/backoff';

import type { SyncContext } from '../context';

const RETRYABLE_STATUSES = [401, 408, 429];

/** These concern the account or the server, so they say nothing about the item. */
const PAUSE_CODES = ['session_expired', 'self_install_disabled', 'stale_epoch'];

export function isRejection(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === null || status >= 500 || RETRYABLE_STATUSES.includes(status)) return false;
  return !PAUSE_CODES.includes(getErrorCode(error));
}

/** Skips the failure of a request from an earlier epoch, since the new one has requeued its items. */
export function saveFailure(
  { database }: SyncContext,
  requestEpoch: string | null,
  writeFailure: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await getSyncState(transaction);
    if (requestEpoch === null || requestEpoch === state?.epoch) await writeFailure(transaction);
  });
}

export async function postponeItems(
  context: SyncContext,
  { items, epoch }: Pick<PushBatch, 'items' | 'epoch'>,
  error: unknown,
): Promise<void> {
  const { platform, clock } = context;
  const lastError = getErrorCode(error);
  if (lastError === 'unexpected') console.error('An outbox item failed unexpectedly', error);

  const isOffline = lastError === 'unreachable' && !(await platform.network.getIsOnline());
  const isCounted = !isOffline && !PAUSE_CODES.includes(lastError);
  const attempts = Math.max(...items.map((item) => item.attempts)) + (isCounted ? 1 : 0);
  const nextAttemptAt = new Date(clock.now().getTime() + getRetryDelayMs(attempts)).toISOString();
  await saveFailure(context, epoch, (transaction) =>
    updatePendingItems(transaction, items, { attempts, lastError, nextAttemptAt }),
  );
}
