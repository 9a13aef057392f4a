import { act, fireEvent, screen } from '@testing-library/react-native';

import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { fillWalkIn, registerWalkIn } from '../support/visitSteps';

describe('Walk-in', () => {
  test('shows every missing field at once', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    await pressButton('Walk-in');

    await pressButton('Check in');

    const errors = await screen.findAllByRole('alert');
    expect(errors.map((error) => error.props.children)).toEqual([
      "Enter the visitor's name",
      'Enter a phone number or an email',
      'Enter the host',
      'Enter the purpose',
      'Enter the destination',
    ]);
  });

  test('shows an invalid plate beside its field', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    await fillWalkIn();
    await pressButton('Add a vehicle');
    await fillFields({ Plate: '!' });

    await pressButton('Check in');

    expect(
      await screen.findByText('Use 2 to 10 letters, digits, spaces or hyphens')
    ).toBeOnTheScreen();
  });

  test('a double tap makes one visit', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    await fillWalkIn();
    const button = screen.getByRole('button', { name: 'Check in' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByLabelText('1 on site')).toBeOnTheScreen();
    expect(server.listCommittedWrites()).toHaveLength(1);
  });

  test('confirms as pending when the response is delayed', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    server.switches.delayMs = 60_000;

    await registerWalkIn();

    expect(await screen.findByText('Jonas Berg checked in · waiting to send')).toBeOnTheScreen();
  });

  test('preserves the field values when the storage write fails', async () => {
    const { server, guard } = await createFakeSite();
    const { storage } = await renderSignedIn(server, guard);
    storage.isWritable = false;

    await registerWalkIn();

    expect(await screen.findByText(/^Not saved: this device could not store it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jonas Berg');
  });

  test('requires confirmation before Back discards the draft', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    await fillWalkIn();

    await pressButton('Back');
    await pressDialogButton('Discard what you entered?', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jonas Berg');
  });
});

describe('Check in', () => {
  test('shows "Already on site" after a check-in on another device', async () => {
    const { server, site, guard } = await createFakeSite();
    const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
    await renderSignedIn(server, guard);
    await pressLabel(/^Kofi Mensah/);
    await guard.post(`/visits/${booking.id}/check-in`);

    await pressButton('Check in');

    expect(await screen.findByText('Already on site')).toBeOnTheScreen();
  });

  test('requires confirmation when the booking is for another day', async () => {
    const { server, site, guard } = await createFakeSite();
    await guard.post(
      '/visits',
      buildBooking(site, 'Kofi Mensah', { scheduledAt: addMinutesToNow(1440) })
    );
    await renderSignedIn(server, guard);
    await pressButton('Check in');
    await pressLabel('All dates');
    await pressLabel(/^Kofi Mensah/);

    await pressButton('Check in');
    await pressDialogButton('This booking is for another day', 'Check in now');

    expect(await screen.findByText('Kofi Mensah checked in')).toBeOnTheScreen();
  });
});

describe('New booking', () => {
  test("shows the server's rejection beside its field", async () => {
    const { server, site, guard } = await createFakeSite();
    await guard.post('/visits', buildBooking(site, 'Kofi Mensah', { bookingCode: 'K7M2QD' }));
    await renderSignedIn(server, guard);
    await pressButton('Check in');
    await pressButton('New booking');
    await fillFields({ ...WALK_IN_FIELDS, Time: '23:59', 'Booking code': 'k7m2qd' });

    await pressButton('Save booking');

    expect(await screen.findByHintText('Another booking uses this code')).toHaveDisplayValue(
      'k7m2qd'
    );
  });
});
