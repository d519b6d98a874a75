import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Hides what a cover drawn by JavaScript cannot. */
export interface ScreenPrivacy {
  /** The system can capture its app switcher preview before the cover is drawn. */
  hideAppPreview(): Promise<void>;
  showAppPreview(): Promise<void>;
  /** Closes the in-app browser, which can show a shared report above the cover. */
  closeBrowser(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacy = {
  hideAppPreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  showAppPreview: () => disableAppSwitcherProtectionAsync(),
  async closeBrowser() {
    // Rejects when no browser is open.
    await dismissBrowser().catch(() => undefined);
  },
};

// Android blanks the preview through FLAG_SECURE, which also blocks screenshots.
const androidScreenPrivacy: ScreenPrivacy = {
  hideAppPreview: () => preventScreenCaptureAsync(),
  showAppPreview: () => allowScreenCaptureAsync(),
  // A Custom Tab runs in a task of its own, which only the member can close.
  closeBrowser: async () => undefined,
};

export const nativeScreenPrivacy = Platform.OS === 'ios' ? iosScreenPrivacy : androidScreenPrivacy;
