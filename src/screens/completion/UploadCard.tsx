import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ReportActions } from '@/components/ReportActions';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { SYNC_INDICATOR_STYLES } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import type { OrderStatus } from '@/domain/orderStatus';
import { type SyncIndicatorState, useSyncIndicator } from '@/hooks/useSyncIndicator';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

const STATE_STYLES = {
  ...SYNC_INDICATOR_STYLES,
  ready: { icon: 'file-pdf', tone: 'success' },
} as const;

type UploadState = 'ready' | 'error' | 'offline' | 'expired' | 'pending';

function getUploadState(status: OrderStatus, indicatorState?: SyncIndicatorState): UploadState {
  if (status === 'synced') return 'ready';
  if (status === 'sync_error') return 'error';
  return indicatorState === 'offline' || indicatorState === 'expired' ? indicatorState : 'pending';
}

/** Follows a completed order from the phone to its report. */
export function UploadCard({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const state = getUploadState(detail.status, useSyncIndicator()?.state);
  const isReady = state === 'ready';
  const { attachments } = detail;

  return (
    <Card onPress={isReady ? undefined : () => navigation.navigate('Sync')}>
      <Row aria-live="polite">
        <IconTile {...STATE_STYLES[state]} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t(`completion.upload.${state}.title`)}</Text>
          <Text variant="caption" color="muted">
            {t(`completion.upload.${state}.hint`)}
          </Text>
        </Column>
        {!isReady && <Icon name="chevron-right" size={13} color="muted" />}
      </Row>
      {isReady && <ReportActions workOrderId={detail.order.id} />}
      {!isReady && (
        <SegmentedProgress
          value={attachments.filter(({ uploadState }) => uploadState === 'uploaded').length}
          // The last segment is the completion, which is sent after the files.
          total={attachments.length + 1}
          accessibilityLabel={t('reports.upload.progressLabel')}
        />
      )}
    </Card>
  );
}
