import { createWatchlistIndex } from '@gatebook/domain/watchlist';
import { useEffect, useState } from 'react';

import { watchlistEntryCollection } from '../../caching/watchlistQueries';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { applyPendingActions } from '../../offline/applyPendingActions';
import { memoizeByIdentity } from '../../utils/memoize';

// Few enough that a batch takes about one frame.
const BATCH_SIZE = 25;

// Screens share one index until an entry changes.
const getIndexer = memoizeByIdentity((entriesById) => {
  const entries = [...entriesById.values()];
  const index = createWatchlistIndex(entries.slice(0, BATCH_SIZE));
  const remainingEntries = entries.slice(BATCH_SIZE);
  return {
    entries,
    isComplete: () => remainingEntries.length === 0,
    addBatch: () => index.addEntries(remainingEntries.splice(0, BATCH_SIZE)),
    findCandidates(identity) {
      index.addEntries(remainingEntries.splice(0));
      return index.findCandidates(identity);
    },
  };
});

/**
 * Indexes the cached watchlist in batches, so that a long one does not block input.
 * `findCandidates` always covers every entry, and so can be slow until `isIndexed`.
 */
export function useWatchlistIndex() {
  const { user, site } = useSession();
  const scope = { user, siteId: site.id, collection: watchlistEntryCollection };
  const indexer = getIndexer(useOfflineState((state) => applyPendingActions(state, scope)));
  const [completedIndexer, setCompletedIndexer] = useState(null);
  const isIndexed = completedIndexer === indexer || indexer.isComplete();

  useEffect(() => {
    if (isIndexed) return undefined;
    const intervalId = setInterval(() => {
      indexer.addBatch();
      if (indexer.isComplete()) setCompletedIndexer(indexer);
    }, 0);
    return () => clearInterval(intervalId);
  }, [indexer, isIndexed]);

  return { entries: indexer.entries, findCandidates: indexer.findCandidates, isIndexed };
}
