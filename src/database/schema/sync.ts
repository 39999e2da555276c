import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HeaderField, PushItem } from '@/api/types';

import { workOrders } from './workOrders';

export interface FilePayload {
  localUri: string;
  mime: string;
}

export const outboxItems = sqliteTable(
  'outbox_items',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    /** Null for a company, vehicle or device. No foreign key, because items outlive the order. */
    workOrderId: text(),
    /** A `file` item is the upload of the attachment `entityId`; the others are pushed. */
    entity: text().$type<PushItem['entity'] | 'file'>().notNull(),
    entityId: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    version: integer(),
    payload: text({ mode: 'json' }).$type<PushItem['payload'] | FilePayload>().notNull(),
    state: text({ enum: ['pending', 'rejected', 'acknowledged'] })
      .notNull()
      .default('pending'),
    /** Set before the first request: from then on, the server may hold this id and payload. */
    isSent: integer({ mode: 'boolean' }).notNull().default(false),
    attempts: integer().notNull().default(0),
    lastError: text(),
    nextAttemptAt: text(),
    acknowledgedAt: text(),
  },
  (table) => [
    index('outbox_items_state_index').on(table.state, table.workOrderId),
    index('outbox_items_unacknowledged_index')
      .on(table.workOrderId)
      .where(sql`state <> 'acknowledged'`),
    index('outbox_items_entity_index').on(table.entity, table.entityId),
    index('outbox_items_acknowledged_at_index').on(table.acknowledgedAt),
  ],
);

/** A header field that the server overwrote. It is kept until the user dismisses it. */
export const syncConflicts = sqliteTable(
  'sync_conflicts',
  {
    workOrderId: text()
      .notNull()
      .references(() => workOrders.id, { onDelete: 'cascade' }),
    field: text().$type<HeaderField>().notNull(),
    oldValue: text(),
    newValue: text(),
  },
  (table) => [primaryKey({ columns: [table.workOrderId, table.field] })],
);

/** An event that the user must learn of. It holds the number, because the order can be gone. */
export const syncNotices = sqliteTable(
  'sync_notices',
  {
    workOrderId: text().notNull(),
    kind: text({ enum: ['reassigned', 'cancelled', 'reopened'] }).notNull(),
    orderNumber: text(),
  },
  (table) => [primaryKey({ columns: [table.workOrderId, table.kind] })],
);

/** Orders that the server has withdrawn. Each is deleted once it has no unsent work. */
export const orderTombstones = sqliteTable('order_tombstones', {
  workOrderId: text().primaryKey(),
});

/** The ids of the fleet records that the pull of a new epoch has not delivered yet. */
export const unconfirmedRecords = sqliteTable('unconfirmed_records', {
  id: text().primaryKey(),
});

/** At most one row, written with each pulled page. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text().notNull(),
  epoch: text().notNull(),
  /** When a pull last reached the final page. Null during the first sync. */
  lastPulledAt: text(),
  /** Server time minus phone time when the page arrived. */
  clockOffsetMs: integer().notNull().default(0),
});

export type OutboxItem = typeof outboxItems.$inferSelect;
export type SyncNotice = typeof syncNotices.$inferSelect;
export type SyncState = typeof syncState.$inferSelect;
