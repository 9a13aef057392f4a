import { expect, test } from './support/fixtures.js';
import { listVisits, openActiveVisit, registerWalkIn } from './support/visitSteps.js';
import { listSiteItems } from '../dev/localServer/apiSession.js';
import { buildBooking } from '../dev/sampleData/visitBuilders.js';
import { buildWatchlistEntry } from '../dev/sampleData/watchlist.js';

function createEntry({ site, supervisor }) {
  return supervisor.post(
    '/watchlist-entries',
    buildWatchlistEntry(site, { fullName: 'Díaz, Noemí' })
  );
}

function listMatches({ supervisor }) {
  return listSiteItems(supervisor, '/watchlist-matches');
}

async function admitBooking(app, visitorName) {
  await app.getCard(visitorName).click();
  await expect(app.getText('On the watchlist: Trespass notice')).toBeVisible();
  await app.pressButton('Check in');
  await app.pressDialogButton('Admit with a reason');
  await app.fillFields({ Reason: 'Escorted by the host' });
  await app.pressDialogButton('Admit');
}

test('the entry "Díaz, Noemí" stops "noemi diaz"', async ({ app, supervisor }) => {
  await app.signIn(supervisor);
  await app.openMenuEntry('Watchlist');
  await app.pressButton('New entry');
  await app.fillFields({
    'Full name': 'Díaz, Noemí',
    'Reason, shown to guards': 'Trespass notice',
  });
  await app.pressButton('Save entry');
  await expect(app.getCard('Díaz, Noemí')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Home');

  await registerWalkIn(app, { Name: 'noemi diaz' });
  await app.pressDialogButton('Turn away');

  await app.openMenuEntry('Watchlist');
  await app.openTab('Matches');
  await expect(app.getCard('noemi diaz').getByText('Turned away', { exact: true })).toBeVisible();
  expect(await listVisits(supervisor)).toEqual([]);
});

for (const name of ['Noemi Lund', 'Ana Diaz']) {
  test(`the entry "Díaz, Noemí" does not stop "${name}"`, async ({ app, staffedSite, guard }) => {
    await createEntry(staffedSite);
    await app.signIn(guard);

    await registerWalkIn(app, { Name: name });

    await expect
      .poll(() => listVisits(guard))
      .toMatchObject([{ status: 'on_site', watchlistMatch: null }]);
  });
}

test('a cold start without the server stops a walk-in, and sends the denial later', async ({
  app,
  page,
  staffedSite,
  guard,
}) => {
  await createEntry(staffedSite);
  await app.signIn(guard);
  await app.blockApi();
  await page.reload();
  await registerWalkIn(app, { Name: 'noemi diaz' });
  await app.pressDialogButton('Turn away');
  await expect(app.getText('noemi diaz turned away · waiting to send')).toBeVisible();

  await app.unblockApi();
  await page.reload();

  await expect.poll(() => listMatches(staffedSite)).toMatchObject([{ outcome: 'turned_away' }]);
});

test('an admission in airplane mode arrives with its reason', async ({
  app,
  staffedSite,
  site,
  guard,
}) => {
  await createEntry(staffedSite);
  await guard.post('/visits', buildBooking(site, 'Noemí Díaz'));
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await admitBooking(app, 'Noemí Díaz');
  await openActiveVisit(app, 'Noemí Díaz');
  await expect(
    app.getText('Admitted despite a watchlist match: Escorted by the host')
  ).toBeVisible();

  await app.setAirplaneMode(false);

  await app.pressButton('Watchlist match');
  await expect(app.getText('Escorted by the host')).toBeVisible();
});

test('an admission keeps its reason when its booking was cancelled meanwhile', async ({
  app,
  staffedSite,
  site,
  guard,
}) => {
  await createEntry(staffedSite);
  const booking = await guard.post('/visits', buildBooking(site, 'Noemí Díaz'));
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await admitBooking(app, 'Noemí Díaz');
  await expect(app.getText('Noemí Díaz checked in · waiting to send')).toBeVisible();
  await guard.post(`/visits/${booking.id}/cancel`);

  await app.setAirplaneMode(false);

  await expect
    .poll(() => listMatches(staffedSite))
    .toMatchObject([{ isFlagged: false, admissionReason: 'Escorted by the host' }]);
});

test('the server flags an offline admission that matches a newer entry', async ({
  app,
  staffedSite,
  guard,
}) => {
  await app.signIn(guard);
  await app.setAirplaneMode(true);
  await createEntry(staffedSite);
  await registerWalkIn(app, { Name: 'noemi diaz' });
  await expect(app.getText('noemi diaz checked in · waiting to send')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(app.getText('noemi diaz is on the watchlist, tell a supervisor')).toBeVisible();
  expect(await listMatches(staffedSite)).toMatchObject([{ outcome: 'admitted', isFlagged: true }]);
});
