import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { ScanButton } from '@/components/scanner/ScanButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { normalizeIdentifier } from '@/domain/identifiers';

import type { TypedInputProps } from './inputProps';
import { formatRangeHint } from './inputText';

// The numeric keypads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** An error waits until the field is left, because "1" on the way to "12.6" is not a mistake. */
function useTextFieldProps(input: TypedInputProps): TextFieldProps & { value: string } {
  const [isFocused, setIsFocused] = useState(false);
  const value = typeof input.value === 'string' ? input.value : '';
  return {
    value,
    label: input.label,
    error: isFocused && !input.isHighlighted ? undefined : input.error,
    isValid: input.errorCode === undefined && value.trim() !== '',
    readOnly: input.isReadOnly,
    onChangeText: input.onChange,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}

export function NoteInput(input: TypedInputProps): ReactElement {
  return <TextField {...useTextFieldProps(input)} isValid={false} multiline />;
}

export function NumberInput(input: TypedInputProps): ReactElement {
  const { min, unit } = input.requirement;
  return (
    <TextField
      {...useTextFieldProps(input)}
      unit={unit ?? undefined}
      placeholder={input.isReadOnly ? undefined : formatRangeHint(input.requirement)}
      keyboardType={min !== null && min >= 0 ? 'decimal-pad' : SIGNED_NUMBER_KEYBOARD}
    />
  );
}

export function SerialInput(input: TypedInputProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = useTextFieldProps(input);
  const { isReadOnly, requirement, onChange } = input;

  // The prefilled serial outlives its device when a wrong tracker is replaced.
  const devices = requirement.prefill === 'device_serial' && !isReadOnly ? input.devices : [];
  const linkedSerials = devices.map((device) => normalizeIdentifier(device.serial));
  const isLinkedSerial = linkedSerials.includes(normalizeIdentifier(fieldProps.value));
  const serial = isLinkedSerial || input.value === null ? undefined : linkedSerials[0];

  return (
    <TextField
      {...fieldProps}
      isMonospace
      autoCapitalize="characters"
      autoCorrect={false}
      trailing={!isReadOnly && <ScanButton kind="serial" onScanned={onChange} />}
      {...(serial !== undefined && {
        isValid: false,
        warning: t('guide.serial.mismatch', { serial }),
        action: { label: t('guide.serial.useLinked'), onPress: () => onChange(serial) },
      })}
    />
  );
}
