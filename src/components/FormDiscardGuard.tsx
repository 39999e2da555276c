import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { DiscardGuard } from './DiscardGuard';

interface FormDiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** A DiscardGuard for a react-hook-form form, whose first change then renders only this component. */
export function FormDiscardGuard<Values extends FieldValues, Output>({
  control,
}: FormDiscardGuardProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control });
  return <DiscardGuard hasChanges={isDirty} />;
}
