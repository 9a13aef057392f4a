import { defineFeedCollection } from './collections';

export const hostCollection = defineFeedCollection('hosts');

export function createHostsQuery(site) {
  return {
    siteId: site.id,
    collection: hostCollection,
    matchesRecord: () => true,
    // `searchHosts` orders its results.
    compareRecords: () => 0,
  };
}
