import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '@/database/schema/workOrders';
import type { OrderStatus } from '@/domain/orderStatus';

import { Badge, type BadgeProps } from './Badge';

type DisplayStatus = OrderStatus | 'cancelled' | 'not_completed' | 'awaiting_diagnostics';

const STATUS_STYLES: Record<DisplayStatus, Omit<BadgeProps, 'label'>> = {
  open: { icon: 'circle-dot', tone: 'info' },
  in_progress: { icon: 'screwdriver-wrench', tone: 'accent' },
  completed: { icon: 'check', tone: 'completed' },
  synced: { icon: 'check-double', tone: 'success' },
  sync_error: { icon: 'triangle-exclamation', tone: 'danger' },
  cancelled: { icon: 'ban', tone: 'neutral' },
  not_completed: { icon: 'circle-xmark', tone: 'neutral' },
  awaiting_diagnostics: { icon: 'satellite-dish', tone: 'accent' },
};

interface StatusBadgeProps {
  status: OrderStatus;
  order?: Pick<WorkOrder, 'cancelledAt' | 'failureReason' | 'signOff'>;
  isOnHero?: boolean;
}

function getDisplayStatus({ status, order }: StatusBadgeProps): DisplayStatus {
  // A sync error needs the user's action, so it takes precedence.
  if (status === 'sync_error' || !order) return status;
  if (order.cancelledAt !== null) return 'cancelled';
  if (order.failureReason !== null) return 'not_completed';
  return status === 'in_progress' && order.signOff !== null ? 'awaiting_diagnostics' : status;
}

export function StatusBadge(props: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(props);
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Badge
      label={t(`common.status.${status}`)}
      icon={icon}
      tone={props.isOnHero ? 'onHero' : tone}
    />
  );
}
