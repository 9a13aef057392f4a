import { cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';

import { addCleanup } from './cleanup';
import { createFakeServices } from './fakeServices';
import { startFaultProxy } from './faultProxy';
import { sharedServer } from './testServers';
import { waitUntil } from './waitUntil';
import App from '../../App';
import { startFakeServer } from '../../dev/fakeServer';
import { createStaffedSite } from '../../dev/localServer/apiSession';
import { createStoredSession, WORKING_SET_KEY_PART } from '../../dev/localServer/storedSession';
import { TEST_PASSWORD } from '../../dev/testLogins';

/**
 * Creates a site on `backend`, by default the shared real server. Returns `{server, site, guard,
 * supervisor, admin}`, where `server` is the fault proxy that the app connects to. The users' API
 * sessions bypass the proxy, so they work while the app is offline.
 */
export async function createTestSite(siteFields, backend = sharedServer) {
  const server = await startFaultProxy(backend.baseUrl);
  return { server, ...(await createStaffedSite(backend.baseUrl, siteFields)) };
}

/** `createTestSite` on a new fake server. */
export async function createFakeSite(siteFields) {
  const fakeServer = await startFakeServer();
  addCleanup(fakeServer.stopServer);
  return createTestSite(siteFields, fakeServer);
}

/** Renders the whole app, and returns its services. */
export function renderApp(server, extraServices) {
  const services = { ...createFakeServices(server.baseUrl), ...extraServices };
  render(<App services={services} />);
  // The app unmounts before its server stops.
  addCleanup(cleanup);
  return services;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
}

/** For tabs, and for cards by a pattern of their label. */
export async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  fireEvent.press(element);
}

export async function pressDialogButton(dialogTitle, name) {
  const dialog = await screen.findByLabelText(dialogTitle);
  const button = await within(dialog).findByRole('button', { name, disabled: false });
  fireEvent.press(button);
}

export async function openMenuEntry(title) {
  await pressLabel('More');
  await pressButton(title);
}

export async function openSetting(title) {
  await openMenuEntry('Settings');
  await pressButton(title);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    fireEvent.changeText(input, value);
  }
}

export async function submitSignIn({ email, password = TEST_PASSWORD }) {
  await fillFields({ 'Work email': email, Password: password });
  await pressButton('Sign in');
}

function waitUntilWorkingSetIsLoaded({ storage }) {
  return waitUntil(() =>
    [...storage.values.keys()].some((key) => key.includes(WORKING_SET_KEY_PART))
  );
}

/** Launches the app with a stored session, and waits until Home has its data. Returns the services. */
export async function renderSignedIn(server, user, extraServices) {
  const services = { ...createFakeServices(server.baseUrl), ...extraServices };
  const { token, storageEntries } = await createStoredSession(server.baseUrl, user);
  await services.tokenStorage.setToken(user.id, token);
  await services.storage.multiSet(storageEntries);
  renderApp(server, services);
  await waitUntilWorkingSetIsLoaded(services);
  await screen.findByLabelText(/^\d+ on site$/);
  return services;
}

/** Turns the offline switch off, and emits the event on which the app sends its queue. */
export function restoreConnection(server, services) {
  server.switches.isOffline = false;
  services.connectivity.emitConnection(true);
}
