import type { ReactElement } from 'react';

import { Checkbox } from '@/components/Checkbox';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { TextField } from '@/components/TextField';

import type { TypedInputProps } from './inputProps';

export function CheckInput({
  isReadOnly,
  label,
  error,
  value,
  onChange,
}: TypedInputProps): ReactElement {
  return (
    <Checkbox
      label={label}
      error={error}
      isChecked={value === true}
      isDisabled={isReadOnly}
      onChange={onChange}
    />
  );
}

export function ChoiceInput({
  isReadOnly,
  requirement,
  label,
  error,
  value,
  onChange,
}: TypedInputProps): ReactElement {
  const selectedOption = typeof value === 'string' ? value : null;
  if (isReadOnly) return <TextField readOnly label={label} value={selectedOption ?? ''} />;
  return (
    <Field label={label} error={error}>
      <ChipGroup
        accessibilityLabel={label}
        options={requirement.options}
        selectedOption={selectedOption}
        onSelect={(option) => onChange(option === value && !requirement.required ? null : option)}
      />
    </Field>
  );
}
