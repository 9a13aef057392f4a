import { expect, onTestFinished, vi } from 'vitest';

import { startChangeListener } from '../../src/changeLog/listener.js';
import { parseConfig } from '../../src/config.js';
import { runInTransaction } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { submitReport } from '../support/dailyReportFixtures.js';
import { createFeedClient } from '../support/feedClient.js';
import { startLongPoll, terminateListeners } from '../support/longPolls.js';
import { test } from '../support/siteTest.js';
import { TEST_LIMITS } from '../support/testLimits.js';
import {
  countBlockedQueries,
  createClient,
  database,
  db,
  logLines,
} from '../support/testServer.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { createWalkIn } from '../support/visitFixtures.js';
import { POLL_OPTIONS, waitUntil } from '../support/waitUntil.js';

vi.mock('../../src/changeLog/listener.js', { spy: true });

const POOL_SIZE = 10;

/** Returns a function that lists `isOpen()` of each subscription made since this call. */
function spyOnSubscriptions() {
  const spy = vi.spyOn(startChangeListener.mock.results[0].value, 'subscribeToIds');
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.results.map(({ value: subscription }) => subscription.isOpen());
}

test('returns an empty page when the timeout expires', async ({ site, guard }) => {
  const client = await createFeedClient(guard, site);
  const { cursor } = client;

  const page = await client.pullChanges({ timeoutSeconds: 1 });

  expect(page).toMatchObject({ cursor, isSnapshot: false, changes: [] });
});

test.for([
  ['cursor', { cursor: undefined }],
  ['userVersion', { userVersion: 7 }],
])('does not wait when %s is outdated', async ([, outdatedValues], { site, guard }) => {
  const { cursor, userVersion } = await createFeedClient(guard, site);
  const query = { siteId: site.id, cursor, userVersion, timeoutSeconds: 45, ...outdatedValues };

  const response = await guard.get('/sync', query).timeout(POLL_OPTIONS.timeout);

  expect(response.body).toMatchObject({ cursor, userVersion });
});

test('a personal change ends the wait with no records', async ({ site, guard }) => {
  const { responsePromise } = await startLongPoll(guard, site);

  await submitReport(guard);

  expect((await responsePromise).body).toMatchObject({ userVersion: 1, changes: [] });
});

test('waits that end together get their own userVersion', async ({ site, guard, otherGuard }) => {
  const longPolls = [await startLongPoll(guard, site), await startLongPoll(otherGuard, site)];

  await createTimeEntry(guard, 'in');

  const responses = await Promise.all(longPolls.map((longPoll) => longPoll.responsePromise));
  expect(responses.map(({ body }) => body.userVersion)).toEqual([1, 0]);
});

test('serves a write during more waits than the pool has connections', async ({ site, guard }) => {
  const longPolls = [];
  while (longPolls.length <= POOL_SIZE) longPolls.push(await startLongPoll(guard, site));

  const visit = await createWalkIn(guard);

  for (const { responsePromise } of longPolls) {
    expect((await responsePromise).body.changes[0].record).toEqual(visit);
  }
});

test('closes the subscription when the client disconnects', async ({ site, guard }) => {
  const listOpenStates = spyOnSubscriptions();
  const { request } = await startLongPoll(guard, site);
  expect(listOpenStates()).toEqual([true]);

  request.abort();

  await expect.poll(listOpenStates, POLL_OPTIONS).toEqual([false]);
});

test('does not wait for a client that disconnected during authorization', async ({
  site,
  guard,
}) => {
  const listOpenStates = spyOnSubscriptions();
  const { cursor } = await createFeedClient(guard, site);

  await runInTransaction(db, async (transaction) => {
    await transaction.query('LOCK TABLE auth_tokens');
    const request = guard.get('/sync', { siteId: site.id, cursor, timeoutSeconds: 45 });
    request.catch(() => {});
    await waitUntil(async () => (await countBlockedQueries()) > 0);
    logLines.length = 0;
    request.abort();
    await waitUntil(() => logLines.some((line) => line.includes('request aborted')));
  });

  await expect.poll(listOpenStates, POLL_OPTIONS).toEqual([false]);
});

test('delivers a change that was committed while the listener was disconnected', async ({
  site,
  guard,
}) => {
  const { responsePromise } = await startLongPoll(guard, site);
  expect(await terminateListeners()).toBe(1);

  const visit = await createWalkIn(guard);

  expect((await responsePromise).body.changes[0].record).toEqual(visit);
});

// A shutdown that reached its timeout would reset the connection instead.
test('a shutdown responds to a long poll and closes its connection', async ({ site, guard }) => {
  const config = parseConfig({ DATABASE_URL: database.url, PORT: '0', ...TEST_LIMITS });
  const { port, stopServer } = await startServer(config, createLogger('silent'));
  const client = createClient(guard.token, `http://127.0.0.1:${port}`);
  const { responsePromise } = await startLongPoll(client, site, { Connection: 'keep-alive' });

  await stopServer();

  expect(await responsePromise).toMatchObject({
    status: 200,
    headers: { connection: 'close' },
    body: { changes: [] },
  });
});
