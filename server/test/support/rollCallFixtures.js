import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './fixtures.js';

export function buildPerson(fields) {
  return { id: randomUUID(), kind: 'visitor', fullName: 'Jonas Berg', ...fields };
}

export function createRollCall(user, fields) {
  return getSuccessBody(user.post('/roll-calls', { siteId: user.siteIds[0], ...fields }));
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
