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
  (table) => [index('work_orders_list_index').on(table.syncedAt, table.scheduledAt)],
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
