import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { getSuccessBody } from './fixtures.js';
import { db } from './testServer.js';
import { addMinutesToNow } from './time.js';

export function buildPerson(fields) {
  return { id: randomUUID(), kind: 'visitor', fullName: 'Jonas Berg', ...fields };
}

export function createRollCall(user, fields) {
  return getSuccessBody(user.post('/roll-calls', { siteId: user.siteIds[0], ...fields }));
}

export function createRollCallWith(user, ...people) {
  return createRollCall(user, { startedAt: addMinutesToNow(-20), people });
}

/** An unfinished roll call that raised its alert over 4 hours ago. */
export async function createIdleRollCall(user) {
  const { id } = await createRollCall(user);
  await db.query(
    `UPDATE roll_calls SET started_at = now() - interval '241 minutes' WHERE id = $1`,
    [id]
  );
}

export function postPeople(user, { id }, people) {
  return user.post(`/roll-calls/${id}/people`, { people });
}

export function finishRollCall(user, { id }, fields) {
  return getSuccessBody(user.post(`/roll-calls/${id}/finish`, fields));
}

export function getEvacuation(user, { evacuationId }) {
  return getSuccessBody(user.get(`/evacuations/${evacuationId}`));
}

/** Checks both the evacuation of `rollCall` and its item in the site's list. */
export async function expectCounts(user, rollCall, expectedCounts) {
  const { body: page } = await user.get('/evacuations', { siteId: rollCall.siteId });
  expect(page.items).toMatchObject([expectedCounts]);
  expect(await getEvacuation(user, rollCall)).toMatchObject(expectedCounts);
}
