import { describe, expect } from 'vitest';

import { idleEvacuationJob } from '../../src/evacuations/endService.js';
import { createFeedClient } from '../support/feedClient.js';
import {
  buildPerson,
  createRollCall,
  createRollCallWith,
  expectCounts,
  finishRollCall,
  getEvacuation,
  postPeople,
} from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import {
  buildVisitor,
  createCompletedVisit,
  createVisitor,
  createWalkIn,
  eraseVisitor,
} from '../support/visitFixtures.js';

const person = buildPerson();

function buildMark(minutes, fields) {
  return { ...person, safeAt: addMinutesToNow(minutes), ...fields };
}

function checkInVisitor(guard, { id }, minutes) {
  return createWalkIn(guard, {
    visitorId: id,
    visitor: undefined,
    checkInAt: addMinutesToNow(minutes),
  });
}

test('a person is safe when any roll call marks them', async ({ guard, supervisor }) => {
  const otherPerson = buildPerson();
  await createRollCallWith(supervisor, buildMark(-10), otherPerson);

  const rollCall = await createRollCallWith(guard, person, buildMark(-9, otherPerson));

  await expectCounts(guard, rollCall, { personCount: 2, safeCount: 2 });
});

test('merged visitors count as one person', async ({ guard, supervisor }) => {
  const { id } = await createVisitor(guard, buildVisitor('Jonas Berg'));
  const { id: duplicateId } = await createVisitor(guard, buildVisitor('Jonas Burg'));
  const people = [buildPerson({ id }), buildMark(-10, { id: duplicateId })];
  const rollCall = await createRollCallWith(guard, ...people);

  await supervisor.post(`/visitors/${id}/merge`, { duplicateId });

  await expectCounts(guard, rollCall, { personCount: 1, safeCount: 1 });
});

test('stores company and hostName', async ({ guard }) => {
  const details = { company: 'Northwind', hostName: 'Lena Fischer' };

  const rollCall = await createRollCallWith(guard, buildPerson(details));

  expect((await getEvacuation(guard, rollCall)).people).toMatchObject([details]);
});

test("a person's details are those of the earliest roll call", async ({ guard }) => {
  const details = { fullName: 'Jonas Lund', destination: 'Level 3' };
  await createRollCallWith(guard, { ...person, destination: 'Lobby' });
  const people = [{ ...person, ...details }];

  const rollCall = await createRollCall(guard, { startedAt: addMinutesToNow(-21), people });

  expect((await getEvacuation(guard, rollCall)).people).toMatchObject([details]);
});

describe('a withdrawal', () => {
  const mark = buildMark(-10);
  const withdrawal = { ...person, withdrawnAt: addMinutesToNow(-8) };
  const laterMark = buildMark(-6);
  const futureMark = buildMark(60);

  test.for([
    ['a mark, then its withdrawal', 0, [mark, withdrawal]],
    ['a withdrawal, then the earlier mark', 0, [withdrawal, mark]],
    ['a withdrawal at the time of the mark', 0, [mark, { ...person, withdrawnAt: mark.safeAt }]],
    ['a withdrawal, then a later mark', 1, [mark, withdrawal, laterMark]],
    ['a later mark, then the withdrawal', 1, [laterMark, withdrawal, mark]],
    ['a withdrawal, then a mark from a clock that is ahead', 0, [withdrawal, futureMark]],
    ['only a mark from a clock that is ahead', 1, [futureMark]],
  ])('%s gives safeCount %i', async ([, expectedCount, observations], { guard }) => {
    let rollCall;
    for (const observation of observations) rollCall = await createRollCallWith(guard, observation);

    await expectCounts(guard, rollCall, { safeCount: expectedCount });
  });

  test('remains after its roll call is deleted', async ({ guard, supervisor }) => {
    const rollCall = await createRollCallWith(supervisor, mark);
    const { id } = await createRollCallWith(guard, withdrawal);

    await supervisor.delete(`/roll-calls/${id}`);

    await expectCounts(guard, rollCall, { safeCount: 0 });
  });
});

describe('a check-in', () => {
  test.for([
    ['before', 1, -11],
    ['after', 0, -9],
  ])('%s the mark gives safeCount %i', async ([, expectedCount, minutes], { guard }) => {
    const visitor = await createVisitor(guard, buildVisitor('Jonas Berg'));
    const rollCall = await createRollCallWith(guard, buildMark(-10, { id: visitor.id }));

    await checkInVisitor(guard, visitor, minutes);

    await expectCounts(guard, rollCall, { safeCount: expectedCount });
  });

  test('after the evacuation has ended keeps the mark', async ({ guard }) => {
    const visitor = await createVisitor(guard, buildVisitor('Jonas Berg'));
    const rollCall = await createRollCallWith(guard, buildMark(-10, { id: visitor.id }));
    await finishRollCall(guard, rollCall, { finishedAt: addMinutesToNow(-5) });

    await checkInVisitor(guard, visitor, -1);

    await expectCounts(guard, rollCall, { safeCount: 1 });
  });
});

test('a clock-in cancels an earlier mark', async ({ guard }) => {
  const rollCall = await createRollCallWith(guard, buildMark(-10, { id: guard.id, kind: 'staff' }));

  await createTimeEntry(guard, 'in', { at: addMinutesToNow(-1) });

  await expectCounts(guard, rollCall, { safeCount: 0 });
});

