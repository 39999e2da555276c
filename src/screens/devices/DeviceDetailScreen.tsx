import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { FallbackScreen } from '@/components/FallbackScreen';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Plate } from '@/components/Plate';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { DeviceDetail } from '@/database/queries/deviceDetail';
import { formatImei } from '@/domain/imei';
import { useDeviceDetail } from '@/hooks/useDeviceDetail';
import { formatDateTime, joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';

import { getModelName } from './deviceText';
import { SimSection } from './SimSection';

function DeviceHero({ device, vehicle }: DeviceDetail): ReactElement {
  const { t } = useTranslation();
  const isInStock = device.vehicleId === null;
  return (
    <HeroCard>
      <Row align="flex-start" justify="space-between" gap="sm" wrap>
        <Column gap="xs" style={styles.identity}>
          <Text role="heading" variant="heading" color="onHero">
            {getModelName(device)}
          </Text>
          <Text variant="monospace" color="onHero" selectable>
            {formatImei(device.imei)}
          </Text>
        </Column>
        <Badge
          tone="onHero"
          icon={isInStock ? 'box' : 'link'}
          label={isInStock ? t('devices.link.inStock') : t('devices.link.installed')}
        />
      </Row>
      {vehicle && (
        <>
          <Divider color="heroTrack" />
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="bodyStrong" color="onHero">{`${vehicle.make} ${vehicle.model}`}</Text>
            <Plate plate={vehicle.plate} />
          </Row>
        </>
      )}
    </HeroCard>
  );
}

export function DeviceDetailScreen({
  route,
  navigation,
}: RootScreenProps<'DeviceDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useDeviceDetail(route.params.deviceId);
  const title = t('devices.detail.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;

  const { device, carrierName, links } = query.data;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <DeviceHero {...query.data} />
      <ListCard>
        <ListRow
          icon="barcode"
          tone="info"
          title={device.serial}
          subtitle={t('devices.field.serial')}
        />
        <ListRow
          icon="code-branch"
          tone="info"
          title={device.firmware ?? t('devices.detail.firmwareNotRead')}
          subtitle={t('devices.detail.firmware')}
        />
        {device.companyName !== null && (
          <ListRow
            icon="building"
            tone="info"
            title={device.companyName}
            subtitle={t('devices.detail.company')}
          />
        )}
        {carrierName !== null && (
          <ListRow
            icon="truck"
            tone="info"
            title={carrierName}
            subtitle={t('devices.detail.carrier')}
          />
        )}
      </ListCard>
      <SimSection device={device} />
      <SectionHeader title={t('devices.detail.orders')} />
      <ListCard>
        {links.length === 0 && (
          <ListRow
            icon="clipboard-list"
            tone="neutral"
            title={t('devices.detail.noOrders')}
            subtitle={t('devices.detail.noOrdersHint')}
          />
        )}
        {links.map(({ id, workOrderId, orderNumber, plate, linkedAt, unlinkedAt }) => (
          <ListRow
            key={id}
            icon={unlinkedAt ? 'link-slash' : 'link'}
            tone={unlinkedAt ? 'neutral' : 'accent'}
            title={joinDetails(orderNumber, plate)}
            subtitle={joinDetails(
              unlinkedAt ? t('devices.detail.unlinked') : t('devices.detail.linked'),
              formatDateTime(unlinkedAt ?? linkedAt),
            )}
            onPress={() => navigation.navigate('OrderDetail', { workOrderId })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { flexShrink: 1 } });
