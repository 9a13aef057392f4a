import {
  canDeleteDailyReport,
  canEditDailyReport,
  canReadDailyReport,
  getReportEdit,
  hasSameReportText,
  pickReportText,
} from '@gatebook/domain/dailyReports';
import { canReadAllSites } from '@gatebook/domain/roles';
import { assessDeviceTime } from '@gatebook/domain/time';

import { lockUser } from '../accounts/userQueries.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logUserChange } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { flagRecord } from '../review/service.js';
import {
  getOverallRange,
  loadSiteRanges,
  requireOrderedDates,
  resolveDateRange,
} from '../sites/dateRange.js';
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

/** The overall range bounds the index scan, and `rangesBySiteId` then selects each site's dates. */
async function resolvePreset(db, query) {
  const sites = await loadSiteRanges(db, query);
  const rangesBySiteId = Object.fromEntries(
    sites.map(({ id, from, to }) => [id, `[${from},${to}]`])
  );
  return { ...query, ...getOverallRange(sites), rangesBySiteId };
}

export async function listDailyReports(db, user, query) {
  requireOrderedDates(query);
  const filter = query.preset ? await resolvePreset(db, query) : query;
  const rows = await queries.selectDailyReports(db, restrictToReadableReports(user, filter));
  return buildPage(rows, query.limit, ({ date, id }) => ({ date, id }));
}

/** Returns the ID of the user's report for the site and date, or `requestedId` if there is none. */
export async function resolveDailyReportId(db, user, requestedId, { siteId, date }) {
  await lockUser(db, user.id);
  const report = await queries.lockDailyReportByKey(db, { guardId: user.id, siteId, date });
  return report?.id ?? requestedId;
}

/** A stored time in the future comes from a wrong clock, and would outdate every submission. */
function isOutdatedSubmission(report, { submittedAt }) {
  return submittedAt < report.submittedAt && report.submittedAt <= new Date();
}

/** For an author who had loaded `report`. */
async function editReport(db, user, report, submission) {
  const changes = await checkEdit(db, report, getReportEdit(submission));
  if (!isOutdatedSubmission(report, submission)) changes.submittedAt = submission.submittedAt;
  await queries.updateDailyReportRow(db, report.id, { ...report, ...changes });
  if (submission.restoredTextId) {
    await queries.deleteReplacedText(db, report.id, submission.restoredTextId);
  }
  await recordReportAudit(db, user, { action: 'update', oldValues: report, newValues: changes });
}

/** For an author who had not loaded `report`. The later text wins, and the other one is kept. */
async function replaceReport(db, user, report, content) {
  const isOutdated = isOutdatedSubmission(report, content);
  const [currentText, replacedText] = isOutdated ? [report, content] : [content, report];
  const isKept = [currentText, ...report.replacedTexts].some((text) =>
    hasSameReportText(text, replacedText)
  );
  if (!isKept) await queries.insertReplacedText(db, report.id, replacedText);
  if (!isOutdated) await queries.updateDailyReportRow(db, report.id, content);
  await recordReportAudit(db, user, {
    action: isOutdated ? 'submit_outdated' : 'update',
    oldValues: report,
    newValues: isOutdated && isKept ? { submittedAt: content.submittedAt } : content,
  });
}

async function saveSubmission(db, user, id, submission) {
  const { siteId, date, submittedAt } = submission;
  const content = { ...pickReportText(submission), submittedAt };
  const report = await queries.lockDailyReportByKey(db, { guardId: user.id, siteId, date });
  if (!report) {
    const newReport = { id, siteId, guardId: user.id, date, ...content };
    await queries.insertDailyReport(db, newReport);
    await recordReportAudit(db, user, { action: 'create', newValues: newReport });
  } else if (submission.expectedValues) {
    await editReport(db, user, report, submission);
  } else {
    await replaceReport(db, user, report, content);
  }
}

export async function submitDailyReport(db, user, id, submission) {
  const submissionTime = assessDeviceTime(submission.submittedAt);
  await saveSubmission(db, user, id, { ...submission, submittedAt: submissionTime.at });
  await flagRecord(db, user, 'daily_report', id, submissionTime);
}

/** Does nothing for a text that has already been restored or dismissed. */
export async function dismissReplacedText(db, user, id, { replacedTextId }) {
  const report = requireReadableReport(user, await queries.lockDailyReport(db, id));
  if (!canEditDailyReport(user, report)) {
    throw new ApiError('role_not_allowed', {
      message: 'Only its author can change a daily report',
    });
  }
  const replacedText = report.replacedTexts.find((text) => text.id === replacedTextId);
  if (!replacedText) return;
  await queries.deleteReplacedText(db, id, replacedTextId);
  await recordReportAudit(db, user, {
    action: 'dismiss_replaced_text',
    oldValues: { id, siteId: report.siteId, guardId: user.id, ...pickReportText(replacedText) },
  });
}

export async function deleteDailyReport(db, user, id) {
  const { replacedTexts, ...report } = requireReadableReport(
    user,
    await queries.lockDailyReport(db, id)
  );
  if (!canDeleteDailyReport(user, report)) throw new ApiError('site_not_allowed');
  await queries.deleteDailyReportRow(db, id);
  await recordReportAudit(db, user, { action: 'delete', oldValues: report });
}

export async function getDailyActivity(db, user, { siteId, date, guardId = user.id }) {
  if (!canReadDailyReport(user, { siteId, guardId })) throw new ApiError('daily_report_not_own');
  const interval = await resolveDateRange(db, { siteId, from: date, to: date });
  return countDailyActivity(db, { siteId, guardId, ...interval });
}
