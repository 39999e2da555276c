import { and, eq, max, notExists } from 'drizzle-orm';

import type { PullPage } from '@/api/types';
import { getClockOffsetMs } from '@/domain/clock';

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
import { savePulledFleet } from './pullFleet';
import { savePulledOrders } from './pullOrders';
import { saveTrackerRecords } from './pullTrackerRecords';
import { requeueForReplay } from './requeue';
import { confirmPulledRecords, markRecordsUnconfirmed } from './unconfirmedRecords';
import {
  createUnsentChangeLookup,
  hasOverlappingPush,
  listUnsentItems,
  type OutboxSnapshot,
} from './unsentChanges';
import { getSyncState } from '../queries/syncState';
import { attachments } from '../schema/evidence';
import { libraryDocuments, templates } from '../schema/library';
import { outboxItems, syncState } from '../schema/sync';
import { mountings } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

const ACKNOWLEDGED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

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
  await markRecordsUnconfirmed(transaction);
  return deleteServerCreatedRows(transaction);
}

/** Resolves to the paths of the files to delete after the commit. */
async function finishPull(transaction: Transaction, now: Date): Promise<string[]> {
  await createMissingFleetIndexes(transaction);
  return pruneOutbox(transaction, new Date(now.getTime() - ACKNOWLEDGED_RETENTION_MS));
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

  await savePulledFleet(transaction, page, unsentItems);
  await upsertRows(transaction, templates, page.templates);
  await upsertRows(transaction, libraryDocuments, page.libraryDocuments);
  await deleteWithdrawnManuals(transaction, page);
  await upsertRows(transaction, mountings, page.mountings);
  await savePulledOrders(transaction, page.workOrders, createUnsentChangeLookup(unsentItems));
  await saveTrackerRecords(transaction, page.workOrders, clockOffsetMs);
  await acknowledgeStoredFiles(transaction, page.workOrders, now);
  await confirmPulledRecords(transaction, page);
  const obsoletePaths = [
    ...reportPaths,
    ...(await applyChildTombstones(transaction, page)),
    ...(await applyOrderTombstones(transaction, page)),
    ...(hasMore ? [] : await finishPull(transaction, now)),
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
