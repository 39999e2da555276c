import type { SyncNotice } from '@/database/schema/sync';
import { deleteConflicts, deleteNotices } from '@/database/sync/conflicts';
import { requeueFailedItems } from '@/database/sync/requeue';

import type { ServiceContext } from '../context';

/** Resends rejected items too, and resets the attempt count. A null `workOrderId` means all. */
export async function retrySync(
  { database, sync }: ServiceContext,
  workOrderId: string | null,
): Promise<void> {
  await database.runTransaction((transaction) => requeueFailedItems(transaction, workOrderId));
  await sync.syncNow();
}

export function dismissConflicts({ database }: ServiceContext, workOrderId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteConflicts(transaction, workOrderId));
}

export function dismissNotice({ database }: ServiceContext, notice: SyncNotice): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteNotices(transaction, notice.kind, [notice.workOrderId]),
  );
}
