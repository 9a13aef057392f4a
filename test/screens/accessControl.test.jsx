import { screen, waitFor } from '@testing-library/react-native';

import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

// The fake server never calls it, and reports every event as failed.
const LINK_URL = 'https://gate.example/events';

async function createLinkedSite(accessControlRef = LINK_URL) {
  const fakeSite = await createFakeSite();
  await fakeSite.supervisor.patch(`/sites/${fakeSite.site.id}`, { accessControlRef });
  return fakeSite;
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
  await addUrl(LINK_URL);

  expect(await screen.findByText(LINK_URL)).toBeOnTheScreen();
});

test('a URL without a scheme shows an error beside its field', async () => {
  await addUrl('gate.example');

  expect(
    await screen.findByHintText('Enter a full address that starts with https:// or http://')
  ).toHaveDisplayValue('gate.example');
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

test('the secret needs a connection', async () => {
  const { server } = await openSettings();
  server.switches.isOffline = true;

  await pressButton('Show secret');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('a check-in warns that the access system was not notified', async () => {
  const { server, guard } = await createLinkedSite();
  await renderSignedIn(server, guard);

  await registerWalkIn();

  expect(await screen.findByText('Access system not notified')).toBeOnTheScreen();
});

test('Visit detail shows that the access system was not notified', async () => {
  const { server, site, guard } = await createLinkedSite();
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  await renderSignedIn(server, guard);

  await pressLabel('Visits');
  await pressLabel(/^Jonas Berg/);

  expect(await screen.findByText('Access system not notified')).toBeOnTheScreen();
});
