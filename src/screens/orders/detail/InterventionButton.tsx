import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { startIntervention } from '@/services/orders/intervention';
import type { OrderDetail } from '@/services/orders/orderDetail';

export function InterventionButton({ detail: { order } }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const start = useServiceMutation(startIntervention);

  function openGuide(): void {
    start.mutate(order.id, {
      onSuccess: () => navigation.navigate('GuidedStep', { workOrderId: order.id }),
    });
  }

  if (order.signOff) {
    return (
      <Button
        icon="satellite-dish"
        label={t('interventions.signOff.resume')}
        onPress={() => navigation.navigate('Diagnostics', { workOrderId: order.id })}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={start.error} />
      <Button
        icon="play"
        label={t(order.progress === 'open' ? 'orders.detail.start' : 'orders.detail.resume')}
        isLoading={start.isPending}
        onPress={openGuide}
      />
    </>
  );
}
