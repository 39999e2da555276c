import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Transaction } from '../connection';
import { deviceLinks } from '../schema/evidence';
import { devices } from '../schema/fleet';
import type { WorkOrder } from '../schema/workOrders';

/** Moves the active links of `order`, and their devices, from `order.vehicleId` to `vehicleId`. */
export async function moveLinkedDevices(
  transaction: Transaction,
  order: WorkOrder,
  vehicleId: string,
): Promise<void> {
  const links = await transaction
    .update(deviceLinks)
    .set({ vehicleId })
    .where(and(eq(deviceLinks.workOrderId, order.id), isNull(deviceLinks.unlinkedAt)))
    .returning();
  const deviceIds = links.map((link) => link.deviceId);
  await transaction
    .update(devices)
    .set({ vehicleId })
    .where(and(inArray(devices.id, deviceIds), eq(devices.vehicleId, order.vehicleId)));
}
