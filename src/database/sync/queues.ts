import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  max,
  min,
  ne,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';

import { inJsonArray } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { isUnacknowledged } from '../outbox';
import { type OutboxItem, outboxItems, syncState } from '../schema/sync';

/** The unacknowledged items of one order, or of one company, vehicle or device. */
export interface OutboxQueue {
  id: string;
  nextAttemptAt: string | null;
}

export type UploadableItem = OutboxItem & { epoch: string | null };

const queueId = sql<string>`coalesce(${outboxItems.workOrderId}, ${outboxItems.entityId})`;

/** Oldest first, without the queues in which a rejected item waits for the user. */
export function listPushQueues(executor: Executor, queueIds?: string[]): Promise<OutboxQueue[]> {
  const isRequested = queueIds && inJsonArray(queueId, queueIds);
  return executor
    .select({ id: queueId, nextAttemptAt: max(outboxItems.nextAttemptAt) })
    .from(outboxItems)
    .where(and(isUnacknowledged, ne(outboxItems.entity, 'file'), isRequested))
    .groupBy(queueId)
    .having(sql`not max(${outboxItems.state} = 'rejected')`)
    .orderBy(min(outboxItems.sequence));
}

export function listQueueItems(executor: Executor, id: string): Promise<OutboxItem[]> {
  const isRecordItem = and(isNull(outboxItems.workOrderId), eq(outboxItems.entityId, id));
  return executor
    .select()
    .from(outboxItems)
    .where(and(isUnacknowledged, or(eq(outboxItems.workOrderId, id), isRecordItem)))
    .orderBy(outboxItems.sequence);
}

/** Pending files whose attachment the server already knows, as of `epoch`. */
export function listUploadableItems(executor: Executor): Promise<UploadableItem[]> {
  const unsentAttachmentIds = executor
    .select({ id: outboxItems.entityId })
    .from(outboxItems)
    .where(and(isUnacknowledged, eq(outboxItems.entity, 'attachment')));
  return executor
    .select({
      ...getTableColumns(outboxItems),
      epoch: sql<string | null>`(select epoch from ${syncState})`,
    })
    .from(outboxItems)
    .where(
      and(
        eq(outboxItems.state, 'pending'),
        eq(outboxItems.entity, 'file'),
        notInArray(outboxItems.entityId, unsentAttachmentIds),
      ),
    )
    .orderBy(outboxItems.sequence);
}

export async function getNextAttemptAt(executor: Executor, after: Date): Promise<string | null> {
  const [row] = await executor
    .select({ nextAttemptAt: min(outboxItems.nextAttemptAt) })
    .from(outboxItems)
    .where(
      and(eq(outboxItems.state, 'pending'), gt(outboxItems.nextAttemptAt, after.toISOString())),
    );
  return row?.nextAttemptAt ?? null;
}

export async function updatePendingItems(
  transaction: Transaction,
  items: OutboxItem[],
  changes: Partial<OutboxItem>,
): Promise<void> {
  const sequences = items.map((item) => item.sequence);
  await transaction
    .update(outboxItems)
    .set(changes)
    .where(and(inArray(outboxItems.sequence, sequences), eq(outboxItems.state, 'pending')));
}

export function acknowledgeItems(
  transaction: Transaction,
  items: OutboxItem[],
  now: Date,
): Promise<void> {
  return updatePendingItems(transaction, items, {
    state: 'acknowledged',
    acknowledgedAt: now.toISOString(),
  });
}
