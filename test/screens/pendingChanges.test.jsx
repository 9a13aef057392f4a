import { screen } from '@testing-library/react-native';

import { buildBooking, WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
  submitSignIn,
} from '../support/renderApp';
import { listServerVisits } from '../support/visitActionSteps';
import { registerWalkIn } from '../support/visitSteps';

let fixture;
let booking;
let services;
beforeEach(async () => {
  fixture = await createTestSite();
  booking = await fixture.guard.post(
    '/visits',
    buildBooking(fixture.site, 'Kofi Mensah', { bookingCode: 'K7M2QD' })
  );
  services = await renderSignedIn(fixture.server, fixture.guard, {
    sharing: { shareTextFile: jest.fn() },
  });
  await screen.findByText('Kofi Mensah');
  fixture.server.switches.isOffline = true;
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

test('the sign-out dialog shows the pending action count', async () => {
  await registerWalkIn();

  await pressButton('Account');
  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 change waiting to send will be sent under your name/)
  ).toBeOnTheScreen();
});

test('a rejected cancellation is listed under "Not sent"', async () => {
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Booking details');
  await pressButton('Cancel booking');
  await pressDialogButton('Cancel this booking?', 'Cancel booking');
  await screen.findByText('Cancelled · waiting to send');

  await fixture.supervisor.post(`/visits/${booking.id}/check-in`);
  restoreConnection(fixture.server, services);
  await pressButton('1 change not sent');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Cancel booking: Kofi Mensah')).toBeOnTheScreen();
  expect(screen.getByText('Already on site')).toBeOnTheScreen();
});

test('a rejected booking is corrected in its prefilled form', async () => {
  await pressButton('Check in');
  await pressButton('New booking');
  await fillFields({ ...WALK_IN_FIELDS, Time: '23:59', 'Booking code': 'K7M2QD' });
  await pressButton('Save booking');
  await screen.findByText('Booking saved · waiting to send');
  restoreConnection(fixture.server, services);
  await pressButton('1 change not sent');

  await pressButton('Correct');
  await fillFields({ 'Booking code': 'P4X9RT' });
  await pressButton('Save booking');

  await screen.findByText(/^P4X9RT · /);
  expect(fixture.server.listCommittedWrites()).toMatchObject([
    { body: { bookingCode: 'P4X9RT', hostName: 'Priya Nair' } },
  ]);
});

test('the edit of a deleted booking is saved as a new booking', async () => {
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Booking details');
  await pressButton('Edit visit');
  await fillFields({ Phone: '555 0177', 'Note for the gate': 'Issue a hard hat' });
  await pressButton('Save visit');
  await screen.findByText('Visit saved · waiting to send');
  await fixture.supervisor.delete(`/visits/${booking.id}`);
  restoreConnection(fixture.server, services);
  await pressButton('1 change not sent');

  await pressButton('Book again');
  await pressButton('Save booking');

  await screen.findByText('Share pass');
  expect(await listServerVisits(fixture.guard)).toMatchObject([
    {
      bookingCode: 'K7M2QD',
      gateNote: 'Issue a hard hat',
      visitor: { id: booking.visitorId, phone: '555 0177' },
      flags: [],
    },
  ]);
});

test('a message on Home is rendered at the bottom, not over the Emergency button', async () => {
  await registerWalkIn();
  await screen.findByRole('button', { name: 'Emergency' });

  expect(screen.getByTestId('snackbar-layer')).toHaveStyle({ justifyContent: 'flex-end' });
});

test('an action that was never attempted shows no attempt count', async () => {
  await registerWalkIn();
  await pressLabel(/^Kofi Mensah/);
  await screen.findByLabelText('Booking details');
  await pressButton('Check in');
  await screen.findByLabelText('2 on site');

  await pressButton(/^Offline/);

  expect(await screen.findByText(/by Amir Rahman$/)).toBeOnTheScreen();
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

  test('shows that an action waits for a connection', () => {
    expect(screen.getByText('Waits for a connection')).toBeOnTheScreen();
  });

  test('retries an action that was moved to "Not sent"', async () => {
    await pressButton('Move to Not sent');
    await pressDialogButton('Stop sending this change?', 'Stop sending');
    await screen.findByText('Not sent');
    restoreConnection(fixture.server, services);

    await pressButton('Retry');

    await screen.findByText('Everything is sent');
    expect(fixture.server.listCommittedWrites()).toHaveLength(1);
  });

  test('discards an action after a confirmation', async () => {
    await pressButton('Move to Not sent');
    await pressDialogButton('Stop sending this change?', 'Stop sending');

    await pressButton('Discard');
    await pressDialogButton('Discard this change?', 'Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test("lets a supervisor share a deactivated guard's actions as a file", async () => {
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { isActive: false });
    restoreConnection(fixture.server, services);
    await submitSignIn(fixture.supervisor);
    await pressButton('1 change waiting to send');

    await pressButton('Share as a file');

    const [{ text }] = services.sharing.shareTextFile.mock.lastCall;
    expect(JSON.parse(text)).toMatchObject([{ userName: 'Amir Rahman', type: 'visit.create' }]);
  });
});
