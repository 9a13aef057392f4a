import { createWatchlistMatcher, getVisitIdentity } from '@gatebook/domain/watchlist';

import { useWatchlistIndex } from './useWatchlistIndex';
import { useStores } from '../../contexts/storesContext';
import { compareDescending } from '../../utils/comparators';
import { isSamePhoneNumber } from '../../utils/phoneNumbers';

const findWatchlistHits = createWatchlistMatcher(isSamePhoneNumber);
const compareNewestFirst = compareDescending((entry) => entry.createdAt);

/** Matches against the cached entries. */
export function useWatchlistMatcher() {
  const { clock } = useStores();
  const { entries, findCandidates, isIndexed } = useWatchlistIndex();

  function findHits(arrival) {
    const identity = getVisitIdentity(arrival);
    const candidates = findCandidates(identity).sort(compareNewestFirst);
    return findWatchlistHits(candidates, identity, clock.getTimestamp());
  }

  /** For a warning on each keystroke, and never for a decision: it is empty until `isIndexed`. */
  function previewHits(arrival) {
    return isIndexed ? findHits(arrival) : [];
  }

  return { entries, findHits, previewHits };
}
