import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';

import { listReviewItems } from '../api/review';
import { compareDescending } from '../utils/comparators';

// The items name visitors of sites whose erasures the device does not follow.
export const reviewItemCollection = { name: 'reviewItems', isMemoryOnly: true };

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
