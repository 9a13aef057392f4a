import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './fixtures.js';
import { db } from './testServer.js';

export function buildPerson(fields) {
  return { id: randomUUID(), kind: 'visitor', fullName: 'Jonas Berg', ...fields };
}

export function createRollCall(user, fields) {
  return getSuccessBody(user.post('/roll-calls', { siteId: user.siteIds[0], ...fields }));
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
