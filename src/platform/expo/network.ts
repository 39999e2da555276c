import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/platform';

// isInternetReachable is ignored because the server can be on a network without internet access.
function isConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const network: NetworkMonitor = {
  getIsOnline: async () => isConnected(await getNetworkStateAsync()),
  addListener: (listener) => {
    let previousKey: string | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isOnline = isConnected(state);
      // A phone stays connected while it moves from Wi-Fi without internet access to mobile data.
      const key = isOnline ? `${state.type}:${state.isInternetReachable}` : 'offline';
      if (key === previousKey) return;
      previousKey = key;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
