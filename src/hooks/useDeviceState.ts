import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getDeviceState } from '@/database/queries/trackerState';
import type { DeviceState } from '@/database/schema/tracker';
import { cacheDeviceState, refreshDeviceState } from '@/services/commands/refreshDeviceState';
import type { LinkedDevice, OrderDetail } from '@/services/orders/orderDetail';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

const CONNECTION_POLL_INTERVAL_MS = 10_000;

export interface LiveDeviceState {
  /** The last known state. Null until the server has answered once. */
  state: DeviceState | null;
  isReading: boolean;
  error: Error | null;
}

/** Reads the tracker on mount and on reconnect, and repeats that until the tracker is online. */
export function useDeviceState(detail: OrderDetail, device: LinkedDevice): LiveDeviceState {
  const context = useServiceContext();
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const isFocused = useIsFocused();
  const link = { workOrderId: detail.order.id, deviceLinkId: device.deviceLinkId };

  const stored = useDatabaseQuery(['deviceState', device.id], ({ database }) =>
    getDeviceState(database.reader, device.id),
  );
  const refresh = useQuery({
    queryKey: ['deviceStateRefresh', link, isOnline],
    queryFn: () => refreshDeviceState(context, link),
    // A query without data would clear its error at the start of each poll.
    initialData: null,
    enabled: isFocused && !detail.isReadOnly,
    refetchInterval: ({ state }) =>
      state.data?.connection === 'online' ? false : CONNECTION_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  // A pull can deliver an acknowledgement without the new state, and a refresh can predate it.
  const acknowledgedCount = detail.commands.filter(
    ({ deviceId, status }) => deviceId === device.id && status === 'acknowledged',
  ).length;
  useQuery({
    queryKey: ['deviceStateAfterCommand', device.id, acknowledgedCount],
    queryFn: () => cacheDeviceState(context, device.id, { refresh: false }),
    enabled: isFocused && !detail.isReadOnly && acknowledgedCount > 0 && !refresh.isFetching,
    gcTime: 0,
  });
  return {
    state: stored.data ?? null,
    isReading: refresh.isFetching && !refresh.isFetched,
    error: refresh.error,
  };
}
