import { useStore } from 'zustand';

import { selectSite } from './sessionStore';
import { useStores } from '../contexts/storesContext';

/** `user` is null on Sign in, and `site` until one is selected. */
export function useSession() {
  const state = useStore(useStores().session);
  return { user: state.user, sites: state.sites, site: selectSite(state) };
}
