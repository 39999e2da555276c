import { and, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import { inJsonArray } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { buildIsCleanCondition } from './syncState';
import { attachments } from '../schema/evidence';
import { workOrders } from '../schema/workOrders';

export interface LocalFileSizes {
  photoBytes: number;
  documentBytes: number;
  removableBytes: number;
}

const isLocal = isNotNull(attachments.localUri);
const isPhoto = inArray(attachments.kind, ['photo', 'signature']);

// An unfinished order needs its files offline, even those that the server already has.
const isRemovable = and(
  isNotNull(attachments.remoteKey),
  isNotNull(workOrders.syncedAt),
  buildIsCleanCondition(workOrders.id),
);

function sumSizeBytes(condition: SQL | undefined): SQL<number> {
  return sql<number>`total(${attachments.sizeBytes}) filter (where ${condition})`;
}

export async function getLocalFileSizes(executor: Executor): Promise<LocalFileSizes> {
  const [sizes] = await executor
    .select({
      photoBytes: sumSizeBytes(isPhoto),
      documentBytes: sumSizeBytes(sql`not ${isPhoto}`),
      removableBytes: sumSizeBytes(isRemovable),
    })
    .from(attachments)
    .innerJoin(workOrders, eq(workOrders.id, attachments.workOrderId))
    .where(isLocal);
  return sizes ?? { photoBytes: 0, documentBytes: 0, removableBytes: 0 };
}

export async function getDatabaseSizeBytes(executor: Executor): Promise<number> {
  const [sizeBytes] = await executor.get<[number]>(
    sql`select page_count * page_size from pragma_page_count(), pragma_page_size()`,
  );
  return sizeBytes;
}

export function listRemovableFiles(executor: Executor): Promise<{ id: string; path: string }[]> {
  return executor
    .select({ id: attachments.id, path: sql<string>`${attachments.localUri}` })
    .from(attachments)
    .innerJoin(workOrders, eq(workOrders.id, attachments.workOrderId))
    .where(and(isLocal, isRemovable));
}

export async function clearLocalUris(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .update(attachments)
    .set({ localUri: null })
    .where(inJsonArray(attachments.id, ids));
}
