import { expect } from 'vitest';

import { renewAlert } from '../../src/alerts/service.js';
import { runWriteTransaction } from '../../src/changeLog/writeTransaction.js';
import { raiseSos } from '../support/alertFixtures.js';
import { createSite, createUser, getSuccessBody } from '../support/fixtures.js';
import { addIncidentPhoto, createIncident } from '../support/incidentFixtures.js';
import {
  createPatrolSchedule,
  postPatrolEnd,
  scanCheckpoints,
  test,
} from '../support/patrolFixtures.js';
import {
  countImages,
  downloadPdf,
  insertIncidents,
  MARCH_TIMESTAMP,
  readPdfText,
  requestReport,
} from '../support/reportFiles.js';
import {
  buildPerson,
  createRollCall,
  finishRollCall,
  postPeople,
} from '../support/rollCallFixtures.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { db } from '../support/testServer.js';
import { createShift } from '../support/timeEntryFixtures.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';

const QUERY = { type: 'site_summary', format: 'pdf', to: '2026-03-02' };
const FUTURE_RANGE = { from: '2999-01-01', to: '2999-01-02' };
// Three patrols a day, from 18:00.
const SCHEDULE = { startTime: '18:00', endTime: '20:30', validFrom: '2026-01-01T00:00:00Z' };

function readSummary(supervisor, fields) {
  return readPdfText(supervisor, { ...QUERY, ...fields });
}

/** Requires one guard during `window`. */
async function createPastRule(supervisor, window = { startTime: '09:00', endTime: '17:00' }) {
  const { id } = await createStaffingRule(supervisor, window);
  await db.query(`UPDATE staffing_rules SET valid_from = '2026-01-01' WHERE id = $1`, [id]);
}

async function createAcknowledgedAlert(guard, supervisor, responseSeconds) {
  const { id } = await raiseSos(guard, { raisedAt: MARCH_TIMESTAMP });
  await db.query(
    `UPDATE alerts SET acknowledged_at = raised_at + $2 * interval '1 second', acknowledged_by = $3
     WHERE id = $1`,
    [id, responseSeconds, supervisor.id]
  );
  return id;
}

test('renders the empty state of each section for a site without records', async ({
  supervisor,
}) => {
  expect(await readSummary(supervisor)).toMatch(
    /^Site summary Harbour Tower .+ no patrol schedule .+ no required hours .+ No alerts .+ No evacuations .+ No incidents/
  );
});

test("prints the supervisor's comment", async ({ supervisor }) => {
  const text = await readSummary(supervisor, { comment: 'A quiet month.' });

  expect(text).toContain("Supervisor's comment A quiet month.");
});

test('counts completed against due patrols by day', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await scanCheckpoints(guard, session, checkpoints, '10:10');
  await getSuccessBody(postPatrolEnd(guard, session, '10:20'));

  const text = await readSummary(supervisor);

  expect(text).toContain('Sun 1 Mar 3 1 2 0.0 0 Mon 2 Mar 3 0 3 0.0 0 Total 6 1 5');
});

test('counts a fully scanned session without an end as completed', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await scanCheckpoints(guard, session, checkpoints, '10:10');

  expect(await readSummary(supervisor)).toContain('Rounds done: 1 of 6 due');
});

test('counts a partly scanned session past its deadline as incomplete', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await scanCheckpoints(guard, session, [checkpoints[0]], '10:10');

  expect(await readSummary(supervisor)).toContain('0 of 6 due, 0 of them late. Incomplete: 1.');
});

test('splits an overnight shift at midnight, across a clock change', async () => {
  const site = await createSite({ timezone: 'Europe/Berlin' });
  const supervisor = await createUser('supervisor', [site]);
  await createPastRule(supervisor, { startTime: '22:00', endTime: '06:00' });
  await createShift(supervisor, '2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00');

  const text = await readSummary(supervisor, { from: '2026-03-28', to: '2026-03-29' });

  expect(text).toContain('Sat 28 Mar 8.0 2.0 2.0 0 Sun 29 Mar 7.0 5.0 5.0 0 Total 15.0 7.0 7.0');
});

test('states that a shift over its maximum is not counted', async ({ guard, supervisor }) => {
  await createPastRule(supervisor);
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-03T07:13:00+08:00');

  expect(await readSummary(supervisor)).toContain(
    'Hours on duty in all: 0.0. Shifts left out until their hours are confirmed: 1.'
  );
});

test('states that a period is not over', async ({ supervisor }) => {
  expect(await readSummary(supervisor, FUTURE_RANGE)).toContain('This period is not over.');
});

test('has no row for a future date', async ({ supervisor, route }) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);

  expect(await readSummary(supervisor, FUTURE_RANGE)).toContain('Visits Total');
});

