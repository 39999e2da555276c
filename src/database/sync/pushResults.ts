import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { PushResult, WorkOrderHeader } from '@/api/types';

import type { Transaction } from '../connection';
import { isUnacknowledged, supersedeOutboxItem } from '../outbox';
import { deleteNotices, HEADER_FIELDS, recordConflicts, recordNotices } from './conflicts';
import { updatePendingItems } from './queues';
import { remapRecordId } from './remap';
import { moveLinkedDevices } from '../queries/linkedDevices';
import { type OutboxItem, outboxItems } from '../schema/sync';
import { completionDrafts, workOrders } from '../schema/workOrders';

function isQueuedForSameRecord({ entity, entityId }: OutboxItem): SQL | undefined {
  return and(isUnacknowledged, eq(outboxItems.entity, entity), eq(outboxItems.entityId, entityId));
}

async function rebaseHeader(
  transaction: Transaction,
  item: OutboxItem,
  result: PushResult,
): Promise<void> {
  // A replay returns the version of its first application, which must not lower a newer one.
  const version = sql`max(coalesce(version, 0), ${result.version})`;
  await transaction
    .update(workOrders)
    .set({ version, number: result.number })
    .where(eq(workOrders.id, item.entityId));
  await transaction.update(outboxItems).set({ version }).where(isQueuedForSameRecord(item));
}

export async function applyPushResult(
  transaction: Transaction,
  item: OutboxItem,
  result: PushResult,
): Promise<void> {
  const { entity, entityId } = item;
  if (entity === 'workOrder') {
    await rebaseHeader(transaction, item, result);
  } else if (entity === 'completion') {
    await deleteNotices(transaction, 'reopened', [entityId]);
  } else if ((entity === 'vehicle' || entity === 'device') && result.entityId !== entityId) {
    await remapRecordId(transaction, entity, { localId: entityId, serverId: result.entityId });
  }
}

/** The server wins, so every queued edit of the header is dropped and reported as a conflict. */
export async function acceptServerHeader(
  transaction: Transaction,
  item: OutboxItem,
  header: WorkOrderHeader,
): Promise<void> {
  await transaction.delete(outboxItems).where(isQueuedForSameRecord(item));
  const isOrder = eq(workOrders.id, item.entityId);
  const [order] = await transaction.select().from(workOrders).where(isOrder);
  if (!order) return;

  await recordConflicts(transaction, order, header, HEADER_FIELDS);
  await transaction.update(workOrders).set(header).where(isOrder);
  // A reassigned order is not pulled again, so no pull would undo a refused plate correction.
  await moveLinkedDevices(transaction, order, header.vehicleId);
}

export async function reopenOrder(transaction: Transaction, completion: OutboxItem): Promise<void> {
  await transaction.delete(outboxItems).where(isQueuedForSameRecord(completion));
  const [order] = await transaction
    .update(workOrders)
    .set({
      progress: 'in_progress',
      completedAt: null,
      completedById: null,
      failureReason: null,
      syncedAt: null,
    })
    .where(eq(workOrders.id, completion.entityId))
    .returning();
  if (!order) return;

  // The next pull clears the order's contact fields, so the form gets them back as its draft.
  const { id: workOrderId, customerContactName, customerContactPhone, unsignedReason } = order;
  await transaction
    .insert(completionDrafts)
    .values({ workOrderId, customerContactName, customerContactPhone, unsignedReason })
    .onConflictDoNothing();
  await recordNotices(transaction, 'reopened', [order]);
}

/** A correction that was queued while `item` was in flight supersedes it at once. */
export async function rejectItem(
  transaction: Transaction,
  item: OutboxItem,
  lastError: string,
): Promise<void> {
  const [correction] = await transaction
    .select()
    .from(outboxItems)
    .where(and(isQueuedForSameRecord(item), gt(outboxItems.sequence, item.sequence)))
    .orderBy(outboxItems.sequence)
    .limit(1);
  if (correction) {
    await transaction.delete(outboxItems).where(eq(outboxItems.sequence, correction.sequence));
    await supersedeOutboxItem(transaction, item, correction);
  } else {
    await updatePendingItems(transaction, [item], {
      state: 'rejected',
      lastError,
      nextAttemptAt: null,
    });
  }
}
