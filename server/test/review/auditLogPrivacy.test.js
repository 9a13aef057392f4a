import { expect } from 'vitest';

import { createUniqueName, createUser, getSuccessBody, SITE_FIELDS } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { createVisitor } from '../support/visitFixtures.js';

const test = siteTest.extend('organisationAdmin', ({ otherSite }) =>
  createUser('admin', [otherSite], { isOrganisationAdmin: true })
);

async function listEntries(user, query) {
  const page = await getSuccessBody(
    user.get('/audit-entries', { siteId: user.siteIds[0], ...query })
  );
  return page.items;
}

test("a site with a deleted site's ID has none of its entries", async ({
  admin,
  site,
  otherSiteAdmin,
}) => {
  await createVisitor(admin, { fullName: 'Noemí Díaz' });
  await getSuccessBody(admin.delete(`/sites/${site.id}`));
  const name = createUniqueName('West Wharf');

  await getSuccessBody(otherSiteAdmin.post('/sites', { ...SITE_FIELDS, id: site.id, name }));

  expect(await listEntries(otherSiteAdmin, { siteId: site.id })).toMatchObject([
    { recordType: 'site', action: 'create' },
  ]);
});

test('an organisation admin reads who deleted a site', async ({
  admin,
  site,
  organisationAdmin,
}) => {
  await getSuccessBody(admin.delete(`/sites/${site.id}`));

  const [entry] = await listEntries(organisationAdmin, { isSiteless: true });

  expect(entry).toMatchObject({ action: 'delete', recordName: site.name, actorId: admin.id });
});

test('an organisation admin reads the entries of an account without sites', async ({
  organisationAdmin,
}) => {
  const { id } = await createUser('guard', []);
  await getSuccessBody(organisationAdmin.patch(`/users/${id}`, { displayName: 'Lena Ortiz' }));

  const [entry] = await listEntries(organisationAdmin, { isSiteless: true });

  expect(entry).toMatchObject({ recordId: id, newValues: { displayName: 'Lena Ortiz' } });
});

test('isSiteless returns 403 for any other admin', async ({ admin, site }) => {
  const response = await admin.get('/audit-entries', { siteId: site.id, isSiteless: true });

  expect(response.status).toBe(403);
});

test("only admins read an account's email and employee number", async ({
  admin,
  supervisor,
  guard,
}) => {
  const changes = { displayName: 'Amir R', email: `new.${guard.email}`, employeeNumber: 'E-204' };
  await getSuccessBody(admin.patch(`/users/${guard.id}`, changes));

  const [adminEntry] = await listEntries(admin);
  const [{ oldValues, newValues }] = await listEntries(supervisor);

  expect(adminEntry.newValues).toEqual(changes);
  expect([oldValues, newValues]).toEqual([
    { displayName: 'Amir Rahman' },
    { displayName: 'Amir R' },
  ]);
});
