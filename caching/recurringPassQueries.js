import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getRecurringPass, listRecurringPasses } from '../api/recurringPasses';
import { compareDescending } from '../utils/comparators';

export const recurringPassCollection = defineFeedCollection('recurring-passes');

export function createRecurringPassListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: recurringPassCollection,
    fetchPage: (client, page) => listRecurringPasses(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((pass) => pass.lastDate),
  };
}

export function createRecurringPassQuery(site, passId) {
  return createRecordQuery(site, recurringPassCollection, passId, getRecurringPass);
}
