import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getSitePrefix } from '../../caching/cacheStorage';
import { createEvacuationListQuery, createEvacuationQuery } from '../../caching/rollCallQueries';
import { createVisitListQuery } from '../../caching/visitQueries';
import { createDepotSite } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry } from '../../dev/sampleData/watchlist';
import { TestDevice } from '../support/TestDevice';
import { clonePersistentServices } from '../support/fakeServices';
import { createBodyTransform, FAULTS } from '../support/faultProxy';
import {
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderApp,
} from '../support/renderApp';
import { startRollCall } from '../support/rollCallSteps';
import { setUpServer } from '../support/testServers';
import { submitWalkIn } from '../support/visitActionSteps';
import { searchVisits } from '../support/visitSteps';
import { waitUntil } from '../support/waitUntil';

// `device` fills the storage without rendering. Each test then launches the app on that storage.

const fixture = setUpServer();
let device;

async function startDevice() {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
}

async function renderOffline() {
  device.stopSync();
  device.goOffline();
  renderApp(device.network, clonePersistentServices(device.services));
  await screen.findByText(/^Offline · /);
}

function createWalkIn(fields, site = fixture.site) {
  return fixture.admin.post('/visits', buildWalkIn(site, 'Noemí Díaz', fields));
}

async function createCompletedVisit(fields) {
  const { id } = await createWalkIn(fields);
  return fixture.guard.post(`/visits/${id}/check-out`);
}

async function typeWalkInName(text) {
  await pressButton('Walk-in');
  await fillFields({ Name: text });
}

describe('when a part of the stored working set is missing', () => {
  beforeEach(async () => {
    // The ID's last byte selects the visit's shard.
    await createWalkIn({ id: `${randomUUID().slice(0, -2)}01` });
    await startDevice();
    device.services.storage.values.delete(`${getSitePrefix(fixture.site.id)}0`);
    await renderOffline();
  });

  test('Home shows a notice and no count', () => {
    expect(screen.getByText("Offline · this site's records are not loaded")).toBeOnTheScreen();
    expect(screen.getByLabelText('Visitors on site')).toHaveTextContent('–on site');
  });

  test('Active shows the stored visit with a notice and no count', async () => {
    await pressLabel('Visits');

    expect(await screen.findByText('Noemí Díaz')).toBeOnTheScreen();
    expect(screen.getByText('Showing only what is saved on this device')).toBeOnTheScreen();
    expect(screen.getByText(/^Active/)).toHaveTextContent('Active');
  });

  test('the roll call shows a notice and no total', async () => {
    await startRollCall();

    await screen.findByRole('checkbox', { name: /^Noemí Díaz/ });
    expect(screen.getByText('The list has not loaded, so it may be incomplete')).toBeOnTheScreen();
    expect(screen.getByText('0 safe')).toBeOnTheScreen();
    expect(screen.queryByText(/^Missing \(/)).toBeNull();
  });

  test('a roll call with every listed person marked is not labelled "All safe"', async () => {
    await startRollCall();
    await pressLabel(/^Noemí Díaz/);
    await screen.findByText('1 safe');

    await pressButton('Finish roll call');

    expect(await screen.findByText('List incomplete · waiting to send')).toBeOnTheScreen();
  });
});

describe('after a cache write has failed once', () => {
  beforeEach(async () => {
    await startDevice();
    device.services.storage.isWritable = false;
    await createWalkIn();
    const entry = buildWatchlistEntry(fixture.site, { fullName: 'Victor Crane' });
    await fixture.supervisor.post('/watchlist-entries', entry);
    await device.syncWithServer();
    device.services.storage.isWritable = true;
    await device.syncWithServer();
    await renderOffline();
  });

  test('the roll call lists the visitor', async () => {
    await startRollCall();

    expect(await screen.findByText('0 of 1 safe')).toBeOnTheScreen();
  });

  test('the watchlist warns of a match', async () => {
    await typeWalkInName('Victor Crane');

    expect(await screen.findByText('On the watchlist: Trespass notice')).toBeOnTheScreen();
  });
});

test('Home counts 5,000 people on site and 5,000 bookings', async () => {
  await startDevice();
  const visit = await createWalkIn();
  const buildChanges = (length, status) =>
    Array.from({ length }, () => {
      const id = randomUUID();
      return { collection: 'visits', id, record: { ...visit, id, status } };
    });
  const changes = [...buildChanges(4999, 'on_site'), ...buildChanges(5000, 'expected')];
  device.network.selectFault = (request) => {
    if (!request.url.startsWith('/sync')) return FAULTS.none;
    delete request.headers['accept-encoding'];
    return createBodyTransform((page) => ({ ...page, changes: [...page.changes, ...changes] }));
  };
  await device.syncWithServer();

  await renderOffline();

  expect(screen.getByLabelText('5000 on site')).toBeOnTheScreen();
  expect(screen.getByText('See all 5000')).toBeOnTheScreen();
});

describe("at the guard's second site", () => {
  let otherSite;
  beforeEach(async () => {
    otherSite = await createDepotSite(fixture.admin);
    await startDevice();
  });

  async function assignOtherSite() {
    const siteIds = [fixture.site.id, otherSite.id];
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds });
    await device.syncWithServer();
  }

  test("an offline switch shows that site's count and age", async () => {
    await createWalkIn({}, otherSite);
    await assignOtherSite();
    const { values } = device.services.storage;
    const key = `${getSitePrefix(otherSite.id)}position`;
    await waitUntil(() => values.has(key));
    const position = { ...JSON.parse(values.get(key)), updatedAt: '2020-03-04T01:30:00.000Z' };
    values.set(key, JSON.stringify(position));
    await renderOffline();

    await pressLabel('Account');
    await pressLabel(/^North Depot/);

    expect(await screen.findByLabelText('1 on site')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · last updated .*4 Mar 2020/)).toBeOnTheScreen();
  });

  describe('that was never loaded', () => {
    beforeEach(async () => {
      device.network.selectFault = ({ url }) =>
        url.includes(otherSite.id) ? FAULTS.lostRequest : FAULTS.none;
      await assignOtherSite();
      device.goOffline();
      await device.stores.session.switchSite(otherSite.id);
      await submitWalkIn(device, 'Jonas Berg', { vehicle: SAMPLE_CAR });
      await renderOffline();
    });

    test('Walk-in shows that the watchlist is not loaded', async () => {
      await pressButton('Walk-in');

      expect(await screen.findByText(/^The watchlist is not loaded/)).toBeOnTheScreen();
    });

    test('the check-out dialog shows that a fee may be due', async () => {
      await pressLabel('Visits');
      await pressLabel(/^Jonas Berg/);

      await pressButton('Check out');

      expect(await screen.findByLabelText('Check out Jonas Berg?')).toHaveTextContent(
        /Parking fees are not loaded on this device\. A fee may be due\./
      );
    });
  });
});

