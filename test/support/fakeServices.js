import { createHash, randomUUID } from 'node:crypto';

import { createFakePhotos } from './fakePhotos';
import { createMemoryStorage } from './memoryStorage';

export async function hashSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

function createEventSource() {
  const listeners = new Set();
  return {
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createMemoryTokenStorage(tokens = new Map(), userIds = [], pinRecords = new Map()) {
  return {
    tokens,
    userIds,
    pinRecords,
    getUserIds: async () => userIds,
    setUserIds: async (newUserIds) => userIds.splice(0, userIds.length, ...newUserIds),
    getToken: async (userId) => tokens.get(userId) ?? null,
    setToken: async (userId, token) => tokens.set(userId, token),
    deleteToken: async (userId) => tokens.delete(userId),
    getPinRecord: async (userId) => pinRecords.get(userId) ?? null,
    setPinRecord: async (userId, record) => pinRecords.set(userId, record),
    deletePinRecord: async (userId) => pinRecords.delete(userId),
  };
}

/** Grants every permission whose name a test has not added to `deniedNames`. */
function createFakePermissions() {
  const deniedNames = new Set();
  const isPermissionGranted = async (name) => !deniedNames.has(name);
  return {
    deniedNames,
    isPermissionGranted,
    requestPermission: isPermissionGranted,
    openSettings: jest.fn(),
    isExactAlarmDeniedByDefault: () => false,
  };
}

function createFakeAlarm() {
  const alarm = {
    isPlaying: false,
    startAlarm() {
      alarm.isPlaying = true;
      return function stopAlarm() {
        alarm.isPlaying = false;
      };
    },
  };
  return alarm;
}

function createFakeNotifications() {
  const notifications = {
    items: [],
    async replaceNotifications(items) {
      notifications.items = items;
    },
  };
  return notifications;
}

/** In-memory versions of the services that every screen needs. Tests pass any others themselves. */
export function createFakeServices(apiUrl) {
  const connectionEvents = createEventSource();
  const foregroundEvents = createEventSource();
  return {
    alarm: createFakeAlarm(),
    apiUrl,
    appLifecycle: {
      isInForeground: () => true,
      subscribeToForeground: foregroundEvents.addListener,
      emitForeground: foregroundEvents.emitEvent,
    },
    connectivity: {
      subscribeToConnection: connectionEvents.addListener,
      emitConnection: connectionEvents.emitEvent,
    },
    createId: randomUUID,
    deviceInfo: { modelName: 'Pixel 8a', appVersion: '1.1.0' },
    getDeviceTime: () => Date.now(),
    hashSha256,
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    photos: createFakePhotos(),
    storage: createMemoryStorage(),
    temporaryFiles: { deleteAllFiles: jest.fn(async () => {}) },
    tokenStorage: createMemoryTokenStorage(),
  };
}

/** Services with a copy of the persisted data, which later writes of a killed app cannot reach. */
export function clonePersistentServices(services) {
  const { tokens, userIds, pinRecords } = services.tokenStorage;
  return {
    ...services,
    photos: createFakePhotos(new Map(services.photos.files)),
    storage: createMemoryStorage(new Map(services.storage.values)),
    tokenStorage: createMemoryTokenStorage(new Map(tokens), [...userIds], new Map(pinRecords)),
  };
}
