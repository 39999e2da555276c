import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanner/ScanButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

export const SIM_FIELD_NAMES = ['simPhoneNumber', 'iccid'] as const;

interface SimFieldProps<Values extends FieldValues> extends Pick<TextFieldProps, 'variant'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string> & (typeof SIM_FIELD_NAMES)[number];
}

export function SimField<Values extends FieldValues>({
  control,
  name,
  variant,
}: SimFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const isIccid = name === 'iccid';
  const key = isIccid ? 'devices.sim.iccid' : 'devices.sim.simPhoneNumber';
  return (
    <TextField
      ref={ref}
      variant={variant}
      label={t(key)}
      placeholder={t(`${key}Placeholder`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode={isIccid ? 'numeric' : 'tel'}
      // The system would offer the user's own number.
      autoComplete="off"
      isMonospace
      trailing={isIccid && <ScanButton kind="iccid" onScanned={onChange} />}
    />
  );
}
