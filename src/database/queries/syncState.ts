import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { SYNC_ERROR_ATTEMPT_COUNT } from '@/domain/backoff';

import type { Executor } from '../connection';
import { isUnacknowledged } from '../outbox';
import { definePreparedQuery } from '../preparedQuery';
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

/** Reads the partial index. `isUnacknowledged` would make SQLite build a temporary table. */
function selectUnacknowledgedItems(column: SQL, workOrderId: SQLiteColumn): SQL {
  return sql`(select ${column} from ${outboxItems}
    where ${outboxItems.state} <> 'acknowledged' and ${outboxItems.workOrderId} = ${workOrderId})`;
}

export function buildIsCleanCondition(workOrderId: SQLiteColumn): SQL {
  return sql`not exists ${selectUnacknowledgedItems(sql`1`, workOrderId)}`;
}

/** A select column that derives the state from the outbox, so it cannot go stale. */
export function selectOrderSyncState(workOrderId: SQLiteColumn): SQL<OrderSyncState> {
  const hasError = selectUnacknowledgedItems(sql`max(${hasSyncError})`, workOrderId);
  return sql<OrderSyncState>`case
    when ${buildIsCleanCondition(workOrderId)} then 'clean'
    when ${hasError} then 'error'
    else 'pending' end`;
}

const prepareSyncStateQuery = definePreparedQuery((executor) => executor.select().from(syncState));

export function getSyncState(executor: Executor): Promise<SyncState | undefined> {
  return prepareSyncStateQuery(executor).get();
}

/** For times that the server compares with other phones', whose clocks can be wrong. */
export async function convertToServerTime(executor: Executor, phoneTime: Date): Promise<string> {
  const state = await getSyncState(executor);
  return new Date(phoneTime.getTime() + (state?.clockOffsetMs ?? 0)).toISOString();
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
