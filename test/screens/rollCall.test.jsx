import { act, fireEvent, screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

/** Opens a roll call that lists `names`. Returns the fixture, its `visits` and the `services`. */
async function openRollCall(names, role = 'guard') {
  const fixture = await createTestSite();
  const { server, site, guard } = fixture;
  const visits = await Promise.all(
    names.map((name) => guard.post('/visits', buildWalkIn(site, name)))
  );
  const services = await renderSignedIn(server, fixture[role], {
    dialer: { dialNumber: jest.fn() },
    printing: { sharePdf: jest.fn() },
  });
  await pressButton('Roll call');
  await screen.findByText(/^List updated /);
  return { ...fixture, visits, services };
}

async function toggleMark(name) {
  const checkbox = await screen.findByRole('checkbox', { name });
  fireEvent.press(checkbox);
}

test('a second press removes a mark', async () => {
  await openRollCall(['Jonas Berg']);
  await toggleMark('Jonas Berg');
  await screen.findByText('1 of 1 safe');

  await toggleMark('Jonas Berg');

  expect(await screen.findByText('0 of 1 safe')).toBeOnTheScreen();
});

test('a visitor who checks in during the roll call is added', async () => {
  const { site, guard, services } = await openRollCall(['Jonas Berg']);

  await guard.post('/visits', buildWalkIn(site, 'Kofi Mensah'));
  act(() => services.appLifecycle.emitForeground());

  expect(await screen.findByRole('checkbox', { name: 'Kofi Mensah' })).not.toBeChecked();
});

test('a visitor who is checked out during the roll call remains listed', async () => {
  const { guard, visits, services } = await openRollCall(['Jonas Berg']);

  await guard.post(`/visits/${visits[0].id}/check-out`);
  act(() => services.appLifecycle.emitForeground());

  expect(await screen.findByText('Visitor · No longer on site')).toBeOnTheScreen();
});

test('the Missing filter hides only the rows that were marked before it was selected', async () => {
  await openRollCall(['Jonas Berg', 'Kofi Mensah']);
  await toggleMark('Jonas Berg');

  await pressLabel('Missing (1)');
  await toggleMark('Kofi Mensah');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Kofi Mensah');
});

test('the search of a long list is accent-insensitive', async () => {
  await openRollCall(['Noemí Díaz', ...Array(9).fill('Jonas Berg')]);

  await fillFields({ 'Find a name': 'diaz' });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Noemí Díaz');
});

test('calls a missing visitor', async () => {
  const { services } = await openRollCall(['Jonas Berg']);

  await pressButton('Call Jonas Berg');

  expect(services.dialer.dialNumber).toHaveBeenCalledWith('+60 12-555 0142');
});

test('shows the number on a device that cannot make calls', async () => {
  const { services } = await openRollCall(['Jonas Berg']);
  services.dialer.dialNumber.mockRejectedValue(new Error('Unable to open URL'));

  await pressButton('Call Jonas Berg');

  expect(await screen.findByText(/Dial \+60 12-555 0142/)).toBeOnTheScreen();
});

test('discarding a roll call clears its marks', async () => {
  await openRollCall(['Jonas Berg']);
  await toggleMark('Jonas Berg');

  await pressButton('Discard roll call');
  await pressDialogButton('Discard this roll call?', 'Discard');
  await pressButton('Roll call');

  expect(await screen.findByText('0 of 1 safe')).toBeOnTheScreen();
});

test('the PDF lists missing people first, with their names as text', async () => {
  const { services } = await openRollCall(['Ana Diaz', 'Zed <b>']);
  await toggleMark('Ana Diaz');
  await pressButton('Finish roll call');
  await pressDialogButton('Finish with 1 person missing?', 'Finish');

  await pressButton('Share as PDF');

  expect(services.printing.sharePdf).toHaveBeenCalledWith({
    html: expect.stringMatching(/Zed &lt;b&gt;.*Missing.*Ana Diaz.*Safe at/),
    fileName: expect.stringMatching(/^roll-call-[\d-]+\.pdf$/),
    pageFormat: expect.objectContaining({ marginPt: 28 }),
  });
});

test('a roll call finished without a connection is in the history', async () => {
  const { server } = await openRollCall([]);
  server.switches.isOffline = true;
  await pressButton('Finish roll call');
  await screen.findByText('Share as PDF');

  await pressButton('Back');
  await openMenuEntry('Roll calls');

  expect(await screen.findByText('All safe · waiting to send')).toBeOnTheScreen();
});

test('a supervisor deletes a roll call', async () => {
  const { supervisor } = await openRollCall([], 'supervisor');
  await pressButton('Finish roll call');

  await pressButton('Delete roll call');
  await pressDialogButton('Delete this roll call?', 'Delete');

  await screen.findByText('Roll call deleted');
  expect(await listSiteItems(supervisor, '/roll-calls')).toEqual([]);
});
