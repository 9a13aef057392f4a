import { describe, expect } from 'vitest';

import {
  countSiteRows,
  createUser,
  getSuccessBody,
  selectAuditEntries,
} from '../support/fixtures.js';
import { addComment, createIncident, getIncident } from '../support/incidentFixtures.js';
import { sendRequestsDuringRowLock } from '../support/rowLocks.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import {
  createBooking,
  createVisitor,
  createWalkIn,
  eraseVisitor,
  exportVisitor,
  previewErasure,
} from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

const VISITOR = { fullName: 'Noemí Díaz', phone: '+60 12-555 0177', email: 'noemi@example.com' };
const VAN = { plate: 'WXY 4821', type: 'van' };
const OTHER_DRIVER = { fullName: 'Victor Crane', plate: 'wxy4821', reason: 'Stole copper' };

const test = siteTest
  .extend('twoSiteAdmin', ({ site, otherSite }) => createUser('admin', [site, otherSite]))
  .extend('visitorId', async ({ guard }) => {
    const walkIn = await createWalkIn(guard, { visitor: VISITOR, vehicle: VAN });
    return walkIn.visitorId;
  });

async function getAuditText(recordId) {
  return JSON.stringify(await selectAuditEntries(recordId));
}

test('the preview reports a stay on site and open bookings', async ({ admin, visitorId }) => {
  await createBooking(admin, { visitor: undefined, visitorId });

  const { visitor } = await previewErasure(admin, visitorId);

  expect(visitor).toMatchObject({ isOnSite: true, openBookingCount: 1, passCount: 0 });
});

test("a reassigned booking's audit row keeps the other visitor's name", async ({
  admin,
  visitorId,
}) => {
  const booking = await createBooking(admin);
  await getSuccessBody(admin.patch(`/visits/${booking.id}`, { visitorId }));

  await eraseVisitor(admin, visitorId);

  const auditEntries = await selectAuditEntries(booking.id);
  expect(auditEntries.find(({ action }) => action === 'replace_visitor')).toMatchObject({
    oldValues: { fullName: 'Jonas Berg' },
    newValues: { fullName: 'Erased visitor' },
  });
});

describe('watchlist entries', () => {
  test('are listed by name, also when expired', async ({ admin, visitorId }) => {
    await createWatchlistEntry(admin, { expiresAt: '2026-03-02T08:00:00.000Z' });
    await createWatchlistEntry(admin, OTHER_DRIVER);
    await createWatchlistEntry(admin, { fullName: 'Ana Diaz' });

    const { watchlistEntries } = await previewErasure(admin, visitorId);

    const fieldsByName = watchlistEntries.map((entry) => [entry.fullName, entry.matchedFields]);
    expect(Object.fromEntries(fieldsByName)).toEqual({
      'Díaz, Noemí': ['fullName'],
      'Victor Crane': ['plate'],
    });
  });

  test('stay when the request has no body', async ({ admin, site, visitorId }) => {
    await createWatchlistEntry(admin);

    await eraseVisitor(admin, visitorId);

    expect(await countSiteRows('watchlist_entries', site)).toBe(1);
  });

  test('stay with their history unless selected', async ({ admin, site, visitorId }) => {
    const ownEntry = await createWatchlistEntry(admin);
    const otherEntry = await createWatchlistEntry(admin, OTHER_DRIVER);

    await eraseVisitor(admin, visitorId, { watchlistEntryIds: [ownEntry.id] });

    const { items } = await getSuccessBody(admin.get('/watchlist-entries', { siteId: site.id }));
    expect(items).toEqual([otherEntry]);
    expect(await getAuditText(otherEntry.id)).toContain('Stole copper');
  });

  test('lose only their history once they name someone else', async ({ admin, visitorId }) => {
    const { id } = await createWatchlistEntry(admin);
    await getSuccessBody(admin.patch(`/watchlist-entries/${id}`, { fullName: 'Victor Crane' }));

    await eraseVisitor(admin, visitorId, { watchlistEntryIds: [id] });

    expect((await admin.get(`/watchlist-entries/${id}`)).body.fullName).toBe('Victor Crane');
    expect(await getAuditText(id)).not.toContain('Díaz');
  });

  test("stay at another admin's site", async ({ admin, otherSite, otherSiteAdmin, visitorId }) => {
    const { id } = await createWatchlistEntry(otherSiteAdmin);

    await eraseVisitor(admin, visitorId, { watchlistEntryIds: [id] });

    expect(await countSiteRows('watchlist_entries', otherSite)).toBe(1);
  });

  test('can be deleted while the erasure runs', async ({ admin, supervisor, visitorId }) => {
    const { id } = await createWatchlistEntry(admin);

    const statuses = await sendRequestsDuringRowLock('watchlist_entries', id, [
      supervisor.delete(`/watchlist-entries/${id}`),
      admin.post(`/visitors/${visitorId}/erase`, { watchlistEntryIds: [id] }),
    ]);

    expect(statuses).toEqual([204, 200]);
    expect(await getAuditText(id)).not.toContain('Díaz');
  });
});

