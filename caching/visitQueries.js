import { buildVisitSearchText, normalizeSearchText } from '@gatebook/domain/search';
import { getVisitTimestamp } from '@gatebook/domain/visits';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getVisit, listVisits } from '../api/visits';
import { compareAscending, compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';
import { memoizeByIdentity } from '../utils/memoize';

const SEARCH_RANKS = { on_site: 2, expected: 1, completed: 0, cancelled: 0 };

const compareOldestFirst = compareAscending(getVisitTimestamp);
const compareNewestFirst = compareDescending(getVisitTimestamp);
const getVisitTimeMs = memoizeByIdentity((visit) => Date.parse(getVisitTimestamp(visit)));
const getSearchText = memoizeByIdentity(buildVisitSearchText);

export const visitCollection = defineFeedCollection('visits');

/** @param {{status?: string, visitorId?: string, from?: string, to?: string}} filter */
export function createVisitListQuery(site, filter) {
  const { status, visitorId, from } = filter;
  const isInDateRange = from ? createDateRangeFilter(filter, site.timezone) : () => true;
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: visitCollection,
    fetchPage: (client, page) => listVisits(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (visit) =>
      (!status || visit.status === status) &&
      (!visitorId || visit.visitorId === visitorId) &&
      isInDateRange(getVisitTimestamp(visit)),
    compareRecords:
      status === 'on_site' || status === 'expected' ? compareOldestFirst : compareNewestFirst,
  };
}

export function createVisitSearchQuery(site, text, now) {
  const term = normalizeSearchText(text);
  const nowMs = Date.parse(now);
  const compareNearestFirst = compareDescending(
    (visit) => -Math.abs(getVisitTimeMs(visit) - nowMs)
  );
  return {
    ...createVisitListQuery(site, { q: text }),
    matchesRecord: (visit) => term !== '' && getSearchText(visit).includes(term),
    compareRecords(first, second) {
      const compareWithinRank =
        first.status === 'expected' ? compareNearestFirst : compareNewestFirst;
      return (
        SEARCH_RANKS[second.status] - SEARCH_RANKS[first.status] || compareWithinRank(first, second)
      );
    },
  };
}

export function createVisitQuery(site, visitId) {
  return createRecordQuery(site, visitCollection, visitId, getVisit);
}
