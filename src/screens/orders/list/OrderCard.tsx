import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { LineIcon } from '@/components/LineIcon';
import { Plate } from '@/components/Plate';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import type { OrderSummary } from '@/database/queries/orderSummaries';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { formatSchedule, formatScheduledTime } from '../formatSchedule';
import type { OrderGroup } from './orderGroups';

interface OrderCardProps {
  order: OrderSummary;
  group: OrderGroup;
}

export function OrderCard({ order, group }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const date = order.completedAt ?? order.scheduledAt;
  const isDayInHeader = group === 'today' || group === 'tomorrow';
  const details = joinDetails(
    order.number ?? t('orders.unnumbered'),
    isDayInHeader ? formatScheduledTime(date) : formatSchedule(date),
    order.status === 'completed' ? t('orders.list.waitingToSync') : order.templateName,
  );
  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { workOrderId: order.id })}>
      <Column gap="sm">
        <Row justify="space-between" gap="sm" wrap>
          <Plate plate={order.plate} />
          <StatusBadge status={order.status} order={order} />
        </Row>
        <Row>
          <Column fill gap="none">
            <Text variant="bodyStrong" numberOfLines={2}>
              {order.companyName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {details}
            </Text>
            {order.siteAddress !== null && (
              <Row align="flex-start" gap="xs">
                <LineIcon name="location-dot" size={11} color="muted" textVariant="caption" />
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {order.siteAddress}
                </Text>
              </Row>
            )}
          </Column>
          <Icon name="chevron-right" size={13} color="muted" />
        </Row>
      </Column>
    </Card>
  );
}
