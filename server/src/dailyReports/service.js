import { canDeleteDailyReport, canReadDailyReport } from '@gatebook/domain/dailyReports';
import { canReadAllSites } from '@gatebook/domain/roles';
import { assessDeviceTime } from '@gatebook/domain/time';

import { lockUser } from '../accounts/userQueries.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logUserChange } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { flagRecord } from '../review/service.js';
import { requireOrderedDates, resolveDateRange } from '../sites/dateRange.js';
import { countDailyActivity } from './activityQuery.js';
import * as queries from './queries.js';

async function recordReportAudit(db, user, change) {
  await recordAudit(db, user, { recordType: 'daily_report', ...change });
  logUserChange(db, (change.oldValues ?? change.newValues).guardId);
}

function requireReadableReport(user, report) {
  if (!report || !canReadDailyReport(user, report)) throw new ApiError('not_found');
  return report;
}

function restrictToReadableReports(user, query) {
  if (canReadAllSites(user)) return query;
  if (query.guardId && query.guardId !== user.id) throw new ApiError('daily_report_not_own');
  return { ...query, guardId: user.id, allowedSiteIds: user.siteIds };
}

export async function getDailyReport(db, user, id) {
  return requireReadableReport(user, await queries.findDailyReport(db, id));
}

export async function listDailyReports(db, user, query) {
  requireOrderedDates(query);
  const rows = await queries.selectDailyReports(db, restrictToReadableReports(user, query));
  return buildPage(rows, query.limit, ({ date, id }) => ({ date, id }));
}

/** Returns the ID of the user's report for the site and date, or `requestedId` if there is none. */
export async function resolveDailyReportId(db, user, requestedId, { siteId, date }) {
  await lockUser(db, user.id);
  const report = await queries.lockDailyReportByKey(db, { guardId: user.id, siteId, date });
  return report?.id ?? requestedId;
}

async function saveSubmission(db, user, id, submission) {
  const { siteId, date, summary, notes = null, submittedAt } = submission;
  const content = { summary, notes, submittedAt };
  const report = await queries.lockDailyReportByKey(db, { guardId: user.id, siteId, date });
  if (!report) {
    const newReport = { id, siteId, guardId: user.id, date, ...content };
    await queries.insertDailyReport(db, newReport);
    await recordReportAudit(db, user, { action: 'create', newValues: newReport });
    return;
  }

  // A device that was offline must not undo an edit made later on another device. A stored time in
  // the future comes from a wrong clock, and would outdate every edit until then.
  const isOutdated = submittedAt < report.submittedAt && report.submittedAt <= new Date();
  if (!isOutdated) await queries.updateDailyReportRow(db, report.id, content);
  await recordReportAudit(db, user, {
    action: isOutdated ? 'submit_outdated' : 'update',
    oldValues: report,
    newValues: content,
  });
}

export async function submitDailyReport(db, user, id, submission) {
  const submissionTime = assessDeviceTime(submission.submittedAt);
  await saveSubmission(db, user, id, { ...submission, submittedAt: submissionTime.at });
  await flagRecord(db, user, 'daily_report', id, submissionTime);
}

export async function deleteDailyReport(db, user, id) {
  const report = requireReadableReport(user, await queries.lockDailyReport(db, id));
  if (!canDeleteDailyReport(user, report)) throw new ApiError('site_not_allowed');
  await queries.deleteDailyReportRow(db, id);
  await recordReportAudit(db, user, { action: 'delete', oldValues: report });
}

export async function getDailyActivity(db, user, { siteId, date, guardId = user.id }) {
  if (!canReadDailyReport(user, { siteId, guardId })) throw new ApiError('daily_report_not_own');
  const interval = await resolveDateRange(db, { siteId, from: date, to: date });
  return countDailyActivity(db, { siteId, guardId, ...interval });
}
