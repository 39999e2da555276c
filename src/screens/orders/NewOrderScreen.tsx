import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FallbackScreen } from '@/components/FallbackScreen';
import { FormDiscardGuard } from '@/components/FormDiscardGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { useNewOrderOptions } from '@/hooks/useReferenceData';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { RootScreenProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { createOrder, type NewOrderOptions } from '@/services/orders/createOrder';

import { CompanyFields } from './form/CompanyFields';
import { OptionalOrderFields } from './form/OptionalOrderFields';
import {
  buildNewOrderInput,
  getDefaultOrderValues,
  orderFormSchema,
  type OrderFormValues,
} from './form/orderForm';
import { ScheduleField } from './form/ScheduleField';
import { TemplateField } from './form/TemplateField';
import { VehicleFields } from './form/VehicleFields';

function NewOrderForm({ options }: { options: NewOrderOptions }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const creation = useServiceMutation(createOrder);
  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: getDefaultOrderValues(options),
  });
  const company = useWatch({ control: form.control, name: 'company' });

  function saveOrder(values: OrderFormValues): void {
    creation.mutate(buildNewOrderInput(values), {
      onSuccess: (workOrderId) => navigation.replace('OrderDetail', { workOrderId }),
    });
  }

  function submitForm(): void {
    // A text field with an error takes focus; the company picker cannot, so it is scrolled to.
    void form.handleSubmit(
      saveOrder,
      (errors) => errors.company && scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('orders.form.title')} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t('orders.form.submit')}
            isLoading={creation.isPending || creation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <CompanyFields name="company" companies={options.customers} />
        <SectionHeader title={t('orders.form.vehicle')} />
        <VehicleFields
          companyId={company.isNew ? null : company.id || null}
          autoFocus={options.site !== null}
        />
        <SectionHeader title={t('orders.form.template')} />
        <TemplateField templates={options.templates} />
        <SectionHeader title={t('orders.form.scheduled')} />
        <ScheduleField />
        <OptionalOrderFields carriers={options.carriers} />
      </FormProvider>
      <FormDiscardGuard control={form.control} />
    </Screen>
  );
}

export function NewOrderScreen({ route }: RootScreenProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation();
  const query = useNewOrderOptions(route.params?.previousOrderId);
  if (!query.data) return <FallbackScreen title={t('orders.form.title')} query={query} />;
  return <NewOrderForm options={query.data} />;
}
