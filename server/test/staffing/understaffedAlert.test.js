import { addMinutes } from '@gatebook/domain/time';
import { describe, expect, vi } from 'vitest';

import { staffingCheckJob } from '../../src/staffing/understaffedAlert.js';
import { listAlerts, postAlertStep } from '../support/alertFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry, postMissedShift } from '../support/timeEntryFixtures.js';

function runCheck() {
  return staffingCheckJob.runJob({ db });
}

const test = siteTest
  .extend('rule', ({ supervisor }) =>
    createStaffingRule(supervisor, { validFrom: addMinutesToNow(-3000) })
  )
  .extend('alert', async ({ supervisor, rule }) => {
    await runCheck();
    const [alert] = await listAlerts(supervisor, { siteId: rule.siteId });
    return alert;
  });

async function getStatus(supervisor, { id }) {
  const { status } = await getSuccessBody(supervisor.get(`/alerts/${id}`));
  return status;
}

describe('the staffing check', () => {
  test.for([
    [14, []],
    [15, ['understaffed']],
  ])(
    '%i minutes after the last clock-out raises %j',
    async ([minuteCount, expectedTypes], { guard, supervisor }) => {
      await createShift(guard, addMinutesToNow(-400), addMinutesToNow(-minuteCount));
      await createStaffingRule(supervisor, { validFrom: addMinutesToNow(-300) });

      await runCheck();

      expect((await listAlerts(supervisor)).map(({ type }) => type)).toEqual(expectedTypes);
    }
  );

  test('raises nothing for a rule that was just created', async ({ supervisor }) => {
    await createStaffingRule(supervisor);

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });

  test('does not count a shift over its maximum', async ({ guard, supervisor, rule }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-1300) });

    await runCheck();

    expect(await listAlerts(supervisor)).toMatchObject([{ siteId: rule.siteId }]);
  });

  test('raises one alert from two concurrent runs after a downtime', async ({
    supervisor,
    rule,
  }) => {
    await Promise.all([runCheck(), runCheck()]);

    expect(await listAlerts(supervisor)).toMatchObject([{ siteId: rule.siteId, raisedBy: null }]);
  });

  test('does not repeat an alert that a supervisor resolved', async ({ supervisor, alert }) => {
    await postAlertStep(supervisor, alert, 'resolve');

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });

  test('does not repeat the alert of a shortfall that has ended', async ({ guard, supervisor }) => {
    await createStaffingRule(supervisor, { validFrom: addMinutesToNow(-60) });
    await runCheck();
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-10) });

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });

  test('replaces the alert when the requirement paused during a downtime', async ({
    site,
    supervisor,
    alert,
  }) => {
    await db.query(`UPDATE staffing_shortfalls SET detected_at = $2 WHERE site_id = $1`, [
      site.id,
      addMinutesToNow(-900),
    ]);
    await db.query(`UPDATE staffing_rules SET valid_from = $2 WHERE site_id = $1`, [
      site.id,
      addMinutesToNow(-20),
    ]);

    await runCheck();

    expect(await getStatus(supervisor, alert)).toBe('resolved');
    expect(await listAlerts(supervisor)).toHaveLength(1);
  });

  test('runs 3 queries for several sites when no alert changes', async ({
    supervisor,
    otherSiteAdmin,
  }) => {
    await createStaffingRule(supervisor);
    await createStaffingRule(otherSiteAdmin);
    await runCheck();
    const query = vi.fn((...parameters) => db.query(...parameters));

    await staffingCheckJob.runJob({ db: { query } });

    expect(query).toHaveBeenCalledTimes(3);
  });
});

