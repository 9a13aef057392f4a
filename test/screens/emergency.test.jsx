import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EMERGENCY_NUMBERS, postSos } from '../../dev/sampleData/alerts';
import { createFakeLocation } from '../support/fakeLocation';
import { setPinAndLock } from '../support/pinSteps';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite({
    emergencyNumbers: EMERGENCY_NUMBERS,
  }));
});

function renderGuardApp() {
  return renderSignedIn(server, guard, {
    dialer: { dialNumber: jest.fn() },
    location: createFakeLocation({ lat: 3.15, lng: 101.7 }),
    textMessages: { composeMessage: jest.fn() },
  });
}

async function raiseSosByAccessibilityAction() {
  await pressButton('Emergency');
  const button = await screen.findByLabelText('Hold for SOS');
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'raiseSos' } });
}

test('an undelivered SOS offers a call and a prefilled text message', async () => {
  const { dialer, textMessages } = await renderGuardApp();
  server.switches.isOffline = true;
  await raiseSosByAccessibilityAction();
  await screen.findByLabelText(/2 changes waiting to send/);

  await pressButton('Call Control room now');
  await pressButton('Send a text message');

  expect(dialer.dialNumber).toHaveBeenCalledWith('+60 3-555 0100');
  expect(textMessages.composeMessage).toHaveBeenCalledWith(
    ['+60 3-555 0100'],
    expect.stringMatching(/^SOS from Amir Rahman at Harbour Tower.* Position: 3.15000, 101.70000/)
  );
});

test('renders each delivery state of an SOS without an alarm', async () => {
  const services = await renderGuardApp();
  const startSpy = jest.spyOn(services.alarm, 'startAlarm');
  server.switches.isOffline = true;

  await raiseSosByAccessibilityAction();
  await screen.findByText('Not delivered yet. Keep Gatebook open.');
  restoreConnection(server, services);
  await screen.findByText(/^Reached the server/);
  const [sos] = (await supervisor.get('/alerts')).items;
  await supervisor.post(`/alerts/${sos.id}/acknowledge`);

  expect(await screen.findByText(/^Seen by Mei Lin Chong/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send a text message')).toBeNull();
  expect(startSpy).not.toHaveBeenCalled();
});

test('an alert plays the alarm until it is acknowledged, and keeps the open form', async () => {
  const { alarm } = await renderGuardApp();
  await pressButton('Walk-in');
  await fillFields({ Name: 'Ana Lund' });

  await postSos(supervisor);
  await waitFor(() => expect(alarm.isPlaying).toBe(true));
  await pressButton('I have seen it');

  await waitFor(() => expect(alarm.isPlaying).toBe(false));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Lund');
});

test('a supervisor opens an alert from its banner and resolves it', async () => {
  const sos = await postSos(guard);
  await renderSignedIn(server, supervisor);

  await pressLabel(/^SOS from Amir Rahman/);
  await pressButton('Resolve alert');
  await pressDialogButton('Resolve this alert?', 'Resolve');

  await screen.findByText(/^Mei Lin Chong · .* · after /);
  expect(await supervisor.get(`/alerts/${sos.id}`)).toMatchObject({ status: 'resolved' });
});

test("a locked device raises an SOS with its last user's token", async () => {
  await renderGuardApp();
  await setPinAndLock();

  await raiseSosByAccessibilityAction();

  await screen.findByText(/^Reached the server/);
  expect(screen.getByLabelText('Call Duty manager')).toBeOnTheScreen();
  expect((await supervisor.get('/alerts')).items).toMatchObject([
    { raisedBy: guard.id, isFromLockedDevice: true },
  ]);
});

test('a locked device renders only the type and site of an alert', async () => {
  const { alarm } = await renderGuardApp();
  await setPinAndLock();

  await postSos(supervisor);

  expect(await screen.findByLabelText(`SOS, ${site.name}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Mei Lin/)).toBeNull();
  await pressButton('Silence');
  await waitFor(() => expect(alarm.isPlaying).toBe(false));
});

test('saves a removed and an edited emergency number', async () => {
  await renderSignedIn(server, supervisor);
  await openSetting('Emergencies');
  await pressButton('Edit numbers');

  fireEvent.press((await screen.findAllByLabelText('Remove'))[0]);
  await fillFields({ 'Who answers': 'Police', Phone: '999' });
  await pressButton('Save numbers');

  await screen.findByText('Emergency numbers saved');
  expect((await guard.get(`/sites/${site.id}`)).emergencyNumbers).toEqual([
    { name: 'Police', phone: '999', acceptsTextMessages: false },
  ]);
});

test("adds alert.raised to the link's events", async () => {
  await supervisor.patch(`/sites/${site.id}`, { accessControlRef: `${server.baseUrl}/events` });
  await renderSignedIn(server, supervisor);
  await openSetting('Access control');
  await pressButton('Choose events');

  await pressLabel('Alert raised');
  await pressButton('Save events');

  await screen.findByText('Events saved');
  expect((await supervisor.get(`/sites/${site.id}`)).accessControlEvents).toEqual([
    'visit.checked_in',
    'visit.checked_out',
    'alert.raised',
  ]);
});
