import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SectionHeader } from '@/components/SectionHeader';
import type { SensorKind } from '@/domain/calibration';

import { TemperatureField } from './TemperatureField';
import type { PointForm, PointTexts } from './usePointForm';

export function PointFields({ kind, form }: { kind: SensorKind; form: PointForm }): ReactElement {
  const { t } = useTranslation();
  const NumberField = kind === 'temperature' ? TemperatureField : FormTextField<PointTexts>;
  const fieldProps = { control: form.control, variant: 'inset', inputMode: 'decimal' } as const;
  return (
    <>
      <SectionHeader title={t(`calibration.${kind}.formTitle`)} />
      <Card>
        <NumberField
          {...fieldProps}
          name="referenceValue"
          label={t(`calibration.${kind}.referenceValue`)}
          hint={t(`calibration.${kind}.referenceHint`)}
          unit={t(`calibration.${kind}.unit`)}
          selectTextOnFocus={kind === 'fuel'}
        />
        <NumberField
          {...fieldProps}
          name="rawValue"
          label={t(`calibration.${kind}.rawValue`)}
          action={{ icon: 'rotate', label: t('calibration.read'), onPress: form.readRawValue }}
        />
      </Card>
    </>
  );
}
