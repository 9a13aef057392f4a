import { describe, expect } from 'vitest';

import { createSite, createUser, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  createShift,
  createTimeEntry,
  listShifts,
  postTimeEntry,
} from '../support/timeEntryFixtures.js';

const MONDAY = { from: '2026-03-02', to: '2026-03-02' };
const TUESDAY = { from: '2026-03-03', to: '2026-03-03' };
// Monday 22:00, Tuesday 06:00 and Tuesday 22:00 at the test site.
const START_AT = '2026-03-02T14:00:00.000Z';
const END_AT = '2026-03-02T22:00:00.000Z';
const NEXT_START_AT = '2026-03-03T14:00:00.000Z';

function getTotals(supervisor, filter) {
  return supervisor.get('/shifts/totals', { siteId: supervisor.siteIds[0], ...filter });
}

function closeShift(supervisor, { id }, at = END_AT) {
  return supervisor.post(`/shifts/${id}/close`, { at, reason: 'Forgot to clock out' });
}

describe('a shift', () => {
  test('from Monday 22:00 to Tuesday 06:00 is 8 hours on Monday', async ({ guard, supervisor }) => {
    await createShift(guard, START_AT, END_AT);

    const response = await getTotals(supervisor, MONDAY);

    expect(response.body.items).toMatchObject([{ shiftCount: 1, workedMinutes: 480 }]);
  });

  test('does not belong to the date of its clock-out', async ({ guard }) => {
    await createShift(guard, START_AT, END_AT);

    expect(await listShifts(guard, TUESDAY)).toEqual([]);
  });

  test("that ends at another site belongs to the clock-in's site", async ({ site, otherSite }) => {
    const guard = await createUser('guard', [site, otherSite]);
    await createTimeEntry(guard, 'in', { at: START_AT });

    await createTimeEntry(guard, 'out', { at: END_AT, siteId: otherSite.id });

    expect(await listShifts(guard)).toMatchObject([{ endedAt: END_AT, outSiteId: otherSite.id }]);
    expect(await listShifts(guard, { siteId: otherSite.id })).toEqual([]);
  });

  test("is not paired with the next shift's clock-out", async ({ guard }) => {
    await createTimeEntry(guard, 'in', { at: START_AT });

    await createShift(guard, NEXT_START_AT, '2026-03-03T22:00:00Z');

    expect(await listShifts(guard, MONDAY)).toMatchObject([{ endedAt: null, isOpen: false }]);
  });

  test('is paired by timestamp, not by insertion order', async ({ guard }) => {
    await createTimeEntry(guard, 'out', { at: END_AT });

    await createTimeEntry(guard, 'in', { at: START_AT });

    expect(await listShifts(guard)).toMatchObject([{ endedAt: END_AT, isOpen: false }]);
  });

  test('can have a duration of 0', async ({ guard }) => {
    await createShift(guard, START_AT, START_AT);

    expect(await listShifts(guard)).toMatchObject([{ endedAt: START_AT, isOpen: false }]);
  });
});

describe('GET /shifts/totals', () => {
  test('sums elapsed time across a daylight saving change', async () => {
    const site = await createSite({ timezone: 'Europe/Berlin' });
    const supervisor = await createUser('supervisor', [site]);
    await createShift(supervisor, '2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00');

    const response = await getTotals(supervisor, { from: '2026-03-28', to: '2026-03-28' });

    expect(response.body.items).toMatchObject([{ workedMinutes: 420 }]);
  });

  test('paginates by user name', async ({ guard, supervisor }) => {
    await createShift(supervisor, START_AT, END_AT);
    await createShift(guard, START_AT, END_AT);
    const { nextCursor } = await getSuccessBody(getTotals(supervisor, { ...MONDAY, limit: 1 }));

    const response = await getTotals(supervisor, { ...MONDAY, cursor: nextCursor });

    expect(response.body.items).toMatchObject([{ userName: 'Test supervisor' }]);
  });

  test.for([
    ['2026-01-01', 200],
    ['2026-01-02', 400],
  ])('from 2025-01-01 to %s returns %s', async ([to, status], { supervisor }) => {
    expect((await getTotals(supervisor, { from: '2025-01-01', to })).status).toBe(status);
  });

  test('returns 403 for a guard', async ({ guard }) => {
    expect((await getTotals(guard, MONDAY)).status).toBe(403);
  });
});

describe('POST /shifts/:id/close', () => {
  test("adds the guard's clock-out, without a position", async ({ guard, supervisor }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });

    const { outEntryId } = await getSuccessBody(closeShift(supervisor, inEntry));

    expect((await guard.get(`/time-entries/${outEntryId}`)).body).toMatchObject({
      kind: 'out',
      at: END_AT,
      deviceAt: null,
      lat: null,
      correctedByName: 'Test supervisor',
    });
  });

  test('is audited with its reason', async ({ guard, supervisor }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });

    const { outEntryId } = await getSuccessBody(closeShift(supervisor, inEntry));

    expect(await selectAuditEntries(outEntryId)).toMatchObject([
      { actorId: supervisor.id, action: 'close_shift', reason: 'Forgot to clock out' },
    ]);
  });

  test("allows the guard's next clock-in", async ({ guard, supervisor }) => {
    await closeShift(supervisor, await createTimeEntry(guard, 'in', { at: START_AT }));

    expect((await postTimeEntry(guard, 'in')).status).toBe(201);
  });

  test('leaves a later shift open', async ({ guard, supervisor }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });
    await createTimeEntry(guard, 'in', { at: NEXT_START_AT });

    await closeShift(supervisor, inEntry);

    expect(await listShifts(guard)).toMatchObject([{ isOpen: true }, { endedAt: END_AT }]);
  });

  test.for([
    ['entry_before_previous', '2026-03-02T13:00:00Z'],
    ['entry_after_next', NEXT_START_AT],
    ['entry_in_future', '2999-01-01T00:00:00Z'],
  ])('returns 400 with %s', async ([code, at], { guard, supervisor }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });
    await createTimeEntry(guard, 'in', { at: NEXT_START_AT });

    const response = await closeShift(supervisor, inEntry, at);

    expect(response).toMatchObject({ status: 400, body: { code, field: 'at' } });
  });

  test('returns 409 to one of two concurrent requests', async ({ guard, supervisor, admin }) => {
    const inEntry = await createTimeEntry(guard, 'in', { at: START_AT });

    const responses = await Promise.all(
      [supervisor, admin].map((user) => closeShift(user, inEntry))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('returns 404 for the ID of a clock-out', async ({ guard, supervisor }) => {
    const { outEntry } = await createShift(guard, START_AT, END_AT);

    expect((await closeShift(supervisor, outEntry)).status).toBe(404);
  });
});
