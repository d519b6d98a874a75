// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { brandColors } from './src/ui/tokens';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'sg.terang.app';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_EXERCISE',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEART_RATE_VARIABILITY',
  'READ_RESTING_HEART_RATE',
  'READ_SLEEP',
  'READ_STEPS',
].map((name) => `android.permission.health.${name}`);

// Libraries and the project template declare these. WRITE_EXTERNAL_STORAGE stays, because
// expo-image-picker requires it for the camera on Android 8 and 9.
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/** The plugin throws without an iOS client id, whose reversed form is the URL scheme. */
function listGoogleSignInPlugins(): Plugins {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['react-native-nitro-google-signin', { iosUrlScheme }]];
}

const config: ExpoConfig = {
  name: 'Terang',
  slug: 'terang',
  scheme: 'terang',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: brandColors.deep,
    },
    permissions: HEALTH_CONNECT_PERMISSIONS,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: brandColors.deep },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Terang uses the camera to photograph the pages of your reports.',
        photosPermission: 'Terang adds the report photos that you choose to your Health Locker.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Terang uses Face ID to keep your reports private.' },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Terang reads your sleep, activity and heart data to show them beside your reports.',
        // App Store validation requires this text although the app never asks to write.
        NSHealthUpdateUsageDescription: 'Terang never writes to Apple Health.',
        background: false,
      },
    ],
    'react-native-health-connect',
    'expo-apple-authentication',
    ...listGoogleSignInPlugins(),
  ],
};

export default config;
