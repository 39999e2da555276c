import type { DiagnosticsState } from '@/domain/diagnosticsState';
import { getDeviceDiagnosticsState, getPendingCommands } from '@/services/completion/evidence';
import type { OrderDetail } from '@/services/orders/orderDetail';

export type ConfigurationState = 'noDevice' | 'unsent' | 'pending' | 'failed' | 'acknowledged';

export function getConfigurationState(detail: OrderDetail): ConfigurationState {
  if (detail.devices.length === 0) return 'noDevice';
  if (detail.commands.length === 0) return 'unsent';
  if (getPendingCommands(detail).length > 0) return 'pending';
  return detail.commands.at(-1)?.status === 'failed' ? 'failed' : 'acknowledged';
}

/** With several trackers, the first one that has not passed decides. */
export function getOrderDiagnosticsState(
  detail: OrderDetail,
  now: Date,
): DiagnosticsState | 'noDevice' {
  if (detail.devices.length === 0) return 'noDevice';
  // A run expires only while the order is unfinished.
  if (detail.order.progress === 'completed') return 'passed';
  const states = detail.devices.map((device) => getDeviceDiagnosticsState(detail, device, now));
  return states.find((state) => state !== 'passed') ?? 'passed';
}
