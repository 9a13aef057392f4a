import { describe, expect } from 'vitest';

import { getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  correctEntry,
  createShift,
  createTimeEntry,
  listReviewIds,
  listShifts,
  postEntryReview,
  postMissedShift,
} from '../support/timeEntryFixtures.js';

const startedAt = '2026-03-02T08:00:00.000Z';
const endedAt = '2026-03-02T16:00:00.000Z';
const CORRECTED_AT = '2026-03-02T17:00:00.000Z';

describe('POST /shifts', () => {
  test('adds a whole shift', async ({ guard, supervisor }) => {
    await postMissedShift(supervisor, guard, { startedAt, endedAt });

    expect(await listShifts(guard)).toMatchObject([{ startedAt, endedAt }]);
  });

  test('is audited with its reason', async ({ guard, supervisor }) => {
    const { id } = await getSuccessBody(postMissedShift(supervisor, guard, { startedAt, endedAt }));

    expect(await selectAuditEntries(id)).toMatchObject([
      { actorId: supervisor.id, action: 'add_missed', reason: 'Phone was broken' },
    ]);
  });

  test('opens a shift without endedAt', async ({ guard, supervisor }) => {
    const response = await postMissedShift(supervisor, guard, { startedAt });

    expect(response.body).toMatchObject({ startedAt, isOpen: true });
  });

  test('pairs a clock-in with an unpaired clock-out', async ({ guard, supervisor }) => {
    await createTimeEntry(guard, 'out', { at: endedAt });

    const response = await postMissedShift(supervisor, guard, { startedAt });

    expect(response.body).toMatchObject({ startedAt, endedAt });
  });

  test('splits a shift over its maximum with a clock-in', async ({ guard, supervisor }) => {
    await createShift(guard, '2026-03-01T08:00:00Z', endedAt);

    await postMissedShift(supervisor, guard, { startedAt });

    expect(await listShifts(guard)).toMatchObject([{ startedAt, endedAt }, { endedAt: null }]);
  });

  test.for([
    ['shift_overlaps', 'startedAt', '2026-03-02T10:00:00Z', '2026-03-02T12:00:00Z'],
    ['entry_after_next', 'endedAt', '2026-03-02T06:00:00Z', '2026-03-02T18:00:00Z'],
    ['shift_end_required', 'endedAt', '2026-03-01T08:00:00Z', null],
    ['shift_ends_before_start', 'endedAt', '2026-03-03T08:00:00Z', '2026-03-03T07:00:00Z'],
    ['entry_in_future', 'endedAt', '2026-03-03T08:00:00Z', '2999-01-01T00:00:00Z'],
    ['entry_in_future', 'startedAt', '2999-01-01T00:00:00Z', null],
  ])('returns %s for %s', async ([code, field, startAt, endAt], { guard, supervisor }) => {
    await createShift(guard, startedAt, endedAt);

    const response = await postMissedShift(supervisor, guard, {
      startedAt: startAt,
      endedAt: endAt,
    });

    expect(response.body).toMatchObject({ code, field });
  });

  test("returns 400 for another site's user", async ({ supervisor, otherSiteAdmin }) => {
    const response = await postMissedShift(supervisor, otherSiteAdmin, { startedAt });

    expect(response).toMatchObject({ status: 400, body: { field: 'userId' } });
  });

  test('returns 409 to one of two concurrent requests', async ({ guard, supervisor, admin }) => {
    const responses = await Promise.all(
      [supervisor, admin].map((user) => postMissedShift(user, guard, { startedAt, endedAt }))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('the own_change review item', () => {
  const correctionTest = test.extend('entry', async ({ supervisor }) => {
    const { outEntry } = await createShift(supervisor, startedAt, endedAt);
    return correctEntry(supervisor, outEntry, CORRECTED_AT);
  });

  function listOwnChangeIds(supervisor) {
    return listReviewIds(supervisor, 'own_change');
  }

  test("is not created by a change to a guard's hours", async ({ guard, supervisor }) => {
    await getSuccessBody(postMissedShift(supervisor, guard, { startedAt, endedAt }));

    expect(await listOwnChangeIds(supervisor)).toEqual([]);
  });

  test('is created by an added shift', async ({ supervisor }) => {
    const { body } = await postMissedShift(supervisor, supervisor, { startedAt, endedAt });

    expect(await listOwnChangeIds(supervisor)).toEqual([body.id]);
  });

  test('is created by a closed shift', async ({ supervisor }) => {
    const { id } = await createTimeEntry(supervisor, 'in', { at: startedAt });

    const { body } = await supervisor.post(`/shifts/${id}/close`, {
      at: endedAt,
      reason: 'Forgot',
    });

    expect(await listOwnChangeIds(supervisor)).toEqual([body.outEntryId]);
  });

  test("is removed by an admin's review of their own change", async ({ admin }) => {
    const shift = await getSuccessBody(postMissedShift(admin, admin, { startedAt, endedAt }));

    await postEntryReview(admin, shift, ['own_change']);

    expect(await listOwnChangeIds(admin)).toEqual([]);
  });

  correctionTest('is created by a correction', async ({ supervisor, entry }) => {
    expect(await listOwnChangeIds(supervisor)).toEqual([entry.id]);
  });

  correctionTest('returns 403 when its user marks it reviewed', async ({ supervisor, entry }) => {
    const response = await postEntryReview(supervisor, entry, ['own_change']);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_hours_not_reviewable' } });
  });

  correctionTest('is removed by the review of another user', async ({ admin, entry }) => {
    await postEntryReview(admin, entry, ['own_change']);

    expect(await listOwnChangeIds(admin)).toEqual([]);
  });

  correctionTest('returns after a second correction', async ({ supervisor, admin, entry }) => {
    await getSuccessBody(postEntryReview(admin, entry, ['own_change']));

    await correctEntry(supervisor, entry, '2026-03-02T18:00:00Z');

    expect(await listOwnChangeIds(admin)).toEqual([entry.id]);
  });
});

describe('a deleted time entry', () => {
  async function createDeletedEntry(owner, supervisor) {
    const entry = await createTimeEntry(owner, 'in', { at: startedAt });
    await getSuccessBody(supervisor.delete(`/time-entries/${entry.id}`, { reason: 'Day off' }));
    return entry;
  }

  function postDeletionReview(user, { id }) {
    const body = { recordType: 'deleted_time_entry', causes: ['own_change'] };
    return user.post(`/review-items/${id}/review`, body);
  }

  const deletionTest = test.extend('entry', ({ supervisor }) =>
    createDeletedEntry(supervisor, supervisor)
  );

  test('is no review item when another user deleted it', async ({ guard, supervisor }) => {
    await createDeletedEntry(guard, supervisor);

    expect(await listReviewIds(supervisor, 'own_change')).toEqual([]);
  });

  deletionTest('is a review item when its own user deleted it', async ({ admin, entry }) => {
    const { body } = await admin.get('/review-items');

    expect(body.items).toMatchObject([
      { id: entry.id, recordType: 'deleted_time_entry', causes: ['own_change'] },
    ]);
  });

  deletionTest('has audit entries under its recordId', async ({ admin, entry }) => {
    const { body } = await admin.get('/audit-entries', {
      siteId: entry.siteId,
      recordId: entry.id,
    });

    expect(body.items.map(({ action }) => action)).toEqual(['delete', 'create']);
  });

  deletionTest('returns 403 when its user marks it reviewed', async ({ supervisor, entry }) => {
    expect((await postDeletionReview(supervisor, entry)).status).toBe(403);
  });

  deletionTest(
    'is removed from the list by the review of another user',
    async ({ admin, entry }) => {
      await postDeletionReview(admin, entry);

      expect(await listReviewIds(admin, 'own_change')).toEqual([]);
    }
  );

  deletionTest('does not prevent the deletion of its site', async ({ admin, entry }) => {
    expect((await admin.delete(`/sites/${entry.siteId}`)).status).toBe(204);
  });
});
