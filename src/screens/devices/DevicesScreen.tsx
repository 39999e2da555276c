import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanner/ScanButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { DeviceSearch } from './DeviceSearch';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const header = (
    <TabHeader
      title={t('devices.title')}
      trailing={<ScanButton kind="imei" onScanned={setSearchText} />}
    />
  );
  return (
    <Screen layout="fill" header={header}>
      <DeviceSearch
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onSelect={({ id }) => navigation.navigate('DeviceDetail', { deviceId: id })}
      />
    </Screen>
  );
}
