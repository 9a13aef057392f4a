import { expect } from 'vitest';

import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildValidRequest,
  createAdminStaff,
  getOperation,
  REQUEST_NAMES,
  sendRequest,
} from '../support/validRequests/index.js';

// These ignore Idempotency-Key: an import skips existing rows, each export is audited, each test
// event has a new ID, and an erased name leaves no hash.
const UNKEYED_WRITES = [
  'eraseMentions',
  'exportVisitor',
  'importBookings',
  'importHosts',
  'importRecurringPasses',
  'importUsers',
  'importWatchlistEntries',
  'sendAccessControlTestEvent',
];

const KEYED_WRITES = REQUEST_NAMES.filter(
  (requestName) =>
    getOperation(requestName).parameters?.some(({ name }) => name === 'idempotency-key') &&
    !UNKEYED_WRITES.includes(requestName)
);

function sendRequestWithKey(user, request) {
  return sendRequest(user, request).set('Idempotency-Key', 'key-1');
}

test.for(KEYED_WRITES)('%s is idempotent for one Idempotency-Key', async (requestName) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  const firstBody = await getSuccessBody(sendRequestWithKey(staff.admin, request));
  const auditRowCount = await countSiteRows('audit_entries', staff.site);

  const retryBody = await getSuccessBody(sendRequestWithKey(staff.admin, request));

  expect(retryBody).toEqual(firstBody);
  expect(await countSiteRows('audit_entries', staff.site)).toBe(auditRowCount);
});

test.for([
  ['createVisit (booking)', '/visits'],
  ['updateVisit', '/visits'],
  ['checkOutVisit', '/visits'],
  ['createVisitor', '/visitors'],
  ['startPatrol', '/patrol-sessions'],
  ['scanCheckpoint', '/patrol-sessions'],
  ['createTimeEntry', '/time-entries'],
  ['createIncident', '/incidents'],
  ['submitDailyReport', '/daily-reports'],
  ['finishRollCall', '/roll-calls'],
  ['updateUser', '/users'],
])('a retry of %s returns 204 after its record is deleted', async ([requestName, path]) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  const { id } = await getSuccessBody(sendRequestWithKey(staff.admin, request));
  await getSuccessBody(staff.admin.delete(`${path}/${id}`, { reason: 'Entered by mistake' }));

  const response = await sendRequestWithKey(staff.admin, request);

  expect(response.status).toBe(204);
  await staff.admin.get(`${path}/${id}`).expect(404);
});

test.for(['createVisit', 'checkInVisit'])(
  'a retry of %s returns 204 after the guard is removed from the site',
  async (requestName, { site, guard, supervisor, admin }) => {
    const request = await buildValidRequest(requestName, { site, guard, supervisor });
    await getSuccessBody(sendRequestWithKey(guard, request));
    await getSuccessBody(admin.patch(`/users/${guard.id}`, { siteIds: [] }));

    const response = await sendRequestWithKey(guard, request);

    expect(response.status).toBe(204);
  }
);

test('returns 403 for an unauthorized request with a stored key', async ({ guard, otherSite }) => {
  const request = await buildValidRequest('createIncident', { guard });
  await getSuccessBody(sendRequestWithKey(guard, request));
  const body = { ...request.body, siteId: otherSite.id };

  const response = await sendRequestWithKey(guard, { ...request, body });

  expect(response.status).toBe(403);
});
