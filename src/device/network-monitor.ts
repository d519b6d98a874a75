import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // NetInfo's reachability check calls a third party. The app checks its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
