import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { type RootNavigation, useRootNavigation } from '@/navigation/useRootNavigation';
import { getDeviceDiagnosticsState } from '@/services/completion/evidence';
import type { OrderDetail } from '@/services/orders/orderDetail';

import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

interface DiagnosticsActionsProps extends DeviceSelection {
  now: Date;
  isRunning: boolean;
  onRun: () => void;
}

function openNextScreen(navigation: RootNavigation, detail: OrderDetail): void {
  const previousRouteName = navigation.getState().routes.at(-2)?.name;
  if (previousRouteName === 'GuidedStep' || previousRouteName === 'Complete') {
    navigation.goBack();
    return;
  }
  const isGuideDone =
    detail.doneStepIds.length === detail.steps.length || detail.order.signOff !== null;
  navigation.replace(isGuideDone ? 'Complete' : 'GuidedStep', { workOrderId: detail.order.id });
}

export function DiagnosticsActions({
  detail,
  device,
  selectDevice,
  now,
  isRunning,
  onRun,
}: DiagnosticsActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const state = getDeviceDiagnosticsState(detail, device, now);

  if (isRunning) return <Button isLoading label={t('diagnostics.running')} onPress={onRun} />;
  if (state === 'missing')
    return <Button icon="play" label={t('diagnostics.run')} onPress={onRun} />;
  if (state !== 'passed') {
    const label = state === 'failed' ? t('common.retry') : t('diagnostics.rerun');
    return <Button icon="rotate-right" label={label} onPress={onRun} />;
  }

  const nextDevice = detail.devices.find(
    (other) => getDeviceDiagnosticsState(detail, other, now) !== 'passed',
  );
  return (
    <ButtonRow>
      <Button flex={2} variant="secondary" label={t('diagnostics.rerun')} onPress={onRun} />
      <Button
        flex={3}
        trailingIcon="arrow-right"
        label={nextDevice ? t('diagnostics.nextTracker') : t('diagnostics.continue')}
        onPress={() => (nextDevice ? selectDevice(nextDevice) : openNextScreen(navigation, detail))}
      />
    </ButtonRow>
  );
}
