import { DateTime } from 'luxon';
import { expect } from 'vitest';

import { postAlertStep, raiseSos } from '../support/alertFixtures.js';
import { reportDevice } from '../support/deviceFixtures.js';
import { createUser, getSuccessBody } from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import { createPatrolSchedule, test } from '../support/patrolFixtures.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { buildVisitor, createBooking, createWalkIn } from '../support/visitFixtures.js';

async function listStatuses(user) {
  const { items } = await getSuccessBody(user.get('/site-statuses'));
  return items;
}

/** Creates an hourly schedule whose last due time was `minuteCount` minutes ago. */
function createRunningSchedule({ site, supervisor, route }, minuteCount) {
  const lastDueAt = DateTime.now().setZone(site.timezone).minus({ minutes: minuteCount });
  const time = lastDueAt.toFormat('HH:mm');
  const fields = { startTime: time, endTime: time, validFrom: addMinutesToNow(-2000) };
  return createPatrolSchedule(supervisor, route, fields);
}

test('returns zero counts for an empty site', async ({ site, supervisor }) => {
  expect(await listStatuses(supervisor)).toEqual([
    {
      id: site.id,
      name: site.name,
      urgentAlert: null,
      presentCount: 0,
      requiredCount: 0,
      onSiteVisitCount: 0,
      recentPatrolStatuses: [],
      reviewItemCount: 0,
      criticalItemCount: 0,
      lastContactAt: null,
    },
  ]);
});

test('counts the guards present and required', async ({ guard, supervisor }) => {
  await createStaffingRule(supervisor, { guardCount: 3 });
  await createTimeEntry(guard, 'in');

  expect(await listStatuses(supervisor)).toMatchObject([{ presentCount: 1, requiredCount: 3 }]);
});

test('counts only the visits that are on site', async ({ guard, supervisor }) => {
  await createWalkIn(guard, { visitor: buildVisitor('Grace Okafor') });
  await createBooking(guard);

  expect(await listStatuses(supervisor)).toMatchObject([{ onSiteVisitCount: 1 }]);
});

test('counts the review items, and the critical ones among them', async ({ supervisor }) => {
  await createIncident(supervisor, { severity: 'critical' });
  await createIncident(supervisor, { severity: 'high' });
  await createIncident(supervisor, { severity: 'high' });

  expect(await listStatuses(supervisor)).toMatchObject([
    { reviewItemCount: 3, criticalItemCount: 1 },
  ]);
});

test.for([
  [5, 'due'],
  [20, 'overdue'],
])(
  'lists 12 hours of scheduled patrols, and one due %i minutes ago as %s',
  async ([minuteCount, expectedStatus], { site, supervisor, route }) => {
    await createRunningSchedule({ site, supervisor, route }, minuteCount);

    const [{ recentPatrolStatuses }] = await listStatuses(supervisor);

    expect(recentPatrolStatuses).toEqual([...Array(11).fill('missed'), expectedStatus]);
  }
);

test("prefers a guard's device to a supervisor's later contact", async ({ guard, supervisor }) => {
  const lastContactAt = '2026-03-01T10:00:00.000Z';
  const { id } = await reportDevice(guard);
  await db.query(`UPDATE device_sites SET last_contact_at = $2 WHERE device_id = $1`, [
    id,
    lastContactAt,
  ]);
  await reportDevice(supervisor);

  expect(await listStatuses(supervisor)).toMatchObject([{ lastContactAt }]);
});

test('returns the most urgent open alert', async ({ guard, supervisor }) => {
  const { id } = await raiseSos(guard);
  await createIncident(guard, { severity: 'critical' });

  expect(await listStatuses(supervisor)).toMatchObject([{ urgentAlert: { id, type: 'sos' } }]);
});

test('omits a resolved alert', async ({ guard, supervisor }) => {
  await postAlertStep(supervisor, await raiseSos(guard), 'resolve');

  expect(await listStatuses(supervisor)).toMatchObject([{ urgentAlert: null }]);
});

test.for([0, 1])(
  'returns the understaffed site first when it has index %i',
  async (index, { site, otherSite }) => {
    const sites = [site, otherSite];
    const supervisor = await createUser('supervisor', sites);
    await createStaffingRule(supervisor, { siteId: sites[index].id });

    expect(await listStatuses(supervisor)).toMatchObject([
      { id: sites[index].id, requiredCount: 1 },
      { requiredCount: 0 },
    ]);
  }
);
