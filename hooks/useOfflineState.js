import { useSyncExternalStore } from 'react';

import { useStores } from '../contexts/storesContext';
import { getOfflineState } from '../offline/applyPendingActions';

/**
 * Selects from the cache and the queue, without a render for each action of a backlog.
 *
 * @param {(offlineState: object) => *} selectValue Receives the result of `getOfflineState`, and
 *   must return the identical value for the same state.
 */
export function useOfflineState(selectValue) {
  const stores = useStores();
  return useSyncExternalStore(stores.changeNotifier.subscribe, () =>
    selectValue(getOfflineState(stores))
  );
}
