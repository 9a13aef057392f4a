import { expect, test } from './support/fixtures.js';
import { listVisits } from './support/visitSteps.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import { buildWalkIn, SAMPLE_CAR } from '../dev/sampleData/visitBuilders.js';

async function createCompletedVisit({ site, guard }) {
  const fields = { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-60) };
  const visit = await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', fields));
  return guard.post(`/visits/${visit.id}/check-out`);
}

async function selectReturningVisitor(app) {
  await app.pressButton('Walk-in');
  await app.fillFields({ Name: 'no' });
  await app.getCard('Noemí Díaz').click();
}

async function startErasure(app) {
  await app.openMenuEntry('Visitors');
  await app.page.getByRole('searchbox').fill('diaz');
  await app.getCard('Noemí Díaz').click();
  await expect(app.getText('Left')).toBeVisible();
  await app.pressButton('Erase visitor');
}

async function confirmErasure(app) {
  await app.pressButton('Erase their details');
  await app.pressDialogButton('Erase');
}

test('an admin erases a visitor, and the device keeps none of their details', async ({
  app,
  staffedSite,
  site,
  guard,
  admin,
}) => {
  await createCompletedVisit(staffedSite);
  const text = 'Noemí Díaz left her badge';
  await guard.post('/site-notes', { siteId: site.id, text });
  await guard.post('/incidents', {
    siteId: site.id,
    category: 'other',
    severity: 'low',
    description: text,
  });
  await app.signIn(admin);
  await startErasure(app);

  await app.pressButton('Tick all 2');
  await confirmErasure(app);

  await app.getCard('Erased visitor').click();
  await expect(app.getText('ERASED · Car · White')).toBeVisible();
  await expect
    .poll(async () => (await app.readStorageEntries()).join())
    .not.toMatch(/Noemí|555 0142|WXY 4821/);
});

test('the confirmation names the watchlist entries that the erasure deletes', async ({
  app,
  staffedSite,
  site,
  admin,
}) => {
  await createCompletedVisit(staffedSite);
  await admin.post('/watchlist-entries', { siteId: site.id, plate: 'WXY4821', reason: 'Unpaid' });
  await app.signIn(admin);

  await startErasure(app);
  await app.page.getByRole('checkbox', { name: 'WXY4821' }).click();
  await app.pressButton('Erase their details');

  await expect(app.getText(/no longer be warned about WXY4821/)).toBeVisible();
});

test('a queued walk-in of an erased visitor is corrected into a new visitor', async ({
  app,
  staffedSite,
  guard,
  admin,
}) => {
  const { visitorId } = await createCompletedVisit(staffedSite);
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await selectReturningVisitor(app);
  await app.pressButton('Check in');
  await expect(app.getButton('1 on site')).toBeVisible();
  await admin.post(`/visitors/${visitorId}/erase`);
  await app.setAirplaneMode(false);

  await app.pressButton('1 change not sent');
  await app.pressButton('Correct');
  await app.pressButton('Check in');

  await expect(app.getText('Everything is sent')).toBeVisible();
  expect(await listVisits(guard)).toMatchObject([
    { status: 'on_site', visitor: { fullName: 'Noemí Díaz', erasedAt: null } },
    { status: 'completed', visitor: { id: visitorId, fullName: 'Erased visitor' } },
  ]);
});

test('a visitor who is erased while the form is open is registered as new on confirmation', async ({
  app,
  staffedSite,
  guard,
  admin,
}) => {
  const { visitorId } = await createCompletedVisit(staffedSite);
  await app.signIn(guard);
  await selectReturningVisitor(app);
  await admin.post(`/visitors/${visitorId}/erase`);

  await app.pressButton('Check in');
  await app.pressDialogButton('Register');

  await expect
    .poll(async () => (await listVisits(guard)).map((visit) => visit.visitor.fullName))
    .toEqual(['Noemí Díaz', 'Erased visitor']);
});

test('a deleted visitor is erased from the audit log', async ({ app, site, admin }) => {
  const { id } = await admin.post('/visitors', { siteId: site.id, fullName: 'Noemí Díaz' });
  await admin.delete(`/visitors/${id}`);
  await app.signIn(admin);
  await app.openMenuEntry('Audit log');
  await app.pressButton(/^Noemí Díaz, Visitor .* Deleted/);

  await app.pressButton('Erase visitor');
  await confirmErasure(app);

  await expect(app.getButton(/^Erased visitor, Visitor .* Deleted/)).toBeVisible();
  await expect(app.getText('Noemí Díaz')).toHaveCount(0);
});
