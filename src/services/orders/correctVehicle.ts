import { moveLinkedDevices } from '@/database/queries/linkedDevices';

import type { ServiceContext } from '../context';
import { RecordError, requireTechnician } from '../recordError';
import { assertNotSignedOff, editOrder, enqueueOrderHeader, updateOrderRow } from './orderChange';
import { type OrderDetail, readChangedOrder } from './orderDetail';
import { upsertVehicle, type VehicleInput } from './vehicles';

/** A repaired or removed tracker is on record on the first vehicle, so it cannot follow the order. */
function assertNoVehicleDevice({ order, template, devices, removedDevices }: OrderDetail): void {
  if (
    (template.workOrderType === 'repair' && devices.length > 0) ||
    removedDevices.some(({ removal }) => removal.previousVehicleId === order.vehicleId)
  ) {
    throw new RecordError(
      'vehicle_in_use',
      `Work order ${order.id} has a device of vehicle ${order.vehicleId}`,
    );
  }
}

/**
 * Another plate moves the order and its devices to another vehicle. The first one is not renamed,
 * because the mistyped plate can be that of a real vehicle with a history of its own.
 */
export async function correctOrderVehicle(
  context: ServiceContext,
  { workOrderId, vehicle }: { workOrderId: string; vehicle: VehicleInput },
): Promise<void> {
  requireTechnician(context, 'correctOrderVehicle');
  await editOrder(context, workOrderId, async ({ transaction, order }) => {
    const vehicleId = await upsertVehicle(context, transaction, order.companyId, vehicle);
    if (vehicleId === order.vehicleId) return;

    assertNotSignedOff(order);
    assertNoVehicleDevice(await readChangedOrder({ context, transaction, order }));
    const change = { context, transaction, order: { ...order, vehicleId } };
    await updateOrderRow(change, { vehicleId });
    await enqueueOrderHeader(change);
    // The server moves the links when it applies the header, so they need no outbox item.
    await moveLinkedDevices(transaction, order, vehicleId);
  });
}
