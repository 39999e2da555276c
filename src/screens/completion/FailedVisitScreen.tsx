import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { ListCard } from '@/components/ListCard';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useCompletionLocation } from '@/hooks/useCompletionLocation';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';
import { recordFailedVisit } from '@/services/completion/failedVisit';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { FAILURE_REASONS, failedVisitSchema, type FailedVisitValues } from './failedVisitSchema';
import { LocationRow } from './LocationRow';
import { useConfirmationRedirect } from './useConfirmationRedirect';

export function FailedVisitScreen({ route }: RootScreenProps<'FailedVisit'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('interventions.failure.title')} query={query} />;
  return <FailedVisitForm detail={query.data} />;
}

function FailedVisitForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const location = useCompletionLocation();
  const { order, vehicle, template, devices, removedDevices } = detail;
  const { control, formState, handleSubmit } = useForm<FailedVisitValues>({
    defaultValues: {
      note: '',
      keepsDevices: template.workOrderType === 'repair' || order.signOff !== null,
      hasRefittedDevices: false,
    },
    resolver: zodResolver(failedVisitSchema),
  });
  const { field: reason, fieldState: reasonState } = useController({ control, name: 'reason' });
  const { field: keepsDevices } = useController({ control, name: 'keepsDevices' });
  const { field: hasRefittedDevices } = useController({ control, name: 'hasRefittedDevices' });
  const recording = useServiceMutation(async (context, values: FailedVisitValues) => {
    const position = await location.resolvePosition();
    await recordFailedVisit(context, { ...values, workOrderId: order.id, position });
  });
  useConfirmationRedirect(order);

  const footer = (
    <>
      <ErrorBanner error={recording.error} />
      <Button
        label={t('interventions.failure.submit')}
        isLoading={recording.isPending || recording.isSuccess}
        onPress={() => void handleSubmit((values) => recording.mutate(values))()}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('interventions.failure.title')}
          subtitle={joinDetails(order.number, vehicle.plate)}
        />
      }
      footer={footer}
    >
      <Field label={t('interventions.failure.reason')} error={reasonState.error?.message}>
        <ChipRow accessibilityLabel={t('interventions.failure.reason')}>
          {FAILURE_REASONS.map((option) => (
            <Chip
              key={option}
              label={t(`interventions.failure.reasons.${option}`)}
              isSelected={option === reason.value}
              onPress={() => reason.onChange(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('interventions.failure.note')}
        hint={t('interventions.failure.noteHint')}
      />
      {devices.length > 0 && (
        <Checkbox
          label={t('interventions.failure.keepsDevices', { count: devices.length })}
          isChecked={keepsDevices.value}
          onChange={keepsDevices.onChange}
        />
      )}
      {removedDevices.length > 0 && (
        <Checkbox
          label={t('interventions.failure.hasRefittedDevices')}
          isChecked={hasRefittedDevices.value}
          onChange={hasRefittedDevices.onChange}
        />
      )}
      <Field label={t('interventions.failure.photo')}>
        <PhotoGrid detail={detail} />
      </Field>
      {!order.signOff && (
        <ListCard>
          <LocationRow location={location} />
        </ListCard>
      )}
      <Text variant="caption" color="muted">
        {t('interventions.failure.consequence')}
      </Text>
      <DiscardGuard hasChanges={formState.dirtyFields.note === true} />
    </Screen>
  );
}
