import { getPresetRange } from '@gatebook/domain/dateRanges';
import { getFirstOccurrence } from '@gatebook/domain/timeOfDay';
import { DateTime } from 'luxon';

import { ApiError } from '../http/errors.js';
import { findSite, selectSiteTimezones } from './queries.js';
import { getZonedTime } from './zonedTime.js';

/**
 * @typedef {object} SiteRange A site with inclusive dates, and their half-open interval.
 * @property {string} id
 * @property {string} name
 * @property {string} timezone
 * @property {string} from
 * @property {string} to
 * @property {Date} startAt
 * @property {Date} endAt
 */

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
export function getDateInterval({ from, to }, zone) {
  return {
    startAt: from ? getFirstOccurrence(DateTime.fromISO(from, { zone })).toJSDate() : '-infinity',
    endAt: to
      ? DateTime.fromISO(to, { zone }).plus({ days: 1 }).startOf('day').toJSDate()
      : 'infinity',
  };
}

/** `getDateInterval` in the timezone of `siteId`. */
export async function resolveDateRange(db, { siteId, from, to }) {
  requireOrderedDates({ from, to });
  return getDateInterval({ from, to }, from || to ? await getSiteTimezone(db, siteId) : null);
}

/**
 * Returns every site, or only that of `siteId`. A `preset` is relative to each site's own date.
 *
 * @returns {Promise<SiteRange[]>}
 */
export async function loadSiteRanges(db, { siteId, preset, from, to }) {
  const now = Date.now();
  const sites = await selectSiteTimezones(db, siteId);
  return sites.map((site) => {
    const today = getZonedTime(now, site.timezone).toISODate();
    const dates = preset ? getPresetRange(preset, today) : { from, to };
    return { ...site, ...dates, ...getDateInterval(dates, site.timezone) };
  });
}

/** The smallest range that includes each of `ranges`. */
export function getOverallRange(ranges) {
  const dates = ranges.flatMap(({ from, to }) => [from, to]).sort();
  return { from: dates[0], to: dates.at(-1) };
}
