import { expect } from 'vitest';

import { countSiteRows } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildWalkIn, createBooking, createWalkIn } from '../support/visitFixtures.js';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

function postWalkInWithKey(user, fields) {
  return user.post('/visits', buildWalkIn(user, fields)).set(KEY_HEADER);
}

test('creates one visit for concurrent requests with the same key', async ({ guard, site }) => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => postWalkInWithKey(guard)));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201]);
  expect(await countSiteRows('visits', site)).toBe(1);
});

test("returns the record's current state to a retry", async ({ guard }) => {
  const { body: visit } = await postWalkInWithKey(guard);
  await guard.post(`/visits/${visit.id}/check-out`);

  const response = await postWalkInWithKey(guard);

  expect(response.body).toMatchObject({ id: visit.id, status: 'completed' });
});

test('returns 200 to a retried check-in', async ({ guard }) => {
  const booking = await createBooking(guard);
  await guard.post(`/visits/${booking.id}/check-in`).set(KEY_HEADER).expect(200);

  const response = await guard.post(`/visits/${booking.id}/check-in`).set(KEY_HEADER);

  expect(response.status).toBe(200);
});

test('returns 204 to a retried delete', async ({ guard }) => {
  const booking = await createBooking(guard);
  await guard.delete(`/visits/${booking.id}`).set(KEY_HEADER).expect(204);

  const response = await guard.delete(`/visits/${booking.id}`).set(KEY_HEADER);

  expect(response.status).toBe(204);
});

test('returns 422 when a key is reused with a different body', async ({ guard }) => {
  await postWalkInWithKey(guard);

  const response = await postWalkInWithKey(guard, { purpose: 'Meeting' });

  expect(response.status).toBe(422);
});

test('does not store the key of a rejected request', async ({ guard }) => {
  await postWalkInWithKey(guard, { visitor: { fullName: 'No contact' } }).expect(400);

  const response = await postWalkInWithKey(guard);

  expect(response.status).toBe(201);
});

test('scopes keys by user', async ({ guard, supervisor, site }) => {
  await postWalkInWithKey(guard);
  await postWalkInWithKey(supervisor);

  expect(await countSiteRows('visits', site)).toBe(2);
});

test('returns 409 for a new key with an existing record ID', async ({ guard }) => {
  const { id } = await createWalkIn(guard);

  const response = await postWalkInWithKey(guard, { id });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});
