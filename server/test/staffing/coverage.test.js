import { describe, expect, vi } from 'vitest';

import { getCurrentStaffing, loadStaffingPeriods } from '../../src/staffing/coverageService.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';

describe('getCurrentStaffing', () => {
  async function getStaffing(site) {
    return (await getCurrentStaffing(db, [site.id])).get(site.id);
  }

  test('requires 0 guards at a site without rules', async ({ site, guard }) => {
    await createTimeEntry(guard, 'in');

    expect(await getStaffing(site)).toEqual({ presentCount: 1, requiredCount: 0 });
  });

  test('uses the highest guardCount of overlapping rules', async ({ site, supervisor }) => {
    await createStaffingRule(supervisor, { guardCount: 2 });
    await createStaffingRule(supervisor, { guardCount: 3 });

    expect(await getStaffing(site)).toEqual({ presentCount: 0, requiredCount: 3 });
  });

  test('uses the edited guardCount', async ({ site, supervisor }) => {
    const { id } = await createStaffingRule(supervisor, { guardCount: 3 });

    await supervisor.patch(`/staffing-rules/${id}`, { guardCount: 2 });

    expect(await getStaffing(site)).toMatchObject({ requiredCount: 2 });
  });

  test('omits a shift over its maximum', async ({ site, guard }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-961) });

    expect(await getStaffing(site)).toMatchObject({ presentCount: 0 });
  });

  test('runs 2 queries for several sites', async ({ site, otherSite }) => {
    const query = vi.fn((...parameters) => db.query(...parameters));

    await getCurrentStaffing({ query }, [site.id, otherSite.id]);

    expect(query).toHaveBeenCalledTimes(2);
  });
});

describe('loadStaffingPeriods for a past night', () => {
  const NIGHT_RULE = { startTime: '19:00', endTime: '07:00', validFrom: '2026-03-01T00:00:00Z' };
  const INTERVAL = {
    startAt: new Date('2026-03-02T19:00:00+08:00'),
    endAt: new Date('2026-03-03T07:00:00+08:00'),
  };

  async function listPeriods(site) {
    const periods = (await loadStaffingPeriods(db, [site.id], INTERVAL)).get(site.id);
    return periods.map(({ startMs, endMs, ...counts }) => ({
      hourCount: (endMs - startMs) / 3_600_000,
      ...counts,
    }));
  }

  test('splits the night at the end of a shift', async ({ site, guard, supervisor }) => {
    await createStaffingRule(supervisor, NIGHT_RULE);
    await createShift(guard, '2026-03-02T18:00:00+08:00', '2026-03-03T03:00:00+08:00');

    expect(await listPeriods(site)).toEqual([
      { hourCount: 8, requiredCount: 1, presentCount: 1 },
      { hourCount: 4, requiredCount: 1, presentCount: 0 },
    ]);
  });

  test('omits a shift over its maximum', async ({ site, guard }) => {
    await createShift(guard, '2026-03-02T18:00:00+08:00', '2026-03-03T18:00:00+08:00');

    expect(await listPeriods(site)).toMatchObject([{ presentCount: 0 }]);
  });

  test('is unchanged by an edit of the rule', async ({ site, supervisor }) => {
    const { id } = await createStaffingRule(supervisor, NIGHT_RULE);

    await getSuccessBody(supervisor.patch(`/staffing-rules/${id}`, { guardCount: 5 }));

    expect(await listPeriods(site)).toMatchObject([{ hourCount: 12, requiredCount: 1 }]);
  });

  test("is unchanged by a change of the site's timezone", async ({ site, admin }) => {
    await createStaffingRule(admin, NIGHT_RULE);

    await getSuccessBody(admin.patch(`/sites/${site.id}`, { timezone: 'Europe/Berlin' }));

    expect(await listPeriods(site)).toMatchObject([{ hourCount: 12, requiredCount: 1 }]);
  });

  test('is unchanged by the deletion of the rule', async ({ site, supervisor }) => {
    const { id } = await createStaffingRule(supervisor, NIGHT_RULE);

    await getSuccessBody(supervisor.delete(`/staffing-rules/${id}`));

    expect(await listPeriods(site)).toMatchObject([{ hourCount: 12, requiredCount: 1 }]);
  });
});
