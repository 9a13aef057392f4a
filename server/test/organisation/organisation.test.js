import { afterEach, expect } from 'vitest';

import { createUser, getSuccessBody } from '../support/fixtures.js';
import { createImage } from '../support/incidentFixtures.js';
import {
  countImages,
  downloadPdf,
  insertNumberedVisits,
  readPdfText,
} from '../support/reportFiles.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

const LOGO = await createImage().png().toBuffer();

const test = siteTest.extend('organisationAdmin', ({ site }) =>
  createUser('admin', [site], { isOrganisationAdmin: true })
);

function postLogo(admin, content = LOGO) {
  return admin.post('/organisation/logo').attach('file', content, 'logo.png');
}

afterEach(() => db.query('UPDATE organisation SET name = NULL, logo = NULL'));

test('the name replaces the wordmark in a PDF', async ({ organisationAdmin }) => {
  await getSuccessBody(organisationAdmin.patch('/organisation', { name: 'Northgate Security' }));

  const text = await readPdfText(organisationAdmin, { type: 'site_summary' });

  expect(text).toContain('Northgate Security');
  expect(text).not.toContain('Gatebook');
});

test('a PDF of several pages embeds the logo once', async ({ organisationAdmin }) => {
  await getSuccessBody(postLogo(organisationAdmin));
  await insertNumberedVisits(organisationAdmin, 20);

  expect(countImages(await downloadPdf(organisationAdmin))).toBe(1);
});

test('deletes the logo', async ({ organisationAdmin }) => {
  await getSuccessBody(postLogo(organisationAdmin));

  await organisationAdmin.delete('/organisation/logo').expect(204);

  expect(await getSuccessBody(organisationAdmin.get('/organisation'))).toMatchObject({
    logoUrl: null,
  });
});

test('rejects a logo that is not a raster image', async ({ organisationAdmin }) => {
  const { body } = await postLogo(
    organisationAdmin,
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')
  );

  expect(body.code).toBe('photo_unreadable');
});

test("a change is in every site's audit log", async ({
  organisationAdmin,
  otherSite,
  otherSiteAdmin,
}) => {
  await getSuccessBody(organisationAdmin.patch('/organisation', { name: 'Northgate Security' }));

  const { items } = await getSuccessBody(
    otherSiteAdmin.get('/audit-entries', { siteId: otherSite.id })
  );

  expect(items[0]).toMatchObject({
    actorId: organisationAdmin.id,
    newValues: { name: 'Northgate Security' },
  });
});

test("rejects a change by a site's admin", async ({ admin }) => {
  const response = await admin.patch('/organisation', { name: 'Northgate Security' });

  expect(response).toMatchObject({ status: 403, body: { code: 'organisation_admin_required' } });
});
