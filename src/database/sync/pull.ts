import { and, eq, max, notExists } from 'drizzle-orm';

import type { PullPage } from '@/api/types';
import { getCompanySearchKey, getDeviceSearchKey, getVehicleSearchKey } from '@/domain/searchKeys';

import { upsertRows } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { applyChildTombstones, applyOrderTombstones, pruneOutbox } from './deletions';
import { savePulledOrders } from './pullOrders';
import { requeueForReplay } from './requeue';
import { type HasUnsentChange, loadUnsentChanges, type OutboxSnapshot } from './unsentChanges';
import { getSyncState } from '../queries/syncState';
import { attachments } from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { libraryDocuments, templates } from '../schema/library';
import { outboxItems, syncState } from '../schema/sync';
import { workOrders } from '../schema/workOrders';

const ACKNOWLEDGED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

async function saveFleetRecords(
  transaction: Transaction,
  records: Pick<PullPage, 'companies' | 'vehicles' | 'devices'>,
  hasUnsentChange: HasUnsentChange,
): Promise<void> {
  const companyRows = records.companies
    .filter((row) => !hasUnsentChange('company', row.id))
    .map((row) => ({ ...row, searchKey: getCompanySearchKey(row) }));
  const vehicleRows = records.vehicles
    .filter((row) => !hasUnsentChange('vehicle', row.id))
    .map((row) => ({ ...row, searchKey: getVehicleSearchKey(row) }));
  const deviceRows = records.devices
    .filter((row) => !hasUnsentChange('device', row.id))
    .map((row) => ({ ...row, searchKey: getDeviceSearchKey(row) }));
  await upsertRows(transaction, companies, companyRows);
  await upsertRows(transaction, vehicles, vehicleRows);
  await upsertRows(transaction, devices, deviceRows);
}

/**
 * Stores the page with its cursor, and resolves to the paths of the files to delete after the
 * commit. A record with an unsent change is skipped: the server sends it again after the push.
 */
export async function applyPullPage(
  transaction: Transaction,
  page: PullPage,
  snapshot: OutboxSnapshot,
  now: Date,
): Promise<string[]> {
  const { cursor, epoch, hasMore } = page;
  const state = await getSyncState(transaction);
  if (state && state.epoch !== epoch) await requeueForReplay(transaction);
  const lastPulledAt = hasMore ? state?.lastPulledAt : now.toISOString();
  await upsertRows(transaction, syncState, [{ id: 1, cursor, epoch, lastPulledAt }]);

  const hasUnsentChange = await loadUnsentChanges(transaction, snapshot);
  await saveFleetRecords(transaction, page, hasUnsentChange);
  await upsertRows(transaction, templates, page.templates);
  await upsertRows(transaction, libraryDocuments, page.libraryDocuments);
  await savePulledOrders(transaction, page.workOrders, hasUnsentChange);
  return [
    ...(await applyChildTombstones(transaction, page)),
    ...(await applyOrderTombstones(transaction, page)),
    ...(await pruneOutbox(transaction, new Date(now.getTime() - ACKNOWLEDGED_RETENTION_MS))),
  ];
}

/** When the server last accepted a completion whose report has not been pulled yet. */
export async function getReportAwaitedSince(executor: Executor): Promise<string | null> {
  const reports = executor
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.workOrderId, workOrders.id), eq(attachments.kind, 'report')));
  const [row] = await executor
    .select({ acknowledgedAt: max(outboxItems.acknowledgedAt) })
    .from(outboxItems)
    .innerJoin(workOrders, eq(workOrders.id, outboxItems.entityId))
    .where(and(eq(outboxItems.entity, 'completion'), notExists(reports)));
  return row?.acknowledgedAt ?? null;
}
