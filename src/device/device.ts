import { createContext, useContext, type ComponentType } from 'react';

import type { IdentityProvider } from '@/api/schema';

import type { Biometrics } from './biometrics';
import type { Cipher } from './cipher';
import type { DatePickerProps } from './date-picker';
import type { FileTransfer } from './file-transfer';
import type { Files } from './files';
import type { HealthStore } from './health-store/health-store';
import type { IdentityAdapter } from './identity';
import type { NetworkMonitor } from './network-monitor';
import type { Pickers } from './pickers';
import type { ScreenPrivacy } from './screen-privacy';
import type { SecureStore } from './secure-store';

/** Everything that the app needs from the phone. The entry point chooses the implementations. */
export interface Device {
  biometrics: Biometrics;
  cipher: Cipher;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  fileTransfer: FileTransfer;
  healthStore: HealthStore;
  identityProviders: Record<IdentityProvider, IdentityAdapter>;
  networkMonitor: NetworkMonitor;
  pickers: Pickers;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}
