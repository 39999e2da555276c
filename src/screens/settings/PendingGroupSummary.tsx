import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { LineIcon } from '@/components/LineIcon';
import { Text } from '@/components/Text';
import type { PendingGroup } from '@/database/queries/pendingGroups';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { formatFileSize, formatTime, joinDetails } from '@/i18n/format';

import { describeChanges, describeFiles, getPendingFiles } from './pendingGroups';

interface PendingGroupSummaryProps {
  group: PendingGroup;
  isUploading: boolean;
}

export function PendingGroupSummary({
  group,
  isUploading,
}: PendingGroupSummaryProps): ReactElement {
  const changes = describeChanges(group);
  const files = getPendingFiles(group).filter((file) => file.state === 'pending');
  const totalBytes = files.reduce((total, file) => total + file.attachment.sizeBytes, 0);
  return (
    <>
      {changes !== '' && <DetailRow icon="list-check" text={changes} />}
      {files.length > 0 && (
        <DetailRow
          icon="image"
          text={joinDetails(describeFiles(files), formatFileSize(totalBytes))}
        />
      )}
      {!isUploading && <NextAttemptRow group={group} />}
    </>
  );
}

function NextAttemptRow({ group: { items } }: { group: PendingGroup }): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncIndicator()?.state;
  const [nextAttemptAt] = items.flatMap((item) => item.nextAttemptAt ?? []).sort();
  const attemptCount = Math.max(...items.map((item) => item.attempts));

  // A rejected item waits for the user, and holds back the order's later items.
  if (nextAttemptAt === undefined && items.some((item) => item.state === 'rejected')) return null;
  if (state === 'expired') {
    return <DetailRow icon="clock" text={t('sync.queue.nextAttemptExpired')} />;
  }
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
    <Row align="flex-start" gap="sm">
      <LineIcon name={icon} size={13} color="muted" textVariant="caption" />
      <Column fill>
        <Text variant="caption">{text}</Text>
      </Column>
    </Row>
  );
}
