import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  buildPassEntry,
  createPass,
  createPassEntry,
  revokePass,
} from '../support/recurringPassFixtures.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test } from '../support/siteTest.js';
import { createWalkIn, listReviewCauses, listVisitorNames } from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

// Wednesday 4 March, 00:30, in the site's timezone. In UTC it is still Tuesday.
const WEDNESDAY_TIMESTAMP = '2026-03-03T16:30:00.000Z';

const INVALID_PASSES = [
  ['pass_not_yet_valid', { firstDate: '2026-03-05' }],
  ['pass_expired', { lastDate: '2026-03-03' }],
  ['pass_wrong_weekday', { weekdays: [2, 4] }],
];

/** @param dayAndTime In March 2026, such as `04T08:00`. */
function getTimestamp(dayAndTime) {
  return `2026-03-${dayAndTime}:00.000Z`;
}

function postEntry(user, pass, dayAndTime) {
  return createPassEntry(user, pass, { checkInAt: getTimestamp(dayAndTime), isDelayed: true });
}

function postCheckOut(user, visit, dayAndTime) {
  const body = { checkOutAt: getTimestamp(dayAndTime), isDelayed: true };
  return getSuccessBody(user.post(`/visits/${visit.id}/check-out`, body));
}

async function postStay(user, pass, start, end) {
  return postCheckOut(user, await postEntry(user, pass, start), end);
}

async function listStays(user, pass) {
  const { items } = await getSuccessBody(user.get('/visits', { siteId: pass.siteId }));
  return items
    .filter((visit) => visit.recurringPassId === pass.id)
    .reverse()
    .map(({ checkInAt, checkOutAt }) => [checkInAt.slice(8, 16), checkOutAt?.slice(8, 16) ?? null]);
}

describe('an entry', () => {
  test('is its own visit each time', async ({ guard }) => {
    const pass = await createPass(guard);
    await postStay(guard, pass, '04T08:00', '04T12:00');

    await createPassEntry(guard, pass, { checkInAt: getTimestamp('04T13:00') });

    expect(await listStays(guard, pass)).toEqual([
      ['04T08:00', '04T12:00'],
      ['04T13:00', null],
    ]);
  });

  test("is valid on firstDate and lastDate in the site's timezone", async ({ guard }) => {
    const dates = { firstDate: '2026-03-04', lastDate: '2026-03-04' };
    const pass = await createPass(guard, { ...dates, weekdays: [3] });

    const visit = await createPassEntry(guard, pass, { checkInAt: WEDNESDAY_TIMESTAMP });

    expect(visit).toMatchObject({ status: 'on_site', visitorId: pass.visitorId, flags: [] });
  });

  test.for(INVALID_PASSES)('returns 422 %s', async ([code, fields], { guard }) => {
    const body = buildPassEntry(await createPass(guard, fields), {
      checkInAt: WEDNESDAY_TIMESTAMP,
    });

    expect(await guard.post('/visits', body)).toMatchObject({ status: 422, body: { code } });
  });

  test('returns 422 pass_revoked', async ({ guard }) => {
    const pass = await revokePass(guard, await createPass(guard));

    const response = await guard.post('/visits', buildPassEntry(pass));

    expect(response).toMatchObject({ status: 422, body: { code: 'pass_revoked' } });
  });

  test("returns 422 pass_deleted for another site's pass", async ({ guard, otherSiteAdmin }) => {
    const { id: recurringPassId } = await createPass(otherSiteAdmin);
    const body = buildPassEntry(await createPass(guard), { recurringPassId });

    const response = await guard.post('/visits', body);

    expect(response).toMatchObject({ status: 422, body: { code: 'pass_deleted' } });
  });

  test('returns 409 when the holder is on site as a walk-in', async ({ guard }) => {
    const { visitorId } = await createWalkIn(guard);
    const pass = await createPass(guard, { visitor: undefined, visitorId });

    const response = await guard.post('/visits', buildPassEntry(pass));

    expect(response).toMatchObject({ status: 409, body: { code: 'already_on_site' } });
  });

  test("replaces another gate's walk-in with the holder's name and phone number", async ({
    guard,
  }) => {
    const visitor = { fullName: 'Kofi Mensah', phone: '+60 12-555 0142' };
    const pass = await createPass(guard, { visitor });
    await createWalkIn(guard, { visitor });

    await createPassEntry(guard, pass);

    expect(await listVisitorNames(guard, { status: 'on_site' })).toEqual(['Kofi Mensah']);
  });

  test('stays apart from that of another holder with the same name and phone number', async ({
    guard,
  }) => {
    const visitor = { fullName: 'Kofi Mensah', phone: '+60 12-555 0142' };
    await createPassEntry(guard, await createPass(guard, { visitor }));
    const pass = await createPass(guard, { visitor });

    const visit = await createPassEntry(guard, pass);

    expect(visit).toMatchObject({ visitorId: pass.visitorId, flags: [] });
  });

  test('returns 409 to one of two concurrent gates', async ({ guard, otherGuard }) => {
    const pass = await createPass(guard);

    const statuses = await sendRequestsDuringRowLock('visitors', pass.visitorId, [
      guard.post('/visits', buildPassEntry(pass)),
      otherGuard.post('/visits', buildPassEntry(pass)),
    ]);

    expect(statuses.sort()).toEqual([201, 409]);
  });

  test('is matched against the watchlist', async ({ guard, supervisor }) => {
    const pass = await createPass(guard);
    await createWatchlistEntry(supervisor, { fullName: 'Kofi Mensah' });

    const visit = await createPassEntry(guard, pass);

    expect(visit.watchlistMatch).toMatchObject({ outcome: 'admitted', isFlagged: true });
  });

  test("does not replace the holder's corrected name", async ({ guard }) => {
    const pass = await createPass(guard);
    await getSuccessBody(guard.patch(`/visitors/${pass.visitorId}`, { fullName: 'Kofi Mensa' }));

    const visit = await createPassEntry(guard, pass);

    expect(visit.visitor.fullName).toBe('Kofi Mensa');
  });
});

