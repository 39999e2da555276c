import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { SearchResultList } from '@/components/SearchResultList';
import { Skeleton } from '@/components/Skeleton';
import type { DeviceSummary } from '@/database/queries/deviceSearch';
import { normalizeIdentifier } from '@/domain/identifiers';
import { validateImei } from '@/domain/imei';
import { useDeviceSearch } from '@/hooks/useDeviceSearch';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { spacing } from '@/theme';

import { DeviceCard } from './DeviceCard';
import { ResultsHeader } from './ResultsHeader';
import { UnknownImeiCard } from './UnknownImeiCard';

interface DeviceSearchProps {
  /** The order that the selected device is for. */
  detail?: OrderDetail;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
  onSelect: (device: DeviceSummary) => void;
  /** Offered for a valid IMEI that matches no device. */
  onCreate?: () => void;
}

export function DeviceSearch({
  detail,
  searchText,
  onSearchTextChange,
  onSelect,
  onCreate,
}: DeviceSearchProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const { query, isTruncated, isSearchingServer, serverError } = useDeviceSearch(searchText);
  const { devices = [], searchKey: matchedKey = '' } = query.data ?? {};
  const searchKey = normalizeIdentifier(searchText);
  const imeiError = validateImei(searchKey);
  // Fifteen digits can also be a serial, which has no check digit.
  const isMistypedImei =
    imeiError === 'imei_check_digit' && !devices.some(({ serial }) => serial.includes(searchKey));
  const isSearching = isOnline && isSearchingServer;

  const selectDevice = useLatestCallback(onSelect);
  // The list renders its cards again only when this function or their device changes.
  const renderDevice = useCallback(
    ({ item }: { item: DeviceSummary }) => (
      <View style={styles.item}>
        <DeviceCard
          device={item}
          detail={detail}
          searchKey={matchedKey}
          onPress={() => selectDevice(item)}
        />
      </View>
    ),
    [detail, matchedKey, selectDevice],
  );

  function renderEmptyList(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (imeiError === null && onCreate) {
      return <UnknownImeiCard imei={searchKey} isSearching={isSearching} onCreate={onCreate} />;
    }
    if (isSearching && !isMistypedImei) return <Skeleton cardCount={1} />;
    const key = searchKey === '' ? 'devices.search.empty' : 'devices.search.noMatch';
    return (
      <EmptyState
        icon={searchKey === '' ? 'microchip' : 'magnifying-glass'}
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
      />
    );
  }

  return (
    <Column fill>
      <Column style={styles.controls}>
        {!isOnline && <Banner tone="neutral" icon="plane" message={t('devices.search.offline')} />}
        <SearchField
          placeholder={t('devices.search.placeholder')}
          value={searchText}
          onChangeText={onSearchTextChange}
          autoCapitalize="characters"
          isMonospace
          isValid={imeiError === null}
          error={isMistypedImei ? t('errors.imei_check_digit') : undefined}
          warning={isOnline && serverError ? t('devices.search.serverError') : undefined}
        />
      </Column>
      <Deferred>
        <SearchResultList
          data={devices}
          keyExtractor={({ id }) => id}
          renderItem={renderDevice}
          ListHeaderComponent={
            <ResultsHeader
              count={devices.length}
              isTruncated={isTruncated}
              hasSearchText={searchKey !== ''}
              isSearching={isSearching}
            />
          }
          ListEmptyComponent={renderEmptyList()}
          contentContainerStyle={styles.list}
        />
      </Deferred>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
