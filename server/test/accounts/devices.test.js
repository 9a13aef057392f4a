import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { buildDeviceReport, reportDevice } from '../support/deviceFixtures.js';
import {
  createUser,
  getSuccessBody,
  PASSWORD,
  postSignIn,
  selectAuditEntries,
} from '../support/fixtures.js';
import { startLongPoll } from '../support/longPolls.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test as siteTest } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';

const test = siteTest.extend('device', ({ guard }) => reportDevice(guard));

function fetchDevice(supervisor, { id }) {
  return getSuccessBody(supervisor.get(`/devices/${id}`));
}

function signOutDevice(supervisor, { id }) {
  return getSuccessBody(supervisor.post(`/devices/${id}/sign-out`));
}

async function signInOnDevice({ email }, deviceId) {
  const { token } = await getSuccessBody(postSignIn(email, PASSWORD).set('Device-Id', deviceId));
  return createClient(token);
}

async function getSessionStatus(client) {
  return (await client.get('/auth/me')).status;
}

describe('a device report', () => {
  test("replaces the version and counts in the supervisor's list", async ({
    device,
    guard,
    supervisor,
  }) => {
    const fields = { appVersion: '1.2.0', unsentCount: 3, rejectedCount: 1 };
    await reportDevice(guard, { ...device, ...fields });

    const { items } = await getSuccessBody(supervisor.get('/devices'));

    expect(items).toMatchObject([
      { ...fields, name: 'Galaxy Tab A9', users: [{ displayName: 'Amir Rahman' }] },
    ]);
  });

  test('keeps the name that a supervisor has set', async ({ device, guard, supervisor }) => {
    await supervisor.patch(`/devices/${device.id}`, { name: 'Desk tablet' });

    await reportDevice(guard, device);

    expect(await fetchDevice(supervisor, device)).toMatchObject({ name: 'Desk tablet' });
  });

  test('writes no audit row', async ({ device }) => {
    expect(await selectAuditEntries(device.id)).toEqual([]);
  });

  test('does not change the feed', async ({ guard, site }) => {
    const pullChanges = () => getSuccessBody(guard.get('/sync', { siteId: site.id }));
    const { cursor, userVersion } = await pullChanges();

    await reportDevice(guard);

    expect(await pullChanges()).toMatchObject({ cursor, userVersion });
  });

  test("returns 409 with another device's token", async ({ device, otherGuard }) => {
    await reportDevice(otherGuard);

    const response = await otherGuard.post(
      `/devices/${device.id}/report`,
      buildDeviceReport(otherGuard)
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'device_mismatch' } });
  });

  test('keeps a site that a user of the device still has', async ({ site, otherSite }) => {
    const user = await createUser('supervisor', [site, otherSite]);
    const device = await reportDevice(user);

    await reportDevice(user, { ...device, siteId: otherSite.id });

    expect((await fetchDevice(user, device)).siteIds).toEqual([site.id, otherSite.id].sort());
  });

  test('removes a site that no user of the device has', async ({
    device,
    guard,
    otherSiteAdmin,
  }) => {
    await guard.post('/auth/logout');

    await reportDevice(otherSiteAdmin, device);

    expect((await fetchDevice(otherSiteAdmin, device)).siteIds).toEqual(otherSiteAdmin.siteIds);
  });

  test('removes the site of a deactivated user', async ({
    device,
    guard,
    admin,
    otherSiteAdmin,
  }) => {
    await admin.patch(`/users/${guard.id}`, { isActive: false });

    await reportDevice(otherSiteAdmin, device);

    expect((await fetchDevice(otherSiteAdmin, device)).siteIds).toEqual(otherSiteAdmin.siteIds);
  });
});

describe('a device sign-out', () => {
  test('is not overwritten by a concurrent report', async ({ device, guard, supervisor }) => {
    await sendRequestsDuringRowLock('devices', device.id, [
      supervisor.post(`/devices/${device.id}/sign-out`),
      guard.post(`/devices/${device.id}/report`, buildDeviceReport(guard)),
    ]);

    expect((await fetchDevice(supervisor, device)).signedOutAt).toEqual(expect.any(String));
  });

  test('revokes an unused token from a sign-in on the device', async ({
    device,
    admin,
    supervisor,
  }) => {
    const client = await signInOnDevice(admin, device.id);

    await signOutDevice(supervisor, device);

    expect(await getSessionStatus(client)).toBe(401);
  });

  test('revokes a token that named the device in a later request', async ({
    device,
    otherGuard,
    supervisor,
  }) => {
    await otherGuard.get('/sites').set('Device-Id', device.id);

    await signOutDevice(supervisor, device);

    expect(await getSessionStatus(otherGuard)).toBe(401);
  });

  test('revokes a token that has since named another device', async ({
    device,
    guard,
    supervisor,
  }) => {
    await guard.get('/sites').set('Device-Id', randomUUID());

    await signOutDevice(supervisor, device);

    expect(await getSessionStatus(guard)).toBe(401);
  });

  test("keeps the user's token on another device", async ({ device, guard, supervisor }) => {
    const client = await signInOnDevice(guard, randomUUID());

    await signOutDevice(supervisor, device);

    expect(await getSessionStatus(client)).toBe(200);
  });

  test("ends the device's long poll with 401", async ({ device, guard, supervisor, site }) => {
    const { responsePromise } = await startLongPoll(guard, site);

    await signOutDevice(supervisor, device);

    expect((await responsePromise).status).toBe(401);
  });

  test('is in the audit log with the device name and its users', async ({
    device,
    guard,
    supervisor,
    site,
  }) => {
    await signOutDevice(supervisor, device);

    const { items } = await getSuccessBody(supervisor.get('/audit-entries', { siteId: site.id }));

    expect(items).toMatchObject([
      {
        action: 'sign_out',
        actorId: supervisor.id,
        recordName: 'Galaxy Tab A9',
        newValues: { signedOutUserIds: [guard.id] },
      },
    ]);
  });
});
