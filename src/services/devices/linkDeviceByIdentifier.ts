import { searchLocalDevices } from '@/database/queries/deviceSearch';
import { normalizeIdentifier, validateSerial } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';

import type { ServiceContext } from '../context';
import { RecordError, requireText } from '../recordError';
import { linkDevice } from './deviceLinks';
import { cacheServerDevices } from './serverSearch';

async function findDeviceId({ database }: ServiceContext, key: string): Promise<string | null> {
  const matches = await searchLocalDevices(database.reader, key);
  return matches.find(({ imei, serial }) => imei === key || serial === key)?.id ?? null;
}

/** Links by the full IMEI or serial, which is all that a self-installer may search for. */
export async function linkDeviceByIdentifier(
  context: ServiceContext,
  { workOrderId, identifier }: { workOrderId: string; identifier: string },
): Promise<void> {
  const key = normalizeIdentifier(requireText(identifier, 'identifier'));
  // Every IMEI has the format of a serial too.
  const formatError = validateSerial(key);
  if (formatError) throw new RecordError(formatError, `identifier "${key}" is invalid`);

  if ((await findDeviceId(context, key)) === null) await cacheServerDevices(context, key);
  const deviceId = await findDeviceId(context, key);
  if (deviceId === null) {
    const isMistypedImei = validateImei(key) === 'imei_check_digit';
    throw new RecordError(
      isMistypedImei ? 'imei_check_digit' : 'device_not_available',
      `No available device has the identifier "${key}"`,
    );
  }
  await linkDevice(context, { workOrderId, deviceId });
}
