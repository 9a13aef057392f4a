import { useStore } from 'zustand';

import { useCachedRecords } from './useCachedRecords';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { RequestError } from '../api/RequestError';
import { selectLastUpdatedAt } from '../caching/cacheStore';
import { useStores } from '../contexts/storesContext';

const NO_RESPONSE_ERROR = new RequestError();

/** The time of the selected site's last pull. Null unless the device has its whole working set. */
export function useLastUpdatedAt() {
  const { site } = useSession();
  return useStore(useStores().cache, (state) => selectLastUpdatedAt(state, site?.id));
}

/** @param {string} [minUpdatedAt] An older working set counts as not loaded. */
export function useIsSiteLoaded(minUpdatedAt = '') {
  const { site } = useSession();
  return useStore(useStores().cache, (state) => {
    const updatedAt = selectLastUpdatedAt(state, site?.id);
    return updatedAt !== null && updatedAt >= minUpdatedAt;
  });
}

/**
 * A result like that of useQuery, for records that the change feed keeps current. It sends no
 * request. Until the site is loaded, `items` can be incomplete and `itemCount` is null.
 *
 * @param {import('../caching/queryLoader').Query} query Memoized by the caller.
 */
export function useWorkingSet(query, { minUpdatedAt } = {}) {
  const { sync } = useStores();
  const items = useCachedRecords(query);
  const isLoaded = useIsSiteLoaded(minUpdatedAt);
  const isOnline = useIsOnline();
  return {
    items,
    itemCount: isLoaded ? items.length : null,
    isLoading: !isLoaded && isOnline,
    error: isLoaded || isOnline ? null : NO_RESPONSE_ERROR,
    refreshQuery: sync.syncWithServer,
  };
}
