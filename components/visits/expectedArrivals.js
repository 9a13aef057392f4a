import { MINUTE_MS } from '@gatebook/domain/time';
import { getVisitTimestamp } from '@gatebook/domain/visits';

import { compareAscending } from '../../utils/comparators';
import { combineDateAndTime } from '../../utils/dates';

const MAX_BOOKING_COUNT = 5;
const LATE_ARRIVAL_WINDOW_MS = 30 * MINUTE_MS;

/**
 * Returns up to MAX_BOOKING_COUNT of `bookings`. Those more than LATE_ARRIVAL_WINDOW_MS before
 * `now` are included only when there are too few later ones.
 */
export function selectNextBookings(bookings, now) {
  const earliestTimestamp = new Date(Date.parse(now) - LATE_ARRIVAL_WINDOW_MS).toISOString();
  const overdueCount = bookings.filter(
    (booking) => getVisitTimestamp(booking) < earliestTimestamp
  ).length;
  return bookings.slice(0, overdueCount + MAX_BOOKING_COUNT).slice(-MAX_BOOKING_COUNT);
}

/**
 * Merges today's `bookings` and pass `groups` by time. A group without `arrivalTime` sorts first.
 *
 * @param siteTime The result of useSiteTime.
 * @returns {{id: string, expectedAt: string, booking?: object, group?: object}[]}
 */
export function listExpectedArrivals(bookings, groups, { today, timezone }) {
  const groupArrivals = groups.map((group) => ({
    id: group.id,
    expectedAt: combineDateAndTime(today, group.arrivalTime ?? '00:00', timezone),
    group,
  }));
  const bookingArrivals = bookings.map((booking) => ({
    id: booking.id,
    expectedAt: getVisitTimestamp(booking),
    booking,
  }));
  return [...groupArrivals, ...bookingArrivals].sort(
    compareAscending((arrival) => arrival.expectedAt)
  );
}
