import { describe, expect } from 'vitest';

import { countSiteRows, selectAuditEntries } from '../support/fixtures.js';
import {
  buildPerson,
  createRollCall,
  finishRollCall,
  postPeople,
} from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { createCompletedVisit, eraseVisitor } from '../support/visitFixtures.js';

const SAFE_AT = '2026-03-02T02:05:00.000Z';

test('sums personCount and safeCount over all batches', async ({ guard }) => {
  const rollCall = await createRollCall(guard, { people: [buildPerson({ safeAt: SAFE_AT })] });
  await postPeople(guard, rollCall, [buildPerson(), buildPerson({ kind: 'staff' })]);

  expect(await finishRollCall(guard, rollCall)).toMatchObject({ personCount: 3, safeCount: 1 });
});

test('updates safeAt when a person ID is sent again', async ({ guard }) => {
  const person = buildPerson();
  const rollCall = await createRollCall(guard, { people: [person] });

  await postPeople(guard, rollCall, [{ ...person, safeAt: SAFE_AT }]);

  expect(await finishRollCall(guard, rollCall)).toMatchObject({ people: [{ safeAt: SAFE_AT }] });
});

test('accepts a batch of 50 people with maximum-length fields', async ({ guard }) => {
  const text = '𠮷'.repeat(200);
  const people = Array.from({ length: 50 }, () =>
    buildPerson({ fullName: text, destination: text, safeAt: SAFE_AT })
  );

  const response = await postPeople(guard, await createRollCall(guard), people);

  expect(response.status).toBe(204);
});

test.for([
  ['51 people', Array.from({ length: 51 }, buildPerson), 'people'],
  ['one person twice', Array(2).fill(buildPerson()), 'people'],
  ['a blank name', [buildPerson({ fullName: ' ' })], 'people.0.fullName'],
])('returns 400 for %s', async ([, people, expectedField], { guard }) => {
  const response = await postPeople(guard, await createRollCall(guard), people);

  expect(response).toMatchObject({ status: 400, body: { field: expectedField } });
});

test('accepts a second create with the ID of an unfinished roll call', async ({ guard, site }) => {
  const { id } = await createRollCall(guard);

  await createRollCall(guard, { id });

  expect(await countSiteRows('roll_calls', site)).toBe(1);
});

test("returns 409 for the ID of another site's roll call", async ({
  guard,
  site,
  otherSiteAdmin,
}) => {
  const { id } = await createRollCall(otherSiteAdmin);

  const response = await guard.post('/roll-calls', { id, siteId: site.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});

test('returns 409 for adding people to a finished roll call', async ({ guard }) => {
  const rollCall = await finishRollCall(guard, await createRollCall(guard));

  const response = await postPeople(guard, rollCall, [buildPerson()]);

  expect(response).toMatchObject({ status: 409, body: { code: 'roll_call_finished' } });
});

test("returns 403 for adding people to another user's roll call", async ({ guard, supervisor }) => {
  const response = await postPeople(supervisor, await createRollCall(guard), [buildPerson()]);

  expect(response.status).toBe(403);
});

test('clamps a finishedAt that precedes startedAt', async ({ guard }) => {
  const rollCall = await createRollCall(guard, { startedAt: '2026-03-02T02:00:00Z' });

  const { finishedAt } = await finishRollCall(guard, rollCall, {
    finishedAt: '2026-03-02T01:00:00Z',
  });

  expect(finishedAt).toBe('2026-03-02T02:00:00.000Z');
});

test("lists all users' roll calls, newest first", async ({ guard, supervisor, site }) => {
  await createRollCall(supervisor, { startedAt: '2026-03-01T02:00:00Z' });
  await createRollCall(guard, { startedAt: '2026-03-02T02:00:00Z' });

  const response = await guard.get('/roll-calls', { siteId: site.id });

  expect(response.body.items).toMatchObject([{ guardId: guard.id }, { guardId: supervisor.id }]);
});

test('deletes a roll call for a supervisor', async ({ guard, supervisor, site }) => {
  const { id } = await createRollCall(guard, { people: [buildPerson()] });

  await supervisor.delete(`/roll-calls/${id}`);

  expect(await countSiteRows('roll_calls', site)).toBe(0);
});

test('returns 403 when a guard deletes their roll call', async ({ guard }) => {
  const { id } = await createRollCall(guard);

  const response = await guard.delete(`/roll-calls/${id}`);

  expect(response.status).toBe(403);
});

describe('the audit log', () => {
  /** Creates, finishes and deletes a roll call. Returns its audit entries. */
  async function runEveryWrite(supervisor) {
    const rollCall = await createRollCall(supervisor, { people: [buildPerson()] });
    await finishRollCall(supervisor, rollCall);
    await supervisor.delete(`/roll-calls/${rollCall.id}`);
    return selectAuditEntries(rollCall.id);
  }

  test('has a row for each write', async ({ supervisor }) => {
    const actions = (await runEveryWrite(supervisor)).map(({ action }) => action);

    expect(actions.sort()).toEqual(['create', 'delete', 'finish', 'update']);
  });

  test("contains no person's name", async ({ supervisor }) => {
    expect(JSON.stringify(await runEveryWrite(supervisor))).not.toContain('Jonas');
  });
});

test("replaces an erased visitor's name with the placeholder", async ({ guard, admin }) => {
  const { visitorId } = await createCompletedVisit(guard);
  await eraseVisitor(admin, visitorId);

  const { people } = await createRollCall(guard, { people: [buildPerson({ id: visitorId })] });

  expect(people).toMatchObject([{ fullName: 'Erased visitor' }]);
});
