import { randomUUID } from 'expo-crypto';

import { alarm } from './alarm.js';
import { connectivity } from './connectivity.js';
import { dialer } from './dialer.js';
import { documentPicker } from './documentPicker.js';
import { downloads } from './downloads.js';
import { haptics } from './haptics.js';
import { location } from './location.js';
import { mail } from './mail.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import { printing } from './printing.js';
import { qrScanner } from './qrScanner.js';
import { selfieCamera } from './selfieCamera.js';
import { sharing } from './sharing.js';
import { storage } from './storage.js';
import { textMessages } from './textMessages.js';
import { tokenStorage } from './tokenStorage.js';
import { appLifecycle } from '../../services/appLifecycle';
import { hashSha256 } from '../../services/hashing';
import { keepAwake } from '../../services/keepAwake';
import { videoPlayer } from '../../services/videoPlayer';

/** The browser's equivalents of services/index.js. `?apiUrl=` selects another server. */
export function createPreviewServices() {
  return {
    alarm,
    apiUrl:
      new URLSearchParams(window.location.search).get('apiUrl') ??
      process.env.EXPO_PUBLIC_PREVIEW_API_URL,
    appLifecycle,
    connectivity,
    crashReporter: { reportRenderError: (error) => window.reportError(error) },
    createId: randomUUID,
    deviceInfo: { modelName: 'Browser', appVersion: 'Preview' },
    dialer,
    documentPicker,
    downloads,
    getDeviceTime: () => Date.now(),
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
    storage,
    // A browser has no cache directory.
    temporaryFiles: { deleteAllFiles: async () => {} },
    textMessages,
    tokenStorage,
    videoPlayer,
  };
}
