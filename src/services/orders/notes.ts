import { and, eq } from 'drizzle-orm';

import { type OrderNote, orderNotes } from '@/database/schema/evidence';

import type { ServiceContext } from '../context';
import { requireRecord, requireTechnician, requireText } from '../recordError';
import { editOrder, enqueueChildDeletion, enqueueOrderItem, type OrderChange } from './orderChange';

interface NoteInput {
  workOrderId: string;
  text: string;
}

export async function insertNote(
  change: OrderChange,
  note: Pick<OrderNote, 'kind' | 'deviceId' | 'text'>,
): Promise<void> {
  const { context, transaction, order } = change;
  const id = context.platform.createUuid();
  const payload = {
    ...note,
    text: requireText(note.text, 'Note text'),
    workOrderId: order.id,
    createdAt: context.clock.now().toISOString(),
  };
  await transaction.insert(orderNotes).values({ ...payload, id });
  await enqueueOrderItem(change, { entity: 'orderNote', entityId: id, op: 'upsert', payload });
}

export function addNote(context: ServiceContext, { workOrderId, text }: NoteInput): Promise<void> {
  return editOrder(context, workOrderId, (change) =>
    insertNote(change, { kind: 'free', deviceId: null, text }),
  );
}

/** Only a free note can be deleted; the other kinds are an audit record. */
export function deleteNote(
  context: ServiceContext,
  { workOrderId, noteId }: { workOrderId: string; noteId: string },
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    const [note] = await change.transaction
      .delete(orderNotes)
      .where(
        and(
          eq(orderNotes.id, noteId),
          eq(orderNotes.workOrderId, workOrderId),
          eq(orderNotes.kind, 'free'),
        ),
      )
      .returning();
    await enqueueChildDeletion(change, 'orderNote', requireRecord(note, `Free note ${noteId}`).id);
  });
}

export async function overrideFirmware(
  context: ServiceContext,
  { workOrderId, deviceId, text }: NoteInput & { deviceId: string },
): Promise<void> {
  requireTechnician(context, 'overrideFirmware');
  await editOrder(context, workOrderId, (change) =>
    insertNote(change, { kind: 'firmware_override', deviceId, text }),
  );
}
