import { describe, expect } from 'vitest';

import { expectFeedToFollow } from '../support/feedAssertions.js';
import { createFeedClient } from '../support/feedClient.js';
import { getSuccessBody } from '../support/fixtures.js';
import {
  buildPass,
  createPass,
  createPassEntry,
  revokePass,
} from '../support/recurringPassFixtures.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import { createVisitor, eraseVisitor } from '../support/visitFixtures.js';
import { createWatchlistEntry } from '../support/watchlistFixtures.js';

const VAN = { plate: 'KM 4821', type: 'van', colour: null };

function getPastDate(dayCount) {
  return addMinutesToNow(-dayCount * 1440).slice(0, 10);
}

async function fetchAuditText(supervisor) {
  const query = { siteId: supervisor.siteIds[0] };
  return JSON.stringify(await getSuccessBody(supervisor.get('/audit-entries', query)));
}

test('creates a pass for an earlier visitor', async ({ guard }) => {
  const { id: visitorId } = await createVisitor(guard, { fullName: 'Ana Costa' });

  const pass = await createPass(guard, { visitor: undefined, visitorId, weekdays: [5, 1] });

  expect(pass).toMatchObject({ visitor: { fullName: 'Ana Costa' }, visitorId, weekdays: [1, 5] });
});

test('returns 400 when lastDate is before firstDate', async ({ guard }) => {
  const body = buildPass(guard, { lastDate: '2026-02-28' });

  const response = await guard.post('/recurring-passes', body);

  expect(response).toMatchObject({ status: 400, body: { field: 'lastDate' } });
});

test('lists passes by descending lastDate across pages', async ({ guard, site }) => {
  for (const lastDate of ['2026-03-05', '2026-03-09', '2026-03-07']) {
    await createPass(guard, { lastDate });
  }
  const query = { siteId: site.id, limit: 2 };

  const { items, nextCursor: cursor } = await getSuccessBody(guard.get('/recurring-passes', query));
  const nextPage = await getSuccessBody(guard.get('/recurring-passes', { ...query, cursor }));

  expect([...items, ...nextPage.items].map((pass) => pass.lastDate)).toEqual([
    '2026-03-09',
    '2026-03-07',
    '2026-03-05',
  ]);
});

test('an edit leaves earlier visits unchanged', async ({ guard }) => {
  const pass = await createPass(guard);
  const visit = await createPassEntry(guard, pass);

  await getSuccessBody(guard.patch(`/recurring-passes/${pass.id}`, { destination: 'Roof' }));

  expect(await getSuccessBody(guard.get(`/visits/${visit.id}`))).toEqual(visit);
});

test('an edit of another field keeps arrivalTime', async ({ guard }) => {
  const pass = await createPass(guard, { arrivalTime: '22:30' });

  const response = await guard.patch(`/recurring-passes/${pass.id}`, { destination: 'Roof' });

  expect(response.body.arrivalTime).toBe('22:30');
});

test("an edit of the holder's name screens their visit on site", async ({ guard, supervisor }) => {
  await createWatchlistEntry(supervisor, { fullName: 'Kofi Boateng' });
  const pass = await createPass(guard);
  const visit = await createPassEntry(guard, pass);

  const edit = { visitor: { fullName: 'Kofi Boateng' } };
  await getSuccessBody(guard.patch(`/recurring-passes/${pass.id}`, edit));

  expect(await getSuccessBody(guard.get(`/visits/${visit.id}`))).toMatchObject({
    visitor: { fullName: 'Kofi Boateng' },
    watchlistMatch: { isFlagged: true },
  });
});

test('a second revocation keeps the first revokedAt', async ({ guard }) => {
  const pass = await revokePass(guard, await createPass(guard));

  expect(await revokePass(guard, pass)).toEqual(pass);
});

test('returns 409 for the deletion of a holder', async ({ guard }) => {
  const pass = await createPass(guard);

  const response = await guard.delete(`/visitors/${pass.visitorId}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'visitor_has_passes' } });
});

test('a pass does not block the deletion of its site', async ({ admin, site }) => {
  await createPass(admin);

  const response = await admin.delete(`/sites/${site.id}`);

  expect(response.status).toBe(204);
});

describe('the change feed', () => {
  test('includes a recently expired pass and omits an older one', async ({ guard, site }) => {
    const firstDate = '2020-01-01';
    const recentPass = await createPass(guard, { firstDate, lastDate: getPastDate(28) });
    await createPass(guard, { firstDate, lastDate: getPastDate(35) });

    const { records } = await createFeedClient(guard, site);

    const passKeys = Object.keys(records).filter((key) => key.startsWith('recurring-passes/'));
    expect(passKeys).toEqual([`recurring-passes/${recentPass.id}`]);
  });

  test('follows the renaming of a holder who has entered without a contact', async ({
    guard,
    site,
  }) => {
    const pass = await createPass(guard);
    await createPassEntry(guard, pass);

    const records = await expectFeedToFollow(site, () =>
      getSuccessBody(guard.patch(`/visitors/${pass.visitorId}`, { fullName: 'Kofi A. Mensah' }))
    );

    expect(records[`recurring-passes/${pass.id}`].visitor.fullName).toBe('Kofi A. Mensah');
  });
});

describe('erasure', () => {
  test("deletes the visitor's passes", async ({ admin, site }) => {
    const pass = await createPass(admin);

    await expectFeedToFollow(site, () => eraseVisitor(admin, pass.visitorId));

    await admin.get(`/recurring-passes/${pass.id}`).expect(404);
  });

  test('redacts the audit rows of edited and deleted passes', async ({ admin }) => {
    const { id, visitorId } = await createPass(admin, { vehicle: VAN });
    const vehicle = { ...VAN, plate: 'KM 7700' };
    await getSuccessBody(admin.patch(`/recurring-passes/${id}`, { vehicle }));
    const deletedPass = await createPass(admin, { visitor: undefined, visitorId, vehicle });
    await getSuccessBody(admin.delete(`/recurring-passes/${deletedPass.id}`));

    await eraseVisitor(admin, visitorId);

    expect(await fetchAuditText(admin)).not.toMatch(/Kofi|KM 4821|KM 7700/);
  });

  test('is not undone by a delayed entry', async ({ admin }) => {
    const pass = await createPass(admin, { vehicle: VAN });
    await eraseVisitor(admin, pass.visitorId);

    const visit = await createPassEntry(admin, pass, { isDelayed: true });

    expect(visit.status).toBe('on_site');
    expect(JSON.stringify(visit) + (await fetchAuditText(admin))).not.toMatch(/Kofi|KM 4821/);
  });
});
