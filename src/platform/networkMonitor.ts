import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. Android can miss events after backgrounding. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

function isOnlineState({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected === true && isInternetReachable !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
