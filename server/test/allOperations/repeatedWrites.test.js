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

// An import skips the rows that it has already saved, and each test event is a new one.
const UNKEYED_WRITES = ['importBookings', 'sendAccessControlTestEvent'];

const KEYED_WRITES = REQUEST_NAMES.filter(
  (requestName) =>
    getOperation(requestName).parameters?.some(({ name }) => name === 'idempotency-key') &&
    !UNKEYED_WRITES.includes(requestName)
);

function sendWithKey(user, request) {
  return sendRequest(user, request).set('Idempotency-Key', 'key-1');
}

test.for(KEYED_WRITES)('a repeat of %s succeeds and changes nothing', async (requestName) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  const firstBody = await getSuccessBody(sendWithKey(staff.admin, request));
  const auditRowCount = await countSiteRows('audit_entries', staff.site);

  const repeatBody = await getSuccessBody(sendWithKey(staff.admin, request));

  expect(repeatBody).toEqual(firstBody);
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
])('a repeat of %s returns 204 after its record is deleted', async ([requestName, path]) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  const { id } = await getSuccessBody(sendWithKey(staff.admin, request));
  await getSuccessBody(staff.admin.delete(`${path}/${id}`, { reason: 'Entered by mistake' }));

  const response = await sendWithKey(staff.admin, request);

  expect(response.status).toBe(204);
  await staff.admin.get(`${path}/${id}`).expect(404);
});

test.for(['createVisit', 'checkInVisit'])(
  'a repeat of %s returns 204 after the guard is removed from the site',
  async (requestName, { site, guard, supervisor, admin }) => {
    const request = await buildValidRequest(requestName, { site, guard, supervisor });
    await getSuccessBody(sendWithKey(guard, request));
    await getSuccessBody(admin.patch(`/users/${guard.id}`, { siteIds: [] }));

    const response = await sendWithKey(guard, request);

    expect(response.status).toBe(204);
  }
);

test('a used key does not make another refused request succeed', async ({ guard, otherSite }) => {
  const request = await buildValidRequest('createIncident', { guard });
  await getSuccessBody(sendWithKey(guard, request));
  const body = { ...request.body, siteId: otherSite.id };

  const response = await sendWithKey(guard, { ...request, body });

  expect(response.status).toBe(403);
});
