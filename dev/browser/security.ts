import type { Biometrics } from '@/device/biometrics';
import type { ScreenPrivacy } from '@/device/screen-privacy';
import type { SecureStore } from '@/device/secure-store';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

export const browserBiometrics: Biometrics = {
  isEnrolled: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
};

/** A browser has no app switcher or in-app browser. */
export const browserScreenPrivacy: ScreenPrivacy = {
  hideAppPreview: async () => undefined,
  showAppPreview: async () => undefined,
  closeBrowser: async () => undefined,
};
