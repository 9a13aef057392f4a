import { useEffect, useMemo } from 'react';

import { useOfflineState } from './useOfflineState';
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
  const { memoryTrimmer } = useStores();
  const { user } = useSession();
  const records = useOfflineState(({ cacheState, actions }) => {
    const cachedRecords = selectRecords(cacheState, siteId, collection);
    return applyPendingActions(cachedRecords, actions, { user, siteId, collection });
  });

  useEffect(() => memoryTrimmer.pinQuery(query), [memoryTrimmer, query]);

  return useMemo(
    () => [...records.values()].filter(query.matchesRecord).sort(query.compareRecords),
    [records, query]
  );
}
