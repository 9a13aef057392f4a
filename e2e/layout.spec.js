import { expect, TABLET_VIEWPORT, test } from './support/fixtures.js';
import { findLayoutProblems } from './support/layoutChecks.js';
import { confirmCheckOut, openActiveVisit } from './support/visitSteps.js';
import { seedSampleData } from '../dev/sampleData/index.js';
import { seedPatrols } from '../dev/sampleData/patrols.js';
import { buildBooking, buildWalkIn, WALK_IN_FIELDS } from '../dev/sampleData/visitBuilders.js';
import { buildWatchlistEntry } from '../dev/sampleData/watchlist.js';

const LONG_NAME = 'Wolfeschlegelstein'.repeat(12).slice(0, 200);

// For each entry of More, a text that shows once its sample data has loaded.
const LOADED_TEXTS = {
  Settings: 'Administration',
  'Review list': 'Victor Crane',
  'Time clock': 'Outside zone',
  Reports: 'Export CSV',
  Watchlist: 'BKT 7730',
  'Audit log': 'Created',
  Visitors: 'Victor Crane',
  Incidents: 'Closed',
  'Patrol history': 'Completed late',
  'Daily reports': /^Harbour Tower \w+$/,
  'Roll calls': 'All safe',
  Help: 'Run a patrol',
};

test.describe('a 320 x 568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the lists under More fit, with labelled targets of 48', async ({
    app,
    page,
    staffedSite,
  }) => {
    const { site, admin } = staffedSite;
    await seedSampleData(staffedSite);
    await admin.post('/visits', buildWalkIn(site, LONG_NAME));
    await app.signIn(admin);

    for (const [title, loadedText] of Object.entries(LOADED_TEXTS)) {
      await app.openMenuEntry(title);
      await app.getText(loadedText).first().waitFor();

      expect(await page.evaluate(findLayoutProblems), title).toEqual([]);
      await app.pressButton('Back');
    }
  });

  test('a form scrolls to its first error when that field already has the focus', async ({
    app,
    guard,
  }) => {
    await app.signIn(guard);
    await app.pressButton('Walk-in');
    await app.fillFields(WALK_IN_FIELDS);
    await app.fillFields({ Name: '' });
    await app.getButton('Add a vehicle').scrollIntoViewIfNeeded();

    // A mouse click would move the focus to the button, which a tap on a phone does not.
    await app.getButton('Check in').dispatchEvent('click');

    await expect(app.getText("Enter the visitor's name")).toBeInViewport();
  });

  test("a dialog's buttons stay in view with a 200-character name", async ({
    app,
    site,
    guard,
    supervisor,
  }) => {
    await supervisor.post('/watchlist-entries', buildWatchlistEntry(site, { fullName: LONG_NAME }));
    await guard.post('/visits', buildBooking(site, LONG_NAME));
    await app.signIn(guard);
    await app.pressButton('Check in');
    await app.openTab('All dates');
    await app.getCard(LONG_NAME).click();

    await app.pressButton('Check in');

    await expect(app.getButton('Admit with a reason')).toBeInViewport({ ratio: 1 });
  });

  test('a message shows in the header, beside Back', async ({ app, site, guard }) => {
    await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
    await app.signIn(guard);
    await openActiveVisit(app, 'Jonas Berg');

    await confirmCheckOut(app);

    const messageBox = await app.getText(/^Jonas Berg checked out/).boundingBox();
    const backBox = await app.getButton('Back').boundingBox();
    expect(messageBox.x).toBeGreaterThanOrEqual(backBox.x + backBox.width);
    expect(messageBox.y).toBeLessThan(backBox.y + backBox.height);
  });
});

test.describe('a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('Home opens the latest arrival', async ({ app, site, guard }) => {
    await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
    await app.signIn(guard);

    await app.getCard('Jonas Berg').click();

    await expect(app.getButton('Check out')).toBeVisible();
  });

  test('Patrol shows the history beside the routes', async ({ app, staffedSite }) => {
    await seedPatrols(staffedSite);
    await app.signIn(staffedSite.guard);

    await app.openTab('Patrol');

    await expect(app.getText('5 checkpoints')).toBeInViewport();
    await expect(app.getText('Completed late')).toBeInViewport();
  });
});
