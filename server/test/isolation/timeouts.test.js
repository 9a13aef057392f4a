import { once } from 'node:events';
import { describe, expect, onTestFinished } from 'vitest';

import { parseConfig } from '../../src/config.js';
import { CONCURRENCY_BY_QUEUE } from '../../src/http/writeQueues.js';
import { createJobPool } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { staffingCheckJob } from '../../src/staffing/understaffedAlert.js';
import { raiseSos } from '../support/alertFixtures.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { countSiteRows, createUser } from '../support/fixtures.js';
import { buildIncident, createIncident } from '../support/incidentFixtures.js';
import { holdLock, holdSiteVersionLock } from '../support/rowLocks.js';
import { spawnServer } from '../support/serverProcess.js';
import { test } from '../support/siteTest.js';
import { createStaffingRule } from '../support/staffingFixtures.js';
import {
  countBlockedQueries,
  createClient,
  database,
  startExtraServer,
} from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { buildWalkIn, createWalkIn } from '../support/visitFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

/** Sends more requests than the pool has connections, while `releaseLock` has not been called. */
async function sendBlockedWrites(releaseLock, sendWrite, queueName = 'site') {
  const responsesPromise = Promise.all(Array.from({ length: 15 }, sendWrite));
  onTestFinished(async () => {
    await releaseLock();
    await responsesPromise;
  });
  await waitUntil(async () => (await countBlockedQueries()) >= CONCURRENCY_BY_QUEUE[queueName]);
}

describe('a held lock', () => {
  test.for(['LOCK_TIMEOUT_MS', 'STATEMENT_TIMEOUT_MS'])(
    'fails a write with 503 after %s',
    async (variableName, { site, guard }) => {
      const server = await startExtraServer({ [variableName]: '200' });
      await holdSiteVersionLock(site);

      const response = await server.connectUser(guard).post('/visits', buildWalkIn(guard));

      expect(response.status).toBe(503);
    }
  );

  test("does not block another site's write", async ({ site, guard, otherSiteAdmin }) => {
    const releaseLock = await holdSiteVersionLock(site);
    await sendBlockedWrites(releaseLock, () => guard.post('/incidents', buildIncident(guard)));

    const response = await otherSiteAdmin.post('/visits', buildWalkIn(otherSiteAdmin));

    expect(response.status).toBe(201);
    expect(await countBlockedQueries()).toBe(4);
  });

  test("does not block the same user's check-out at another site", async ({
    site,
    otherSite,
    guard,
    otherSiteAdmin,
  }) => {
    const user = await createUser('guard', [site, otherSite]);
    const blockedVisit = await createWalkIn(guard);
    const otherSiteVisit = await createWalkIn(otherSiteAdmin);
    const releaseLock = await holdSiteVersionLock(site);
    await sendBlockedWrites(releaseLock, () => user.post(`/visits/${blockedVisit.id}/check-out`));

    const response = await user.post(`/visits/${otherSiteVisit.id}/check-out`);

    expect(response.status).toBe(200);
    expect(await countBlockedQueries()).toBe(4);
  });

  test("that blocks alerts does not block another site's write", async ({
    site,
    guard,
    otherSiteAdmin,
  }) => {
    const releaseLock = await holdLock(`SELECT FROM sites WHERE id = $1 FOR UPDATE`, [site.id]);
    const postSos = () => guard.post('/alerts', { siteId: site.id, type: 'sos' });
    await sendBlockedWrites(releaseLock, postSos, 'urgent');

    const response = await otherSiteAdmin.post('/visits', buildWalkIn(otherSiteAdmin));

    expect(response.status).toBe(201);
    expect(await countBlockedQueries()).toBe(2);
  });

  test("on a record does not block its site's SOS", async ({ guard }) => {
    const { id } = await createIncident(guard);
    const releaseLock = await holdLock(`SELECT FROM incidents WHERE id = $1 FOR UPDATE`, [id]);
    await sendBlockedWrites(releaseLock, () =>
      guard.patch(`/incidents/${id}`, { severity: 'low' })
    );

    expect(await raiseSos(guard)).toMatchObject({ type: 'sos' });
    expect(await countBlockedQueries()).toBe(4);
  });

  test.for([0, 1])(
    "on the site at index %i does not prevent the other site's staffing alert",
    async (lockedIndex, { site, otherSite, admin, otherSiteAdmin }) => {
      const sites = [site, otherSite];
      for (const user of [admin, otherSiteAdmin]) {
        await createStaffingRule(user, { validFrom: addMinutesToNow(-20) });
      }
      const config = parseConfig({ DATABASE_URL: database.url, LOCK_TIMEOUT_MS: '100' });
      const db = createJobPool(config, createLogger('silent'));
      onTestFinished(() => db.end());
      await holdSiteVersionLock(sites[lockedIndex]);

      await Promise.allSettled([staffingCheckJob.runJob({ db })]);

      await expect.poll(() => countSiteRows('alerts', sites[1 - lockedIndex])).toBe(1);
    }
  );
});

test('another process commits the key of a write whose process froze', async ({ site, guard }) => {
  const { child, baseUrl } = await spawnServer({ IDLE_TRANSACTION_TIMEOUT_MS: '1000' });
  const postWalkIn = (client) =>
    client.post('/visits', buildWalkIn(guard)).set('Idempotency-Key', 'key-1');
  const releaseLock = await holdSiteVersionLock(site);
  const frozenStatusPromise = postWalkIn(createClient(guard.token, baseUrl)).then(
    ({ status }) => status
  );
  await waitUntil(async () => (await countBlockedQueries()) > 0);
  child.kill('SIGSTOP');
  await releaseLock();

  const retryResponse = await postWalkIn(guard);
  child.kill('SIGCONT');

  expect([retryResponse.status, await frozenStatusPromise]).toEqual([201, 503]);
  expect(await countSiteRows('visits', site)).toBe(1);
});

describe('a frozen database', () => {
  async function spawnServerAndFreezeDatabase(variables) {
    const proxy = await startDatabaseProxy(database);
    const server = await spawnServer({ DATABASE_URL: proxy.url, ...variables });
    proxy.isFrozen = true;
    return server;
  }

  test('fails a write with 503', async ({ guard }) => {
    const { baseUrl } = await spawnServerAndFreezeDatabase({ STATEMENT_TIMEOUT_MS: '200' });

    const response = await createClient(guard.token, baseUrl).post('/visits', buildWalkIn(guard));

    expect(response.status).toBe(503);
  });

  test('does not keep the process alive after SIGTERM', async () => {
    const { child } = await spawnServerAndFreezeDatabase({ SHUTDOWN_TIMEOUT_MS: '1' });

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([1, null]);
  });
});
