import { expect } from 'vitest';

import { createFeedClient } from './feedClient.js';
import { createUser } from './fixtures.js';

/**
 * Asserts that a snapshot from before `runWrite`, plus the changes since, equals a new snapshot. A
 * record that has left the working set must equal the response to its own GET.
 */
export async function expectFeedToFollow(site, runWrite) {
  const observer = await createUser('guard', [site]);
  const follower = await createFeedClient(observer, site);

  await runWrite();

  await follower.pullChanges();
  const { records: expectedRecords } = await createFeedClient(observer, site);
  for (const key of Object.keys(follower.records)) {
    expectedRecords[key] ??= (await observer.get(`/${key}`)).body;
  }
  expect(follower.records).toEqual(expectedRecords);
}
