import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';

/** False without a network, and when the last request got no response from the server. */
export function useIsOnline() {
  return useStore(useStores().connection, (state) => state.isOnline);
}
