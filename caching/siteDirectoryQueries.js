import { getHistoryPriority } from './cachePriority';
import { fetchAllPages } from '../api/pagination';
import { listSiteDirectory } from '../api/siteDirectory';
import { compareAscending } from '../utils/comparators';

const siteDirectoryCollection = {
  name: 'siteDirectory',
  getCachePriority: () => getHistoryPriority(null),
};

/** Every site of the organisation, cached under `selectedSite`. */
export function createSiteDirectoryQuery(selectedSite) {
  return {
    key: 'all',
    siteId: selectedSite.id,
    collection: siteDirectoryCollection,
    fetchPage: (client) => fetchAllPages((page) => listSiteDirectory(client, page)),
    matchesRecord: () => true,
    compareRecords: compareAscending((site) => site.name.toLowerCase()),
  };
}
