import type { ServiceContext } from '../context';
import { editOrder, enqueueOrderItem, type OrderChange, updateOrderRow } from './orderChange';

/** Pins the template revision. Does nothing for an order that has already started. */
export async function markOrderStarted(change: OrderChange): Promise<void> {
  const { context, order } = change;
  if (order.progress !== 'open') return;

  const start = {
    startedAt: context.clock.now().toISOString(),
    pinnedTemplateId: order.templateId,
  };
  await updateOrderRow(change, { ...start, progress: 'in_progress' });
  await enqueueOrderItem(change, {
    entity: 'intervention',
    entityId: order.id,
    op: 'upsert',
    payload: { ...start, vehicleId: order.vehicleId },
  });
}

export function startIntervention(context: ServiceContext, workOrderId: string): Promise<void> {
  return editOrder(context, workOrderId, markOrderStarted);
}
