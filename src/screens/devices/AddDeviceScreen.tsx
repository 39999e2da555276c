import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { normalizeIdentifier } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { DeviceSearch } from './DeviceSearch';
import { LinkFeedback } from './LinkFeedback';
import { ScanLabelButton } from './ScanLabelButton';
import { SelfInstallLinkForm } from './SelfInstallLinkForm';
import { useDeviceLinking } from './useDeviceLinking';

export function AddDeviceScreen({ route }: RootScreenProps<'AddDevice'>): ReactElement {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('devices.add.title')} query={query} />;
  return isTechnician ? (
    <DevicePicker detail={query.data} isRemoval={route.params.isRemoval} />
  ) : (
    <SelfInstallLinkForm detail={query.data} />
  );
}

interface DevicePickerProps {
  detail: OrderDetail;
  isRemoval?: boolean;
}

function DevicePicker({ detail, isRemoval }: DevicePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const linking = useDeviceLinking(detail, isRemoval);
  const [searchText, setSearchText] = useState(
    detail.template.workOrderType === 'repair' ? detail.vehicle.plate : '',
  );

  function openNewDevice(): void {
    const imei = validateImei(searchText) === null ? normalizeIdentifier(searchText) : undefined;
    navigation.navigate('NewDevice', { workOrderId: detail.order.id, imei, isRemoval });
  }

  const footer = (
    <>
      <LinkFeedback detail={detail} linking={linking} />
      <Row align="stretch" gap="sm">
        <Button
          flex={1.1}
          variant="secondary"
          icon="keyboard"
          label={t('devices.new.title')}
          onPress={openNewDevice}
        />
        <ScanLabelButton onScanned={setSearchText} />
      </Row>
    </>
  );
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title={t(isRemoval ? 'interventions.removal.searchTitle' : 'devices.add.title')}
          subtitle={detail.vehicle.plate}
        />
      }
      footer={footer}
    >
      <DeviceSearch
        detail={detail}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onSelect={linking.requestLink}
        onCreate={openNewDevice}
      />
    </Screen>
  );
}
