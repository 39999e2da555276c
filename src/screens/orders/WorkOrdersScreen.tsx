import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncBanner } from '@/components/SyncBanner';
import { TabHeader } from '@/components/TabHeader';
import { useOrderCounts, useOrderSummaries } from '@/hooks/useOrderSummaries';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSyncNow } from '@/hooks/useSync';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';
import { spacing } from '@/theme';

import { ActiveOrderHero } from './list/ActiveOrderHero';
import { EmptyOrderList } from './list/EmptyOrderList';
import { OrderCard } from './list/OrderCard';
import { type OrderCriteria, OrderFilters } from './list/OrderFilters';
import { buildOrderListItems, findActiveOrder, type OrderListItem } from './list/orderGroups';
import { OrderNotices } from './list/OrderNotices';

const PAGE_SIZE = 50;
const ALL_ORDERS: OrderCriteria = { filter: 'all', searchText: '' };

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const [criteria, setCriteria] = useState(ALL_ORDERS);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useOrderSummaries({ ...criteria, limit });
  const hasNoOrders = useOrderCounts('').data?.all === 0;
  const syncing = useSyncNow();
  // `syncing.isPending` changes a tick late, by which time the native spinner has been stopped.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const indicator = useSyncIndicator();
  // The first sync shows its own error, which the banner would repeat.
  const isFirstSync = indicator?.lastPulledAt === null && indicator.state !== 'expired';
  const orders = query.data ?? [];
  const activeOrder = findActiveOrder(orders);
  const items = buildOrderListItems(
    orders.filter((order) => order !== activeOrder),
    clock.now(),
  );

  function refreshOrders(): void {
    setIsRefreshing(true);
    syncing.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  function renderItem({ item }: { item: OrderListItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.type === 'order' ? (
          <OrderCard order={item.order} group={item.group} />
        ) : (
          <SectionHeader
            title={t(`orders.groups.${item.group}`)}
            color={item.group === 'overdue' ? 'danger' : 'muted'}
          />
        )}
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (hasNoOrders || criteria === ALL_ORDERS) return <EmptyOrderList />;
    return (
      <EmptyState
        icon="magnifying-glass"
        title={t('orders.noMatch.title')}
        message={t('orders.noMatch.message')}
      >
        <Button
          variant="secondary"
          label={t('orders.noMatch.reset')}
          onPress={() => setCriteria(ALL_ORDERS)}
        />
      </EmptyState>
    );
  }

  const header = (
    <>
      <TabHeader title={t('orders.list.title')} trailing={<SyncBadge />} />
      {!hasNoOrders && <OrderFilters criteria={criteria} onChange={setCriteria} />}
    </>
  );
  if (orders.length === 0) {
    return (
      <Screen header={header} hasIconPattern={hasNoOrders}>
        {!isFirstSync && <SyncBanner />}
        <OrderNotices />
        {renderEmptyState()}
      </Screen>
    );
  }
  return (
    <Screen header={header} layout="fill">
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <Column>
            <SyncBanner />
            <OrderNotices />
            {activeOrder && <ActiveOrderHero order={activeOrder} />}
            {/* Produces a gap above the first item only when the header has content. */}
            <View />
          </Column>
        }
        onEndReached={() => setLimit(Math.max(limit, orders.length + PAGE_SIZE))}
        onRefresh={refreshOrders}
        refreshing={isRefreshing}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
