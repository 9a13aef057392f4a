import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';
import { selectSite } from '../stores/sessionStore';

/** `user` is null while signed out, and `site` is null until one is selected. */
export function useSession() {
  const state = useStore(useStores().session);
  return { user: state.user, sites: state.sites, site: selectSite(state) };
}
