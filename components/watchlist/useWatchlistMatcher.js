import {
  buildWatchlistKeys,
  createWatchlistMatcher,
  getVisitIdentity,
} from '@gatebook/domain/watchlist';
import { useEffect, useMemo } from 'react';

import { createWatchlistEntriesQuery } from '../../caching/watchlistQueries';
import { useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { memoizeByIdentity } from '../../utils/memoize';
import { isSamePhoneNumber } from '../../utils/phoneNumbers';

// Few enough that a batch takes less than one frame.
const PRELOAD_BATCH_SIZE = 50;

const findWatchlistHits = createWatchlistMatcher(isSamePhoneNumber);

// Matching runs on every keystroke, so each entry is normalized only once.
const getEntryKeys = memoizeByIdentity(buildWatchlistKeys);

function useWatchlistEntries() {
  const { site } = useSession();
  return useCachedRecords(useMemo(() => createWatchlistEntriesQuery(site), [site]));
}

/** Builds the entries' keys in batches, so that a long watchlist does not block the first match. */
export function useWatchlistPreload() {
  const entries = useWatchlistEntries();

  useEffect(() => {
    let timeoutId;
    function preloadBatch(startIndex) {
      const endIndex = startIndex + PRELOAD_BATCH_SIZE;
      for (const entry of entries.slice(startIndex, endIndex)) getEntryKeys(entry);
      if (endIndex < entries.length) timeoutId = setTimeout(() => preloadBatch(endIndex), 0);
    }
    preloadBatch(0);
    return () => clearTimeout(timeoutId);
  }, [entries]);
}

/** Matches against the cached entries. */
export function useWatchlistMatcher() {
  const { clock } = useStores();
  const entries = useWatchlistEntries();

  function findHits(arrival) {
    const identity = getVisitIdentity(arrival);
    const keys = new Set(buildWatchlistKeys(identity));
    if (keys.size === 0) return [];
    const candidates = entries.filter((entry) => getEntryKeys(entry).some((key) => keys.has(key)));
    return findWatchlistHits(candidates, identity, clock.getTimestamp());
  }

  return { entries, findHits };
}
