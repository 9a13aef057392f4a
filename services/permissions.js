import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { requestNotificationPermission } from './notifications';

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
};
