import { TEST_SITE } from '../../dev/testLogins';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';

const CONFIRMATION = { title: 'Check out Kofi Mensah?', confirmLabel: 'Check out' };

const fixture = setUpServer();
let feedback, session;
beforeEach(async () => {
  const device = await TestDevice.startDevice(fixture.server, fixture.guard);
  ({ feedback, session } = device.stores);
});

test('removal from the site cancels an open confirmation', async () => {
  const confirmation = feedback.requestConfirmation(CONFIRMATION);
  await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [] });

  await session.refreshSession();

  expect(await confirmation).toBe(false);
});

test('the end of a session dismisses its warning', async () => {
  feedback.showWarning('Kofi Mensah is on the watchlist, tell a supervisor');

  await session.endSession();

  expect(feedback.getState().message).toBeNull();
});

test('warns when removal from the site selects the only other site', async () => {
  const name = `Depot of ${fixture.site.name}`;
  const depot = await fixture.admin.post('/sites', { ...TEST_SITE, name });
  await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [depot.id] });

  await session.refreshSession();

  expect(feedback.getState().message.text).toBe(
    `${fixture.site.name} is no longer your site. This is now ${name}.`
  );
});
