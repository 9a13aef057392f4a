import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. dev/ and the tests provide the same shape. */
export function createDeviceServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

  return {
    apiUrl,
    appLifecycle,
    connectivity: createConnectivity(apiUrl),
    createId: randomUUID,
    getDeviceTime: Date.now,
    permissions,
    sharing,
    storage: AsyncStorage,
    tokenStorage,
  };
}
