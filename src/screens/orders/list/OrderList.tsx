import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Layout';
import { SearchResultList } from '@/components/SearchResultList';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBanner } from '@/components/SyncBanner';
import type { OrderSummary } from '@/database/queries/orderSummaries';
import { useSyncNow } from '@/hooks/useSync';
import { spacing } from '@/theme';

import { ActiveOrderHero } from './ActiveOrderHero';
import { OrderCard } from './OrderCard';
import { buildOrderListItems, findActiveOrder, type OrderListItem } from './orderGroups';
import { OrderNotices } from './OrderNotices';

interface OrderListProps {
  orders: OrderSummary[];
  /** Changes at midnight, and so regroups the orders. */
  startOfDayMs: number;
  onEndReached: (orderCount: number) => void;
}

/** Memoized, so that the cards render again only when a search has new results. */
export const OrderList = memo(function OrderList({
  orders,
  startOfDayMs,
  onEndReached,
}: OrderListProps): ReactElement {
  const { t } = useTranslation();
  const syncing = useSyncNow();
  // `syncing.isPending` changes a tick late, by which time the native spinner has been stopped.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const activeOrder = findActiveOrder(orders);
  const items = buildOrderListItems(
    orders.filter((order) => order !== activeOrder),
    new Date(startOfDayMs),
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

  return (
    <SearchResultList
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
      onEndReached={() => onEndReached(orders.length)}
      onRefresh={refreshOrders}
      refreshing={isRefreshing}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.md },
});
