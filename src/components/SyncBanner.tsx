import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetrySync } from '@/hooks/useSync';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { Banner } from './Banner';
import { SYNC_INDICATOR_STYLES } from './SyncBadge';
import { Text } from './Text';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const indicator = useSyncIndicator();
  const pullErrorCode = useSyncStatusStore((status) => status.pullErrorCode);
  const retry = useRetrySync();

  switch (indicator?.state) {
    case 'offline':
      return <Banner {...SYNC_INDICATOR_STYLES.offline} message={t('sync.banner.offline')} />;
    case 'expired':
      return (
        <Banner
          {...SYNC_INDICATOR_STYLES.expired}
          message={t('sync.banner.expired')}
          action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('Reauthenticate') }}
        />
      );
    case 'error':
      return (
        <Banner
          {...SYNC_INDICATOR_STYLES.error}
          message={
            indicator.errorOrderCount > 0
              ? t('sync.banner.orderError', { count: indicator.errorOrderCount })
              : t('sync.banner.pullError')
          }
          action={{ label: t('common.retry'), onPress: () => retry.mutate(null) }}
        >
          {pullErrorCode !== null && (
            <Text variant="caption">{getErrorCodeMessage(pullErrorCode)}</Text>
          )}
        </Banner>
      );
    default:
      return null;
  }
}
