import { screen, waitFor } from '@testing-library/react-native';

import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { startEventReceiver } from '../../server/test/support/eventReceiver';
import { addCleanup } from '../support/cleanup';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

// An access system that resets each connection, so that every event fails.
let receiver;
beforeEach(async () => {
  receiver = await startEventReceiver();
  receiver.mode = 'reset';
  addCleanup(receiver.stopReceiver);
});

async function createLinkedSite(url = receiver.url) {
  const fixture = await createTestSite();
  const saveUrl = (accessControlRef) =>
    fixture.supervisor.patch(`/sites/${fixture.site.id}`, { accessControlRef });
  await saveUrl(url);
  // Without a link, no later retry connects to the released port.
  addCleanup(() => saveUrl(null));
  return fixture;
}

async function openSettings(accessControlRef) {
  const { server, supervisor } = await createLinkedSite(accessControlRef);
  const services = await renderSignedIn(server, supervisor);
  await openSetting('Access control');
  return { server, services };
}

async function addUrl(url) {
  await openSettings(null);
  await pressButton('Add URL');
  await fillFields({ URL: url });
  await pressButton('Save URL');
}

async function showSecret() {
  await pressButton('Show secret');
  return (await screen.findByText(/^whsec_/)).props.children;
}

test('a saved URL shows in the settings', async () => {
  await addUrl(receiver.url);

  expect(await screen.findByText(receiver.url)).toBeOnTheScreen();
});

test('a URL without a scheme shows an error beside its field', async () => {
  await addUrl('gate.example');

  expect(
    await screen.findByHintText('Enter a full address that starts with https:// or http://')
  ).toHaveDisplayValue('gate.example');
});

test('a blank URL shows an error beside its field', async () => {
  await addUrl(' ');

  expect(await screen.findByHintText('Enter the URL')).toBeOnTheScreen();
});

test('the link can be deleted', async () => {
  await openSettings();
  await pressButton('Edit URL');

  await pressButton('Delete link');
  await pressDialogButton('Delete this link?', 'Delete');

  expect(await screen.findByText('No access system linked')).toBeOnTheScreen();
});

test('a failed test event shows its cause', async () => {
  await openSettings();

  await pressButton('Send test event');

  expect(
    await screen.findByText('The server could not connect to the access system')
  ).toBeOnTheScreen();
});

test('the secret is not stored on the device', async () => {
  const { services } = await openSettings();

  const secret = await showSecret();

  expect([...services.storage.values.values()].join('')).not.toContain(secret);
});

test('replacing the secret shows the new one', async () => {
  await openSettings();
  const oldSecret = await showSecret();

  await pressButton('Replace');
  await pressDialogButton('Replace the signing secret?', 'Replace');

  await waitFor(() => expect(screen.getByText(/^whsec_/)).not.toHaveTextContent(oldSecret));
});

test('Show secret shows a connection error while offline', async () => {
  const { server } = await openSettings();
  server.switches.isOffline = true;

  await pressButton('Show secret');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('a check-in warns that the access system was not notified', async () => {
  const { server, guard } = await createLinkedSite();
  await renderSignedIn(server, guard);

  await registerWalkIn();

  expect(
    await screen.findByText('Jonas Berg checked in. Access system not notified')
  ).toBeOnTheScreen();
});

test('Visit detail shows that the access system was not notified', async () => {
  const { server, site, guard } = await createLinkedSite();
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  await renderSignedIn(server, guard);

  await pressLabel('Visits');
  await pressLabel(/^Jonas Berg/);

  expect(await screen.findByText('Access system not notified')).toBeOnTheScreen();
});
