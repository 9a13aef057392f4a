import * as SecureStore from 'expo-secure-store';

// Keeps tokens out of backups, so that they cannot be restored to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const USER_IDS_KEY = 'userIds';

// One key per user, because SecureStore values should stay under 2 kB.
function getTokenKey(userId) {
  return `token.${userId}`;
}

function getPinKey(userId) {
  return `pin.${userId}`;
}

async function readJson(key) {
  return JSON.parse(await SecureStore.getItemAsync(key, STORE_OPTIONS));
}

function writeJson(key, value) {
  return SecureStore.setItemAsync(key, JSON.stringify(value), STORE_OPTIONS);
}

export const tokenStorage = {
  getToken: (userId) => SecureStore.getItemAsync(getTokenKey(userId), STORE_OPTIONS),
  setToken: (userId, token) => SecureStore.setItemAsync(getTokenKey(userId), token, STORE_OPTIONS),
  deleteToken: (userId) => SecureStore.deleteItemAsync(getTokenKey(userId), STORE_OPTIONS),

  getPinRecord: (userId) => readJson(getPinKey(userId)),
  setPinRecord: (userId, record) => writeJson(getPinKey(userId), record),
  deletePinRecord: (userId) => SecureStore.deleteItemAsync(getPinKey(userId), STORE_OPTIONS),

  /** The users who have a token. On iOS this list survives a reinstall, as the tokens do. */
  getUserIds: async () => (await readJson(USER_IDS_KEY)) ?? [],
  setUserIds: (userIds) => writeJson(USER_IDS_KEY, userIds),
};
