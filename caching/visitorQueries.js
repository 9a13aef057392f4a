import { createRecordQuery } from './recordQuery';
import { retainAsHistory } from './retention';
import { getVisitor, listVisitors } from '../api/visitors';
import { compareDescending } from '../utils/comparators';

export const visitorCollection = {
  name: 'visitors',
  getRetention: (visitor) => retainAsHistory(visitor.createdAt),
};

export function createVisitorListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: visitorCollection,
    fetchPage: (client, page) => listVisitors(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((visitor) => visitor.createdAt),
  };
}

export function createVisitorQuery(site, visitorId) {
  return createRecordQuery(site, visitorCollection, visitorId, getVisitor);
}
