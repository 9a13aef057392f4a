import { act, screen } from '@testing-library/react-native';

import { createRouteWithCheckpoints } from '../../dev/sampleData/patrolBuilders';
import { buildCarParkingRule } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry } from '../../dev/sampleData/watchlist';
import { blockReads } from '../support/conflictSteps';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let server, site, guard, supervisor, admin, services;
beforeEach(async () => {
  ({ server, site, guard, supervisor, admin } = await createTestSite());
  services = await renderSignedIn(server, admin);
});

// Each of these opens the form of a record, and returns the record's path.

async function openVisitor() {
  const { id } = await guard.post('/visitors', { siteId: site.id, fullName: 'Kofi Mensah' });
  await openMenuEntry('Visitors');
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Edit visitor');
  return `/visitors/${id}`;
}

async function openWatchlistEntry() {
  const entry = buildWatchlistEntry(site, { fullName: 'Victor Crane' });
  const { id } = await supervisor.post('/watchlist-entries', entry);
  await openMenuEntry('Watchlist');
  await pressLabel(/^Victor Crane/);
  return `/watchlist-entries/${id}`;
}

async function openCheckpoint() {
  const { id } = await supervisor.post('/checkpoints', { siteId: site.id, name: 'Main gate' });
  await openSetting('Checkpoints');
  await pressLabel(/^Main gate/);
  await pressButton('Edit checkpoint');
  return `/checkpoints/${id}`;
}

async function openRoute() {
  const { id } = await createRouteWithCheckpoints({ site, supervisor });
  await openSetting('Patrol routes');
  await pressLabel(/^Night perimeter/);
  return `/routes/${id}`;
}

async function openSite() {
  await openSetting('Sites');
  await pressLabel(/^Harbour Tower/);
  return `/sites/${site.id}`;
}

async function openAccessUrl() {
  await openSetting('Access control');
  await pressButton('Add URL');
  return `/sites/${site.id}`;
}

async function openStaffMember() {
  await openSetting('Staff');
  await fillFields({ 'Name, email, number or site': guard.email });
  await pressLabel(new RegExp(guard.email));
  await pressButton('Edit details');
  return `/users/${guard.id}`;
}

async function openParkingRule() {
  const { id } = await supervisor.post('/parking-rules', buildCarParkingRule(site));
  await openSetting('Parking rules');
  await pressLabel(/^Car/);
  return `/parking-rules/${id}`;
}

async function saveForm() {
  await pressButton(/^Save /);
  await screen.findByText(/^\w+ saved$/);
}

test.each([
  ['a visitor', openVisitor, 'Company', 'company', 'Northwind', 'Nordfrakt'],
  ['a watchlist entry', openWatchlistEntry, 'Plate', 'plate', 'WW 77', 'BKT 7730'],
  ['a checkpoint', openCheckpoint, 'Name', 'name', 'North gate', 'Gate 1'],
  ['a route', openRoute, 'Name', 'name', 'Outer fence', 'Perimeter'],
  ['a site', openSite, 'Site name', 'name', 'Harbour One', 'Harbour Point'],
  [
    'the access URL',
    openAccessUrl,
    'URL',
    'accessControlRef',
    'https://a.example.com/events',
    'https://b.example.com/events',
  ],
  ['a staff member', openStaffMember, 'Name', 'displayName', 'Amir bin Rahman', 'A. Rahman'],
])(
  'the form of %s replaces an unseen value after a choice',
  async (_name, openForm, label, field, savedValue, ownValue) => {
    const path = await openForm();
    await fillFields({ [label]: ownValue });
    await admin.patch(path, { [field]: savedValue });
    await pressButton(/^Save /);
    await screen.findByLabelText(`Saved now: ${savedValue}`);

    await pressLabel(`Yours: ${ownValue}`);
    await saveForm();

    expect(await admin.get(path)).toMatchObject({ [field]: ownValue });
  }
);

test.each([
  ['the change feed', openRoute],
  ['the session', openSite],
  ['a query', openCheckpoint],
])('an untouched field follows a record of %s', async (_name, openForm) => {
  const path = await openForm();

  await admin.patch(path, { name: 'North side' });
  act(() => services.appLifecycle.emitForeground());

  expect(await screen.findByDisplayValue('North side')).toBeOnTheScreen();
});

test("a route's conflict lists the checkpoints by name", async () => {
  const path = await openRoute();
  await pressButton('Move Roof door up');
  const { checkpointIds } = await supervisor.get(path);
  await supervisor.patch(path, { checkpointIds: checkpointIds.slice(1) });

  await pressButton('Save route');

  expect(await screen.findByLabelText("Mei Lin Chong's: Loading dock, Roof door")).toBeChecked();
});

test.each([
  ["Mei Lin Chong's: 3.1579, 102", { geofenceLat: 3.1579, geofenceLng: 102 }],
  ['Yours: 4, 101.7116', { geofenceLat: 4, geofenceLng: 101.7116 }],
])('the choice "%s" sets both coordinates of the geofence', async (option, expectedCentre) => {
  await openSetting('Geofence');
  await fillFields({ Latitude: '4' });
  await supervisor.patch(`/sites/${site.id}`, { geofenceLng: 102, geofenceRadiusM: 300 });
  await screen.findByDisplayValue('300');
  await pressButton('Save geofence');

  await pressLabel(option);
  await saveForm();

  expect(await admin.get(`/sites/${site.id}`)).toMatchObject(expectedCentre);
});

describe("a parking rule's new rate", () => {
  let path;
  beforeEach(async () => {
    path = await openParkingRule();
    await fillFields({ 'Rate per hour': '30' });
  });

  test('merges with an unseen change of the daily cap', async () => {
    blockReads(server);
    await supervisor.patch(path, { dailyCapMinor: 15_000 });

    await saveForm();

    expect(await admin.get(path)).toMatchObject({ ratePerHourMinor: 3000, dailyCapMinor: 15_000 });
  });

  test('shows the merged daily cap in its own version of a conflicting price', async () => {
    blockReads(server);
    await supervisor.patch(path, { ratePerHourMinor: 2700, dailyCapMinor: 9000 });

    await pressButton('Save rule');

    expect(
      await screen.findByLabelText('Yours: MYR 30.00 an hour · daily cap MYR 90.00')
    ).toBeOnTheScreen();
  });

  test('keeps its currency and daily cap when it replaces a price in another currency', async () => {
    await supervisor.patch(path, { currency: 'JPY', dailyCapMinor: 3000, graceMinutes: 5 });
    await screen.findByDisplayValue('5');
    await pressButton('Save rule');

    await pressLabel('Yours: MYR 30.00 an hour · daily cap MYR 100.00');
    await saveForm();

    expect(await admin.get(path)).toMatchObject({
      currency: 'MYR',
      ratePerHourMinor: 3000,
      dailyCapMinor: 10_000,
    });
  });
});
