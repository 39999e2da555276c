import dayjs from 'dayjs';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SyncBanner } from '@/components/SyncBanner';
import type { OrderFilter } from '@/database/queries/orderSummaries';
import { useOrderSummaries } from '@/hooks/useOrderSummaries';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSyncIndicator } from '@/hooks/useSyncIndicator';

import { EmptyOrderList } from './EmptyOrderList';
import { OrderList } from './OrderList';
import { OrderNotices } from './OrderNotices';

const PAGE_SIZE = 50;

interface OrderResultsProps {
  filter: OrderFilter;
  searchText: string;
  hasNoOrders: boolean;
  onShowAll: () => void;
}

export const OrderResults = memo(function OrderResults({
  filter,
  searchText,
  hasNoOrders,
  onShowAll,
}: OrderResultsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useOrderSummaries({ filter, searchText, limit });
  const loadNextPage = useCallback(
    (orderCount: number) => setLimit((oldLimit) => Math.max(oldLimit, orderCount + PAGE_SIZE)),
    [],
  );

  const indicator = useSyncIndicator();
  // The first sync shows its own error, which the banner would repeat.
  const isFirstSync = indicator?.lastPulledAt === null && indicator.state !== 'expired';
  const orders = query.data;

  function renderEmptyState(): ReactElement {
    if (!orders) return <QueryFallback query={query} />;
    const isUnfiltered = filter === 'all' && searchText === '' && !query.isPlaceholderData;
    if (hasNoOrders || isUnfiltered) return <EmptyOrderList />;
    return (
      <EmptyState
        icon="magnifying-glass"
        title={t('orders.noMatch.title')}
        message={t('orders.noMatch.message')}
      >
        <Button variant="secondary" label={t('orders.noMatch.reset')} onPress={onShowAll} />
      </EmptyState>
    );
  }

  if (!orders?.length) {
    return (
      <ScreenScrollView>
        {!isFirstSync && <SyncBanner />}
        <OrderNotices />
        {renderEmptyState()}
      </ScreenScrollView>
    );
  }
  return (
    <OrderList
      orders={orders}
      startOfDayMs={dayjs(clock.now()).startOf('day').valueOf()}
      onEndReached={loadNextPage}
    />
  );
});
