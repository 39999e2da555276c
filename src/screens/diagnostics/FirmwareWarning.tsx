import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { isFirmwareSufficient } from '@/domain/firmware';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { DeviceSelection } from '../devices/LinkedDeviceLoader';

/** A run reads the firmware too, so this blocker can be shown before the user reaches Complete. */
export function FirmwareWarning({ detail, device }: DeviceSelection): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { minFirmware } = detail.template;
  const isAccepted = device.firmwareOverride || isFirmwareSufficient(device.firmware, minFirmware);
  if (isAccepted || detail.isReadOnly || device.firmware === null) return null;

  const params = { workOrderId: detail.order.id, deviceId: device.id };
  return (
    <Banner
      tone="accent"
      message={t('diagnostics.oldFirmware', { firmware: device.firmware, minFirmware })}
      action={{
        label: t('diagnostics.reviewFirmware'),
        onPress: () => navigation.navigate('Configure', params),
      }}
    />
  );
}
