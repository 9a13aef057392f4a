import * as SecureStore from 'expo-secure-store';

// Keeps tokens out of backups, so that they cannot be restored to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// One key per user, because SecureStore values should stay under 2 kB.
function getTokenKey(userId) {
  return `token.${userId}`;
}

export const tokenStorage = {
  getToken: (userId) => SecureStore.getItemAsync(getTokenKey(userId), STORE_OPTIONS),
  setToken: (userId, token) => SecureStore.setItemAsync(getTokenKey(userId), token, STORE_OPTIONS),
  deleteToken: (userId) => SecureStore.deleteItemAsync(getTokenKey(userId), STORE_OPTIONS),
};
