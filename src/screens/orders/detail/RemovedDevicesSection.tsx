import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatImei } from '@/domain/imei';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

export function RemovedDevicesSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (detail.removedDevices.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('interventions.removal.removedTitle')} />
      <ListCard>
        {detail.removedDevices.map(({ device, removal }) => (
          <ListRow
            key={removal.id}
            icon="box-open"
            tone="neutral"
            title={device.model}
            subtitle={formatImei(device.imei)}
            subtitleVariant="monospaceSmall"
            accessory={
              <Badge
                icon="arrow-right"
                tone="neutral"
                label={t(`interventions.dispositions.${removal.disposition}`)}
              />
            }
            onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
