import { expect } from 'vitest';

import { getDateInterval } from '../../src/sites/dateRange.js';
import { createUser, SITE_FIELDS } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createParkingRule, createWalkIn } from '../support/visitFixtures.js';

test('POST /sites adds the admin as a member of the new site', async () => {
  const admin = await createUser('admin', []);
  await admin.post('/sites', { ...SITE_FIELDS, name: 'West Wharf' });

  const response = await admin.get('/sites');

  expect(response.body.items).toMatchObject([{ name: 'West Wharf' }]);
});

test.for([
  ['timezone', 'Mars/Olympus'],
  ['timezone', 'PST'],
  ['timezone', '+08:00'],
  ['geofenceLat', 91],
  ['geofenceRadiusM', 49],
  ['geofenceRadiusM', 2001],
])('returns 400 for %s %s', async ([field, value], { admin }) => {
  const response = await admin.post('/sites', { ...SITE_FIELDS, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { field } });
});

test('returns 400 for a timezone that is unknown to PostgreSQL', async ({ admin, site }) => {
  const response = await admin.patch(`/sites/${site.id}`, { timezone: 'PST' });

  expect(response).toMatchObject({ status: 400, body: { field: 'timezone' } });
});

test('updates geofenceRadiusM for a supervisor', async ({ supervisor, site }) => {
  const response = await supervisor.patch(`/sites/${site.id}`, { geofenceRadiusM: 500 });

  expect(response.body.geofenceRadiusM).toBe(500);
});

test('returns 403 when a supervisor renames the site', async ({ supervisor, site }) => {
  const response = await supervisor.patch(`/sites/${site.id}`, { name: 'Renamed' });

  expect(response.status).toBe(403);
});

test('omits accessControlRef from the response to a guard', async ({ guard, site }) => {
  const response = await guard.get(`/sites/${site.id}`);

  expect(response.status).toBe(200);
  expect(response.body).not.toHaveProperty('accessControlRef');
});

test('deletes a site that has only settings', async ({ admin, site }) => {
  await createParkingRule(admin);

  const response = await admin.delete(`/sites/${site.id}`);

  expect(response.status).toBe(204);
});

test('returns 409 for deleting a site that has a visit', async ({ admin, site }) => {
  await createWalkIn(admin);

  const response = await admin.delete(`/sites/${site.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'site_has_records' } });
});

test('getDateInterval starts at the first midnight when a clock change repeats it', () => {
  const interval = getDateInterval({ from: '2026-11-01', to: '2026-11-01' }, 'America/Havana');

  expect(interval).toEqual({
    startAt: new Date('2026-11-01T04:00:00Z'),
    endAt: new Date('2026-11-02T05:00:00Z'),
  });
});
