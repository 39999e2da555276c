import { getCompletionBlockers } from '@/domain/completion';
import type { Position } from '@/platform';

import type { ServiceContext } from '../context';
import { markOrderStarted } from '../orders/intervention';
import { editOrder, enqueueOrderItem, updateOrderRow } from '../orders/orderChange';
import { type OrderDetail, readWorkOrder } from '../orders/orderDetail';
import { RecordError, requireRecord } from '../recordError';
import {
  buildCompletionEvidence,
  getCustomerContact,
  getPendingCommands,
  getServerTimeMs,
} from './evidence';

function assertCompletable(detail: OrderDetail, serverTimeMs: number): void {
  const { id } = detail.order;
  const blockers = getCompletionBlockers(buildCompletionEvidence(detail), serverTimeMs);
  if (blockers.length > 0) {
    const codes = blockers.map(({ code }) => code).join(', ');
    throw new RecordError('completion_blocked', `Work order ${id} has blockers: ${codes}`);
  }
  if (getPendingCommands(detail).length > 0) {
    throw new RecordError('commands_pending', `Work order ${id} has queued or sent commands`);
  }
}

/** A null `position` completes the order with no location. */
export function completeOrder(
  context: ServiceContext,
  { workOrderId, position }: { workOrderId: string; position: Position | null },
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    const detail = requireRecord(
      await readWorkOrder(context, workOrderId, change.transaction),
      `Work order ${workOrderId}`,
    );
    const serverTimeMs = getServerTimeMs(detail, context.clock.now());
    assertCompletable(detail, serverTimeMs);

    const contact = getCustomerContact(detail);
    const completion = {
      completedAt: new Date(serverTimeMs).toISOString(),
      completedLat: position?.latitude ?? null,
      completedLng: position?.longitude ?? null,
      completedAccuracyMeters: position?.accuracyMeters ?? null,
      customerContactName: contact.customerContactName.trim(),
      customerContactPhone: contact.customerContactPhone.trim() || null,
      signatureMediaId: detail.signature?.id ?? null,
      unsignedReason: detail.draft?.unsignedReason ?? null,
    };
    await markOrderStarted(change);
    await updateOrderRow(change, {
      ...completion,
      progress: 'completed',
      completedById: context.user.id,
    });
    await enqueueOrderItem(change, {
      entity: 'completion',
      entityId: workOrderId,
      op: 'upsert',
      payload: {
        ...completion,
        pinnedTemplateId: detail.template.id,
        deviceLinkIds: detail.devices.map(({ deviceLinkId }) => deviceLinkId),
        diagnosticRunIds: detail.devices.flatMap(({ latestRun }) => latestRun?.id ?? []),
        attachmentIds: detail.attachments.map(({ id }) => id),
      },
    });
  });
}
