import { getPlateSearchText } from '@gatebook/domain/search';
import {
  buildVisitorSearchTerms,
  buildVisitorSearchText,
  matchesVisitorSearch,
} from '@gatebook/domain/visitorSearch';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { createVisitListQuery } from './visitQueries';
import { getVisitor, listVisitors, previewVisitorErasure } from '../api/visitors';
import { compareDescending } from '../utils/comparators';
import { memoizeByIdentity } from '../utils/memoize';

// More than are displayed, because those who are on site or booked are not offered as visitors.
const SUGGESTION_PAGE_SIZE = 10;

export const getVisitorSearchText = memoizeByIdentity(buildVisitorSearchText);

export const visitorCollection = defineFeedCollection('visitors');

const erasurePreviewCollection = { name: 'erasurePreviews', isMemoryOnly: true };

/** @param {{q?: string, limit?: number}} filter */
export function createVisitorListQuery(site, filter) {
  const terms = filter.q ? buildVisitorSearchTerms(filter.q) : null;
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: visitorCollection,
    fetchPage: (client, page) => listVisitors(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (visitor) =>
      !terms || matchesVisitorSearch(getVisitorSearchText(visitor), terms),
    compareRecords: compareDescending((visitor) => visitor.lastUsedAt),
  };
}

export function createVisitorQuery(site, visitorId) {
  return createRecordQuery(site, visitorCollection, visitorId, getVisitor);
}

export function createErasurePreviewQuery(site, visitorId, otherVisitorIds) {
  const previewId = [visitorId, ...otherVisitorIds].join();
  return createRecordQuery(site, erasurePreviewCollection, previewId, async (client, id) => ({
    id,
    ...(await previewVisitorErasure(client, visitorId, otherVisitorIds)),
  }));
}

/**
 * The visits and visitors that a new visit's form suggests for a name or phone number, or with
 * `isPlate` also for a plate. `visitQuery` is newest first.
 */
export function createSuggestionQueries(site, { text, isPlate }) {
  const visitorQuery = createVisitorListQuery(site, { q: text, limit: SUGGESTION_PAGE_SIZE });
  const plateText = getPlateSearchText({ plate: text });

  function matchesArrival(visitor, vehicle) {
    if (visitor.erasedAt) return false;
    return (
      (isPlate && getPlateSearchText(vehicle).includes(plateText)) ||
      visitorQuery.matchesRecord(visitor)
    );
  }

  return {
    matchesArrival,
    visitQuery: {
      ...createVisitListQuery(site, { q: text }),
      matchesRecord: (visit) => matchesArrival(visit.visitor, visit.vehicle),
    },
    visitorQuery: {
      ...visitorQuery,
      matchesRecord: (visitor) => matchesArrival(visitor, visitor.lastVisit?.vehicle),
    },
  };
}
