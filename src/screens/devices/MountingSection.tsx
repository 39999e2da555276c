import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mounting } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useExistingDevices } from '@/hooks/useExistingDevices';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { formatDateTime } from '@/i18n/format';
import { linkDevice } from '@/services/devices/deviceLinks';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { getMediaUrlPath } from '@/services/sync/downloads';

import { DeviceHeading } from './DeviceHeading';
import { InsetNote } from './InsetNote';
import { StepImage } from '../guide/StepImage';

function MountingDetails({ mounting }: { mounting: Mounting }): ReactElement {
  const { t } = useTranslation();
  const { entries, photoKey, orderNumber, completedAt } = mounting;
  return (
    <>
      {entries.map(({ label, value }) => (
        <InsetNote key={label} title={label} text={value} />
      ))}
      {photoKey !== null && (
        <StepImage imageUrl={getMediaUrlPath(photoKey)} title={t('interventions.mounting.photo')} />
      )}
      <Text variant="caption" color="muted">
        {t('interventions.mounting.source', { orderNumber, time: formatDateTime(completedAt) })}
      </Text>
    </>
  );
}

/** The trackers that were on the vehicle before this order, and where the last order left them. */
export function MountingSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { order, template, devices, removedDevices, isReadOnly } = detail;
  const linking = useServiceMutation(linkDevice);
  const linkedIds = devices.map(({ id }) => id);
  const isRepair = template.workOrderType === 'repair';
  const fittedDevices = useExistingDevices(order)
    ?.filter(({ disposition }) => disposition === null)
    .filter(({ device }) => isRepair || !linkedIds.includes(device.id));

  if (!fittedDevices) return null;
  if (fittedDevices.length === 0) {
    if (removedDevices.length > 0 || template.workOrderType === 'install') return null;
    return <Banner tone="info" icon="circle-info" message={t('interventions.mounting.noDevice')} />;
  }
  return (
    <Column>
      <SectionHeader title={t('interventions.mounting.title')} />
      {fittedDevices.map(({ device, mounting }) => (
        <Card key={device.id}>
          <DeviceHeading device={device} />
          {mounting ? (
            <MountingDetails mounting={mounting} />
          ) : (
            <Text variant="caption" color="muted">
              {t(
                order.number === null
                  ? 'interventions.mounting.unsynced'
                  : 'interventions.mounting.unknown',
              )}
            </Text>
          )}
          {isRepair &&
            !isReadOnly &&
            order.progress !== 'open' &&
            !linkedIds.includes(device.id) && (
              <Button
                size="small"
                variant="secondary"
                label={t('interventions.mounting.repair')}
                onPress={() => linking.mutate({ workOrderId: order.id, deviceId: device.id })}
              />
            )}
        </Card>
      ))}
      <ErrorBanner error={linking.error} />
    </Column>
  );
}
