import {
  buildVisitorSearchTerms,
  buildVisitorSearchText,
  matchesVisitorSearch,
} from '@gatebook/domain/visitorSearch';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { createVisitListQuery } from './visitQueries';
import { getVisitor, listVisitors } from '../api/visitors';
import { compareDescending } from '../utils/comparators';
import { memoizeByIdentity } from '../utils/memoize';

const getSearchText = memoizeByIdentity(buildVisitorSearchText);

export const visitorCollection = defineFeedCollection('visitors');

/** @param {{q?: string, limit?: number}} filter */
export function createVisitorListQuery(site, filter) {
  const terms = filter.q ? buildVisitorSearchTerms(filter.q) : null;
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: visitorCollection,
    fetchPage: (client, page) => listVisitors(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (visitor) => !terms || matchesVisitorSearch(getSearchText(visitor), terms),
    compareRecords: compareDescending((visitor) => visitor.lastUsedAt),
  };
}

export function createVisitorQuery(site, visitorId) {
  return createRecordQuery(site, visitorCollection, visitorId, getVisitor);
}

/** The on-site visits and unsent check-ins of the visitors who match `q`, newest first. */
export function createCurrentVisitsQuery(site, q) {
  const { matchesRecord: matchesVisitor } = createVisitorListQuery(site, { q });
  const { siteId, collection, compareRecords } = createVisitListQuery(site, {});
  const isCurrent = (visit) => visit.status === 'on_site' || (visit.isPending && visit.checkInAt);
  return {
    siteId,
    collection,
    matchesRecord: (visit) => isCurrent(visit) && matchesVisitor(visit.visitor),
    compareRecords,
  };
}
