import { selectLastUpdatedAt } from '../../caching/cacheStore';
import {
  createLatestTimeEntriesQuery,
  latestTimeEntryCollection,
} from '../../caching/timeEntryQueries';
import { visitCollection } from '../../caching/visitQueries';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function createServerWalkIn(site = fixture.site) {
  return fixture.admin.post('/visits', buildWalkIn(site, 'Kofi Mensah'));
}

function listStatuses() {
  return device.getVisibleRecords(visitCollection).map((visit) => visit.status);
}

function getLastUpdatedAt(site = fixture.site) {
  return selectLastUpdatedAt(device.stores.cache.getState(), site.id);
}

function listStorageKeys(part) {
  return [...device.services.storage.values.keys()].filter((key) => key.includes(part));
}

function failPulls() {
  device.network.selectFault = ({ url }) =>
    url.startsWith('/sync') ? FAULTS.lostRequest : FAULTS.none;
  device.network.dropOpenRequests();
}

async function restartOffline() {
  device.goOffline();
  await device.restartApp();
}

describe('the long poll', () => {
  test("delivers another device's check-out", async () => {
    const { record: visit } = await submitWalkIn(device, 'Jonas Berg');

    await fixture.supervisor.post(`/visits/${visit.id}/check-out`);
    await waitUntil(() => !listStatuses().includes('on_site'));

    expect(listStatuses()).toEqual(['completed']);
  });

  test('does not wait after another request has failed during a pull', async () => {
    const { cache, connection, sync } = device.stores;
    const unsubscribe = cache.subscribe(() => connection.beginRequest()(false));
    await sync.pullChanges();
    unsubscribe();
    const selectFault = jest.spyOn(device.network, 'selectFault');

    await waitUntil(() => selectFault.mock.calls.length > 0);

    expect(selectFault.mock.calls[0][0].url).toContain('timeoutSeconds=0');
  });

  test("reloads the user's time entries after a clock-in on another device", async () => {
    await fixture.guard.post('/time-entries', buildTimeEntry(fixture.site, 'in'));
    await waitUntil(() => device.getVisibleRecords(latestTimeEntryCollection).length > 0);

    expect(device.getVisibleRecords(latestTimeEntryCollection)).toMatchObject([{ kind: 'in' }]);
  });
});

test("a pull loads a new time entry while a screen's earlier read is in flight", async () => {
  const { loadQuery, session, sync } = device.stores;
  const delay = createResponseDelay();
  device.network.selectFault = ({ url }) =>
    url.startsWith('/time-entries') ? delay.fault : FAULTS.none;
  loadQuery(session.getClient(), createLatestTimeEntriesQuery(fixture.site));
  await waitUntil(() => delay.responseCount > 0);
  await fixture.guard.post('/time-entries', buildTimeEntry(fixture.site, 'in'));
  const updatedAt = getLastUpdatedAt();
  const pull = sync.pullChanges();
  await waitUntil(() => getLastUpdatedAt() !== updatedAt);

  delay.releaseResponses();
  await pull;

  expect(device.getVisibleRecords(latestTimeEntryCollection)).toMatchObject([{ kind: 'in' }]);
});

describe('an acknowledged action', () => {
  test('is replayed after a restart while the feed is behind', async () => {
    failPulls();
    await submitWalkIn(device, 'Jonas Berg');

    await restartOffline();

    expect(listStatuses()).toEqual(['on_site']);
    expect(device.getActions()).toEqual([]);
  });

  test('is removed from storage once the stored cursor includes it', async () => {
    await submitWalkIn(device, 'Jonas Berg');

    await device.syncWithServer();

    expect(listStorageKeys('acknowledged/')).toEqual([]);
  });

  describe('whose response arrives after a newer record', () => {
    beforeEach(async () => {
      const delay = createResponseDelay();
      device.failQueuedWrites(delay.fault);
      submitWalkIn(device, 'Jonas Berg');
      await waitUntil(() => delay.responseCount > 0);
      await fixture.supervisor.post(`/visits/${device.getActions()[0].recordId}/check-out`);
      await device.stores.sync.pullChanges();
      delay.releaseResponses();
      await device.waitUntilQueueIsEmpty();
    });

    test('does not replace that record', () => {
      expect(listStatuses()).toEqual(['completed']);
    });

    test('does not replace that record after a restart', async () => {
      await restartOffline();

      expect(listStatuses()).toEqual(['completed']);
    });
  });
});

