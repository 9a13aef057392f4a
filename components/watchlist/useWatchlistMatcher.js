import {
  buildWatchlistKeys,
  createWatchlistMatcher,
  getVisitIdentity,
} from '@gatebook/domain/watchlist';
import { useMemo } from 'react';

import { createWatchlistEntriesQuery } from '../../caching/watchlistQueries';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { memoizeByIdentity } from '../../utils/memoize';
import { isSamePhoneNumber } from '../../utils/phoneNumbers';

const findWatchlistHits = createWatchlistMatcher(isSamePhoneNumber);

// Matching runs on every keystroke, so each entry is normalized only once.
const getEntryKeys = memoizeByIdentity(buildWatchlistKeys);

/** Matches against the cached entries, and reloads them when the screen gains focus. */
export function useWatchlistMatcher() {
  const { clock } = useStores();
  const { site } = useSession();
  const { items: entries } = useWorkingSet(
    useMemo(() => createWatchlistEntriesQuery(site), [site])
  );

  function findHits(arrival) {
    const identity = getVisitIdentity(arrival);
    const keys = new Set(buildWatchlistKeys(identity));
    const candidates = entries.filter((entry) => getEntryKeys(entry).some((key) => keys.has(key)));
    return findWatchlistHits(candidates, identity, clock.getTimestamp());
  }

  return { entries, findHits };
}
