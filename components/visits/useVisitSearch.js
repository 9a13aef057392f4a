import { isOpenVisit } from '@gatebook/domain/visits';
import { useMemo } from 'react';

import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSearchQuery } from '../../hooks/useSearchQuery';

const LEADING_HISTORY_COUNT = 3;

/**
 * useSearchQuery for the result of createVisitSearchQuery. The server lists matches of company, host
 * and phone after all name matches, which can fill many pages. Here, the cached ones follow the first
 * LEADING_HISTORY_COUNT earlier visits.
 */
export function useVisitSearch(query) {
  const result = useSearchQuery(query);
  const cachedVisits = useCachedRecords(query);
  const items = useMemo(() => {
    const nameMatches = result.items.filter((visit) => !query.isDetailMatch(visit));
    const insertionIndex = nameMatches.filter(isOpenVisit).length + LEADING_HISTORY_COUNT;
    return [
      ...nameMatches.slice(0, insertionIndex),
      ...cachedVisits.filter((visit) => query.isDetailMatch(visit)),
      ...nameMatches.slice(insertionIndex),
    ];
  }, [result.items, cachedVisits, query]);
  return { ...result, items };
}
