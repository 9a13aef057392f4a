import { signOut } from '../api/auth';
import { createMutex, ignoreError, sleep } from '../utils/async';

// SecureStore cannot list its keys, so this entry holds `{userId, isRetired}` for each token.
// `isRetired` is the stored name of `isSignedOut`.
const INDEX_KEY = 'tokenIndex';
const READ_RETRY_DELAY_MS = 300;

/**
 * The tokens on this device, each with its API client. The token of a signed-out user is kept only
 * until that user's actions are sent.
 *
 * Any call of `tokenStorage` can fail, and none blocks the app. A token that cannot be read counts
 * as signed out until a retry succeeds. One that cannot be written lasts until the app is closed.
 *
 * @param {(options: object) => object} options.createClient
 * @param {(userId: string, error: Error) => void} options.onTokenExpired
 */
export function createCredentials({ storage, tokenStorage, createClient, onTokenExpired }) {
  const entries = new Map();
  const unreadableUserIds = new Set();
  const runExclusively = createMutex();

  async function saveIndex() {
    const userIds = [...entries.keys(), ...unreadableUserIds];
    const index = userIds.map((userId) => ({ userId, isRetired: !isSignedIn(userId) }));
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
    await tokenStorage.setUserIds(userIds).catch(ignoreError);
  }

  /** After a reinstall on iOS, only `tokenStorage` lists its tokens. They count as signed out. */
  async function readIndex() {
    const index = JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
    const storedUserIds = await tokenStorage.getUserIds().catch(() => []);
    const orphanedUserIds = storedUserIds.filter(
      (id) => !index.some(({ userId }) => userId === id)
    );
    return [...index, ...orphanedUserIds.map((userId) => ({ userId, isRetired: true }))];
  }

  function isSignedIn(userId) {
    return entries.get(userId)?.isSignedOut === false;
  }

  /** False once a new sign-in has replaced `entry`, so a late response cannot remove its token. */
  function isCurrentEntry(entry) {
    return entries.get(entry.userId) === entry;
  }

  /** On iOS, a PIN record survives a reinstall together with its token. */
  async function deleteSecrets(userId) {
    await Promise.all([tokenStorage.deleteToken(userId), tokenStorage.deletePinRecord(userId)]);
    await saveIndex();
  }

  async function removeEntry(entry) {
    if (!isCurrentEntry(entry)) return;
    entries.delete(entry.userId);
    await runExclusively(() => deleteSecrets(entry.userId));
  }

  function handleUnauthorized(entry, error) {
    if (!isCurrentEntry(entry)) return;
    removeEntry(entry).catch(ignoreError);
    onTokenExpired(entry.userId, error);
  }

  function createEntryClient(entry, headers) {
    return createClient({
      headers,
      getToken: () => entry.token,
      onUnauthorized: (error) => handleUnauthorized(entry, error),
    });
  }

  function addEntry(userId, token, isSignedOut) {
    const entry = { userId, token, isSignedOut, revocation: null };
    entry.client = createEntryClient(entry);
    entries.set(userId, entry);
    unreadableUserIds.delete(userId);
  }

  /** Retries once, because a failure ends the user's session and a sign-in needs a connection. */
  async function loadEntry({ userId, isRetired: isSignedOut }) {
    const readToken = () => tokenStorage.getToken(userId);
    try {
      const token = await readToken().catch(() => sleep(READ_RETRY_DELAY_MS).then(readToken));
      if (token) addEntry(userId, token, isSignedOut);
    } catch {
      unreadableUserIds.add(userId);
    }
  }

  async function reloadEntry(userId) {
    const token = await tokenStorage.getToken(userId);
    // A sign-in during the read has replaced this token.
    if (!unreadableUserIds.has(userId)) return;
    unreadableUserIds.delete(userId);
    if (token) addEntry(userId, token, true);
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
    isSignedIn,
    getToken: (userId) => entries.get(userId)?.token,
    getClient: (userId) => entries.get(userId)?.client,
    createClientWithHeaders: (userId, headers) => createEntryClient(entries.get(userId), headers),

    async loadTokens() {
      const index = await readIndex();
      if (index.length === 0) return;
      await Promise.all(index.map(loadEntry));
      await runExclusively(saveIndex).catch(ignoreError);
    },

    /** Resolves with whether any token has become readable. */
    async reloadUnreadableTokens() {
      const results = await Promise.allSettled([...unreadableUserIds].map(reloadEntry));
      return results.some(({ status }) => status === 'fulfilled');
    },

    async saveToken(userId, token) {
      const previousEntry = entries.get(userId);
      if (previousEntry) await revokeEntry(previousEntry);
      addEntry(userId, token, false);
      // The index is written first, so that no stored token is missing from it.
      const storeToken = () => saveIndex().then(() => tokenStorage.setToken(userId, token));
      await runExclusively(storeToken).catch(ignoreError);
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
