import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { idleEvacuationJob } from '../../src/evacuations/endService.js';
import { listAlerts } from '../support/alertFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import {
  buildPerson,
  createIdleRollCall,
  createRollCall,
  finishRollCall,
  getEvacuation,
} from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';

function createRollCallAt(user, time, fields) {
  return createRollCall(user, { startedAt: `2026-03-02T${time}Z`, ...fields });
}

function mergeEvacuations(user, target, { evacuationId }) {
  return user.post(`/evacuations/${target.evacuationId}/merge`, { evacuationId });
}

describe('a new roll call', () => {
  test.for([
    ['02:05:00', 2],
    ['01:55:00', 2],
    ['02:05:01', 1],
    ['01:54:59', 1],
  ])('at %s leaves a 02:00 evacuation with %i roll calls', async ([time, count], { guard }) => {
    const first = await createRollCallAt(guard, '02:00:00');

    await createRollCallAt(guard, time);

    expect((await getEvacuation(guard, first)).rollCalls).toHaveLength(count);
  });

  test('is compared with the first roll call of an evacuation', async ({ guard }) => {
    await createRollCallAt(guard, '02:00:00');
    await createRollCallAt(guard, '02:04:00');

    const { id, evacuationId } = await createRollCallAt(guard, '02:08:00');

    expect(evacuationId).toBe(id);
  });

  test('joins evacuationId at any time', async ({ guard }) => {
    const { evacuationId } = await createRollCallAt(guard, '02:00:00');

    expect(await createRollCallAt(guard, '02:40:00', { evacuationId })).toMatchObject({
      evacuationId,
    });
  });

  test('joins the evacuation of the roll call whose ID is evacuationId', async ({ guard }) => {
    const { evacuationId } = await createRollCallAt(guard, '02:00:00');
    const { id } = await createRollCallAt(guard, '02:04:00');

    expect(await createRollCallAt(guard, '02:10:00', { evacuationId: id })).toMatchObject({
      evacuationId,
    });
  });

  test('does not join with isNewEvacuation', async ({ guard }) => {
    await createRollCallAt(guard, '02:00:00');

    const { id, evacuationId } = await createRollCallAt(guard, '02:01:00', {
      isNewEvacuation: true,
    });

    expect(evacuationId).toBe(id);
  });

  test('is accepted with an unknown evacuationId', async ({ guard }) => {
    const { id, evacuationId } = await createRollCall(guard, { evacuationId: randomUUID() });

    expect(evacuationId).toBe(id);
  });

  test("returns 404 for another site's evacuationId", async ({ guard, site, otherSiteAdmin }) => {
    const { evacuationId } = await createRollCall(otherSiteAdmin);

    const response = await guard.post('/roll-calls', { siteId: site.id, evacuationId });

    expect(response.status).toBe(404);
  });

  test('returns 400 for evacuationId with isNewEvacuation', async ({ guard, site }) => {
    const body = { siteId: site.id, evacuationId: randomUUID(), isNewEvacuation: true };

    expect((await guard.post('/roll-calls', body)).status).toBe(400);
  });
});

test('lists each evacuation once across pages, newest first', async ({ guard, site }) => {
  await createRollCallAt(guard, '02:00:00', { people: [buildPerson()] });
  await createRollCallAt(guard, '02:01:00', { people: [buildPerson()] });
  await createRollCallAt(guard, '03:00:00');
  const getPage = (query) =>
    getSuccessBody(guard.get('/evacuations', { siteId: site.id, ...query }));

  const firstPage = await getPage({ limit: 1 });
  const secondPage = await getPage({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { personCount: 0 },
    { personCount: 2 },
  ]);
});

describe('merging and separating', () => {
  const person = buildPerson();
  const markedPerson = { ...person, safeAt: '2026-03-02T02:21:00Z' };

  test('a merge combines the marks', async ({ guard, supervisor }) => {
    const first = await createRollCallAt(guard, '02:00:00', { people: [person] });
    const second = await createRollCallAt(guard, '02:20:00', { people: [markedPerson] });

    const response = await mergeEvacuations(supervisor, first, second);

    expect(response.body).toMatchObject({ personCount: 1, safeCount: 1 });
  });

  test('a roll call that names a merged evacuation joins the target', async ({ supervisor }) => {
    const first = await createRollCallAt(supervisor, '02:00:00');
    const second = await createRollCallAt(supervisor, '02:20:00');
    await mergeEvacuations(supervisor, first, second);

    const third = await createRollCallAt(supervisor, '02:30:00', {
      evacuationId: second.evacuationId,
    });

    expect(third.evacuationId).toBe(first.evacuationId);
  });

  test("a merge returns 404 for another site's evacuation", async ({
    supervisor,
    otherSiteAdmin,
  }) => {
    const target = await createRollCall(supervisor);

    const response = await mergeEvacuations(
      supervisor,
      target,
      await createRollCall(otherSiteAdmin)
    );

    expect(response.status).toBe(404);
  });

  test('the marks of a separated roll call no longer count', async ({ guard, supervisor }) => {
    const first = await createRollCallAt(guard, '02:20:00', { people: [markedPerson] });
    const second = await createRollCallAt(guard, '02:21:00', { people: [person] });

    await supervisor.post(`/roll-calls/${first.id}/separate`);

    expect(await getEvacuation(guard, second)).toMatchObject({ personCount: 1, safeCount: 0 });
  });
});

describe('the evacuation alert', () => {
  test('is raised once for concurrent roll calls', async ({ guard, supervisor, admin }) => {
    await Promise.all([guard, supervisor, admin].map((user) => createRollCall(user)));

    expect(await listAlerts(guard)).toMatchObject([{ type: 'evacuation' }]);
  });

  test.for([
    [29, 1],
    [31, 0],
  ])('a roll call that is %i minutes late raises %i', async ([minutes, count], { guard }) => {
    await createRollCall(guard, { startedAt: addMinutesToNow(-minutes) });

    expect(await listAlerts(guard)).toHaveLength(count);
  });

  test('stays open while a roll call is open', async ({ guard, supervisor }) => {
    await createRollCall(supervisor);

    await finishRollCall(guard, await createRollCall(guard));

    expect(await listAlerts(guard)).toHaveLength(1);
  });

  test('is resolved when the last roll call is finished', async ({ guard }) => {
    await finishRollCall(guard, await createRollCall(guard));

    expect(await listAlerts(guard)).toEqual([]);
  });

  test('is resolved when the only roll call is deleted', async ({ guard, supervisor }) => {
    const { id } = await createRollCall(guard);

    await supervisor.delete(`/roll-calls/${id}`);

    expect(await listAlerts(guard)).toEqual([]);
  });

  test('is resolved only for the source of a merge', async ({ supervisor }) => {
    const target = await createRollCall(supervisor);
    const source = await createRollCall(supervisor, { isNewEvacuation: true });

    await mergeEvacuations(supervisor, target, source);

    expect(await listAlerts(supervisor)).toMatchObject([{ causeId: target.evacuationId }]);
  });

  test('is resolved by the job after 4 hours without a mark', async ({ guard }) => {
    await createIdleRollCall(guard);

    await idleEvacuationJob.runJob({ db });

    expect(await listAlerts(guard)).toEqual([]);
  });
});
