// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { NATIVE_STRINGS } from './src/i18n/nativeStrings';
import { colors } from './src/theme/tokens';

const APPLICATION_ID = 'app.ramenchecklog';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

export default function createConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const { ios: englishStrings } = NATIVE_STRINGS.en;

  return {
    name: englishStrings.CFBundleDisplayName,
    slug: 'ramen-check-log',
    scheme: 'ramenchecklog',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: './assets/icon.png',
    locales: NATIVE_STRINGS,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.signboard,
      },
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    extra: {
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
    plugins: [
      // Without scene support, an app built with Xcode 27 crashes at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: colors.background },
      ],
      ['expo-localization', { supportedLocales: Object.keys(NATIVE_STRINGS) }],
      [
        'expo-image-picker',
        {
          cameraPermission: englishStrings.NSCameraUsageDescription,
          photosPermission: englishStrings.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishStrings.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      '@react-native-community/datetimepicker',
      'expo-sqlite',
    ],
  };
}
