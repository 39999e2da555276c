import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Column } from '@/components/Layout';
import { PasswordField } from '@/components/PasswordField';
import { Text } from '@/components/Text';
import { useSessionStore } from '@/store/sessionStore';

import { signInSchema } from './signInSchema';

interface SignInFormProps {
  /** Hides the e-mail field, so that the form can sign in to this account only. */
  fixedEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ fixedEmail, onSignedIn }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useMutation({ mutationFn: useSessionStore((session) => session.signIn) });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: fixedEmail ?? '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials, { onSuccess: onSignedIn });
  });

  return (
    <Column gap="lg">
      {fixedEmail === undefined && (
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={signIn.error} />
      <Button
        label={t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={() => void submitForm()}
      />
      <Text variant="caption" color="muted" align="center">
        {t('auth.forgotPassword')}
      </Text>
    </Column>
  );
}
