import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useRetrySync } from '@/hooks/useSync';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { formatFileSize, formatTime, joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import {
  describeChanges,
  describeFiles,
  getPendingFiles,
  hasSyncError,
  type PendingGroup,
} from './pendingGroups';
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
  const hasError = hasSyncError(group);
  const changes = describeChanges(group);
  const files = getPendingFiles(group);
  const queuedFiles = files.filter((file) => file.state === 'pending');
  const queuedBytes = queuedFiles.reduce((total, file) => total + file.attachment.sizeBytes, 0);
  const errorCodes = getErrorCodes(group);
  return (
    <Card borderTone={hasError ? 'danger' : undefined}>
      <Row justify="space-between">
        <GroupTitle group={group} />
        {hasError ? (
          <StatusBadge status="sync_error" />
        ) : (
          <Badge icon="cloud-arrow-up" tone="accent" label={t('sync.queue.waiting')} />
        )}
      </Row>
      <Column gap="sm">
        {changes !== '' && <DetailRow icon="list-check" text={changes} />}
        {queuedFiles.length > 0 && (
          <DetailRow
            icon="image"
            text={joinDetails(describeFiles(queuedFiles), formatFileSize(queuedBytes))}
          />
        )}
        <NextAttemptRow group={group} />
      </Column>
      {files.map((file) =>
        file.state === 'rejected' ? (
          <RejectedFileCard key={file.id} file={file} />
        ) : (
          <UploadProgressRow key={file.id} attachment={file.attachment} />
        ),
      )}
      {errorCodes.map((code) => (
        <Banner
          key={code}
          tone={hasError ? 'danger' : 'accent'}
          message={getErrorCodeMessage(code)}
        />
      ))}
      {(hasError || errorCodes.length > 0) && <GroupActions workOrderId={group.workOrderId} />}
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

function NextAttemptRow({ group: { items } }: { group: PendingGroup }): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncIndicator()?.state;
  const [nextAttemptAt] = items.flatMap((item) => item.nextAttemptAt ?? []).sort();
  const attemptCount = Math.max(...items.map((item) => item.attempts));

  if (state === 'expired')
    return <DetailRow icon="clock" text={t('sync.queue.nextAttemptExpired')} />;
  if (state === 'offline' && attemptCount === 0) {
    return <DetailRow icon="clock" text={t('sync.queue.nextAttemptOffline')} />;
  }
  if (nextAttemptAt === undefined) return null;
  const text = joinDetails(
    t('sync.queue.nextAttempt', { time: formatTime(nextAttemptAt) }),
    attemptCount > 0 && t('sync.queue.attemptCount', { count: attemptCount }),
  );
  return <DetailRow icon="clock" text={text} />;
}

function DetailRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} size={13} color="muted" />
      <Column fill>
        <Text variant="caption">{text}</Text>
      </Column>
    </Row>
  );
}

function GroupActions({ workOrderId }: { workOrderId: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const retry = useRetrySync();
  return (
    <>
      <ErrorBanner error={retry.error} />
      <Row gap="sm" align="stretch">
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
          isLoading={retry.isPending}
          onPress={() => retry.mutate(workOrderId)}
        />
      </Row>
    </>
  );
}
