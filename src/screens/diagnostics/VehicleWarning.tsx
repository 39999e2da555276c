import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosticWarning } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format';

import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

function getWarningText({ kind, distanceMeters, reportedVin }: DiagnosticWarning): string {
  const kilometers = formatNumber(Math.round((distanceMeters ?? 0) / 100) / 10);
  return i18n.t(`diagnostics.warning.${kind}`, { kilometers, vin: reportedVin ?? '' });
}

export function VehicleWarning({ detail, device }: DeviceSelection): ReactElement | null {
  const { t } = useTranslation();
  const warnings = device.latestRun?.warnings ?? [];
  if (warnings.length === 0) return null;
  return (
    <Banner tone="accent" message={t('diagnostics.warning.title')}>
      {warnings.map((warning) => (
        <Text key={warning.kind} variant="label">
          {getWarningText(warning)}
        </Text>
      ))}
      {!detail.isReadOnly && (
        <Text variant="caption">
          {t('diagnostics.warning.remediation', { plate: detail.vehicle.plate, imei: device.imei })}
        </Text>
      )}
    </Banner>
  );
}
