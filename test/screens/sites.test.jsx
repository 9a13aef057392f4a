import { screen } from '@testing-library/react-native';

import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderApp,
  renderSignedIn,
  submitSignIn,
} from '../support/renderApp';

const NO_SITE_TITLE = 'No site assigned, contact your supervisor';

async function signInWithoutSite(role) {
  const fakeSite = await createFakeSite();
  await fakeSite.admin.patch(`/users/${fakeSite[role].id}`, { siteIds: [] });
  renderApp(fakeSite.server);
  await submitSignIn(fakeSite[role]);
  await screen.findByText(NO_SITE_TITLE);
}

test('an admin without a site creates one and arrives at its Home', async () => {
  await signInWithoutSite('admin');

  await pressButton('Create site');
  await fillFields({ 'Site name': 'North Depot', Latitude: '52.52', Longitude: '13.40' });
  await pressButton('Save site');

  expect(await screen.findByText(/^North Depot · /)).toBeOnTheScreen();
});

test('a supervisor without a site cannot create one', async () => {
  await signInWithoutSite('supervisor');

  expect(screen.queryByText('Create site')).toBeNull();
});

describe('an existing site', () => {
  beforeEach(async () => {
    const { server, admin } = await createFakeSite();
    await renderSignedIn(server, admin);
    await openSetting('Sites');
    await pressLabel(/^Harbour Tower/);
  });

  test('gets a timezone that is found by another city of its zone', async () => {
    await pressButton(/^Timezone/);
    await fillFields({ 'City or country': 'mumbai' });
    await pressLabel(/^Kolkata/);
    await screen.findByText('Kolkata · India Time');

    await pressButton('Save site');

    expect(await screen.findByLabelText(/^Harbour Tower, Kolkata/)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete site');
    await pressDialogButton('Delete this site?', 'Delete');

    expect(await screen.findByText(NO_SITE_TITLE)).toBeOnTheScreen();
  });
});
