import { screen } from '@testing-library/react-native';

import { createUniqueName, createAccount } from '../../dev/localServer/apiSession';
import {
  createTestSite,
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
  const { server, admin } = await createTestSite();
  const account = await createAccount(admin, role, []);
  renderApp(server);
  await submitSignIn(account);
  await screen.findByText(NO_SITE_TITLE);
}

test('Home opens after an admin without a site creates one', async () => {
  await signInWithoutSite('admin');
  const siteName = createUniqueName('North Depot');

  await pressButton('Create site');
  await fillFields({ 'Site name': siteName, Latitude: '52.52', Longitude: '13.40' });
  await pressButton('Save site');

  expect(await screen.findByText(/^North Depot \w+ · /)).toBeOnTheScreen();
});

test('the message for a second site says how to select it', async () => {
  const { server, admin } = await createTestSite();
  await renderSignedIn(server, admin);
  await openSetting('Sites');
  const siteName = createUniqueName('North Depot');

  await pressButton('New site');
  await fillFields({ 'Site name': siteName, Latitude: '52.52', Longitude: '13.40' });
  await pressButton('Save site');

  expect(await screen.findByText(/^Site created. Switch to it/)).toBeOnTheScreen();
});

test('a supervisor without a site cannot create one', async () => {
  await signInWithoutSite('supervisor');

  expect(screen.queryByText('Create site')).toBeNull();
});

describe('an existing site', () => {
  beforeEach(async () => {
    const { server, admin } = await createTestSite();
    await renderSignedIn(server, admin);
    await openSetting('Sites');
    await pressLabel(/^Harbour Tower/);
  });

  test('saves a timezone that was searched by another city of the zone', async () => {
    await pressButton(/^Timezone/);
    await fillFields({ 'City or country': 'mumbai' });
    await pressLabel(/^Kolkata/);
    await screen.findByText('Kolkata · India Time');

    await pressButton('Save site');

    expect(await screen.findByLabelText(/^Harbour Tower \w+, Kolkata/)).toBeOnTheScreen();
  });

  test('names its members before it is deleted', async () => {
    await pressButton('Delete site');

    expect(
      await screen.findByText(/^Amir Rahman, Mei Lin Chong, .* will lose this site/)
    ).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete site');
    await pressDialogButton('Delete this site?', 'Delete');

    expect(await screen.findByText(NO_SITE_TITLE)).toBeOnTheScreen();
  });
});
