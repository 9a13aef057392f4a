import { describe, expect } from 'vitest';

import { countSiteRows, createUser, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry, postTimeEntry } from '../support/timeEntryFixtures.js';

const OUTSIDE_POSITION = { lat: 0.027 };
const FLAGGED_POSITIONS = [
  ['outside_zone', OUTSIDE_POSITION],
  ['low_accuracy', { lat: 0.027, accuracyM: 5000 }],
  ['mock_location', { isMockLocation: true }],
  ['no_position', { lat: null, lng: null, accuracyM: null }],
];

describe('the position', () => {
  test.for([
    [0.001798, false],
    [0.001799, true],
  ])('at latitude %s has outsideZone %s', async ([lat, outsideZone], { guard }) => {
    const entry = await createTimeEntry(guard, 'in', { lat, overrideReason: 'At the fence' });

    expect(entry.outsideZone).toBe(outsideZone);
  });

  test.for(FLAGGED_POSITIONS)('requires a reason for %s', async ([, position], { guard }) => {
    const response = await postTimeEntry(guard, 'in', position);

    expect(response).toMatchObject({ status: 400, body: { field: 'overrideReason' } });
  });

  test.for(FLAGGED_POSITIONS)(
    'is flagged %s when overrideReason is set',
    async ([flag, position], { guard }) => {
      const entry = await createTimeEntry(guard, 'in', { ...position, overrideReason: ' Escort ' });

      expect(entry).toMatchObject({ flags: [flag], overrideReason: 'Escort' });
    }
  );

  test('outside the zone returns 400 for a blank overrideReason', async ({ guard }) => {
    const response = await postTimeEntry(guard, 'in', { ...OUTSIDE_POSITION, overrideReason: ' ' });

    expect(response).toMatchObject({ status: 400, body: { field: 'overrideReason' } });
  });

  test("ignores the request's distanceM, outsideZone and flags", async ({ guard }) => {
    const entry = await createTimeEntry(guard, 'in', {
      ...OUTSIDE_POSITION,
      overrideReason: 'Escort',
      distanceM: 0,
      outsideZone: false,
      flags: [],
    });

    expect(entry).toMatchObject({ distanceM: expect.closeTo(3002.26), outsideZone: true });
  });
});

test.for([
  ['lat', { lat: 91 }],
  ['lng', { lng: '101.7' }],
  ['accuracyM', { accuracyM: -1 }],
  ['lat', { accuracyM: null }],
  ['kind', { kind: 'break' }],
  ['at', { at: 'yesterday' }],
  ['overrideReason', { overrideReason: 'x'.repeat(201) }],
])('returns 400 for an invalid %s', async ([field, fields], { guard }) => {
  const response = await postTimeEntry(guard, 'in', fields);

  expect(response).toMatchObject({ status: 400, body: { field } });
});

describe('the entry timestamp', () => {
  test.for([
    [-6, ['delayed_sync']],
    [-4, []],
    [4, []],
    [6, ['clock_skew']],
  ])('%s minutes from receivedAt has the flags %j', async ([minuteCount, flags], { guard }) => {
    const entry = await createTimeEntry(guard, 'in', { at: addMinutesToNow(minuteCount) });

    expect(entry.flags).toEqual(flags);
  });

  test('is clamped to receivedAt when it is in the future', async ({ guard }) => {
    const entry = await createTimeEntry(guard, 'in', { at: '2999-01-01T00:00:00.000Z' });

    expect(entry).toMatchObject({ at: entry.receivedAt, deviceAt: '2999-01-01T00:00:00.000Z' });
  });

  test('is unchanged when the entry is delayed', async ({ guard }) => {
    const entry = await createTimeEntry(guard, 'in', { at: '2026-03-02T08:00:00+08:00' });

    expect(entry.at).toBe('2026-03-02T00:00:00.000Z');
  });

  test("of a live clock-out is clamped to its clock-in's", async ({ guard }) => {
    const { inEntry, outEntry } = await createShift(guard, addMinutesToNow(0), addMinutesToNow(-1));

    expect(outEntry.at).toBe(inEntry.at);
  });
});

describe('sequence validation', () => {
  test('returns 409 for a second live clock-in at another site', async ({ site, otherSite }) => {
    const guard = await createUser('guard', [site, otherSite]);
    await createTimeEntry(guard, 'in');

    const response = await postTimeEntry(guard, 'in', { siteId: otherSite.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'already_clocked_in' } });
  });

  test('returns 409 for a live clock-out without a clock-in', async ({ guard }) => {
    const response = await postTimeEntry(guard, 'out');

    expect(response).toMatchObject({ status: 409, body: { code: 'not_clocked_in' } });
  });

  test('is separate for each user', async ({ guard, supervisor }) => {
    await createTimeEntry(guard, 'in');

    expect((await postTimeEntry(supervisor, 'in')).status).toBe(201);
  });

  test('accepts one of six concurrent clock-ins', async ({ site, guard }) => {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => postTimeEntry(guard, 'in'))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
    expect(await countSiteRows('time_entries', site)).toBe(1);
  });

  test.for([
    ['after', -30],
    ['before', -90],
  ])('flags a delayed clock-in directly %s another', async ([, minuteCount], { guard }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-60) });

    const entry = await createTimeEntry(guard, 'in', { at: addMinutesToNow(minuteCount) });

    expect(entry.flags).toEqual(['delayed_sync', 'out_of_sequence']);
  });

  test('flags a delayed clock-out without a clock-in', async ({ guard }) => {
    const entry = await createTimeEntry(guard, 'out', { at: addMinutesToNow(-60) });

    expect(entry.flags).toEqual(['delayed_sync', 'out_of_sequence']);
  });

  test('flags a delayed clock-out with a clock-in only as delayed_sync', async ({ guard }) => {
    const { outEntry } = await createShift(guard, addMinutesToNow(-600), addMinutesToNow(-120));

    expect(outEntry.flags).toEqual(['delayed_sync']);
  });
});

test('returns the first clock-in to a retry', async ({ guard }) => {
  const postClockIn = () => postTimeEntry(guard, 'in').set('Idempotency-Key', 'key-1');
  const { body } = await postClockIn();

  expect(await postClockIn()).toMatchObject({ status: 201, body });
});

test('sets userId to the signed-in user', async ({ guard, supervisor }) => {
  const entry = await createTimeEntry(supervisor, 'in', { userId: guard.id });

  expect(entry.userId).toBe(supervisor.id);
});

test('returns 403 for another site', async ({ guard, otherSite }) => {
  const response = await postTimeEntry(guard, 'in', { siteId: otherSite.id });

  expect(response.status).toBe(403);
});

test('writes an audit row for a clock-in', async ({ guard }) => {
  const { id } = await createTimeEntry(guard, 'in');

  expect(await selectAuditEntries(id)).toMatchObject([{ actorId: guard.id, action: 'create' }]);
});
