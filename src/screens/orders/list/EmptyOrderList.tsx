import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useSyncNow, useSyncSummary } from '@/hooks/useSync';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSyncStatusStore } from '@/store/syncStatusStore';

const PROGRESS_SEGMENT_COUNT = 10;

function FirstSyncState(): ReactElement {
  const { t } = useTranslation();
  const syncing = useSyncNow();
  const { pullProgress, pullErrorCode } = useSyncStatusStore();
  if (pullErrorCode !== null) {
    return (
      <EmptyState
        icon="cloud-arrow-down"
        tone="danger"
        title={t('orders.firstSync.errorTitle')}
        message={getErrorCodeMessage(pullErrorCode)}
      >
        <Button
          icon="rotate-right"
          label={t('common.retry')}
          isLoading={syncing.isPending}
          onPress={() => syncing.mutate()}
        />
      </EmptyState>
    );
  }
  const { pulledCount, remainingCount } = pullProgress ?? { pulledCount: 0, remainingCount: 1 };
  return (
    <EmptyState
      icon="cloud-arrow-down"
      title={t('orders.firstSync.title')}
      message={t('orders.firstSync.message')}
    >
      <SegmentedProgress
        value={Math.floor((PROGRESS_SEGMENT_COUNT * pulledCount) / (pulledCount + remainingCount))}
        total={PROGRESS_SEGMENT_COUNT}
        accessibilityLabel={t('orders.firstSync.title')}
      />
    </EmptyState>
  );
}

export function EmptyOrderList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const summary = useSyncSummary().data;
  if (!summary) return null;
  if (summary.lastPulledAt === null) return <FirstSyncState />;
  if (!isTechnician) {
    return (
      <EmptyState
        icon="clipboard-list"
        title={t('orders.empty.selfInstallTitle')}
        message={t('orders.empty.selfInstallMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-list"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
    >
      <Button
        icon="plus"
        label={t('orders.empty.create')}
        onPress={() => navigation.navigate('NewOrder')}
      />
    </EmptyState>
  );
}
