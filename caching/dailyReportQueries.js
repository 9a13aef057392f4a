import { getDailyReportKey } from '@gatebook/domain/dailyReports';
import { getPresetRange } from '@gatebook/domain/dateRanges';

import { createRecordQuery } from './recordQuery';
import { getDailyActivity, listDailyReports } from '../api/dailyReports';
import { compareDescending } from '../utils/comparators';
import { getLocalDate } from '../utils/dates';

/** A supervisor's list also caches other sites' reports here, so a query must filter by site. */
export const dailyReportCollection = {
  name: 'dailyReports',
  ownerField: 'guardId',
  dateField: 'date',
};

const dailyActivityCollection = { name: 'dailyActivity' };

export function hasReplacedTexts(report) {
  return report.replacedTexts?.length > 0;
}

/**
 * @param {import('../api/schema').operations['listDailyReports']['parameters']['query']} filter
 * @param {{getTimestamp: () => string}} [clock] Required with `filter.preset`.
 */
export function createDailyReportListQuery(selectedSite, filter, clock) {
  const { siteId, guardId, preset, includesReplaced } = filter;

  function isInDateRange({ date, siteTimezone = selectedSite.timezone }) {
    const { from, to } = preset
      ? getPresetRange(preset, getLocalDate(clock.getTimestamp(), siteTimezone))
      : filter;
    return (!from || date >= from) && (!to || date <= to);
  }

  return {
    key: JSON.stringify(filter),
    siteId: selectedSite.id,
    collection: dailyReportCollection,
    fetchPage: (client, page) => listDailyReports(client, { ...filter, ...page }),
    matchesRecord: (report) =>
      (!siteId || report.siteId === siteId) &&
      (!guardId || report.guardId === guardId) &&
      (isInDateRange(report) || (includesReplaced && hasReplacedTexts(report))),
    compareRecords: compareDescending((report) => report.date),
  };
}

/**
 * @param {{siteId: string, guardId: string, date: string}} params
 * @param {number} queuedCount Part of the key, so that sending an action reloads the counts.
 */
export function createDailyActivityQuery(selectedSite, params, queuedCount) {
  const query = createRecordQuery(
    selectedSite,
    dailyActivityCollection,
    getDailyReportKey(params),
    async (client, id) => ({ ...(await getDailyActivity(client, params)), id, date: params.date })
  );
  return { ...query, key: `${query.key}/${queuedCount}` };
}
