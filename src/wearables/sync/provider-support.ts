import type { Provider } from '@/api/schema';
import type { StoreProvider } from '@/device/health-store/health-store';
import { isSourceApp } from '@/device/health-store/source-apps';

/** Reports whether `provider` is the other platform's health store, which this phone cannot read. */
export function isOtherPlatformStore(
  provider: Provider,
  storeProvider: StoreProvider,
): provider is StoreProvider {
  return !isSourceApp(provider) && provider !== storeProvider;
}
