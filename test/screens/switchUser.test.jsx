import { act, screen } from '@testing-library/react-native';

import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { FAULTS } from '../support/faultProxy';
import { addDeviceUser, enterPin, setPinAndLock, submitNewPin } from '../support/pinSteps';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import {
  listServerEntries,
  renderAtSite,
  waitUntilSelfieIsUploaded,
} from '../support/timeClockSteps';

const MINUTE_MS = 60_000;

describe('in the account screen', () => {
  beforeEach(async () => {
    const { server, guard } = await createTestSite();
    await renderSignedIn(server, guard);
    await pressButton('Account');
  });

  test('a PIN that is set at sign-out opens the desk again', async () => {
    await pressButton('Sign out');
    await pressDialogButton('Sign out?', 'Set a PIN');
    await submitNewPin();

    await enterPin('Amir Rahman, enter your PIN');

    expect(await screen.findByText(/^Good \w+, Amir$/)).toBeOnTheScreen();
  });

  test('a repeated PIN that differs restarts the entry', async () => {
    await pressButton('Set a PIN');
    await enterPin('Choose a 6-digit PIN');

    await enterPin('Enter the same PIN again', '905172');

    expect(await screen.findByText(/^The two PINs were not the same/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen();
  });

  test('changing a PIN requires the current one', async () => {
    await pressButton('Set a PIN');
    await submitNewPin();
    await pressButton('Change PIN');

    await enterPin('Enter your current PIN', '905172');

    expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  });

  test('Switch user requests a confirmation when the PIN is blocked', async () => {
    await pressButton('Set a PIN');
    await submitNewPin();
    await pressButton('Change PIN');
    for (let index = 0; index < 5; index += 1) await enterPin('Enter your current PIN', '905172');
    await screen.findByText(/^Too many wrong PINs/);
    await pressButton('Back');

    await pressButton('Switch user');

    expect(await screen.findByText('Your PIN no longer works')).toBeOnTheScreen();
  });
});

test('Switch user names the owner of the PIN that it is about to set', async () => {
  const { server, guard, admin } = await createTestSite();
  await renderSignedIn(server, admin);
  await addDeviceUser(guard);

  await pressButton('Account');
  await pressButton('Switch user');

  expect(await screen.findByText(/^Not Amir\? Go back and tap Sign out/)).toBeOnTheScreen();
});

test("a locked user's password sign-in reports that their PIN is removed", async () => {
  const { server, guard } = await createTestSite();
  await renderSignedIn(server, guard);

  await addDeviceUser(guard);

  expect(await screen.findByText(/^Your old PIN was removed/)).toBeOnTheScreen();
});

test("the colleague's clock renders the empty state when its last user is deactivated", async () => {
  const { server, guard, admin } = await createTestSite();
  const { appLifecycle } = await renderSignedIn(server, guard);
  await addDeviceUser(admin);
  await pressButton('Colleague clocking in or out');

  await admin.patch(`/users/${guard.id}`, { isActive: false });
  appLifecycle.emitForeground();

  expect(await screen.findByText('No PIN to choose from')).toBeOnTheScreen();
});

test('a 401 closes an open check-out dialog', async () => {
  const { server, site, guard, admin } = await createTestSite();
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  const { appLifecycle } = await renderSignedIn(server, guard);
  await pressLabel('1 on site');
  await pressLabel(/^Jonas Berg/);
  await pressButton('Check out');
  await screen.findByText('Check out Jonas Berg?');

  await admin.patch(`/users/${guard.id}`, { isActive: false });
  appLifecycle.emitForeground();

  await screen.findByLabelText('Work email');
  expect(screen.queryByText('Check out Jonas Berg?')).toBeNull();
});

describe('with a supervisor writing an incident on a shared device', () => {
  let clockOffsetMs;
  let services;

  async function advanceClock(minuteCount) {
    clockOffsetMs += minuteCount * MINUTE_MS;
    await act(async () => services.appLifecycle.emitForeground());
  }

  async function unlockSupervisor() {
    await pressLabel('Mei');
    await enterPin('Mei Lin Chong, enter your PIN');
  }

  beforeEach(async () => {
    const { server, guard, supervisor } = await createTestSite();
    clockOffsetMs = 0;
    services = await renderSignedIn(server, guard, {
      getDeviceTime: () => Date.now() + clockOffsetMs,
    });
    await addDeviceUser(supervisor);
    await setPinAndLock();
    await unlockSupervisor();
    await pressButton('Incident');
    await fillFields({ Description: 'Fence cut' });
  });

  test('the idle lock keeps the draft', async () => {
    await advanceClock(5);

    await unlockSupervisor();
    await pressButton('Incident');

    expect(await screen.findByDisplayValue('Fence cut')).toBeOnTheScreen();
  });

  test('typing restarts the idle timeout', async () => {
    await advanceClock(4);

    await fillFields({ Description: 'Fence cut at the gate' });
    await advanceClock(4);

    expect(screen.getByDisplayValue('Fence cut at the gate')).toBeOnTheScreen();
  });
});

test('a colleague clocks out from Home while the guard stays active', async () => {
  const fixture = await createTestSite();
  const { site, guard, admin: colleague } = fixture;
  await colleague.post('/time-entries', buildTimeEntry(site, 'in'));
  await renderAtSite(fixture, colleague);
  await addDeviceUser(guard);

  await pressButton('Colleague clocking in or out');
  await enterPin('Sara Okoye, enter your PIN');
  await pressButton('Take selfie');
  await pressButton('Clock out');

  expect(await screen.findByText(/^Good \w+, Amir$/)).toBeOnTheScreen();
  await waitUntilSelfieIsUploaded(colleague);
  expect(await listServerEntries(colleague)).toMatchObject([
    { kind: 'in', userId: colleague.id },
    { kind: 'out', userId: colleague.id },
  ]);
});

test("an added user's open shift shows when the request for their time entries fails", async () => {
  const { server, site, guard, supervisor } = await createTestSite();
  await guard.post('/time-entries', buildTimeEntry(site, 'in'));
  await renderSignedIn(server, supervisor);
  server.selectFault = ({ url }) =>
    url === '/time-entries/latest' ? FAULTS.lostRequest : FAULTS.none;

  await addDeviceUser(guard);

  expect(await screen.findByText('On shift')).toBeOnTheScreen();
});
