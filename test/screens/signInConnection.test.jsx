import { screen, waitFor } from '@testing-library/react-native';

import { createFakeSite, renderApp, submitSignIn } from '../support/renderApp';

const OFFLINE_TEXT = 'Offline. Signing in needs a connection.';

let server, guard, services;
beforeEach(async () => {
  ({ server, guard } = await createFakeSite());
  services = renderApp(server);
  await screen.findByRole('button', { name: 'Sign in' });
});

test('removes the offline notice when the network returns', async () => {
  services.connectivity.emitConnection(false);
  await screen.findByText(OFFLINE_TEXT);

  services.connectivity.emitConnection(true);

  await waitFor(() => expect(screen.queryAllByText(OFFLINE_TEXT).length).toBe(0));
});

test('reports a 500 as an unavailable server, and not as offline', async () => {
  server.switches.isFailing = true;

  await submitSignIn(guard);

  expect(await screen.findByText(/^The server was not available/)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('does not report a wrong password as an unavailable server', async () => {
  await submitSignIn({ ...guard, password: 'wrong password' });

  await screen.findByText('Sign-in failed, try again');
  expect(screen.queryByText(/^The server was not available/)).toBeNull();
});

test('does not report an attempt without a network as an unavailable server', async () => {
  server.switches.isOffline = true;
  services.connectivity.emitConnection(false);
  await screen.findByText(OFFLINE_TEXT);
  await submitSignIn(guard);
  await screen.findByText('Sign-in failed, try again');

  services.connectivity.emitConnection(true);

  await waitFor(() => expect(screen.queryAllByText(OFFLINE_TEXT).length).toBe(0));
  expect(screen.queryByText(/^The server was not available/)).toBeNull();
});
