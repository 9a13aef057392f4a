import { signOut } from '../api/auth';
import { createMutex, ignoreError } from '../utils/async';

// SecureStore cannot list its keys, so this entry holds `{userId, isRetired}` for each token.
// `isRetired` is the stored name of `isSignedOut`.
const INDEX_KEY = 'tokenIndex';

/**
 * The tokens on this device, each with its API client. The token of a signed-out user is kept only
 * until that user's actions are sent.
 *
 * @param {(options: object) => object} options.createClient
 * @param {(userId: string) => void} options.onTokenExpired
 */
export function createCredentials({ storage, tokenStorage, createClient, onTokenExpired }) {
  const entries = new Map();
  const runExclusively = createMutex();

  function saveIndex() {
    const index = [...entries.values()].map(({ userId, isSignedOut }) => ({
      userId,
      isRetired: isSignedOut,
    }));
    return storage.setItem(INDEX_KEY, JSON.stringify(index));
  }

  /** False once a new sign-in has replaced `entry`, so a late response cannot remove its token. */
  function isCurrentEntry(entry) {
    return entries.get(entry.userId) === entry;
  }

  async function removeEntry(entry) {
    if (!isCurrentEntry(entry)) return;
    entries.delete(entry.userId);
    await runExclusively(() => tokenStorage.deleteToken(entry.userId).then(saveIndex));
  }

  function handleUnauthorized(entry) {
    if (!isCurrentEntry(entry)) return;
    removeEntry(entry).catch(ignoreError);
    onTokenExpired(entry.userId);
  }

  function addEntry(userId, token, isSignedOut) {
    const entry = { userId, token, isSignedOut, revocation: null };
    entry.client = createClient({
      getToken: () => token,
      onUnauthorized: () => handleUnauthorized(entry),
    });
    entries.set(userId, entry);
  }

  async function revokeEntry(entry) {
    try {
      await signOut(entry.client);
      await removeEntry(entry);
    } catch {
      // The entry stays, so the next call of revokeSignedOutTokens retries.
      entry.revocation = null;
    }
  }

  return {
    hasToken: (userId) => entries.has(userId),
    isSignedIn: (userId) => entries.get(userId)?.isSignedOut === false,
    getToken: (userId) => entries.get(userId)?.token,
    getClient: (userId) => entries.get(userId)?.client,

    async loadTokens() {
      for (const { userId, isRetired: isSignedOut } of JSON.parse(
        await storage.getItem(INDEX_KEY)
      ) ?? []) {
        const token = await tokenStorage.getToken(userId);
        if (token) addEntry(userId, token, isSignedOut);
      }
    },

    async saveToken(userId, token) {
      const previousEntry = entries.get(userId);
      if (previousEntry) await revokeEntry(previousEntry);
      addEntry(userId, token, false);
      await runExclusively(() => tokenStorage.setToken(userId, token).then(saveIndex));
    },

    async markTokenSignedOut(userId) {
      if (entries.has(userId)) entries.get(userId).isSignedOut = true;
      await runExclusively(saveIndex);
    },

    /** @param {(userId: string) => boolean} isTokenNeeded */
    async revokeSignedOutTokens(isTokenNeeded) {
      for (const entry of [...entries.values()]) {
        if (!entry.isSignedOut || isTokenNeeded(entry.userId)) continue;
        entry.revocation ??= revokeEntry(entry);
        await entry.revocation;
      }
    },
  };
}
