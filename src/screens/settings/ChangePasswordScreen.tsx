import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormDiscardGuard } from '@/components/FormDiscardGuard';
import { PasswordField } from '@/components/PasswordField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isWrongPasswordError, useChangePassword } from '@/hooks/useChangePassword';
import type { RootScreenProps } from '@/navigation/routes';

import { MIN_PASSWORD_LENGTH, passwordSchema } from './passwordSchema';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const change = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });
  const header = <ScreenHeader title={t('settings.password.title')} />;

  function showFieldError(error: Error): void {
    if (!isWrongPasswordError(error)) return;
    setError('currentPassword', { message: t('errors.wrong_password') }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ currentPassword, newPassword }) => {
    if (change.isPending) return;
    change.mutate({ currentPassword, newPassword }, { onError: showFieldError });
  });

  if (change.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="circle-check"
          tone="success"
          title={t('settings.password.changedTitle')}
          message={t('settings.password.changedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner error={isWrongPasswordError(change.error) ? null : change.error} />
          <Button
            label={t('settings.password.save')}
            isLoading={change.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('settings.password.minLength', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordField
        control={control}
        name="confirmation"
        label={t('settings.password.confirmation')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Banner tone="neutral" icon="circle-info" message={t('settings.password.otherPhones')} />
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
