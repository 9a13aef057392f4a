import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../fixtures.js';
import {
  buildListRequest,
  defineRecordRequest,
  LATER_TIMESTAMP,
  TIMESTAMP,
} from './commonValues.js';

const people = [
  {
    id: randomUUID(),
    kind: 'visitor',
    fullName: 'Jonas Berg',
    destination: 'Lobby',
    safeAt: LATER_TIMESTAMP,
  },
];

function buildRollCall({ site }) {
  return { id: randomUUID(), siteId: site.id, startedAt: TIMESTAMP };
}

function createRollCall(staff) {
  return getSuccessBody(staff.guard.post('/roll-calls', buildRollCall(staff)));
}

export const rollCallRequests = {
  listRoster: buildListRequest,
  listRollCalls: buildListRequest,
  createRollCall: (staff) => ({ body: { ...buildRollCall(staff), people } }),
  getRollCall: defineRecordRequest(createRollCall),
  addRollCallPeople: defineRecordRequest(createRollCall, { body: { people } }),
  finishRollCall: defineRecordRequest(createRollCall, {
    body: { finishedAt: LATER_TIMESTAMP, listUpdatedAt: TIMESTAMP },
  }),
  deleteRollCall: defineRecordRequest(createRollCall),
};
