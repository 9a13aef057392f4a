import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import { startPatrol, test } from '../support/patrolFixtures.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';
import { createWalkIn } from '../support/visitFixtures.js';

// The site's timezone is UTC+8.
const SUNDAY = '2026-03-01';
const MONDAY = '2026-03-02';

function getActivity(user, date, query) {
  return getSuccessBody(user.get('/daily-activity', { siteId: user.siteIds[0], date, ...query }));
}

test("counts the guard's check-ins, patrols, incidents and minutes", async ({ guard, route }) => {
  await createShift(guard, '2026-03-01T12:00:00+08:00', '2026-03-01T20:30:00+08:00');
  await createWalkIn(guard, { checkInAt: '2026-03-01T13:00:00+08:00' });
  await createWalkIn(guard, { checkInAt: '2026-03-01T14:00:00+08:00' });
  await createIncident(guard, { createdAt: '2026-03-01T15:00:00+08:00' });
  await startPatrol(guard, route, '10:00');

  expect(await getActivity(guard, SUNDAY)).toEqual({
    checkInCount: 2,
    patrolCount: 1,
    incidentCount: 1,
    workedMinutes: 510,
    openShiftStartedAt: null,
    openShiftMaxMinutes: null,
  });
});

test("does not count another user's records", async ({ guard, supervisor, route }) => {
  await createShift(supervisor, '2026-03-01T12:00:00+08:00', '2026-03-01T20:30:00+08:00');
  await createWalkIn(supervisor, { checkInAt: '2026-03-01T13:00:00+08:00' });
  await createIncident(supervisor, { createdAt: '2026-03-01T15:00:00+08:00' });
  await startPatrol(supervisor, route, '10:00');

  expect(await getActivity(guard, SUNDAY)).toMatchObject({
    checkInCount: 0,
    patrolCount: 0,
    incidentCount: 0,
    workedMinutes: 0,
  });
});

test("starts a date at midnight in the site's timezone", async ({ guard }) => {
  await createWalkIn(guard, { checkInAt: '2026-03-01T23:59:59+08:00' });
  await createWalkIn(guard, { checkInAt: '2026-03-02T00:00:00+08:00' });

  expect(await getActivity(guard, MONDAY)).toMatchObject({ checkInCount: 1 });
});

test.for([
  [SUNDAY, { checkInCount: 2, workedMinutes: 480 }],
  [MONDAY, { checkInCount: 1, workedMinutes: 0 }],
])(
  "attributes an overnight shift's records to its start date: %s has %j",
  async ([date, expectedActivity], { guard }) => {
    await createShift(guard, '2026-03-01T22:00:00+08:00', '2026-03-02T06:00:00+08:00');
    await createWalkIn(guard, { checkInAt: '2026-03-01T23:00:00+08:00' });
    await createWalkIn(guard, { checkInAt: '2026-03-02T05:00:00+08:00' });
    await createWalkIn(guard, { checkInAt: '2026-03-02T21:00:00+08:00' });

    expect(await getActivity(guard, date)).toMatchObject(expectedActivity);
  }
);

test('returns the counts, openShiftStartedAt and 0 minutes for an open shift', async ({
  guard,
}) => {
  await createTimeEntry(guard, 'in', { at: '2026-03-01T22:00:00+08:00' });
  await createWalkIn(guard, { checkInAt: '2026-03-02T05:00:00+08:00' });

  expect(await getActivity(guard, SUNDAY)).toMatchObject({
    checkInCount: 1,
    workedMinutes: 0,
    openShiftStartedAt: '2026-03-01T14:00:00.000Z',
    openShiftMaxMinutes: 960,
  });
});

test('counts 0 minutes for an ended shift over its maximum', async ({ guard }) => {
  await createShift(guard, '2026-03-01T22:00:00+08:00', '2026-03-02T20:13:00+08:00');

  expect(await getActivity(guard, SUNDAY)).toMatchObject({ workedMinutes: 0 });
});

test.for([SUNDAY, MONDAY])(
  "attributes work after a shift's maximum to its own date: %s has 1 check-in",
  async (date, { guard }) => {
    await createTimeEntry(guard, 'in', { at: '2026-03-01T22:00:00+08:00' });
    await createWalkIn(guard, { checkInAt: '2026-03-02T05:00:00+08:00' });
    await createWalkIn(guard, { checkInAt: '2026-03-02T21:00:00+08:00' });

    expect(await getActivity(guard, date)).toMatchObject({ checkInCount: 1 });
  }
);

test("returns a guard's activity to another site's admin", async ({
  guard,
  site,
  otherSiteAdmin,
}) => {
  await createWalkIn(guard, { checkInAt: '2026-03-01T13:00:00+08:00' });

  const activity = await getActivity(otherSiteAdmin, SUNDAY, {
    siteId: site.id,
    guardId: guard.id,
  });

  expect(activity.checkInCount).toBe(1);
});

test("returns 403 when a guard requests another user's activity", async ({
  guard,
  supervisor,
  site,
}) => {
  const response = await guard.get('/daily-activity', {
    siteId: site.id,
    date: SUNDAY,
    guardId: supervisor.id,
  });

  expect(response.status).toBe(403);
});
