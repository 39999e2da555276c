import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBanner } from '@/components/SyncBanner';
import { Text } from '@/components/Text';
import type { PendingGroup } from '@/database/queries/pendingGroups';
import { usePendingGroups } from '@/hooks/usePendingGroups';
import { formatNumber } from '@/i18n/format';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { PendingGroupCard } from './PendingGroupCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingGroups();
  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <SyncStatusCard />
      <SyncBanner />
      <PullProgressCard />
      {query.data ? <PendingGroupList groups={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function PullProgressCard(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useSyncStatusStore((status) => status.pullProgress);
  if (!progress) return null;

  const totalCount = progress.pulledCount + progress.remainingCount;
  const label = t('sync.pullProgress', {
    pulled: formatNumber(progress.pulledCount),
    total: formatNumber(totalCount),
  });
  return (
    <Card>
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={progress.pulledCount / totalCount} accessibilityLabel={label} />
    </Card>
  );
}

function PendingGroupList({ groups }: { groups: PendingGroup[] }): ReactElement {
  const { t } = useTranslation();
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="check-double"
        tone="success"
        title={t('sync.empty.title')}
        message={t('sync.empty.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('sync.queue.title')} />
      {groups.map((group) => (
        <PendingGroupCard key={String(group.workOrderId)} group={group} />
      ))}
    </>
  );
}
