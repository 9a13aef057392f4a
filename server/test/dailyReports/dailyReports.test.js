import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { listSummaries, postReport, submitReport } from '../support/dailyReportFixtures.js';
import {
  countSiteRows,
  createUser,
  getSuccessBody,
  selectAuditEntries,
} from '../support/fixtures.js';
import { test } from '../support/siteTest.js';

describe('POST /daily-reports', () => {
  test('creates a report with the client-generated ID', async ({ guard }) => {
    const id = randomUUID();

    const response = await postReport(guard, { id, notes: ' ' });

    expect(response).toMatchObject({
      status: 201,
      body: {
        id,
        guardName: 'Amir Rahman',
        date: '2026-03-02',
        summary: 'Quiet shift',
        notes: null,
      },
    });
  });

  test('updates the existing report of that date and keeps its ID', async ({ guard }) => {
    const { id } = await submitReport(guard, { notes: 'Barrier sticks' });

    const report = await submitReport(guard, { id: randomUUID(), summary: 'Busy shift' });

    expect(report).toMatchObject({ id, summary: 'Busy shift', notes: null });
  });

  test('creates one report for concurrent submissions', async ({ guard, site }) => {
    await Promise.all(Array.from({ length: 8 }, () => submitReport(guard, { id: randomUUID() })));

    expect(await countSiteRows('daily_reports', site)).toBe(1);
  });

  test('creates one report per guard and date', async ({ guard, supervisor, site }) => {
    await submitReport(guard);
    await submitReport(guard, { date: '2026-03-03' });
    await submitReport(supervisor);

    expect(await countSiteRows('daily_reports', site)).toBe(3);
  });

  test("returns the report's current state to a retry", async ({ guard }) => {
    const { id } = await submitReport(guard);
    const fields = { id: randomUUID(), summary: 'Second' };
    await postReport(guard, fields).set('Idempotency-Key', 'key');
    await submitReport(guard, { summary: 'Third' });

    const response = await postReport(guard, fields).set('Idempotency-Key', 'key');

    expect(response.body).toMatchObject({ id, summary: 'Third' });
  });

  test('does not overwrite a report that has a later submittedAt', async ({ guard }) => {
    await submitReport(guard, { summary: 'Newer', submittedAt: '2026-03-02T10:00:00Z' });

    const report = await submitReport(guard, {
      summary: 'Older',
      submittedAt: '2026-03-02T09:00:00Z',
    });

    expect(report.summary).toBe('Newer');
  });

  test('updates a report whose submittedAt was in the future', async ({ guard }) => {
    await submitReport(guard, { summary: 'Wrong clock', submittedAt: '2999-01-01T00:00:00Z' });

    const report = await submitReport(guard, { summary: 'Edited', submittedAt: new Date() });

    expect(report.summary).toBe('Edited');
  });

  test('writes the summary of every submission to the audit log', async ({ guard }) => {
    const { id } = await submitReport(guard, { summary: 'First' });
    await submitReport(guard, { summary: 'Second' });
    await submitReport(guard, { summary: 'Older', submittedAt: '2020-01-01T00:00:00Z' });

    expect(await selectAuditEntries(id)).toMatchObject([
      { action: 'create', newValues: { summary: 'First' } },
      { action: 'update', newValues: { summary: 'Second' } },
      { action: 'submit_outdated', newValues: { summary: 'Older' } },
    ]);
  });

  test("returns 409 for the ID of another user's report", async ({ guard, supervisor }) => {
    const { id } = await submitReport(supervisor);

    const response = await postReport(guard, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
  });

  test.for([
    ['a blank summary', { summary: ' ' }, 'summary'],
    ['a summary of 10,001 characters', { summary: 'a'.repeat(10_001) }, 'summary'],
    ['notes of 10,001 characters', { notes: 'a'.repeat(10_001) }, 'notes'],
    ['30 February', { date: '2026-02-30' }, 'date'],
  ])('returns 400 for %s', async ([, fields, expectedField], { guard }) => {
    const response = await postReport(guard, fields);

    expect(response).toMatchObject({ status: 400, body: { field: expectedField } });
  });

  test("returns 403 for a supervisor's report at another site", async ({
    supervisor,
    otherSite,
  }) => {
    const response = await postReport(supervisor, { siteId: otherSite.id });

    expect(response.status).toBe(403);
  });
});

describe('GET /daily-reports', () => {
  test("returns only a guard's own reports", async ({ guard, supervisor }) => {
    await submitReport(guard, { summary: 'Own' });
    await submitReport(supervisor);

    expect(await listSummaries(guard)).toEqual(['Own']);
  });

  test('returns 403 when a guard filters by another guardId', async ({ guard, supervisor }) => {
    const response = await guard.get('/daily-reports', { guardId: supervisor.id });

    expect(response.status).toBe(403);
  });

  test("returns 404 to a guard for another user's report", async ({ guard, supervisor }) => {
    const { id } = await submitReport(supervisor);

    const response = await guard.get(`/daily-reports/${id}`);

    expect(response.status).toBe(404);
  });

  test('returns the reports of every site to a supervisor', async ({
    guard,
    supervisor,
    otherSiteAdmin,
  }) => {
    await submitReport(guard, { date: '2025-01-01', summary: 'Harbour Tower' });
    await submitReport(otherSiteAdmin, { date: '2025-01-02', summary: 'North Depot' });

    const summaries = await listSummaries(supervisor, { from: '2025-01-01', to: '2025-01-02' });

    expect(summaries).toEqual(['North Depot', 'Harbour Tower']);
  });

  test("accepts a siteId outside the supervisor's siteIds", async ({
    guard,
    supervisor,
    otherSite,
    otherSiteAdmin,
  }) => {
    await submitReport(guard);
    await submitReport(otherSiteAdmin, { summary: 'North Depot' });

    expect(await listSummaries(supervisor, { siteId: otherSite.id })).toEqual(['North Depot']);
  });

  test('returns no items to a supervisor with empty siteIds', async ({ guard }) => {
    await submitReport(guard);

    expect(await listSummaries(await createUser('supervisor', []))).toEqual([]);
  });

  test('returns the next page for nextCursor', async ({ guard }) => {
    await submitReport(guard, { date: '2026-03-01', summary: 'Older' });
    await submitReport(guard, { date: '2026-03-02', summary: 'Newer' });

    const { nextCursor } = await getSuccessBody(guard.get('/daily-reports', { limit: 1 }));

    expect(await listSummaries(guard, { cursor: nextCursor })).toEqual(['Older']);
  });

  test('returns 400 when the end date is before the start date', async ({ guard }) => {
    const response = await guard.get('/daily-reports', { from: '2026-03-02', to: '2026-03-01' });

    expect(response).toMatchObject({ status: 400, body: { field: 'to' } });
  });
});

describe('deletion', () => {
  test('deletes a report for its author', async ({ guard, site }) => {
    const { id } = await submitReport(guard);

    await guard.delete(`/daily-reports/${id}`);

    expect(await countSiteRows('daily_reports', site)).toBe(0);
  });

  test.for([
    [204, 'supervisor', 'site'],
    [403, 'supervisor', 'otherSite'],
    [404, 'guard', 'site'],
  ])(
    'returns %i for another %s of %s',
    async ([expectedStatus, role, siteKey], { guard, site, otherSite }) => {
      const { id } = await submitReport(guard);
      const user = await createUser(role, [{ site, otherSite }[siteKey]]);

      const response = await user.delete(`/daily-reports/${id}`);

      expect(response.status).toBe(expectedStatus);
    }
  );

  test('returns site_has_records for a site that has a report', async ({ admin, site }) => {
    await submitReport(admin);

    const response = await admin.delete(`/sites/${site.id}`);

    expect(response.body.code).toBe('site_has_records');
  });
});
