import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';
import { selectSite } from '../stores/sessionStore';

/** `user` is null while signed out or locked, and `site` is null until one is selected. */
export function useSession() {
  const state = useStore(useStores().session);
  return { user: state.user, sites: state.sites, site: selectSite(state), hasPin: state.hasPin };
}

/** The users who can open the device with a PIN, except the active one. */
export function useLockedUsers() {
  const lockedSessions = useStore(useStores().session, (state) => state.lockedSessions);
  return lockedSessions.map((session) => session.user);
}
