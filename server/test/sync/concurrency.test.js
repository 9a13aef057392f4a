import { expect } from 'vitest';

import { createFeedClient } from '../support/feedClient.js';
import { createUser, getSuccessBody } from '../support/fixtures.js';
import { startLongPoll, terminateListeners } from '../support/longPolls.js';
import { spawnServer } from '../support/serverProcess.js';
import { test } from '../support/siteTest.js';
import { baseUrl, createClient } from '../support/testServer.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { createBooking, createWalkIn } from '../support/visitFixtures.js';

const WRITER_COUNT = 16;
const FOLLOWER_COUNT = 4;
const ITERATION_COUNT = 6;
const WRITES_PER_ITERATION = 4;

/** Each iteration leaves one visit on site, or one deleted booking. */
async function runWriter(user, sharedVisit, afterIteration) {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const isEven = iteration % 2 === 0;
    const path = `/visits/${(await createBooking(user)).id}`;
    await getSuccessBody(user.patch(`/visitors/${sharedVisit.visitorId}`, { company: path }));
    await getSuccessBody(isEven ? user.post(`${path}/check-in`) : user.delete(path));
    await createTimeEntry(user, isEven ? 'in' : 'out');
    await afterIteration();
  }
}

/** Returns the pages that the client received. */
async function pullUntilVersion(client, siteVersion) {
  const pages = [];
  while (pages.at(-1)?.siteVersion !== siteVersion) {
    pages.push(await client.pullChanges({ timeoutSeconds: 45 }));
  }
  return pages;
}

test('a write on one process ends a wait on another', async ({ site, guard }) => {
  const otherServer = await spawnServer();
  const { responsePromise } = await startLongPoll(guard, site);

  const visit = await createWalkIn({ ...guard, ...createClient(guard.token, otherServer.baseUrl) });

  expect((await responsePromise).body.changes[0]).toMatchObject({ record: visit });
});

test('clients converge with 16 writers on two processes that lose their listeners', async ({
  site,
  guard,
}) => {
  const serverUrls = [baseUrl, (await spawnServer()).baseUrl];
  const users = await Promise.all(
    Array.from({ length: WRITER_COUNT }, async (_, index) => {
      const user = await createUser('guard', [site]);
      return { ...user, ...createClient(user.token, serverUrls[index % 2]) };
    })
  );
  const sharedVisit = await createWalkIn(guard);
  const followers = await Promise.all(
    users.slice(0, FOLLOWER_COUNT).map((user) => createFeedClient(user, site))
  );
  const finalVersion = 2 + WRITER_COUNT * ITERATION_COUNT * WRITES_PER_ITERATION;
  let iterationCount = 0;
  async function terminateListenersMidway() {
    iterationCount += 1;
    if (iterationCount !== (WRITER_COUNT * ITERATION_COUNT) / 2) return;
    expect(await terminateListeners()).toBe(2);
  }

  const [pageLists] = await Promise.all([
    Promise.all(followers.map((follower) => pullUntilVersion(follower, finalVersion))),
    ...users.map((user) => runWriter(user, sharedVisit, terminateListenersMidway)),
  ]);

  const { records: expectedRecords } = await createFeedClient(guard, site);
  for (const follower of followers) expect(follower.records).toEqual(expectedRecords);
  // A snapshot would hide a skipped change.
  expect(pageLists.flat().filter((page) => page.isSnapshot)).toEqual([]);
});
