import { and, desc, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { FailureReason } from '@/api/types';
import { getOrderStatus, type OrderStatus } from '@/domain/orderStatus';

import type { Executor } from '../connection';
import { getSearchParameters, isListed } from './orderSummaries';
import { selectOrderSyncState } from './syncState';
import { attachments } from '../schema/evidence';
import { companies, vehicles } from '../schema/fleet';
import { workOrders } from '../schema/workOrders';

export interface ReportListOptions {
  searchText: string;
  limit: number;
}

/** A completed order. Its report can be exported once `status` is `synced`. */
export interface ReportSummary {
  workOrderId: string;
  number: string | null;
  plate: string;
  companyName: string;
  completedAt: string;
  failureReason: FailureReason | null;
  status: OrderStatus;
  photoCount: number;
  /** The files that come from a phone, as opposed to manuals and the report. */
  fileCount: number;
  uploadedFileCount: number;
  isDownloaded: boolean;
}

const isUploadable = inArray(attachments.kind, ['photo', 'signature', 'document']);

/** Newest first. */
export async function listReports(
  executor: Executor,
  { searchText, limit }: ReportListOptions,
): Promise<ReportSummary[]> {
  function countAttachments(...conditions: SQL[]): SQL<number> {
    return executor.$count(
      attachments,
      and(eq(attachments.workOrderId, workOrders.id), ...conditions),
    );
  }

  // Selecting the page first keeps the counting subqueries from running for every order.
  const pageOrderIds = executor
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(sql`progress = 'completed'`, isListed))
    .orderBy(desc(workOrders.completedAt))
    .limit(limit);
  const rows = await executor
    .select({
      workOrderId: workOrders.id,
      number: workOrders.number,
      plate: vehicles.plate,
      companyName: companies.name,
      completedAt: sql<string>`${workOrders.completedAt}`,
      failureReason: workOrders.failureReason,
      syncedAt: workOrders.syncedAt,
      syncState: selectOrderSyncState(workOrders.id),
      photoCount: countAttachments(eq(attachments.kind, 'photo')),
      fileCount: countAttachments(isUploadable),
      uploadedFileCount: countAttachments(isUploadable, eq(attachments.uploadState, 'uploaded')),
      localReportCount: countAttachments(
        eq(attachments.kind, 'report'),
        isNotNull(attachments.localUri),
      ),
    })
    .from(workOrders)
    .innerJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
    .innerJoin(companies, eq(companies.id, workOrders.companyId))
    .where(inArray(workOrders.id, pageOrderIds))
    .orderBy(desc(workOrders.completedAt))
    .all(getSearchParameters(searchText));

  return rows.map(({ syncedAt, syncState, localReportCount, ...report }) => ({
    ...report,
    status: getOrderStatus({ progress: 'completed', syncedAt }, syncState),
    isDownloaded: localReportCount > 0,
  }));
}
