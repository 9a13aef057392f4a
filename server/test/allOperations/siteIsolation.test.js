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
import { buildDenial, createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

const ORGANISATION_WIDE_LISTS = [
  'listSiteDirectory',
  'listDailyReports (no siteId)',
  'listVideos',
  'getOrganisation',
];

const SITE_LISTS = REQUEST_NAMES.filter((requestName) => {
  const { method, path } = getOperation(requestName);
  return method === 'get' && !path.includes('{') && !ORGANISATION_WIDE_LISTS.includes(requestName);
});

async function fetchListText(requestName, staff, sender) {
  const response = await sendRequest(sender, await buildValidRequest(requestName, staff));
  expect(response.status).toBe(200);
  return response.text;
}

describe('after every record type is created at another site', () => {
  const emptyListTexts = {};
  let staff;

  beforeAll(async () => {
    staff = await createAdminStaff();
    for (const requestName of SITE_LISTS) {
      emptyListTexts[requestName] = await fetchListText(requestName, staff, staff.admin);
    }
    await populateSite((await createAdminStaff()).site);
  });

  test.for(SITE_LISTS)('the response of %s is unchanged', async (requestName) => {
    expect(await fetchListText(requestName, staff, staff.admin)).toBe(emptyListTexts[requestName]);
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

test("GET /visits returns no items for another site's visitorId", async ({
  guard,
  site,
  otherSiteAdmin,
}) => {
  const { visitorId } = await createBooking(otherSiteAdmin);

  const { items } = await getSuccessBody(guard.get('/visits', { siteId: site.id, visitorId }));

  expect(items).toEqual([]);
});

// The sender is authorized for both sites, so only the reference check can reject the request.
describe('a cross-site reference from a member of both sites', () => {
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
  ])('%s rejects %s', async ([requestName, field, status], { sender, site, otherSite }) => {
    const request = await buildValidRequest(requestName, await createAdminStaff(site));
    const otherRequest = await buildValidRequest(requestName, await createAdminStaff(otherSite));
    const body = { ...request.body, [field]: otherRequest.body[field] };

    const response = await sendRequest(sender, { ...request, body });

    expect(response).toMatchObject({ status, body: { field } });
  });

  twoSiteTest('a walk-in returns 404 for visitor.id', async ({ sender, otherSiteAdmin }) => {
    const { visitorId } = await createBooking(otherSiteAdmin);
    const visitor = { id: visitorId, ...buildVisitor('Overwritten') };

    const response = await sender.post('/visits', buildWalkIn(sender, { visitor }));

    expect(response.status).toBe(404);
  });

  twoSiteTest('an entry denial returns 404 for visitor.id', async ({ sender, otherSiteAdmin }) => {
    const { visitorId } = await createBooking(otherSiteAdmin);
    const visitor = { id: visitorId, ...buildVisitor('Noemí Díaz') };
    const denial = buildDenial(await createWatchlistEntry(sender), { visitor });

    const response = await sender.post('/watchlist-matches', denial);

    expect(response.status).toBe(404);
  });

  twoSiteTest('an entry denial stores null for visitId', async ({ sender, otherSiteAdmin }) => {
    const { id: visitId } = await createBooking(otherSiteAdmin);

    const match = await createDenial(sender, await createWatchlistEntry(sender), { visitId });

    expect(match.visitId).toBeNull();
  });
});

test.for([
  'createSite',
  'createUser',
  'createVisitor',
  'createVisit',
  'createHost',
  'createFeeCollection',
  'createParkingRule',
  'createWatchlistEntry',
  'createWatchlistRefusal',
  'createCheckpoint',
  'createPatrolRoute',
  'startPatrol',
  'createTimeEntry',
  'addShift',
  'createStaffingRule',
  'createIncident',
  'addIncidentComment',
  'createSiteNote',
  'uploadMedia',
  'createRollCall',
  'submitDailyReport',
])("%s returns 409 for the ID of another site's record", async (requestName) => {
  const [staff, otherStaff] = await Promise.all([createAdminStaff(), createAdminStaff()]);
  const otherRequest = await buildValidRequest(requestName, otherStaff);
  await getSuccessBody(sendRequest(otherStaff.admin, otherRequest));
  const request = await buildValidRequest(requestName, staff);
  const body = { ...request.body, id: otherRequest.body.id };

  const response = await sendRequest(staff.admin, { ...request, body });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});
