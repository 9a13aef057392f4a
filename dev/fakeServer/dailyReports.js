import {
  canReadDailyReport,
  createDailyReportShape,
  getDailyReportKey,
  getReportEdit,
  hasSameReportText,
  pickReportText,
} from '@gatebook/domain/dailyReports';
import { clampEndTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { addCollectionRoutes } from './collection.js';
import { checkEdit, parseBody, requireSiteMember } from './errors.js';

const submissionSchema = z.looseObject(createDailyReportShape(z));

function removeReplacedText(report, replacedTextId) {
  return { replacedTexts: report.replacedTexts.filter(({ id }) => id !== replacedTextId) };
}

function buildEditChanges(report, submission) {
  return {
    ...checkEdit(report, getReportEdit(submission)),
    ...removeReplacedText(report, submission.restoredTextId),
    submittedAt: clampEndTime(report.submittedAt, submission.submittedAt),
  };
}

function getVersion(report) {
  return { ...pickReportText(report), submittedAt: report.submittedAt };
}

function buildReplacementChanges(report, submission) {
  const [older, newer] =
    submission.submittedAt < report.submittedAt ? [submission, report] : [report, submission];
  const isKept = [newer, ...report.replacedTexts].some((text) => hasSameReportText(text, older));
  const addedTexts = isKept ? [] : [{ id: randomUUID(), ...getVersion(older) }];
  return { ...getVersion(newer), replacedTexts: [...report.replacedTexts, ...addedTexts] };
}

function upsertReport(tables, { body, user }) {
  const submission = {
    submittedAt: new Date().toISOString(),
    ...parseBody(submissionSchema, body),
  };
  const { id = randomUUID(), siteId, date } = submission;
  const key = { siteId, guardId: user.id, date };
  const hasSameKey = (report) => getDailyReportKey(report) === getDailyReportKey(key);
  const report = [...tables.dailyReports.values()].find(hasSameKey);
  if (report) {
    const buildChanges = submission.expectedValues ? buildEditChanges : buildReplacementChanges;
    return Object.assign(report, buildChanges(report, submission));
  }

  const { name: siteName, timezone: siteTimezone } = tables.sites.get(siteId);
  const names = { siteName, siteTimezone, guardName: user.displayName };
  tables.dailyReports.set(id, {
    id,
    ...key,
    ...names,
    ...getVersion(submission),
    replacedTexts: [],
  });
  return tables.dailyReports.get(id);
}

function listReports(tables, { query: { siteId, guardId, from, to }, user }) {
  return [...tables.dailyReports.values()]
    .filter((report) => canReadDailyReport(user, report))
    .filter((report) => report.siteId === (siteId ?? report.siteId))
    .filter((report) => report.guardId === (guardId ?? report.guardId))
    .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date))
    .sort((first, second) => second.date.localeCompare(first.date));
}

export function addDailyReportRoutes(app, tables) {
  tables.dailyReports = new Map();

  // These two precede the collection's routes, which neither cross sites nor upsert.
  app.get('/daily-reports', (request, response) =>
    response.json({ items: listReports(tables, request), nextCursor: null })
  );
  app.post('/daily-reports', (request, response) => {
    requireSiteMember(request.user, request.body.siteId);
    response.sendRecord(201, upsertReport(tables, request));
  });
  const addAction = addCollectionRoutes(app, '/daily-reports', tables.dailyReports, {
    canRead: (report, user) => canReadDailyReport(user, report),
  });
  addAction('dismiss-replaced-text', (report, { body }) =>
    removeReplacedText(report, body.replacedTextId)
  );
}
