import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Requirement } from '@/database/schema/library';

import type { RequirementInputProps, TypedInputProps } from './inputProps';
import { getRequirementErrorMessage } from './inputText';
import { PhotoInput } from './PhotoInput';
import { CheckInput, ChoiceInput } from './SelectionInputs';
import { NoteInput, NumberInput, SerialInput } from './TextInputs';

const INPUT_COMPONENTS: Record<Requirement['type'], ComponentType<TypedInputProps>> = {
  photo: PhotoInput,
  serial: SerialInput,
  check: CheckInput,
  number: NumberInput,
  note: NoteInput,
  choice: ChoiceInput,
};

export const RequirementInput = memo(function RequirementInput(
  props: RequirementInputProps,
): ReactElement {
  const { t } = useTranslation();
  const { requirement, errorCode, isErrorShown, onValueChange } = props;
  const { type, label, required } = requirement;
  const Input = INPUT_COMPONENTS[type];
  return (
    <Input
      {...props}
      label={required ? label : t('guide.optionalLabel', { label })}
      error={
        isErrorShown && errorCode ? getRequirementErrorMessage(requirement, errorCode) : undefined
      }
      onChange={(value) => onValueChange(requirement.id, value)}
    />
  );
});
