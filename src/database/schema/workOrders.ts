import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FailureReason, SignOff } from '@/api/types';
import type { OrderProgress } from '@/domain/orderStatus';

export const workOrders = sqliteTable(
  'work_orders',
  {
    id: text().primaryKey(),
    version: integer().notNull(),
    /** Null until the server has accepted the order. */
    number: text(),
    vehicleId: text().notNull(),
    companyId: text().notNull(),
    carrierId: text(),
    templateId: text().notNull(),
    assigneeId: text().notNull(),
    scheduledAt: text(),
    siteAddress: text(),
    instructions: text(),
    createdAt: text().notNull(),
    progress: text().$type<OrderProgress>().notNull(),
    startedAt: text(),
    pinnedTemplateId: text(),
    cancelledAt: text(),
    /** Set if the customer signed before diagnostics had passed. */
    signOff: text({ mode: 'json' }).$type<SignOff>(),
    completedAt: text(),
    completedById: text(),
    completedLat: real(),
    completedLng: real(),
    completedAccuracyMeters: real(),
    customerContactName: text(),
    customerContactPhone: text(),
    signatureMediaId: text(),
    unsignedReason: text(),
    /** A visit that could not be completed ends its order too, with progress `completed`. */
    failureReason: text().$type<FailureReason>(),
    failureNote: text(),
    syncedAt: text(),
    /** Only on the phone: the step at which the guide reopens. */
    currentStepId: text(),
  },
  (table) => [
    // The first three columns give the list's order. The others let its filters, search and counts
    // run on the index alone.
    index('work_orders_list_index').on(
      table.syncedAt,
      table.scheduledAt,
      sql`created_at desc`,
      table.progress,
      table.cancelledAt,
      table.id,
      table.number,
      table.vehicleId,
      table.companyId,
    ),
    index('work_orders_completed_at_index')
      .on(table.completedAt)
      .where(sql`progress = 'completed'`),
  ],
);

/** Only on the phone: the Complete form as typed, kept apart so that a pull cannot overwrite it. */
export const completionDrafts = sqliteTable('completion_drafts', {
  workOrderId: text()
    .primaryKey()
    .references(() => workOrders.id, { onDelete: 'cascade' }),
  customerContactName: text(),
  customerContactPhone: text(),
  unsignedReason: text(),
});

export type WorkOrder = typeof workOrders.$inferSelect;
export type CompletionDraft = typeof completionDrafts.$inferSelect;
