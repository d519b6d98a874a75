import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** The system can capture its app switcher preview before JavaScript draws a cover. */
export interface ScreenPrivacy {
  hideAppPreview(): Promise<void>;
  showAppPreview(): Promise<void>;
}

const MAXIMUM_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacy = {
  hideAppPreview: () => enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY),
  showAppPreview: () => disableAppSwitcherProtectionAsync(),
};

// Android blanks the preview through FLAG_SECURE, which also blocks screenshots.
const androidScreenPrivacy: ScreenPrivacy = {
  hideAppPreview: () => preventScreenCaptureAsync(),
  showAppPreview: () => allowScreenCaptureAsync(),
};

export const nativeScreenPrivacy = Platform.OS === 'ios' ? iosScreenPrivacy : androidScreenPrivacy;
