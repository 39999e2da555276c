import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosticCheck, GuideTemplate } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';

type CheckName = DiagnosticCheck['name'];

const CHECK_ICONS: Record<CheckName, IconName> = {
  last_report: 'tower-broadcast',
  gps_fix: 'location-crosshairs',
  gsm_signal: 'signal',
  supply_voltage: 'car-battery',
  battery_voltage: 'battery-three-quarters',
  temperature_1: 'temperature-half',
  temperature_2: 'temperature-half',
  fuel_level_1: 'gas-pump',
  fuel_level_2: 'gas-pump',
  ignition: 'key',
  door: 'door-open',
  driver_key: 'id-badge',
};

export function CheckPreview({ template }: { template: GuideTemplate }): ReactElement {
  const { t } = useTranslation();
  const sensors = new Set(template.sensorRanges.map(({ sensor }) => sensor));
  const checkNames: CheckName[] = [
    'last_report',
    'gps_fix',
    'gsm_signal',
    ...sensors,
    ...template.inputTests,
  ];
  return (
    <>
      <SectionHeader title={t('diagnostics.section.preview')} />
      <ListCard>
        {checkNames.map((name) => (
          <ListRow
            key={name}
            icon={CHECK_ICONS[name]}
            tone="info"
            title={t(`diagnostics.check.${name}.title`)}
            subtitle={t(`diagnostics.check.${name}.description`)}
          />
        ))}
      </ListCard>
    </>
  );
}
