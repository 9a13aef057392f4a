import { listBookingImports } from '../api/imports';
import { compareDescending } from '../utils/comparators';

export const bookingImportCollection = { name: 'bookingImports', isMemoryOnly: true };

export function createBookingImportListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: bookingImportCollection,
    fetchPage: (client, page) => listBookingImports(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((bookingImport) => bookingImport.createdAt),
  };
}
