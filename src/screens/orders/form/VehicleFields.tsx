import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Column, Row } from '@/components/Layout';
import { ScanButton } from '@/components/scanner/ScanButton';
import { isStandardVin } from '@/domain/identifiers';

import type { VehicleFormValues } from './orderForm';
import { useVehicleAutofill } from './useVehicleAutofill';

const IDENTIFIER_INPUT_PROPS = {
  variant: 'inset',
  isMonospace: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

interface VehicleFieldsProps {
  companyId: string | null;
  autoFocus?: boolean;
}

function PlateField({ companyId, autoFocus }: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<VehicleFormValues>();
  const { dirtyFields } = useFormState({ control, name: 'vehicle.plate' });
  const isPlateEdited = dirtyFields.vehicle?.plate === true;
  const isKnownVehicle = useVehicleAutofill(companyId);
  return (
    <FormTextField
      control={control}
      name="vehicle.plate"
      label={t('orders.form.plate')}
      autoFocus={autoFocus}
      hint={isKnownVehicle && isPlateEdited ? t('orders.form.knownVehicle') : undefined}
      {...IDENTIFIER_INPUT_PROPS}
    />
  );
}

function VinField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<VehicleFormValues>();
  const vin = useWatch({ control, name: 'vehicle.vin' });
  return (
    <FormTextField
      control={control}
      name="vehicle.vin"
      label={t('orders.form.vin')}
      placeholder={t('orders.form.vinPlaceholder')}
      warning={vin.trim() === '' || isStandardVin(vin) ? undefined : t('orders.form.vinWarning')}
      trailing={
        <ScanButton
          kind="vin"
          onScanned={(value) => setValue('vehicle.vin', value, { shouldDirty: true })}
        />
      }
      {...IDENTIFIER_INPUT_PROPS}
    />
  );
}

export function VehicleFields(props: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<VehicleFormValues>();
  return (
    <Card>
      <PlateField {...props} />
      <VinField />
      <Row align="flex-start">
        {(['make', 'model'] as const).map((field) => (
          <Column key={field} fill>
            <FormTextField
              control={control}
              name={`vehicle.${field}`}
              label={t(`orders.form.${field}`)}
              variant="inset"
              autoCapitalize="words"
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
