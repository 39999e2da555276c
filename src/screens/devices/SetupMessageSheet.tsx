import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormTextField } from '@/components/FormTextField';
import { PARAMETER_LIMITS, parseParameter } from '@/domain/parameters';
import { i18n } from '@/i18n';

import { simSchema } from './newDeviceSchema';
import { SimField } from './SimField';

const setupSchema = z.object({
  simPhoneNumber: simSchema.shape.simPhoneNumber
    .trim()
    .min(1, { error: () => i18n.t('errors.sim_phone_number') }),
  apn: z
    .string()
    .trim()
    .refine((text) => text === '' || parseParameter('apn', text) !== null, {
      error: () => i18n.t('configure.field.invalidApn', PARAMETER_LIMITS.apn),
    }),
});

export type SetupValues = z.infer<typeof setupSchema>;

interface SetupMessageSheetProps {
  values: SetupValues;
  isVisible: boolean;
  isLoading: boolean;
  error: Error | null;
  onSubmit: (values: SetupValues) => void;
  onClose: () => void;
}

export function SetupMessageSheet({
  values,
  onSubmit,
  ...sheetProps
}: SetupMessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<SetupValues>({
    values,
    resolver: zodResolver(setupSchema),
    mode: 'onTouched',
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="comment-sms"
      tone="info"
      title={t('devices.setupMessage.title')}
      message={`${t('devices.setupMessage.message')} ${t('devices.setupMessage.unchanged')}`}
      confirmLabel={t('devices.setupMessage.confirm')}
      onConfirm={() => void handleSubmit((texts) => onSubmit(texts))()}
    >
      <SimField control={control} name="simPhoneNumber" variant="inset" />
      <FormTextField
        control={control}
        name="apn"
        variant="inset"
        label={t('configure.parameter.apn.label')}
        hint={t('devices.setupMessage.apnHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
