import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import lockFile from '../package-lock.json';

// App Store Connect requires the description for a linked API, even one that is never called.
const USAGE_KEYS_BY_CLASS_NAME = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  SFSpeechRecognizer: 'NSSpeechRecognitionUsageDescription',
  // For the share sheet's "Save Image".
  UIActivityViewController: 'NSPhotoLibraryAddUsageDescription',
  // For a server on the site's own network.
  URLSession: 'NSLocalNetworkUsageDescription',
};
const PERMISSION_PATTERN = /<uses-permission\s[^>]*android:name="([^"]+)"/g;

const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [
    'node_modules/expo/bin/cli',
    'config',
    '--type',
    'introspect',
    '--json',
  ])
)._internal.modResults;

/** `relativePath` in each production dependency that has it. */
function listModulePaths(relativePath) {
  return Object.entries(lockFile.packages)
    .filter(([directory, { dev }]) => directory.startsWith('node_modules/') && !dev)
    .map(([directory]) => `${directory}/${relativePath}`)
    .filter((path) => existsSync(path));
}

function listRequiredUsageKeys() {
  const sources = listModulePaths('ios').flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => /\.(swift|mm?)$/.test(fileName))
      .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
  );
  return Object.entries(USAGE_KEYS_BY_CLASS_NAME)
    .filter(([className]) => sources.some((source) => source.includes(className)))
    .map(([, usageKey]) => usageKey);
}

/** Gradle merges each module's manifest into the app's. */
function listMergedPermissionNames() {
  const appPermissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = new Set(
    listModulePaths('android/src/main/AndroidManifest.xml')
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_PATTERN)])
      .map(([, name]) => name)
  );
  for (const { 'android:name': name, 'tools:node': mergeRule } of appPermissions) {
    if (mergeRule === 'remove') names.delete(name);
    else names.add(name);
  }
  return [...names].map((name) => name.replace('android.permission.', ''));
}

test('iOS declares exactly the usage descriptions that the linked modules require', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(listRequiredUsageKeys().sort());
});

test('each iOS usage description names the feature that requires the permission', () => {
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('scan checkpoints'),
    NSLocalNetworkUsageDescription: expect.stringContaining('server'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('clock in or out'),
    NSMotionUsageDescription: expect.stringContaining('clock in or out'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('attach to an incident'),
  });
});

test('iOS adopts the UIScene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('iOS declares no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('iOS declares all 4 interface orientations for iPad', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test("Android's merged manifest has no microphone, overlay or background location permission", () => {
  // Android 12 and earlier require the two storage permissions for photo library access.
  expect(listMergedPermissionNames().sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android's AsyncStorage holds 200 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
