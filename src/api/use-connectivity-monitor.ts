import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device';

import { api, unwrapResponse } from './client';
import { useConnectivity, useConnectivityStore } from './connectivity';
import { queryKeys } from './query-keys';

const PROBE_INTERVAL_MS = 3_000;

/** Tracks the network and the server, and refetches stale queries on reconnection or foreground. */
export function useConnectivityMonitor(): void {
  const { networkMonitor } = useDevice();
  const connectivity = useConnectivity();

  useEffect(
    () => networkMonitor.subscribe((isConnected) => useConnectivityStore.setState({ isConnected })),
    [networkMonitor],
  );

  useEffect(() => onlineManager.setOnline(connectivity === 'online'), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // Any response marks the server as reachable, which disables this probe.
  useQuery({
    queryKey: queryKeys.liveness,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/healthz', { signal })),
    enabled: connectivity === 'unreachable',
    refetchInterval: PROBE_INTERVAL_MS,
    staleTime: PROBE_INTERVAL_MS,
    notifyOnChangeProps: [],
    meta: { isPersisted: false },
  });
}
