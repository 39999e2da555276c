import { and, eq, isNull } from 'drizzle-orm';

import type { Device } from '@/api/types';
import type { Transaction } from '@/database/connection';
import { type DeviceSummary, findDevice } from '@/database/queries/deviceSearch';
import { listOrderDevices } from '@/database/queries/orderRecords';
import { convertToServerTime } from '@/database/queries/syncState';
import { findRemoval } from '@/database/queries/vehicleDevices';
import { deviceLinks } from '@/database/schema/evidence';
import { devices } from '@/database/schema/fleet';
import { outboxItems } from '@/database/schema/sync';
import { commands } from '@/database/schema/tracker';

import type { ServiceContext } from '../context';
import { insertNote } from '../orders/notes';
import {
  assertNotSignedOff,
  editOrder,
  enqueueChildDeletion,
  enqueueOrderItem,
  type OrderChange,
} from '../orders/orderChange';
import { RecordError, requireRecord } from '../recordError';

export interface DeviceReference {
  workOrderId: string;
  deviceId: string;
}

export async function endActiveLinks(
  transaction: Transaction,
  deviceId: string,
  unlinkedAt: string,
): Promise<void> {
  await transaction
    .update(deviceLinks)
    .set({ unlinkedAt })
    .where(and(eq(deviceLinks.deviceId, deviceId), isNull(deviceLinks.unlinkedAt)));
}

export async function insertDeviceLink(change: OrderChange, device: Device): Promise<void> {
  const { context, transaction, order } = change;
  const { vehicleId, companyId, carrierId } = order;
  const id = context.platform.createUuid();
  const link = {
    workOrderId: order.id,
    deviceId: device.id,
    linkedAt: await convertToServerTime(transaction, context.clock.now()),
  };

  await endActiveLinks(transaction, device.id, link.linkedAt);
  await transaction.insert(deviceLinks).values({ ...link, id, vehicleId });
  await transaction
    .update(devices)
    .set({ vehicleId, companyId, carrierId })
    .where(eq(devices.id, device.id));
  await enqueueOrderItem(change, {
    entity: 'deviceLink',
    entityId: id,
    op: 'upsert',
    payload: { ...link, previousVehicleId: device.vehicleId },
  });
}

export async function findActiveLinkId(
  change: OrderChange,
  deviceId: string,
): Promise<string | undefined> {
  const linked = await listOrderDevices(change.transaction, change.order.id);
  return linked.find(({ id, unlinkedAt }) => id === deviceId && unlinkedAt === null)?.deviceLinkId;
}

function insertRelinkNote(change: OrderChange, device: DeviceSummary): Promise<void> {
  const owner = device.companyName === null ? '' : ` (${device.companyName})`;
  const text = `Tracker ${device.imei} was moved from vehicle ${device.plate ?? device.vehicleId}${owner}.`;
  return insertNote(change, { kind: 'relink', deviceId: device.id, text });
}

/** Rejects with `relink_unconfirmed` for a device on another vehicle, until the user confirms. */
export function linkDevice(
  context: ServiceContext,
  { workOrderId, deviceId, isRelinkConfirmed }: DeviceReference & { isRelinkConfirmed?: boolean },
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    if (await findActiveLinkId(change, deviceId)) return;
    assertNotSignedOff(change.order);
    if (await findRemoval(change.transaction, workOrderId, deviceId)) {
      throw new RecordError(
        'device_removed',
        `Work order ${workOrderId} has removed device ${deviceId}`,
      );
    }

    const { role, companyId } = context.user;
    const device = requireRecord(
      await findDevice(change.transaction, deviceId),
      `Device ${deviceId}`,
    );
    const isRelink = device.vehicleId !== null && device.vehicleId !== change.order.vehicleId;
    if (role === 'self_installer' && (isRelink || device.companyId !== companyId)) {
      throw new RecordError(
        'device_not_available',
        `Device ${deviceId} is not available to role ${role}`,
      );
    }
    if (isRelink && !isRelinkConfirmed) {
      throw new RecordError(
        'relink_unconfirmed',
        `Device ${deviceId} is on vehicle ${device.vehicleId}`,
      );
    }

    await insertDeviceLink(change, device);
    if (isRelink) await insertRelinkNote(change, device);
  });
}

/** Known only for a link that this phone made. The next pull corrects any other. */
async function findPreviousVehicleId(
  transaction: Transaction,
  linkId: string,
): Promise<string | null> {
  const item = await transaction
    .select({ payload: outboxItems.payload })
    .from(outboxItems)
    .where(and(eq(outboxItems.entity, 'deviceLink'), eq(outboxItems.entityId, linkId)))
    .get();
  return item && 'previousVehicleId' in item.payload ? item.payload.previousVehicleId : null;
}

/** Removes a device that was added by mistake, with the commands still queued for it. */
export function unlinkDevice(
  context: ServiceContext,
  { workOrderId, deviceId }: DeviceReference,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    const { transaction, order } = change;
    assertNotSignedOff(order);
    const linkId = requireRecord(
      await findActiveLinkId(change, deviceId),
      `Link of device ${deviceId}`,
    );
    const vehicleId = await findPreviousVehicleId(transaction, linkId);
    await transaction.delete(deviceLinks).where(eq(deviceLinks.id, linkId));
    await enqueueChildDeletion(change, 'deviceLink', linkId);
    await transaction.update(devices).set({ vehicleId }).where(eq(devices.id, deviceId));
    await transaction
      .delete(commands)
      .where(
        and(
          eq(commands.workOrderId, workOrderId),
          eq(commands.deviceId, deviceId),
          eq(commands.status, 'queued'),
        ),
      );
  });
}
