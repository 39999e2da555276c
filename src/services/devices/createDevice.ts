import { enqueueOutboxItem } from '@/database/outbox';
import { type DeviceSummary, findDeviceByImei } from '@/database/queries/deviceSearch';
import { devices } from '@/database/schema/fleet';
import { normalizeIdentifier, validateSerial } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';
import { getDeviceSearchKey } from '@/domain/searchKeys';

import type { ServiceContext } from '../context';
import { RecordError, requireTechnician } from '../recordError';

export interface NewDeviceInput {
  imei: string;
  serial: string;
  model: string;
}

/** If the phone already knows the IMEI, it resolves to that device unchanged. */
export async function createDevice(
  context: ServiceContext,
  input: NewDeviceInput,
): Promise<DeviceSummary> {
  requireTechnician(context, 'createDevice');
  const errorCode = validateImei(input.imei) ?? validateSerial(input.serial);
  if (errorCode) {
    throw new RecordError(errorCode, `imei "${input.imei}" or serial "${input.serial}" is invalid`);
  }

  const { database, platform } = context;
  const payload = {
    imei: normalizeIdentifier(input.imei),
    serial: normalizeIdentifier(input.serial),
    model: input.model.trim(),
  };
  return database.runTransaction(async (transaction) => {
    const existing = await findDeviceByImei(transaction, payload.imei);
    if (existing) return existing;

    const device = await transaction
      .insert(devices)
      .values({ ...payload, id: platform.createUuid(), searchKey: getDeviceSearchKey(payload) })
      .returning()
      .get();
    await enqueueOutboxItem(transaction, {
      id: platform.createUuid(),
      workOrderId: null,
      entity: 'device',
      entityId: device.id,
      op: 'upsert',
      payload,
    });
    return { ...device, plate: null, companyName: null };
  });
}
