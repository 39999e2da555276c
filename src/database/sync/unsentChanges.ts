import { gt, max, or } from 'drizzle-orm';

import { inJsonArray } from '../bulk';
import type { Executor } from '../connection';
import { isUnacknowledged } from '../outbox';
import { type OutboxItem, outboxItems } from '../schema/sync';

/** The outbox as it was before a request. */
export interface OutboxSnapshot {
  unacknowledgedSequences: number[];
  lastSequence: number;
}

/** Tells whether a response may lack a local change. A step result's key is `getStepKey`. */
export type HasUnsentChange = (entity: OutboxItem['entity'], key: string) => boolean;

export function getStepKey(stepResult: { workOrderId: string; stepId: string }): string {
  return `${stepResult.workOrderId}/${stepResult.stepId}`;
}

function getChangeKeys({ entity, entityId, payload }: OutboxItem): string[] {
  if ('values' in payload) return [`stepResult:${getStepKey(payload)}`];
  // Linking also moves the device to the order's vehicle.
  if ('linkedAt' in payload) return [`deviceLink:${entityId}`, `device:${payload.deviceId}`];
  return [`${entity === 'file' ? 'attachment' : entity}:${entityId}`];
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
export async function loadUnsentChanges(
  executor: Executor,
  snapshot: OutboxSnapshot,
): Promise<HasUnsentChange> {
  const { sequence } = outboxItems;
  const items = await executor
    .select()
    .from(outboxItems)
    .where(
      or(
        isUnacknowledged,
        inJsonArray(sequence, snapshot.unacknowledgedSequences),
        gt(sequence, snapshot.lastSequence),
      ),
    );
  const keys = new Set(items.flatMap(getChangeKeys));
  return (entity, key) => keys.has(`${entity}:${key}`);
}
