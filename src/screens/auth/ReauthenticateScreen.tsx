import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { RootScreenProps } from '@/navigation/routes';

import { SignInForm } from './SignInForm';
import { SignInLayout } from './SignInLayout';

export function ReauthenticateScreen({
  navigation,
}: RootScreenProps<'Reauthenticate'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useServiceContext();
  return (
    <SignInLayout header={<ScreenHeader title={t('auth.expired.header')} subtitle={user.email} />}>
      <EmptyState
        icon="user-lock"
        title={t('auth.expired.title')}
        message={t('auth.expired.message')}
      />
      <SignInForm fixedEmail={user.email} onSignedIn={() => navigation.goBack()} />
    </SignInLayout>
  );
}
