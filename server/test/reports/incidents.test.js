import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { addIncidentPhoto, closeIncident, createIncident } from '../support/incidentFixtures.js';
import {
  countImages,
  extractPageTexts,
  insertIncidents,
  MARCH_TIMESTAMP,
  readCsvRows,
  readPdfText,
  readWorkbookRows,
  requestReport,
} from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

async function downloadIncidentPdf(user, { id }) {
  const { body } = await user.get(`/incidents/${id}/report`).buffer().expect(200);
  return body;
}

test('the incident CSV has labels and names instead of enum values and IDs', async ({
  guard,
  supervisor,
}) => {
  const incident = await createIncident(guard, { createdAt: MARCH_TIMESTAMP });
  await addIncidentPhoto(guard, incident);
  await closeIncident(supervisor, incident, '2026-03-03T10:15:00+08:00');

  expect(await readCsvRows(supervisor, { type: 'incident' })).toEqual([
    {
      Site: 'Harbour Tower',
      Reported: '2026-03-02 09:00',
      'Reported by': 'Amir Rahman',
      Severity: 'High',
      Category: 'Security',
      Location: 'Loading dock',
      Description: 'Padlock cut',
      Status: 'Closed',
      Closed: '2026-03-03 10:15',
      'Closed by': 'Test supervisor',
      Photos: '1',
      Timezone: 'Asia/Kuala_Lumpur',
      Reference: "'0001",
      Happened: '2026-03-02 09:00',
      'Closing note': '',
      Comments: '',
    },
  ]);
});

test('the incident PDF has the totals', async ({ guard, supervisor }) => {
  await createIncident(guard, { createdAt: MARCH_TIMESTAMP });

  const text = await readPdfText(supervisor, { type: 'incident' });

  expect(text).toContain('1 Incidents 1 Still open 0 Critical severity 1 High severity');
});

test('the incident PDF has a row for each incident', async ({ guard, supervisor }) => {
  await createIncident(guard, { createdAt: MARCH_TIMESTAMP });

  const text = await readPdfText(supervisor, { type: 'incident' });

  expect(text).toContain(
    '2026-03-02 09:00 Amir Rahman High Security Loading dock Padlock cut Open'
  );
});

test('the incident PDF pads the reference number', async ({ guard, supervisor }) => {
  await createIncident(guard, { createdAt: MARCH_TIMESTAMP });

  expect(await readPdfText(supervisor, { type: 'incident' })).toContain(' 0001 2026-03-02 09:00');
});

test.for([
  [87, '0087'],
  [12_345, '12345'],
])(
  'the incident workbook has the reference number %i as the text %s',
  async ([referenceNumber, expectedText], { guard, supervisor }) => {
    const { id } = await createIncident(guard, { createdAt: MARCH_TIMESTAMP });
    await db.query('UPDATE incidents SET reference_number = $2 WHERE id = $1', [
      id,
      referenceNumber,
    ]);

    const [row] = await readWorkbookRows(supervisor, { type: 'incident' });

    expect(row.Reference).toBe(expectedText);
  }
);

test("the incident workbook truncates comments to Excel's cell limit, with a note", async ({
  supervisor,
}) => {
  const { id } = await createIncident(supervisor, { createdAt: MARCH_TIMESTAMP });
  for (const text of Array(4).fill('Gate open '.repeat(900))) {
    await getSuccessBody(supervisor.post(`/incidents/${id}/comments`, { text }));
  }

  const [row] = await readWorkbookRows(supervisor, { type: 'incident' });

  expect(row.Comments).toHaveLength(32_767);
  expect(row.Comments).toMatch(/The CSV of this report has the rest\.$/);
});

test.for(['pdf', 'xlsx'])(
  'returns 422 for a %s with over 8 MB of text',
  async (format, { supervisor }) => {
    await insertIncidents(supervisor, 801, 'Gate open '.repeat(1000));

    const response = await requestReport(supervisor, { type: 'incident', format });

    expect(response).toMatchObject({ status: 422, body: { code: `${format}_too_large` } });
  }
);

test("one incident's PDF has its timeline in time order", async ({ guard, supervisor }) => {
  const { id } = await createIncident(guard, { createdAt: MARCH_TIMESTAMP });
  const comment = { text: 'Police called', createdAt: '2026-03-02T09:30:00+08:00' };
  await getSuccessBody(guard.post(`/incidents/${id}/comments`, comment));
  const closure = {
    status: 'closed',
    closedAt: '2026-03-03T10:15:00+08:00',
    closingNote: 'New lock',
  };
  await getSuccessBody(supervisor.patch(`/incidents/${id}`, closure));

  const [text] = await extractPageTexts(await downloadIncidentPdf(guard, { id }));

  expect(text).toMatch(/^Incident 0001 Harbour Tower .+ Padlock cut/);
  expect(text).toContain(
    '09:00 Amir Rahman Reported 2 Mar 2026, 09:30 Amir Rahman Police called ' +
      '3 Mar 2026, 10:15 Test supervisor Closed: New lock'
  );
});

test("one incident's PDF has its photos", async ({ guard }) => {
  const incident = await createIncident(guard);
  await addIncidentPhoto(guard, incident);
  await addIncidentPhoto(guard, incident);

  expect(countImages(await downloadIncidentPdf(guard, incident))).toBe(2);
});

test("audits the export of one incident's PDF", async ({ site, guard, supervisor }) => {
  await downloadIncidentPdf(guard, await createIncident(guard));

  const { items } = await getSuccessBody(supervisor.get('/audit-entries', { siteId: site.id }));

  expect(items[0]).toMatchObject({
    actorId: guard.id,
    action: 'export',
    newValues: { type: 'incident', referenceNumber: 1 },
  });
});
