import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FallbackScreen } from '@/components/FallbackScreen';
import { FormDiscardGuard } from '@/components/FormDiscardGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { correctOrderVehicle } from '@/services/orders/correctVehicle';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { vehicleFormSchema, type VehicleFormValues } from './form/orderForm';
import { VehicleFields } from './form/VehicleFields';

function EditVehicleForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const correction = useServiceMutation(correctOrderVehicle);
  const workOrderId = detail.order.id;
  const { plate, vin, make, model } = detail.vehicle;
  const form = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: { vehicle: { plate, vin: vin ?? '', make, model } },
  });

  function saveVehicle({ vehicle }: VehicleFormValues): void {
    correction.mutate(
      { workOrderId, vehicle },
      { onSuccess: () => navigation.popTo('OrderDetail', { workOrderId }) },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('orders.editVehicle.title')} subtitle={detail.company.name} />}
      footer={
        <>
          <ErrorBanner error={correction.error} />
          <Button
            label={t('common.save')}
            isLoading={correction.isPending}
            onPress={() => void form.handleSubmit(saveVehicle)()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <VehicleFields companyId={detail.company.id} />
      </FormProvider>
      {detail.devices.length > 0 && (
        <Banner tone="info" icon="circle-info" message={t('orders.editVehicle.relinkNotice')} />
      )}
      <FormDiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditVehicleScreen({ route }: RootScreenProps<'EditVehicle'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('orders.editVehicle.title')} query={query} />;
  return <EditVehicleForm detail={query.data} />;
}
