import { and, eq } from 'drizzle-orm';

import { attachments } from '@/database/schema/evidence';
import { libraryDocuments } from '@/database/schema/library';
import { validateDocument } from '@/domain/documents';

import type { ServiceContext } from '../context';
import { editOrder, enqueueOrderItem } from '../orders/orderChange';
import { RecordError, requireRecord } from '../recordError';
import { storeAttachment } from './attachmentStore';

const PICKER_MIME_TYPES = ['application/pdf', 'image/*'];

/** Opens the system picker. Resolves to the attachment's id, or to null when the user cancels. */
export async function attachPickedDocument(
  context: ServiceContext,
  input: { workOrderId: string; replacedAttachmentId?: string },
): Promise<string | null> {
  const file = await context.platform.pickDocument(PICKER_MIME_TYPES);
  if (!file) return null;

  const errorCode = validateDocument(file);
  if (errorCode) {
    throw new RecordError(
      errorCode,
      `mime ${file.mime} with sizeBytes ${file.sizeBytes} is not accepted`,
    );
  }
  return storeAttachment(context, { ...input, kind: 'document', file });
}

/** The server already has the file, so nothing is uploaded. Resolves to the attachment's id. */
export function attachLibraryDocument(
  context: ServiceContext,
  { workOrderId, libraryDocumentId }: { workOrderId: string; libraryDocumentId: string },
): Promise<string> {
  return editOrder(context, workOrderId, async (change) => {
    const { transaction } = change;
    const existing = await transaction
      .select({ id: attachments.id })
      .from(attachments)
      .where(
        and(
          eq(attachments.workOrderId, workOrderId),
          eq(attachments.libraryDocumentId, libraryDocumentId),
        ),
      )
      .get();
    if (existing) return existing.id;

    const { fileName, mime, sizeBytes, sha256, remoteKey } = requireRecord(
      await transaction
        .select()
        .from(libraryDocuments)
        .where(eq(libraryDocuments.id, libraryDocumentId))
        .get(),
      `Library document ${libraryDocumentId}`,
    );
    const id = context.platform.createUuid();
    const createdAt = context.clock.now().toISOString();
    const file = { fileName, mime, sizeBytes, sha256 };
    const payload = { ...file, workOrderId, libraryDocumentId, createdAt, kind: 'manual' as const };
    await transaction
      .insert(attachments)
      .values({ ...payload, id, remoteKey, uploadState: 'uploaded' });
    await enqueueOrderItem(change, { entity: 'attachment', entityId: id, op: 'upsert', payload });
    return id;
  });
}
