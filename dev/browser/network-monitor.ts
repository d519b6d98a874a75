import type { NetworkMonitor } from '@/device/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
