import { randomUUID } from 'node:crypto';

import * as fixtures from '../recurringPassFixtures.js';
import { buildListRequest, defineRecordRequest, TIMESTAMP } from './commonValues.js';
import { VISITOR_FIELDS } from './visitRequests.js';

const PASS_FIELDS = {
  hostName: 'Lena Fischer',
  hostId: randomUUID(),
  purpose: 'Painting',
  gateNote: 'Use the goods lift',
  destination: 'Level 4',
  vehicle: { plate: 'WXY 4821', type: 'van', colour: 'White' },
  firstDate: '2026-03-02',
  lastDate: '2999-03-20',
  weekdays: [1, 2, 3],
  groupName: 'Painters',
};

function createPass({ guard }) {
  return fixtures.createPass(guard);
}

export const recurringPassRequests = {
  listRecurringPasses: buildListRequest,
  createRecurringPass({ site }) {
    const visitor = { id: randomUUID(), ...VISITOR_FIELDS };
    return { body: { id: randomUUID(), siteId: site.id, visitor, ...PASS_FIELDS } };
  },
  getRecurringPass: defineRecordRequest(createPass),
  updateRecurringPass: defineRecordRequest(createPass, { body: PASS_FIELDS }),
  revokeRecurringPass: defineRecordRequest(createPass),
  deleteRecurringPass: defineRecordRequest(createPass),
  async 'createVisit (pass entry)'(staff) {
    const fields = { id: randomUUID(), checkInAt: TIMESTAMP, isDelayed: true };
    return { body: fixtures.buildPassEntry(await createPass(staff), fields) };
  },
};
