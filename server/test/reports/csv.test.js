import { expect } from 'vitest';

import { createIncident } from '../support/incidentFixtures.js';
import {
  insertNumberedVisits,
  MARCH_TIMESTAMP,
  readCsvRows,
  requestReport,
} from '../support/reportFiles.js';
import { SHAPED_NAMES, UNSHAPED_NAMES } from '../support/scriptSamples.js';
import { test } from '../support/siteTest.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';

async function exportVisitor(supervisor, visitor) {
  await createWalkIn(supervisor, { visitor, checkInAt: MARCH_TIMESTAMP });
  const [row] = await readCsvRows(supervisor);
  return row;
}

test('contains only a byte-order mark and the header for an empty range', async ({
  supervisor,
}) => {
  const { text } = await requestReport(supervisor, { type: 'visitor' });

  expect(text).toBe(
    '\uFEFFSite,Visitor,Company,Phone,Email,First visit,Last visit,Visits,Unused bookings,Timezone\r\n'
  );
});

test.for([1000, 1001])('exports %i visits in time order', async (count, { supervisor }) => {
  await insertNumberedVisits(supervisor, count);

  const rows = await readCsvRows(supervisor);

  expect(rows.map((row) => row.Host)).toEqual(
    Array.from({ length: count }, (_, index) => `Host ${index + 1}`)
  );
});

test.for(['Gate 1, north', 'He said "stop"', 'One\nTwo', 'One\rTwo', 'One\r\nTwo'])(
  '%j round-trips through a CSV parser',
  async (description, { supervisor }) => {
    await createIncident(supervisor, { description, createdAt: MARCH_TIMESTAMP });

    const rows = await readCsvRows(supervisor, { type: 'incident' });

    expect(rows).toMatchObject([{ Description: description, Status: 'Open' }]);
  }
);

test('quotes a value that contains LF without CR', async ({ supervisor }) => {
  await createIncident(supervisor, { description: 'One\nTwo', createdAt: MARCH_TIMESTAMP });

  const { text } = await requestReport(supervisor, { type: 'incident' });

  expect(text).toContain(',"One\nTwo",');
});

test.for(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'])(
  'escapes the formula prefix of the name %s',
  async (fullName, { supervisor }) => {
    const row = await exportVisitor(supervisor, buildVisitor(fullName));

    expect(row.Visitor).toBe(`'${fullName}`);
  }
);

test.for([
  ['+60 12-555 0142', "'+60 12-555 0142"],
  ['0125550142', "'0125550142"],
  ['601125550142', "'601125550142"],
  ['012-555 0142', '012-555 0142'],
])('the phone number %s is written as %s', async ([phone, expectedText], { supervisor }) => {
  const row = await exportVisitor(supervisor, { fullName: 'Jonas Berg', phone });

  expect(row.Phone).toBe(expectedText);
});

test.for(Object.entries({ ...UNSHAPED_NAMES, ...SHAPED_NAMES }))(
  'exports a name in %s unchanged',
  async ([, fullName], { supervisor }) => {
    const row = await exportVisitor(supervisor, buildVisitor(fullName));

    expect(row.Visitor).toBe(fullName);
  }
);
