import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../dev/sampleData/visitBuilders';
import { failWrites, rejectFirstAction } from '../support/conflictSteps';
import { FAULTS } from '../support/faultProxy';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const CAR = { plate: 'WW 77', type: 'car', colour: null };

/** Opens the Check in form of a new booking. */
async function openBooking() {
  const { server, site, guard, supervisor } = await createTestSite();
  const { id } = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  const services = await renderSignedIn(server, guard);
  await pressLabel(/^Kofi Mensah/);
  return {
    server,
    services,
    editAsColleague: (changes) => supervisor.patch(`/visits/${id}`, changes),
    postAsColleague: (actionName) => supervisor.post(`/visits/${id}/${actionName}`),
    fetchVisit: () => supervisor.get(`/visits/${id}`),
  };
}

async function openEditForm() {
  const context = await openBooking();
  await pressButton('Booking details');
  await pressButton(/^Edit/);
  await screen.findByText('Edit visit');
  return context;
}

describe('Edit visit', () => {
  test('requires the booking code, also while offline', async () => {
    const { server } = await openEditForm();
    server.switches.isOffline = true;
    await fillFields({ 'Booking code': '' });

    await pressButton('Save visit');

    expect(await screen.findByText('Enter the booking code')).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('Generated if left empty')).toBeNull();
  });

  test("shows a colleague's change in an untouched field, and keeps the typed one", async () => {
    const { editAsColleague } = await openEditForm();
    await fillFields({ Purpose: 'Audit' });

    await editAsColleague({ destination: 'Level 9', purpose: 'Interview' });

    expect(await screen.findByDisplayValue('Level 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Audit');
  });

  test.each([
    ["Mei Lin Chong's: Level 9", 'Level 9'],
    ['Yours: Level 2', 'Level 2'],
  ])('saves the choice "%s" of a conflict with the other edits', async (option, destination) => {
    const { editAsColleague, fetchVisit } = await openEditForm();
    await fillFields({ Destination: 'Level 2', Purpose: 'Audit' });
    await editAsColleague({ destination: 'Level 9' });
    await pressButton('Save visit');

    fireEvent.press(await screen.findByLabelText(option));
    await pressButton('Save visit');

    await screen.findByText('Visit saved');
    expect(await fetchVisit()).toMatchObject({ destination, purpose: 'Audit' });
  });

  describe('after Back on the conflict screen', () => {
    beforeEach(async () => {
      const { editAsColleague } = await openEditForm();
      await fillFields({ Destination: 'Level 2' });
      await editAsColleague({ destination: 'Level 9' });
      await pressButton('Save visit');
      await screen.findByText('Changed by someone else');
      await pressButton('Back');
    });

    test('has the typed value and no error', async () => {
      expect(await screen.findByDisplayValue('Level 2')).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).toBeNull();
    });

    test('shows the conflict again at the next save', async () => {
      await screen.findByText('Edit visit');

      await pressButton('Save visit');

      expect(await screen.findByLabelText("Mei Lin Chong's: Level 9")).toBeChecked();
    });
  });

  test('restores the first value when the corrected edit had been committed', async () => {
    const { server, services, fetchVisit } = await openEditForm();
    const { destination } = await fetchVisit();
    failWrites(server, FAULTS.lostResponse);
    await fillFields({ Destination: 'Level 2' });
    await pressButton('Save visit');
    await screen.findByText('Visit saved · waiting to send');
    server.switches.isOffline = true;
    failWrites(server, FAULTS.none);
    await rejectFirstAction(server, services);

    await pressButton('Correct');
    await fillFields({ Destination: destination });
    await pressButton('Save visit');

    await screen.findByText('Everything is sent');
    expect(await fetchVisit()).toMatchObject({ destination });
  });

  test('opens the conflict of a queued edit from Pending changes', async () => {
    const { server, services, editAsColleague, fetchVisit } = await openEditForm();
    server.switches.isOffline = true;
    await fillFields({ Destination: 'Level 2' });
    await pressButton('Save visit');
    await screen.findByText('Visit saved · waiting to send');
    await editAsColleague({ destination: 'Level 9' });
    restoreConnection(server, services);
    await pressLabel(/1 change not sent/);

    await pressButton('Choose');
    await pressLabel('Yours: Level 2');
    await pressButton('Save visit');

    await waitUntil(async () => (await fetchVisit()).destination !== 'Level 9');
    expect((await fetchVisit()).destination).toBe('Level 2');
  });
});

test("an offline check-in keeps a colleague's destination and vehicle", async () => {
  const { server, services, editAsColleague, fetchVisit } = await openBooking();
  server.switches.isOffline = true;
  await editAsColleague({ destination: 'Level 9', vehicle: CAR });

  await pressButton('Check in');
  await screen.findByText('Kofi Mensah checked in · waiting to send');
  restoreConnection(server, services);

  await waitUntil(async () => (await fetchVisit()).status === 'on_site');
  expect(await fetchVisit()).toMatchObject({ destination: 'Level 9', vehicle: CAR, flags: [] });
});

test('the card of a rejected delete has the event and its author', async () => {
  const { server, services, postAsColleague } = await openBooking();
  await pressButton('Booking details');
  await pressButton(/^Delete/);
  server.switches.isOffline = true;
  await pressDialogButton(/^Delete this/, 'Delete');
  await screen.findByText(/deleted · waiting to send$/);
  await postAsColleague('check-in');
  await postAsColleague('check-out');

  restoreConnection(server, services);
  await pressLabel(/1 change not sent/);

  expect(
    await screen.findByText(
      'Not deleted: this visitor has come and left (recorded by Mei Lin Chong)'
    )
  ).toBeOnTheScreen();
});