test('a check-out sets checkedOutAt and does not make the person safe', async ({ guard }) => {
  const visit = await createWalkIn(guard, { checkInAt: addMinutesToNow(-60) });
  const rollCall = await createRollCallWith(guard, buildPerson({ id: visit.visitorId }));
  const checkOutAt = addMinutesToNow(-5);

  await guard.post(`/visits/${visit.id}/check-out`, { checkOutAt });

  const { people } = await getEvacuation(guard, rollCall);
  expect(people).toMatchObject([{ checkedOutAt: checkOutAt, safeAt: null }]);
});

test("omits the check-in of another site's visitor", async ({ guard, otherSiteAdmin }) => {
  const { visitorId } = await createWalkIn(otherSiteAdmin);

  const { people } = await createRollCallWith(guard, buildPerson({ id: visitorId }));

  expect(people).toMatchObject([{ checkedInAt: null }]);
});

describe('the change feed', () => {
  test('sends a mark as one entry and its roll call', async ({ guard, site }) => {
    const rollCall = await createRollCallWith(guard, person, buildPerson(), buildPerson());
    const feed = await createFeedClient(guard, site);
    await postPeople(guard, rollCall, [buildMark(-1)]);

    const { changes } = await feed.pullChanges();

    expect(changes.map(({ record }) => record)).toEqual([
      expect.not.objectContaining({ people: expect.anything() }),
      expect.objectContaining({ personId: person.id, safeAt: expect.any(String) }),
    ]);
  });

  test('sends the entry of a staff member who clocks out', async ({ guard, site }) => {
    await createTimeEntry(guard, 'in', { at: addMinutesToNow(-60) });
    await createRollCallWith(guard, buildPerson({ id: guard.id, kind: 'staff' }));
    const feed = await createFeedClient(guard, site);
    const { at } = await createTimeEntry(guard, 'out', { at: addMinutesToNow(-1) });

    const { changes } = await feed.pullChanges();

    expect(changes.at(-1).record).toMatchObject({ personId: guard.id, checkedOutAt: at });
  });
});

describe('the change feed updates checkedInAt', () => {
  /** The guard is marked safe at the start, and has clocked in since. */
  async function markAndClockIn(guard, startMinutes) {
    const people = [buildMark(startMinutes, { id: guard.id, kind: 'staff' })];
    const rollCall = await createRollCall(guard, { startedAt: people[0].safeAt, people });
    const { at } = await createTimeEntry(guard, 'in', { at: addMinutesToNow(-2) });
    return { rollCall, checkedInAt: at };
  }

  async function pullGuardEntry(feed, guard) {
    await feed.pullChanges();
    return Object.values(feed.records).find(({ personId }) => personId === guard.id);
  }

  test('when a late finish precedes the clock-in', async ({ guard, site }) => {
    const { rollCall } = await markAndClockIn(guard, -20);
    const feed = await createFeedClient(guard, site);

    await finishRollCall(guard, rollCall, { finishedAt: addMinutesToNow(-5) });

    expect(await pullGuardEntry(feed, guard)).toMatchObject({ checkedInAt: null });
  });

  test('when a roll call joins an ended evacuation', async ({ guard, supervisor, site }) => {
    const { rollCall, checkedInAt } = await markAndClockIn(guard, -20);
    await finishRollCall(guard, rollCall, { finishedAt: addMinutesToNow(-5) });
    const feed = await createFeedClient(guard, site);

    await createRollCall(supervisor, { evacuationId: rollCall.evacuationId });

    expect(await pullGuardEntry(feed, guard)).toMatchObject({ checkedInAt });
  });

  test('when a roll call without an open alert becomes idle', async ({ guard, site }) => {
    const { rollCall } = await markAndClockIn(guard, -60);
    const feed = await createFeedClient(guard, site);
    await db.query(`UPDATE roll_calls SET started_at = $2, last_marked_at = $2 WHERE id = $1`, [
      rollCall.id,
      addMinutesToNow(-241),
    ]);

    await idleEvacuationJob.runJob({ db });

    expect(await pullGuardEntry(feed, guard)).toMatchObject({ checkedInAt: null });
  });

  test('when a mark reopens an idle roll call', async ({ guard, site }) => {
    const { rollCall, checkedInAt } = await markAndClockIn(guard, -241);
    const feed = await createFeedClient(guard, site);

    await postPeople(guard, rollCall, [buildMark(-1)]);

    expect(await pullGuardEntry(feed, guard)).toMatchObject({ checkedInAt });
  });
});

describe.for(['visitor', 'unlisted'])('an erasure of a person of kind %s', (kind) => {
  const expectedPeople = [{ fullName: 'Erased visitor', company: null }];

  async function listAndErasePerson(guard, admin) {
    const { visitorId } = await createCompletedVisit(guard);
    const id = kind === 'visitor' ? visitorId : person.id;
    const erasedPerson = buildPerson({ id, kind, company: 'Northwind' });
    const rollCall = await createRollCallWith(guard, erasedPerson);
    await eraseVisitor(admin, visitorId);
    return { rollCall, erasedPerson };
  }

  test('removes fullName and company', async ({ guard, admin }) => {
    const { rollCall } = await listAndErasePerson(guard, admin);

    expect((await getEvacuation(guard, rollCall)).people).toMatchObject(expectedPeople);
  });

  test('also applies to a mark that arrives later', async ({ guard, admin }) => {
    const { erasedPerson } = await listAndErasePerson(guard, admin);

    const { people } = await createRollCallWith(guard, buildMark(0, erasedPerson));

    expect(people).toMatchObject(expectedPeople);
  });
});
