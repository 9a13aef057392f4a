import { compareTimeEntries } from '@gatebook/domain/timeEntries';

import { createRecordQuery } from './recordQuery';
import { getTimeEntry, listLatestTimeEntries, listTimeEntries } from '../api/timeEntries';
import { compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';

/** The signed-in user's last entries, which give their shift state. */
export const latestTimeEntryCollection = { name: 'latestTimeEntries', spansSites: true };

export const timeEntryCollection = { name: 'timeEntries', ownerField: 'userId', dateField: 'at' };

export function createLatestTimeEntriesQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: latestTimeEntryCollection,
    fetchPage: listLatestTimeEntries,
    matchesRecord: () => true,
    compareRecords: compareTimeEntries,
  };
}

/** @param {{from: string, to: string, isFlagged?: true}} filter */
export function createTimeEntryListQuery(site, filter) {
  const isInDateRange = createDateRangeFilter(filter, site.timezone);
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: timeEntryCollection,
    fetchPage: (client, page) => listTimeEntries(client, { siteId: site.id, ...filter, ...page }),
    // A shift can lead to its clock-out at another site, which is then cached here too.
    matchesRecord: (entry) =>
      entry.siteId === site.id &&
      isInDateRange(entry.at) &&
      (!filter.isFlagged || entry.flags.length > 0),
    compareRecords: compareDescending((entry) => entry.at),
  };
}

export function createTimeEntryQuery(site, timeEntryId) {
  return createRecordQuery(site, timeEntryCollection, timeEntryId, getTimeEntry);
}
