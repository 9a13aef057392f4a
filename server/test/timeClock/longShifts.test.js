import { describe, expect } from 'vitest';

import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  correctEntry,
  createShift,
  createTimeEntry,
  listReviewIds,
  postEntryReview,
  postTimeEntry,
} from '../support/timeEntryFixtures.js';

const START_AT = '2026-03-05T22:00:00+08:00';
const LEFT_AT = '2026-03-05T22:00:00.000Z';
const RETURN_AT = '2026-03-06T20:13:00+08:00';

const test = siteTest.extend('shift', ({ guard }) => createShift(guard, START_AT, RETURN_AT));

async function getTotal(supervisor) {
  const query = { siteId: supervisor.siteIds[0], from: '2026-03-05', to: '2026-03-05' };
  const { items } = await getSuccessBody(supervisor.get('/shifts/totals', query));
  return items[0];
}

function postConfirmation(supervisor, { id }, durationMinutes = 1333) {
  return supervisor.post(`/shifts/${id}/confirm`, { durationMinutes });
}

function setMaximum(supervisor, maxShiftHours) {
  return getSuccessBody(supervisor.patch(`/sites/${supervisor.siteIds[0]}`, { maxShiftHours }));
}

describe('the hours of a shift', () => {
  test.for([
    ['14:00', { workedMinutes: 960, overMaximumCount: 0 }],
    ['14:01', { workedMinutes: 0, overMaximumCount: 1 }],
  ])('from 22:00 to %s are %j', async ([time, expectedTotal], { guard, supervisor }) => {
    await createShift(guard, START_AT, `2026-03-06T${time}:00+08:00`);

    expect(await getTotal(supervisor)).toMatchObject(expectedTotal);
  });

  test("follow the site's maxShiftHours", async ({ guard, supervisor }) => {
    await setMaximum(supervisor, 24);

    await createShift(guard, START_AT, RETURN_AT);

    expect(await getTotal(supervisor)).toMatchObject({ workedMinutes: 1333 });
  });

  test('are unchanged by a later change of maxShiftHours', async ({ guard, supervisor }) => {
    await createShift(guard, START_AT, LEFT_AT);

    await setMaximum(supervisor, 6);

    expect(await getTotal(supervisor)).toMatchObject({ workedMinutes: 480 });
  });

  test('count after a confirmation', async ({ supervisor, shift }) => {
    await postConfirmation(supervisor, shift.inEntry);

    expect(await getTotal(supervisor)).toMatchObject({ workedMinutes: 1333, overMaximumCount: 0 });
  });

  test('count after a correction', async ({ supervisor, shift }) => {
    await correctEntry(supervisor, shift.outEntry, LEFT_AT);

    expect(await getTotal(supervisor)).toMatchObject({ workedMinutes: 480 });
  });
});

