import { describe, expect } from 'vitest';

import { createSite, SITE_FIELDS } from '../support/fixtures.js';
import { createCheckpoint } from '../support/patrolFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

async function getConcurrentStatuses(sendRequest) {
  const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
  return responses.map(({ status }) => status).sort();
}

describe('a site name', () => {
  test('is rejected when it differs only in case and surrounding spaces', async ({ admin }) => {
    await createSite({ name: 'École Nord' });

    const response = await admin.post('/sites', { ...SITE_FIELDS, name: ' école NORD ' });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'site_name_in_use', field: 'name' },
    });
  });

  test('is rejected when it differs only in a repeated space', async ({ admin }) => {
    await createSite({ name: 'East Wharf' });

    const response = await admin.post('/sites', { ...SITE_FIELDS, name: 'East  Wharf' });

    expect(response.body.code).toBe('site_name_in_use');
  });

  test("is rejected in a rename to another site's name", async ({ admin, site, otherSite }) => {
    const response = await admin.patch(`/sites/${site.id}`, { name: otherSite.name });

    expect(response.body.code).toBe('site_name_in_use');
  });

  test('is given to one of three concurrent requests', async ({ admin }) => {
    const body = { ...SITE_FIELDS, name: 'South Quay' };

    expect(await getConcurrentStatuses(() => admin.post('/sites', body))).toEqual([201, 409, 409]);
  });

  test('that is already a duplicate does not block an edit', async ({ admin, site }) => {
    await createSite({ name: site.name });

    const response = await admin.patch(`/sites/${site.id}`, {
      name: site.name,
      geofenceRadiusM: 500,
    });

    expect(response.status).toBe(200);
  });
});

describe('a checkpoint name', () => {
  test("is rejected in a rename to another checkpoint's name", async ({ supervisor }) => {
    await createCheckpoint(supervisor, { name: 'Roof' });
    const { id } = await createCheckpoint(supervisor, { name: 'Dock' });

    const response = await supervisor.patch(`/checkpoints/${id}`, { name: 'ROOF' });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'checkpoint_name_in_use', field: 'name' },
    });
  });

  test('is given to one of three concurrent requests', async ({ supervisor, site }) => {
    const sendRequest = () => supervisor.post('/checkpoints', { siteId: site.id, name: 'Roof' });

    expect(await getConcurrentStatuses(sendRequest)).toEqual([201, 409, 409]);
  });

  test('can be used at two sites', async ({ supervisor, site, otherSiteAdmin }) => {
    await createCheckpoint(otherSiteAdmin, { name: 'Roof' });

    const response = await supervisor.post('/checkpoints', { siteId: site.id, name: 'Roof' });

    expect(response.status).toBe(201);
  });

  test('that is already a duplicate does not block an edit', async ({ supervisor }) => {
    await createCheckpoint(supervisor, { name: 'Roof' });
    const { id } = await createCheckpoint(supervisor, { name: 'Dock' });
    await db.query(`UPDATE checkpoints SET name = 'Roof' WHERE id = $1`, [id]);

    const response = await supervisor.post(`/checkpoints/${id}/regenerate-qr-value`);

    expect(response.status).toBe(200);
  });
});
