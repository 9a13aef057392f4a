import { describe, expect } from 'vitest';

import { omittedPeopleJob } from '../../src/rollCalls/omittedPeopleJob.js';
import { getSuccessBody } from '../support/fixtures.js';
import {
  createRollCall,
  createRollCallWith,
  expectCounts,
  finishRollCall,
  getEvacuation,
} from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { createShift, createTimeEntry } from '../support/timeEntryFixtures.js';
import { createWalkIn } from '../support/visitFixtures.js';

describe('finishing a roll call that omits someone on site', () => {
  test.for([
    [-15, 1],
    [-5, 0],
  ])(
    'at minute -10 with a check-in at minute %i gives personCount %i',
    async ([minutes, personCount], { guard }) => {
      await createWalkIn(guard, { checkInAt: addMinutesToNow(minutes) });
      const rollCall = await createRollCall(guard, { startedAt: addMinutesToNow(-20) });

      await finishRollCall(guard, rollCall, {
        finishedAt: addMinutesToNow(-10),
        addsOmittedPeople: true,
      });

      await expectCounts(guard, rollCall, { personCount, safeCount: 0 });
    }
  );

  test('adds a staff member who is on shift as missing', async ({ guard, supervisor }) => {
    await createTimeEntry(supervisor, 'in', { at: addMinutesToNow(-15) });
    const rollCall = await createRollCall(guard);

    await finishRollCall(guard, rollCall, { addsOmittedPeople: true });

    expect((await getEvacuation(guard, rollCall)).people).toMatchObject([
      { id: supervisor.id, kind: 'staff', safeAt: null },
    ]);
  });
});

describe.for([
  [-5, 1],
  [-25, 0],
])('a finish at minute -10 after a departure at minute %i', ([minutes, personCount]) => {
  async function finishAndGetEvacuation(guard) {
    const rollCall = await createRollCallWith(guard);
    const finish = { finishedAt: addMinutesToNow(-10), addsOmittedPeople: true };
    return getEvacuation(guard, await finishRollCall(guard, rollCall, finish));
  }

  test(`of a visitor gives personCount ${personCount}`, async ({ guard }) => {
    const { id } = await createWalkIn(guard, { checkInAt: addMinutesToNow(-30) });
    const checkOutAt = addMinutesToNow(minutes);
    await getSuccessBody(guard.post(`/visits/${id}/check-out`, { checkOutAt }));

    expect(await finishAndGetEvacuation(guard)).toMatchObject({ personCount, safeCount: 0 });
  });

  test(`of a staff member gives personCount ${personCount}`, async ({ guard }) => {
    await createShift(guard, addMinutesToNow(-30), addMinutesToNow(minutes));

    expect(await finishAndGetEvacuation(guard)).toMatchObject({ personCount, safeCount: 0 });
  });
});

describe('omittedPeopleJob after a finish at minute -10', () => {
  test.for([
    [-15, true, 1],
    [-5, true, 0],
    [-15, false, 0],
  ])(
    'with a late check-in of minute %i and addsOmittedPeople %s gives personCount %i',
    async ([minutes, addsOmittedPeople, personCount], { guard }) => {
      const rollCall = await createRollCallWith(guard);
      await finishRollCall(guard, rollCall, {
        finishedAt: addMinutesToNow(-10),
        addsOmittedPeople,
      });
      await createWalkIn(guard, { checkInAt: addMinutesToNow(minutes) });

      await omittedPeopleJob.runJob({ db });

      expect(await getEvacuation(guard, rollCall)).toMatchObject({ personCount, safeCount: 0 });
    }
  );
});
