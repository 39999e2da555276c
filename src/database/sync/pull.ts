import { and, eq, max, notExists } from 'drizzle-orm';

import type { PullPage } from '@/api/types';
import { getClockOffsetMs } from '@/domain/clock';
import { getCompanySearchKey, getDeviceSearchKey, getVehicleSearchKey } from '@/domain/searchKeys';

import { upsertRows } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { createMissingFleetIndexes } from '../fleetIndexes';
import {
  applyChildTombstones,
  applyOrderTombstones,
  deleteServerCreatedRows,
  deleteWithdrawnManuals,
  pruneOutbox,
} from './deletions';
import { acknowledgeStoredFiles } from './files';
import { savePulledOrders } from './pullOrders';
import { saveTrackerRecords } from './pullTrackerRecords';
import { requeueForReplay } from './requeue';
import {
  createUnsentChangeLookup,
  hasOverlappingPush,
  type HasUnsentChange,
  listUnsentItems,
  type OutboxSnapshot,
} from './unsentChanges';
import { getSyncState } from '../queries/syncState';
import { attachments } from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { libraryDocuments, templates } from '../schema/library';
import { outboxItems, syncState } from '../schema/sync';
import { mountings } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

const ACKNOWLEDGED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Adds `searchKey` to the records in place, because a page has thousands to copy. */
async function saveFleetRecords(
  transaction: Transaction,
  records: Pick<PullPage, 'companies' | 'vehicles' | 'devices'>,
  hasUnsentChange: HasUnsentChange,
): Promise<void> {
  const companyRows = records.companies
    .filter((row) => !hasUnsentChange('company', row.id))
    .map((row) => Object.assign(row, { searchKey: getCompanySearchKey(row) }));
  const vehicleRows = records.vehicles
    .filter((row) => !hasUnsentChange('vehicle', row.id))
    .map((row) => Object.assign(row, { searchKey: getVehicleSearchKey(row) }));
  const deviceRows = records.devices
    .filter((row) => !hasUnsentChange('device', row.id))
    .map((row) => Object.assign(row, { searchKey: getDeviceSearchKey(row) }));
  await upsertRows(transaction, companies, companyRows);
  await upsertRows(transaction, vehicles, vehicleRows);
  await upsertRows(transaction, devices, deviceRows);
}

export interface PullConditions {
  snapshot: OutboxSnapshot;
  isPushRunning: boolean;
  now: Date;
}

export interface AppliedPage {
  /** The cursor has not advanced, so the next request returns the skipped records again. */
  isRepeatRequired: boolean;
  /** The files to delete after the commit. */
  obsoletePaths: string[];
}

/** Resolves to the paths of the files to delete after the commit. */
async function startNewEpoch(transaction: Transaction): Promise<string[]> {
  await requeueForReplay(transaction);
  return deleteServerCreatedRows(transaction);
}

/**
 * Stores the page with its cursor. A record with an unsent change is skipped: the server sends it
 * again after the push.
 */
export async function applyPullPage(
  transaction: Transaction,
  page: PullPage,
  { snapshot, isPushRunning, now }: PullConditions,
): Promise<AppliedPage> {
  const { epoch, hasMore, serverTime } = page;
  const state = await getSyncState(transaction);
  const reportPaths = state && state.epoch !== epoch ? await startNewEpoch(transaction) : [];
  const unsentItems = await listUnsentItems(transaction, snapshot);
  const isRepeatRequired = hasOverlappingPush(page, unsentItems, isPushRunning);
  const cursor = isRepeatRequired ? (state?.cursor ?? '') : page.cursor;
  const lastPulledAt = hasMore ? state?.lastPulledAt : now.toISOString();
  const clockOffsetMs = getClockOffsetMs(serverTime, now);
  await upsertRows(transaction, syncState, [{ id: 1, cursor, epoch, lastPulledAt, clockOffsetMs }]);

  const hasUnsentChange = createUnsentChangeLookup(unsentItems);
  await saveFleetRecords(transaction, page, hasUnsentChange);
  if (!hasMore) await createMissingFleetIndexes(transaction);
  await upsertRows(transaction, templates, page.templates);
  await upsertRows(transaction, libraryDocuments, page.libraryDocuments);
  await deleteWithdrawnManuals(transaction, page);
  await upsertRows(transaction, mountings, page.mountings);
  await savePulledOrders(transaction, page.workOrders, hasUnsentChange);
  await saveTrackerRecords(transaction, page.workOrders, clockOffsetMs);
  await acknowledgeStoredFiles(transaction, page.workOrders, now);
  const obsoletePaths = [
    ...reportPaths,
    ...(await applyChildTombstones(transaction, page)),
    ...(await applyOrderTombstones(transaction, page)),
    ...(await pruneOutbox(transaction, new Date(now.getTime() - ACKNOWLEDGED_RETENTION_MS))),
  ];
  return { isRepeatRequired, obsoletePaths };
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
