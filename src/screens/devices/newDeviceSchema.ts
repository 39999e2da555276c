import { z } from 'zod';

import { validateSerial } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';
import { validateIccid, validateSimPhoneNumber } from '@/domain/sim';
import { i18n } from '@/i18n';
import { getErrorCodeMessage } from '@/i18n/errorMessages';

function buildIdentifierSchema(validateText: (text: string) => string | null): z.ZodString {
  return z.string().superRefine((text, context) => {
    const errorCode = validateText(text);
    if (errorCode) context.addIssue(getErrorCodeMessage(errorCode));
  });
}

export const simSchema = z.object({
  simPhoneNumber: buildIdentifierSchema(validateSimPhoneNumber),
  iccid: buildIdentifierSchema(validateIccid),
});

export const newDeviceSchema = simSchema.extend({
  imei: buildIdentifierSchema(validateImei),
  serial: buildIdentifierSchema(validateSerial),
  model: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('devices.new.modelRequired') }),
});
