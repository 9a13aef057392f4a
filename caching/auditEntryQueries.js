import { listAuditEntries } from '../api/auditEntries';
import { compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';

// A persisted entry would keep a name after its erasure on the server.
const auditEntryCollection = { name: 'auditEntries', isMemoryOnly: true };
const sitelessEntryCollection = { name: 'sitelessAuditEntries', isMemoryOnly: true };

/** @param {{from: string, to: string, recordType?: string, isSiteless?: true}} filter */
export function createAuditEntriesQuery(site, filter) {
  const isInDateRange = createDateRangeFilter(filter, site.timezone);
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: filter.isSiteless ? sitelessEntryCollection : auditEntryCollection,
    fetchPage: (client, page) => listAuditEntries(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (entry) =>
      (!filter.recordType || entry.recordType === filter.recordType) &&
      isInDateRange(entry.receivedAt),
    compareRecords: compareDescending((entry) => entry.receivedAt),
  };
}
