import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SectionHeader } from '@/components/SectionHeader';
import { type CalibratedSensor, getSensorKind } from '@/domain/calibration';
import { useServiceContext } from '@/hooks/useServiceContext';

import { TemperatureField } from './TemperatureField';
import type { PointForm, PointTexts } from './usePointForm';
import { getRemediationText } from '../diagnostics/checkText';

interface PointFieldsProps {
  sensor: CalibratedSensor;
  form: PointForm;
}

export function PointFields({ sensor, form }: PointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useServiceContext().user;
  const { remediationKey } = form;
  const remediation = remediationKey && getRemediationText({ name: sensor, remediationKey }, role);
  const hasReadFailed = remediation !== null && !form.hasRawValue;
  const kind = getSensorKind(sensor);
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
          placeholder={t('calibration.rawPlaceholder')}
          warning={hasReadFailed ? t('calibration.noReading', { remediation }) : undefined}
          action={{ icon: 'rotate', label: t('calibration.read'), onPress: form.readRawValue }}
        />
      </Card>
    </>
  );
}
