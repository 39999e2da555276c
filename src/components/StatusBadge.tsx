import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/domain/orderStatus';

import { Badge, type BadgeProps } from './Badge';

const STATUS_STYLES: Record<OrderStatus, Omit<BadgeProps, 'label'>> = {
  open: { icon: 'circle-dot', tone: 'info' },
  in_progress: { icon: 'screwdriver-wrench', tone: 'accent' },
  completed: { icon: 'check', tone: 'completed' },
  synced: { icon: 'check-double', tone: 'success' },
  sync_error: { icon: 'triangle-exclamation', tone: 'danger' },
};

interface StatusBadgeProps {
  status: OrderStatus;
  isCancelled?: boolean;
  isOnHero?: boolean;
}

export function StatusBadge({
  status,
  isCancelled = false,
  isOnHero = false,
}: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  // A sync error needs the user's action, so it outranks the cancellation.
  if (isCancelled && status !== 'sync_error') {
    return <Badge label={t('orders.list.cancelled')} icon="ban" tone="neutral" />;
  }
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Badge label={t(`common.status.${status}`)} icon={icon} tone={isOnHero ? 'onHero' : tone} />
  );
}
