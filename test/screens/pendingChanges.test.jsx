import { screen } from '@testing-library/react-native';

import { buildBooking, WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
  submitSignIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

let fakeSite;
let services;
beforeEach(async () => {
  fakeSite = await createFakeSite();
  await fakeSite.guard.post(
    '/visits',
    buildBooking(fakeSite.site, 'Kofi Mensah', { id: 'booking-1', bookingCode: 'K7M2QD' })
  );
  services = await renderSignedIn(fakeSite.server, fakeSite.guard, {
    sharing: { shareTextFile: jest.fn() },
  });
  await screen.findByText('Kofi Mensah');
  fakeSite.server.switches.isOffline = true;
});

test('the banner shows the pending count and the time of the last update', async () => {
  await registerWalkIn();

  expect(
    await screen.findByText(/^Offline · 1 change waiting to send · last updated .*\d\d:\d\d$/)
  ).toBeOnTheScreen();
});

test('a pending visit is marked in the list', async () => {
  await registerWalkIn();

  await pressLabel('Visits');

  expect(await screen.findByText('On site · waiting to send')).toBeOnTheScreen();
});

test('signing out states the number of pending changes', async () => {
  await registerWalkIn();

  await pressButton('Account');
  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 change waiting to send will be sent under your name/)
  ).toBeOnTheScreen();
});

test('a rejected check-in stays visible under "Not sent"', async () => {
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Check in');
  await screen.findByLabelText('1 on site');

  fakeSite.server.tables.visits.get('booking-1').status = 'cancelled';
  restoreConnection(fakeSite.server, services);
  await pressButton('1 change not sent');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Check-in: Kofi Mensah')).toBeOnTheScreen();
  expect(screen.getByText('This booking was cancelled')).toBeOnTheScreen();
});

test('a rejected booking is corrected in its prefilled form', async () => {
  await pressButton('Check in');
  await pressButton('New booking');
  await fillFields({ ...WALK_IN_FIELDS, Time: '9:30', 'Booking code': 'K7M2QD' });
  await pressButton('Save booking');
  await screen.findByText('Booking saved · waiting to send');
  restoreConnection(fakeSite.server, services);
  await pressButton('1 change not sent');

  await pressButton('Correct');
  await fillFields({ 'Booking code': 'P4X9RT' });
  await pressButton('Save booking');

  await screen.findByText(/^P4X9RT · /);
  expect(fakeSite.server.committedWrites).toMatchObject([
    { body: { bookingCode: 'P4X9RT', hostName: 'Priya Nair' } },
  ]);
});

describe('Pending changes', () => {
  beforeEach(async () => {
    await registerWalkIn();
    await screen.findByLabelText('1 on site');
    await pressButton(/^Offline/);
  });

  test('shows an action with its attempts and last error', () => {
    expect(screen.getByText('Walk-in: Jonas Berg')).toBeOnTheScreen();
    expect(screen.getByText(/by Amir Rahman · [1-9] attempts?$/)).toBeOnTheScreen();
    expect(screen.getByText('No answer from the server')).toBeOnTheScreen();
  });

  test('retries an action that was moved to "Not sent"', async () => {
    await pressButton('Move to Not sent');
    await pressDialogButton('Stop sending this change?', 'Stop sending');
    await screen.findByText('Not sent');
    restoreConnection(fakeSite.server, services);

    await pressButton('Retry');

    await screen.findByText('Everything is sent');
    expect(fakeSite.server.committedWrites).toHaveLength(1);
  });

  test('discards an action after a confirmation', async () => {
    await pressButton('Move to Not sent');
    await pressDialogButton('Stop sending this change?', 'Stop sending');

    await pressButton('Discard');
    await pressDialogButton('Discard this change?', 'Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test("lets a supervisor share a deactivated guard's actions as a file", async () => {
    fakeSite.server.tables.users.get(fakeSite.guard.id).isActive = false;
    restoreConnection(fakeSite.server, services);
    await submitSignIn(fakeSite.supervisor);
    await pressButton('1 change waiting to send');

    await pressButton('Share as a file');

    const [{ text }] = services.sharing.shareTextFile.mock.lastCall;
    expect(JSON.parse(text)).toMatchObject([{ userName: 'Amir Rahman', type: 'visit.create' }]);
  });
});
