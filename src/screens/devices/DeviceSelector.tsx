import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Layout';
import type { LinkedDevice } from '@/services/orders/orderDetail';

import { getImeiSuffix } from './deviceText';
import type { DeviceSelection } from './LinkedDeviceLoader';

interface DeviceSelectorProps extends DeviceSelection {
  /** Switching then needs confirmation, because it discards the typed values. */
  hasChanges?: boolean;
}

/** Renders nothing for an order with one tracker. */
export function DeviceSelector({
  detail,
  device,
  selectDevice,
  hasChanges = false,
}: DeviceSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const [requestedDevice, setRequestedDevice] = useState<LinkedDevice | null>(null);
  if (detail.devices.length < 2) return null;

  const requestDevice = hasChanges ? setRequestedDevice : selectDevice;
  return (
    <Row role="radiogroup" aria-label={t('devices.selector.label')} gap="sm" wrap>
      {detail.devices.map((option) => (
        <Chip
          key={option.deviceLinkId}
          icon="microchip"
          label={getImeiSuffix(option)}
          isSelected={option === device}
          onPress={() => option !== device && requestDevice(option)}
        />
      ))}
      <ConfirmSheet
        isVisible={requestedDevice !== null}
        isDestructive
        title={t('common.discard.title')}
        message={t('devices.selector.unsentChanges')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => requestedDevice && selectDevice(requestedDevice)}
        onClose={() => setRequestedDevice(null)}
      />
    </Row>
  );
}
