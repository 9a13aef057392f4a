import { beforeAll, describe, expect, onTestFinished, vi } from 'vitest';

import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { checkOverduePatrols, overduePatrolJob } from '../../src/overduePatrols/overdueCheck.js';
import { listAlerts, postAlertStep } from '../support/alertFixtures.js';
import { reportDevice } from '../support/deviceFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import {
  createRoute,
  createPatrolSchedule,
  getPatrolTime,
  postPatrolEnd,
  scanCheckpoints,
  startPatrol,
  test as patrolTest,
} from '../support/patrolFixtures.js';
import { database, db } from '../support/testServer.js';

// The server's own job would check these schedules at the real time.
beforeAll(() => db.query(`SELECT pgboss.delete_queue($1)`, [overduePatrolJob.name]));

// It is due hourly from 10:00, with 15 minutes of grace, on a route of 30 minutes.
const test = patrolTest.extend('schedule', { auto: true }, async ({ supervisor, route }) => {
  // A check covers all sites, so this excludes those of the earlier tests.
  await db.query(`TRUNCATE overdue_patrol_checks`);
  return createPatrolSchedule(supervisor, route, { validFrom: getPatrolTime('10:00') });
});

function runCheck(time, pool = db) {
  return checkOverduePatrols(pool, new Date(getPatrolTime(time)));
}

async function listAlertsAfterCheck(user, time) {
  await runCheck(time);
  return listAlerts(user);
}

describe('an unstarted scheduled patrol', () => {
  test('raises an alert once its grace has passed', async ({ supervisor }) => {
    expect(await listAlertsAfterCheck(supervisor, '10:15')).toEqual([]);
    expect(await listAlertsAfterCheck(supervisor, '10:15:01')).toMatchObject([
      {
        type: 'patrol_overdue',
        overduePatrols: {
          routeName: 'Night perimeter',
          unstartedCount: 1,
          lastDueAt: getPatrolTime('10:00'),
        },
      },
    ]);
  });

  test('alerts no guard', async ({ guard }) => {
    expect(await listAlertsAfterCheck(guard, '10:16')).toEqual([]);
  });

  test("lists the contact of a guard's device before a supervisor's", async ({
    guard,
    supervisor,
  }) => {
    const guardDevice = await reportDevice(guard);
    const supervisorDevice = await reportDevice(supervisor);

    const [alert] = await listAlertsAfterCheck(supervisor, '10:16');

    expect(alert.deviceContacts).toMatchObject([
      { deviceId: guardDevice.id, lastContactAt: alert.lastDeviceContactAt },
      { deviceId: supervisorDevice.id },
    ]);
  });

  test('raises no alert after its schedule is deleted', async ({ supervisor, schedule }) => {
    await getSuccessBody(supervisor.delete(`/patrol-schedules/${schedule.id}`));

    expect(await listAlertsAfterCheck(supervisor, '10:16')).toEqual([]);
  });

  test('does not prevent the deletion of its site with its alert', async ({ admin }) => {
    const [alert] = await listAlertsAfterCheck(admin, '10:16');
    await postAlertStep(admin, alert, 'acknowledge');

    expect((await admin.delete(`/sites/${alert.siteId}`)).status).toBe(204);
  });

  test('is not reported again when another schedule resets the check', async ({
    supervisor,
    route,
  }) => {
    await runCheck('10:16');
    await createPatrolSchedule(supervisor, route, { validFrom: getPatrolTime('09:30') });

    expect(await listAlertsAfterCheck(supervisor, '10:17')).toMatchObject([{ renewalCount: 0 }]);
  });
});

describe('a further overdue patrol', () => {
  test('joins the open alert and clears its acknowledgement', async ({ supervisor }) => {
    const [alert] = await listAlertsAfterCheck(supervisor, '10:16');
    await postAlertStep(supervisor, alert, 'acknowledge');

    expect(await listAlertsAfterCheck(supervisor, '11:16')).toMatchObject([
      {
        id: alert.id,
        acknowledgedAt: null,
        acknowledgements: [],
        overduePatrols: { unstartedCount: 2 },
      },
    ]);
  });

  test('is not acknowledged by a delayed request', async ({ supervisor }) => {
    const [alert] = await listAlertsAfterCheck(supervisor, '10:16');
    await runCheck('11:16');

    const result = await postAlertStep(supervisor, alert, 'acknowledge', { renewalCount: 0 });

    expect(result.acknowledgedAt).toBeNull();
  });

  test('raises a new alert after a supervisor resolved the first', async ({ supervisor }) => {
    const [alert] = await listAlertsAfterCheck(supervisor, '10:16');
    await postAlertStep(supervisor, alert, 'resolve');

    expect(await listAlertsAfterCheck(supervisor, '11:16')).toMatchObject([
      { overduePatrols: { unstartedCount: 1, firstDueAt: getPatrolTime('11:00') } },
    ]);
  });
});

