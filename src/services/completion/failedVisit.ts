import { and, eq } from 'drizzle-orm';

import type { FailureReason } from '@/api/types';
import { commands } from '@/database/schema/tracker';
import type { Position } from '@/platform';

import type { ServiceContext } from '../context';
import { saveCompletion } from './completeOrder';
import { getServerTimeMs } from './evidence';
import { saveRemoval } from '../devices/deviceRemovals';
import { editOrder } from '../orders/orderChange';
import { readChangedOrder } from '../orders/orderDetail';
import { requireTechnician, requireText } from '../recordError';

interface FailedVisitInput {
  workOrderId: string;
  reason: FailureReason;
  note: string;
  /** Whether the trackers that the order has linked stay on the vehicle. */
  keepsDevices: boolean;
  position: Position | null;
}

/** Ends the order as not completed. Whatever it has captured so far stays on it. */
export function recordFailedVisit(
  context: ServiceContext,
  { workOrderId, reason, note, keepsDevices, position }: FailedVisitInput,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    requireTechnician(context, 'recordFailedVisit');
    if (reason === 'other') requireText(note, 'note');
    const detail = await readChangedOrder(change);
    for (const { id } of keepsDevices ? [] : detail.devices) {
      await saveRemoval(change, id, reason === 'faulty_device' ? 'returned_faulty' : 'van_stock');
    }
    await change.transaction
      .delete(commands)
      .where(and(eq(commands.workOrderId, workOrderId), eq(commands.status, 'queued')));
    await saveCompletion(change, detail, {
      serverTimeMs: getServerTimeMs(detail, context.clock.now()),
      position,
      failureReason: reason,
      failureNote: note.trim() || null,
    });
  });
}
