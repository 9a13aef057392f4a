export function getTokenKey(userId) {
  return `previewToken/${userId}`;
}

export function getPinKey(userId) {
  return `previewPin/${userId}`;
}

/** A browser has no keychain, so the preview keeps its test tokens in localStorage. */
export const tokenStorage = {
  getToken: async (userId) => localStorage.getItem(getTokenKey(userId)),
  setToken: async (userId, token) => localStorage.setItem(getTokenKey(userId), token),
  deleteToken: async (userId) => localStorage.removeItem(getTokenKey(userId)),
  getPinRecord: async (userId) => JSON.parse(localStorage.getItem(getPinKey(userId))),
  setPinRecord: async (userId, record) =>
    localStorage.setItem(getPinKey(userId), JSON.stringify(record)),
  deletePinRecord: async (userId) => localStorage.removeItem(getPinKey(userId)),
  // localStorage also holds the token index, so no token can outlive it.
  getUserIds: async () => [],
  setUserIds: async () => {},
};
