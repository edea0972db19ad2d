import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

/** Gradle merges in CAMERA, ACCESS_NETWORK_STATE and ACCESS_WIFI_STATE from the libraries. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client to find Metro.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const configJson = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios } = (JSON.parse(configJson) as IntrospectedConfig)._internal.modResults;

const androidPermissions = (android.manifest.manifest['uses-permission'] ?? [])
  .filter((permission) => permission.$['tools:node'] !== 'remove')
  .map((permission) => permission.$['android:name']);
const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
assert.ok(ios.infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
console.log('The native configuration requests only the expected permissions.');
