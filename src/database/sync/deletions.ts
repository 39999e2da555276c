import { and, eq, lt, notExists, notInArray } from 'drizzle-orm';

import type { PullPage } from '@/api/types';

import { inJsonArray, upsertRows } from '../bulk';
import type { Transaction } from '../connection';
import { isUnacknowledged } from '../outbox';
import { deleteNotices, recordNotices } from './conflicts';
import {
  attachments,
  deviceLinks,
  deviceRemovals,
  orderNotes,
  reviewFlags,
} from '../schema/evidence';
import { libraryDocuments } from '../schema/library';
import { type FilePayload, orderTombstones, outboxItems } from '../schema/sync';
import { handovers } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

// A function that resolves to strings gives the paths of the files to delete after the commit.

const isFileItem = eq(outboxItems.entity, 'file');

function getTombstoneIds(
  page: PullPage,
  entity: PullPage['tombstones'][number]['entity'],
): string[] {
  return page.tombstones.filter((row) => row.entity === entity).map((row) => row.entityId);
}

export async function applyChildTombstones(
  transaction: Transaction,
  page: PullPage,
): Promise<string[]> {
  if (page.tombstones.length === 0) return [];
  const linkIds = getTombstoneIds(page, 'deviceLink');
  const removalIds = getTombstoneIds(page, 'deviceRemoval');
  const noteIds = getTombstoneIds(page, 'orderNote');
  const attachmentIds = getTombstoneIds(page, 'attachment');

  await transaction.delete(deviceLinks).where(inJsonArray(deviceLinks.id, linkIds));
  await transaction.delete(deviceRemovals).where(inJsonArray(deviceRemovals.id, removalIds));
  await transaction.delete(orderNotes).where(inJsonArray(orderNotes.id, noteIds));
  await transaction
    .delete(outboxItems)
    .where(and(isFileItem, inJsonArray(outboxItems.entityId, attachmentIds)));
  const rows = await transaction
    .delete(attachments)
    .where(inJsonArray(attachments.id, attachmentIds))
    .returning({ localUri: attachments.localUri });
  return rows.flatMap((row) => row.localUri ?? []);
}

export async function deleteWithdrawnManuals(
  transaction: Transaction,
  page: PullPage,
): Promise<void> {
  const documentIds = getTombstoneIds(page, 'libraryDocument');
  if (documentIds.length === 0) return;
  await transaction.delete(libraryDocuments).where(inJsonArray(libraryDocuments.id, documentIds));
}

/** An order can be assigned to its former assignee again. */
async function deleteOrderTombstones(transaction: Transaction, page: PullPage): Promise<void> {
  const assignedIds = page.workOrders.map((order) => order.id);
  if (assignedIds.length === 0) return;
  await transaction
    .delete(orderTombstones)
    .where(inJsonArray(orderTombstones.workOrderId, assignedIds));
  await deleteNotices(transaction, 'reassigned', assignedIds);
}

async function recordOrderTombstones(transaction: Transaction, page: PullPage): Promise<void> {
  const withdrawnIds = getTombstoneIds(page, 'workOrder');
  if (withdrawnIds.length === 0) return;
  const knownIds = transaction.select({ id: orderTombstones.workOrderId }).from(orderTombstones);
  const isWithdrawn = inJsonArray(workOrders.id, withdrawnIds);
  const orders = await transaction
    .select()
    .from(workOrders)
    .where(and(isWithdrawn, notInArray(workOrders.id, knownIds)));
  const tombstones = orders.map((order) => ({ workOrderId: order.id }));
  await upsertRows(transaction, orderTombstones, tombstones);
  await recordNotices(transaction, 'reassigned', orders);
}

/** An order with unsent work stays until a pull after its last acknowledgement. */
export async function applyOrderTombstones(
  transaction: Transaction,
  page: PullPage,
): Promise<string[]> {
  await deleteOrderTombstones(transaction, page);
  await recordOrderTombstones(transaction, page);

  const unsentItems = transaction
    .select({ id: outboxItems.id })
    .from(outboxItems)
    .where(and(isUnacknowledged, eq(outboxItems.workOrderId, orderTombstones.workOrderId)));
  const tombstones = await transaction
    .delete(orderTombstones)
    .where(notExists(unsentItems))
    .returning();
  if (tombstones.length === 0) return [];
  const orderIds = tombstones.map((row) => row.workOrderId);

  // A file that this phone uploaded stays for as long as its item can be replayed.
  const uploadedIds = transaction
    .select({ id: outboxItems.entityId })
    .from(outboxItems)
    .where(isFileItem);
  const downloads = await transaction
    .select({ localUri: attachments.localUri })
    .from(attachments)
    .where(
      and(inJsonArray(attachments.workOrderId, orderIds), notInArray(attachments.id, uploadedIds)),
    );
  await transaction.delete(workOrders).where(inJsonArray(workOrders.id, orderIds));
  return downloads.flatMap((row) => row.localUri ?? []);
}

/** A restore from backup leaves no tombstones. The next pull brings back the rows that it kept. */
export async function deleteServerCreatedRows(transaction: Transaction): Promise<string[]> {
  await transaction.delete(reviewFlags);
  await transaction.delete(handovers);
  const reports = await transaction
    .delete(attachments)
    .where(eq(attachments.kind, 'report'))
    .returning({ localUri: attachments.localUri });
  return reports.flatMap((row) => row.localUri ?? []);
}

export async function pruneOutbox(
  transaction: Transaction,
  acknowledgedBefore: Date,
): Promise<string[]> {
  const isExpired = lt(outboxItems.acknowledgedAt, acknowledgedBefore.toISOString());
  const attachmentIds = transaction.select({ id: attachments.id }).from(attachments);
  const orphanedFiles = await transaction
    .select({ payload: outboxItems.payload })
    .from(outboxItems)
    .where(and(isExpired, isFileItem, notInArray(outboxItems.entityId, attachmentIds)));
  await transaction.delete(outboxItems).where(isExpired);
  return orphanedFiles.map((row) => (row.payload as FilePayload).localUri);
}
