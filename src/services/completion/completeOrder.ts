import type { WorkOrder } from '@/database/schema/workOrders';
import { getCompletionBlockers } from '@/domain/completion';
import type { Position } from '@/platform';

import type { ServiceContext } from '../context';
import { markOrderStarted } from '../orders/intervention';
import {
  editOrder,
  enqueueOrderItem,
  type OrderChange,
  updateOrderRow,
} from '../orders/orderChange';
import { type OrderDetail, readChangedOrder } from '../orders/orderDetail';
import { RecordError } from '../recordError';
import {
  buildCompletionEvidence,
  getAcceptance,
  getPendingCommands,
  getServerTimeMs,
} from './evidence';

interface Completion extends Partial<Pick<WorkOrder, 'failureReason' | 'failureNote'>> {
  serverTimeMs: number;
  position: Position | null;
}

const NO_ACCEPTANCE = {
  customerContactName: '',
  customerContactPhone: null,
  signatureMediaId: null,
  unsignedReason: null,
};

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

/** After a sign-off, the order keeps the location of the signing instead of `position`. */
export async function saveCompletion(
  change: OrderChange,
  detail: OrderDetail,
  { serverTimeMs, position, ...failure }: Completion,
): Promise<void> {
  const location = detail.order.signOff ?? position;
  const completion = {
    completedAt: new Date(serverTimeMs).toISOString(),
    completedLat: location?.latitude ?? null,
    completedLng: location?.longitude ?? null,
    completedAccuracyMeters: location?.accuracyMeters ?? null,
    ...(failure.failureReason && !detail.order.signOff ? NO_ACCEPTANCE : getAcceptance(detail)),
    ...failure,
  };
  await updateOrderRow(change, {
    ...completion,
    progress: 'completed',
    completedById: change.context.user.id,
  });
  await enqueueOrderItem(change, {
    entity: 'completion',
    entityId: detail.order.id,
    op: 'upsert',
    payload: {
      ...completion,
      pinnedTemplateId: detail.template.id,
      vehicleId: detail.order.vehicleId,
      deviceLinkIds: detail.devices.map(({ deviceLinkId }) => deviceLinkId),
      diagnosticRunIds: detail.devices.flatMap(({ latestRun }) => latestRun?.id ?? []),
      attachmentIds: detail.attachments.map(({ id }) => id),
    },
  });
}

/** A null `position` completes the order with no location. */
export function completeOrder(
  context: ServiceContext,
  { workOrderId, position }: { workOrderId: string; position: Position | null },
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    const detail = await readChangedOrder(change);
    const serverTimeMs = getServerTimeMs(detail, context.clock.now());
    assertCompletable(detail, serverTimeMs);
    await markOrderStarted(change);
    await saveCompletion(change, detail, { serverTimeMs, position });
  });
}
