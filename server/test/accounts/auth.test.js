import { describe, expect } from 'vitest';

import { PASSWORD, postSignIn } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createClient, db } from '../support/testServer.js';

function postSignInFromIp(email, password, ipAddress = '127.0.0.1') {
  return postSignIn(email, password).set('X-Forwarded-For', ipAddress);
}

/** Sequential, because 100 concurrent Argon2 hashes could exceed the pool's connection timeout. */
async function sendFailedSignIns(attemptCount, getEmail, ipAddress) {
  for (let index = 0; index < attemptCount; index += 1) {
    await postSignInFromIp(getEmail(index), 'incorrect', ipAddress).expect(401);
  }
}

function setNewestNetworkCounter(failureCount) {
  return db.query(
    `UPDATE rate_limits SET points = $1 WHERE key = (
       SELECT key FROM rate_limits WHERE key LIKE 'address:%' ORDER BY expire DESC LIMIT 1)`,
    [failureCount]
  );
}

function addTokenIdleTime(user, interval) {
  return db.query(
    `UPDATE auth_tokens SET last_used_at = last_used_at - $2::interval WHERE user_id = $1`,
    [user.id, interval]
  );
}

describe('POST /auth/login', () => {
  test('returns a token that authenticates the user', async ({ guard, site }) => {
    const { body } = await postSignInFromIp(guard.email, PASSWORD);

    const response = await createClient(body.token).get('/auth/me');

    expect(response.body).toMatchObject({ id: guard.id, role: 'guard', siteIds: [site.id] });
  });

  test('ignores the case and surrounding spaces of the email', async ({ guard }) => {
    const response = await postSignInFromIp(` ${guard.email.toUpperCase()} `, PASSWORD);

    expect(response.status).toBe(200);
  });

  test('returns the same 401 for an incorrect password and an unknown email', async ({ guard }) => {
    const incorrectPasswordResponse = await postSignInFromIp(guard.email, 'incorrect');
    const unknownEmailResponse = await postSignInFromIp('unknown@example.com', PASSWORD);

    expect(incorrectPasswordResponse.status).toBe(401);
    expect(incorrectPasswordResponse.body.message).toBe('Sign-in failed, try again');
    expect(unknownEmailResponse.body).toEqual(incorrectPasswordResponse.body);
  });

  test('returns 429 to 5 of 15 concurrent failures for one email and IP address', async ({
    guard,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => postSignInFromIp(guard.email, 'incorrect', '127.0.1.1'))
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test('does not throttle the same email from another IP address', async ({ guard }) => {
    await sendFailedSignIns(10, () => guard.email, '127.0.1.2');
    await postSignInFromIp(guard.email, PASSWORD, '127.0.1.2').expect(429);

    const response = await postSignInFromIp(guard.email, PASSWORD, '127.0.1.3');

    expect(response.status).toBe(200);
  });

  test('returns 200 after 99 failures from one IP address', async ({ guard }) => {
    await sendFailedSignIns(99, (index) => `user${index}@example.com`, '127.0.1.5');

    const response = await postSignInFromIp(guard.email, PASSWORD, '127.0.1.5');

    expect(response.status).toBe(200);
  });

  test('returns 429 after 100 failures from one IP address', async ({ guard }) => {
    await sendFailedSignIns(100, (index) => `user${index}@example.com`, '127.0.1.4');

    const response = await postSignInFromIp(guard.email, PASSWORD, '127.0.1.4');

    expect(response).toMatchObject({
      status: 429,
      body: { message: 'Too many failed sign-ins, try again in 15 minutes' },
    });
  });

  test('returns 200 to concurrent sign-ins after 99 failures', async ({ guard, otherGuard }) => {
    await sendFailedSignIns(1, () => 'unknown@example.com', '127.0.1.6');
    await setNewestNetworkCounter(99);
    const emails = Array(12).fill([guard.email, otherGuard.email]).flat();

    const responses = await Promise.all(
      emails.map((email) => postSignInFromIp(email, PASSWORD, '127.0.1.6'))
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test.for([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 200],
    ['::ffff:127.0.2.1', '127.0.2.1', 429],
    ['::ffff:127.0.2.2', '::ffff:127.0.2.3', 200],
  ])(
    'after 100 failures from %s, a sign-in from %s returns %i',
    async ([failedAddress, address, expectedStatus], { guard }) => {
      await sendFailedSignIns(1, () => 'unknown@example.com', failedAddress);
      await setNewestNetworkCounter(100);

      const response = await postSignInFromIp(guard.email, PASSWORD, address);

      expect(response.status).toBe(expectedStatus);
    }
  );

  test('does not count successful sign-ins towards the rate limit', async ({ guard }) => {
    for (let index = 0; index < 10; index += 1) await postSignInFromIp(guard.email, PASSWORD);

    const response = await postSignInFromIp(guard.email, PASSWORD);

    expect(response.status).toBe(200);
  });
});

describe('token authentication', () => {
  test('returns 401 without a token', async () => {
    const response = await createClient().get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('returns 401 after POST /auth/logout', async ({ guard }) => {
    await guard.post('/auth/logout');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('returns 401 for a token that has been idle for over 30 days', async ({ guard }) => {
    await addTokenIdleTime(guard, '30 days 1 minute');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(401);
  });

  test("resets the token's idle timeout on use", async ({ guard }) => {
    await addTokenIdleTime(guard, '29 days');
    await guard.get('/auth/me');
    await addTokenIdleTime(guard, '29 days');

    const response = await guard.get('/auth/me');

    expect(response.status).toBe(200);
  });
});
