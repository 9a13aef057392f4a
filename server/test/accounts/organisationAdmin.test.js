import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { createUser, getSuccessBody, PASSWORD } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

const PASSWORD_RESET = { password: 'a replacement password' };

function createOrganisationAdmin(sites = []) {
  return createUser('admin', sites, { isOrganisationAdmin: true });
}

function buildAccountWithoutSite(fields) {
  const email = `${randomUUID()}@example.com`;
  return {
    displayName: 'Mei Lin',
    email,
    role: 'guard',
    siteIds: [],
    password: PASSWORD,
    ...fields,
  };
}

const test = siteTest.extend('organisationAdmin', () => createOrganisationAdmin());

describe('an organisation admin', () => {
  test('lists the staff of every site', async ({ organisationAdmin, guard }) => {
    const { items } = await getSuccessBody(organisationAdmin.get('/users', { limit: 500 }));

    expect(items.map(({ id }) => id)).toContain(guard.id);
  });

  test('lists the site directory without a site', async ({ organisationAdmin }) => {
    const response = await organisationAdmin.get('/site-directory');

    expect(response.status).toBe(200);
  });

  test('joins any site', async ({ organisationAdmin, site }) => {
    await organisationAdmin.patch(`/users/${organisationAdmin.id}`, { siteIds: [site.id] });

    const response = await organisationAdmin.get(`/sites/${site.id}`);

    expect(response.status).toBe(200);
  });

  test('stays active after leaving their last site', async ({ site }) => {
    const user = await createOrganisationAdmin([site]);

    const response = await user.patch(`/users/${user.id}`, { siteIds: [] });

    expect(response.body).toMatchObject({ siteIds: [], isActive: true });
  });

  test("deactivates a site's only admin", async ({ organisationAdmin, admin }) => {
    await organisationAdmin.patch(`/users/${admin.id}`, { isActive: false });

    const response = await admin.get('/auth/me');

    expect(response.status).toBe(401);
  });

  test('loses the flag with the admin role', async ({ organisationAdmin }) => {
    const { id } = await createOrganisationAdmin();

    const response = await organisationAdmin.patch(`/users/${id}`, { role: 'supervisor' });

    expect(response.body.isOrganisationAdmin).toBe(false);
  });

  test.for([{ displayName: 'Renamed' }, { siteIds: [] }, { isActive: false }, PASSWORD_RESET])(
    "is protected from %o by their site's admin",
    async (changes, { admin, site }) => {
      const { id } = await createOrganisationAdmin([site]);

      const response = await admin.patch(`/users/${id}`, changes);

      expect(response).toMatchObject({
        status: 403,
        body: { code: 'organisation_admin_required' },
      });
    }
  );

  test("cannot be deleted by their site's admin", async ({ admin, site }) => {
    const { id } = await createOrganisationAdmin([site]);

    const response = await admin.delete(`/users/${id}`);

    expect(response.status).toBe(403);
  });

  test.for([{ isOrganisationAdmin: false }, { role: 'guard' }, { isActive: false }])(
    'who is the last one gets 409 for %o',
    async (changes, { organisationAdmin }) => {
      const { id } = organisationAdmin;
      await db.query(`UPDATE users SET is_organisation_admin = false WHERE id <> $1`, [id]);

      const response = await organisationAdmin.patch(`/users/${id}`, changes);

      expect(response).toMatchObject({ status: 409, body: { code: 'last_organisation_admin' } });
    }
  );
});

describe('isOrganisationAdmin', () => {
  const grant = { isOrganisationAdmin: true };

  test('is granted by an organisation admin', async ({ organisationAdmin, admin }) => {
    const response = await organisationAdmin.patch(`/users/${admin.id}`, grant);

    expect(response.body.isOrganisationAdmin).toBe(true);
  });

  test('is rejected for a guard', async ({ organisationAdmin, guard }) => {
    const response = await organisationAdmin.patch(`/users/${guard.id}`, grant);

    expect(response).toMatchObject({ status: 400, body: { field: 'isOrganisationAdmin' } });
  });

  test("is rejected in a site admin's edit", async ({ admin }) => {
    const response = await admin.patch(`/users/${admin.id}`, grant);

    expect(response.status).toBe(403);
  });

  test("is rejected in a site admin's new account", async ({ admin }) => {
    const response = await admin.post(
      '/users',
      buildAccountWithoutSite({ role: 'admin', ...grant })
    );

    expect(response.status).toBe(403);
  });
});

describe('an account without a site', () => {
  const accountTest = test.extend('accountPath', async ({ admin }) => {
    const { id } = await getSuccessBody(admin.post('/users', buildAccountWithoutSite()));
    return `/users/${id}`;
  });

  accountTest('is managed by its creator', async ({ accountPath, admin }) => {
    const response = await admin.patch(accountPath, PASSWORD_RESET);

    expect(response.status).toBe(200);
  });

  accountTest('is managed by an organisation admin', async ({ accountPath, organisationAdmin }) => {
    const response = await organisationAdmin.patch(accountPath, PASSWORD_RESET);

    expect(response.status).toBe(200);
  });

  accountTest("rejects another admin's password reset", async ({ accountPath, otherSiteAdmin }) => {
    const response = await otherSiteAdmin.patch(accountPath, PASSWORD_RESET);

    expect(response).toMatchObject({ status: 403, body: { code: 'account_not_administered' } });
  });

  accountTest(
    "rejects another admin's site assignment",
    async ({ accountPath, otherSiteAdmin }) => {
      const response = await otherSiteAdmin.patch(accountPath, { siteIds: otherSiteAdmin.siteIds });

      expect(response.status).toBe(403);
    }
  );
});
