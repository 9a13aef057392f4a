import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { connectivity } from './connectivity.js';
import { permissions } from './permissions.js';
import { sharing } from './sharing.js';
import { tokenStorage } from './tokenStorage.js';
import { appLifecycle } from '../../services/appLifecycle';

/** The browser's equivalents of services/index.js. `?apiUrl=` selects another server. */
export function createPreviewServices() {
  return {
    apiUrl:
      new URLSearchParams(window.location.search).get('apiUrl') ??
      process.env.EXPO_PUBLIC_PREVIEW_API_URL,
    appLifecycle,
    connectivity,
    createId: randomUUID,
    getDeviceTime: () => Date.now(),
    permissions,
    sharing,
    storage: AsyncStorage,
    tokenStorage,
  };
}
