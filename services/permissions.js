import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { requestNotificationPermission } from './notifications';

const ANDROID_14_API_LEVEL = 34;

const PERMISSION_APIS = {
  camera: {
    getStatus: Camera.getCameraPermissionsAsync,
    requestAccess: Camera.requestCameraPermissionsAsync,
  },
  location: {
    getStatus: Location.getForegroundPermissionsAsync,
    requestAccess: Location.requestForegroundPermissionsAsync,
  },
  notifications: {
    getStatus: Notifications.getPermissionsAsync,
    requestAccess: requestNotificationPermission,
  },
};

export const permissions = {
  /** @param {keyof PERMISSION_APIS} name */
  async isPermissionGranted(name) {
    return (await PERMISSION_APIS[name].getStatus()).granted;
  },

  /** Shows the system's prompt if it still can. Resolves with whether the permission is granted. */
  async requestPermission(name) {
    return (await PERMISSION_APIS[name].requestAccess()).granted;
  },

  openSettings,

  /** Without the permission, a notification can be an hour late. Expo cannot read its state. */
  isExactAlarmDeniedByDefault() {
    return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  },

  /** Falls back to the app's settings on a device that has no such screen. */
  openExactAlarmSettings() {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
      openSettings()
    );
  },
};
