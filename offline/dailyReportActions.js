import { deleteDailyReport, submitDailyReport } from '../api/dailyReports';
import { dailyReportCollection } from '../caching/dailyReportQueries';
import { formatDate } from '../utils/dates';
import { joinParts } from '../utils/text';

export const dailyReportActionTypes = {
  'dailyReport.submit': {
    collection: dailyReportCollection,
    sendAction: (client, { recordId, siteId, payload }, options) =>
      submitDailyReport(client, { ...payload.body, id: recordId, siteId }, options),
    applyAction: (_report, { recordId, siteId, userId, userName, payload }) => ({
      ...payload.body,
      id: recordId,
      siteId,
      siteName: payload.siteName,
      siteTimezone: payload.siteTimezone,
      guardId: userId,
      guardName: userName,
    }),
    describeAction: ({ payload: { body } }) => ({
      title: `Daily report: ${formatDate(body.date, body.date)}`,
      details: joinParts(body.summary, body.notes),
    }),
    getCorrection: () => ({ label: 'Correct', screen: 'DailyReport' }),
  },

  'dailyReport.delete': {
    collection: dailyReportCollection,
    sendAction: (client, { recordId }, options) => deleteDailyReport(client, recordId, options),
    applyAction: () => undefined,
    describeAction: ({ payload: { date, guardName } }) => ({
      title: `Delete daily report: ${formatDate(date, date)}`,
      details: guardName,
    }),
  },
};

/** @param {import('../api/schema').DailyReportSubmission} body Without `id` and `siteId`. */
export function buildSubmitDailyReportAction(reportId, site, body) {
  return {
    type: 'dailyReport.submit',
    recordId: reportId,
    payload: { siteName: site.name, siteTimezone: site.timezone, body },
  };
}

export function buildDeleteDailyReportAction({ id, date, guardName }) {
  return { type: 'dailyReport.delete', recordId: id, payload: { date, guardName } };
}
