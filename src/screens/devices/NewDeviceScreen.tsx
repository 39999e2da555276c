import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FallbackScreen } from '@/components/FallbackScreen';
import { FormDiscardGuard } from '@/components/FormDiscardGuard';
import { FormTextField } from '@/components/FormTextField';
import { Column, Row } from '@/components/Layout';
import { ScanButton } from '@/components/scanner/ScanButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { isModelSupported } from '@/domain/deviceModels';
import { validateSerial } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';
import { createDevice, type NewDeviceInput } from '@/services/devices/createDevice';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { LabelIllustration } from './LabelIllustration';
import { LinkFeedback } from './LinkFeedback';
import { newDeviceSchema } from './newDeviceSchema';
import { SIM_FIELD_NAMES, SimField } from './SimField';
import { useDeviceLinking } from './useDeviceLinking';

export function NewDeviceScreen({ route }: RootScreenProps<'NewDevice'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('devices.new.title')} query={query} />;
  return (
    <NewDeviceForm
      detail={query.data}
      initialImei={route.params.imei ?? ''}
      isRemoval={route.params.isRemoval}
    />
  );
}

interface NewDeviceFormProps {
  detail: OrderDetail;
  initialImei: string;
  isRemoval?: boolean;
}

function NewDeviceForm({ detail, initialImei, isRemoval }: NewDeviceFormProps): ReactElement {
  const { t } = useTranslation();
  const creation = useServiceMutation(createDevice);
  const linking = useDeviceLinking(detail, isRemoval);
  const templateModels = detail.template.appliesToModels;
  const { control, handleSubmit, setValue } = useForm<Required<NewDeviceInput>>({
    defaultValues: {
      imei: initialImei,
      serial: '',
      model: templateModels[0] ?? '',
      simPhoneNumber: '',
      iccid: '',
    },
    resolver: zodResolver(newDeviceSchema),
    mode: 'onTouched',
  });
  const [imei, serial, model] = useWatch({ control, name: ['imei', 'serial', 'model'] });
  const imeiError = validateImei(imei);
  const isUnsupportedModel = model.trim() !== '' && !isModelSupported(model, detail.template);

  function fillField(name: keyof NewDeviceInput, value: string): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function saveDevice(input: NewDeviceInput): void {
    creation.mutate(input, { onSuccess: (device) => linking.requestLink(device, input.model) });
  }

  const footer = (
    <>
      <ErrorBanner error={creation.error} />
      <LinkFeedback detail={detail} linking={linking} />
      <Button
        icon={isRemoval ? 'box-open' : 'link'}
        label={t(isRemoval ? 'interventions.removal.submit' : 'devices.new.submit')}
        isLoading={creation.isPending || linking.isLinking}
        onPress={() => void handleSubmit(saveDevice)()}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('devices.new.title')} subtitle={detail.vehicle.plate} />}
      footer={footer}
    >
      <LabelIllustration caption={t('devices.new.labelHint')} />
      <FormTextField
        control={control}
        name="imei"
        label={t('devices.field.imei')}
        placeholder={t('devices.new.imeiPlaceholder')}
        inputMode="numeric"
        isMonospace
        isValid={imeiError === null}
        // The fifteenth digit completes the IMEI, so this error does not wait for a blur.
        {...(imeiError === 'imei_check_digit' && { error: t('errors.imei_check_digit') })}
        trailing={<ScanButton kind="imei" onScanned={(value) => fillField('imei', value)} />}
      />
      <FormTextField
        control={control}
        name="serial"
        label={t('devices.field.serial')}
        placeholder={t('devices.new.serialPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        isMonospace
        isValid={validateSerial(serial) === null}
        trailing={<ScanButton kind="serial" onScanned={(value) => fillField('serial', value)} />}
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="model"
          label={t('devices.field.model')}
          autoCorrect={false}
          warning={isUnsupportedModel ? t('devices.unsupportedModel.warning') : undefined}
        />
        <Row role="radiogroup" aria-label={t('devices.new.templateModels')} gap="xs" wrap>
          {templateModels.map((templateModel) => (
            <Chip
              key={templateModel}
              label={templateModel}
              isSelected={templateModel === model}
              onPress={() => fillField('model', templateModel)}
            />
          ))}
        </Row>
      </Column>
      <SectionHeader title={t('devices.sim.optionalTitle')} />
      {SIM_FIELD_NAMES.map((name) => (
        <SimField key={name} control={control} name={name} />
      ))}
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
