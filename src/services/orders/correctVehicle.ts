import { moveLinkedDevices } from '@/database/queries/linkedDevices';

import type { ServiceContext } from '../context';
import { requireTechnician } from '../recordError';
import { editOrder, enqueueOrderHeader, updateOrderRow } from './orderChange';
import { upsertVehicle, type VehicleInput } from './vehicles';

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

    const change = { context, transaction, order: { ...order, vehicleId } };
    await updateOrderRow(change, { vehicleId });
    await enqueueOrderHeader(change);
    // The server moves the links when it applies the header, so they need no outbox item.
    await moveLinkedDevices(transaction, order, vehicleId);
  });
}
