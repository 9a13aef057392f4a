import { describe, expect } from 'vitest';

import { createUser, selectLastAuditEntry } from '../support/fixtures.js';
import { postMedia } from '../support/incidentFixtures.js';
import { test } from '../support/siteTest.js';
import { createShift, createTimeEntry, listShifts } from '../support/timeEntryFixtures.js';

const START_AT = '2026-03-02T00:00:00.000Z';
const END_AT = '2026-03-02T08:00:00.000Z';
const CORRECTION = { at: '2026-03-02T01:00:00.000Z', reason: 'Arrived at nine' };

function getIds(response) {
  return response.body.items.map((entry) => entry.id);
}

describe('reading time entries', () => {
  test("returns only a guard's own entries", async ({ site, guard, supervisor }) => {
    const ownEntry = await createTimeEntry(guard, 'in');
    await createTimeEntry(supervisor, 'in');

    expect(getIds(await guard.get('/time-entries', { siteId: site.id }))).toEqual([ownEntry.id]);
  });

  test.for(['/time-entries', '/shifts'])(
    'returns 403 when a guard filters %s by another userId',
    async (path, { site, guard, supervisor }) => {
      const response = await guard.get(path, { siteId: site.id, userId: supervisor.id });

      expect(response.status).toBe(403);
    }
  );

  test.for(['', '/shift'])(
    "returns 403 to a guard for another user's /time-entries/:id%s",
    async (suffix, { guard, supervisor }) => {
      const { id } = await createTimeEntry(supervisor, 'in');

      expect((await guard.get(`/time-entries/${id}${suffix}`)).status).toBe(403);
    }
  );

  test("paginates all users' entries for a supervisor", async ({ site, guard, supervisor }) => {
    const { inEntry, outEntry } = await createShift(guard, START_AT, END_AT);
    const ownEntry = await createTimeEntry(supervisor, 'in');
    const query = { siteId: site.id, limit: 2 };

    const firstPage = await supervisor.get('/time-entries', query);
    const secondPage = await supervisor.get('/time-entries', {
      ...query,
      cursor: firstPage.body.nextCursor,
    });

    expect([firstPage, secondPage].map(getIds)).toEqual([[ownEntry.id, outEntry.id], [inEntry.id]]);
  });

  test("filters by dates in the site's timezone", async ({ site, guard }) => {
    const { outEntry } = await createShift(guard, '2026-03-02T15:59:59Z', '2026-03-02T16:00:00Z');

    const response = await guard.get('/time-entries', { siteId: site.id, from: '2026-03-03' });

    expect(getIds(response)).toEqual([outEntry.id]);
  });

  test("returns the uploaded selfie's path as photoPath", async ({ guard }) => {
    const { id } = await createTimeEntry(guard, 'in');

    const { body: photo } = await postMedia(guard, { timeEntryId: id });

    expect((await guard.get(`/time-entries/${id}`)).body.photoPath).toBe(photo.path);
  });

  test('returns the latest entries across sites', async ({ site, otherSite }) => {
    const guard = await createUser('guard', [site, otherSite]);
    const inEntry = await createTimeEntry(guard, 'in');
    const outEntry = await createTimeEntry(guard, 'out', { siteId: otherSite.id });

    expect(getIds(await guard.get('/time-entries/latest'))).toEqual([outEntry.id, inEntry.id]);
  });
});

describe('a time entry correction', () => {
  test('updates the timestamp and preserves deviceAt', async ({ guard, supervisor }) => {
    const { inEntry } = await createShift(guard, START_AT, END_AT);

    const response = await supervisor.patch(`/time-entries/${inEntry.id}`, CORRECTION);

    expect(response.body).toMatchObject({
      at: CORRECTION.at,
      deviceAt: START_AT,
      correctedByName: 'Test supervisor',
      correctionReason: 'Arrived at nine',
    });
  });

  test('audits the old and new timestamps', async ({ guard, supervisor }) => {
    const { id } = await createTimeEntry(guard, 'in', { at: START_AT });

    await supervisor.patch(`/time-entries/${id}`, CORRECTION);

    expect(await selectLastAuditEntry(id)).toEqual({
      actorId: supervisor.id,
      action: 'update',
      reason: 'Arrived at nine',
      oldValues: { at: START_AT },
      newValues: { at: CORRECTION.at },
    });
  });

  test.for([
    ['entry_after_next', 'inEntry', '2026-03-02T09:00:00Z'],
    ['entry_before_previous', 'outEntry', '2026-03-01T23:00:00Z'],
    ['entry_in_future', 'outEntry', '2999-01-01T00:00:00Z'],
  ])('returns 400 with %s', async ([code, entryName, at], { guard, supervisor }) => {
    const { id } = (await createShift(guard, START_AT, END_AT))[entryName];

    const response = await supervisor.patch(`/time-entries/${id}`, { ...CORRECTION, at });

    expect(response).toMatchObject({ status: 400, body: { code, field: 'at' } });
  });

  test('can move an unpaired clock-out after its clock-in', async ({ guard, supervisor }) => {
    const { outEntry } = await createShift(guard, START_AT, '2026-03-01T08:00:00Z');

    await supervisor.patch(`/time-entries/${outEntry.id}`, { ...CORRECTION, at: END_AT });

    expect(await listShifts(guard)).toMatchObject([{ endedAt: END_AT, isOpen: false }]);
  });

  test('returns 400 for a change of lat', async ({ guard, supervisor }) => {
    const { id } = await createTimeEntry(guard, 'in');

    const response = await supervisor.patch(`/time-entries/${id}`, { ...CORRECTION, lat: 1 });

    expect(response).toMatchObject({ status: 400, body: { field: 'lat' } });
  });
});

describe('a time entry deletion', () => {
  test('audits the deleted entry and the reason', async ({ guard, supervisor }) => {
    const { id } = await createTimeEntry(guard, 'in', { at: START_AT });

    await supervisor.delete(`/time-entries/${id}`, { reason: 'Duplicate' });

    expect(await selectLastAuditEntry(id)).toMatchObject({
      action: 'delete',
      reason: 'Duplicate',
      oldValues: { userId: guard.id, kind: 'in', at: START_AT },
    });
  });

  test('of the last clock-out reopens its shift', async ({ guard, supervisor }) => {
    const { outEntry } = await createShift(guard, START_AT, END_AT);

    await supervisor.delete(`/time-entries/${outEntry.id}`, { reason: 'Pressed by mistake' });

    expect(await listShifts(guard)).toMatchObject([{ endedAt: null, isOpen: true }]);
  });
});

describe.for([
  ['patch', '/time-entries/:id'],
  ['delete', '/time-entries/:id'],
  ['post', '/shifts/:id/close'],
])('%s %s', ([method, path]) => {
  async function changeGuardEntry(actor, guard, input) {
    const { id } = await createTimeEntry(guard, 'in', { at: START_AT });
    return actor[method](path.replace(':id', id), input);
  }

  test('returns 400 for a blank reason', async ({ guard, supervisor }) => {
    const response = await changeGuardEntry(supervisor, guard, { ...CORRECTION, reason: ' ' });

    expect(response).toMatchObject({ status: 400, body: { field: 'reason' } });
  });

  test("returns 403 for the entry's guard", async ({ guard }) => {
    expect((await changeGuardEntry(guard, guard, CORRECTION)).status).toBe(403);
  });

  test("returns 404 for another site's admin", async ({ guard, otherSiteAdmin }) => {
    expect((await changeGuardEntry(otherSiteAdmin, guard, CORRECTION)).status).toBe(404);
  });
});