describe('the alert for 10:00 and 11:00', () => {
  test.for([
    ['10:05', 1],
    ['10:55', 0],
    ['12:00', 0],
  ])('after a start at %s leaves %i open', async ([time, count], { guard, supervisor, route }) => {
    await runCheck('11:16');

    await startPatrol(guard, route, time);

    expect(await listAlerts(supervisor)).toHaveLength(count);
  });

  test('stays open after a start on another route', async ({ guard, supervisor, checkpoints }) => {
    await runCheck('11:16');

    await startPatrol(guard, await createRoute(supervisor, checkpoints), '11:20');

    expect(await listAlerts(supervisor)).toHaveLength(1);
  });
});

describe('an unfinished patrol', () => {
  test('raises an alert after its maximum plus the grace', async ({
    guard,
    supervisor,
    session,
    checkpoints,
  }) => {
    await scanCheckpoints(guard, session, checkpoints.slice(0, 2), '10:05', 60);

    expect(await listAlertsAfterCheck(supervisor, '10:45')).toEqual([]);
    const [{ overduePatrols }] = await listAlertsAfterCheck(supervisor, '10:46');
    expect(overduePatrols.unfinishedPatrols).toMatchObject([
      { patrolSessionId: session.id, guardName: 'Amir Rahman', checkpointName: 'B' },
    ]);
  });

  test('has the grace of its own schedule', async ({ guard, supervisor, route }) => {
    const morningFields = { startTime: '08:00', endTime: '09:00', graceMin: 0 };
    await createPatrolSchedule(supervisor, route, {
      ...morningFields,
      validFrom: getPatrolTime('09:00'),
    });
    await startPatrol(guard, route, '10:00');

    expect(await listAlertsAfterCheck(supervisor, '10:40')).toEqual([]);
  });

  test('raises no alert when it is fully scanned', async ({
    guard,
    supervisor,
    session,
    checkpoints,
  }) => {
    await scanCheckpoints(guard, session, checkpoints, '10:05', 60);

    expect(await listAlertsAfterCheck(supervisor, '10:46')).toEqual([]);
  });

  test('has the default grace on a route without a schedule', async ({
    guard,
    supervisor,
    checkpoints,
  }) => {
    await startPatrol(guard, await createRoute(supervisor, checkpoints), '08:00');

    expect(await listAlertsAfterCheck(supervisor, '08:45')).toEqual([]);
    expect(await listAlertsAfterCheck(supervisor, '08:46')).toHaveLength(1);
  });

  test('raises no alert when it was overdue at the upgrade', async ({ supervisor, session }) => {
    await db.query(`UPDATE patrol_sessions SET was_overdue_at_upgrade = true WHERE id = $1`, [
      session.id,
    ]);

    expect(await listAlertsAfterCheck(supervisor, '10:46')).toEqual([]);
  });

  test.for([
    [
      'its last scan',
      ({ guard, session, checkpoints }) =>
        scanCheckpoints(guard, session, checkpoints, '10:50', 60),
    ],
    ['its end', ({ guard, session }) => postPatrolEnd(guard, session, '10:50')],
    [
      'its deletion',
      ({ supervisor, session }) =>
        supervisor.delete(`/patrol-sessions/${session.id}`, { reason: 'Started by mistake' }),
    ],
  ])(
    'resolves its alert with %s',
    async ([, finishPatrol], { guard, supervisor, session, checkpoints }) => {
      await runCheck('10:46');

      await finishPatrol({ guard, supervisor, session, checkpoints });

      expect(await listAlerts(supervisor, { status: 'resolved' })).toMatchObject([
        { resolvedBy: null },
      ]);
    }
  );

  test("keeps its alert open during a colleague's patrol", async ({
    guard,
    otherGuard,
    supervisor,
    route,
  }) => {
    await startPatrol(guard, route, '10:00');
    await runCheck('10:46');
    await runCheck('11:16');

    await startPatrol(otherGuard, route, '11:20');

    expect(await listAlerts(supervisor)).toMatchObject([{ renewalCount: 1 }]);
  });
});

describe('the check', () => {
  test('raises one alert for all that a downtime skipped', async ({ supervisor }) => {
    await runCheck('10:01');

    expect(await listAlertsAfterCheck(supervisor, '18:05')).toMatchObject([
      { renewalCount: 0, overduePatrols: { unstartedCount: 8 } },
    ]);
  });

  test('reports each overdue patrol once from two pools', async ({ guard, supervisor, route }) => {
    const otherPool = createPool(database.url, createLogger('silent'));
    onTestFinished(() => otherPool.end());
    await startPatrol(guard, route, '10:00');

    for (const time of ['10:46', '11:16', '11:17']) {
      await Promise.all([runCheck(time), runCheck(time, otherPool)]);
    }

    expect(await listAlerts(supervisor)).toMatchObject([
      { renewalCount: 1, overduePatrols: { unstartedCount: 1, unfinishedPatrols: [{}] } },
    ]);
  });

  test('runs two queries when no grace has ended since the last check', async () => {
    await runCheck('10:16');
    const query = vi.fn((...parameters) => db.query(...parameters));

    await runCheck('10:17', { query });

    expect(query).toHaveBeenCalledTimes(2);
  });
});
