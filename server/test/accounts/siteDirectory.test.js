import { expect } from 'vitest';

import { createUser } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';

test("returns the ID, name and timezone of a site outside the supervisor's siteIds", async ({
  supervisor,
  otherSite,
}) => {
  const response = await supervisor.get('/site-directory');

  expect(response.body.items).toContainEqual({
    id: otherSite.id,
    name: 'North Depot',
    timezone: 'Asia/Kuala_Lumpur',
  });
});

test('returns 403 for a guard', async ({ guard }) => {
  const response = await guard.get('/site-directory');

  expect(response.status).toBe(403);
});

test('returns 403 for a supervisor who has no site', async () => {
  const supervisor = await createUser('supervisor', []);

  const response = await supervisor.get('/site-directory');

  expect(response.status).toBe(403);
});
