import { useEffect } from 'react';

import { resolveApiUrl } from './api-url';
import { useIsOnline } from './connectivity';
import { getCredentials } from './credentials';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import type { ReportEvent } from './schema';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

function refetchReport({ reportId }: ReportEvent): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.reports });
  void queryClient.invalidateQueries({ queryKey: queryKeys.report(reportId) });
}

function subscribeToEvents(token: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  const openSocket = (): void => {
    socket = new WebSocket(resolveApiUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      refetchReport(JSON.parse(message.data));
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  };

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Refetches a report as soon as its status changes. Polling covers any event that is missed. */
export function useReportEvents(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    const token = getCredentials()?.token;
    return isOnline && token ? subscribeToEvents(token) : undefined;
  }, [isOnline]);
}
