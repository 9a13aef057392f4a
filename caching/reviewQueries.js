import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';

import { getHistoryPriority } from './cachePriority';
import { listReviewItems } from '../api/review';
import { compareDescending } from '../utils/comparators';

export const reviewItemCollection = {
  name: 'reviewItems',
  getCachePriority: (item) => getHistoryPriority(item.occurredAt),
};

/** The items of all the user's sites, cached under `selectedSite`. */
export function createReviewListQuery(selectedSite) {
  return {
    key: 'all',
    siteId: selectedSite.id,
    collection: reviewItemCollection,
    // A refresh removes resolved items from the first page only, so that page is the largest one.
    fetchPage: (client, page) => listReviewItems(client, { ...page, limit: MAX_PAGE_SIZE }),
    matchesRecord: () => true,
    compareRecords: compareDescending((item) => item.occurredAt),
  };
}
