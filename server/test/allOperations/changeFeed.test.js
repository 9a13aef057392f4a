import { expectFeedToFollow } from '../support/feedAssertions.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildValidRequest,
  createAdminStaff,
  getOperation,
  REQUEST_NAMES,
  sendRequest,
} from '../support/validRequests/index.js';

// A deleted site has no feed.
const WRITE_NAMES = REQUEST_NAMES.filter(
  (name) => getOperation(name).method !== 'get' && name !== 'deleteSite'
);

test.for(WRITE_NAMES)('a snapshot plus the changes of %s equals a new snapshot', async (name) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(name, staff);

  await expectFeedToFollow(staff.site, () => getSuccessBody(sendRequest(staff.admin, request)));
});
