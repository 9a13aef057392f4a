import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from './useSession';
import { selectRecords } from '../caching/cacheStore';
import { useStores } from '../contexts/storesContext';
import { applyPendingActions } from '../offline/applyPendingActions';

/**
 * Evaluates `query` on the device: cached records plus pending actions. It sends no request.
 *
 * @param {import('../caching/queryLoader').Query} query Memoized by the caller.
 */
export function useCachedRecords(query) {
  const { siteId, collection } = query;
  const { cache, queue } = useStores();
  const { user } = useSession();
  const cachedRecords = useStore(cache, (state) => selectRecords(state, siteId, collection));
  const actions = useStore(queue, (state) => state.actions);

  const records = useMemo(
    () => [...applyPendingActions(cachedRecords, actions, { user, siteId, collection }).values()],
    [cachedRecords, actions, user, siteId, collection]
  );
  return useMemo(
    () => records.filter(query.matchesRecord).sort(query.compareRecords),
    [records, query]
  );
}
