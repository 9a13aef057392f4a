import {
  buildVisitSearchText,
  isPrimaryMatch,
  matchesVisitQuery,
  parseVisitQuery,
} from '@gatebook/domain/search';
import { getVisitTimestamp, isListedOldestFirst } from '@gatebook/domain/visits';

import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getVisit, listVisits } from '../api/visits';
import { compareAscending, compareDescending } from '../utils/comparators';
import { createDateRangeFilter } from '../utils/dates';
import { memoizeByIdentity } from '../utils/memoize';

const SEARCH_RANKS = { on_site: 2, expected: 1, completed: 0, cancelled: 0 };

const compareOldestFirst = compareAscending(getVisitTimestamp);
const compareNewestFirst = compareDescending(getVisitTimestamp);
const compareLatestDepartureFirst = compareDescending((visit) => visit.checkOutAt);
const getVisitTimeMs = memoizeByIdentity((visit) => Date.parse(getVisitTimestamp(visit)));

export const getVisitSearchText = memoizeByIdentity(buildVisitSearchText);

export const visitCollection = defineFeedCollection('visits');

function createVisitDateFilter({ from, to, order }, timezone) {
  const isFromStart = createDateRangeFilter({ from }, timezone);
  const isUntilEnd = createDateRangeFilter({ to }, timezone);
  return function isInDateRange(visit) {
    const startAt = getVisitTimestamp(visit);
    const endAt = order === 'departure' ? visit.checkOutAt : startAt;
    return isUntilEnd(startAt) && isFromStart(endAt);
  };
}

function getVisitComparator({ status, order }) {
  if (order === 'departure') return compareLatestDepartureFirst;
  return isListedOldestFirst({ status, order }) ? compareOldestFirst : compareNewestFirst;
}

/** @param {{status?, visitorId?, from?, to?, order?}} filter The parameters of `GET /visits`. */
export function createVisitListQuery(site, filter) {
  const { status, visitorId } = filter;
  const isInDateRange = createVisitDateFilter(filter, site.timezone);
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: visitCollection,
    fetchPage: (client, page) => listVisits(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (visit) =>
      (!status || visit.status === status) &&
      (!visitorId || visit.visitorId === visitorId) &&
      isInDateRange(visit),
    compareRecords: getVisitComparator(filter),
  };
}

export function createVisitSearchQuery(site, text, now) {
  const visitQuery = parseVisitQuery(text);
  const isDetailMatch = memoizeByIdentity(
    (visit) => !isPrimaryMatch(getVisitSearchText(visit), visitQuery)
  );
  const nowMs = Date.parse(now);
  const compareNearestFirst = compareDescending(
    (visit) => -Math.abs(getVisitTimeMs(visit) - nowMs)
  );
  return {
    ...createVisitListQuery(site, { q: text }),
    matchesRecord: (visit) => matchesVisitQuery(getVisitSearchText(visit), visitQuery),
    /** Whether a result matches only with its company, host or phone. */
    isDetailMatch,
    compareRecords(first, second) {
      const compareWithinRank =
        first.status === 'expected' ? compareNearestFirst : compareNewestFirst;
      return (
        Number(isDetailMatch(first)) - Number(isDetailMatch(second)) ||
        SEARCH_RANKS[second.status] - SEARCH_RANKS[first.status] ||
        compareWithinRank(first, second)
      );
    },
  };
}

export function createVisitQuery(site, visitId) {
  return createRecordQuery(site, visitCollection, visitId, getVisit);
}
