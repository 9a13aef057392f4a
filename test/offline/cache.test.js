import { createCacheStorage } from '../../caching/cacheStorage';
import { parkingRuleCollection } from '../../caching/parkingRuleQueries';
import {
  createCurrentBookingsQuery,
  createOnSiteVisitsQuery,
  visitCollection,
} from '../../caching/visitQueries';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { getLocalDate } from '../../utils/dates';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { createMemoryStorage } from '../support/memoryStorage';
import { setUpServer } from '../support/testServers';
import { submitCheckIn, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

describe('the cache', () => {
  const fixture = setUpServer();
  let device;
  beforeEach(async () => {
    device = await TestDevice.startDevice(fixture.server, fixture.guard);
  });

  /** Resolves once the server has answered. The returned function delivers that response. */
  async function startSlowRead(query) {
    const delay = createResponseDelay();
    device.network.selectFault = () => delay.fault;
    const read = device.stores.loadQuery(device.stores.session.getClient(), query);
    await waitUntil(() => delay.responseCount > 0);
    device.network.selectFault = () => FAULTS.none;
    return function finishRead() {
      delay.releaseResponses();
      return read;
    };
  }

  test.each([
    ['on-site list', createOnSiteVisitsQuery],
    [
      'bookings list',
      (site) => createCurrentBookingsQuery(site, getLocalDate(addMinutesToNow(0), site.timezone)),
    ],
  ])('keeps an acknowledged check-in when a slow %s arrives later', async (_name, createQuery) => {
    const booking = await fixture.guard.post('/visits', buildBooking(fixture.site, 'Kofi Mensah'));
    const finishRead = await startSlowRead(createQuery(fixture.site));
    await submitCheckIn(device, booking);

    await finishRead();

    expect(device.getVisibleRecords(visitCollection)).toMatchObject([
      { id: booking.id, status: 'on_site' },
    ]);
  });

  test('ignores a response that arrives after sign-out', async () => {
    await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Jonas Berg'));
    const finishRead = await startSlowRead(createOnSiteVisitsQuery(fixture.site));
    await device.stores.session.signOut();

    await finishRead();

    expect([...device.services.storage.values.values()].join()).not.toContain('Jonas Berg');
  });

  test('drops a visit that another device checked out', async () => {
    const { record: visit } = await submitWalkIn(device, 'Jonas Berg');
    await fixture.supervisor.post(`/visits/${visit.id}/check-out`);

    await device.syncWithServer();

    expect(device.getVisibleRecords(visitCollection)).toEqual([]);
  });

  test('holds the working set after an offline restart', async () => {
    await submitWalkIn(device, 'Jonas Berg');
    device.goOffline();

    await device.restartApp();

    expect(device.getVisibleRecords(visitCollection)).toMatchObject([
      { visitor: { fullName: 'Jonas Berg' } },
    ]);
  });

  test('is cleared when the role changes', async () => {
    await submitWalkIn(device, 'Jonas Berg');
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { role: 'supervisor' });

    await device.stores.session.refreshSession();

    expect(device.getVisibleRecords(visitCollection)).toEqual([]);
  });
});

describe('eviction from the 2 MB persisted cache', () => {
  /** Returns the IDs that remain, of visits and parking rules that take 900 kB each. */
  async function saveLargeRecords(records) {
    const cacheStorage = createCacheStorage(createMemoryStorage(), {
      getTimestamp: () => addMinutesToNow(0),
    });
    for (const record of records) {
      const collection = record.vehicleType ? parkingRuleCollection : visitCollection;
      await cacheStorage.saveEntries('user', [
        {
          collectionKey: `site/${collection.name}`,
          id: record.id,
          record: { ...record, padding: 'x'.repeat(900_000) },
          priority: collection.getCachePriority(record),
        },
      ]);
    }
    return (await cacheStorage.loadEntries('user')).map(({ record }) => record.id);
  }

  const onSite = { id: 'on-site', status: 'on_site', checkInAt: addMinutesToNow(-5000) };
  const distantBooking = { id: 'distant', status: 'expected', scheduledAt: addMinutesToNow(2000) };

  test('removes history first', async () => {
    const completed = { id: 'completed', status: 'completed', checkInAt: addMinutesToNow(-1) };

    expect(await saveLargeRecords([onSite, completed, distantBooking])).toEqual([
      'on-site',
      'distant',
    ]);
  });

  test('removes the most distant booking when there is no history', async () => {
    const nearBooking = { id: 'near', status: 'expected', scheduledAt: addMinutesToNow(10) };

    expect(await saveLargeRecords([onSite, distantBooking, nearBooking])).toEqual([
      'on-site',
      'near',
    ]);
  });

  test('removes a visit on site before a parking rule', async () => {
    const parkingRule = { id: 'rule', vehicleType: 'car' };
    const laterOnSite = { ...onSite, id: 'later' };

    expect(await saveLargeRecords([parkingRule, onSite, laterOnSite])).toEqual(['rule', 'later']);
  });
});
