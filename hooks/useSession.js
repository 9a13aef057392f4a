import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';
import { selectLastSession, selectSite } from '../stores/sessionStore';

/**
 * `user` is null while signed out or locked, and `site` is null until one is selected. On a screen
 * that was opened for a site, `site` is that one. See ViewedSiteScope.
 */
export function useSession() {
  const state = useStore(useStores().session);
  return { user: state.user, sites: state.sites, site: selectSite(state), hasPin: state.hasPin };
}

/** Like useSession, but a locked device has the `user` and sites of its last user. */
export function useLastSession() {
  const state = useStore(useStores().session);
  const lastSession = selectLastSession(state);
  const { user, sites } = lastSession;
  return { user, sites, site: selectSite(lastSession), isLocked: !state.user };
}

/** The site that the screen was opened for. Null when there is none, or the user has no other. */
export function useViewedSite() {
  const { viewedSiteId } = useStores();
  const { site, sites } = useSession();
  return viewedSiteId && sites.length > 1 ? site : null;
}

/** The users who can open the device with a PIN, except the active one. */
export function useLockedUsers() {
  const lockedSessions = useStore(useStores().session, (state) => state.lockedSessions);
  return lockedSessions.map((session) => session.user);
}
