import {
  createLatestTimeEntriesQuery,
  latestTimeEntryCollection,
} from '../../caching/timeEntryQueries';
import { createVisitListQuery, visitCollection } from '../../caching/visitQueries';
import { createStaffedSite, listSiteItems } from '../../dev/localServer/apiSession';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { loadColleagueShift } from '../../offline/colleagueShift';
import { bindStoresToSession } from '../../stores/sessionScope';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitClockIn } from '../support/timeEntryActionSteps';
import { buildWalkInAction, listServerVisits, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
let visit;

// The guard is active, and the supervisor is locked.
beforeEach(async () => {
  visit = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Jonas Berg'));
  device = await TestDevice.startDevice(fixture.server, fixture.supervisor);
  await device.lockSession();
  await device.signIn(fixture.guard);
});

async function switchUser(user) {
  await device.lockSession();
  await device.unlockSession(user);
}

function listVisitorNames() {
  return device.getVisibleRecords(visitCollection).map(({ visitor }) => visitor.fullName);
}

describe('the working set', () => {
  test('opens for the next user after an offline restart', async () => {
    device.goOffline();
    await device.lockSession();
    await device.restartApp();

    await device.unlockSession(fixture.supervisor);

    expect(listVisitorNames()).toEqual(['Jonas Berg']);
  });

  test('stays when one of two members signs out', async () => {
    device.goOffline();
    await device.stores.session.signOut();

    await device.unlockSession(fixture.supervisor);

    expect(listVisitorNames()).toEqual(['Jonas Berg']);
  });

  test('is removed when the last member signs out', async () => {
    await device.stores.session.signOut();
    await device.unlockSession(fixture.supervisor);

    await device.stores.session.signOut();

    expect(device.getStoredText()).not.toContain('Jonas Berg');
  });

  test('follows the feed while the device is locked', async () => {
    await device.lockSession();
    await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Kofi Mensah'));
    await waitUntil(() => device.getStoredText().includes('Kofi Mensah'));
    device.goOffline();

    await device.unlockSession(fixture.supervisor);

    expect(listVisitorNames()).toContain('Kofi Mensah');
  });

  test('is pulled while a user of another site is active', async () => {
    const { guard: otherSiteGuard } = await createStaffedSite(fixture.server.baseUrl);
    await device.lockSession();
    await device.signIn(otherSiteGuard);
    await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Kofi Mensah'));
    await device.syncWithServer();
    await waitUntil(() => device.getStoredText().includes('Kofi Mensah'));
    device.goOffline();

    await switchUser(fixture.guard);

    expect(listVisitorNames().sort()).toEqual(['Jonas Berg', 'Kofi Mensah']);
  });

  test('has the acknowledged action of a user who signed out before the next pull', async () => {
    device.network.selectFault = ({ url }) =>
      url.startsWith('/sync') ? FAULTS.lostRequest : FAULTS.none;
    device.network.dropOpenRequests();
    await submitWalkIn(device, 'Kofi Mensah');
    await device.waitUntilQueueIsEmpty();
    await device.stores.session.signOut();

    await device.unlockSession(fixture.supervisor);

    expect(listVisitorNames()).toContain('Kofi Mensah');
  });
});

describe('the history of a guard on shift', () => {
  const listShiftEntries = () => device.getVisibleRecords(latestTimeEntryCollection);

  beforeEach(() => submitClockIn(device));

  test('is not visible to the next user', async () => {
    device.goOffline();

    await switchUser(fixture.supervisor);

    expect(listShiftEntries()).toEqual([]);
  });

  test('does not reach the next user through a read that waited for another', async () => {
    const { loadQuery, session } = device.stores;
    const delay = createResponseDelay();
    device.network.selectFault = () => delay.fault;
    const query = createLatestTimeEntriesQuery(fixture.site);
    const startRead = () => loadQuery(session.getClient(), query, { needsNewRequest: true });
    const reads = Promise.allSettled([startRead(), startRead()]);
    await switchUser(fixture.supervisor);

    delay.releaseResponses();
    await reads;

    expect(listShiftEntries()).toEqual([]);
  });

  test('is removed by a change of role while the guard is locked', async () => {
    const { loadQuery, session } = device.stores;
    await fixture.guard.post(`/visits/${visit.id}/check-out`);
    const query = createVisitListQuery(fixture.site, {});
    await loadQuery(session.getClient(), query);
    await switchUser(fixture.supervisor);
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { role: 'supervisor' });

    await device.syncWithServer();

    expect(await device.stores.cache.readStoredRecords(fixture.guard.id, query)).toEqual([]);
  });

  describe('after an erasure while the guard is locked', () => {
    beforeEach(async () => {
      const { loadQuery, session } = device.stores;
      await fixture.guard.post(`/visits/${visit.id}/check-out`);
      await loadQuery(session.getClient(), createVisitListQuery(fixture.site, {}));
      await switchUser(fixture.supervisor);
      await fixture.admin.post(`/visitors/${visit.visitorId}/erase`);
      await device.syncWithServer();
    });

    test('does not have the erased name', () => {
      expect(device.getStoredText()).not.toContain('Jonas Berg');
    });

    test('keeps the shift state', async () => {
      device.goOffline();

      await switchUser(fixture.guard);

      expect(listShiftEntries()).toMatchObject([{ kind: 'in' }]);
    });
  });
});

