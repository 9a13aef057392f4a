import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';

import { changeLogPruneJob } from '../../src/changeLog/pruneJob.js';
import { logRecordChanges, runWriteTransaction } from '../../src/changeLog/writeTransaction.js';
import { createFeedClient } from '../support/feedClient.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { getStartOfToday } from '../support/time.js';
import { createWalkIn } from '../support/visitFixtures.js';

const test = siteTest.extend('client', ({ guard, site }) => createFeedClient(guard, site));

/** Has the effect of restoring a backup that was taken at the site's creation. */
async function restoreFirstVersion(site) {
  await db.query(`DELETE FROM visits WHERE site_id = $1`, [site.id]);
  await db.query(`DELETE FROM visitors WHERE site_id = $1`, [site.id]);
  await db.query(`DELETE FROM site_changes WHERE site_id = $1 AND version > 1`, [site.id]);
  await db.query(`UPDATE site_versions SET version = 1 WHERE site_id = $1`, [site.id]);
}

async function pruneChangesAtAge(age) {
  await db.query(`UPDATE site_changes SET created_at = now() - $1::interval`, [age]);
  await changeLogPruneJob.runJob({ db });
}

function listVisitKeys(client) {
  return Object.keys(client.records).filter((key) => key.startsWith('visits/'));
}

test('returns no changes for the current cursor', async ({ client }) => {
  const { cursor } = client;

  expect(await client.pullChanges()).toMatchObject({ cursor, isSnapshot: false, changes: [] });
});

test('returns a record that changed twice once, as it is now', async ({ client, guard }) => {
  const { id, visitorId } = await createWalkIn(guard);
  await guard.post(`/visits/${id}/check-out`);

  expect(await client.pullChanges()).toMatchObject({
    isSnapshot: false,
    changes: [
      { collection: 'visits', id, record: { status: 'completed' } },
      { collection: 'visitors', id: visitorId },
    ],
  });
});

test('converges when a restore reuses the version of a cursor', async ({ client, guard, site }) => {
  await createWalkIn(guard);
  const { siteVersion } = await client.pullChanges();
  await restoreFirstVersion(site);
  const visit = await createWalkIn(guard);

  expect(await client.pullChanges()).toMatchObject({ isSnapshot: true, siteVersion });
  expect(listVisitKeys(client)).toEqual([`visits/${visit.id}`]);
});

test('converges when a cursor is ahead of a restored log', async ({ client, guard, site }) => {
  await createWalkIn(guard);
  await client.pullChanges();
  await restoreFirstVersion(site);

  expect(await client.pullChanges()).toMatchObject({ isSnapshot: true, siteVersion: 1 });
  expect(listVisitKeys(client)).toEqual([]);
});

test.for([
  [86_399, false],
  [86_400, true],
])(
  '%i s after a cursor of midnight, isSnapshot is %s',
  async ([seconds, isSnapshot], { client, site }) => {
    const midnight = getStartOfToday(site);
    onTestFinished(() => vi.useRealTimers());
    vi.setSystemTime(midnight.toJSDate());
    await client.pullChanges();

    vi.setSystemTime(midnight.plus({ seconds }).toJSDate());

    expect(await client.pullChanges()).toMatchObject({ isSnapshot });
  }
);

test.for([
  ['47 hours', false],
  ['49 hours', true],
])(
  'after pruning changes aged %s, isSnapshot is %s',
  async ([age, isSnapshot], { client, guard }) => {
    const visit = await createWalkIn(guard);

    await pruneChangesAtAge(age);

    expect(await client.pullChanges()).toMatchObject({ isSnapshot });
    expect(listVisitKeys(client)).toEqual([`visits/${visit.id}`]);
  }
);

test('pruning keeps the current cursor of an idle site valid', async ({ client, guard }) => {
  await pruneChangesAtAge('49 hours');
  await createWalkIn(guard);

  expect(await client.pullChanges()).toMatchObject({ isSnapshot: false, siteVersion: 2 });
});

const LIMIT_CASES = [
  [2000, false],
  [2001, true],
];

test.for(LIMIT_CASES)(
  'for a cursor that is %i transactions behind, isSnapshot is %s',
  async ([transactionCount, isSnapshot], { client, site }) => {
    await db.query(
      `INSERT INTO site_changes (site_id, version, record_ids, requires_snapshot)
       SELECT $1, 1 + generate_series(1, $2), '{}', false`,
      [site.id, transactionCount]
    );

    const siteVersion = 1 + transactionCount;
    expect(await client.pullChanges()).toMatchObject({ isSnapshot, siteVersion });
  }
);

test.for(LIMIT_CASES)(
  'for a cursor that is %i records behind, isSnapshot is %s',
  async ([recordCount, isSnapshot], { client, site }) => {
    const ids = Array.from({ length: recordCount }, () => randomUUID());
    await runWriteTransaction(db, (transaction) =>
      logRecordChanges(transaction, site.id, 'visits', ids)
    );

    expect(await client.pullChanges()).toMatchObject({ isSnapshot });
  }
);

test.for([
  ['is empty', () => ''],
  ['is arbitrary text', () => "1'; --"],
  ['is truncated', (cursor) => cursor.slice(0, -1)],
  ['has a negative version', (cursor) => cursor.replace('_1_', '_-1_')],
  ['has a version above bigint', (cursor) => cursor.replace('_1_', `_${'9'.repeat(20)}_`)],
])('returns a snapshot for a cursor that %s', async ([, corruptCursor], { client }) => {
  const cursor = corruptCursor(client.cursor);

  expect(await client.pullChanges({ cursor })).toMatchObject({ isSnapshot: true });
});

test("returns a snapshot for another site's cursor", async ({
  client,
  otherSite,
  otherSiteAdmin,
}) => {
  const { cursor } = await createFeedClient(otherSiteAdmin, otherSite);

  expect(await client.pullChanges({ cursor })).toMatchObject({ isSnapshot: true });
});
