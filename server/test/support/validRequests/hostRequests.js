import { randomUUID } from 'node:crypto';

import * as fixtures from '../hostFixtures.js';
import { createWalkIn } from '../visitFixtures.js';
import { buildListRequest, defineRecordRequest, TIMESTAMP } from './commonValues.js';

function createHost({ supervisor }) {
  return fixtures.createHost(supervisor);
}

export const hostRequests = {
  listHosts: buildListRequest,
  createHost: ({ supervisor }) => ({ body: fixtures.buildHost(supervisor, { id: randomUUID() }) }),
  getHost: defineRecordRequest(createHost),
  updateHost: defineRecordRequest(createHost, {
    body: {
      fullName: 'Lena Weber',
      destination: 'Lab',
      phone: '555 0105',
      email: 'lw@example.com',
    },
  }),
  deleteHost: defineRecordRequest(createHost),
  async recordHostContactAttempt({ guard }) {
    const { id } = await createWalkIn(guard);
    return { params: { id }, body: { id: randomUUID(), outcome: 'told', attemptedAt: TIMESTAMP } };
  },
};
