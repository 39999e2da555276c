import { ApiError, getErrorCode } from '@/api/errors';
import { pushItems } from '@/api/sync';
import type { PushErrorBody, PushRequest } from '@/api/types';
import type { Transaction } from '@/database/connection';
import type { OutboxItem } from '@/database/schema/sync';
import { claimPushBatch } from '@/database/sync/batch';
import {
  acceptServerHeader,
  applyPushResult,
  rejectItem,
  reopenOrder,
} from '@/database/sync/pushResults';
import { acknowledgeItems } from '@/database/sync/queues';
import { requeueFiles } from '@/database/sync/requeue';

import type { SyncContext } from '../context';
import { resendLostRecords } from './lostRecords';
import { postponeItems } from './retry';

/** After these, the server holds something new: a header, a review flag or `syncedAt`. */
const PULL_TRIGGERING_ENTITIES = ['workOrder', 'intervention', 'deviceLink', 'completion'];

async function applyFailure(
  context: SyncContext,
  transaction: Transaction,
  item: OutboxItem,
  failure: PushErrorBody,
): Promise<void> {
  if (failure.header) return acceptServerHeader(transaction, item, failure.header);
  if (failure.code === 'completion_refused') return reopenOrder(transaction, item);
  if (failure.code === 'files_missing')
    return requeueFiles(transaction, failure.missingAttachmentIds);
  if (await resendLostRecords(context, transaction, item, failure.code)) return;
  return rejectItem(transaction, item, failure.code);
}

async function sendBatch(
  context: SyncContext,
  items: OutboxItem[],
  request: PushRequest,
): Promise<void> {
  const { api, database, clock } = context;
  const { results, failure } = await pushItems(api, request);
  const appliedItems = items.filter((item) => results.some((result) => result.id === item.id));
  const failedItem = items.find((item) => item.id === failure?.failedItemId);
  if (appliedItems.length === 0 && !failedItem) {
    throw new ApiError('unreachable', 'The push response names none of the sent item ids');
  }

  await database.runTransaction(async (transaction) => {
    await acknowledgeItems(transaction, appliedItems, clock.now());
    for (const result of results) {
      const item = items.find(({ id }) => id === result.id);
      if (item) await applyPushResult(transaction, item, result);
    }
    if (failure && failedItem) await applyFailure(context, transaction, failedItem, failure);
  });
  // The completion needs a backoff, because a missing file may have no outbox item left.
  if (failure?.code === 'files_missing') throw new ApiError(failure.code, failure.message);
}

/**
 * Sends what one queue can send now, after the queues of the records that it refers to. On a
 * failure that can be retried, it stores the backoff and rejects. Calls must not overlap.
 */
export async function pushQueue(
  context: SyncContext,
  queueId: string,
  requestPull: () => void,
): Promise<void> {
  for (;;) {
    const batch = await context.database.runTransaction((transaction) =>
      claimPushBatch(transaction, queueId),
    );
    if (!batch) return;
    try {
      if ('dependencyId' in batch) {
        await pushQueue(context, batch.dependencyId, requestPull);
      } else {
        await sendBatch(context, batch.items, batch.request);
        if (batch.items.some((item) => PULL_TRIGGERING_ENTITIES.includes(item.entity)))
          requestPull();
      }
    } catch (error) {
      await postponeItems(context, batch, error);
      if (getErrorCode(error) === 'stale_epoch') requestPull();
      throw error;
    }
  }
}
