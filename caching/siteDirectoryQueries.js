import { fetchAllPages } from '../api/pagination';
import { listSiteDirectory } from '../api/siteDirectory';
import { compareAscending } from '../utils/comparators';

const siteDirectoryCollection = { name: 'siteDirectory' };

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
