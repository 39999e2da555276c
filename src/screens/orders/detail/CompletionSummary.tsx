import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { WorkOrder } from '@/database/schema/workOrders';
import { formatDateTime, joinDetails } from '@/i18n/format';

export function CompletionSummary({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation();
  const { completedAt, completedLat, completedLng, unsignedReason } = order;
  if (completedAt === null) return null;
  const unbrokenPhone = order.customerContactPhone?.replaceAll(' ', '\u00A0');
  return (
    <ListCard>
      <ListRow
        icon="check"
        tone="success"
        title={t('orders.completion.finished')}
        subtitle={formatDateTime(completedAt)}
      />
      {completedLat !== null && completedLng !== null ? (
        <ListRow
          icon="location-dot"
          tone="success"
          title={t('orders.completion.location')}
          subtitle={`${completedLat.toFixed(5)}, ${completedLng.toFixed(5)}`}
        />
      ) : (
        <ListRow
          icon="location-dot"
          title={t('orders.completion.noLocation')}
          subtitle={t('orders.completion.flagged')}
        />
      )}
      {unsignedReason === null ? (
        <ListRow
          icon="signature"
          tone="success"
          title={t('orders.completion.signed')}
          subtitle={joinDetails(order.customerContactName, unbrokenPhone)}
        />
      ) : (
        <ListRow
          icon="signature"
          title={t('orders.completion.unsigned')}
          subtitle={unsignedReason}
        />
      )}
    </ListCard>
  );
}
