import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { StatusBadge } from '@/components/StatusBadge';
import { SYNC_INDICATOR_STYLES } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import type { PendingGroup } from '@/database/queries/pendingGroups';
import { useRetrySync } from '@/hooks/useSync';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { getPendingFiles, hasSyncError } from './pendingGroups';
import { PendingGroupSummary } from './PendingGroupSummary';
import { RejectedFileCard } from './RejectedFileCard';
import { UploadProgressRow } from './UploadProgressRow';

/** A rejected file shows its own error, and an uncounted failure means offline or signed out. */
function getErrorCodes({ items }: PendingGroup): (string | null)[] {
  const failedItems = items.filter((item) =>
    item.state === 'rejected' ? item.attachment === null : item.attempts > 0,
  );
  return [...new Set(failedItems.map((item) => item.lastError))];
}

export function PendingGroupCard({ group }: { group: PendingGroup }): ReactElement {
  const { t } = useTranslation();
  const uploadProgress = useSyncStatusStore((status) => status.uploadProgress);
  const hasError = hasSyncError(group);
  const errorCodes = getErrorCodes(group);
  const files = getPendingFiles(group);
  const isUploading = files.some(({ attachment }) => attachment.id in uploadProgress);
  return (
    <Card borderTone={hasError ? 'danger' : undefined}>
      <Row align="flex-start">
        <GroupTitle group={group} />
        {hasError ? (
          <StatusBadge status="sync_error" />
        ) : (
          <Badge
            {...SYNC_INDICATOR_STYLES[isUploading ? 'syncing' : 'pending']}
            label={t(isUploading ? 'sync.queue.uploading' : 'sync.queue.waiting')}
          />
        )}
      </Row>
      <PendingGroupSummary group={group} isUploading={isUploading} />
      {files.map((file) => {
        if (file.state === 'rejected') return <RejectedFileCard key={file.id} file={file} />;
        const fraction = uploadProgress[file.attachment.id];
        if (fraction === undefined) return null;
        return <UploadProgressRow key={file.id} attachment={file.attachment} fraction={fraction} />;
      })}
      {errorCodes.map((code) => (
        <Banner
          key={code}
          tone={hasError ? 'danger' : 'accent'}
          message={getErrorCodeMessage(code)}
        />
      ))}
      {(hasError || errorCodes.length > 0) && <GroupActions group={group} />}
    </Card>
  );
}

function GroupTitle({ group }: { group: PendingGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row fill gap="sm" wrap>
      {group.plate !== null && <Plate plate={group.plate} />}
      {group.workOrderId === null ? (
        <Text variant="bodyStrong">{t('sync.queue.recordsTitle')}</Text>
      ) : (
        <Text variant="label" color="muted">
          {group.orderNumber ?? t('sync.queue.newOrder')}
        </Text>
      )}
    </Row>
  );
}

function GroupActions({ group: { workOrderId, plate } }: { group: PendingGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const retry = useRetrySync();
  return (
    <>
      <ErrorBanner error={retry.error} />
      <ButtonRow>
        {workOrderId !== null && (
          <Button
            flex={1}
            variant="secondary"
            size="small"
            label={t('sync.queue.openOrder')}
            onPress={() => navigation.navigate('OrderDetail', { workOrderId })}
          />
        )}
        <Button
          flex={1}
          variant="secondary"
          size="small"
          icon="rotate-right"
          label={t('common.retry')}
          accessibilityLabel={joinDetails(t('common.retry'), plate)}
          isLoading={retry.isPending}
          onPress={() => retry.mutate(workOrderId)}
        />
      </ButtonRow>
    </>
  );
}
