import { getHighPriority } from './cachePriority';
import { createRecordQuery } from './recordQuery';
import { createVisitListQuery } from './visitQueries';
import { createVisitorListQuery } from './visitorQueries';
import { getVisitSuggestions } from '../api/visitSuggestions';

const PREFETCHED_VISITOR_COUNT = 200;

/** Holds one record per site, under the site's ID. */
const visitSuggestionCollection = { name: 'visitSuggestions', getCachePriority: getHighPriority };

export function createVisitSuggestionsQuery(site) {
  return createRecordQuery(site, visitSuggestionCollection, site.id, async (client) => ({
    id: site.id,
    ...(await getVisitSuggestions(client, site.id)),
  }));
}

/**
 * The on-site visits and unsent check-ins of the visitors who match `q`, newest first. Only the
 * device can evaluate it.
 */
export function createCurrentVisitsQuery(site, q) {
  const { matchesRecord: matchesVisitor } = createVisitorListQuery(site, { q });
  const isCurrent = (visit) => visit.status === 'on_site' || (visit.isPending && visit.checkInAt);
  return {
    ...createVisitListQuery(site, {}),
    matchesRecord: (visit) => isCurrent(visit) && matchesVisitor(visit.visitor),
  };
}

export function createVisitSuggestionWorkingSet({ site }) {
  return [
    createVisitSuggestionsQuery(site),
    createVisitorListQuery(site, { limit: PREFETCHED_VISITOR_COUNT }),
  ];
}
