import { eq } from 'drizzle-orm';

import type { Device } from '@/api/types';
import type { Transaction } from '@/database/connection';
import { enqueueOutboxItem } from '@/database/outbox';
import { findDeviceByImei } from '@/database/queries/deviceSearch';
import { devices } from '@/database/schema/fleet';
import {
  normalizeIccid,
  normalizeSimPhoneNumber,
  validateIccid,
  validateSimPhoneNumber,
} from '@/domain/sim';

import type { ServiceContext, SyncContext } from '../context';
import { RecordError, requireRecord, requireTechnician } from '../recordError';

type Sim = Pick<Device, 'simPhoneNumber' | 'iccid'>;

/** A blank or missing field keeps the stored value, as it does on the server. */
export interface SimInput {
  simPhoneNumber?: string;
  iccid?: string;
}

export function parseSim(input: SimInput, storedSim: Sim | null): Sim {
  const simPhoneNumber = normalizeSimPhoneNumber(input.simPhoneNumber ?? '');
  const iccid = normalizeIccid(input.iccid ?? '');
  const errorCode = validateSimPhoneNumber(simPhoneNumber) ?? validateIccid(iccid);
  if (errorCode) {
    throw new RecordError(
      errorCode,
      `simPhoneNumber "${simPhoneNumber}" or iccid "${iccid}" is invalid`,
    );
  }
  return {
    simPhoneNumber: simPhoneNumber || (storedSim?.simPhoneNumber ?? null),
    iccid: iccid || (storedSim?.iccid ?? null),
  };
}

export function enqueueDeviceItem(
  { platform }: SyncContext,
  transaction: Transaction,
  { id, imei, serial, model, simPhoneNumber, iccid }: Device,
): Promise<void> {
  return enqueueOutboxItem(transaction, {
    id: platform.createUuid(),
    workOrderId: null,
    entity: 'device',
    entityId: id,
    op: 'upsert',
    payload: { imei, serial, model, simPhoneNumber, iccid },
  });
}

export async function saveSim(
  context: ServiceContext,
  transaction: Transaction,
  device: Device,
  sim: Sim,
): Promise<void> {
  if (sim.simPhoneNumber === device.simPhoneNumber && sim.iccid === device.iccid) return;
  await transaction.update(devices).set(sim).where(eq(devices.id, device.id));
  await enqueueDeviceItem(context, transaction, { ...device, ...sim });
}

/** Identifies the device by its IMEI, because a push can remap its id. */
export async function updateSim(
  context: ServiceContext,
  input: SimInput & { imei: string },
): Promise<void> {
  requireTechnician(context, 'updateSim');
  await context.database.runTransaction(async (transaction) => {
    const row = await findDeviceByImei(transaction, input.imei);
    const device = requireRecord(row, `Device with imei ${input.imei}`);
    await saveSim(context, transaction, device, parseSim(input, device));
  });
}
