import { Platform } from 'react-native';

import { nativeBiometrics } from '@/device/biometrics';
import { nativeCipher } from '@/device/cipher';
import { NativeDatePicker } from '@/device/date-picker';
import type { Device } from '@/device/device';
import { nativeFileTransfer } from '@/device/file-transfer';
import { nativeFiles } from '@/device/files';
import { nativeNetworkMonitor } from '@/device/network-monitor';
import { nativePickers } from '@/device/pickers';
import { nativeScreenPrivacy } from '@/device/screen-privacy';
import { nativeSecureStore } from '@/device/secure-store';

import { BrowserDatePicker } from './browser/date-picker';
import { browserFileTransfer } from './browser/file-transfer';
import { browserFiles } from './browser/files';
import { browserNetworkMonitor } from './browser/network-monitor';
import { browserPickers } from './browser/pickers';
import { browserBiometrics, browserScreenPrivacy, browserSecureStore } from './browser/security';
import { simulatedHealthStore } from './simulated-health-store';
import { createTestIdentity } from './test-identity';

// `nativeDevice` cannot be imported here: its Nitro modules throw when a browser loads them.
const phoneAdapters = {
  biometrics: nativeBiometrics,
  DatePicker: NativeDatePicker,
  files: nativeFiles,
  fileTransfer: nativeFileTransfer,
  networkMonitor: nativeNetworkMonitor,
  pickers: nativePickers,
  screenPrivacy: nativeScreenPrivacy,
  secureStore: nativeSecureStore,
};

const browserAdapters = {
  biometrics: browserBiometrics,
  DatePicker: BrowserDatePicker,
  files: browserFiles,
  fileTransfer: browserFileTransfer,
  networkMonitor: browserNetworkMonitor,
  pickers: browserPickers,
  screenPrivacy: browserScreenPrivacy,
  secureStore: browserSecureStore,
};

export const devDevice: Device = {
  ...(Platform.OS === 'web' ? browserAdapters : phoneAdapters),
  cipher: nativeCipher,
  healthStore: simulatedHealthStore,
  identityProviders: { apple: createTestIdentity('apple'), google: createTestIdentity('google') },
};
