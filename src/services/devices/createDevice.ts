import { type DeviceSummary, findDeviceByImei } from '@/database/queries/deviceSearch';
import { buildDeviceSearchKey, devices } from '@/database/schema/fleet';
import { normalizeIdentifier, validateSerial } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';

import type { ServiceContext } from '../context';
import { RecordError, requireTechnician } from '../recordError';
import { enqueueDeviceItem, parseSim, saveSim, type SimInput } from './sim';

export interface NewDeviceInput extends SimInput {
  imei: string;
  serial: string;
  model: string;
}

/** If the phone already knows the IMEI, it resolves to that device and changes only its SIM. */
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
  const fields = {
    imei: normalizeIdentifier(input.imei),
    serial: normalizeIdentifier(input.serial),
    model: input.model.trim(),
  };
  return database.runTransaction(async (transaction) => {
    const existing = await findDeviceByImei(transaction, fields.imei);
    const sim = parseSim(input, existing);
    if (existing) {
      await saveSim(context, transaction, existing, sim);
      return { ...existing, ...sim };
    }

    const searchKey = buildDeviceSearchKey(fields.imei, fields.serial);
    const device = await transaction
      .insert(devices)
      .values({ ...fields, ...sim, id: platform.createUuid(), searchKey })
      .returning()
      .get();
    await enqueueDeviceItem(context, transaction, device);
    return { ...device, plate: null, companyName: null };
  });
}
