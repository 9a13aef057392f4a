import { expect } from 'vitest';

import { createFeedClient } from '../support/feedClient.js';
import { createUser, getSuccessBody, SITE_FIELDS } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildValidRequest, sendRequest } from '../support/validRequests/index.js';

/** Sends `request`, and returns for each of `users` whether their userVersion changed. */
async function detectVersionChanges(site, users, request) {
  const pullVersions = () =>
    Promise.all(users.map(async (user) => (await createFeedClient(user, site)).userVersion));
  const oldVersions = await pullVersions();
  await getSuccessBody(request);
  return (await pullVersions()).map((version, index) => version !== oldVersions[index]);
}

test.for([
  ['changePassword', 'guard'],
  ['createTimeEntry', 'guard'],
  ['uploadMedia (selfie)', 'guard'],
  ['correctTimeEntry', 'supervisor'],
  ['deleteTimeEntry', 'supervisor'],
  ['closeShift', 'supervisor'],
  ['startPatrol', 'guard'],
  ['scanCheckpoint', 'guard'],
  ['endPatrol', 'supervisor'],
  ['addPatrolScan', 'supervisor'],
  ['removePatrolScan', 'supervisor'],
  ['deletePatrolSession', 'supervisor'],
  ['submitDailyReport', 'guard'],
  ['dismissReplacedText', 'guard'],
  ['deleteDailyReport', 'supervisor'],
])(
  "%s by the %s changes only the version of the record's owner",
  async ([requestName, senderRole], { site, guard, supervisor }) => {
    const staff = { site, guard, supervisor };
    const request = sendRequest(staff[senderRole], await buildValidRequest(requestName, staff));

    expect(await detectVersionChanges(site, [guard, supervisor], request)).toEqual([true, false]);
  }
);

test.for(['createVisit (booking)', 'createIncident', 'createRollCall', 'updatePatrolRoute'])(
  "%s changes no user's version",
  async (requestName, { site, guard, supervisor }) => {
    const staff = { site, guard, supervisor };
    const request = sendRequest(supervisor, await buildValidRequest(requestName, staff));

    expect(await detectVersionChanges(site, [guard, supervisor], request)).toEqual([false, false]);
  }
);

test("an account edit changes only that account's version", async ({ site, guard, admin }) => {
  const request = admin.patch(`/users/${guard.id}`, { role: 'supervisor' });

  expect(await detectVersionChanges(site, [guard, admin], request)).toEqual([true, false]);
});

test("a new membership changes only its user's version", async ({ site, otherSite, guard }) => {
  const admin = await createUser('admin', [site, otherSite]);
  const request = admin.patch(`/users/${guard.id}`, { siteIds: admin.siteIds });

  expect(await detectVersionChanges(site, [guard, admin], request)).toEqual([true, false]);
});

test.for([
  ['creating', (admin) => admin.post('/sites', { ...SITE_FIELDS, name: 'West Wharf' })],
  ['editing', (admin, { id }) => admin.patch(`/sites/${id}`, { geofenceRadiusM: 300 })],
  ['deleting', (admin, { id }) => admin.delete(`/sites/${id}`)],
])(
  "%s another site changes only its members' versions",
  async ([, buildRequest], { site, otherSite, guard }) => {
    const admin = await createUser('admin', [site, otherSite]);
    const request = buildRequest(admin, otherSite);

    expect(await detectVersionChanges(site, [admin, guard], request)).toEqual([true, false]);
  }
);
