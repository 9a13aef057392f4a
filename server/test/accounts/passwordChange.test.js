import { describe, expect } from 'vitest';

import { getSuccessBody, PASSWORD, postSignIn, selectAuditEntries } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';

const NEW_PASSWORD = 'a replacement password';

function changePassword(user, fields) {
  return user.post('/auth/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

describe('POST /auth/password', () => {
  test('enables sign-in with the new password', async ({ guard }) => {
    await getSuccessBody(changePassword(guard));

    const response = await postSignIn(guard.email, NEW_PASSWORD);

    expect(response.status).toBe(200);
  });

  test('invalidates the previous password', async ({ guard }) => {
    await getSuccessBody(changePassword(guard));

    const response = await postSignIn(guard.email, PASSWORD);

    expect(response.status).toBe(401);
  });

  test("revokes the user's other tokens", async ({ guard }) => {
    const { token } = await getSuccessBody(postSignIn(guard.email, PASSWORD));
    await changePassword(guard);

    const response = await createClient(token).get('/auth/me');

    expect(response.status).toBe(401);
  });

  test("does not revoke the request's token", async ({ guard }) => {
    await getSuccessBody(changePassword(guard));

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(200);
  });

  test.for([
    ['currentPassword', 'incorrect'],
    ['newPassword', 'x'.repeat(11)],
    ['newPassword', 'x'.repeat(129)],
  ])('returns 400 for an invalid %s', async ([field, value], { guard }) => {
    const response = await changePassword(guard, { [field]: value });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test('returns 429 after 10 incorrect passwords', async ({ guard }) => {
    await Promise.all(
      Array.from({ length: 10 }, () => changePassword(guard, { currentPassword: 'incorrect' }))
    );

    const response = await changePassword(guard);

    expect(response).toMatchObject({ status: 429, body: { code: 'password_change_throttled' } });
  });

  test('does not count a retry as the 10th incorrect password', async ({ guard }) => {
    await changePassword(guard).set('Idempotency-Key', 'key-1').expect(204);
    await Promise.all(Array.from({ length: 9 }, () => changePassword(guard).expect(400)));

    const response = await changePassword(guard).set('Idempotency-Key', 'key-1');

    expect(response.status).toBe(204);
  });

  test('returns 422 when a key is reused with another password', async ({ guard }) => {
    await changePassword(guard).set('Idempotency-Key', 'key-1').expect(204);
    const passwords = { currentPassword: NEW_PASSWORD, newPassword: 'another replacement' };

    const response = await changePassword(guard, passwords).set('Idempotency-Key', 'key-1');

    expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
  });

  test('applies one of two concurrent changes', async ({ guard }) => {
    const responses = await Promise.all([
      changePassword(guard),
      changePassword(guard, { newPassword: 'another replacement' }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 400]);
  });

  test('writes an audit row without either password', async ({ guard }) => {
    await changePassword(guard);

    expect(await selectAuditEntries(guard.id)).toEqual([
      { actorId: guard.id, action: 'change_password', reason: null, oldValues: {}, newValues: {} },
    ]);
  });
});
