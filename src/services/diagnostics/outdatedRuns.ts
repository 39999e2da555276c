import { getDeviceDiagnosticsState, getPendingCommands } from '../completion/evidence';
import type { OrderDetail } from '../orders/orderDetail';

/**
 * Returns the links whose passed run is stale or expired. A failed run needs the user's fix first,
 * and a pending command could make a new run stale again.
 */
export function getLinkIdsToRerun(detail: OrderDetail, now: Date): string[] {
  if (detail.isReadOnly) return [];
  const busyDeviceIds = getPendingCommands(detail).map((command) => command.deviceId);
  return detail.devices
    .filter((device) => !busyDeviceIds.includes(device.id))
    .filter((device) => {
      const state = getDeviceDiagnosticsState(detail, device, now);
      return state === 'stale' || state === 'expired';
    })
    .map((device) => device.deviceLinkId);
}
