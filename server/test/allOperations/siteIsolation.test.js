import { beforeAll, describe, expect } from 'vitest';

import { createUser, getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildValidRequest,
  createAdminStaff,
  getOperation,
  populateSite,
  REQUEST_NAMES,
  runValidRequest,
  sendRequest,
} from '../support/validRequests/index.js';
import { buildVisitor, buildWalkIn, createBooking } from '../support/visitFixtures.js';
import { buildRefusal, createRefusal, createWatchlistEntry } from '../support/watchlistFixtures.js';

const ORGANISATION_WIDE_LISTS = ['listSiteDirectory', 'listDailyReports (no siteId)', 'listVideos'];

const SITE_LISTS = REQUEST_NAMES.filter((requestName) => {
  const { method, path } = getOperation(requestName);
  return method === 'get' && !path.includes('{') && !ORGANISATION_WIDE_LISTS.includes(requestName);
});

async function readList(requestName, staff, sender) {
  const response = await sendRequest(sender, await buildValidRequest(requestName, staff));
  expect(response.status).toBe(200);
  return response.text;
}

describe('after another site gets every kind of record', () => {
  const emptyListTexts = {};
  let staff;

  beforeAll(async () => {
    staff = await createAdminStaff();
    for (const requestName of SITE_LISTS) {
      emptyListTexts[requestName] = await readList(requestName, staff, staff.admin);
    }
    await populateSite((await createAdminStaff()).site);
  });

  test.for(SITE_LISTS)('%s is unchanged', async (requestName) => {
    expect(await readList(requestName, staff, staff.admin)).toBe(emptyListTexts[requestName]);
  });
});

test.for([
  ['listPatrolSessions', 'startPatrol'],
  ['listTimeEntries', 'createTimeEntry'],
  ['listLatestTimeEntries', 'createTimeEntry'],
  ['listShifts', 'createTimeEntry'],
  ['listDailyReports', 'submitDailyReport'],
  ['listDailyReports (no siteId)', 'submitDailyReport'],
])(
  "%s omits another guard's records",
  async ([listName, writeName], { site, guard, supervisor }) => {
    const staff = { site, guard, supervisor };
    const ownRecord = await runValidRequest(writeName, staff, guard);
    await runValidRequest(writeName, staff, await createUser('guard', [site]));

    const { items } = await runValidRequest(listName, staff, guard);

    expect(items.map(({ id }) => id)).toEqual([ownRecord.id]);
  }
);

test("a visitorId filter lists none of another site's visits", async ({
  guard,
  site,
  otherSiteAdmin,
}) => {
  const { visitorId } = await createBooking(otherSiteAdmin);

  const { items } = await getSuccessBody(guard.get('/visits', { siteId: site.id, visitorId }));

  expect(items).toEqual([]);
});

// Membership of both sites leaves only the check of the reference itself to refuse the request.
describe("a member of two sites cannot refer to the other site's record", () => {
  const twoSiteTest = test.extend('sender', ({ site, otherSite }) =>
    createUser('admin', [site, otherSite])
  );

  twoSiteTest.for([
    ['createVisit (booking)', 'visitorId', 404],
    ['checkOutVisit', 'parkingRuleVersionId', 400],
    ['createPatrolRoute', 'checkpointIds', 400],
    ['updatePatrolRoute', 'checkpointIds', 400],
    ['startPatrol', 'routeVersionId', 400],
    ['addPatrolScan', 'checkpointId', 400],
  ])('in %s, by %s', async ([requestName, field, status], { sender, site, otherSite }) => {
    const request = await buildValidRequest(requestName, await createAdminStaff(site));
    const otherRequest = await buildValidRequest(requestName, await createAdminStaff(otherSite));
    const body = { ...request.body, [field]: otherRequest.body[field] };

    const response = await sendRequest(sender, { ...request, body });

    expect(response).toMatchObject({ status, body: { field } });
  });

  twoSiteTest('in a walk-in, by visitor.id', async ({ sender, otherSiteAdmin }) => {
    const { visitorId } = await createBooking(otherSiteAdmin);
    const visitor = { id: visitorId, ...buildVisitor('Overwritten') };

    const response = await sender.post('/visits', buildWalkIn(sender, { visitor }));

    expect(response.status).toBe(404);
  });

  twoSiteTest('in a refusal, by visitor.id', async ({ sender, otherSiteAdmin }) => {
    const { visitorId } = await createBooking(otherSiteAdmin);
    const visitor = { id: visitorId, ...buildVisitor('Noemí Díaz') };
    const refusal = buildRefusal(await createWatchlistEntry(sender), { visitor });

    const response = await sender.post('/watchlist-matches', refusal);

    expect(response.status).toBe(404);
  });

  twoSiteTest('in a refusal, by visitId', async ({ sender, otherSiteAdmin }) => {
    const { id: visitId } = await createBooking(otherSiteAdmin);

    const match = await createRefusal(sender, await createWatchlistEntry(sender), { visitId });

    expect(match.visitId).toBeNull();
  });
});

test.for([
  'createSite',
  'createUser',
  'createVisitor',
  'createVisit',
  'createParkingRule',
  'createWatchlistEntry',
  'createWatchlistRefusal',
  'createCheckpoint',
  'createPatrolRoute',
  'startPatrol',
  'createTimeEntry',
  'createIncident',
  'uploadMedia',
  'createRollCall',
  'submitDailyReport',
])("%s cannot take the ID of another site's record", async (requestName) => {
  const [staff, otherStaff] = await Promise.all([createAdminStaff(), createAdminStaff()]);
  const otherRequest = await buildValidRequest(requestName, otherStaff);
  await getSuccessBody(sendRequest(otherStaff.admin, otherRequest));
  const request = await buildValidRequest(requestName, staff);
  const body = { ...request.body, id: otherRequest.body.id };

  const response = await sendRequest(staff.admin, { ...request, body });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});
