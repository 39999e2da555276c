import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

export function FailedVisitButton({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  if (detail.isReadOnly || !isTechnician) return null;
  return (
    <ListCard>
      <ListRow
        icon="circle-xmark"
        tone="neutral"
        title={t('interventions.failure.title')}
        subtitle={t('interventions.failure.hint')}
        onPress={() => navigation.navigate('FailedVisit', { workOrderId: detail.order.id })}
      />
    </ListCard>
  );
}
