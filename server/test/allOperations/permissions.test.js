import { expect, test } from 'vitest';

import { countSiteRows, createSite, createUser } from '../support/fixtures.js';
import { PERMISSION_TABLE, SENDERS } from '../support/permissionTable.js';
import { createClient } from '../support/testServer.js';
import {
  buildValidRequest,
  createAdminStaff,
  OPERATIONS,
  REQUEST_NAMES,
  sendRequest,
} from '../support/validRequests/index.js';

const SENDER_FACTORIES = {
  anonymous: () => createClient(),
  guard: ({ guard }) => guard,
  otherGuard: ({ site }) => createUser('guard', [site]),
  supervisor: ({ site }) => createUser('supervisor', [site]),
  admin: ({ site }) => createUser('admin', [site]),
  otherSiteAdmin: async () => createUser('admin', [await createSite()]),
};

/** Creates a site for each call, because an authorized request modifies the site's records. */
async function getResponseStatus(requestName, senderName) {
  const site = await createSite();
  const staff = { ...(await createAdminStaff(site)), guard: await createUser('guard', [site]) };
  const sender = await SENDER_FACTORIES[senderName](staff);
  const request = await buildValidRequest(requestName, staff);
  const auditRowCount = await countSiteRows('audit_entries', site);

  const { ok, status } = await sendRequest(sender, request);

  if (!ok && (await countSiteRows('audit_entries', site)) !== auditRowCount) {
    throw new Error(`${requestName} as ${senderName} returned ${status} but changed a record`);
  }
  return status;
}

test('PERMISSION_TABLE has a row for each OpenAPI operation', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(operationIds.filter((operationId) => !PERMISSION_TABLE[operationId])).toEqual([]);
});

test('the keys of PERMISSION_TABLE equal REQUEST_NAMES', () => {
  expect(Object.keys(PERMISSION_TABLE).sort()).toEqual(REQUEST_NAMES.toSorted());
});

test.for(Object.entries(PERMISSION_TABLE))('%s returns %j', async ([requestName, expectedRow]) => {
  const row = await Promise.all(SENDERS.map((sender) => getResponseStatus(requestName, sender)));

  expect(row, SENDERS.join(', ')).toEqual(expectedRow);
});
