import { describe, expect } from 'vitest';

import { runWriteTransaction } from '../../src/changeLog/writeTransaction.js';
import { createHosts } from '../../src/hosts/service.js';
import { createFeedClient } from '../support/feedClient.js';
import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { buildHost, createHost } from '../support/hostFixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

function createNumberedHosts(supervisor, hostCount) {
  const fieldSets = Array.from({ length: hostCount }, (_, index) => ({
    fullName: `Host ${index}`,
  }));
  return runWriteTransaction(db, (transaction) =>
    createHosts(transaction, supervisor, supervisor.siteIds[0], fieldSets)
  );
}

test('creates a host that has only a name', async ({ supervisor, site }) => {
  const response = await supervisor.post('/hosts', { siteId: site.id, fullName: ' Omar Haddad ' });

  expect(response).toMatchObject({
    status: 201,
    body: { fullName: 'Omar Haddad', destination: null, phone: null, email: null },
  });
});

test('paginates hosts that share a name', async ({ supervisor, guard, site }) => {
  for (const fullName of ['Omar Haddad', 'John Smith', 'John Smith']) {
    await createHost(supervisor, { fullName });
  }
  const { nextCursor } = await getSuccessBody(guard.get('/hosts', { siteId: site.id, limit: 1 }));

  const page = await getSuccessBody(guard.get('/hosts', { siteId: site.id, cursor: nextCursor }));

  expect(page.items.map((host) => host.fullName)).toEqual(['John Smith', 'Omar Haddad']);
});

test("a guard's snapshot includes the hosts", async ({ supervisor, guard, site }) => {
  const host = await createHost(supervisor);

  const { records } = await createFeedClient(guard, site);

  expect(records[`hosts/${host.id}`]).toEqual(host);
});

test('a host does not prevent the deletion of its site', async ({ admin, site }) => {
  await createHost(admin);

  const response = await admin.delete(`/sites/${site.id}`);

  expect(response.status).toBe(204);
});

describe('the limit of 5,000 hosts', () => {
  test('accepts one of two concurrent creates after 4,999', async ({ supervisor }) => {
    await createNumberedHosts(supervisor, 4999);

    const responses = await Promise.all([
      supervisor.post('/hosts', buildHost(supervisor)),
      supervisor.post('/hosts', buildHost(supervisor)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('rejects the whole batch that exceeds it', async ({ supervisor, site }) => {
    await createHost(supervisor);

    await expect(createNumberedHosts(supervisor, 5000)).rejects.toMatchObject({
      code: 'host_limit_reached',
    });
    expect(await countSiteRows('hosts', site)).toBe(1);
  });
});
