import { screen } from '@testing-library/react-native';

import { failWrites } from '../support/conflictSteps';
import { FAULTS } from '../support/faultProxy';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  renderSignedIn,
} from '../support/renderApp';

const PASSWORD_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

let server, printing, storedValues;
beforeEach(async () => {
  const testSite = await createTestSite();
  const { site, admin } = testSite;
  server = testSite.server;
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
});

async function submitImport(label = 'Add 1 staff member') {
  await pressButton(label);
  return (await screen.findByText(PASSWORD_PATTERN)).props.children;
}

test('replaces the passwords of an import whose response was lost', async () => {
  await screen.findByText('1 new');
  failWrites(server, FAULTS.lostResponse);
  await pressButton('Add 1 staff member');
  await screen.findByText(/this may or may not have gone through/);
  failWrites(server, FAULTS.none);
  await pressButton('Add 1 staff member');

  await pressButton('Replace passwords');

  expect(await submitImport('Get 1 password')).toMatch(PASSWORD_PATTERN);
});

test('prints the temporary password', async () => {
  const password = await submitImport();

  await pressButton('Print password slips');

  expect(printing.printHtml.mock.lastCall[0].html).toContain(password);
});

test('requires confirmation before the passwords are closed', async () => {
  await submitImport();

  await pressButton('Done');

  expect(await screen.findByText('Have you noted the passwords?')).toBeOnTheScreen();
});

test('stores no password on the device', async () => {
  const password = await submitImport();

  await pressButton('Done');
  await pressButton('Close list');
  await fillFields({ 'Name, email, number or site': 'joko-' });

  await screen.findByLabelText(/^Joko Susilo, /);
  expect([...storedValues.values()].join()).not.toContain(password);
});
