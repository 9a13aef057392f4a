import { expect, test } from './support/fixtures.js';
import { openActiveVisit, registerWalkIn } from './support/visitSteps.js';
import { AppPage } from '../dev/automation/AppPage.js';
import { createAccount } from '../dev/localServer/apiSession.js';
import { startPreviewServer } from '../dev/localServer/previewServer.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/testLogins.js';

const NEW_PASSWORD = 'a replacement password';

/** Its `app` has a server of its own, whose database holds only the account of `create-admin`. */
const installationTest = test.extend({
  async app({ page }, provide) {
    const server = await startPreviewServer();
    await provide(new AppPage(page, server));
    await server.stopServer();
  },
});

async function switchUser(app, credentials) {
  await app.page.reload();
  await app.signOut();
  await app.submitSignIn(credentials);
}

async function openStaffMember(app, admin, displayName) {
  await app.signIn(admin);
  await app.openSetting('Staff');
  await app.getCard(displayName).click();
}

installationTest(
  "an empty database leads to a new guard's first walk-in",
  async ({ app, page }) => {
    await page.goto(app.server.previewUrl);
    await app.submitSignIn(TEST_LOGINS.admin);
    await app.pressButton('Create site');
    await app.fillFields({ 'Site name': 'North Depot', Latitude: '52.52', Longitude: '13.40' });
    await app.pressButton(/^Timezone/);
    await page.getByRole('searchbox').fill('germany');
    await app.getCard('Berlin').click();
    await app.pressButton('Save site');

    await app.pressButton('Add staff');
    await app.pressButton('New staff member');
    await app.fillFields({
      Name: 'Kofi Mensah',
      'Work email': 'kofi@example.com',
      'First password': NEW_PASSWORD,
    });
    await app.pressButton('Save staff member');
    await expect(app.getCard('Kofi Mensah')).toBeVisible();

    await switchUser(app, { email: 'kofi@example.com', password: NEW_PASSWORD });
    await app.pressButton('Later');
    await registerWalkIn(app);

    await app.openTab('Visits');
    await expect(app.getCard('Jonas Berg').getByText('On site', { exact: true })).toBeVisible();
  }
);

test('a site with a visit cannot be deleted', async ({ app, admin, site }) => {
  await admin.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  await app.signIn(admin);
  await app.openSetting('Sites');
  await app.getCard(site.name).click();

  await app.pressButton('Delete site');
  await app.pressDialogButton('Delete');

  await expect(app.getText('This site has records and cannot be deleted')).toBeVisible();
});

test('an admin makes a guard a supervisor', async ({ app, admin }) => {
  await openStaffMember(app, admin, 'Amir Rahman');

  await app.pressButton('Edit details');
  await app.getControl('combobox', 'Role').selectOption('Supervisor');
  await app.pressButton('Save staff member');

  await expect(app.getCard('Amir Rahman')).toContainText('Supervisor');
});

test("a demotion closes a supervisor's screen at the next refresh", async ({
  app,
  admin,
  supervisor,
}) => {
  await app.signIn(supervisor);
  await app.openSetting('Parking rules');
  await expect(app.getButton('New parking rule')).toBeVisible();
  await app.setAirplaneMode(true);
  await admin.patch(`/users/${supervisor.id}`, { role: 'guard' });

  await app.setAirplaneMode(false);

  await expect(app.getButton('Visitors')).toBeVisible();
  await expect(app.getText('Settings')).toBeHidden();
});

test('deleting a guard with records keeps their name on the records', async ({
  app,
  admin,
  guard,
  site,
}) => {
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  await openStaffMember(app, admin, 'Amir Rahman');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete');

  await expect(app.getCard('Amir Rahman')).toContainText('Deactivated');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await openActiveVisit(app, 'Jonas Berg');
  await expect(app.getText(/by Amir Rahman$/)).toBeVisible();
});

test('deleting a guard who never signed in removes them from the list', async ({ app, admin }) => {
  const { id } = await createAccount(admin, 'guard', admin.siteIds);
  await admin.patch(`/users/${id}`, { displayName: 'Ana Costa' });
  await openStaffMember(app, admin, 'Ana Costa');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete');

  await expect(app.getCard('Mei Lin Chong')).toBeVisible();
  await expect(app.getCard('Ana Costa')).toBeHidden();
});

test('a reactivated guard replaces a reset password after signing in', async ({
  app,
  admin,
  guard,
}) => {
  await admin.patch(`/users/${guard.id}`, { isActive: false });
  await openStaffMember(app, admin, 'Amir Rahman');

  await app.pressButton('Reactivate account');
  await expect(app.getButton('Deactivate account')).toBeVisible();
  await app.pressButton('Reset password');
  await app.fillFields({ 'New password': NEW_PASSWORD });
  await app.pressButton('Save password');
  await expect(app.getButton('Edit details')).toBeVisible();

  await switchUser(app, { email: guard.email, password: NEW_PASSWORD });
  await app.fillFields({
    'Current password': NEW_PASSWORD,
    'New password': TEST_PASSWORD,
    'Repeat new password': TEST_PASSWORD,
  });
  await app.pressButton('Save password');
  await expect(app.getButton('Walk-in')).toBeVisible();
});

test('a password change signs out the other device', async ({ app, guard }) => {
  await app.signIn(guard);
  await app.pressButton('Account');
  await app.pressButton('Change password');

  await app.fillFields({
    'Current password': TEST_PASSWORD,
    'New password': NEW_PASSWORD,
    'Repeat new password': NEW_PASSWORD,
  });
  await app.pressButton('Save password');

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(guard.get('/auth/me')).rejects.toMatchObject({ status: 401 });
});
