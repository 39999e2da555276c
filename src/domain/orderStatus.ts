export type OrderProgress = 'open' | 'in_progress' | 'completed';
export type OrderStatus = OrderProgress | 'synced' | 'sync_error';

export function getOrderStatus(
  order: { progress: OrderProgress; syncedAt: string | null },
  outboxState: 'clean' | 'pending' | 'error',
): OrderStatus {
  if (outboxState === 'error') return 'sync_error';
  return order.syncedAt !== null && outboxState === 'clean' ? 'synced' : order.progress;
}

export function isOrderReadOnly(order: {
  progress: OrderProgress;
  cancelledAt: string | null;
}): boolean {
  return order.progress === 'completed' || order.cancelledAt !== null;
}
