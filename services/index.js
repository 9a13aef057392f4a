import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { alarm } from './alarm';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { downloads } from './downloads';
import { haptics } from './haptics';
import { hashSha256 } from './hashing';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { mail } from './mail';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { photos } from './photos';
import { printing } from './printing';
import { qrScanner } from './qrScanner';
import { selfieCamera } from './selfieCamera';
import { sharing } from './sharing';
import { temporaryFiles } from './temporaryFiles';
import { textMessages } from './textMessages';
import { tokenStorage } from './tokenStorage';
import { videoPlayer } from './videoPlayer';

/** Everything that the app needs from the device. dev/ and the tests provide the same shape. */
export function createDeviceServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

  return {
    alarm,
    apiUrl,
    appLifecycle,
    // Before the crash reporter: configuring NetInfo removes the listeners that Bugsnag adds.
    connectivity: createConnectivity(),
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    createId: randomUUID,
    deviceInfo,
    dialer,
    documentPicker,
    downloads,
    getDeviceTime: Date.now,
    haptics,
    hashSha256,
    keepAwake,
    location,
    mail,
    notifications,
    permissions,
    photos,
    printing,
    qrScanner,
    selfieCamera,
    sharing,
    storage: AsyncStorage,
    temporaryFiles,
    textMessages,
    tokenStorage,
    videoPlayer,
  };
}
