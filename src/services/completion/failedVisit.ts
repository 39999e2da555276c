import type { FailureReason } from '@/api/types';
import { deleteUnattemptedOrderCommands } from '@/database/queries/commands';
import type { Position } from '@/platform';

import type { ServiceContext } from '../context';
import { saveCompletion } from './completeOrder';
import { getServerTimeMs } from './evidence';
import { deleteRemoval, saveRemoval } from '../devices/deviceRemovals';
import { editOrder } from '../orders/orderChange';
import { readChangedOrder } from '../orders/orderDetail';
import { requireTechnician, requireText } from '../recordError';

interface FailedVisitInput {
  workOrderId: string;
  reason: FailureReason;
  note: string;
  /** Whether the trackers that the order has linked stay on the vehicle. */
  keepsDevices: boolean;
  /** Whether the old trackers that the order has removed are back on the vehicle. */
  hasRefittedDevices?: boolean;
  position: Position | null;
}

/** Ends the order as not completed. Whatever it has captured so far stays on it. */
export function recordFailedVisit(
  context: ServiceContext,
  { workOrderId, reason, note, keepsDevices, hasRefittedDevices, position }: FailedVisitInput,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    requireTechnician(context, 'recordFailedVisit');
    if (reason === 'other') requireText(note, 'note');
    const detail = await readChangedOrder(change);
    for (const { device } of hasRefittedDevices ? detail.removedDevices : []) {
      await deleteRemoval(change, device.id);
    }
    for (const { id } of keepsDevices ? [] : detail.devices) {
      await saveRemoval(change, id, reason === 'faulty_device' ? 'returned_faulty' : 'van_stock');
    }
    await deleteUnattemptedOrderCommands(change.transaction, workOrderId);
    await saveCompletion(change, detail, {
      serverTimeMs: getServerTimeMs(detail, context.clock.now()),
      position,
      failureReason: reason,
      failureNote: note.trim() || null,
    });
  });
}
