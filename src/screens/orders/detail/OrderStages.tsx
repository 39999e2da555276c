import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { requiresDevice } from '@/domain/workOrderTypes';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import type { Tone } from '@/theme';

import { DeviceTestRows } from '../../guide/DeviceTestRows';

function getGuideTone({ order, steps, doneStepIds }: OrderDetail): Tone {
  if (order.progress === 'open') return 'neutral';
  return doneStepIds.length === steps.length ? 'success' : 'accent';
}

export function OrderStages({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { order, steps, doneStepIds, photos } = detail;
  const params = { workOrderId: order.id };
  const hasTests =
    detail.devices.length > 0 ||
    (requiresDevice(detail.template.workOrderType) && !detail.isReadOnly);
  return (
    <ListCard>
      <ListRow
        icon="list-check"
        tone={getGuideTone(detail)}
        title={t('orders.stages.guide')}
        subtitle={joinDetails(
          t('orders.stages.stepsDone', { done: doneStepIds.length, count: steps.length }),
          photos.length > 0 && t('orders.stages.photoCount', { count: photos.length }),
        )}
        onPress={() => navigation.navigate('GuidedStep', params)}
      />
      {hasTests && <DeviceTestRows detail={detail} />}
      {!detail.isReadOnly && (
        <ListRow
          icon="signature"
          tone={detail.signature ? 'accent' : 'neutral'}
          title={t('orders.stages.complete')}
          subtitle={t(detail.signature ? 'orders.stages.signed' : 'orders.stages.unsigned')}
          onPress={() => navigation.navigate('Complete', params)}
        />
      )}
    </ListCard>
  );
}
