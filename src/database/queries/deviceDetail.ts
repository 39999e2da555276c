import { desc, eq } from 'drizzle-orm';

import type { Vehicle } from '@/api/types';

import type { Executor } from '../connection';
import { type DeviceSummary, findDevice } from './deviceSearch';
import { deviceLinks } from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { workOrders } from '../schema/workOrders';

interface DeviceLinkSummary {
  id: string;
  workOrderId: string;
  orderNumber: string | null;
  plate: string;
  linkedAt: string;
  unlinkedAt: string | null;
}

export interface DeviceDetail {
  device: DeviceSummary;
  vehicle: Vehicle | null;
  carrierName: string | null;
  /** The links of the orders on this phone, newest first. */
  links: DeviceLinkSummary[];
}

function listDeviceLinks(executor: Executor, deviceId: string): Promise<DeviceLinkSummary[]> {
  return executor
    .select({
      id: deviceLinks.id,
      workOrderId: deviceLinks.workOrderId,
      orderNumber: workOrders.number,
      plate: vehicles.plate,
      linkedAt: deviceLinks.linkedAt,
      unlinkedAt: deviceLinks.unlinkedAt,
    })
    .from(deviceLinks)
    .innerJoin(workOrders, eq(workOrders.id, deviceLinks.workOrderId))
    .innerJoin(vehicles, eq(vehicles.id, deviceLinks.vehicleId))
    .where(eq(deviceLinks.deviceId, deviceId))
    .orderBy(desc(deviceLinks.linkedAt));
}

export async function findDeviceDetail(
  executor: Executor,
  deviceId: string,
): Promise<DeviceDetail | null> {
  const device = await findDevice(executor, deviceId);
  const references = await executor
    .select({ vehicle: vehicles, carrierName: companies.name })
    .from(devices)
    .leftJoin(vehicles, eq(vehicles.id, devices.vehicleId))
    .leftJoin(companies, eq(companies.id, devices.carrierId))
    .where(eq(devices.id, deviceId))
    .get();
  if (!device || !references) return null;
  return { device, ...references, links: await listDeviceLinks(executor, deviceId) };
}
