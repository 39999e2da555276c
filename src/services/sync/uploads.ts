import { Semaphore } from 'async-mutex';
import { eq } from 'drizzle-orm';

import { getErrorCode } from '@/api/errors';
import { uploadMedia } from '@/api/media';
import { attachments } from '@/database/schema/evidence';
import type { FilePayload, OutboxItem } from '@/database/schema/sync';
import { rejectItem } from '@/database/sync/pushResults';
import { acknowledgeItems, type UploadableItem } from '@/database/sync/queues';

import type { SyncContext } from '../context';
import { isRejection, postponeItems, saveFailure } from './retry';
import type { UpdateSyncStatus } from './status';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

function rejectFile(context: SyncContext, item: UploadableItem, errorCode: string): Promise<void> {
  return saveFailure(context, item.epoch, async (transaction) => {
    const [attachment] = await transaction
      .update(attachments)
      .set({ uploadState: 'failed' })
      .where(eq(attachments.id, item.entityId))
      .returning();
    if (attachment) await rejectItem(transaction, item, errorCode);
    // A replayed file of an order that has left this phone, so the user could not replace it.
    else await acknowledgeItems(transaction, [item], context.clock.now());
  });
}

async function uploadFile(
  context: SyncContext,
  item: UploadableItem,
  onProgress: (sentFraction: number) => void,
): Promise<void> {
  const { api, database, platform, clock } = context;
  const { localUri: path, mime } = item.payload as FilePayload;
  const attachmentId = item.entityId;
  try {
    if (!(await platform.files.hasFile(path)))
      return await rejectFile(context, item, 'file_missing');
    const { remoteKey } = await uploadMedia(api, platform.files, {
      attachmentId,
      path,
      mime,
      onProgress,
    });
    await database.runTransaction(async (transaction) => {
      await acknowledgeItems(transaction, [item], clock.now());
      await transaction
        .update(attachments)
        .set({ uploadState: 'uploaded', remoteKey })
        .where(eq(attachments.id, attachmentId));
    });
  } catch (error) {
    if (isRejection(error)) await rejectFile(context, item, getErrorCode(error));
    else await postponeItems(context, { items: [item], epoch: item.epoch }, error);
  }
}

export async function uploadFiles(
  context: SyncContext,
  items: UploadableItem[],
  updateStatus: UpdateSyncStatus,
): Promise<void> {
  const semaphore = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);
  const sentFractions = new Map<string, number>();

  function reportProgress({ entityId }: OutboxItem, sentFraction: number | null): void {
    if (sentFraction === null) sentFractions.delete(entityId);
    else sentFractions.set(entityId, sentFraction);
    updateStatus({ uploadProgress: Object.fromEntries(sentFractions) });
  }

  const uploads = items.map((item) =>
    semaphore
      .runExclusive(() => {
        reportProgress(item, 0);
        return uploadFile(context, item, (sentFraction) => reportProgress(item, sentFraction));
      })
      .finally(() => reportProgress(item, null)),
  );
  // Even after an unexpected error, the run must not end while other uploads continue.
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}
