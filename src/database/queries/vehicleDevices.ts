import { and, eq, sql } from 'drizzle-orm';

import type { Device, Mounting } from '@/api/types';

import type { Executor } from '../connection';
import { definePreparedQuery } from '../preparedQuery';
import { type DeviceRemoval, deviceRemovals } from '../schema/evidence';
import { devices } from '../schema/fleet';
import { mountings } from '../schema/tracker';

export interface RemovedDevice {
  device: Device;
  removal: DeviceRemoval;
}

export function listVehicleDevices(executor: Executor, vehicleId: string): Promise<Device[]> {
  return executor.select().from(devices).where(eq(devices.vehicleId, vehicleId));
}

export function listMountings(executor: Executor, vehicleId: string): Promise<Mounting[]> {
  return executor.select().from(mountings).where(eq(mountings.vehicleId, vehicleId));
}

const prepareRemovalQuery = definePreparedQuery((executor) =>
  executor
    .select({ device: devices, removal: deviceRemovals })
    .from(deviceRemovals)
    .innerJoin(devices, eq(devices.id, deviceRemovals.deviceId))
    .where(eq(deviceRemovals.workOrderId, sql.placeholder('workOrderId')))
    .orderBy(deviceRemovals.removedAt),
);

export function listRemovedDevices(
  executor: Executor,
  workOrderId: string,
): Promise<RemovedDevice[]> {
  return prepareRemovalQuery(executor).all({ workOrderId });
}

export function findRemoval(
  executor: Executor,
  workOrderId: string,
  deviceId: string,
): Promise<DeviceRemoval | undefined> {
  return executor
    .select()
    .from(deviceRemovals)
    .where(and(eq(deviceRemovals.workOrderId, workOrderId), eq(deviceRemovals.deviceId, deviceId)))
    .get();
}
