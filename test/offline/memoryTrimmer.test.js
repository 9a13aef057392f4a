import { createVisitQuery, visitCollection } from '../../caching/visitQueries';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';

const WEEK_MINUTES = 7 * 1440;

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

/** Each takes over 1 kB, so the persisted cache cannot hold all. A higher index is older. */
function cacheCompletedVisits({ visitCount, ageMinutes }) {
  const visits = Array.from({ length: visitCount }, (_value, index) => ({
    id: `visit-${index}`,
    status: 'completed',
    purpose: 'x'.repeat(1000),
    checkInAt: addMinutesToNow(-ageMinutes - index),
  }));
  const saveReadResult = device.stores.cache.beginRead(fixture.site.id, visitCollection);
  return saveReadResult(visits.map((visit) => [visit.id, visit]));
}

function listVisitIds() {
  return device.getVisibleRecords(visitCollection).map((visit) => visit.id);
}

describe('with more than 3,000 old visits in memory', () => {
  beforeEach(() => cacheCompletedVisits({ visitCount: 3001, ageMinutes: WEEK_MINUTES }));

  function pinOldestVisit() {
    return device.stores.memoryTrimmer.pinQuery(createVisitQuery(fixture.site, 'visit-3000'));
  }

  test('a refresh leaves exactly the persisted visits', async () => {
    const persistedIds = [...device.services.storage.values.keys()]
      .filter((key) => key.includes('/visits/'))
      .map((key) => key.split('/').at(-1));

    await device.syncWithServer();

    expect(listVisitIds()).toEqual(persistedIds);
  });

  test('a refresh keeps a visit that a screen shows', async () => {
    pinOldestVisit();

    await device.syncWithServer();

    expect(listVisitIds()).toContain('visit-3000');
  });

  test('a refresh removes a visit once its screen has closed', async () => {
    const unpinQuery = pinOldestVisit();
    unpinQuery();

    await device.syncWithServer();

    expect(listVisitIds()).not.toContain('visit-3000');
  });

  test('a failed refresh removes nothing', async () => {
    device.goOffline();

    await device.syncWithServer();

    expect(listVisitIds()).toHaveLength(3001);
  });
});

test.each([
  ['3,000 old visits', { visitCount: 3000, ageMinutes: WEEK_MINUTES }],
  ['every visit of the last 3 days', { visitCount: 3001, ageMinutes: 0 }],
])('a refresh keeps %s', async (_description, options) => {
  await cacheCompletedVisits(options);

  await device.syncWithServer();

  expect(listVisitIds()).toHaveLength(options.visitCount);
});
