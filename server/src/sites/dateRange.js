import { DateTime } from 'luxon';

import { ApiError } from '../http/errors.js';
import { findSite } from './queries.js';

export async function getSiteTimezone(db, siteId) {
  const site = await findSite(db, siteId);
  if (!site) throw new ApiError('not_found');
  return site.timezone;
}

export function requireOrderedDates({ from, to }) {
  if (from && to && from > to) {
    throw new ApiError('invalid_input', {
      field: 'to',
      message: 'The end date is before the start date',
    });
  }
}

/**
 * Converts the inclusive site-local dates `from` and `to` to the half-open interval
 * `[startAt, endAt)`. An absent date gives PostgreSQL's infinite timestamp.
 */
export async function resolveDateRange(db, { siteId, from, to }) {
  requireOrderedDates({ from, to });
  const zone = from || to ? await getSiteTimezone(db, siteId) : null;
  return {
    startAt: from ? DateTime.fromISO(from, { zone }).toJSDate() : '-infinity',
    endAt: to
      ? DateTime.fromISO(to, { zone }).plus({ days: 1 }).startOf('day').toJSDate()
      : 'infinity',
  };
}
