import { useOfflineState } from './useOfflineState';
import { useSession } from './useSession';
import { applyPendingActions } from '../offline/applyPendingActions';
import { memoizeByIdentity, memoizeLastCall } from '../utils/memoize';

// Components that pass the same query object share one evaluation.
const getMemoizedEvaluation = memoizeByIdentity((query) =>
  memoizeLastCall((records) =>
    [...records.values()].filter(query.matchesRecord).sort(query.compareRecords)
  )
);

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
  return getMemoizedEvaluation(query)(records);
}