describe('other visitor records', () => {
  test.for([
    { phone: '012-555 0177' },
    { phone: '012 555 0177 ext. 4' },
    { phone: '٠١٢٥٥٥٠١٧٧' },
    { email: 'Noemi@Example.com' },
  ])('are listed for %j', async (contact, { twoSiteAdmin, otherSiteAdmin, visitorId }) => {
    const { id } = await createVisitor(otherSiteAdmin, { fullName: 'N Diaz', ...contact });
    await createVisitor(otherSiteAdmin, { fullName: 'Noemí Díaz', phone: '+60 19-555 0177' });

    const { otherVisitors } = await previewErasure(twoSiteAdmin, visitorId);

    expect(otherVisitors).toMatchObject([{ id }]);
  });

  test("are not listed at another admin's site", async ({ admin, otherSiteAdmin, visitorId }) => {
    await createVisitor(otherSiteAdmin, VISITOR);

    expect((await previewErasure(admin, visitorId)).otherVisitors).toEqual([]);
  });

  test("return 404 at another admin's site", async ({ admin, otherSiteAdmin, visitorId }) => {
    const { id } = await createVisitor(otherSiteAdmin, VISITOR);

    const response = await admin.post(`/visitors/${visitorId}/erase`, { otherVisitorIds: [id] });

    expect(response.status).toBe(404);
  });

  test('are erased only when selected', async ({ twoSiteAdmin, otherSiteAdmin, visitorId }) => {
    const selected = await createVisitor(otherSiteAdmin, VISITOR);
    const colleague = await createVisitor(otherSiteAdmin, { ...VISITOR, fullName: 'Ana Ruiz' });

    await eraseVisitor(twoSiteAdmin, visitorId, { otherVisitorIds: [selected.id] });

    const getName = async ({ id }) => (await twoSiteAdmin.get(`/visitors/${id}`)).body.fullName;
    expect(await getName(selected)).toBe('Erased visitor');
    expect(await getName(colleague)).toBe('Ana Ruiz');
  });

  test('add their own mentions once selected', async ({ admin, visitorId }) => {
    const { id } = await createVisitor(admin, { ...VISITOR, fullName: 'Mimi Ortega' });
    const incident = await createIncident(admin, { description: 'Mimi Ortega fell' });

    const { mentions } = await previewErasure(admin, visitorId, { otherVisitorIds: id });

    expect(mentions).toMatchObject([{ id: incident.id }]);
  });
});

