import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { buildPerson, createRollCall, getEvacuation } from '../support/rollCallFixtures.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import {
  buildGateFields,
  buildWalkIn,
  checkOutVisit,
  createWalkIn,
  listReviewCauses,
  listVisits,
  mergeVisitors,
} from '../support/visitFixtures.js';

const VEHICLE = { plate: 'WXY 4821', type: 'van', colour: null };

describe('a walk-in that two gates register', () => {
  test('is one visit of one visitor', async ({ guard, otherGuard, site }) => {
    const { id, visitorId } = await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22, { visitor: { fullName: 'berg jonas' } });

    await expectFeedToFollow(site, () => createWalkIn(otherGuard, fields));

    expect(await listVisits(guard)).toMatchObject([
      { id, visitorId, aliasIds: [fields.id], flags: [] },
    ]);
  });

  test('is one visit when the requests are simultaneous', async ({ guard, otherGuard }) => {
    await Promise.all(
      [guard, otherGuard, guard].map((user) => createWalkIn(user, buildGateFields(0)))
    );

    expect(await listVisits(guard)).toHaveLength(1);
  });

  test("keeps the second gate's observation for review", async ({
    guard,
    otherGuard,
    supervisor,
    site,
  }) => {
    await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22, { destination: 'Dock 2' });

    await createWalkIn(otherGuard, fields);

    const response = await supervisor.get('/audit-entries', { siteId: site.id });
    expect(response.body.items.find(({ action }) => action === 'repeat_check_in')).toMatchObject({
      actorId: otherGuard.id,
      newValues: {
        observedAt: fields.checkInAt,
        observedDetails: { destination: 'Dock 2' },
        flags: ['check_in_mismatch'],
      },
    });
  });

  test("is one person in the gates' roll calls", async ({ guard, otherGuard }) => {
    const { visitorId } = await createWalkIn(guard, buildGateFields(-20));
    const rollCall = await createRollCall(guard, { people: [buildPerson({ id: visitorId })] });
    const fields = buildGateFields(-22);

    await createWalkIn(otherGuard, fields);
    await createRollCall(otherGuard, {
      people: [buildPerson({ id: fields.visitor.id, safeAt: addMinutesToNow(0) })],
    });

    expect(await getEvacuation(guard, rollCall)).toMatchObject({ personCount: 1, safeCount: 1 });
  });

  test('is one person in a roll call that has both IDs', async ({ guard, otherGuard }) => {
    const { visitorId } = await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22);
    await createWalkIn(otherGuard, fields);

    const rollCall = await createRollCall(guard, {
      people: [
        buildPerson({ id: visitorId }),
        buildPerson({ id: fields.visitor.id, safeAt: addMinutesToNow(0) }),
      ],
    });

    expect(rollCall).toMatchObject({ personCount: 1, safeCount: 1 });
  });

  test("is checked out by the second gate's ID", async ({ guard, otherGuard }) => {
    const { id } = await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22);
    await createWalkIn(otherGuard, fields);

    expect(await checkOutVisit(otherGuard, fields, 0)).toMatchObject({ id, status: 'completed' });
  });

  test('accepts the check-out of each gate', async ({ guard, otherGuard }) => {
    const visit = await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22);
    await createWalkIn(otherGuard, fields);
    const { checkOutAt } = await checkOutVisit(guard, visit, -2);

    expect(await checkOutVisit(otherGuard, fields, 0)).toMatchObject({ id: visit.id, checkOutAt });
  });

  test('stays completed when the second arrives after the check-out', async ({
    guard,
    otherGuard,
  }) => {
    await checkOutVisit(guard, await createWalkIn(guard, buildGateFields(-20)), -5);

    await createWalkIn(otherGuard, buildGateFields(-22));

    expect(await listVisits(guard)).toMatchObject([{ status: 'completed' }]);
  });

  test('returns duplicate_id when the second is sent again as a new request', async ({ guard }) => {
    await createWalkIn(guard, buildGateFields(-20));
    const fields = buildGateFields(-22);
    await createWalkIn(guard, fields);

    const response = await guard.post('/visits', buildWalkIn(guard, fields));

    expect(response.body.code).toBe('duplicate_id');
  });
});

