export function getTokenKey(userId) {
  return `previewToken/${userId}`;
}

/** A browser has no keychain, so the preview keeps its test tokens in localStorage. */
export const tokenStorage = {
  getToken: async (userId) => localStorage.getItem(getTokenKey(userId)),
  setToken: async (userId, token) => localStorage.setItem(getTokenKey(userId), token),
  deleteToken: async (userId) => localStorage.removeItem(getTokenKey(userId)),
  // localStorage also holds the token index, so no token can outlive it.
  getUserIds: async () => [],
  setUserIds: async () => {},
};
