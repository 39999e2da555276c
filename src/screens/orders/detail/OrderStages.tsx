import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { DiagnosticsState } from '@/domain/diagnosticsState';
import { useServiceContext } from '@/hooks/useServiceContext';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import type { Tone } from '@/theme';

import {
  type ConfigurationState,
  getConfigurationState,
  getOrderDiagnosticsState,
} from './stageStates';

const STATE_TONES: Record<ConfigurationState | DiagnosticsState, Tone> = {
  noDevice: 'neutral',
  unsent: 'neutral',
  missing: 'neutral',
  pending: 'accent',
  stale: 'accent',
  expired: 'accent',
  failed: 'danger',
  acknowledged: 'success',
  passed: 'success',
};

function getGuideTone({ order, steps, doneStepIds }: OrderDetail): Tone {
  if (order.progress === 'open') return 'neutral';
  return doneStepIds.length === steps.length ? 'success' : 'accent';
}

export function OrderStages({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock } = useServiceContext();
  const { order, steps, doneStepIds, photos } = detail;
  const params = { workOrderId: order.id };
  const configurationState = getConfigurationState(detail);
  const diagnosticsState = getOrderDiagnosticsState(detail, clock.now());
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
      <ListRow
        icon="sliders"
        tone={STATE_TONES[configurationState]}
        title={t('orders.stages.configure')}
        subtitle={t(`orders.stages.configurationState.${configurationState}`)}
        onPress={() => navigation.navigate('Configure', params)}
      />
      <ListRow
        icon="satellite-dish"
        tone={STATE_TONES[diagnosticsState]}
        title={t('orders.stages.diagnostics')}
        subtitle={t(`orders.stages.diagnosticsState.${diagnosticsState}`)}
        onPress={() => navigation.navigate('Diagnostics', params)}
      />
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
