import {
  canReadDailyReport,
  createDailyReportShape,
  getDailyReportKey,
} from '@gatebook/domain/dailyReports';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { addCollectionRoutes } from './collection.js';
import { parseBody, requireSiteMember } from './errors.js';

const submissionSchema = z.looseObject(createDailyReportShape(z));

function upsertReport(tables, { body, user }) {
  const { id = randomUUID(), ...fields } = parseBody(submissionSchema, body);
  const { name: siteName, timezone: siteTimezone } = tables.sites.get(fields.siteId);
  const submission = {
    notes: null,
    submittedAt: new Date().toISOString(),
    ...fields,
    siteName,
    siteTimezone,
    guardId: user.id,
    guardName: user.displayName,
  };
  const hasSameKey = (report) => getDailyReportKey(report) === getDailyReportKey(submission);
  const report = [...tables.dailyReports.values()].find(hasSameKey) ?? { id, ...submission };
  if (submission.submittedAt >= report.submittedAt) Object.assign(report, submission);
  tables.dailyReports.set(report.id, report);
  return report;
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
  addCollectionRoutes(app, '/daily-reports', tables.dailyReports, {
    canRead: (report, user) => canReadDailyReport(user, report),
  });
}
