import { expect, test } from './support/fixtures.js';
import { confirmCheckOut } from './support/visitSteps.js';
import { createDepotSite } from '../dev/localServer/apiSession.js';
import { seedSampleData } from '../dev/sampleData/index.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';

function createLongVisit(user, site) {
  return user.post(
    '/visits',
    buildWalkIn(site, 'Jonas Berg', { checkInAt: addMinutesToNow(-780) })
  );
}

test('an item that is marked reviewed is removed from the list', async ({
  app,
  site,
  supervisor,
}) => {
  await createLongVisit(supervisor, site);
  await app.signIn(supervisor);
  await app.openMenuEntry('Review list');

  await app.pressButton('Mark reviewed: Jonas Berg');
  await app.pressDialogButton('Mark reviewed');

  await expect(app.getText('Nothing to review')).toBeVisible();
  expect(await supervisor.get('/review-items')).toMatchObject({ items: [] });
});

test("another site's item is resolved on its record, and Back returns to the list", async ({
  app,
  page,
  admin,
}) => {
  await app.signIn(admin);
  await createLongVisit(admin, await createDepotSite(admin));
  await page.reload();
  await app.openMenuEntry('Review list');

  await app.getCard('Jonas Berg').click();
  await confirmCheckOut(app);
  await expect(app.getText('Left')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('Nothing to review')).toBeVisible();
});

test("a restart on another site's records from Sites returns to the selected site", async ({
  app,
  page,
  site,
  admin,
}) => {
  await app.signIn(admin);
  const depot = await createDepotSite(admin);
  await createLongVisit(admin, depot);
  await page.reload();
  await app.openTab('Sites, 1 to review');
  await app.pressButton(`${depot.name}, Visitors: 1`);
  await app.getCard('Jonas Berg').click();
  await expect(app.getButton('Check out')).toBeVisible();

  await page.reload();

  await expect(app.getText(new RegExp(`^${site.name} · `))).toBeVisible();
});

for (const recordType of ['incident', 'patrol_session', 'time_entry', 'watchlist_match']) {
  test(`an item of type ${recordType} opens its record`, async ({ app, staffedSite }) => {
    await seedSampleData(staffedSite);
    const { items } = await staffedSite.supervisor.get('/review-items');
    const { title } = items.find((item) => item.recordType === recordType);
    await app.signIn(staffedSite.supervisor);
    await app.openMenuEntry('Review list');

    await app.getCard(title).first().click();

    await expect(app.getControl('heading', 'Review list')).toBeHidden();
    await expect(app.getText(title).first()).toBeVisible();
  });
}
