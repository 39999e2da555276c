import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { LinkedDevice, OrderDetail } from '@/services/orders/orderDetail';

export interface DeviceSelection {
  detail: OrderDetail;
  device: LinkedDevice;
  selectDevice: (device: LinkedDevice) => void;
}

interface LinkedDeviceLoaderProps {
  title: string;
  workOrderId: string;
  /** The initial selection. The default is the order's first device. */
  deviceId?: string;
  children: (selection: DeviceSelection) => ReactElement;
}

/** Renders `children` for one tracker of an order, or a whole screen that says why it cannot. */
export function LinkedDeviceLoader({
  title,
  workOrderId,
  deviceId,
  children,
}: LinkedDeviceLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useWorkOrder(workOrderId);
  // The selection is kept by link id, because a push can remap the device id.
  const [selectedLinkId, setSelectedLinkId] = useState<string | null>(null);
  const detail = query.data;
  const devices = detail?.devices ?? [];
  const device =
    devices.find(({ deviceLinkId }) => deviceLinkId === selectedLinkId) ??
    devices.find(({ id }) => id === deviceId) ??
    devices[0];

  function selectDevice({ deviceLinkId }: LinkedDevice): void {
    setSelectedLinkId(deviceLinkId);
  }

  if (detail && device) {
    if (selectedLinkId === null) selectDevice(device);
    return (
      <Fragment key={device.deviceLinkId}>{children({ detail, device, selectDevice })}</Fragment>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} subtitle={detail?.vehicle.plate} />}>
      {detail ? (
        <EmptyState
          icon="microchip"
          title={t('devices.noneLinked.title')}
          message={t(`devices.noneLinked.${detail.isReadOnly ? 'readOnly' : 'message'}`)}
        >
          {!detail.isReadOnly && (
            <Button
              icon="plus"
              label={t('devices.add.title')}
              onPress={() => navigation.navigate('AddDevice', { workOrderId })}
            />
          )}
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
