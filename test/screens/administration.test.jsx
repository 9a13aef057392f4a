import { act, screen } from '@testing-library/react-native';

import { createAccount, createDepotSite, openApiSession } from '../../dev/localServer/apiSession';
import { createSampleDevice } from '../../dev/sampleData/staff';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderApp,
  renderSignedIn,
  submitSignIn,
} from '../support/renderApp';

let server, site, guard, supervisor, admin;
beforeEach(async () => {
  ({ server, site, guard, supervisor, admin } = await createTestSite());
});

test('a supervisor signs out a listed device', async () => {
  await createSampleDevice(guard, { unsentCount: 3, rejectedCount: 1 });
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Devices');
  await pressLabel(/^Patrol phone, Amir Rahman, 3 waiting to send, 1 not sent, last contact/);

  await pressButton('Sign out device');
  await pressDialogButton('Sign out this device?', 'Sign out');

  expect(await screen.findByText('Nobody')).toBeOnTheScreen();
});

test('a guard calls a colleague offline', async () => {
  const dialer = { dialNumber: jest.fn() };
  await admin.patch(`/users/${supervisor.id}`, { phone: '+44 7700 900102' });
  await renderSignedIn(server, guard, { dialer });
  server.switches.isOffline = true;

  await openMenuEntry('Call a colleague');
  await pressButton('Call Mei Lin Chong');

  expect(dialer.dialNumber).toHaveBeenCalledWith('+44 7700 900102');
});

test('deactivating a guard on shift opens Close shift after a confirmation', async () => {
  await guard.post('/time-entries', buildTimeEntry(site, 'in'));
  await admin.patch(`/users/${guard.id}`, { employeeNumber: 'G-0417' });
  await renderSignedIn(server, admin);
  await openSetting('Staff');
  await fillFields({ 'Name, email, number or site': 'g0417' });
  await pressLabel(/^Amir Rahman, G-0417/);
  await pressButton('Deactivate account');
  await pressDialogButton('Deactivate this account?', 'Deactivate');

  await pressDialogButton('Close their shift?', 'Close shift');

  expect(await screen.findByRole('button', { name: 'Add clock-out' })).toBeOnTheScreen();
});

test("Close shift uses the timezone of the shift's site", async () => {
  const depot = await createDepotSite(admin, { timezone: 'Asia/Kolkata' });
  await admin.patch(`/users/${guard.id}`, { siteIds: [site.id, depot.id] });
  const at = `${addMinutesToNow(0).slice(0, 13)}:00:00.000Z`;
  await guard.post('/time-entries', buildTimeEntry(depot, 'in', { at }));
  await renderSignedIn(server, admin);
  await openSetting('Staff');
  await fillFields({ 'Name, email, number or site': guard.email });
  await pressLabel(new RegExp(`^Amir Rahman, ${guard.email}`));
  await pressButton('Deactivate account');
  await pressDialogButton('Deactivate this account?', 'Deactivate');

  await pressDialogButton('Close their shift?', 'Close shift');

  // Asia/Kolkata is UTC+05:30, and the selected site's offset is a whole number of hours.
  expect(await screen.findByText(/^Clocked in .*:30$/)).toBeOnTheScreen();
});

test('Sign in shows the cause to a deactivated user', async () => {
  await admin.patch(`/users/${guard.id}`, { isActive: false });
  renderApp(server);

  await submitSignIn(guard);

  expect(
    await screen.findByText('Your account is deactivated, contact your supervisor')
  ).toBeOnTheScreen();
});

test('the temporary password prompt can be closed offline', async () => {
  await admin.patch(`/users/${guard.id}`, { password: TEST_PASSWORD, isPasswordTemporary: true });
  const services = renderApp(server);
  await submitSignIn(guard);
  await screen.findByText('Choose your password');
  server.switches.isOffline = true;
  act(() => services.connectivity.emitConnection(false));

  await pressButton('Later');

  expect(await screen.findByRole('button', { name: 'Walk-in' })).toBeOnTheScreen();
});

describe("an organisation admin's checklist", () => {
  let depot, rootAdmin;
  beforeEach(async () => {
    rootAdmin = await openApiSession(server.baseUrl, TEST_LOGINS.admin.email);
    const { id, email } = await createAccount(rootAdmin, 'admin', []);
    await rootAdmin.patch(`/users/${id}`, { isOrganisationAdmin: true });
    depot = await createDepotSite(await openApiSession(server.baseUrl, email));
    await renderSignedIn(server, { id, email, siteIds: [depot.id] });
    await screen.findByLabelText('Add staff');
  });

  test('marks a step as done', async () => {
    await createAccount(rootAdmin, 'guard', [depot.id]);

    expect(await screen.findByLabelText('Add staff, done')).toBeOnTheScreen();
  });

  test('opens the form that completes the emergency numbers step', async () => {
    await pressLabel('Add emergency numbers');
    await pressButton('Add a number');
    await fillFields({ 'Who answers': 'Control room', Phone: '555 0100' });
    await pressButton('Save numbers');

    expect(await screen.findByLabelText('Add emergency numbers, done')).toBeOnTheScreen();
  });
});
