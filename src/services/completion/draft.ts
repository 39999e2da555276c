import { and, eq } from 'drizzle-orm';

import type { Executor } from '@/database/connection';
import { attachments } from '@/database/schema/evidence';
import { type CompletionDraft, completionDrafts } from '@/database/schema/workOrders';
import type { TemporaryFile } from '@/platform';

import {
  deleteAttachmentRow,
  deleteUnusedFile,
  storeAttachment,
} from '../attachments/attachmentStore';
import type { ServiceContext } from '../context';
import { editOrder, type OrderChange } from '../orders/orderChange';
import { requireText } from '../recordError';
import type { CustomerContact } from './evidence';

async function updateDraft(
  { transaction, order }: OrderChange,
  values: Partial<CompletionDraft>,
): Promise<void> {
  await transaction
    .insert(completionDrafts)
    .values({ ...values, workOrderId: order.id })
    .onConflictDoUpdate({ target: completionDrafts.workOrderId, set: values });
}

async function findSignatureId(executor: Executor, workOrderId: string): Promise<string | null> {
  const signature = await executor
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.workOrderId, workOrderId), eq(attachments.kind, 'signature')))
    .get();
  return signature?.id ?? null;
}

export function saveCustomerContact(
  context: ServiceContext,
  { workOrderId, ...contact }: CustomerContact & { workOrderId: string },
): Promise<void> {
  return editOrder(context, workOrderId, (change) => updateDraft(change, contact));
}

/** Replaces an earlier signature, or the reason why nobody signed. */
export async function saveSignature(
  context: ServiceContext,
  { workOrderId, image }: { workOrderId: string; image: TemporaryFile },
): Promise<void> {
  const replacedAttachmentId = await findSignatureId(context.database.reader, workOrderId);
  const file = { ...image, fileName: 'signature.png' };
  await storeAttachment(
    context,
    { workOrderId, kind: 'signature', file, replacedAttachmentId },
    (change) => updateDraft(change, { unsignedReason: null }),
  );
}

/** Deletes the signature, if there is one, in the transaction of `applyChange`. */
export async function deleteSignature(
  context: ServiceContext,
  workOrderId: string,
  applyChange: (change: OrderChange) => Promise<void>,
): Promise<void> {
  const signature = await editOrder(context, workOrderId, async (change) => {
    await applyChange(change);
    const signatureId = await findSignatureId(change.transaction, workOrderId);
    return signatureId === null ? null : deleteAttachmentRow(change, signatureId);
  });
  await deleteUnusedFile(context, signature?.localUri ?? null);
}

export function saveUnsignedReason(
  context: ServiceContext,
  { workOrderId, reason }: { workOrderId: string; reason: string },
): Promise<void> {
  return deleteSignature(context, workOrderId, (change) =>
    updateDraft(change, { unsignedReason: requireText(reason, 'unsignedReason') }),
  );
}