test('a restart keeps a guard active', async () => {
  await device.restartApp();

  expect(device.getActiveUserId()).toBe(fixture.guard.id);
});

test('a restart locks a supervisor', async () => {
  await switchUser(fixture.supervisor);

  await device.restartApp();

  expect(device.getActiveUserId()).toBeNull();
});

test('locking cancels a pending confirmation', async () => {
  const confirmation = device.stores.feedback.requestConfirmation({ title: 'Check out?' });

  await device.lockSession();

  expect(await confirmation).toBe(false);
});

describe("a handler of the previous user's screen", () => {
  let guardStores;
  beforeEach(() => {
    guardStores = bindStoresToSession(device.stores);
    return switchUser(fixture.supervisor);
  });

  test('submits under its own user', async () => {
    await guardStores.outbox.submitAction(buildWalkInAction(device, 'Kofi Mensah'));
    await device.waitUntilQueueIsEmpty();

    expect(await listServerVisits(fixture.guard, { q: 'Kofi' })).toMatchObject([
      { checkInBy: fixture.guard.id },
    ]);
  });

  test('leaves a rejected action in the queue', async () => {
    await guardStores.outbox.submitAction(buildWalkInAction(device, 'Kofi', { hostName: '' }));
    await device.syncWithServer();

    expect(device.getActions()).toMatchObject([{ status: 'rejected', userId: fixture.guard.id }]);
  });

  test('shows no message or dialog', () => {
    guardStores.feedback.showWarning('Not saved');
    guardStores.feedback.requestConfirmation({ title: 'Clock out first?' });

    expect(device.stores.feedback.getState()).toEqual({ message: null, confirmation: null });
  });

  test('has no API client', () => {
    expect(guardStores.session.getClient()).toBeUndefined();
  });
});

describe("a colleague's shift", () => {
  const loadShift = () => loadColleagueShift(device.stores, fixture.supervisor.id, fixture.site);

  test('is open after a clock-in on another device', async () => {
    await fixture.supervisor.post('/time-entries', buildTimeEntry(fixture.site, 'in'));

    expect(await loadShift()).toMatchObject({ isOpen: true });
  });

  test('has a clock-in from another device after an offline handover', async () => {
    await fixture.supervisor.post('/time-entries', buildTimeEntry(fixture.site, 'in'));
    await device.syncWithServer();
    device.goOffline();

    await switchUser(fixture.supervisor);

    expect(device.getVisibleRecords(latestTimeEntryCollection)).toMatchObject([{ kind: 'in' }]);
  });

  describe('after an offline clock-in', () => {
    beforeEach(() => {
      device.goOffline();
      return submitClockIn(device, fixture.supervisor);
    });

    test('is open', async () => {
      expect(await loadShift()).toMatchObject({ isOpen: true });
    });

    test('is still open offline once the entry is sent', async () => {
      await device.goOnline();
      device.goOffline();
      await device.restartApp();

      expect(await loadShift()).toMatchObject({ isOpen: true });
    });

    test('reaches the server under the colleague', async () => {
      await device.goOnline();

      expect(await listSiteItems(fixture.admin, '/time-entries')).toMatchObject([
        { userId: fixture.supervisor.id },
      ]);
    });

    test('is not visible to the active user', async () => {
      await device.goOnline();

      expect(device.getVisibleRecords(latestTimeEntryCollection)).toEqual([]);
    });
  });
});
