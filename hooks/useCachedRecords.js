import { useMemo } from 'react';

import { useOfflineState } from './useOfflineState';
import { useSession } from './useSession';
import { applyPendingActions } from '../offline/applyPendingActions';

/**
 * Evaluates `query` on the device: cached records plus pending actions. It sends no request.
 *
 * @param {import('../caching/queryLoader').Query} query Memoized by the caller.
 */
export function useCachedRecords(query) {
  const { siteId, collection } = query;
  const { user } = useSession();
  const records = useOfflineState((state) =>
    applyPendingActions(state, { user, siteId, collection })
  );

  return useMemo(
    () => [...records.values()].filter(query.matchesRecord).sort(query.compareRecords),
    [records, query]
  );
}
