import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import {
  createUser,
  getSuccessBody,
  PASSWORD,
  postSignIn,
  selectAuditEntries,
} from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createClient, db } from '../support/testServer.js';
import { createWalkIn } from '../support/visitFixtures.js';

function buildUser(site, fields) {
  const email = `${randomUUID()}@example.com`;
  return {
    displayName: 'Mei Lin',
    email,
    role: 'guard',
    siteIds: [site.id],
    password: PASSWORD,
    ...fields,
  };
}

describe('POST /users', () => {
  test('creates an account that can sign in', async ({ admin, site }) => {
    const { body } = await admin.post('/users', buildUser(site));

    const response = await postSignIn(body.email, PASSWORD);

    expect(response.body.user).toMatchObject({ displayName: 'Mei Lin', siteIds: [site.id] });
  });

  test('stores an Argon2id hash', async ({ admin, site }) => {
    const { body } = await admin.post('/users', buildUser(site));

    const { rows } = await db.query('SELECT password_hash FROM users WHERE id = $1', [body.id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test('returns 409 for an email that differs only in case', async ({ admin, guard, site }) => {
    const response = await admin.post(
      '/users',
      buildUser(site, { email: guard.email.toUpperCase() })
    );

    expect(response).toMatchObject({ status: 409, body: { field: 'email' } });
  });

  test.for([11, 129])(
    'returns 400 for a password of %i characters',
    async (length, { admin, site }) => {
      const response = await admin.post(
        '/users',
        buildUser(site, { password: 'x'.repeat(length) })
      );

      expect(response).toMatchObject({
        status: 400,
        body: { field: 'password', message: 'Use 12 to 128 characters' },
      });
    }
  );

  test('returns 403 for a site that the admin does not administer', async ({
    admin,
    otherSite,
  }) => {
    const response = await admin.post('/users', buildUser(otherSite));

    expect(response.status).toBe(403);
  });
});

describe('GET /users', () => {
  test("omits another site's staff", async ({ admin, guard, otherSiteAdmin }) => {
    const response = await admin.get('/users');

    const ids = response.body.items.map((user) => user.id);
    expect(ids).toContain(guard.id);
    expect(ids).not.toContain(otherSiteAdmin.id);
  });
});

describe('PATCH /users/:id', () => {
  test.for([{ isActive: false }, { password: 'a replacement password' }])(
    'revokes tokens after %o',
    async (changes, { admin, guard }) => {
      await admin.patch(`/users/${guard.id}`, changes);

      const response = await guard.get('/auth/me');

      expect(response.status).toBe(401);
    }
  );

  test("keeps a deactivated guard's name on their records", async ({ admin, guard }) => {
    const visit = await createWalkIn(guard);
    await admin.patch(`/users/${guard.id}`, { isActive: false }).expect(200);

    const response = await admin.get(`/visits/${visit.id}`);

    expect(response.body.checkInByName).toBe('Amir Rahman');
  });

  test('audits a password reset without the password or its hash', async ({ admin, guard }) => {
    await admin.patch(`/users/${guard.id}`, { password: 'a replacement password' });

    const [entry] = await selectAuditEntries(guard.id);

    expect(entry).toEqual({
      actorId: admin.id,
      action: 'reset_password',
      reason: null,
      oldValues: {},
      newValues: {},
    });
  });

  test('returns 403 for a role change of a user who is also a member of another site', async ({
    admin,
    site,
    otherSite,
  }) => {
    const sharedGuard = await createUser('guard', [site, otherSite]);

    const response = await admin.patch(`/users/${sharedGuard.id}`, { role: 'admin' });

    expect(response).toMatchObject({ status: 403, body: { field: 'role' } });
  });

  test('keeps memberships of sites that the admin does not administer', async ({
    admin,
    site,
    otherSite,
  }) => {
    const sharedGuard = await createUser('guard', [site, otherSite]);

    const response = await admin.patch(`/users/${sharedGuard.id}`, { siteIds: [] });

    expect(response.body.siteIds).toEqual([otherSite.id]);
  });

  test.for([{ role: 'guard' }, { isActive: false }, { siteIds: [] }])(
    "returns 409 for %o on a site's last admin",
    async (changes, { admin }) => {
      const response = await admin.patch(`/users/${admin.id}`, changes);

      expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
    }
  );

  test('deactivates an admin whose last membership is removed', async ({ admin, site }) => {
    const secondAdmin = await createUser('admin', [site]);

    const response = await admin.patch(`/users/${secondAdmin.id}`, { siteIds: [] });

    expect(response.body.isActive).toBe(false);
  });
});

describe('DELETE /users/:id', () => {
  test('deletes an account that has never signed in', async ({ admin, guard }) => {
    await admin.delete(`/users/${guard.id}`);

    const response = await admin.get(`/users/${guard.id}`);

    expect(response.status).toBe(404);
  });

  test('deactivates an account that has signed in and out', async ({ admin, guard }) => {
    const { token } = await getSuccessBody(postSignIn(guard.email, PASSWORD));
    await getSuccessBody(createClient(token).post('/auth/logout'));
    await admin.delete(`/users/${guard.id}`);

    const response = await admin.get(`/users/${guard.id}`);

    expect(response.body.isActive).toBe(false);
  });

  test('deactivates an account with history', async ({ admin, guard }) => {
    await createWalkIn(guard);
    await admin.delete(`/users/${guard.id}`);

    const response = await admin.get(`/users/${guard.id}`);

    expect(response.body.isActive).toBe(false);
  });
});
