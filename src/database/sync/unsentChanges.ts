import { gt, max, or, sql } from 'drizzle-orm';

import type { PullPage } from '@/api/types';

import type { Executor } from '../connection';
import { isUnacknowledged } from '../outbox';
import { definePreparedQuery } from '../preparedQuery';
import { hasAnyRow } from './rowSets';
import { type OutboxItem, outboxItems } from '../schema/sync';
import type { SensorCalibration } from '../schema/tracker';

/** The outbox as it was before a request. */
export interface OutboxSnapshot {
  unacknowledgedSequences: number[];
  lastSequence: number;
}

/**
 * Tells whether a response may lack a local change. The key is the record's id, `getStepKey` or
 * `getCalibrationKey`.
 */
export type HasUnsentChange = (entity: OutboxItem['entity'], key: string) => boolean;

export function getStepKey(stepResult: { workOrderId: string; stepId: string }): string {
  return `${stepResult.workOrderId}/${stepResult.stepId}`;
}

export function getCalibrationKey(calibration: Omit<SensorCalibration, 'id'>): string {
  return `${calibration.workOrderId}/${calibration.deviceId}/${calibration.sensor}`;
}

type Change = [entity: OutboxItem['entity'], key: string];

function listChanges({ entity, entityId, payload }: OutboxItem): Change[] {
  if ('values' in payload) return [['stepResult', getStepKey(payload)]];
  if ('points' in payload) return [['sensorCalibration', getCalibrationKey(payload)]];
  const change: Change = [entity, entityId];
  // A link or a removal also changes the device's vehicle.
  return 'previousVehicleId' in payload ? [change, ['device', payload.deviceId]] : [change];
}

export function listChangedKeys(items: OutboxItem[], entity: OutboxItem['entity']): string[] {
  return items
    .flatMap(listChanges)
    .filter(([changedEntity]) => changedEntity === entity)
    .map(([, key]) => key);
}

const { sequence } = outboxItems;

const prepareLastSequenceQuery = definePreparedQuery((executor) =>
  executor.select({ sequence: max(sequence) }).from(outboxItems),
);
const prepareUnacknowledgedQuery = definePreparedQuery((executor) =>
  executor.select({ sequence }).from(outboxItems).where(isUnacknowledged),
);

export async function takeOutboxSnapshot(executor: Executor): Promise<OutboxSnapshot> {
  const last = await prepareLastSequenceQuery(executor).get();
  const rows = await prepareUnacknowledgedQuery(executor).all();
  return {
    unacknowledgedSequences: rows.map((row) => row.sequence),
    lastSequence: last?.sequence ?? 0,
  };
}

const prepareUnsentItemsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(outboxItems)
    .where(
      or(
        isUnacknowledged,
        sql`${sequence} in (select value from json_each(${sql.placeholder('sequences')}))`,
        gt(sequence, sql.placeholder('lastSequence')),
      ),
    ),
);

/** Includes items acknowledged since the snapshot, because the response can be older than they are. */
export function listUnsentItems(
  executor: Executor,
  { unacknowledgedSequences, lastSequence }: OutboxSnapshot,
): Promise<OutboxItem[]> {
  const sequences = JSON.stringify(unacknowledgedSequences);
  return prepareUnsentItemsQuery(executor).all({ sequences, lastSequence });
}

export function createUnsentChangeLookup(items: OutboxItem[]): HasUnsentChange {
  const keys = new Set(items.flatMap(listChanges).map((change) => change.join(':')));
  return (entity, key) => keys.size > 0 && keys.has(`${entity}:${key}`);
}

/**
 * The server sends a skipped record again only if it applies a push after it read `page`. For a
 * push that overlapped the pull, the phone cannot tell which came first.
 */
export function hasOverlappingPush(
  page: PullPage,
  unsentItems: OutboxItem[],
  isPushRunning: boolean,
): boolean {
  const pushedItems = unsentItems
    .filter(({ entity }) => entity !== 'file')
    .filter(({ state, isSent }) => state === 'acknowledged' || (isSent && isPushRunning));
  const hasPushedChange = createUnsentChangeLookup(pushedItems);
  return (
    page.workOrders.some(({ id }) => pushedItems.some((item) => item.workOrderId === id)) ||
    page.companies.some(({ id }) => hasPushedChange('company', id)) ||
    hasAnyRow(page.vehicles, listChangedKeys(pushedItems, 'vehicle')) ||
    hasAnyRow(page.devices, listChangedKeys(pushedItems, 'device'))
  );
}
