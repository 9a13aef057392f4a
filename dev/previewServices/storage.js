import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedDb from 'idb-keyval';

const cacheStorage = {
  getItem: async (key) => (await indexedDb.get(key)) ?? null,
  setItem: (key, value) => indexedDb.set(key, value),
  removeItem: (key) => indexedDb.del(key),
};

function selectStorage(key) {
  return key.startsWith('cache/') ? cacheStorage : AsyncStorage;
}

function getItem(key) {
  return selectStorage(key).getItem(key);
}

function setItem(key, value) {
  return selectStorage(key).setItem(key, value);
}

function removeItem(key) {
  return selectStorage(key).removeItem(key);
}

/** In a browser AsyncStorage is localStorage, which holds about 5 MB. The cache can need more. */
export const storage = {
  getItem,
  setItem,
  removeItem,
  getAllKeys: async () => [...(await AsyncStorage.getAllKeys()), ...(await indexedDb.keys())],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  multiSet: (pairs) => Promise.all(pairs.map(([key, value]) => setItem(key, value))),
  multiRemove: (keys) => Promise.all(keys.map(removeItem)),
};

// For dev/automation/, which waits for what the app has stored.
window.previewStorage = storage;
