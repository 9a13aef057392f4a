import { screen } from '@testing-library/react-native';

import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
  submitSignIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

// A supervisor is signed in on a device that holds a deactivated guard's walk-in.
beforeEach(async () => {
  const { server, guard, supervisor, admin } = await createTestSite();
  const services = await renderSignedIn(server, guard);
  server.switches.isOffline = true;
  await registerWalkIn();
  await screen.findByLabelText('1 on site');
  await admin.patch(`/users/${guard.id}`, { isActive: false });
  restoreConnection(server, services);
  await submitSignIn(supervisor);
});

test("the walk-in, and a colleague's check-out behind it, show why they wait", async () => {
  await pressLabel('Visits');
  await pressLabel(/^Jonas Berg/);
  await pressButton('Check out');
  await pressDialogButton('Check out Jonas Berg?', 'Check out');

  await pressButton('2 changes waiting to send');

  expect(screen.getByText(/^Amir Rahman must sign in to send this/)).toBeOnTheScreen();
  expect(screen.getByText('Waits for an earlier change by Amir Rahman')).toBeOnTheScreen();
});

test('the supervisor sends the walk-in, and the audit log names both', async () => {
  await pressButton('1 change waiting to send');

  await pressButton('Send for Amir');
  await pressDialogButton('Send 1 change for Amir Rahman?', 'Send');

  await screen.findByText('Everything is sent');
  await pressButton('Back');
  await openMenuEntry('Audit log');
  expect(
    await screen.findByText('Visit · by Amir Rahman · sent by Mei Lin Chong')
  ).toBeOnTheScreen();
});
