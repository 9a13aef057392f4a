import {
  buildVisitorSearchTerms,
  buildVisitorSearchText,
  matchesVisitorSearch,
} from '@gatebook/domain/visitorSearch';

import { getHistoryPriority } from './cachePriority';
import { createRecordQuery } from './recordQuery';
import { getVisitor, listVisitors } from '../api/visitors';
import { compareDescending } from '../utils/comparators';
import { memoizeByIdentity } from '../utils/memoize';

const getSearchText = memoizeByIdentity(buildVisitorSearchText);

export const visitorCollection = {
  name: 'visitors',
  getCachePriority: (visitor) => getHistoryPriority(visitor.lastUsedAt),
};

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
