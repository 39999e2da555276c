import type { User } from '@/api/types';
import { getTemplateSettingsState, type TemplateSettingsState } from '@/domain/commands';
import type { DiagnosticsState } from '@/domain/diagnosticsState';
import { getDeviceDiagnosticsState, getPendingCommands } from '@/services/completion/evidence';
import type { OrderDetail } from '@/services/orders/orderDetail';

export type ConfigurationState = TemplateSettingsState | 'noDevice' | 'automatic' | 'skipped';

export function getConfigurationState(detail: OrderDetail, role: User['role']): ConfigurationState {
  const { devices, commands, isReadOnly } = detail;
  if (devices.length === 0) return 'noDevice';
  if (getPendingCommands(detail).length > 0) return 'pending';
  if (commands.at(-1)?.status === 'failed') return 'failed';
  // The server sends a self-installer's template settings with the first run.
  if (role === 'self_installer') return 'automatic';
  const state = devices
    .map(({ id }) => getTemplateSettingsState(commands.filter(({ deviceId }) => deviceId === id)))
    .find((templateState) => templateState !== 'acknowledged');
  return state === 'unsent' && isReadOnly ? 'skipped' : (state ?? 'acknowledged');
}

/** With several trackers, the first one that has not passed decides. */
export function getOrderDiagnosticsState(
  detail: OrderDetail,
  now: Date,
): DiagnosticsState | 'noDevice' {
  if (detail.devices.length === 0) return 'noDevice';
  // A run expires only while the order is unfinished.
  if (detail.order.progress === 'completed' && !detail.order.failureReason) return 'passed';
  const states = detail.devices.map((device) => getDeviceDiagnosticsState(detail, device, now));
  return states.find((state) => state !== 'passed') ?? 'passed';
}
