import { fetchSetupMessage } from '@/api/commands';
import { normalizeSimPhoneNumber } from '@/domain/sim';

import type { ServiceContext } from '../context';
import { type DeviceLinkReference, pushDeviceLink } from './deviceLink';
import { updateSim } from '../devices/sim';
import { RecordError, requireText } from '../recordError';

const LAST_APN_KEY = 'lastSetupApn';

interface SetupMessageInput extends DeviceLinkReference {
  imei: string;
  simPhoneNumber: string;
  /** Empty leaves the tracker's APN unchanged. */
  apn: string;
}

/** A fleet's SIMs usually share one APN. */
export async function getLastSetupApn({ platform }: ServiceContext): Promise<string> {
  return (await platform.settingsStore.getItem(LAST_APN_KEY)) ?? '';
}

/** Saves the SIM's number on the device, and opens the SMS app with the server's set-up message. */
export async function openSetupMessage(
  context: ServiceContext,
  input: SetupMessageInput,
): Promise<void> {
  const { api, platform } = context;
  const phoneNumber = requireText(normalizeSimPhoneNumber(input.simPhoneNumber), 'simPhoneNumber');
  await updateSim(context, input);
  await platform.settingsStore.setItem(LAST_APN_KEY, input.apn);

  const deviceId = await pushDeviceLink(context, input);
  const { text } = await fetchSetupMessage(api, deviceId, input.apn || null);
  try {
    await platform.links.openSms(phoneNumber, text);
  } catch (error) {
    throw new RecordError('sms_unavailable', `openSms failed: ${String(error)}`);
  }
}
