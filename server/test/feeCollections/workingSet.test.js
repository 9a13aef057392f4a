import { expect } from 'vitest';

import { createFeeCollection } from '../support/feeCollectionFixtures.js';
import { createFeedClient } from '../support/feedClient.js';
import { test as siteTest } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { createCompletedVisit } from '../support/visitFixtures.js';

/** `payment` is 3 days old, and belongs to the open shift of `guard`. */
const test = siteTest.extend('payment', async ({ guard }) => {
  await createTimeEntry(guard, 'in', { at: addMinutesToNow(-73 * 60) });
  const visit = await createCompletedVisit(guard);
  return createFeeCollection(guard, visit, { collectedAt: addMinutesToNow(-72 * 60) });
});

test('a snapshot has an old payment of an open shift', async ({ guard, site, payment }) => {
  const { records } = await createFeedClient(guard, site);

  expect(records).toHaveProperty([`fee-collections/${payment.id}`]);
});

test('a snapshot omits an old payment of an ended shift', async ({ guard, site, payment }) => {
  await createTimeEntry(guard, 'out', { at: addMinutesToNow(-65 * 60) });

  const { records } = await createFeedClient(guard, site);

  expect(records).not.toHaveProperty([`fee-collections/${payment.id}`]);
});
