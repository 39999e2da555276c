import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import type { DiagnosticsState } from '@/domain/diagnosticsState';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import type { Tone } from '@/theme';

import {
  type ConfigurationState,
  getConfigurationState,
  getOrderDiagnosticsState,
} from '../orders/detail/stageStates';

const STATE_TONES: Record<ConfigurationState | DiagnosticsState, Tone> = {
  noDevice: 'neutral',
  unsent: 'accent',
  automatic: 'neutral',
  skipped: 'neutral',
  missing: 'neutral',
  pending: 'accent',
  stale: 'accent',
  expired: 'accent',
  failed: 'danger',
  acknowledged: 'success',
  passed: 'success',
};

/** The Configure and Diagnostics rows of a ListCard, each with its state. */
export function DeviceTestRows({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock, user } = useServiceContext();
  const params = { workOrderId: detail.order.id };
  const configurationState = getConfigurationState(detail, user.role);
  const diagnosticsState = getOrderDiagnosticsState(detail, clock.now());
  return (
    <>
      <ListRow
        icon="sliders"
        tone={STATE_TONES[configurationState]}
        title={t('orders.stages.configure')}
        subtitle={t(`orders.stages.configurationState.${configurationState}`)}
        onPress={() => navigation.navigate('Configure', params)}
      />
      <Divider />
      <ListRow
        icon="satellite-dish"
        tone={STATE_TONES[diagnosticsState]}
        title={t('orders.stages.diagnostics')}
        subtitle={t(`orders.stages.diagnosticsState.${diagnosticsState}`)}
        onPress={() => navigation.navigate('Diagnostics', params)}
      />
    </>
  );
}
