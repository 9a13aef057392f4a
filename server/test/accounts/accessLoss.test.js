import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect } from 'vitest';

import { countSiteRows, createUser, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { baseUrl, db } from '../support/testServer.js';
import { buildWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

/**
 * Sends a request's headers, and waits until the server has authorized them. Returns the function
 * that sends the body and resolves with the response's status.
 */
async function startRequest(user, method, path) {
  // Authorization updates a stale `last_used_at`, which makes it observable.
  await db.query(
    `UPDATE auth_tokens SET last_used_at = now() - interval '1 day' WHERE user_id = $1`,
    [user.id]
  );
  const headers = { Authorization: `Bearer ${user.token}` };
  const request = createRequest(baseUrl + path, { method, headers });
  request.flushHeaders();
  await waitUntil(async () => {
    const { rowCount } = await db.query(
      `SELECT FROM auth_tokens WHERE user_id = $1 AND last_used_at > now() - interval '1 hour'`,
      [user.id]
    );
    return rowCount === 1;
  });

  return async function finishRequest(body) {
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  };
}

test('returns 401 when the admin is deactivated while the body is read', async ({
  admin,
  site,
}) => {
  const otherAdmin = await createUser('admin', [site]);
  const finishRequest = await startRequest(admin, 'PATCH', `/users/${admin.id}`);
  await getSuccessBody(otherAdmin.patch(`/users/${admin.id}`, { role: 'guard', isActive: false }));

  const status = await finishRequest({ role: 'admin', isActive: true });

  expect(status).toBe(401);
  const account = await getSuccessBody(otherAdmin.get(`/users/${admin.id}`));
  expect(account).toMatchObject({ role: 'guard', isActive: false });
});

test('returns 403 when the admin is demoted while the body is read', async ({ admin, site }) => {
  const otherAdmin = await createUser('admin', [site]);
  const finishRequest = await startRequest(admin, 'PATCH', `/users/${admin.id}`);
  await getSuccessBody(otherAdmin.patch(`/users/${admin.id}`, { role: 'guard' }));

  const status = await finishRequest({ role: 'admin' });

  expect(status).toBe(403);
});

test('returns 403 when the guard leaves the site while the body is read', async ({
  admin,
  guard,
  site,
}) => {
  const finishRequest = await startRequest(guard, 'POST', '/visits');
  await getSuccessBody(admin.patch(`/users/${guard.id}`, { siteIds: [] }));

  const status = await finishRequest(buildWalkIn(guard));

  expect(status).toBe(403);
  expect(await countSiteRows('visits', site)).toBe(0);
});

test('returns 403 when the admin is demoted while the write waits for a lock', async ({
  admin,
  site,
}) => {
  const otherAdmin = await createUser('admin', [site]);

  const statuses = await sendRequestsDuringRowLock('users', admin.id, [
    otherAdmin.patch(`/users/${admin.id}`, { role: 'guard' }),
    admin.patch(`/users/${admin.id}`, { role: 'admin' }),
  ]);

  expect(statuses).toEqual([200, 403]);
});
