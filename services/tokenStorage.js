import * as SecureStore from 'expo-secure-store';

// Keeps tokens out of backups, so that they cannot be restored to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const USER_IDS_KEY = 'userIds';

// One key per user, because SecureStore values should stay under 2 kB.
function getTokenKey(userId) {
  return `token.${userId}`;
}

export const tokenStorage = {
  getToken: (userId) => SecureStore.getItemAsync(getTokenKey(userId), STORE_OPTIONS),
  setToken: (userId, token) => SecureStore.setItemAsync(getTokenKey(userId), token, STORE_OPTIONS),
  deleteToken: (userId) => SecureStore.deleteItemAsync(getTokenKey(userId), STORE_OPTIONS),

  /** The users who have a token. On iOS this list survives a reinstall, as the tokens do. */
  async getUserIds() {
    return JSON.parse(await SecureStore.getItemAsync(USER_IDS_KEY, STORE_OPTIONS)) ?? [];
  },

  async setUserIds(userIds) {
    await SecureStore.setItemAsync(USER_IDS_KEY, JSON.stringify(userIds), STORE_OPTIONS);
  },
};