describe('the stored working set', () => {
  test('is written again after a failed write, also while offline', async () => {
    device.services.storage.isWritable = false;
    await createServerWalkIn();
    await device.syncWithServer();
    device.services.storage.isWritable = true;
    device.goOffline();

    await device.syncWithServer();
    await device.restartApp();

    expect(listStatuses()).toEqual(['on_site']);
  });

  test('is not written again by a launch', async () => {
    await restartOffline();
    const setItem = jest.spyOn(device.services.storage, 'setItem');

    await device.syncWithServer();

    expect(setItem.mock.calls.filter(([key]) => key.includes(fixture.site.id))).toEqual([]);
  });

  test('keeps its earlier update time while writes fail', async () => {
    device.services.storage.isWritable = false;
    const updatedAt = getLastUpdatedAt();
    await createServerWalkIn();
    await device.syncWithServer();

    await restartOffline();

    expect(getLastUpdatedAt()).toBe(updatedAt);
  });

  test('counts as not loaded when a shard is missing', async () => {
    device.services.storage.values.delete(listStorageKeys(`${fixture.site.id}/0`)[0]);

    await restartOffline();

    expect(getLastUpdatedAt()).toBeNull();
  });

  test('releases its space when the queue cannot store an action', async () => {
    const { storage } = device.services;
    const { multiSet, setItem } = storage;
    const requireSpace =
      (write) =>
      (...parameters) =>
        listStorageKeys('cache/').length > 0
          ? Promise.reject(new Error('Full'))
          : write(...parameters);
    Object.assign(storage, { multiSet: requireSpace(multiSet), setItem: requireSpace(setItem) });
    device.goOffline();

    await submitWalkIn(device, 'Jonas Berg');

    expect(listStorageKeys('queue/')).toHaveLength(1);
  });

  test('is removed at sign-out', async () => {
    await device.stores.session.signOut();

    expect(listStorageKeys('cache/')).toEqual([]);
  });
});

describe("a guard's other sites", () => {
  async function assignNewSites(siteCount) {
    const { id, accessControlRef, ...fields } = fixture.site;
    const sites = [];
    for (let index = 0; index < siteCount; index += 1) {
      sites.push(await fixture.admin.post('/sites', { ...fields, name: `${id} ${index}` }));
    }
    const siteIds = [id, ...sites.map((site) => site.id)];
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds });
    return sites;
  }

  test('are pulled on a return to the foreground, and open offline', async () => {
    const [otherSite] = await assignNewSites(1);
    await waitUntil(() => getLastUpdatedAt(otherSite));
    const updatedAt = getLastUpdatedAt(otherSite);
    await createServerWalkIn(otherSite);
    device.services.appLifecycle.emitForeground();
    await waitUntil(() => getLastUpdatedAt(otherSite) !== updatedAt);
    device.goOffline();

    await device.stores.session.switchSite(otherSite.id);

    expect(listStatuses()).toEqual(['on_site']);
  });

  test('are limited to five', async () => {
    await assignNewSites(6);
    await waitUntil(() => listStorageKeys('/position').length >= 6);

    await device.syncWithServer();

    expect(listStorageKeys('/position')).toHaveLength(6);
  });

  test('are removed with the membership', async () => {
    const [otherSite] = await assignNewSites(1);
    await waitUntil(() => getLastUpdatedAt(otherSite));

    await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [fixture.site.id] });
    await device.syncWithServer();

    expect(listStorageKeys(otherSite.id)).toEqual([]);
  });
});
