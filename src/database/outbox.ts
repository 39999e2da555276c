import { and, desc, eq, inArray } from 'drizzle-orm';

import type { PushItem } from '@/api/types';

import type { Transaction } from './connection';
import { type FilePayload, type OutboxItem, outboxItems } from './schema/sync';

/** `workOrderId` is null for a company, vehicle or device. */
export type NewOutboxItem = PushItem & { workOrderId: string | null };

export interface NewFileUpload extends FilePayload {
  id: string;
  workOrderId: string;
  attachmentId: string;
}

type Change = Pick<OutboxItem, 'id' | 'op' | 'payload'>;

export const isUnacknowledged = inArray(outboxItems.state, ['pending', 'rejected']);

export const INITIAL_RETRY_STATE = {
  state: 'pending',
  attempts: 0,
  lastError: null,
  nextAttemptAt: null,
} as const;

/** A step result carries only changed values; every other payload is the whole record. */
function mergePayloads(earlier: Change['payload'], later: Change['payload']): Change['payload'] {
  if ('values' in earlier && 'values' in later) {
    return { ...later, values: { ...earlier.values, ...later.values } };
  }
  return later;
}

/** Keeps the position of `item`, which the server must not have applied. */
export async function supersedeOutboxItem(
  transaction: Transaction,
  item: OutboxItem,
  change: Change,
): Promise<void> {
  await transaction
    .update(outboxItems)
    .set({
      ...(item.state === 'rejected' && INITIAL_RETRY_STATE),
      id: change.id,
      op: change.op,
      payload: mergePayloads(item.payload, change.payload),
      isSent: false,
    })
    .where(eq(outboxItems.sequence, item.sequence));
}

/**
 * Call it in the transaction that writes the record. `item` supersedes a rejected item of the same
 * record, and the keystrokes of one step result coalesce until they are sent.
 */
export async function enqueueOutboxItem(
  transaction: Transaction,
  item: NewOutboxItem,
): Promise<void> {
  if (item.entity === 'attachment' && item.op === 'delete') {
    await transaction
      .delete(outboxItems)
      .where(and(eq(outboxItems.entity, 'file'), eq(outboxItems.entityId, item.entityId)));
  }

  const [latest] = await transaction
    .select()
    .from(outboxItems)
    .where(and(eq(outboxItems.entity, item.entity), eq(outboxItems.entityId, item.entityId)))
    .orderBy(desc(outboxItems.sequence))
    .limit(1);

  if (latest && (latest.state === 'rejected' || (item.entity === 'stepResult' && !latest.isSent))) {
    await supersedeOutboxItem(transaction, latest, item);
  } else {
    await transaction.insert(outboxItems).values(item);
  }
}

/** Call it after `enqueueOutboxItem` for the attachment, whose metadata must arrive first. */
export async function enqueueFileUpload(
  transaction: Transaction,
  { id, workOrderId, attachmentId, localUri, mime }: NewFileUpload,
): Promise<void> {
  await transaction.insert(outboxItems).values({
    id,
    workOrderId,
    entity: 'file',
    entityId: attachmentId,
    op: 'upsert',
    payload: { localUri, mime },
  });
}