test('does not count surplus guards as covered hours', async ({
  guard,
  otherGuard,
  supervisor,
}) => {
  await createPastRule(supervisor);
  await createShift(guard, MARCH_TIMESTAMP, '2026-03-02T15:00:00+08:00');
  await createShift(otherGuard, MARCH_TIMESTAMP, '2026-03-02T13:00:00+08:00');

  expect(await readSummary(supervisor)).toContain(
    'Hours covered: 6.0 of 16.0 required. Hours on duty in all: 10.0.'
  );
});

test('requires no hours in the future', async ({ supervisor }) => {
  await createPastRule(supervisor);

  expect(await readSummary(supervisor, FUTURE_RANGE)).toContain('no required hours');
});

test('has the median and longest response to alerts', async ({ guard, otherGuard, supervisor }) => {
  await createAcknowledgedAlert(guard, supervisor, 20);
  await createAcknowledgedAlert(otherGuard, supervisor, 90);

  expect(await readSummary(supervisor)).toContain('SOS 2 2 55 s 1 min 30 s');
});

test('keeps the first response time of a renewed alert', async ({ guard, supervisor }) => {
  const id = await createAcknowledgedAlert(guard, supervisor, 20);
  await runWriteTransaction(db, (transaction) => renewAlert(transaction, supervisor, id));

  expect(await readSummary(supervisor)).toContain('SOS 1 1 20 s 20 s');
});

test('counts the people of an evacuation without naming them', async ({ guard, supervisor }) => {
  const rollCall = await createRollCall(guard, { startedAt: MARCH_TIMESTAMP });
  const people = [buildPerson({ safeAt: '2026-03-02T09:05:00+08:00' }), buildPerson()];
  await getSuccessBody(postPeople(guard, rollCall, people));
  await finishRollCall(guard, rollCall, { finishedAt: '2026-03-02T09:12:00+08:00' });

  const text = await readSummary(supervisor);

  expect(text).toContain('Not marked 2 Mar 2026, 09:00 12 min 0 s 2 1 1');
  expect(text).not.toMatch(/Jonas|Amir/);
});

test('totals the visits and parking fees', async ({ guard, supervisor, site }) => {
  const rule = { vehicleType: 'car', graceMinutes: 0, ratePerHourMinor: 250, currency: 'MYR' };
  await getSuccessBody(supervisor.post('/parking-rules', { ...rule, siteId: site.id }));
  const vehicle = { plate: 'WXY 1234', type: 'car' };
  const { id } = await createWalkIn(guard, { vehicle, checkInAt: MARCH_TIMESTAMP });
  const checkOutAt = '2026-03-02T11:00:00+08:00';
  await getSuccessBody(guard.post(`/visits/${id}/check-out`, { checkOutAt }));

  expect(await readSummary(supervisor)).toContain(
    'With a vehicle 1 1 0 1 Parking Currency Charged visits Fees charged MYR 1 5.00'
  );
});

test("includes an incident's photos", async ({ guard, supervisor }) => {
  const incident = await createIncident(guard, { createdAt: MARCH_TIMESTAMP });
  await addIncidentPhoto(guard, incident);
  await addIncidentPhoto(guard, incident);

  expect(countImages(await downloadPdf(supervisor, QUERY))).toBe(2);
});

test.for([
  ['the surname of a visitor of that day', MARCH_TIMESTAMP, 'Mr Berg fell'],
  ['the full name of an earlier visitor', '2025-06-01T09:00:00Z', 'Mr jonas berg fell'],
])('redacts %s', async ([, checkInAt, description], { guard, supervisor }) => {
  await createWalkIn(guard, { visitor: buildVisitor('Jonas Berg'), checkInAt });
  await createIncident(guard, { description, createdAt: MARCH_TIMESTAMP });

  expect(await readSummary(supervisor)).toContain('Mr [visitor] fell');
});

test('redacts a name on the watchlist', async ({ site, guard, supervisor }) => {
  const entry = { siteId: site.id, fullName: 'Viktor Hale', reason: 'Theft' };
  await getSuccessBody(supervisor.post('/watchlist-entries', entry));
  const description = 'Viktor Hale came. Hale left.';
  await createIncident(guard, { description, createdAt: MARCH_TIMESTAMP });

  expect(await readSummary(supervisor)).toContain('[visitor] came. [visitor] left.');
});

test('returns 422 with the limit for 1,001 incidents', async ({ supervisor }) => {
  await insertIncidents(supervisor, 1001, 'Gate open');

  expect(await requestReport(supervisor, { ...QUERY, to: '2026-03-31' })).toMatchObject({
    status: 422,
    body: { message: 'A site summary holds at most 1,000 incidents. Choose fewer days.' },
  });
});
