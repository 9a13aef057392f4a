import { execFileSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [
    'node_modules/expo/bin/cli',
    'config',
    '--type',
    'introspect',
    '--json',
  ])
)._internal.modResults;

test('iOS declares usage descriptions only for camera, photo library and foreground location', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each iOS usage description names the feature that requires the permission', () => {
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('scan checkpoints'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('clock in or out'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('attach to an incident'),
  });
});

test('Android declares no microphone, overlay or background location permission', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  // Android 12 and earlier require the two storage permissions for photo library access.
  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares all 4 interface orientations for iPad', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});
