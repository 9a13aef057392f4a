import { addMinutes } from '@gatebook/domain/time';
import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { createFeedClient } from '../support/feedClient.js';
import { getSuccessBody } from '../support/fixtures.js';
import {
  buildSchedule,
  createPatrolSchedule,
  getPatrolTime,
  scanCheckpoints,
  startPatrol,
  test as patrolTest,
} from '../support/patrolFixtures.js';

const DATE = '2026-03-01';
const NIGHT_FIELDS = { startTime: '19:00', endTime: '07:00', validFrom: '2026-01-01T00:00:00Z' };

// It is due at 10:00 and 11:00 UTC.
const test = patrolTest.extend('schedule', ({ supervisor, route }) =>
  createPatrolSchedule(supervisor, route, { ...NIGHT_FIELDS, startTime: '18:00', endTime: '20:00' })
);

function requestScheduledPatrols(user, query) {
  return user.get('/scheduled-patrols', { siteId: user.siteIds[0], ...query });
}

async function listScheduledPatrols(user, from = DATE, to = from) {
  return (await getSuccessBody(requestScheduledPatrols(user, { from, to }))).items;
}

describe('a schedule', () => {
  test('defaults graceMin to 15 and validFrom to now', async ({ supervisor, route }) => {
    const startMs = Date.now();

    const schedule = await createPatrolSchedule(supervisor, route, { validFrom: undefined });

    expect(schedule.graceMin).toBe(15);
    expect(Date.parse(schedule.validFrom)).toBeGreaterThanOrEqual(startMs);
    expect(Date.parse(schedule.validFrom)).toBeLessThanOrEqual(Date.now());
  });

  test("rejects another site's route", async ({ otherSiteAdmin, otherSite, route }) => {
    const body = buildSchedule(route, { siteId: otherSite.id });

    const response = await otherSiteAdmin.post('/patrol-schedules', body);

    expect(response).toMatchObject({ status: 400, body: { field: 'routeId' } });
  });

  test('prevents the deletion of its route', async ({ supervisor, schedule }) => {
    const response = await supervisor.delete(`/routes/${schedule.routeId}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'route_has_schedules' } });
  });

  test('is deleted with its site', async ({ admin, route }) => {
    await createPatrolSchedule(admin, route);

    await admin.delete(`/sites/${route.siteId}`).expect(204);
  });
});

describe.for([
  {
    change: 'an edit',
    sendChange: (admin, { id }) => admin.patch(`/patrol-schedules/${id}`, { intervalMin: 40 }),
    expectedTimes: ['10:00', '10:40', '11:20'],
  },
  {
    change: 'a delete',
    sendChange: (admin, { id }) => admin.delete(`/patrol-schedules/${id}`),
    expectedTimes: [],
  },
  {
    change: 'a new timezone',
    sendChange: (admin, { siteId }) => admin.patch(`/sites/${siteId}`, { timezone: 'Asia/Tokyo' }),
    expectedTimes: ['09:00', '10:00'],
  },
])('$change', ({ sendChange, expectedTimes }) => {
  test('keeps the past scheduled patrols', async ({ admin, schedule }) => {
    const pastPatrols = await listScheduledPatrols(admin);

    await getSuccessBody(sendChange(admin, schedule));

    expect(pastPatrols).toHaveLength(2);
    expect(await listScheduledPatrols(admin)).toEqual(pastPatrols);
  });

  test('applies to the future, also in the feed', async ({ admin, site, schedule }) => {
    await expectFeedToFollow(site, () => getSuccessBody(sendChange(admin, schedule)));

    const futurePatrols = await listScheduledPatrols(admin, '2100-01-01');

    expect(futurePatrols.map(({ dueAt }) => dueAt.slice(11, 16))).toEqual(expectedTimes);
  });
});

describe('GET /scheduled-patrols', () => {
  test.for([
    ['2027-03-26', '2027-03-26', 12],
    ['2027-03-27', '2027-03-27', 11],
    ['2027-10-30', '2027-10-30', 13],
    ['2026-12-01', '2026-12-31', 372],
  ])('in Berlin from %s to %s has %i items', async ([from, to, count], { admin, route }) => {
    await getSuccessBody(admin.patch(`/sites/${route.siteId}`, { timezone: 'Europe/Berlin' }));
    await createPatrolSchedule(admin, route, NIGHT_FIELDS);

    expect(await listScheduledPatrols(admin, from, to)).toHaveLength(count);
  });

  test('continues from a cursor', async ({ guard, schedule }) => {
    const query = { from: DATE, to: DATE, limit: 1 };
    const { nextCursor } = await getSuccessBody(requestScheduledPatrols(guard, query));

    const { body } = await requestScheduledPatrols(guard, { ...query, cursor: nextCursor });

    expect(body).toMatchObject({
      items: [{ routeId: schedule.routeId, dueAt: getPatrolTime('11:00') }],
      nextCursor: null,
    });
  });

  test('returns each item of a month once across its pages', async ({ supervisor, route }) => {
    await createPatrolSchedule(supervisor, route, NIGHT_FIELDS);
    const query = { from: '2026-12-01', to: '2026-12-31', limit: 200 };
    const firstPage = await getSuccessBody(requestScheduledPatrols(supervisor, query));

    const secondPage = await getSuccessBody(
      requestScheduledPatrols(supervisor, { ...query, cursor: firstPage.nextCursor })
    );

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([372, 372]);
  });

  test('returns 400 for more than 366 days', async ({ guard }) => {
    const response = await requestScheduledPatrols(guard, { from: DATE, to: '2027-03-02' });

    expect(response).toMatchObject({ status: 400, body: { field: 'to' } });
  });

  test('counts a delayed, fully scanned patrol without an end', async ({
    guard,
    schedule,
    checkpoints,
  }) => {
    const session = await startPatrol(guard, { id: schedule.routeId }, '10:05');
    await scanCheckpoints(guard, session, checkpoints, '10:10', 60);

    expect(await listScheduledPatrols(guard)).toMatchObject([
      { dueAt: getPatrolTime('10:00'), status: 'completed_on_time', patrolSessionId: session.id },
      { dueAt: getPatrolTime('11:00'), status: 'missed', patrolSessionId: null },
    ]);
  });
});

describe('a reason', () => {
  function postReason(user, { siteId, routeId }, time, reason) {
    const body = { siteId, routeId, dueAt: getPatrolTime(time), reason };
    return user.post('/missed-patrol-reasons', body);
  }

  test("is kept beside a colleague's", async ({ guard, otherGuard, schedule }) => {
    await getSuccessBody(postReason(guard, schedule, '10:00', 'Fire alarm'));
    await getSuccessBody(postReason(otherGuard, schedule, '10:00', 'Queue at the gate'));

    const [{ status, reasons }] = await listScheduledPatrols(guard);

    expect(status).toBe('missed');
    expect(reasons.map(({ reason }) => reason).sort()).toEqual(['Fire alarm', 'Queue at the gate']);
  });

  test('returns 400 when nothing was due at dueAt', async ({ guard, schedule }) => {
    const response = await postReason(guard, schedule, '10:30', 'Fire alarm');

    expect(response).toMatchObject({ status: 400, body: { code: 'scheduled_patrol_unknown' } });
  });
});

test("the feed has a colleague's patrol without guard or scans", async ({
  guard,
  otherGuard,
  site,
  route,
  checkpoints,
}) => {
  const client = await createFeedClient(otherGuard, site);
  const { id, startedAt } = await getSuccessBody(
    guard.post('/patrol-sessions', { routeId: route.id })
  );
  await client.pullChanges();
  for (const { qrValue } of checkpoints) {
    await getSuccessBody(guard.post(`/patrol-sessions/${id}/scans`, { qrValue }));
  }

  await client.pullChanges();

  expect(client.records[`patrol-sessions/${id}`]).toEqual({
    id,
    routeId: route.id,
    startedAt,
    endedAt: null,
    deadlineAt: addMinutes(startedAt, 30).toISOString(),
    status: 'in_progress',
    outcome: 'completed_on_time',
  });
});
