import { and, eq, inArray, isNull, ne, notInArray, or, type SQL } from 'drizzle-orm';

import type { Transaction } from '../connection';
import { INITIAL_RETRY_STATE, isUnacknowledged } from '../outbox';
import { attachments } from '../schema/evidence';
import { outboxItems } from '../schema/sync';

async function requeueItems(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  await transaction
    .update(outboxItems)
    .set({ ...INITIAL_RETRY_STATE, acknowledgedAt: null })
    .where(condition);
  const pendingFileIds = transaction
    .select({ id: outboxItems.entityId })
    .from(outboxItems)
    .where(and(eq(outboxItems.state, 'pending'), eq(outboxItems.entity, 'file')));
  await transaction
    .update(attachments)
    .set({ uploadState: 'pending' })
    .where(inArray(attachments.id, pendingFileIds));
}

/** One order can depend on any company, vehicle or device, so their items are included. */
export function requeueFailedItems(
  transaction: Transaction,
  workOrderId: string | null,
): Promise<void> {
  const isInScope =
    workOrderId === null
      ? undefined
      : or(eq(outboxItems.workOrderId, workOrderId), isNull(outboxItems.workOrderId));
  return requeueItems(transaction, and(isUnacknowledged, isInScope));
}

export function requeueFiles(transaction: Transaction, attachmentIds: string[]): Promise<void> {
  const isFile = eq(outboxItems.entity, 'file');
  return requeueItems(transaction, and(isFile, inArray(outboxItems.entityId, attachmentIds)));
}

/** Leaves out the files of completed orders: a replayed completion learns which ones were lost. */
export function requeueForReplay(transaction: Transaction): Promise<void> {
  const completedOrderIds = transaction
    .select({ id: outboxItems.entityId })
    .from(outboxItems)
    .where(eq(outboxItems.entity, 'completion'));
  return requeueItems(
    transaction,
    or(
      isUnacknowledged,
      ne(outboxItems.entity, 'file'),
      notInArray(outboxItems.workOrderId, completedOrderIds),
    ),
  );
}
