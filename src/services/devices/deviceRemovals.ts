import { and, eq, isNull } from 'drizzle-orm';

import type { Disposition } from '@/api/types';
import { findDevice } from '@/database/queries/deviceSearch';
import { convertToServerTime } from '@/database/queries/syncState';
import { findRemoval } from '@/database/queries/vehicleDevices';
import { deviceRemovals } from '@/database/schema/evidence';
import { devices } from '@/database/schema/fleet';

import type { ServiceContext } from '../context';
import { type DeviceReference, endActiveLinks, findActiveLinkId } from './deviceLinks';
import {
  assertNotSignedOff,
  editOrder,
  enqueueChildDeletion,
  enqueueOrderItem,
  type OrderChange,
} from '../orders/orderChange';
import { RecordError, requireRecord } from '../recordError';

/** For a device that the order has already removed, it changes only the disposition. */
export async function saveRemoval(
  change: OrderChange,
  deviceId: string,
  disposition: Disposition,
): Promise<void> {
  const { context, transaction, order } = change;
  const device = requireRecord(await findDevice(transaction, deviceId), `Device ${deviceId}`);
  const storedRemoval = await findRemoval(transaction, order.id, deviceId);
  const { id, ...payload } = {
    id: context.platform.createUuid(),
    workOrderId: order.id,
    deviceId,
    removedAt: await convertToServerTime(transaction, context.clock.now()),
    previousVehicleId: device.vehicleId,
    ...storedRemoval,
    disposition,
  };
  if (!storedRemoval) {
    await endActiveLinks(transaction, deviceId, payload.removedAt);
    await transaction.update(devices).set({ vehicleId: null }).where(eq(devices.id, deviceId));
  }
  await transaction
    .insert(deviceRemovals)
    .values({ ...payload, id })
    .onConflictDoUpdate({ target: deviceRemovals.id, set: { disposition } });
  await enqueueOrderItem(change, { entity: 'deviceRemoval', entityId: id, op: 'upsert', payload });
}

export function removeDevice(
  context: ServiceContext,
  { workOrderId, deviceId, disposition }: DeviceReference & { disposition: Disposition },
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    assertNotSignedOff(change.order);
    if (await findActiveLinkId(change, deviceId)) {
      throw new RecordError(
        'device_linked',
        `Work order ${workOrderId} has linked device ${deviceId}`,
      );
    }
    await saveRemoval(change, deviceId, disposition);
  });
}

/** The device returns to its vehicle, unless another order has linked it since. */
export async function deleteRemoval(change: OrderChange, deviceId: string): Promise<void> {
  const { transaction, order } = change;
  const removal = requireRecord(
    await findRemoval(transaction, order.id, deviceId),
    `Removal of device ${deviceId}`,
  );
  await transaction.delete(deviceRemovals).where(eq(deviceRemovals.id, removal.id));
  await enqueueChildDeletion(change, 'deviceRemoval', removal.id);
  await transaction
    .update(devices)
    .set({ vehicleId: removal.previousVehicleId })
    .where(and(eq(devices.id, deviceId), isNull(devices.vehicleId)));
}

export function undoRemoval(
  context: ServiceContext,
  { workOrderId, deviceId }: DeviceReference,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    assertNotSignedOff(change.order);
    await deleteRemoval(change, deviceId);
  });
}