describe('the long_shift review item', () => {
  function listLongShiftIds(supervisor) {
    return listReviewIds(supervisor, 'long_shift');
  }

  test('stays after the clock-out', async ({ supervisor, shift }) => {
    expect(await listLongShiftIds(supervisor)).toEqual([shift.inEntry.id]);
  });

  test('stays after a second clock-in', async ({ guard, supervisor }) => {
    const { id } = await createTimeEntry(guard, 'in', { at: START_AT });

    await createTimeEntry(guard, 'in', { at: RETURN_AT });

    expect(await listLongShiftIds(supervisor)).toContain(id);
  });

  test('stays when it is marked reviewed with another cause', async ({ supervisor, shift }) => {
    await getSuccessBody(
      postEntryReview(supervisor, shift.inEntry, ['delayed_sync', 'long_shift'])
    );

    expect(await listLongShiftIds(supervisor)).toEqual([shift.inEntry.id]);
  });

  test('returns 409 when it is marked reviewed', async ({ supervisor, shift }) => {
    const response = await postEntryReview(supervisor, shift.inEntry, ['long_shift']);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_not_confirmed' } });
  });

  test('is removed by a confirmation', async ({ supervisor, shift }) => {
    await postConfirmation(supervisor, shift.inEntry);

    expect(await listLongShiftIds(supervisor)).toEqual([]);
  });

  test.for([
    ['outEntry', LEFT_AT],
    ['inEntry', '2026-03-06T12:00:00+08:00'],
  ])('is removed by a correction of %s', async ([entryName, at], { supervisor, shift }) => {
    await correctEntry(supervisor, shift[entryName], at);

    expect(await listLongShiftIds(supervisor)).toEqual([]);
  });

  test('is removed by a delayed clock-out from another device', async ({
    guard,
    supervisor,
    shift,
  }) => {
    await createTimeEntry(guard, 'out', { at: LEFT_AT });

    expect(await listLongShiftIds(supervisor)).not.toContain(shift.inEntry.id);
  });

  test('returns when a confirmed shift is extended', async ({ supervisor, shift }) => {
    await postConfirmation(supervisor, shift.inEntry);

    await correctEntry(supervisor, shift.outEntry, '2026-03-06T21:00:00+08:00');

    expect(await listLongShiftIds(supervisor)).toEqual([shift.inEntry.id]);
  });

  test('returns when an earlier clock-out is deleted', async ({ guard, supervisor, shift }) => {
    const { id } = await createTimeEntry(guard, 'out', { at: LEFT_AT });

    await supervisor.delete(`/time-entries/${id}`, { reason: 'Duplicate' });

    expect(await listLongShiftIds(supervisor)).toEqual([shift.inEntry.id]);
  });
});

describe('POST /shifts/:id/confirm', () => {
  test('is audited', async ({ supervisor, shift }) => {
    await postConfirmation(supervisor, shift.inEntry);

    expect(await selectLastAuditEntry(shift.inEntry.id)).toMatchObject({
      actorId: supervisor.id,
      action: 'confirm_shift',
    });
  });

  test("returns 403 for the supervisor's own shift", async ({ supervisor }) => {
    const { inEntry } = await createShift(supervisor, START_AT, RETURN_AT);

    const response = await postConfirmation(supervisor, inEntry);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_hours_not_reviewable' } });
  });

  test("accepts an admin's own shift", async ({ admin }) => {
    const { inEntry } = await createShift(admin, START_AT, RETURN_AT);

    await postConfirmation(admin, inEntry);

    expect(await listReviewIds(admin, 'long_shift')).toEqual([]);
  });

  test("flags an admin's own shift as own_change", async ({ admin }) => {
    const { inEntry } = await createShift(admin, START_AT, RETURN_AT);

    await postConfirmation(admin, inEntry);

    expect(await listReviewIds(admin, 'own_change')).toEqual([inEntry.id]);
  });

  test('returns 409 for an open shift', async ({ guard, supervisor }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });

    const response = await postConfirmation(supervisor, inEntry);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_not_ended' } });
  });

  test('returns 409 for an outdated durationMinutes', async ({ supervisor, shift }) => {
    const response = await postConfirmation(supervisor, shift.inEntry, 1000);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_changed' } });
  });
});

describe('leftAt', () => {
  test('is stored without counting any hours', async ({ guard, supervisor }) => {
    await createTimeEntry(guard, 'in', { at: START_AT });

    const outEntry = await createTimeEntry(guard, 'out', { at: RETURN_AT, leftAt: LEFT_AT });

    expect(outEntry.leftAt).toBe(LEFT_AT);
    expect(await getTotal(supervisor)).toMatchObject({ workedMinutes: 0 });
  });

  test('returns 400 when it is after the clock-out', async ({ guard }) => {
    const response = await postTimeEntry(guard, 'out', { at: LEFT_AT, leftAt: RETURN_AT });

    expect(response).toMatchObject({ status: 400, body: { field: 'leftAt' } });
  });
});
