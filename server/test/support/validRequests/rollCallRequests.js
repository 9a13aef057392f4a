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
    company: 'Northwind',
    hostName: 'Lena Fischer',
    safeAt: LATER_TIMESTAMP,
    withdrawnAt: TIMESTAMP,
  },
];

function buildRollCall({ site }) {
  return { id: randomUUID(), siteId: site.id, startedAt: TIMESTAMP, assemblyPoint: 'East gate' };
}

function createRollCall(staff, fields) {
  return getSuccessBody(staff.guard.post('/roll-calls', { ...buildRollCall(staff), ...fields }));
}

async function createEvacuation(staff) {
  const { evacuationId } = await createRollCall(staff, { isNewEvacuation: true });
  return { id: evacuationId };
}

async function createSecondRollCall(staff) {
  const { id } = await createEvacuation(staff);
  return createRollCall(staff, { evacuationId: id });
}

async function buildMergeRequest(staff) {
  const { id } = await createEvacuation(staff);
  return { params: await createEvacuation(staff), body: { evacuationId: id } };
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
  separateRollCall: defineRecordRequest(createSecondRollCall),
  listEvacuations: buildListRequest,
  getEvacuation: defineRecordRequest(createEvacuation),
  mergeEvacuations: buildMergeRequest,
  deleteRollCall: defineRecordRequest(createRollCall),
};
