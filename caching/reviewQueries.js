import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';
import { REVIEW_PRIORITIES } from '@gatebook/domain/review';
import { hasRole } from '@gatebook/domain/roles';

import { createRecordQuery } from './recordQuery';
import { listReviewCounts, listReviewItems } from '../api/review';
import { compareDescending } from '../utils/comparators';

/** @typedef {{siteId?: string, recordType?: string, cause?: string}} ReviewFilter */

// The items name visitors of sites whose erasures the device does not follow.
export const reviewItemCollection = { name: 'reviewItems', isMemoryOnly: true };
const reviewCountCollection = { name: 'reviewCounts', isMemoryOnly: true };

const compareTimes = compareDescending((item) => item.occurredAt);
const getRank = (item) => REVIEW_PRIORITIES.indexOf(item.priority);

export function matchesReviewFilter(item, { siteId, recordType, cause }) {
  return (
    (!siteId || item.siteId === siteId) &&
    (!recordType || item.recordType === recordType) &&
    (!cause || item.causes.includes(cause))
  );
}

/**
 * The items of all the user's sites, most serious first, cached under `selectedSite`.
 *
 * @param {ReviewFilter} filter
 */
export function createReviewListQuery(selectedSite, filter) {
  return {
    key: JSON.stringify(filter),
    siteId: selectedSite.id,
    collection: reviewItemCollection,
    // A refresh removes resolved items from the first page only, so that page is the largest one.
    fetchPage: (client, page) =>
      listReviewItems(client, { ...filter, ...page, order: 'priority', limit: MAX_PAGE_SIZE }),
    matchesRecord: (item) => matchesReviewFilter(item, filter),
    compareRecords: (first, second) =>
      getRank(first) - getRank(second) || compareTimes(first, second),
  };
}

/** One record `{id, counts}`, for `siteId` or for all sites. For a guard it sends no request. */
export function createReviewCountQuery({ user, site }, siteId) {
  const id = hasRole(user, 'supervisor') ? (siteId ?? 'all') : undefined;
  return createRecordQuery(site, reviewCountCollection, id, async (client) => {
    const { items: counts } = await listReviewCounts(client, { siteId });
    return { id, counts };
  });
}
