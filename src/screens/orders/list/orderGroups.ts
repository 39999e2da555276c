import dayjs from 'dayjs';

import type { OrderSummary } from '@/database/queries/orderSummaries';

const ORDER_GROUPS = ['overdue', 'today', 'tomorrow', 'later', 'unscheduled', 'earlier'] as const;

export type OrderGroup = (typeof ORDER_GROUPS)[number];

export type OrderListItem =
  | { type: 'header'; key: string; group: OrderGroup }
  | { type: 'order'; key: string; group: OrderGroup; order: OrderSummary };

export function getOrderGroup(
  { scheduledAt, completedAt }: Pick<OrderSummary, 'scheduledAt' | 'completedAt'>,
  now: Date,
): OrderGroup {
  const today = dayjs(now);
  if (completedAt !== null) return today.isAfter(completedAt, 'day') ? 'earlier' : 'today';
  if (scheduledAt === null) return 'unscheduled';
  if (today.isAfter(scheduledAt, 'day')) return 'overdue';
  if (today.isSame(scheduledAt, 'day')) return 'today';
  return today.add(1, 'day').isSame(scheduledAt, 'day') ? 'tomorrow' : 'later';
}

export function buildOrderListItems(orders: OrderSummary[], now: Date): OrderListItem[] {
  const orderItems = orders.map((order): OrderListItem => ({
    type: 'order',
    key: order.id,
    group: getOrderGroup(order, now),
    order,
  }));
  return ORDER_GROUPS.flatMap((group): OrderListItem[] => {
    const groupItems = orderItems.filter((item) => item.group === group);
    return groupItems.length === 0 ? [] : [{ type: 'header', key: group, group }, ...groupItems];
  });
}

/** The most recently started order that can still be worked on. */
export function findActiveOrder(orders: OrderSummary[]): OrderSummary | undefined {
  return orders
    .filter(({ status, cancelledAt }) => status === 'in_progress' && cancelledAt === null)
    .filter(({ signOff }) => !signOff)
    .sort((first, second) => dayjs(second.startedAt).diff(first.startedAt))[0];
}
