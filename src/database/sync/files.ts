import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Executor } from '../connection';
import { attachments } from '../schema/evidence';
import { templates } from '../schema/library';
import { workOrders } from '../schema/workOrders';

export async function listGuideImageUrls(executor: Executor): Promise<string[]> {
  const rows = await executor.select({ steps: templates.steps }).from(templates);
  return [...new Set(rows.flatMap((row) => row.steps).flatMap((step) => step.imageUrls))];
}

/** Smallest first, so that a large file that keeps timing out delays no other. */
export async function listPrefetchAttachmentIds(executor: Executor): Promise<string[]> {
  const isUnfinished = and(isNull(workOrders.syncedAt), isNull(workOrders.cancelledAt));
  const rows = await executor
    .select({ id: attachments.id })
    .from(workOrders)
    .innerJoin(attachments, eq(attachments.workOrderId, workOrders.id))
    .where(and(isUnfinished, isNull(attachments.localUri), isNotNull(attachments.remoteKey)))
    .orderBy(attachments.sizeBytes);
  return rows.map((row) => row.id);
}
