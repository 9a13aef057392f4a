import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../support/memoryStorage';
import { createTestSite, openMenuEntry, pressButton, renderSignedIn } from '../support/renderApp';

const PASSWORD_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

let password, printing, storedValues;
beforeEach(async () => {
  const { server, site, admin } = await createTestSite();
  const uploadPart = new Blob([`Name,Email\nJoko Susilo,joko-${site.id}@example.com`]);
  const file = { name: 'staff.csv', size: uploadPart.size, uploadPart, releaseFile: jest.fn() };
  printing = { printHtml: jest.fn() };
  storedValues = new Map();
  await renderSignedIn(server, admin, {
    documentPicker: { pickFile: async () => file },
    printing,
    storage: createMemoryStorage(storedValues),
  });
  await openMenuEntry('Settings');
  await pressButton('Staff');
  await pressButton('Import staff');
  await pressButton('Choose a file');
  await pressButton('Add 1 staff member');
  password = (await screen.findByText(PASSWORD_PATTERN)).props.children;
});

test('prints the temporary password', async () => {
  await pressButton('Print password slips');

  expect(printing.printHtml.mock.lastCall[0].html).toContain(password);
});

test('requires confirmation before the passwords are closed', async () => {
  await pressButton('Done');

  expect(await screen.findByText('Have you noted the passwords?')).toBeOnTheScreen();
});

test('stores no password on the device', async () => {
  await pressButton('Done');
  await pressButton('Close list');

  await screen.findByLabelText(/^Joko Susilo, /);
  expect([...storedValues.values()].join()).not.toContain(password);
});