describe('a check-out between two merged walk-ins restores both', () => {
  const OTHER_DETAILS = { hostName: 'Omar Haddad', vehicle: VEHICLE };

  test.for(['on_site', 'completed'])(
    'when the later stay is %s',
    async (status, { guard, otherGuard, site }) => {
      const laterVisit = await createWalkIn(guard, buildGateFields(-20));
      if (status === 'completed') await checkOutVisit(guard, laterVisit, -5);
      const fields = buildGateFields(-120, OTHER_DETAILS);
      await createWalkIn(otherGuard, fields);

      await expectFeedToFollow(site, () =>
        checkOutVisit(otherGuard, laterVisit, -100, { isDelayed: status === 'completed' })
      );

      expect(await listVisits(guard)).toMatchObject([
        { id: laterVisit.id, status, hostName: 'Priya Nair', vehicle: null, aliasIds: [] },
        { id: fields.id, status: 'completed', checkInBy: otherGuard.id, ...OTHER_DETAILS },
      ]);
    }
  );

  test('when the merged walk-in is the later one', async ({ guard, otherGuard }) => {
    const earlierVisit = await createWalkIn(guard, buildGateFields(-120));
    const fields = buildGateFields(-20, OTHER_DETAILS);
    await createWalkIn(otherGuard, fields);

    await checkOutVisit(guard, earlierVisit, -100);

    expect(await listVisits(guard)).toMatchObject([
      { id: fields.id, status: 'on_site', ...OTHER_DETAILS },
      { id: earlierVisit.id, status: 'completed', vehicle: null },
    ]);
  });
});

test('a return after the check-out is a new visit', async ({ guard }) => {
  await checkOutVisit(guard, await createWalkIn(guard, buildGateFields(-20)), -5);

  await createWalkIn(guard, buildGateFields(0));

  expect(await listVisits(guard)).toMatchObject([{ status: 'on_site' }, { status: 'completed' }]);
});

test('a return that overlaps the check-out request is a new visit', async ({ guard }) => {
  const { id, visitorId } = await createWalkIn(guard, buildGateFields(-20));

  await sendRequestsDuringRowLock('visitors', visitorId, [
    guard.post(`/visits/${id}/check-out`, { checkOutAt: addMinutesToNow(-5) }),
    guard.post('/visits', buildWalkIn(guard, buildGateFields(0))),
  ]);

  expect(await listVisits(guard)).toMatchObject([{ status: 'on_site' }, { status: 'completed' }]);
});

