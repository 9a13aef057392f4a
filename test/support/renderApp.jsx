import { cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { addCleanup } from './cleanup';
import { createFakeServices } from './fakeServices';
import App from '../../App';
import { startFakeServer } from '../../dev/fakeServer';
import { createStaffedSite } from '../../dev/localServer/apiSession';
import { TEST_PASSWORD } from '../../dev/testLogins';

/** Starts a fake server for this test. Returns `{server, site, guard, supervisor, admin}`. */
export async function createFakeSite(siteFields) {
  const server = await startFakeServer();
  addCleanup(server.stopServer);
  return { server, ...(await createStaffedSite(server.baseUrl, siteFields)) };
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
  fireEvent.press(within(dialog).getByRole('button', { name }));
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

/** Renders the app, signs in, and waits until the working set is cached. Returns the services. */
export async function renderSignedIn(server, user, extraServices) {
  const services = renderApp(server, extraServices);
  await submitSignIn(user);
  await screen.findByLabelText(/^\d+ on site$/);
  await waitFor(() => expect([...services.storage.values.keys()].join()).toContain('/syncState/'));
  return services;
}

/** Ends the fake server's outage, and emits the event on which the app sends its queue. */
export function restoreConnection(server, services) {
  server.switches.isOffline = false;
  services.connectivity.emitConnection(true);
}
