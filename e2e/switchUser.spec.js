import { expect, test } from './support/fixtures.js';
import { listVisits, registerWalkIn } from './support/visitSteps.js';
import { createAccount } from '../dev/localServer/apiSession.js';
import { buildWalkIn } from '../dev/sampleData/visitBuilders.js';
import { TEST_PIN } from '../dev/testLogins.js';

const SECOND_PIN = '730518';

async function unlockSession(app, name, pin) {
  await app.getControl('radio', name).click();
  await app.enterPin(pin);
  await expect(app.getText(new RegExp(`^Good \\w+, ${name}$`))).toBeVisible();
}

async function getAuthorsByVisitor(user) {
  const visits = await listVisits(user);
  return Object.fromEntries(visits.map((visit) => [visit.visitor.fullName, visit.checkInByName]));
}

test('an offline handover across a restart sends each record under its author', async ({
  app,
  page,
  site,
  guard,
  admin,
}) => {
  const secondGuard = await createAccount(admin, 'guard', [site.id]);
  await admin.patch(`/users/${secondGuard.id}`, { displayName: 'Bishnu Thapa' });
  await admin.post('/visits', buildWalkIn(site, 'Noemí Díaz'));
  await app.signIn(secondGuard);
  await app.setPinAndLock(SECOND_PIN);
  await app.pressButton('Sign in with a password');
  await app.submitSignIn(guard);
  await app.setPinAndLock(TEST_PIN);
  await app.blockApi();
  await unlockSession(app, 'Amir', TEST_PIN);
  await registerWalkIn(app, { Name: 'Jonas Berg' });

  // The handover is 3 taps and the PIN.
  await app.openSwitchUser();
  await page.reload();
  await unlockSession(app, 'Bishnu', SECOND_PIN);

  await registerWalkIn(app, { Name: 'Kofi Mensah', Phone: '+233 24 555 0199' });
  await expect(app.getButton('3 on site')).toBeVisible();
  await app.unblockApi();
  await page.reload();
  await expect
    .poll(() => getAuthorsByVisitor(admin))
    .toEqual({
      'Noemí Díaz': 'Sara Okoye',
      'Jonas Berg': 'Amir Rahman',
      'Kofi Mensah': 'Bishnu Thapa',
    });
});
