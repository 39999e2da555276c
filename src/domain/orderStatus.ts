export type OrderProgress = 'open' | 'in_progress' | 'completed';
export type OrderStatus = OrderProgress | 'synced' | 'sync_error';

export interface OrderState {
  progress: OrderProgress;
  syncedAt: string | null;
  hasPendingChanges: boolean;
  hasSyncError: boolean;
}

export function getOrderStatus(order: OrderState): OrderStatus {
  if (order.hasSyncError) return 'sync_error';
  const isAccepted = order.syncedAt !== null && !order.hasPendingChanges;
  return order.progress === 'completed' && isAccepted ? 'synced' : order.progress;
}
