import { useSyncExternalStore } from 'react';

import { useStores } from '../contexts/storesContext';

/**
 * Selects from the cache and the queue, without a render for each action of a backlog.
 *
 * @param {(state: {cacheState: object, actions: object[]}) => *} selectValue Must return the
 *   identical value for the same state.
 */
export function useOfflineState(selectValue) {
  const { cache, queue, changeNotifier } = useStores();
  return useSyncExternalStore(changeNotifier.subscribe, () =>
    selectValue({ cacheState: cache.getState(), actions: queue.getState().actions })
  );
}
