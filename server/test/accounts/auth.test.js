import { describe, expect } from 'vitest';

import { PASSWORD, postSignIn } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createClient, db } from '../support/testServer.js';

function signIn(email, password, ipAddress = '127.0.0.1') {
  return postSignIn(email, password).set('X-Forwarded-For', ipAddress);
}

/** In sequence, since 100 parallel Argon2 hashes could exceed the pool's connection timeout. */
async function failSignIns(attemptCount, getEmail, ipAddress) {
  for (let index = 0; index < attemptCount; index += 1) {
    await signIn(getEmail(index), 'incorrect', ipAddress).expect(401);
  }
}

function addTokenIdleTime(user, interval) {
  return db.query(
    `UPDATE auth_tokens SET last_used_at = last_used_at - $2::interval WHERE user_id = $1`,
    [user.id, interval]
  );
}

describe('POST /auth/login', () => {
  test('returns a token that authenticates the user', async ({ guard, site }) => {
    const { body } = await signIn(guard.email, PASSWORD);

    const response = await createClient(body.token).get('/auth/me');

    expect(response.body).toMatchObject({ id: guard.id, role: 'guard', siteIds: [site.id] });
  });

  test('ignores the case and surrounding spaces of the email', async ({ guard }) => {
    const response = await signIn(` ${guard.email.toUpperCase()} `, PASSWORD);

    expect(response.status).toBe(200);
  });

  test('returns the same 401 for an incorrect password and an unknown email', async ({ guard }) => {
    const incorrectPassword = await signIn(guard.email, 'incorrect');
    const unknownEmail = await signIn('unknown@example.com', PASSWORD);

    expect(incorrectPassword.status).toBe(401);
    expect(incorrectPassword.body.message).toBe('Sign-in failed, try again');
    expect(unknownEmail.body).toEqual(incorrectPassword.body);
  });

  test('allows 10 of 15 parallel failures for one email and address', async ({ guard }) => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => signIn(guard.email, 'incorrect', '127.0.1.1'))
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test('does not throttle the same email at another address', async ({ guard }) => {
    await failSignIns(10, () => guard.email, '127.0.1.2');
    await signIn(guard.email, PASSWORD, '127.0.1.2').expect(429);

    const response = await signIn(guard.email, PASSWORD, '127.0.1.3');

    expect(response.status).toBe(200);
  });

  test('allows a sign-in after 99 failures from one address', async ({ guard }) => {
    await failSignIns(99, (index) => `user${index}@example.com`, '127.0.1.5');

    const response = await signIn(guard.email, PASSWORD, '127.0.1.5');

    expect(response.status).toBe(200);
  });

  test('returns 429 after 100 failures from one address', async ({ guard }) => {
    await failSignIns(100, (index) => `user${index}@example.com`, '127.0.1.4');

    const response = await signIn(guard.email, PASSWORD, '127.0.1.4');

    expect(response).toMatchObject({
      status: 429,
      body: { message: 'Too many failed sign-ins, try again in 15 minutes' },
    });
  });

  test('does not count successful sign-ins', async ({ guard }) => {
    for (let attempt = 0; attempt < 10; attempt += 1) await signIn(guard.email, PASSWORD);

    const response = await signIn(guard.email, PASSWORD);

    expect(response.status).toBe(200);
  });
});

describe('tokens', () => {
  test('a request without one returns 401', async () => {
    const response = await createClient().get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('are revoked by POST /auth/logout', async ({ guard }) => {
    await guard.post('/auth/logout');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('expire after 30 days without use', async ({ guard }) => {
    await addTokenIdleTime(guard, '30 days 1 minute');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('are renewed by use', async ({ guard }) => {
    await addTokenIdleTime(guard, '29 days');
    await guard.get('/auth/me');
    await addTokenIdleTime(guard, '29 days');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(200);
  });
});
