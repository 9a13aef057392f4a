import { describe, expect } from 'vitest';

import { listSummaries, postReport, submitReport } from '../support/dailyReportFixtures.js';
import { getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';

const MORNING = { summary: 'Morning', notes: 'Gate 2', submittedAt: '2026-03-02T09:00:00.000Z' };
const EVENING = { summary: 'Evening', notes: null, submittedAt: '2026-03-02T18:00:00.000Z' };
const NIGHT = { summary: 'Night', notes: null, submittedAt: '2026-03-02T23:00:00.000Z' };

/** Returns the report after the last of `submissions`. */
async function submitInOrder(user, submissions) {
  let report;
  for (const submission of submissions) report = await submitReport(user, submission);
  return report;
}

describe('a submission without expectedValues', () => {
  test.for([
    ['keeps the text that it replaces', [MORNING, EVENING], [MORNING]],
    ['is kept when the stored text is later', [EVENING, MORNING], [MORNING]],
    ['keeps the earlier replaced texts', [MORNING, EVENING, NIGHT], [MORNING, EVENING]],
    ['keeps nothing when the texts are equal', [MORNING, MORNING], []],
    ['keeps a repeated text once', [EVENING, MORNING, MORNING], [MORNING]],
  ])('%s', async ([, submissions, expectedTexts], { guard }) => {
    const report = await submitInOrder(guard, submissions);

    expect(report.replacedTexts).toMatchObject(expectedTexts);
  });
});

describe('a submission with expectedValues', () => {
  test('is applied although the stored submittedAt is later', async ({ guard }) => {
    const edit = { ...MORNING, expectedValues: { notes: null } };

    const report = await submitInOrder(guard, [EVENING, edit]);

    expect(report).toMatchObject({ ...EVENING, notes: 'Gate 2', replacedTexts: [] });
  });

  test('returns 409 when a listed text has a third value', async ({ guard }) => {
    await submitReport(guard, EVENING);

    const response = await postReport(guard, { ...NIGHT, expectedValues: { summary: 'Morning' } });

    expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  });

  test('creates a missing report with both texts', async ({ guard }) => {
    const report = await submitReport(guard, { ...MORNING, expectedValues: { notes: null } });

    expect(report).toMatchObject(MORNING);
  });

  test('removes only the replaced text that it restores', async ({ guard }) => {
    const { replacedTexts } = await submitInOrder(guard, [MORNING, EVENING, NIGHT]);

    const report = await submitReport(guard, {
      summary: 'Evening',
      expectedValues: { summary: 'Night' },
      restoredTextId: replacedTexts[1].id,
    });

    expect(report).toMatchObject({ summary: 'Evening', replacedTexts: [MORNING] });
  });
});

test('includesReplaced adds only the reports that have a replaced text', async ({ guard }) => {
  await submitInOrder(guard, [
    MORNING,
    EVENING,
    { date: '2026-03-03' },
    { ...NIGHT, date: '2026-03-04' },
  ]);

  const summaries = await listSummaries(guard, { from: '2026-03-04', includesReplaced: true });

  expect(summaries).toEqual(['Night', 'Evening']);
});

test('a repeated dismissal writes the text to the audit log once', async ({ guard }) => {
  const { id, replacedTexts } = await submitInOrder(guard, [MORNING, EVENING]);
  const dismissText = () =>
    guard.post(`/daily-reports/${id}/dismiss-replaced-text`, {
      replacedTextId: replacedTexts[0].id,
    });

  await getSuccessBody(dismissText());
  await getSuccessBody(dismissText());

  expect((await selectAuditEntries(id)).slice(2)).toMatchObject([
    { action: 'dismiss_replaced_text', oldValues: { summary: 'Morning' } },
  ]);
});
