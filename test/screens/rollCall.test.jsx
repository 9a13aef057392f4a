import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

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
  restoreConnection,
} from '../support/renderApp';
import { openNewRollCall, startRollCall } from '../support/rollCallSteps';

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
  await startRollCall();
  await screen.findByText('Live');
  return { ...fixture, visits, services };
}

async function pressPerson(name) {
  const checkbox = await screen.findByRole('checkbox', { name, disabled: false });
  fireEvent.press(checkbox);
}

test('opening the start screen creates no roll call', async () => {
  const { server, guard } = await createTestSite();
  await renderSignedIn(server, guard);

  await openNewRollCall();
  await pressButton('Back');

  expect(await screen.findByText('No roll calls yet')).toBeOnTheScreen();
});

test('a double tap keeps the mark', async () => {
  await openRollCall(['Jonas Berg']);

  await pressPerson('Jonas Berg');
  await pressPerson('Jonas Berg');

  expect(await screen.findByText('1 of 1 safe')).toBeOnTheScreen();
});

test("the progress has each roll call's count of safe people", async () => {
  await openRollCall(['Jonas Berg']);

  await pressPerson('Jonas Berg');

  expect(await screen.findByText(/ · Amir Rahman: 1 safe$/)).toBeOnTheScreen();
});

test('Emergency shows the end time of an evacuation that can still be joined', async () => {
  await openRollCall([]);
  await pressButton('Finish roll call');
  await screen.findByText('Share as PDF');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Emergency');

  expect(await screen.findByText(/^Finished \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a row is disabled when an alert banner has just shifted it', async () => {
  const { site, supervisor } = await openRollCall(['Jonas Berg']);

  await supervisor.post('/alerts', { siteId: site.id, type: 'sos' });

  expect(
    await screen.findByRole('checkbox', { name: 'Jonas Berg', disabled: true })
  ).toBeOnTheScreen();
});

test('the second press of a double tap cannot confirm a withdrawal', async () => {
  await openRollCall([]);
  await pressButton('Add someone who is not listed');
  await fillFields({ Name: 'Kofi Mensah' });
  await pressButton('Add as safe');

  await pressPerson('Kofi Mensah');

  expect(screen.getByLabelText('Mark missing')).toBeDisabled();
});

test("a confirmed press withdraws another device's mark", async () => {
  const { site, supervisor, visits } = await openRollCall(['Jonas Berg']);
  const { visitor } = visits[0];
  const people = [{ ...visitor, kind: 'visitor', safeAt: new Date().toISOString() }];
  await supervisor.post('/roll-calls', { siteId: site.id, people });
  await screen.findByText('1 of 1 safe');

  await pressPerson('Jonas Berg');
  await pressDialogButton('Mark Jonas Berg as missing?', 'Mark missing');

  expect(await screen.findByText('0 of 1 safe')).toBeOnTheScreen();
});

test("another device's new evacuation prompts to join it", async () => {
  const { site, supervisor } = await openRollCall(['Jonas Berg']);
  await pressPerson('Jonas Berg');
  await screen.findByText('1 of 1 safe');

  await supervisor.post('/roll-calls', { siteId: site.id, isNewEvacuation: true });
  await screen.findByText('A new roll call has started');
  await pressButton('Join');

  expect(await screen.findByRole('checkbox', { name: 'Jonas Berg' })).not.toBeChecked();
});

test('adds an unlisted person', async () => {
  await openRollCall([]);

  await pressButton('Add someone who is not listed');
  await fillFields({ Name: 'Kofi Mensah' });
  await pressButton('Add as safe');

  expect(await screen.findByRole('checkbox', { name: 'Kofi Mensah' })).toBeChecked();
});

test('sign-out warns of an unfinished roll call', async () => {
  await openRollCall([]);
  await pressButton('Back');
  await pressButton('Back');

  await openMenuEntry('Your account');
  await pressButton('Sign out');

  expect(await screen.findByText(/^Your roll call is not finished\. Its/)).toBeOnTheScreen();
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

  expect(await screen.findByText(/^Checked out at /)).toBeOnTheScreen();
});

test('the Missing filter hides only the rows that were marked before it was selected', async () => {
  await openRollCall(['Jonas Berg', 'Kofi Mensah']);
  await pressPerson('Jonas Berg');

  await pressLabel('Missing (1)');
  await pressPerson('Kofi Mensah');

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

test('"Start again" begins with no marks', async () => {
  await openRollCall(['Jonas Berg']);
  await pressPerson('Jonas Berg');
  await screen.findByText('1 of 1 safe');

  await pressButton('Back');
  await pressButton('New roll call');
  await pressButton('Start again');

  expect(await screen.findByText('0 of 1 safe')).toBeOnTheScreen();
});

test('the PDF lists missing people first, with their names as text', async () => {
  const { services } = await openRollCall(['Ana Diaz', 'Zed <b>']);
  await pressPerson('Ana Diaz');
  await screen.findByText('Safe (1)');
  await pressButton('Finish roll call');
  await pressDialogButton('Finish with 1 person missing?', 'Finish');

  await pressButton('Share as PDF');

  expect(services.printing.sharePdf).toHaveBeenCalledWith({
    html: expect.stringMatching(/Zed &lt;b&gt;.*Missing.*Ana Diaz.*Safe at/),
    fileName: expect.stringMatching(/^roll-call-[\d-]+\.pdf$/),
    pageFormat: expect.objectContaining({ marginPt: 28 }),
  });
});

test('a PDF that is shared offline is audited after reconnecting', async () => {
  const { server, services, site, guard, supervisor } = await openRollCall([]);
  server.switches.isOffline = true;
  await pressButton('Finish roll call');
  await pressButton('Share as PDF');

  await act(async () => restoreConnection(server, services));

  const params = { siteId: site.id, recordType: 'report' };
  await waitFor(async () => {
    const { items } = await supervisor.get('/audit-entries', { params });
    expect(items).toMatchObject([{ actorId: guard.id, recordName: 'Roll call' }]);
  });
});

test('a roll call finished without a connection is in the history', async () => {
  const { server } = await openRollCall([]);
  server.switches.isOffline = true;
  await pressButton('Finish roll call');
  await screen.findByText('Share as PDF');

  await pressButton('Back');

  expect(await screen.findByText('All safe · waiting to send')).toBeOnTheScreen();
});

test('a supervisor deletes a roll call', async () => {
  const { supervisor } = await openRollCall([], 'supervisor');
  await pressButton('Finish roll call');

  await pressLabel('Assembly points');
  await pressButton('Delete roll call');
  await pressDialogButton('Delete this roll call?', 'Delete');

  await screen.findByText('Roll call deleted');
  expect(await listSiteItems(supervisor, '/roll-calls')).toEqual([]);
});

test('a supervisor merges two evacuations', async () => {
  const { site, guard } = await openRollCall(['Jonas Berg'], 'supervisor');
  await pressPerson('Jonas Berg');
  await screen.findByText('1 of 1 safe');
  await pressButton('Finish roll call');
  const people = [{ id: randomUUID(), kind: 'unlisted', fullName: 'Kofi Mensah' }];
  await guard.post('/roll-calls', { siteId: site.id, isNewEvacuation: true, people });

  await pressLabel('Assembly points');
  await pressButton('Merge with another roll call');
  await pressLabel(/^0 of 2 safe/);
  await pressDialogButton('Merge these roll calls?', 'Merge');

  expect(await screen.findByText('1 of 2 safe')).toBeOnTheScreen();
});
