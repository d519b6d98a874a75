import { create } from 'zustand';

type Connectivity = 'online' | 'offline' | 'unreachable';

interface ConnectivityState {
  /** The phone has a network connection. */
  isConnected: boolean;
  /** The latest request got a response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function useConnectivity(): Connectivity {
  return useConnectivityStore(({ isConnected, isServerReachable }) => {
    if (!isConnected) return 'offline';
    return isServerReachable ? 'online' : 'unreachable';
  });
}

/** Controls that write to the server are disabled while this is false. */
export function useIsOnline(): boolean {
  return useConnectivity() === 'online';
}
