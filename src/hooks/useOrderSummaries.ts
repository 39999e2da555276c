import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  countOrders,
  listOrdersIncludingStarted,
  type OrderCounts,
  type OrderListOptions,
  type OrderSummary,
} from '@/database/queries/orderSummaries';
import type { WorkOrder } from '@/database/schema/workOrders';
import { findNextOrderAtSite } from '@/services/orders/nextOrder';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useOrderSummaries(options: OrderListOptions): UseQueryResult<OrderSummary[]> {
  return useDatabaseQuery(
    ['orderSummaries', options],
    ({ database }) => listOrdersIncludingStarted(database.reader, options),
    { placeholderData: keepPreviousData },
  );
}

export function useOrderCounts(searchText: string): UseQueryResult<OrderCounts> {
  return useDatabaseQuery(
    ['orderCounts', searchText],
    ({ database }) => countOrders(database.reader, searchText),
    { placeholderData: keepPreviousData },
  );
}

export function useNextOrder({
  companyId,
  siteAddress,
}: WorkOrder): UseQueryResult<OrderSummary | null> {
  return useDatabaseQuery(['nextOrder', companyId, siteAddress], (context) =>
    findNextOrderAtSite(context, { companyId, siteAddress }),
  );
}