describe('a shortfall that ended before any check', () => {
  /** Returns its start, which is 200 minutes ago. */
  async function createPastShortfall({ guard, supervisor }, minuteCount = 60) {
    const startAt = addMinutesToNow(-200);
    await createShift(guard, addMinutesToNow(-400), startAt);
    await createTimeEntry(guard, 'in', { at: addMinutes(startAt, minuteCount) });
    await createStaffingRule(supervisor, { validFrom: addMinutesToNow(-300) });
    return startAt;
  }

  test('raises one open alert, dated at the end of its grace', async ({ guard, supervisor }) => {
    const startAt = await createPastShortfall({ guard, supervisor }, 15);

    await Promise.all([runCheck(), runCheck()]);
    await runCheck();

    expect(await listAlerts(supervisor)).toMatchObject([
      { type: 'understaffed', raisedAt: addMinutes(startAt, 15).toISOString() },
    ]);
  });

  test('raises nothing when it lasted 14 minutes', async ({ guard, supervisor }) => {
    await createPastShortfall({ guard, supervisor }, 14);

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });

  test('raises no second alert after a supervisor resolved it', async ({ guard, supervisor }) => {
    await createPastShortfall({ guard, supervisor });
    await runCheck();
    const [alert] = await listAlerts(supervisor);
    await postAlertStep(supervisor, alert, 'resolve');

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });

  test('has its alert resolved by a delayed shift that covers it', async ({
    guard,
    supervisor,
  }) => {
    await createPastShortfall({ guard, supervisor });
    await runCheck();
    const [alert] = await listAlerts(supervisor);
    await createShift(supervisor, addMinutesToNow(-210), addMinutesToNow(-100));

    await runCheck();

    expect(await getStatus(supervisor, alert)).toBe('resolved');
  });

  test('raises nothing when a shift over its maximum caused it', async ({ guard, supervisor }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-1000) });
    await createTimeEntry(supervisor, 'in', { at: addMinutesToNow(-500) });
    await createStaffingRule(supervisor, { validFrom: addMinutesToNow(-990) });

    await runCheck();

    expect(await listAlerts(supervisor)).toEqual([]);
  });
});

describe('an understaffed alert', () => {
  test('is not readable by a guard', async ({ guard, alert }) => {
    expect((await guard.get(`/alerts/${alert.id}`)).status).toBe(404);
  });

  test('is resolved by a clock-in', async ({ guard, supervisor, alert }) => {
    await createTimeEntry(guard, 'in');

    expect(await getStatus(supervisor, alert)).toBe('resolved');
  });

  test('is resolved by a delayed offline clock-in', async ({ guard, supervisor, alert }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-120) });

    expect(await getStatus(supervisor, alert)).toBe('resolved');
  });

  test('is resolved by the deletion of the rule', async ({ supervisor, rule, alert }) => {
    await supervisor.delete(`/staffing-rules/${rule.id}`);

    expect(await getStatus(supervisor, alert)).toBe('resolved');
  });

  test('is resolved by the check once no rule applies', async ({ supervisor, rule, alert }) => {
    await db.query(`UPDATE staffing_rules SET valid_from = $2 WHERE id = $1`, [
      rule.id,
      addMinutesToNow(60),
    ]);

    await runCheck();

    expect(await getStatus(supervisor, alert)).toBe('resolved');
  });

  test('stays open with 1 of 2 guards', async ({ guard, supervisor, rule, alert }) => {
    await supervisor.patch(`/staffing-rules/${rule.id}`, { guardCount: 2 });

    await createTimeEntry(guard, 'in');
    await runCheck();

    expect(await getStatus(supervisor, alert)).toBe('open');
  });

  test('stays open when a past shift is added', async ({ guard, supervisor, alert }) => {
    const times = { startedAt: addMinutesToNow(-300), endedAt: addMinutesToNow(-100) };

    await getSuccessBody(postMissedShift(supervisor, guard, times));
    await runCheck();

    expect(await getStatus(supervisor, alert)).toBe('open');
  });

  test('does not prevent the deletion of its site', async ({ admin, alert }) => {
    await postAlertStep(admin, alert, 'acknowledge');

    expect((await admin.delete(`/sites/${alert.siteId}`)).status).toBe(204);
  });
});
