import type { Device, Disposition, Mounting } from '@/api/types';
import {
  listMountings,
  listRemovedDevices,
  listVehicleDevices,
} from '@/database/queries/vehicleDevices';
import type { WorkOrder } from '@/database/schema/workOrders';

import type { ServiceContext } from '../context';

/** A tracker that is on the order's vehicle, or that the order has removed. */
export interface ExistingDevice {
  device: Device;
  /** Null unless the order has removed the device. */
  disposition: Disposition | null;
  mounting: Mounting | null;
}

/** Sorted by IMEI, so that a removal does not reorder the list. */
export async function listExistingDevices(
  { database: { reader } }: ServiceContext,
  order: Pick<WorkOrder, 'id' | 'vehicleId'>,
): Promise<ExistingDevice[]> {
  const [fittedDevices, removedDevices, mountings] = await Promise.all([
    listVehicleDevices(reader, order.vehicleId),
    listRemovedDevices(reader, order.id),
    listMountings(reader, order.vehicleId),
  ]);
  const devices = [...fittedDevices, ...removedDevices.map(({ device }) => device)];
  return [...new Map(devices.map((device) => [device.id, device])).values()]
    .sort((first, second) => first.imei.localeCompare(second.imei))
    .map((device) => ({
      device,
      disposition:
        removedDevices.find((row) => row.device.id === device.id)?.removal.disposition ?? null,
      mounting: mountings.find(({ deviceId }) => deviceId === device.id) ?? null,
    }));
}
