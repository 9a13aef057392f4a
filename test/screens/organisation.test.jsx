import { screen } from '@testing-library/react-native';

import { drawPng, getFenceColor } from '../../dev/sampleData/photos';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  renderSignedIn,
} from '../support/renderApp';

let site, admin;
beforeEach(async () => {
  const testSite = await createTestSite();
  ({ site, admin } = testSite);
  await admin.delete('/organisation/logo');
  const file = { uploadPart: new Blob([drawPng(40, 30, getFenceColor)]), releaseFile() {} };
  await renderSignedIn(testSite.server, admin, { documentPicker: { pickFile: async () => file } });
  await openSetting('Organisation');
});

test("saves the organisation's name", async () => {
  await pressButton('Name');
  await fillFields({ 'Name on reports': `Security ${site.id}` });
  await pressButton('Save name');

  expect(await screen.findByText(`Security ${site.id}`)).toBeOnTheScreen();
});

test('shows an uploaded logo', async () => {
  await pressButton('Choose logo');

  expect(await screen.findByLabelText('Your logo')).toBeOnTheScreen();
});
