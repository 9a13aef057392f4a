import { useMemo } from 'react';

import { createCurrentVisitsQuery } from '../../caching/visitorQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { removeDuplicates } from '../../utils/duplicates';
import { useVisitorList } from '../visitors/useVisitorList';

const MAX_SUGGESTION_COUNT = 4;
// More than are displayed, because recent matches often have `isOnSite` and are sorted last.
const REQUESTED_VISITOR_COUNT = 10;

/** Returns the visitors that match `searchText`, each with `lastVisit` and `isOnSite`. */
export function useVisitorSuggestions(searchText) {
  const { site } = useSession();
  const { items } = useVisitorList({ q: searchText, limit: REQUESTED_VISITOR_COUNT });
  const currentVisits = useCachedRecords(
    useMemo(() => createCurrentVisitsQuery(site, searchText), [site, searchText])
  );
  const currentVisitors = currentVisits.map((visit) => ({
    ...visit.visitor,
    lastVisit: visit,
    isOnSite: visit.status === 'on_site',
  }));

  const visitors = removeDuplicates([...currentVisitors, ...items], (visitor) => visitor.id);
  return [
    ...visitors.filter((visitor) => !visitor.isOnSite),
    ...visitors.filter((visitor) => visitor.isOnSite),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
