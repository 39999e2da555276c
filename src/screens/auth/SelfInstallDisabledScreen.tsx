import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSyncNow } from '@/hooks/useSync';
import { useSessionStore } from '@/store/sessionStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';

export function SelfInstallDisabledScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useServiceContext();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const signOut = useMutation({ mutationFn: useSessionStore((session) => session.signOut) });
  // A sync refreshes the profile, and the navigator leaves this screen once the flag is on.
  const sync = useSyncNow();
  return (
    <Screen
      hasIconPattern
      footer={
        <>
          {sync.isSuccess && (
            <Banner
              tone="neutral"
              icon="circle-info"
              message={t(
                isOnline ? 'auth.selfInstallDisabled.stillDisabled' : 'errors.unreachable',
              )}
            />
          )}
          <Button
            icon="rotate-right"
            label={t('auth.selfInstallDisabled.checkAgain')}
            isLoading={sync.isPending}
            onPress={() => sync.mutate()}
          />
          <Button
            variant="secondary"
            label={t('settings.signOut.action')}
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </>
      }
    >
      <EmptyState
        icon="lock"
        title={t('auth.selfInstallDisabled.title')}
        message={t('auth.selfInstallDisabled.message')}
      >
        <Row justify="center">
          <Badge icon="user" tone="neutral" label={user.email} />
        </Row>
      </EmptyState>
    </Screen>
  );
}
