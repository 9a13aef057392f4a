import { createStore } from 'zustand/vanilla';

import * as authApi from '../api/auth';
import { fetchAllPages } from '../api/pagination';
import { listSites } from '../api/sites';
import { ignoreError } from '../utils/async';

const STORAGE_KEY = 'session';
const SIGNED_OUT_STATE = { user: null, sites: [], siteId: null };

export function selectSite({ sites, siteId }) {
  return sites.find((site) => site.id === siteId) ?? null;
}

async function fetchSites(client) {
  const { items } = await fetchAllPages((page) => listSites(client, page));
  return items;
}

/** Keeps `siteId` while it is one of `sites`. A sole site is selected automatically. */
function buildSessionState(user, sites, siteId) {
  if (selectSite({ sites, siteId })) return { user, sites, siteId };
  return { user, sites, siteId: sites.length === 1 ? sites[0].id : null };
}

function isAccessChanged(previousUser, user) {
  return (
    previousUser.role !== user.role ||
    previousUser.siteIds.some((siteId) => !user.siteIds.includes(siteId))
  );
}

/** The signed-in user, their sites and the selected site. It is restored without a connection. */
export function createSessionStore({ storage, credentials, cache, createClient }) {
  const store = createStore(() => SIGNED_OUT_STATE);
  let startedRefreshCount = 0;
  let appliedRefreshNumber = 0;

  async function saveState(state) {
    const json = JSON.stringify(state);
    if (json === JSON.stringify(store.getState())) return;
    store.setState(state);
    // If this write fails, the next launch restores the previous state or is signed out.
    await storage.setItem(STORAGE_KEY, json).catch(ignoreError);
  }

  async function endSession() {
    store.setState(SIGNED_OUT_STATE);
    await Promise.all([cache.clearCache(), storage.removeItem(STORAGE_KEY)]);
  }

  function getClient() {
    return credentials.getClient(store.getState().user?.id);
  }

  return {
    ...store,
    endSession,
    getClient,
    getSite: () => selectSite(store.getState()),

    async restoreSession() {
      const state = JSON.parse(await storage.getItem(STORAGE_KEY));
      if (state && credentials.isSignedIn(state.user.id)) {
        await cache.openCache(state.user);
        store.setState(state);
      } else {
        await endSession();
      }
    },

    async signIn(emailAndPassword) {
      const { token, user } = await authApi.signIn(createClient(), emailAndPassword);
      const sites = await fetchSites(createClient({ getToken: () => token }));
      await credentials.saveToken(user.id, token);
      await cache.openCache(user);
      await saveState(buildSessionState(user, sites, null));
    },

    async signOut() {
      const { user } = store.getState();
      await Promise.all([credentials.markTokenSignedOut(user.id), endSession()]);
    },

    switchSite(siteId) {
      return saveState({ ...store.getState(), siteId });
    },

    /** Reloads the user and their sites. */
    async refreshSession() {
      const client = getClient();
      if (!client) return;
      startedRefreshCount += 1;
      const refreshNumber = startedRefreshCount;
      const [user, sites] = await Promise.all([authApi.getCurrentUser(client), fetchSites(client)]);
      const isObsolete = client !== getClient() || refreshNumber < appliedRefreshNumber;
      if (isObsolete) return;

      appliedRefreshNumber = refreshNumber;
      const previousState = store.getState();
      await Promise.all([
        isAccessChanged(previousState.user, user) && cache.restrictCache(user),
        saveState(buildSessionState(user, sites, previousState.siteId)),
      ]);
    },
  };
}
