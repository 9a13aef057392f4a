import { createRecordQuery } from './recordQuery';
import { fetchAllPages } from '../api/pagination';
import { getEntryShift, listShifts, listShiftTotals } from '../api/shifts';
import { compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';

export const shiftCollection = { name: 'shifts' };

const shiftTotalCollection = { name: 'shiftTotals' };

/**
 * One person's shifts. It loads every page, since the screen adds up their hours.
 *
 * @param {{userId: string, from: string, to: string}} filter
 */
export function createShiftListQuery(site, filter) {
  const isInDateRange = createDateRangeFilter(filter, site.timezone);
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: shiftCollection,
    fetchPage: (client) =>
      fetchAllPages((page) => listShifts(client, { siteId: site.id, ...filter, ...page })),
    matchesRecord: (shift) =>
      shift.siteId === site.id && shift.userId === filter.userId && isInDateRange(shift.startedAt),
    compareRecords: compareDescending((shift) => shift.startedAt),
  };
}

export function createEntryShiftQuery(site, timeEntryId) {
  return {
    ...createRecordQuery(site, shiftCollection, timeEntryId, getEntryShift),
    matchesRecord: (shift) => shift.id === timeEntryId || shift.outEntryId === timeEntryId,
  };
}

export function createShiftTotalsQuery(site, { from, to }) {
  const key = `${from}_${to}`;
  return {
    key,
    siteId: site.id,
    collection: shiftTotalCollection,
    async fetchPage(client) {
      const { items } = await fetchAllPages((page) =>
        listShiftTotals(client, { siteId: site.id, from, to, ...page })
      );
      const totals = items.map((total) => ({ ...total, id: `${key}_${total.userId}`, from, to }));
      return { items: totals, nextCursor: null };
    },
    matchesRecord: (total) => total.from === from && total.to === to,
    compareRecords: (first, second) => first.userName.localeCompare(second.userName),
  };
}
