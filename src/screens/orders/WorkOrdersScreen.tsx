import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SyncBadge } from '@/components/SyncBadge';
import { TabHeader } from '@/components/TabHeader';
import type { OrderFilter } from '@/database/queries/orderSummaries';
import { useOrderCounts } from '@/hooks/useOrderSummaries';
import { spacing } from '@/theme';

import { FilterChips } from './list/FilterChips';
import { OrderResults } from './list/OrderResults';

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const hasNoOrders = useOrderCounts('').data?.all === 0;
  return (
    <Screen
      layout="fill"
      header={<TabHeader title={t('orders.list.title')} trailing={<SyncBadge />} />}
      hasIconPattern={hasNoOrders}
    >
      <OrderSearch hasNoOrders={hasNoOrders} />
    </Screen>
  );
}

function OrderSearch({ hasNoOrders }: { hasNoOrders: boolean }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const [typedText, setTypedText] = useState('');
  // A keystroke renders only the search field, and its queries start afterwards.
  const searchText = useDeferredValue(typedText);
  const showAllOrders = useCallback(() => {
    setFilter('all');
    setTypedText('');
  }, []);
  return (
    <>
      {!hasNoOrders && (
        <View>
          <View style={styles.search}>
            <SearchField
              placeholder={t('orders.list.searchPlaceholder')}
              value={typedText}
              onChangeText={setTypedText}
            />
          </View>
          <FilterChips searchText={searchText} selectedFilter={filter} onSelect={setFilter} />
        </View>
      )}
      <OrderResults
        filter={filter}
        searchText={searchText}
        hasNoOrders={hasNoOrders}
        onShowAll={showAllOrders}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
