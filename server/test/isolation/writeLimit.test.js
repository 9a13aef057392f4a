import { expect } from 'vitest';

import { buildIncident, createIncident } from '../support/incidentFixtures.js';
import {
  buildPerson,
  createRollCall,
  finishRollCall,
  postPeople,
} from '../support/rollCallFixtures.js';
import { test } from '../support/siteTest.js';
import { db, startExtraServer } from '../support/testServer.js';

let server;
let limitedGuard;

// The first write goes to another server, which shares the counter.
test.beforeEach(async ({ guard }) => {
  server = await startExtraServer({ USER_WRITE_LIMIT: '2' });
  limitedGuard = server.connectUser(guard);
  await createIncident(guard);
  await createIncident(limitedGuard);
});

function postIncident(user) {
  return user.post('/incidents', buildIncident(user));
}

test('returns 429 with Retry-After above USER_WRITE_LIMIT', async () => {
  const { status, body, headers } = await postIncident(limitedGuard);

  expect([status, body.code]).toEqual([429, 'write_limit_reached']);
  expect(Number(headers['retry-after'])).toBeGreaterThan(3500);
});

test("does not limit another user's write", async ({ otherGuard }) => {
  expect((await postIncident(server.connectUser(otherGuard))).status).toBe(201);
});

test('does not limit an SOS', async ({ site }) => {
  expect((await limitedGuard.post('/alerts', { siteId: site.id, type: 'sos' })).status).toBe(201);
});

test('does not limit a roll call', async () => {
  const person = buildPerson();

  const rollCall = await createRollCall(limitedGuard);
  await postPeople(limitedGuard, rollCall, [person]);

  expect(await finishRollCall(limitedGuard, rollCall)).toMatchObject({ people: [person] });
});

test('does not limit a read', async () => {
  expect((await limitedGuard.get('/auth/me')).status).toBe(200);
});

test('does not limit a sign-out', async () => {
  expect((await limitedGuard.post('/auth/logout')).status).toBe(204);
});

test('accepts writes after an hour', async () => {
  await db.query(`UPDATE write_counts SET expire = expire - 3600000`);

  expect((await postIncident(limitedGuard)).status).toBe(201);
});
