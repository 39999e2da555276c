import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/platform';

// isInternetReachable is ignored because the server can be on a network without internet access.
function isConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const network: NetworkMonitor = {
  getIsOnline: async () => isConnected(await getNetworkStateAsync()),
  addListener: (listener) => {
    let wasOnline: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isOnline = isConnected(state);
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
