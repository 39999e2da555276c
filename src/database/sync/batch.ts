import { and, eq, inArray, ne } from 'drizzle-orm';

import type { PushItem, PushRequest } from '@/api/types';

import type { Transaction } from '../connection';
import { findDependencyId } from './dependencies';
import { listQueueItems, updatePendingItems } from './queues';
import { getSyncState } from '../queries/syncState';
import { attachments } from '../schema/evidence';
import { type OutboxItem, outboxItems } from '../schema/sync';

const MAX_BATCH_ITEM_COUNT = 100;

/** Their results can change the ids or the version in later items, so they end a batch. */
const BATCH_ENDING_ENTITIES = ['vehicle', 'device', 'workOrder'];

/** `items` can be sent as `request`, or must wait for the queue `dependencyId`. */
export type PushBatch = { items: OutboxItem[]; epoch: string | null } & (
  { request: PushRequest } | { dependencyId: string }
);

function selectBatchItems(queue: OutboxItem[]): OutboxItem[] {
  // The completion waits for every other item and file, also for those queued after it.
  const sendable = queue.every((item) => item.entity === 'completion')
    ? queue
    : queue.filter((item) => item.entity !== 'completion' && item.entity !== 'file');
  if (sendable.some((item) => item.state === 'rejected')) return [];

  const items = sendable.slice(0, MAX_BATCH_ITEM_COUNT);
  const lastIndex = items.findIndex((item) => BATCH_ENDING_ENTITIES.includes(item.entity));
  return lastIndex === -1 ? items : items.slice(0, lastIndex + 1);
}

/** An id that another phone deleted stays, which tells the server why its evidence is gone. */
async function omitLocallyDeletedIds(transaction: Transaction, ids: string[]): Promise<string[]> {
  const { entity, entityId, op } = outboxItems;
  const deletions = await transaction
    .select({ entityId })
    .from(outboxItems)
    .where(and(eq(entity, 'attachment'), inArray(entityId, ids), eq(op, 'delete')));
  return ids.filter((id) => !deletions.some((deletion) => deletion.entityId === id));
}

async function buildPushItem(transaction: Transaction, item: OutboxItem): Promise<PushItem> {
  const { id, entity, entityId, op, version, payload } = item;
  const pushItem = { id, entity, entityId, op, version, payload } as PushItem;
  if (pushItem.entity !== 'completion') return pushItem;

  // A refused file can be replaced after completion, so the list is read when it is sent.
  const rows = await transaction
    .select({ id: attachments.id, kind: attachments.kind, localUri: attachments.localUri })
    .from(attachments)
    .where(and(eq(attachments.workOrderId, entityId), ne(attachments.kind, 'report')));
  const namedIds = await omitLocallyDeletedIds(transaction, pushItem.payload.attachmentIds);
  const attachmentIds = [...new Set([...namedIds, ...rows.map((row) => row.id)])];
  let { signatureMediaId } = pushItem.payload;
  if (signatureMediaId && !attachmentIds.includes(signatureMediaId)) {
    signatureMediaId = rows.find((row) => row.kind === 'signature')?.id ?? null;
  }
  const uploads = await transaction
    .select({ id: outboxItems.entityId })
    .from(outboxItems)
    .where(and(eq(outboxItems.entity, 'file'), inArray(outboxItems.entityId, attachmentIds)));
  // Another phone may never upload its file, and a restore can lose an admin's file.
  const nonLocalAttachmentIds = rows
    .filter((row) => row.localUri === null || !uploads.some(({ id }) => id === row.id))
    .map((row) => row.id);
  const files = { attachmentIds, nonLocalAttachmentIds, signatureMediaId };
  return { ...pushItem, payload: { ...pushItem.payload, ...files } };
}

/** Marks the items of a request as sent, so that no later edit coalesces into them. */
export async function claimPushBatch(
  transaction: Transaction,
  queueId: string,
): Promise<PushBatch | null> {
  const candidates = selectBatchItems(await listQueueItems(transaction, queueId));
  if (candidates.length === 0) return null;

  const epoch = (await getSyncState(transaction))?.epoch ?? null;
  const items: OutboxItem[] = [];
  for (const item of candidates) {
    const dependencyId = await findDependencyId(transaction, item);
    if (dependencyId && items.length === 0) return { items: candidates, epoch, dependencyId };
    if (dependencyId) break;
    items.push(item);
  }

  await updatePendingItems(transaction, items, { isSent: true });
  const pushItems = await Promise.all(items.map((item) => buildPushItem(transaction, item)));
  return { items, epoch, request: { epoch, items: pushItems } };
}
