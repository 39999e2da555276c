import { and, eq, inArray, isNull } from 'drizzle-orm';

import { deviceLinks } from '@/database/schema/evidence';
import { devices } from '@/database/schema/fleet';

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
    const movedLinks = await transaction
      .update(deviceLinks)
      .set({ vehicleId })
      .where(and(eq(deviceLinks.workOrderId, workOrderId), isNull(deviceLinks.unlinkedAt)))
      .returning();
    const deviceIds = movedLinks.map((link) => link.deviceId);
    await transaction.update(devices).set({ vehicleId }).where(inArray(devices.id, deviceIds));
  });
}
