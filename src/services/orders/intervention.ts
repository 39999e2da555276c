import { findOrderWithReferences } from '@/database/queries/orderRecords';
import { listVehicleDevices } from '@/database/queries/vehicleDevices';

import type { ServiceContext } from '../context';
import { editOrder, enqueueOrderItem, type OrderChange, updateOrderRow } from './orderChange';
import { findActiveLinkId, insertDeviceLink } from '../devices/deviceLinks';

/** With several trackers on the vehicle, the user chooses one in the guide instead. */
async function linkRepairedDevice(change: OrderChange): Promise<void> {
  const { transaction, order } = change;
  const references = await findOrderWithReferences(transaction, order.id);
  if (references?.template.workOrderType !== 'repair') return;
  const [device, otherDevice] = await listVehicleDevices(transaction, order.vehicleId);
  if (device && !otherDevice && !(await findActiveLinkId(change, device.id))) {
    await insertDeviceLink(change, device);
  }
}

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
  await linkRepairedDevice(change);
}

export function startIntervention(context: ServiceContext, workOrderId: string): Promise<void> {
  return editOrder(context, workOrderId, markOrderStarted);
}