describe('mentions', () => {
  test('are listed with their excerpts, newest first', async ({ admin, visitorId }) => {
    await addComment(admin, await createIncident(admin), { text: 'Seen by noemi diaz' });
    await createIncident(admin, { description: 'Mr Diaz complained' });

    const { mentions } = await previewErasure(admin, visitorId);

    expect(mentions).toMatchObject([
      { recordType: 'incident', isPossible: true, excerpts: ['Mr [Diaz] complained'] },
      { recordType: 'incident', isPossible: false, excerpts: ['Seen by [noemi diaz]'] },
    ]);
  });

  test.for([
    ['mentionIds', 'Carlos Díaz’s van hit [erased]'],
    ['possibleMentionIds', 'Carlos [erased]’s van hit Noemí Díaz'],
  ])(
    'of one record are selected separately by %s',
    async ([field, expectedText], { admin, visitorId }) => {
      const incident = await createIncident(admin, {
        description: 'Carlos Díaz’s van hit Noemí Díaz',
      });

      await eraseVisitor(admin, visitorId, { [field]: [incident.id] });

      expect((await getIncident(admin, incident)).description).toBe(expectedText);
      expect(await getAuditText(incident.id)).toContain(expectedText);
    }
  );

  test('can be selected by exclusion', async ({ admin, visitorId }) => {
    const selected = await createIncident(admin, { description: 'Noemí Díaz fell' });
    const excluded = await createIncident(admin, { description: 'Noemí Díaz stole copper' });

    await eraseVisitor(admin, visitorId, { mentionIds: { except: [excluded.id] } });

    expect((await getIncident(admin, selected)).description).toBe('[erased] fell');
    expect((await getIncident(admin, excluded)).description).toBe('Noemí Díaz stole copper');
  });

  test.for(['Noemi Diaz', '012 555 0177', 'noemi@example.com'])(
    'of %s are redacted without a visitor',
    async (q, { admin }) => {
      const incident = await createIncident(admin, { description: `${q} fell` });

      await getSuccessBody(admin.post('/mentions/erase', { q, mentionIds: [incident.id] }));

      expect((await getIncident(admin, incident)).description).toBe('[erased] fell');
    }
  );

  test.for(['purpose', 'destination', 'hostName'])(
    "in the %s of another person's visit are redacted",
    async (field, { admin, visitorId }) => {
      const { id } = await createBooking(admin, { [field]: 'For Noemí Díaz' });

      await eraseVisitor(admin, visitorId, { mentionIds: [id] });

      expect((await getSuccessBody(admin.get(`/visits/${id}`)))[field]).toBe('For [erased]');
    }
  );

  test("include the destination of the visitor's own visit", async ({ admin, visitorId }) => {
    const destination = 'Locker of Noemí Díaz';
    const { id } = await createBooking(admin, { visitor: undefined, visitorId, destination });

    expect((await previewErasure(admin, visitorId)).mentions).toMatchObject([{ id }]);
  });

  test('omit a host who has only a part of the name', async ({ admin, visitorId }) => {
    await createBooking(admin, { hostName: 'Carlos Díaz' });

    expect((await previewErasure(admin, visitorId)).mentions).toEqual([]);
  });

  test.for([
    [50, 50],
    [51, 0],
  ])(
    'of a part of the name in the destination of %i visits are listed %i times',
    async ([visitCount, expectedCount], { admin, visitorId }) => {
      await db.query(
        `INSERT INTO visits (id, site_id, visitor_id, status, host_name, purpose, destination, search_text)
         SELECT gen_random_uuid(), $1, $2, 'expected', 'Priya', 'Audit', 'Díaz Hall', ''
         FROM generate_series(1, $3)`,
        [admin.siteIds[0], visitorId, visitCount]
      );

      expect((await previewErasure(admin, visitorId)).mentions).toHaveLength(expectedCount);
    }
  );

  test("include a deleted incident's comments", async ({ admin, visitorId }) => {
    const { id } = await addComment(admin, await createIncident(admin), {
      text: 'Noemí Díaz fell',
    });
    await getSuccessBody(admin.delete(`/incidents/${id}`));

    expect((await previewErasure(admin, visitorId)).mentions).toMatchObject([{ id }]);
  });

  test('are redacted only when selected', async ({ admin, visitorId }) => {
    const selected = await createIncident(admin, { description: 'Noemí Díaz fell' });
    const other = await createIncident(admin, { description: 'Mr Diaz complained' });

    await eraseVisitor(admin, visitorId, { mentionIds: [selected.id] });

    expect((await getIncident(admin, selected)).description).toBe('[erased] fell');
    expect((await getIncident(admin, other)).description).toBe('Mr Diaz complained');
  });

  test("stay at another admin's site", async ({ admin, otherSiteAdmin, visitorId }) => {
    const incident = await createIncident(otherSiteAdmin, { description: 'Noemí Díaz fell' });

    await eraseVisitor(admin, visitorId, { mentionIds: [incident.id] });

    expect((await getIncident(otherSiteAdmin, incident)).description).toBe('Noemí Díaz fell');
  });
});

describe('an export', () => {
  test('omits unselected records', async ({ admin, visitorId }) => {
    await createWatchlistEntry(admin, OTHER_DRIVER);
    await createIncident(admin, { description: 'Mr Diaz complained' });

    const exportText = JSON.stringify(await exportVisitor(admin, visitorId));

    expect(exportText).not.toMatch(/Crane|copper|complained/);
  });

  test('omits the other person of a reassigned booking', async ({ admin, visitorId }) => {
    const booking = await createBooking(admin);
    await getSuccessBody(admin.patch(`/visits/${booking.id}`, { visitorId }));

    expect(JSON.stringify(await exportVisitor(admin, visitorId))).not.toContain('Jonas');
    expect(JSON.stringify(await exportVisitor(admin, booking.visitorId))).not.toContain('Díaz');
  });

  test('is audited', async ({ admin, visitorId }) => {
    await exportVisitor(admin, visitorId);

    const auditEntries = await selectAuditEntries(visitorId);
    expect(auditEntries.at(-1)).toMatchObject({ action: 'export', actorId: admin.id });
  });
});
