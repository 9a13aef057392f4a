import { screen } from '@testing-library/react-native';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  createTestSite,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderApp,
  renderSignedIn,
  submitSignIn,
} from '../support/renderApp';

test('skips the site picker for a user with one site', async () => {
  const { server, guard } = await createTestSite();
  renderApp(server);

  await submitSignIn(guard);

  expect(await screen.findByText(/^Good \w+, Amir$/)).toBeOnTheScreen();
});

test('the token is kept in the token storage and nowhere else', async () => {
  const { server, guard } = await createTestSite();

  const { tokenStorage, storage } = await renderSignedIn(server, guard);

  const token = await tokenStorage.getToken(guard.id);
  expect(token).toEqual(expect.any(String));
  expect([...storage.values.values()].join()).not.toContain(token);
});

test('an incorrect password shows the sign-in error', async () => {
  const { server, guard } = await createTestSite();
  renderApp(server);

  await submitSignIn({ email: guard.email, password: 'incorrect' });

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('renders the no-site message for a user without a site', async () => {
  const { server, guard, admin } = await createTestSite();
  await admin.patch(`/users/${guard.id}`, { siteIds: [] });
  renderApp(server);

  await submitSignIn(guard);

  expect(await screen.findByText('No site assigned, contact your supervisor')).toBeOnTheScreen();
});

test('a user with two sites chooses one', async () => {
  const { server, admin } = await createTestSite();
  await createDepotSite(admin);
  renderApp(server);
  await submitSignIn(admin);

  await pressLabel(/^North Depot/);

  expect(await screen.findByText(/^North Depot \w+ · /)).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  const { server, guard, admin } = await createTestSite();
  const { appLifecycle } = await renderSignedIn(server, guard);
  await admin.patch(`/users/${guard.id}`, { isActive: false });

  appLifecycle.emitForeground();

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('signing out returns to Sign in', async () => {
  const { server, guard } = await createTestSite();
  await renderSignedIn(server, guard);

  await pressButton('Account');
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('unreadable storage at launch can be retried', async () => {
  const { server } = await createTestSite();
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('Read failed'));
  renderApp(server, { storage });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
