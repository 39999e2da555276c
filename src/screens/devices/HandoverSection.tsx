import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Handover } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHandoverPolling } from '@/hooks/useHandoverPolling';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { retryHandover } from '@/services/commands/handovers';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { getImeiSuffix } from './deviceText';
import { InsetNote } from './InsetNote';

const STATUS_ICONS = {
  unsynced: { icon: 'right-left', tone: 'neutral' },
  pending: { icon: 'right-left', tone: 'accent' },
  done: { icon: 'check', tone: 'success' },
  failed: { icon: 'xmark', tone: 'danger' },
} as const;

function StatusRow({
  status,
  caption,
}: {
  status: keyof typeof STATUS_ICONS;
  caption: string;
}): ReactElement {
  const { t } = useTranslation();
  const title = t(`devices.handover.status.${status}`);
  useAnnouncement(title);
  return (
    <Row>
      <IconTile {...STATUS_ICONS[status]} />
      <Column fill gap="none" aria-live="polite">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

function HandoverCard({
  detail,
  handover,
}: {
  detail: OrderDetail;
  handover: Handover;
}): ReactElement {
  const { t } = useTranslation();
  const retry = useServiceMutation(retryHandover);
  useHandoverPolling(handover);
  const { id, deviceId, address, status, errorCode, finishedAt } = handover;
  const device = detail.devices.find((candidate) => candidate.id === deviceId);
  const details = joinDetails(
    device && detail.devices.length > 1 && getImeiSuffix(device),
    finishedAt && formatDateTime(finishedAt),
  );
  const caption = details === '' ? address : `${address}\n${details}`;
  return (
    <Card borderTone={status === 'failed' ? 'danger' : undefined}>
      <StatusRow status={status} caption={caption} />
      {status === 'pending' && <Text variant="caption">{t('devices.handover.pendingHint')}</Text>}
      {errorCode !== null && (
        <InsetNote
          title={t('devices.handover.flagged')}
          text={t(`devices.handover.error.${errorCode}`)}
        />
      )}
      <ErrorBanner error={retry.error} />
      {status === 'failed' && errorCode !== 'device_relinked' && (
        <Button
          variant="secondary"
          size="small"
          icon="rotate-right"
          label={t('common.retry')}
          accessibilityLabel={t('devices.handover.retryLabel')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate(id)}
        />
      )}
    </Card>
  );
}

export function HandoverSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { order, company, handovers } = detail;
  const isAwaitingSync = order.progress === 'completed' && !order.syncedAt && !order.cancelledAt;
  const plannedAddress = isAwaitingSync ? company.fleetPlatformAddress : null;
  if (handovers.length === 0 && plannedAddress === null) return null;
  return (
    <>
      <SectionHeader title={t('devices.handover.title')} />
      {plannedAddress !== null && (
        <Card>
          <StatusRow status="unsynced" caption={plannedAddress} />
        </Card>
      )}
      {handovers.map((handover) => (
        <HandoverCard key={handover.id} detail={detail} handover={handover} />
      ))}
    </>
  );
}
