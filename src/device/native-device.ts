import { appleIdentity } from './apple-identity';
import { nativeBiometrics } from './biometrics';
import { nativeCipher } from './cipher';
import { NativeDatePicker } from './date-picker';
import type { Device } from './device';
import { nativeFileTransfer } from './file-transfer';
import { nativeFiles } from './files';
import { googleIdentity } from './google-identity';
import { nativeHealthStore } from './health-store/native-health-store';
import { nativeNetworkMonitor } from './network-monitor';
import { nativePickers } from './pickers';
import { nativeScreenPrivacy } from './screen-privacy';
import { nativeSecureStore } from './secure-store';

export const nativeDevice: Device = {
  biometrics: nativeBiometrics,
  cipher: nativeCipher,
  DatePicker: NativeDatePicker,
  files: nativeFiles,
  fileTransfer: nativeFileTransfer,
  healthStore: nativeHealthStore,
  identityProviders: { apple: appleIdentity, google: googleIdentity },
  networkMonitor: nativeNetworkMonitor,
  pickers: nativePickers,
  screenPrivacy: nativeScreenPrivacy,
  secureStore: nativeSecureStore,
};
