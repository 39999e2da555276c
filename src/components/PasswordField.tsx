import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';
import { IconButton } from './IconButton';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
): ReactElement {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);
  return (
    <FormTextField
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isMasked ? 'eye' : 'eye-slash'}
          color="muted"
          accessibilityLabel={t(isMasked ? 'auth.showPassword' : 'auth.hidePassword')}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...props}
    />
  );
}
