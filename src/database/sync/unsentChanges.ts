import { gt, max, or } from 'drizzle-orm';

import type { PullPage } from '@/api/types';

import { inJsonArray } from '../bulk';
import type { Executor } from '../connection';
import { isUnacknowledged } from '../outbox';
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

function getChangeKeys({ entity, entityId, payload }: OutboxItem): string[] {
  if ('values' in payload) return [`stepResult:${getStepKey(payload)}`];
  if ('points' in payload) return [`sensorCalibration:${getCalibrationKey(payload)}`];
  // A link or a removal also changes the device's vehicle.
  if ('previousVehicleId' in payload)
    return [`${entity}:${entityId}`, `device:${payload.deviceId}`];
  return [`${entity}:${entityId}`];
}

export async function takeOutboxSnapshot(executor: Executor): Promise<OutboxSnapshot> {
  const { sequence } = outboxItems;
  const [last] = await executor.select({ sequence: max(sequence) }).from(outboxItems);
  const rows = await executor.select({ sequence }).from(outboxItems).where(isUnacknowledged);
  return {
    unacknowledgedSequences: rows.map((row) => row.sequence),
    lastSequence: last?.sequence ?? 0,
  };
}

/** Includes items acknowledged since `snapshot`, because the response can be older than they are. */
export function listUnsentItems(
  executor: Executor,
  snapshot: OutboxSnapshot,
): Promise<OutboxItem[]> {
  const { sequence } = outboxItems;
  return executor
    .select()
    .from(outboxItems)
    .where(
      or(
        isUnacknowledged,
        inJsonArray(sequence, snapshot.unacknowledgedSequences),
        gt(sequence, snapshot.lastSequence),
      ),
    );
}

export function createUnsentChangeLookup(items: OutboxItem[]): HasUnsentChange {
  const keys = new Set(items.flatMap(getChangeKeys));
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
    page.vehicles.some(({ id }) => hasPushedChange('vehicle', id)) ||
    page.devices.some(({ id }) => hasPushedChange('device', id))
  );
}
