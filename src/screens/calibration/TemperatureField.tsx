import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

import type { PointTexts } from './usePointForm';

interface TemperatureFieldProps extends TextFieldProps {
  control: Control<PointTexts>;
  name: keyof PointTexts;
  label: string;
}

/** Has its own sign button, because the decimal keypad of iOS has no minus key. */
export function TemperatureField({
  control,
  name,
  ...fieldProps
}: TemperatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      unit={t('calibration.temperature.unit')}
      trailing={
        <IconButton
          icon="plus-minus"
          color="accent"
          accessibilityLabel={t('calibration.toggleSign', { label: fieldProps.label })}
          onPress={() => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`)}
        />
      }
    />
  );
}
