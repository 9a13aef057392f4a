import { getReportEdit, pickReportText } from '@gatebook/domain/dailyReports';
import { getChanges } from '@gatebook/domain/edits';

import { deleteDailyReport, dismissReplacedText, submitDailyReport } from '../api/dailyReports';
import { dailyReportCollection, hasReplacedTexts } from '../caching/dailyReportQueries';
import { formatDate } from '../utils/dates';
import { joinParts } from '../utils/text';

function omitReplacedText(report, replacedTextId) {
  return (report?.replacedTexts ?? []).filter(({ id }) => id !== replacedTextId);
}

function applySubmission(report, { recordId, siteId, userId, userName, payload }) {
  const { siteName, siteTimezone, body } = payload;
  const isEdit = report && body.expectedValues;
  return {
    ...pickReportText(isEdit ? { ...report, ...getChanges(getReportEdit(body)) } : body),
    id: recordId,
    siteId,
    siteName,
    siteTimezone,
    guardId: userId,
    guardName: userName,
    date: body.date,
    submittedAt: body.submittedAt,
    replacedTexts: omitReplacedText(report, body.restoredTextId),
  };
}

export const dailyReportActionTypes = {
  'dailyReport.submit': {
    collection: dailyReportCollection,
    sendAction: (client, { recordId, siteId, payload }, options) =>
      submitDailyReport(client, { ...payload.body, id: recordId, siteId }, options),
    applyAction: applySubmission,
    describeAction: ({ payload: { body } }) => ({
      title: `Daily report: ${formatDate(body.date, body.date)}`,
      details: joinParts(body.summary, body.notes),
    }),
    getCorrection: ({ lastError }) => ({
      label: lastError?.conflict ? 'Choose' : 'Correct',
      screen: 'DailyReport',
    }),
    getResponseWarning: (report) =>
      hasReplacedTexts(report) ? 'This daily report has another version. See Home.' : null,
  },

  'dailyReport.dismissReplacedText': {
    collection: dailyReportCollection,
    sendAction: (client, { recordId, payload }, options) =>
      dismissReplacedText(client, recordId, payload.body, options),
    applyAction: (report, { payload: { body } }) =>
      report && { ...report, replacedTexts: omitReplacedText(report, body.replacedTextId) },
    describeAction: ({ payload: { date } }) => ({
      title: `Dismiss other version of daily report: ${formatDate(date, date)}`,
    }),
  },

  'dailyReport.delete': {
    collection: dailyReportCollection,
    isObsoleteAfterDeletion: true,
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

export function buildDismissReplacedTextAction({ id, date }, replacedTextId) {
  const payload = { date, body: { replacedTextId } };
  return { type: 'dailyReport.dismissReplacedText', recordId: id, payload };
}

export function buildDeleteDailyReportAction({ id, date, guardName }) {
  return { type: 'dailyReport.delete', recordId: id, payload: { date, guardName } };
}
