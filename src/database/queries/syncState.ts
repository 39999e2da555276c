import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { SYNC_ERROR_ATTEMPT_COUNT } from '@/domain/backoff';

import type { Executor } from '../connection';
import { isUnacknowledged } from '../outbox';
import { listCommandsByStatus } from './commands';
import { type Attachment, attachments } from '../schema/evidence';
import { vehicles } from '../schema/fleet';
import { type OutboxItem, outboxItems, type SyncState, syncState } from '../schema/sync';
import { workOrders } from '../schema/workOrders';

export type OrderSyncState = 'clean' | 'pending' | 'error';

export interface SyncSummary {
  /** Orders with unsent changes, files or commands, including those with an error. */
  pendingOrderCount: number;
  errorOrderCount: number;
  /** Also counts companies, vehicles and devices, which belong to no order. */
  pendingItemCount: number;
  /** Null until the first sync has finished. */
  lastPulledAt: string | null;
}

export interface PendingItem extends Pick<
  OutboxItem,
  'id' | 'workOrderId' | 'entity' | 'op' | 'state' | 'attempts' | 'lastError' | 'nextAttemptAt'
> {
  orderNumber: string | null;
  plate: string | null;
  /** Set for a `file` item. */
  attachment: Attachment | null;
}

const hasSyncError = sql`(${outboxItems.state} = 'rejected'
  or ${outboxItems.attempts} >= ${SYNC_ERROR_ATTEMPT_COUNT})`;

/** A select column that derives the state from the outbox, so it cannot go stale. */
export function selectOrderSyncState(workOrderId: SQLiteColumn): SQL<OrderSyncState> {
  const subquery = sql`
    select case
      when count(*) = 0 then 'clean'
      when max(${hasSyncError}) then 'error'
      else 'pending'
    end
    from ${outboxItems}
    where ${isUnacknowledged} and ${outboxItems.workOrderId} = ${workOrderId}`;
  // In a single-table select, Drizzle drops table names from the outermost template only.
  return sql<OrderSyncState>`(${subquery})`;
}

/** Equals the state `clean`, and reads the outbox once for any number of orders. */
export function buildIsCleanCondition(workOrderId: SQLiteColumn): SQL {
  return sql`${workOrderId} not in (
    select work_order_id from ${outboxItems} where ${isUnacknowledged} and work_order_id is not null)`;
}

export function getSyncState(executor: Executor): Promise<SyncState | undefined> {
  return executor.select().from(syncState).get();
}

export async function getSyncSummary(executor: Executor): Promise<SyncSummary> {
  const queues = await executor
    .select({
      workOrderId: outboxItems.workOrderId,
      itemCount: count(),
      hasError: sql`max(${hasSyncError})`.mapWith(Boolean),
    })
    .from(outboxItems)
    .where(isUnacknowledged)
    .groupBy(outboxItems.workOrderId);
  const queuedCommands = await listCommandsByStatus(executor, 'queued');
  const state = await getSyncState(executor);
  const orderIds = [...queues, ...queuedCommands].flatMap((row) => row.workOrderId ?? []);
  return {
    pendingOrderCount: new Set(orderIds).size,
    errorOrderCount: queues.filter((queue) => queue.workOrderId && queue.hasError).length,
    pendingItemCount: queues.reduce(
      (total, queue) => total + queue.itemCount,
      queuedCommands.length,
    ),
    lastPulledAt: state?.lastPulledAt ?? null,
  };
}

export function listPendingItems(executor: Executor): Promise<PendingItem[]> {
  const { id, workOrderId, entity, op, state, attempts, lastError, nextAttemptAt } = outboxItems;
  const itemColumns = { id, workOrderId, entity, op, state, attempts, lastError, nextAttemptAt };
  return executor
    .select({
      ...itemColumns,
      orderNumber: workOrders.number,
      plate: vehicles.plate,
      attachment: attachments,
    })
    .from(outboxItems)
    .leftJoin(workOrders, eq(workOrders.id, workOrderId))
    .leftJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
    .leftJoin(attachments, and(eq(entity, 'file'), eq(attachments.id, outboxItems.entityId)))
    .where(isUnacknowledged)
    .orderBy(outboxItems.sequence);
}
