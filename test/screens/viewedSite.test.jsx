import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../components/common/navigationRef';
import { createDepotSite } from '../../dev/localServer/apiSession';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let admin, server, site, depot, visit, services;
beforeEach(async () => {
  ({ admin, server, site } = await createTestSite());
  depot = await createDepotSite(admin, { timezone: 'Europe/Berlin' });
  visit = await admin.post(
    '/visits',
    buildWalkIn(depot, 'Jonas Berg', { checkInAt: '2026-03-02T14:00:00.000Z' })
  );
  services = await renderSignedIn(server, admin);
});

function openDepotScreen(name) {
  act(() => navigationRef.navigate(name, { viewedSiteId: depot.id }));
}

async function listDepotItems(path) {
  const { items } = await admin.get(path, { params: { siteId: depot.id } });
  return items;
}

describe("another site's review item", () => {
  beforeEach(async () => {
    await openMenuEntry('Review list');
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
  });

  test('leaves the stored selected site unchanged', async () => {
    const storedSession = JSON.parse(await services.storage.getItem('session'));

    expect(storedSession.siteId).toBe(site.id);
  });

  test('passes its site to the next screen, whose header names it', async () => {
    act(() => navigationRef.navigate('Visitors'));

    await screen.findByRole('heading', { name: 'Visitors' });
    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
    expect(screen.getByText(depot.name)).toBeOnTheScreen();
  });

  test("follows that site's change feed", async () => {
    await admin.post(`/visits/${visit.id}/check-out`);

    expect(await screen.findByText('Left')).toBeOnTheScreen();
  });

  test('does not pass its site to Emergency', async () => {
    act(() => navigationRef.navigate('Emergency'));

    expect(await screen.findByText(site.name)).toBeOnTheScreen();
  });

  test('is replaced by a notice when its site is deleted', async () => {
    await admin.post(`/visits/${visit.id}/check-out`);
    await admin.delete(`/visits/${visit.id}`, { params: { reason: 'Test visit' } });
    await admin.delete(`/visitors/${visit.visitorId}`);

    await admin.delete(`/sites/${depot.id}`);

    expect(await screen.findByText('This is no longer one of your sites')).toBeOnTheScreen();
  });
});

describe('a form that is opened for another site', () => {
  beforeEach(async () => {
    openDepotScreen('DailyReport');
    await fillFields({ Summary: 'Gate 2 sticks' });
  });

  test('stores its draft for that site', async () => {
    const findDraft = () => [...services.storage.values].find(([key]) => key.includes('formDraft'));
    await waitUntil(findDraft);

    expect(JSON.parse(findDraft()[1]).siteId).toBe(depot.id);
  });

  test('names that site in Pending changes', async () => {
    server.switches.isOffline = true;
    await pressButton('Submit report');
    await screen.findByLabelText(/^\d+ on site$/);

    act(() => navigationRef.navigate('PendingChanges'));

    expect(await screen.findByText(new RegExp(`· ${depot.name} ·`))).toBeOnTheScreen();
  });

  test('creates its record at that site', async () => {
    await pressButton('Submit report');
    await screen.findByLabelText(/^\d+ on site$/);

    expect(await listDepotItems('/daily-reports')).toMatchObject([{ summary: 'Gate 2 sticks' }]);
  });
});

test('a roll call that is opened for another site starts at that site', async () => {
  openDepotScreen('RollCall');
  await screen.findByText('Jonas Berg');

  await pressButton('Start roll call');

  await screen.findByLabelText('Finish roll call');
  await waitUntil(async () => (await listDepotItems('/roll-calls')).length > 0);
  expect(await listDepotItems('/roll-calls')).toMatchObject([{ guardId: admin.id }]);
});

test("another site's alert opens its incident", async () => {
  await admin.post('/incidents', {
    siteId: depot.id,
    category: 'security',
    severity: 'critical',
    description: 'Fence cut',
  });
  await pressLabel(/^Critical incident/);

  await pressButton('Open the incident');

  expect(await screen.findByLabelText('Close incident')).toBeOnTheScreen();
  expect(screen.getByText(depot.name)).toBeOnTheScreen();
});

test("Close shift reads the time in the timezone of the shift's site", async () => {
  await admin.post('/time-entries', buildTimeEntry(depot, 'in', { at: '2026-03-02T21:00:00Z' }));
  await openMenuEntry(/^Review list/);
  await pressLabel(`Check hours: ${admin.displayName}`);
  await pressButton('Close shift');
  await fillFields({ 'Clock-out time': '06:00', Reason: 'Forgot' });

  await pressButton('Add clock-out');

  await screen.findByText('8 h');
  expect(await listDepotItems('/shifts')).toMatchObject([{ endedAt: '2026-03-03T05:00:00.000Z' }]);
});

test("the review item of another site's deleted time entry opens its audit entry", async () => {
  const { id } = await admin.post('/time-entries', buildTimeEntry(depot, 'in'));
  await admin.delete(`/time-entries/${id}`, { params: { reason: 'Day off' } });
  await openMenuEntry(/^Review list/);

  await pressLabel(/Own time entry deleted/);

  expect(await screen.findByText('Day off')).toBeOnTheScreen();
});
