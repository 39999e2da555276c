import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind, Disposition, NoteKind, ReviewFlagKind } from '@/api/types';
import type { StepValues } from '@/domain/requirements';

import { workOrders } from './workOrders';

export const orderChildColumns = {
  id: text().primaryKey(),
  workOrderId: text()
    .notNull()
    .references(() => workOrders.id, { onDelete: 'cascade' }),
};

export const deviceLinks = sqliteTable(
  'device_links',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    vehicleId: text().notNull(),
    linkedAt: text().notNull(),
    unlinkedAt: text(),
  },
  (table) => [
    index('device_links_work_order_id_index').on(table.workOrderId),
    index('device_links_device_id_index').on(table.deviceId),
  ],
);

export const deviceRemovals = sqliteTable(
  'device_removals',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    disposition: text().$type<Disposition>().notNull(),
    removedAt: text().notNull(),
    previousVehicleId: text(),
  },
  (table) => [index('device_removals_work_order_id_index').on(table.workOrderId)],
);

export const stepResults = sqliteTable(
  'step_results',
  {
    ...orderChildColumns,
    stepId: text().notNull(),
    values: text({ mode: 'json' }).$type<StepValues>().notNull(),
    completedAt: text(),
  },
  (table) => [uniqueIndex('step_results_step_index').on(table.workOrderId, table.stepId)],
);

export const orderNotes = sqliteTable(
  'order_notes',
  {
    ...orderChildColumns,
    kind: text().$type<NoteKind>().notNull(),
    deviceId: text(),
    text: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('order_notes_work_order_id_index').on(table.workOrderId)],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...orderChildColumns,
    kind: text().$type<AttachmentKind>().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    remoteKey: text(),
    stepId: text(),
    requirementId: text(),
    libraryDocumentId: text(),
    createdAt: text().notNull(),
    /** Only on the phone: the `FileStore` path, or null while the file is only on the server. */
    localUri: text(),
    uploadState: text({ enum: ['pending', 'uploaded', 'failed'] }).notNull(),
  },
  (table) => [index('attachments_work_order_id_index').on(table.workOrderId)],
);

export const reviewFlags = sqliteTable(
  'review_flags',
  {
    ...orderChildColumns,
    kind: text().$type<ReviewFlagKind>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('review_flags_work_order_id_index').on(table.workOrderId)],
);

/** Only on the phone, at most one row: Android can kill the app while the camera is open. */
export const photoRequests = sqliteTable('photo_requests', {
  workOrderId: text()
    .primaryKey()
    .references(() => workOrders.id, { onDelete: 'cascade' }),
  stepId: text(),
  requirementId: text(),
  replacedAttachmentId: text(),
});

export type DeviceLink = typeof deviceLinks.$inferSelect;
export type DeviceRemoval = typeof deviceRemovals.$inferSelect;
export type StepResult = typeof stepResults.$inferSelect;
export type OrderNote = typeof orderNotes.$inferSelect;
export type Attachment = typeof attachments.$inferSelect;
export type ReviewFlag = typeof reviewFlags.$inferSelect;
export type PhotoRequest = typeof photoRequests.$inferSelect;
