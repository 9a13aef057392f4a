import { afterEach, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { createImage } from '../support/incidentFixtures.js';
import {
  countImages,
  downloadPdf,
  insertNumberedVisits,
  readPdfText,
} from '../support/reportFiles.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

const LOGO = await createImage().png().toBuffer();

function postLogo(admin, content = LOGO) {
  return admin.post('/organisation/logo').attach('file', content, 'logo.png');
}

afterEach(() => db.query('UPDATE organisation SET name = NULL, logo = NULL'));

test('the name replaces the wordmark in a PDF', async ({ admin }) => {
  await getSuccessBody(admin.patch('/organisation', { name: 'Northgate Security' }));

  const text = await readPdfText(admin, { type: 'site_summary' });

  expect(text).toContain('Northgate Security');
  expect(text).not.toContain('Gatebook');
});

test('a PDF of several pages embeds the logo once', async ({ admin }) => {
  await getSuccessBody(postLogo(admin));
  await insertNumberedVisits(admin, 20);

  expect(countImages(await downloadPdf(admin))).toBe(1);
});

test('deletes the logo', async ({ admin }) => {
  await getSuccessBody(postLogo(admin));

  await admin.delete('/organisation/logo').expect(204);

  expect(await getSuccessBody(admin.get('/organisation'))).toMatchObject({ logoUrl: null });
});

test('rejects a logo that is not a raster image', async ({ admin }) => {
  const { body } = await postLogo(admin, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));

  expect(body.code).toBe('photo_unreadable');
});

test("a change is in every site's audit log", async ({ admin, otherSite, otherSiteAdmin }) => {
  await getSuccessBody(admin.patch('/organisation', { name: 'Northgate Security' }));

  const { items } = await getSuccessBody(
    otherSiteAdmin.get('/audit-entries', { siteId: otherSite.id })
  );

  expect(items[0]).toMatchObject({ actorId: admin.id, newValues: { name: 'Northgate Security' } });
});