describe('a visitor who was erased while the device was online', () => {
  beforeEach(async () => {
    const { visitorId } = await createCompletedVisit();
    await startDevice();
    const { loadQuery, session } = device.stores;
    const query = createVisitListQuery(fixture.site, { status: 'completed' });
    await loadQuery(session.getClient(), query);
    await fixture.admin.post(`/visitors/${visitorId}/erase`);
    await createWalkIn({ visitor: { fullName: 'Inês Díaz', phone: '555 0101' } });
    await device.syncWithServer();
    await renderOffline();
  });

  test.each([
    ['Search', searchVisits],
    ['Walk-in', typeWalkInName],
  ])('is not found by name in %s', async (_screenName, typeName) => {
    await typeName('diaz');

    await screen.findByText('Inês Díaz');
    expect(screen.queryByText('Noemí Díaz')).toBeNull();
  });
});

test("Walk-in suggests this morning's visitor after an import of 250 bookings", async () => {
  await createCompletedVisit();
  const rows = Array.from(
    { length: 250 },
    (_, index) => `Guest ${index},Lena,Tour,Hall,2030-03-04,09:30`
  );
  const form = new FormData();
  form.set('siteId', fixture.site.id);
  form.set('file', new Blob([['Name,Host,Purpose,Destination,Date,Time', ...rows].join('\n')]));
  const { newCount } = await fixture.guard.post('/visits/import', form);
  await startDevice();
  await renderOffline();

  await typeWalkInName('diaz');

  expect(newCount).toBe(250);
  expect(await screen.findByLabelText(/^Noemí Díaz · .* · Last here/)).toBeOnTheScreen();
});

test('the host chips are ordered by frequency, over current and earlier visits', async () => {
  await createWalkIn({ hostName: 'Omar Haddad' });
  await createWalkIn({ hostName: 'Lena Fischer' });
  await createCompletedVisit({ hostName: 'Omar Haddad' });
  await startDevice();
  await renderOffline();

  await pressButton('Walk-in');

  expect(await screen.findByLabelText('Suggested hosts')).toHaveTextContent(
    'Omar HaddadLena Fischer'
  );
});

test('a finished roll call from last week that was opened before is available', async () => {
  const { site, guard } = fixture;
  const startedAt = addMinutesToNow(-7 * 24 * 60);
  const people = [{ id: randomUUID(), kind: 'visitor', fullName: 'Jonas Berg' }];
  const { id } = await guard.post('/roll-calls', { siteId: site.id, startedAt, people });
  await guard.post(`/roll-calls/${id}/finish`, { finishedAt: startedAt });
  await startDevice();
  const { loadQuery, session } = device.stores;
  await loadQuery(session.getClient(), createEvacuationQuery(site, id));
  // Going back reloads the list, whose items have no people.
  await loadQuery(session.getClient(), createEvacuationListQuery(site));
  await renderOffline();

  await openMenuEntry('Roll calls');
  await pressLabel(/^0 of 1 safe/);

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});

test('Active lists and counts a rejected walk-in', async () => {
  await startDevice();
  device.goOffline();
  await submitWalkIn(device, 'Jonas Berg', { hostName: '' });
  await device.goOnline();
  await renderOffline();

  await pressLabel('Visits');

  expect(await screen.findByText('Active (1)')).toBeOnTheScreen();
  expect(screen.getByText('On site · not sent')).toBeOnTheScreen();
});
