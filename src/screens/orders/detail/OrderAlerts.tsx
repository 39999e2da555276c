import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { ConflictView } from '@/database/sync/conflicts';
import { useDismissConflicts, useRetrySync, useSyncConflicts } from '@/hooks/useSync';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { SignOffBanner } from './SignOffBanner';
import { formatSchedule } from '../formatSchedule';

function ConflictLine({ field, oldValue, newValue }: ConflictView): ReactElement {
  const { t } = useTranslation();
  if (field === 'assigneeId')
    return <Text variant="caption">{t('orders.conflicts.reassigned')}</Text>;

  function formatValue(value: string | null): string {
    return (
      (field === 'scheduledAt' ? formatSchedule(value) : value) ?? t('orders.conflicts.emptyValue')
    );
  }

  return (
    <Text variant="caption">
      {t('orders.conflicts.oldValue', {
        field: t(`orders.conflicts.fields.${field}`),
        value: formatValue(oldValue),
      })}{' '}
      → <Text variant="label">{formatValue(newValue)}</Text>
    </Text>
  );
}

export function OrderAlerts({
  detail: { order, status, isReadOnly },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const conflicts = useSyncConflicts(order.id).data ?? [];
  const dismissal = useDismissConflicts();
  const retry = useRetrySync();
  return (
    <>
      {status === 'sync_error' && (
        <Banner tone="danger" message={t('orders.detail.syncError')}>
          <Row gap="xl" wrap>
            <TextButton
              color="text"
              label={t('common.retry')}
              onPress={() => retry.mutate(order.id)}
            />
            <TextButton
              color="text"
              label={t('settings.syncDetails')}
              onPress={() => navigation.navigate('Sync')}
            />
          </Row>
        </Banner>
      )}
      {order.cancelledAt !== null && (
        <Banner tone="info" icon="ban" message={t('orders.detail.cancelled')} />
      )}
      {order.signOff && !isReadOnly && <SignOffBanner workOrderId={order.id} />}
      {conflicts.length > 0 && (
        <Banner
          tone="info"
          icon="circle-info"
          message={t('orders.conflicts.title')}
          action={{ label: t('orders.dismiss'), onPress: () => dismissal.mutate(order.id) }}
        >
          {conflicts.map((conflict) => (
            <ConflictLine key={conflict.field} {...conflict} />
          ))}
        </Banner>
      )}
    </>
  );
}
