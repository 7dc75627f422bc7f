import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import difference from 'lodash/difference';
import union from 'lodash/union';

import { LANGUAGES } from './i18n/languages';
import packageManifest from './package.json';

const ANDROID_PERMISSION_USES = {
  ACCESS_NETWORK_STATE: 'the offline state',
  CAMERA: 'photo attachments',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture registers a callback at start on Android 14',
  INTERNET: 'the server',
  POST_NOTIFICATIONS: 'pushes',
  USE_BIOMETRIC: 'the app lock',
  USE_FINGERPRINT: 'the app lock before Android 9',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'the camera before Android 10',
};

let nativeConfig;

// Gradle merges these into the app's manifest.
function listLibraryPermissions() {
  return Object.keys(packageManifest.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission\s[^>]*?android:name="(.+?)"/g,
      ),
    ])
    .map(([, name]) => name);
}

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('Android asks only for the permissions that the app uses', () => {
  const entries = nativeConfig.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const getName = (entry) => entry['android:name'];
  const blockedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);

  const names = difference(union(entries.map(getName), listLibraryPermissions()), blockedNames);

  expect(names.sort()).toEqual(
    Object.keys(ANDROID_PERMISSION_USES).map((name) => `android.permission.${name}`),
  );
});

test('iOS asks only for the camera, Face ID and photos', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(keys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS allows plain HTTP only on the local network', () => {
  expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the native app declares every supported language', () => {
  expect([...nativeConfig.ios.infoPlist.CFBundleLocalizations].sort()).toEqual(
    LANGUAGES.map(({ code }) => code).sort(),
  );
});
