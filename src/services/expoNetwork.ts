import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './Network';

// On Android, `isConnected` is also true behind a captive portal; `isInternetReachable` is not.
function isOnline(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export const expoNetwork: Network = {
  checkIsOnline(): Promise<boolean> {
    return getNetworkStateAsync().then(isOnline, () => false);
  },

  subscribe(listener: (isOnline: boolean) => void): () => void {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
