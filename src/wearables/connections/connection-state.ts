import type { Connection, Provider } from '@/api/schema';
import type { StoreAvailability, StoreProvider } from '@/device/health-store/health-store';
import { strings } from '@/i18n';

import { isOtherPlatformStore } from '../sync/provider-support';

const PROVIDERS: Provider[] = ['apple_health', 'google_health', 'oura', 'whoop', 'fitbit'];

const text = strings.wearables;

export interface ProviderState {
  provider: Provider;
  name: string;
  /** The name of this phone's health store. */
  storeName: string;
  connection?: Connection;
  /** The member has connected the provider and not disconnected it since. */
  isActive: boolean;
  /** Present when this phone cannot read the provider. */
  unavailableReason?: string;
}

export type ConnectionProblem = keyof typeof text.connections.problems;

interface StoreState {
  provider: StoreProvider;
  availability: StoreAvailability;
}

function findUnavailableReason(provider: Provider, store: StoreState): string | undefined {
  const reasons = text.connections.unavailable;
  if (isOtherPlatformStore(provider, store.provider)) return reasons[provider];
  if (store.availability === 'available') return undefined;
  return reasons[`${store.availability}Store`](text.healthStores[store.provider]);
}

export function listProviderStates(
  connections: readonly Connection[],
  store: StoreState,
): ProviderState[] {
  return PROVIDERS.map((provider) => {
    const connection = connections.find((candidate) => candidate.provider === provider);
    return {
      provider,
      name: text.providers[provider],
      storeName: text.healthStores[store.provider],
      connection,
      isActive: connection !== undefined && connection.status !== 'disconnected',
      unavailableReason: findUnavailableReason(provider, store),
    };
  });
}

export function findProblem(
  { connection, isActive, unavailableReason }: ProviderState,
  wasAccessDenied: boolean,
): ConnectionProblem | undefined {
  if (unavailableReason) return undefined;
  if (!connection || !isActive) return wasAccessDenied ? 'denied' : undefined;
  if (connection.status === 'expired' || connection.status === 'error') return connection.status;
  return connection.lastSyncAt && connection.availableMetrics.length === 0 ? 'empty' : undefined;
}
