import { randomUUID } from 'node:crypto';

import * as fixtures from '../feeCollectionFixtures.js';
import { createCompletedVisit } from '../visitFixtures.js';
import {
  buildDatedListRequest,
  DATE,
  defineRecordRequest,
  REASON,
  TIMESTAMP,
} from './commonValues.js';

async function createFeeCollection({ guard }) {
  return fixtures.createFeeCollection(guard, await createCompletedVisit(guard));
}

export const feeCollectionRequests = {
  listFeeCollections: buildDatedListRequest,
  async createFeeCollection({ guard }) {
    const fields = { id: randomUUID(), collectedAt: TIMESTAMP };
    return { body: fixtures.buildFeeCollection(await createCompletedVisit(guard), fields) };
  },
  getFeeCollection: defineRecordRequest(createFeeCollection),
  correctFeeCollection: defineRecordRequest(createFeeCollection, {
    body: { method: 'card', reason: REASON },
  }),
  deleteFeeCollection: defineRecordRequest(createFeeCollection, { query: { reason: REASON } }),
  listCollectedFeeTotals: ({ site }) => ({ query: { siteId: site.id, from: DATE } }),
};
