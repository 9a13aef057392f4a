import { isSiteMember } from '@gatebook/domain/roles';
import { createStore } from 'zustand/vanilla';

import * as authApi from '../api/auth';
import { fetchAllPages } from '../api/pagination';
import { listSites } from '../api/sites';
import { ignoreError } from '../utils/async';

/**
 * @typedef {object} Session
 * @property {import('../api/schema').User} user
 * @property {import('../api/schema').Site[]} sites
 * @property {?string} siteId The selected site.
 * @property {boolean} hasPin
 */

const STORAGE_KEY = 'session';
const NO_SESSION = { user: null, sites: [], siteId: null, hasPin: false };
const INITIAL_STATE = { ...NO_SESSION, lockedSessions: [] };

export function selectSite({ sites, siteId }) {
  return sites.find((site) => site.id === siteId) ?? null;
}

/** The Session of each signed-in user, most recently active first. */
function selectSessions({ lockedSessions, ...activeSession }) {
  return activeSession.user ? [activeSession, ...lockedSessions] : lockedSessions;
}

/** The active Session, or the last one of a locked device. `user` is null when there is neither. */
export function selectLastSession(state) {
  return state.user ? state : (state.lockedSessions[0] ?? NO_SESSION);
}

async function fetchSites(client) {
  const { items } = await fetchAllPages((page) => listSites(client, page));
  return items;
}

/** Keeps the site and PIN of `previousSession` while that site is one of `sites`. */
function buildSession(user, sites, previousSession = NO_SESSION) {
  const { siteId, hasPin } = previousSession;
  if (selectSite({ sites, siteId })) return { user, sites, siteId, hasPin };
  return { user, sites, siteId: sites.length === 1 ? sites[0].id : null, hasPin: false };
}

/**
 * The signed-in users of the device. The state is the active user's Session, plus `lockedSessions`,
 * each of which opens with its user's PIN. It is restored without a connection.
 */
