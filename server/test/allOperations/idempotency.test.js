import { expect } from 'vitest';

import { countSiteRows } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildWalkIn, createBooking, createWalkIn } from '../support/visitFixtures.js';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

function postWalkInWithKey(user, fields) {
  return user.post('/visits', buildWalkIn(user, fields)).set(KEY_HEADER);
}

test('simultaneous repeats of a key create one visit', async ({ guard, site }) => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => postWalkInWithKey(guard)));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201]);
  expect(await countSiteRows('visits', site)).toBe(1);
});

test('a repeat returns the record as it is now', async ({ guard }) => {
  const { body: visit } = await postWalkInWithKey(guard);
  await guard.post(`/visits/${visit.id}/check-out`);

  const response = await postWalkInWithKey(guard);

  expect(response.body).toMatchObject({ id: visit.id, status: 'completed' });
});

test('a repeated check-in returns 200', async ({ guard }) => {
  const booking = await createBooking(guard);
  await guard.post(`/visits/${booking.id}/check-in`).set(KEY_HEADER).expect(200);

  const response = await guard.post(`/visits/${booking.id}/check-in`).set(KEY_HEADER);

  expect(response.status).toBe(200);
});

test('a repeated delete returns 204', async ({ guard }) => {
  const booking = await createBooking(guard);
  await guard.delete(`/visits/${booking.id}`).set(KEY_HEADER).expect(204);

  const response = await guard.delete(`/visits/${booking.id}`).set(KEY_HEADER);

  expect(response.status).toBe(204);
});

test('the same key with another request returns 422', async ({ guard }) => {
  await postWalkInWithKey(guard);

  const response = await postWalkInWithKey(guard, { purpose: 'Meeting' });

  expect(response.status).toBe(422);
});

test('a refused write does not consume its key', async ({ guard }) => {
  await postWalkInWithKey(guard, { visitor: { fullName: 'No contact' } }).expect(400);

  const response = await postWalkInWithKey(guard);

  expect(response.status).toBe(201);
});

test('keys are scoped to their user', async ({ guard, supervisor, site }) => {
  await postWalkInWithKey(guard);
  await postWalkInWithKey(supervisor);

  expect(await countSiteRows('visits', site)).toBe(2);
});

test('a new key with an existing record ID returns 409', async ({ guard }) => {
  const { id } = await createWalkIn(guard);

  const response = await postWalkInWithKey(guard, { id });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});
