import { selectLastUpdatedAt } from '../../caching/cacheStore';
import { createDepotSite, createStaffedSite } from '../../dev/localServer/apiSession';
import { TestDevice } from '../support/TestDevice';
import { sharedServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

let admin, device;
beforeEach(async () => {
  ({ admin } = await createStaffedSite(sharedServer.baseUrl));
  device = await TestDevice.startDevice(sharedServer, admin);
});

async function createDepotSites(siteCount) {
  const sites = await Promise.all(Array.from({ length: siteCount }, () => createDepotSite(admin)));
  await device.stores.session.refreshSession();
  return sites;
}

function listLoadedSiteIds() {
  const state = device.stores.cache.getState();
  return Object.keys(state.workingSets).filter((siteId) => selectLastUpdatedAt(state, siteId));
}

function viewSite({ id }) {
  device.stores.sync.setViewedSiteId(id);
  return waitUntil(() => listLoadedSiteIds().includes(id));
}

test('the device keeps the selected site, the viewed site and at most five others', async () => {
  const sites = await createDepotSites(9);
  await waitUntil(() => listLoadedSiteIds().length === 6);

  for (const site of sites) await viewSite(site);

  expect(listLoadedSiteIds()).toContain(admin.siteIds[0]);
  expect(listLoadedSiteIds().length).toBeLessThanOrEqual(7);
});

test('locking the session resets the viewed site', async () => {
  const [site] = await createDepotSites(1);
  await viewSite(site);

  await device.lockSession();

  expect(device.stores.sync.getViewedSiteId()).toBeNull();
});
