import { expect } from 'vitest';

import { addIncidentPhoto, closeIncident, createIncident } from '../support/incidentFixtures.js';
import { MARCH_TIMESTAMP, readCsvRows, readPdfText } from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';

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
