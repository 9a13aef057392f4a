import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { permissions } from '../../services/permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

test('requests location for the foreground only', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await permissions.requestPermission('location')).toBe(true);
});

test('reads the camera permission without a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await permissions.isPermissionGranted('camera')).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [33, false],
  [34, Platform.OS === 'android'],
])('at version %i, isExactAlarmDeniedByDefault returns %s', (version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(permissions.isExactAlarmDeniedByDefault()).toBe(expected);
});

test('opens the exact alarm setting with its intent', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await permissions.openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
