import { groupByKey } from '@gatebook/domain/grouping';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import {
  getFeeCollection,
  listCollectedFeeTotals,
  listFeeCollections,
} from '../api/feeCollections';
import { compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';

export const collectedFeeCollection = defineFeedCollection('fee-collections');

const collectedFeeTotalCollection = { name: 'collectedFeeTotals' };

/** @param {{guardId?: string, visitId?: string, from?: string, to?: string}} filter */
export function createFeeCollectionListQuery(site, filter) {
  const { guardId, visitId } = filter;
  const isInDateRange = createDateRangeFilter(filter, site.timezone);
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: collectedFeeCollection,
    fetchPage: (client, page) =>
      listFeeCollections(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (feeCollection) =>
      (!guardId || feeCollection.guardId === guardId) &&
      (!visitId || feeCollection.visitId === visitId) &&
      isInDateRange(feeCollection.collectedAt),
    compareRecords: compareDescending((feeCollection) => feeCollection.collectedAt),
  };
}

export function createFeeCollectionQuery(site, id) {
  return createRecordQuery(site, collectedFeeCollection, id, getFeeCollection);
}

/** One record for each guard, whose `totals` are by method and currency. */
export function createGuardTotalsQuery(site, { from, to }) {
  const key = `${from}_${to}`;
  return {
    key,
    siteId: site.id,
    collection: collectedFeeTotalCollection,
    async fetchPage(client) {
      const page = await listCollectedFeeTotals(client, { siteId: site.id, from, to });
      const totalsByGuardId = groupByKey(page.items, (total) => total.guardId);
      const items = [...totalsByGuardId].map(([guardId, totals]) => ({
        id: `${key}_${guardId}`,
        rangeKey: key,
        guardId,
        guardName: totals[0].guardName,
        totals,
      }));
      return { items, nextCursor: null };
    },
    matchesRecord: ({ rangeKey }) => rangeKey === key,
    compareRecords: (first, second) => first.guardName.localeCompare(second.guardName),
  };
}
