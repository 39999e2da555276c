import type { UseQueryResult } from '@tanstack/react-query';

import { type OrderDetail, readWorkOrder } from '@/services/orders/orderDetail';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null for an order that is no longer on the phone. */
export function useWorkOrder(workOrderId: string): UseQueryResult<OrderDetail | null> {
  return useDatabaseQuery(['workOrder', workOrderId], (context) =>
    readWorkOrder(context, workOrderId),
  );
}
