import { and, eq } from 'drizzle-orm';

import { enqueueFileUpload } from '@/database/outbox';
import { type Attachment, attachments } from '@/database/schema/evidence';
import type { PhotoTarget } from '@/domain/photos';
import type { TemporaryFile } from '@/platform';

import type { ServiceContext } from '../context';
import {
  assertOrderEditable,
  enqueueChildDeletion,
  enqueueOrderItem,
  type OrderChange,
  runOrderTransaction,
} from '../orders/orderChange';
import { requireRecord } from '../recordError';
import { getAttachmentPath } from './attachmentPath';

interface NewAttachment extends Partial<PhotoTarget> {
  workOrderId: string;
  kind: 'photo' | 'document' | 'signature';
  file: TemporaryFile;
  /** Deleted in the transaction that adds the new attachment. */
  replacedAttachmentId?: string | null;
}

/** A file that the server refused blocks the sync, so it can be removed from a completed order. */
export async function deleteAttachmentRow(
  change: OrderChange,
  attachmentId: string,
): Promise<Attachment> {
  const [row] = await change.transaction
    .delete(attachments)
    .where(and(eq(attachments.id, attachmentId), eq(attachments.workOrderId, change.order.id)))
    .returning();
  const attachment = requireRecord(row, `Attachment ${attachmentId}`);
  if (attachment.uploadState !== 'failed') assertOrderEditable(change.order);
  await enqueueChildDeletion(change, 'attachment', attachmentId);
  return attachment;
}

/** No row refers to the file any more, so a failure only leaves storage in use. */
export async function deleteUnusedFile(
  { platform }: ServiceContext,
  path: string | null,
): Promise<void> {
  if (path !== null) await platform.files.deleteFile(path).catch(() => undefined);
}

/**
 * Copies the file out of the purgeable cache before its row commits, and resolves to the new id.
 * `beforeInsert` runs in the same transaction, after the replaced attachment is deleted.
 */
export async function storeAttachment(
  context: ServiceContext,
  { file, replacedAttachmentId, ...fields }: NewAttachment,
  beforeInsert?: (change: OrderChange) => Promise<void>,
): Promise<string> {
  const { files, createUuid } = context.platform;
  const { workOrderId } = fields;
  const { fileName, mime, sizeBytes } = file;
  const id = createUuid();
  const localUri = getAttachmentPath(context, { id, fileName });
  try {
    await files.importFile(file.uri, localUri);
    const sha256 = await files.computeSha256(localUri);
    const createdAt = context.clock.now().toISOString();
    const payload = { ...fields, fileName, mime, sizeBytes, sha256, createdAt };

    const replaced = await runOrderTransaction(context, workOrderId, async (change) => {
      const deleted = replacedAttachmentId
        ? await deleteAttachmentRow(change, replacedAttachmentId)
        : null;
      if (!deleted) assertOrderEditable(change.order);
      await beforeInsert?.(change);
      await change.transaction
        .insert(attachments)
        .values({ ...payload, id, localUri, uploadState: 'pending' });
      await enqueueOrderItem(change, { entity: 'attachment', entityId: id, op: 'upsert', payload });
      const upload = { id: createUuid(), workOrderId, attachmentId: id, localUri, mime };
      await enqueueFileUpload(change.transaction, upload);
      return deleted;
    });
    await deleteUnusedFile(context, replaced?.localUri ?? null);
    return id;
  } catch (error) {
    await deleteUnusedFile(context, localUri);
    throw error;
  }
}

export async function deleteAttachment(
  context: ServiceContext,
  { workOrderId, attachmentId }: { workOrderId: string; attachmentId: string },
): Promise<void> {
  const attachment = await runOrderTransaction(context, workOrderId, (change) =>
    deleteAttachmentRow(change, attachmentId),
  );
  await deleteUnusedFile(context, attachment.localUri);
}
