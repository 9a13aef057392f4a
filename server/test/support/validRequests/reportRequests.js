import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../fixtures.js';
import { db } from '../testServer.js';
import {
  buildDatedListRequest,
  buildEmptyRequest,
  buildListRequest,
  DATE,
  DATE_RANGE,
  defineRecordRequest,
  TIMESTAMP,
} from './commonValues.js';
import { createIncident, PHOTO } from './incidentRequests.js';

function buildDailyReport({ site }) {
  return {
    id: randomUUID(),
    siteId: site.id,
    date: DATE,
    summary: 'Quiet night',
    notes: 'Gate 2 sticks',
    submittedAt: TIMESTAMP,
  };
}

function createDailyReport(staff, fields) {
  return getSuccessBody(
    staff.guard.post('/daily-reports', { ...buildDailyReport(staff), ...fields })
  );
}

/** Returns a builder that first makes `admin` an organisation admin. */
function defineOrganisationRequest(buildRequest) {
  return async ({ admin }) => {
    await db.query('UPDATE users SET is_organisation_admin = true WHERE id = $1', [admin.id]);
    return buildRequest();
  };
}

export const reportRequests = {
  listDailyReports: buildDatedListRequest,
  'listDailyReports (no siteId)': buildEmptyRequest,
  'listDailyReports (by guard)': (staff) => buildListRequest(staff, { guardId: staff.guard.id }),
  submitDailyReport: (staff) => ({ body: buildDailyReport(staff) }),
  getDailyReport: defineRecordRequest(createDailyReport),
  async dismissReplacedText(staff) {
    await createDailyReport(staff);
    const { id, replacedTexts } = await createDailyReport(staff, { summary: 'Busy night' });
    return { params: { id }, body: { replacedTextId: replacedTexts[0].id } };
  },
  deleteDailyReport: defineRecordRequest(createDailyReport),
  getDailyActivity: ({ site, guard }) => ({
    query: { siteId: site.id, date: DATE, guardId: guard.id },
  }),

  getReport: ({ site }) => ({
    query: { type: 'visit', format: 'csv', siteId: site.id, ...DATE_RANGE },
  }),
  recordRollCallExport: ({ site }) => ({
    body: { siteId: site.id, startedAt: TIMESTAMP, exportedAt: TIMESTAMP },
  }),
  getIncidentReport: defineRecordRequest(createIncident),

  getOrganisation: buildEmptyRequest,
  updateOrganisation: defineOrganisationRequest(() => ({
    body: { name: `Security ${randomUUID()}` },
  })),
  uploadOrganisationLogo: defineOrganisationRequest(() => ({ body: {}, file: PHOTO })),
  deleteOrganisationLogo: defineOrganisationRequest(buildEmptyRequest),

  listSiteStatuses: buildEmptyRequest,
  listReviewItems: (staff) =>
    buildListRequest(staff, { order: 'priority', recordType: 'incident', cause: 'high' }),
  'listReviewItems (no siteId)': buildEmptyRequest,
  listReviewCounts: ({ site }) => ({ query: { siteId: site.id } }),
  'listReviewCounts (no siteId)': buildEmptyRequest,
  async markCauseReviewed(staff) {
    const { id } = await createIncident(staff);
    return { body: { cause: 'high', ids: [id] } };
  },
  markReviewed: defineRecordRequest(createIncident, {
    body: { recordType: 'incident', causes: ['high'] },
  }),

  listAuditEntries: (staff) => buildDatedListRequest(staff, { recordType: 'visit' }),
};
