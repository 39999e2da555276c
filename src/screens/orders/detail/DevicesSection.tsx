import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { BottomSheet } from '@/components/BottomSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatImei } from '@/domain/imei';
import { requiresDevice } from '@/domain/workOrderTypes';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { unlinkDevice } from '@/services/devices/deviceLinks';
import type { LinkedDevice, OrderDetail } from '@/services/orders/orderDetail';

function DeviceRow({
  detail,
  device,
}: {
  detail: OrderDetail;
  device: LinkedDevice;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unlinking = useServiceMutation(unlinkDevice);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openDeviceDetail(): void {
    setIsSheetVisible(false);
    navigation.navigate('DeviceDetail', { deviceId: device.id });
  }

  return (
    <>
      <ListRow
        icon="microchip"
        tone="info"
        title={device.model}
        subtitle={formatImei(device.imei)}
        subtitleVariant="monospaceSmall"
        accessory={<Badge icon="link" tone="info" label={t('orders.devices.linked')} />}
        onPress={detail.isReadOnly ? openDeviceDetail : () => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        icon="microchip"
        tone="info"
        title={device.model}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          <ListRow
            icon="circle-info"
            tone="info"
            title={t('orders.devices.details')}
            onPress={openDeviceDetail}
          />
          <ListRow
            icon="link-slash"
            tone="danger"
            title={t('orders.devices.unlink')}
            subtitle={t('orders.devices.unlinkHint')}
            isDisabled={unlinking.isPending}
            onPress={() => unlinking.mutate({ workOrderId: detail.order.id, deviceId: device.id })}
          />
        </ListCard>
        <ErrorBanner error={unlinking.error} />
      </BottomSheet>
    </>
  );
}

export function DevicesSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { order, template, devices, isReadOnly } = detail;
  if (devices.length === 0 && (isReadOnly || !requiresDevice(template.workOrderType))) return null;

  function openAddDevice(): void {
    navigation.navigate('AddDevice', { workOrderId: order.id });
  }

  return (
    <>
      <SectionHeader
        title={t('orders.devices.title')}
        action={
          isReadOnly
            ? undefined
            : { icon: 'plus', label: t('orders.devices.add'), onPress: openAddDevice }
        }
      />
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.id} detail={detail} device={device} />
        ))}
        {devices.length === 0 && (
          <ListRow
            icon="microchip"
            tone="neutral"
            title={t('orders.devices.emptyTitle')}
            subtitle={t('orders.devices.emptyHint')}
            onPress={openAddDevice}
          />
        )}
      </ListCard>
    </>
  );
}