describe('without mergesDuplicates', () => {
  function createDefaultWalkIn(user, fields) {
    return createWalkIn(user, { mergesDuplicates: undefined, ...fields });
  }

  test('walk-ins of one visitor are one visit', async ({ guard }) => {
    const { visitorId } = await createDefaultWalkIn(guard);
    const id = randomUUID();

    await createDefaultWalkIn(guard, { id, visitorId, visitor: undefined });

    expect(await listVisits(guard)).toMatchObject([{ aliasIds: [id] }]);
  });

  test('a walk-in 13 hours after a visit without a check-out is flagged', async ({ guard }) => {
    const { visitorId } = await createDefaultWalkIn(guard, { checkInAt: addMinutesToNow(-780) });

    const visit = await createDefaultWalkIn(guard, { visitorId, visitor: undefined });

    expect(visit).toMatchObject({ aliasIds: [], flags: ['possible_duplicate'] });
  });

  test('a return dated 2 minutes before the check-out is a new visit', async ({ guard }) => {
    const { visitor } = await checkOutVisit(
      guard,
      await createWalkIn(guard, buildGateFields(-60)),
      0
    );

    const visit = await createDefaultWalkIn(guard, { visitor, checkInAt: addMinutesToNow(-2) });

    expect(visit).toMatchObject({ status: 'on_site', flags: [] });
  });

  describe("another guard's new visitor with the same name and phone", () => {
    function buildDefaultFields(minuteOffset) {
      return buildGateFields(minuteOffset, { mergesDuplicates: undefined });
    }

    test('is one visit', async ({ guard, otherGuard, site }) => {
      const { id } = await createWalkIn(guard, buildGateFields(-20));
      const fields = buildDefaultFields(-22);

      await expectFeedToFollow(site, () => createWalkIn(otherGuard, fields));

      expect(await listVisits(guard)).toMatchObject([{ id, aliasIds: [fields.id], flags: [] }]);
    });

    test.for(['on_site', 'completed'])(
      'is checked out by its own ID when the first visit is %s',
      async (status, { guard, otherGuard }) => {
        const visit = await createWalkIn(guard, buildGateFields(-20));
        if (status === 'completed') await checkOutVisit(guard, visit, -2);
        const fields = buildDefaultFields(-22);
        await createWalkIn(otherGuard, fields);

        await checkOutVisit(otherGuard, fields, -1);

        expect(await listVisits(guard)).toMatchObject([{ id: visit.id, status: 'completed' }]);
      }
    );

    test('is its own visit after an earlier check-out', async ({ guard, otherGuard }) => {
      const { id } = await createWalkIn(guard, buildGateFields(-20));
      const fields = buildDefaultFields(-120);
      await createWalkIn(otherGuard, fields);

      await checkOutVisit(otherGuard, fields, -100);

      expect(await listVisits(guard)).toMatchObject([
        { id, status: 'on_site' },
        { id: fields.id, status: 'completed' },
      ]);
    });
  });

  test("one guard's second visitor with the same name and phone is flagged", async ({ guard }) => {
    await createDefaultWalkIn(guard);

    const visit = await createDefaultWalkIn(guard);

    expect(visit).toMatchObject({ aliasIds: [], flags: ['possible_duplicate'] });
  });
});

test.for([
  ['phone', { visitor: { phone: '+60 12-555 0142' } }],
  ['email', { visitor: { email: 'JB@example.com' } }],
  ['plate', { vehicle: { ...VEHICLE, plate: 'WXY-4821' } }],
])('a similar name with the same %s is flagged', async ([, { visitor, vehicle }], { guard }) => {
  await createWalkIn(
    guard,
    buildGateFields(-20, { visitor: { email: 'jb@example.com' }, vehicle: VEHICLE })
  );
  const similarVisitor = { fullName: 'Jonas Erik Berg', phone: '019 777 3310', ...visitor };

  const visit = await createWalkIn(guard, buildGateFields(0, { visitor: similarVisitor, vehicle }));

  expect(visit.flags).toEqual(['possible_duplicate']);
});

describe('the same name with another phone', () => {
  async function createSimilarWalkIns(guard) {
    return [
      await createWalkIn(guard, buildGateFields(-20)),
      await createWalkIn(guard, buildGateFields(0, { visitor: { phone: '019 777 3310' } })),
    ];
  }

  test('is a second visit on the review list', async ({ guard, supervisor }) => {
    const [, secondVisit] = await createSimilarWalkIns(guard);

    expect(await listVisits(guard)).toHaveLength(2);
    expect(await listReviewCauses(supervisor, secondVisit)).toEqual(['possible_duplicate']);
  });

  test('is one person in a roll call that finishes after a merge', async ({
    guard,
    supervisor,
  }) => {
    const visitorIds = (await createSimilarWalkIns(guard)).map((visit) => visit.visitorId);
    const rollCall = await createRollCall(guard, {
      people: visitorIds.map((id) => buildPerson({ id })),
    });
    await mergeVisitors(supervisor, ...visitorIds);

    const response = await guard.post(`/roll-calls/${rollCall.id}/finish`, {
      finishedAt: addMinutesToNow(0),
    });

    expect(response.body).toMatchObject({ personCount: 1 });
  });

  test('leaves the review list with a merge', async ({ guard, supervisor }) => {
    const [firstVisit, secondVisit] = await createSimilarWalkIns(guard);

    await mergeVisitors(supervisor, firstVisit.visitorId, secondVisit.visitorId);

    expect(await listVisits(guard)).toMatchObject([{ flags: [] }]);
  });
});