export function createSessionStore({ storage, credentials, pins, cache, createClient }) {
  const store = createStore(() => INITIAL_STATE);
  const appliedRefreshNumbers = new Map();
  let startedRefreshCount = 0;
  let activationCount = 0;

  const getActiveUserId = () => store.getState().user?.id;
  const getLastSession = () => selectLastSession(store.getState());
  const listSessions = () => selectSessions(store.getState());
  const findSession = (userId) => listSessions().find(({ user }) => user.id === userId);

  function listLockedSessionsExcept(userId) {
    return store.getState().lockedSessions.filter(({ user }) => user.id !== userId);
  }

  function openCache({ user, lockedSessions }) {
    const lockedUsers = lockedSessions.map((session) => session.user);
    return cache.openCache(user, lockedUsers);
  }

  /** If this write fails, the next launch restores the previous sessions that still have a token. */
  function persistState(state) {
    const write =
      selectSessions(state).length > 0
        ? storage.setItem(STORAGE_KEY, JSON.stringify(state))
        : storage.removeItem(STORAGE_KEY);
    return write.catch(ignoreError);
  }

  async function updateState(changes) {
    const state = { ...store.getState(), ...changes };
    if (JSON.stringify(state) === JSON.stringify(store.getState())) return;
    const writes = [openCache(state), persistState(state)];
    store.setState(state);
    await Promise.all(writes);
  }

  /** Loads the cache first, so that the first render has the records of `user`. */
  async function activateSession(user, getSession) {
    activationCount += 1;
    await openCache({ user, lockedSessions: listLockedSessionsExcept(user.id) });
    // A response can update or end a locked session while the cache loads.
    await updateState({ ...getSession(), lockedSessions: listLockedSessionsExcept(user.id) });
  }

  async function endSession(userId = getActiveUserId()) {
    const changes =
      userId === getActiveUserId()
        ? NO_SESSION
        : { lockedSessions: listLockedSessionsExcept(userId) };
    await Promise.all([updateState(changes), pins.deletePin(userId)]);
  }

  async function signOutUser(userId) {
    await Promise.all([credentials.markTokenSignedOut(userId), endSession(userId)]);
  }

  async function updateSession(user, sites) {
    const previousSession = findSession(user.id);
    const session = buildSession(user, sites, previousSession);
    if (user.id === getActiveUserId()) {
      await updateState(session);
    } else if (session.hasPin) {
      const replaceSession = (other) => (other === previousSession ? session : other);
      await updateState({ lockedSessions: store.getState().lockedSessions.map(replaceSession) });
    } else {
      await signOutUser(user.id);
    }
    if (session.hasPin) await pins.recordConfirmation(user.id);
    else if (previousSession.hasPin) await pins.deletePin(user.id);
  }

  async function refreshUserSession(userId) {
    const client = credentials.getClient(userId);
    if (!client) return;
    startedRefreshCount += 1;
    const refreshNumber = startedRefreshCount;
    const [user, sites] = await Promise.all([authApi.getCurrentUser(client), fetchSites(client)]);
    const isSameSession = findSession(userId) && client === credentials.getClient(userId);
    if (!isSameSession || refreshNumber < appliedRefreshNumbers.get(userId)) return;

    appliedRefreshNumbers.set(userId, refreshNumber);
    await updateSession(user, sites);
  }

  return {
    ...store,
    endSession,
    findSession,
    getLastSession,
    listSessions,
    getClient: () => credentials.getClient(getActiveUserId()),
    getSite: () => selectSite(store.getState()),
    hasSiteMember: (siteId) => listSessions().some(({ user }) => isSiteMember(user, siteId)),

    async restoreSession() {
      const storedState = { ...INITIAL_STATE, ...JSON.parse(await storage.getItem(STORAGE_KEY)) };
      const hasToken = ({ user }) => credentials.isSignedIn(user?.id);
      const state = {
        ...(hasToken(storedState) ? storedState : NO_SESSION),
        lockedSessions: storedState.lockedSessions.filter(hasToken),
      };
      if (!selectSessions(storedState).every(hasToken)) await persistState(state);
      await openCache(state);
      store.setState(state);
    },

    /**
     * Replaces the user's locked session and its PIN, if they have one. It is cancelled when a
     * session has been activated while its requests were in flight.
     */
    async signIn(emailAndPassword) {
      const initialActivationCount = activationCount;
      const { token, user } = await authApi.signIn(createClient(), emailAndPassword);
      const client = createClient({ getToken: () => token });
      const sites = await fetchSites(client);
      if (activationCount !== initialActivationCount) {
        await authApi.signOut(client).catch(ignoreError);
        return;
      }
      await pins.deletePin(user.id);
      await credentials.saveToken(user.id, token);
      await activateSession(user, () => buildSession(user, sites));
    },

    signOut: () => signOutUser(getActiveUserId()),

    async setPin(pin) {
      const userId = getActiveUserId();
      await pins.savePin(userId, pin);
      if (userId === getActiveUserId()) await updateState({ hasPin: true });
    },

    /** Signs out a user who has no PIN, since nothing could unlock that session. */
    async lockSession() {
      const { user, hasPin } = store.getState();
      if (hasPin) await updateState({ ...NO_SESSION, lockedSessions: listSessions() });
      else if (user) await signOutUser(user.id);
    },

    /** Call it while no user is active. */
    async unlockSession(userId, pin) {
      await pins.verifyPin(userId, pin);
      const session = findSession(userId);
      if (session) await activateSession(session.user, () => findSession(userId));
    },

    switchSite: (siteId) => updateState({ siteId }),

    /** Reloads the user and the sites of `getLastSession()`. */
    refreshSession: () => refreshUserSession(getLastSession().user?.id),

    /** Reloads each user who has a PIN, which renews or ends that PIN. It never rejects. */
    async confirmPinUsers() {
      const pinSessions = listSessions().filter((session) => session.hasPin);
      await Promise.all(pinSessions.map(({ user }) => pins.recordElapsedTime(user.id)));
      // One at a time, so that many users do not delay the queue's requests.
      for (const { user } of pinSessions) {
        try {
          await refreshUserSession(user.id);
        } catch (error) {
          if (error.isServerUnavailable) return;
        }
      }
    },
  };
}
