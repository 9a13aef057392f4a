import { getCurrentUser, signOut } from '../../api/auth';
import { visitCollection } from '../../caching/visitQueries';
import { createStaffedSite } from '../../dev/localServer/apiSession';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';
import { listServerVisits, submitCheckOut, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
let guardTokenClient;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  const token = await device.services.tokenStorage.getToken(fixture.guard.id);
  guardTokenClient = createUserClient(fixture.server, { token });
});

describe('after the token expires with a walk-in queued', () => {
  beforeEach(async () => {
    await submitWalkIn(device, 'Cached visitor');
    device.goOffline();
    await submitWalkIn(device, 'Queued visitor');
    await signOut(guardTokenClient);
    await device.goOnline();
  });

  test('the user is signed out', () => {
    expect(device.stores.session.getState().user).toBeNull();
  });

  test('the action stays pending', () => {
    expect(device.getActions()).toMatchObject([{ status: 'pending' }]);
  });

  test('the action is sent when the same user signs in', async () => {
    await device.signIn(fixture.guard);

    expect(await listServerVisits(fixture.guard, { q: 'queued' })).toMatchObject([
      { checkInBy: fixture.guard.id },
    ]);
  });

  test("the action is not sent with another user's token", async () => {
    await device.signIn(fixture.supervisor);

    expect(await listServerVisits(fixture.guard, { q: 'queued' })).toEqual([]);
  });

  test("another user's check-out of that visit is paused until the author signs in", async () => {
    await device.signIn(fixture.supervisor);
    const pendingVisit = device.getVisibleRecords(visitCollection).find((visit) => visit.isPending);
    await submitCheckOut(device, pendingVisit);
    await device.stores.session.signOut();

    await device.signIn(fixture.guard);

    expect(await listServerVisits(fixture.guard, { q: 'queued' })).toMatchObject([
      { checkInBy: fixture.guard.id, checkOutBy: fixture.supervisor.id },
    ]);
  });

  test("a user of another site sees none of the first user's records", async () => {
    const { guard: otherSiteGuard } = await createStaffedSite(fixture.server.baseUrl);

    await device.signIn(otherSiteGuard);

    expect(device.getVisibleRecords(visitCollection)).toEqual([]);
    expect([...device.services.storage.values.values()].join()).not.toContain('Cached visitor');
  });
});

describe('after a guard signs out offline with three walk-ins pending', () => {
  beforeEach(async () => {
    device.goOffline();
    for (const name of ['First', 'Second', 'Third']) await submitWalkIn(device, name);
    await device.stores.session.signOut();
    await device.restartApp();
  });

  async function listCheckInNames() {
    return (await listServerVisits(fixture.guard)).map((visit) => visit.checkInByName);
  }

  test("the actions are sent with the guard's token while no user is signed in", async () => {
    await device.goOnline();

    expect(await listCheckInNames()).toEqual(['Amir Rahman', 'Amir Rahman', 'Amir Rahman']);
  });

  test("the actions are sent with the guard's token while another user is signed in", async () => {
    device.failQueuedWrites(FAULTS.lostRequest);
    await device.signIn(fixture.supervisor);

    await device.goOnline();

    expect(await listCheckInNames()).toEqual(['Amir Rahman', 'Amir Rahman', 'Amir Rahman']);
  });

  test('the pending visits are visible to another member of the site', async () => {
    device.failQueuedWrites(FAULTS.lostRequest);

    await device.signIn(fixture.supervisor);

    expect(device.getVisibleRecords(visitCollection)).toHaveLength(3);
  });

  test("the guard's token is revoked once the actions are sent", async () => {
    await device.goOnline();

    await expect(getCurrentUser(guardTokenClient)).rejects.toMatchObject({ status: 401 });
  });

  test("the guard's token is deleted from tokenStorage once the actions are sent", async () => {
    await device.goOnline();

    expect(device.services.tokenStorage.tokens.size).toBe(0);
  });
});
