import dayjs from 'dayjs';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncBanner } from '@/components/SyncBanner';
import { TabHeader } from '@/components/TabHeader';
import { useOrderCounts, useOrderSummaries } from '@/hooks/useOrderSummaries';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';

import { EmptyOrderList } from './list/EmptyOrderList';
import { type OrderCriteria, OrderFilters } from './list/OrderFilters';
import { OrderList } from './list/OrderList';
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
  const loadNextPage = useCallback(
    (orderCount: number) => setLimit((oldLimit) => Math.max(oldLimit, orderCount + PAGE_SIZE)),
    [],
  );

  const indicator = useSyncIndicator();
  // The first sync shows its own error, which the banner would repeat.
  const isFirstSync = indicator?.lastPulledAt === null && indicator.state !== 'expired';
  // Lets the next keystroke interrupt the rendering of the previous one's results.
  const orders = useDeferredValue(query.data) ?? query.data;

  function renderEmptyState(): ReactElement {
    if (!orders) return <QueryFallback query={query} />;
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
  if (!orders?.length) {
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
      <OrderList
        orders={orders}
        startOfDayMs={dayjs(clock.now()).startOf('day').valueOf()}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
