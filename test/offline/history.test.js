import { createCacheStore, selectRecords } from '../../caching/cacheStore';
import { createDailyReportListQuery } from '../../caching/dailyReportQueries';
import { createTimeEntryQuery } from '../../caching/timeEntryQueries';
import { createVisitListQuery, visitCollection } from '../../caching/visitQueries';
import { buildDailyReport } from '../../dev/sampleData/dailyReports';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { createMemoryStorage } from '../support/memoryStorage';
import { setUpServer } from '../support/testServers';
import { submitCheckIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

describe('with a server', () => {
  const fixture = setUpServer();
  let device;
  let completedVisit;

  function loadVisits(status) {
    const { loadQuery, session } = device.stores;
    return loadQuery(session.getClient(), createVisitListQuery(fixture.site, { status }));
  }

  /** Resolves once the server has responded. The returned function delivers that response. */
  async function startSlowRead(status) {
    const delay = createResponseDelay();
    device.network.selectFault = ({ url }) =>
      url.startsWith('/visits?') ? delay.fault : FAULTS.none;
    const read = loadVisits(status);
    await waitUntil(() => delay.responseCount > 0);
    return function finishRead() {
      delay.releaseResponses();
      return read;
    };
  }

  beforeEach(async () => {
    const { id } = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Jonas Berg'));
    completedVisit = await fixture.guard.post(`/visits/${id}/check-out`);
    device = await TestDevice.startDevice(fixture.server, fixture.guard);
  });

  test.each(['on_site', 'expected'])(
    'a slow list of %s visits does not undo a later check-in',
    async (status) => {
      const booking = await fixture.guard.post(
        '/visits',
        buildBooking(fixture.site, 'Kofi Mensah')
      );
      const finishRead = await startSlowRead(status);
      await submitCheckIn(device, booking);

      await finishRead();

      expect(device.getVisibleRecords(visitCollection)).toMatchObject([
        { id: booking.id, status: 'on_site' },
      ]);
    }
  );

  test('a response that arrives after sign-out is not stored', async () => {
    const finishRead = await startSlowRead('completed');
    await device.stores.session.signOut();

    await finishRead();

    expect(device.getStoredText()).not.toContain('Jonas Berg');
  });

  test('a deletion in the feed removes a cached visit', async () => {
    await loadVisits('completed');
    await fixture.supervisor.delete(`/visits/${completedVisit.id}`);
    await device.syncWithServer();
    device.goOffline();

    await device.restartApp();

    expect(device.getVisibleRecords(visitCollection)).toEqual([]);
  });

  test('an erasure removes the name from storage, despite a slow read', async () => {
    await loadVisits('completed');
    const finishRead = await startSlowRead('completed');
    await fixture.admin.post(`/visitors/${completedVisit.visitorId}/erase`);

    await device.syncWithServer();
    await finishRead();

    expect(device.getStoredText()).not.toContain('Jonas Berg');
  });

  test.each(['supervisor', 'guard'])("an erasure evicts a %s's redacted report", async (role) => {
    const { admin, guard, server, site } = fixture;
    const fields = { siteId: site.id, date: '2026-03-02', summary: 'Jonas Berg lost a key' };
    const report = await guard.post('/daily-reports', fields);
    const reader = await TestDevice.startDevice(server, fixture[role]);
    const { loadQuery, session } = reader.stores;
    await loadQuery(session.getClient(), createDailyReportListQuery(site, {}));
    expect(reader.getStoredText()).toContain('Jonas Berg lost a key');
    await admin.post(`/visitors/${completedVisit.visitorId}/erase`, { mentionIds: [report.id] });

    await reader.syncWithServer();

    expect(reader.getStoredText()).not.toContain('Jonas Berg');
  });

  test("an erasure evicts a guard's own recent time entry", async () => {
    const { admin, guard, site } = fixture;
    const fields = { lat: 1, overrideReason: 'Escorting Jonas Berg' };
    const { id } = await guard.post('/time-entries', buildTimeEntry(site, 'in', fields));
    await device.stores.loadQuery(
      device.stores.session.getClient(),
      createTimeEntryQuery(site, id)
    );
    expect(device.getStoredText()).toContain('Escorting Jonas Berg');
    await admin.post(`/visitors/${completedVisit.visitorId}/erase`, { mentionIds: [id] });

    await device.syncWithServer();

    expect(device.getStoredText()).not.toContain('Jonas Berg');
  });

  test("an erasure evicts a locked user's report of today", async () => {
    const { admin, guard, site, supervisor } = fixture;
    const summary = 'Jonas Berg lost a key';
    const { id } = await guard.post('/daily-reports', buildDailyReport(site, { summary }));
    await device.syncWithServer();
    await device.lockSession();
    await device.signIn(supervisor);
    expect(device.getStoredText()).toContain(summary);
    await admin.post(`/visitors/${completedVisit.visitorId}/erase`, { mentionIds: [id] });

    await device.syncWithServer();

    expect(device.getStoredText()).not.toContain('Jonas Berg');
  });

  test("a snapshot evicts a guard's own old time entries", async () => {
    const { admin, guard, site } = fixture;
    const fields = { at: '2026-03-02T08:00:00.000Z' };
    const { id } = await guard.post('/time-entries', buildTimeEntry(site, 'in', fields));
    const query = createTimeEntryQuery(site, id);
    await device.stores.loadQuery(device.stores.session.getClient(), query);
    expect(device.getVisibleRecords(query.collection)).toMatchObject([{ id }]);
    await admin.patch(`/sites/${site.id}`, { timezone: 'Europe/Oslo' });

    await device.syncWithServer();

    expect(device.getVisibleRecords(query.collection)).toEqual([]);
  });

  test('a change of role clears the history', async () => {
    await loadVisits('completed');
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { role: 'supervisor' });

    await device.stores.session.refreshSession();

    expect(device.getVisibleRecords(visitCollection)).toEqual([]);
  });
});

describe('with a storage capacity of two records', () => {
  const USER = { id: 'user', siteIds: [] };
  const collection = { name: 'notes' };
  let storage;
  let cache;

  async function openCache() {
    cache = createCacheStore(storage);
    await cache.openCache(USER);
  }

  async function readRecords(ids, fields = { padding: 'x'.repeat(250_000) }) {
    for (const id of ids) await cache.beginRead('site', collection)([[id, { id, ...fields }]]);
  }

  async function listStoredRecords() {
    await openCache();
    return [...selectRecords(cache.getState(), 'site', collection).values()];
  }

  beforeEach(() => {
    storage = createMemoryStorage();
    return openCache();
  });

  test('evicts the least recently used record', async () => {
    await readRecords(['first', 'second', 'first', 'third']);

    expect((await listStoredRecords()).map(({ id }) => id)).toEqual(['first', 'third']);
  });

  test('keeps the record of a pinned query', async () => {
    cache.pinQueries([{ siteId: 'site', collection, matchesRecord: ({ id }) => id === 'first' }]);

    await readRecords(['first', 'second', 'third']);

    expect((await listStoredRecords()).map(({ id }) => id)).toEqual(['third', 'first']);
  });

  test('keeps the fields that a later list response omits', async () => {
    await readRecords(['first'], { people: ['Jonas Berg'] });

    await readRecords(['first'], { safeCount: 1 });

    expect(await listStoredRecords()).toEqual([
      { id: 'first', people: ['Jonas Berg'], safeCount: 1 },
    ]);
  });
});
