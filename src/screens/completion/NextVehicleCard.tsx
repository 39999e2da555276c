import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { WorkOrder } from '@/database/schema/workOrders';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useNextOrder } from '@/hooks/useOrderSummaries';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { openNextOrder, openNextOrderForm } from './resetStack';
import { formatSchedule } from '../orders/formatSchedule';

/** Opens the next order at the site of `order` or, if there is none, starts one like it. */
export function NextVehicleCard({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTechnician = useIsTechnician();
  const { data: nextOrder } = useNextOrder(order);
  if (nextOrder === undefined || (nextOrder === null && !isTechnician)) return null;
  return (
    <ListCard>
      <ListRow
        icon="truck"
        title={t('interventions.next.title')}
        subtitle={
          nextOrder
            ? joinDetails(
                nextOrder.plate,
                formatSchedule(nextOrder.scheduledAt),
                nextOrder.templateName,
              )
            : t('interventions.next.newHint')
        }
        onPress={() =>
          nextOrder
            ? openNextOrder(navigation, nextOrder.id)
            : openNextOrderForm(navigation, order.id)
        }
      />
    </ListCard>
  );
}
