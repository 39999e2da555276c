import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { WorkOrderAggregate } from '@/api/types';

import { inJsonArray } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { isUnacknowledged } from '../outbox';
import { attachments } from '../schema/evidence';
import { templates } from '../schema/library';
import { outboxItems } from '../schema/sync';
import { mountings } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

const isUnfinished = and(isNull(workOrders.syncedAt), isNull(workOrders.cancelledAt));

export async function listGuideImageUrls(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ steps: templates.steps }).from(templates);
  return [...new Set(rows.flatMap((row) => row.steps).flatMap((step) => step.imageUrls))];
}

export async function listMountingPhotoKeys(executor: Executor): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ photoKey: mountings.photoKey })
    .from(workOrders)
    .innerJoin(mountings, eq(mountings.vehicleId, workOrders.vehicleId))
    .where(isUnfinished);
  return rows.flatMap((row) => row.photoKey ?? []);
}

/** Smallest first, so that a large file that keeps timing out delays no other. */
export async function listPrefetchAttachmentIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ id: attachments.id })
    .from(workOrders)
    .innerJoin(attachments, eq(attachments.workOrderId, workOrders.id))
    .where(and(isUnfinished, isNull(attachments.localUri), isNotNull(attachments.remoteKey)))
    .orderBy(attachments.sizeBytes);
  return rows.map((row) => row.id);
}

/** A `remoteKey` proves that the upload arrived, even if its response did not. */
export async function acknowledgeStoredFiles(
  transaction: Transaction,
  orders: WorkOrderAggregate[],
  now: Date,
): Promise<void> {
  const storedIds = orders
    .flatMap((order) => order.attachments)
    .filter((row) => row.remoteKey !== null)
    .map((row) => row.id);
  if (storedIds.length === 0) return;
  const isFile = eq(outboxItems.entity, 'file');
  await transaction
    .update(outboxItems)
    .set({ state: 'acknowledged', acknowledgedAt: now.toISOString() })
    .where(and(isUnacknowledged, isFile, inJsonArray(outboxItems.entityId, storedIds)));
}