describe('a delayed entry', () => {
  test.for(INVALID_PASSES)('is reviewed for %s', async ([cause, fields], { supervisor }) => {
    const pass = await createPass(supervisor, fields);

    const visit = await postEntry(supervisor, pass, '03T16:30');

    expect(await listReviewCauses(supervisor, visit)).toContain(cause);
  });

  test('is reviewed for pass_revoked', async ({ guard, supervisor }) => {
    const pass = await revokePass(supervisor, await createPass(guard));

    const visit = await createPassEntry(guard, pass, { isDelayed: true });

    expect(await listReviewCauses(supervisor, visit)).toEqual(['pass_revoked']);
  });

  test('is recorded after the pass and its holder were deleted', async ({ guard }) => {
    const pass = await createPass(guard);
    await getSuccessBody(guard.delete(`/recurring-passes/${pass.id}`));
    await getSuccessBody(guard.delete(`/visitors/${pass.visitorId}`));

    const visit = await createPassEntry(guard, pass, { isDelayed: true });

    expect(visit).toMatchObject({
      recurringPassId: pass.id,
      visitor: { fullName: 'Kofi Mensah' },
      flags: ['pass_deleted'],
    });
  });

  test.for(['04T08:05', '06T08:00'])(
    'at %s is merged with the visit that is on site',
    async (dayAndTime, { guard, otherGuard }) => {
      const pass = await createPass(guard);
      await postEntry(guard, pass, '04T08:00');

      await postEntry(otherGuard, pass, dayAndTime);

      expect(await listStays(guard, pass)).toEqual([['04T08:00', null]]);
    }
  );

  test('leaves its ID as an alias of the visit with which it is merged', async ({ guard }) => {
    const id = randomUUID();
    const pass = await createPass(guard);
    await createPassEntry(guard, pass);

    const visit = await createPassEntry(guard, pass, { id, isDelayed: true });

    expect(visit.aliasIds).toEqual([id]);
  });

  test('flags the visit with which it is merged', async ({ guard, otherGuard }) => {
    const pass = await createPass(guard);
    const { id } = await postEntry(guard, pass, '04T08:00');
    await revokePass(guard, pass);

    const visit = await postEntry(otherGuard, pass, '04T09:00');

    expect(visit).toMatchObject({ id, flags: ['pass_revoked'] });
  });

  test('does not put a holder on site who has left since', async ({ guard, otherGuard }) => {
    const pass = await createPass(guard);
    await postStay(guard, pass, '04T08:10', '04T17:00');

    await postEntry(otherGuard, pass, '04T08:00');

    expect(await listStays(guard, pass)).toEqual([['04T08:10', '04T17:00']]);
  });

  test('is separated from a later open stay by its check-out', async ({ guard, otherGuard }) => {
    const pass = await createPass(guard);
    await postEntry(guard, pass, '05T08:00');

    await postStay(otherGuard, pass, '04T08:00', '04T12:00');

    expect(await listStays(guard, pass)).toEqual([
      ['04T08:00', '04T12:00'],
      ['05T08:00', null],
    ]);
  });

  test('is separated from a later completed stay by its check-out', async ({
    guard,
    otherGuard,
  }) => {
    const pass = await createPass(guard);
    await postStay(guard, pass, '04T13:00', '04T17:00');

    await postStay(otherGuard, pass, '04T08:00', '04T12:00');

    expect(await listStays(guard, pass)).toEqual([
      ['04T08:00', '04T12:00'],
      ['04T13:00', '04T17:00'],
    ]);
  });
});

test("a delayed check-out of an earlier day's visit ends the current stay", async ({ guard }) => {
  const pass = await createPass(guard);
  const earlierVisit = await postStay(guard, pass, '04T08:00', '04T17:00');
  await postEntry(guard, pass, '05T06:00');

  await postCheckOut(guard, earlierVisit, '05T20:00');

  expect(await listStays(guard, pass)).toEqual([
    ['04T08:00', '04T17:00'],
    ['05T06:00', '05T20:00'],
  ]);
});
