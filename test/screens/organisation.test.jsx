import { screen } from '@testing-library/react-native';

import { openApiSession } from '../../dev/localServer/apiSession';
import { drawPng, getFenceColor } from '../../dev/sampleData/photos';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  renderSignedIn,
} from '../support/renderApp';

/** Opens the setting as a new organisation admin, and returns their site. */
async function openOrganisation() {
  const { server, site, admin } = await createTestSite();
  const rootAdmin = await openApiSession(server.baseUrl, TEST_LOGINS.admin.email);
  await rootAdmin.patch(`/users/${admin.id}`, { isOrganisationAdmin: true });
  await admin.delete('/organisation/logo');
  const file = { uploadPart: new Blob([drawPng(40, 30, getFenceColor)]), releaseFile() {} };
  await renderSignedIn(server, admin, { documentPicker: { pickFile: async () => file } });
  await openSetting('Organisation');
  return site;
}

test("saves the organisation's name", async () => {
  const site = await openOrganisation();

  await pressButton('Name');
  await fillFields({ 'Name on reports': `Security ${site.id}` });
  await pressButton('Save name');

  expect(await screen.findByText(`Security ${site.id}`)).toBeOnTheScreen();
});

test('shows an uploaded logo', async () => {
  await openOrganisation();

  await pressButton('Choose logo');

  expect(await screen.findByLabelText('Your logo')).toBeOnTheScreen();
});

test("hides the setting from a site's admin", async () => {
  const { server, admin } = await createTestSite();
  await renderSignedIn(server, admin);

  await openMenuEntry('Settings');
  await screen.findByText('Retention');

  expect(screen.queryByText('Organisation')).not.toBeOnTheScreen();
});
