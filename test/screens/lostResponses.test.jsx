import { screen, waitFor } from '@testing-library/react-native';

import { signIn } from '../../api/auth';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildCarParkingRule } from '../../dev/sampleData/visitBuilders';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { failWrites, rejectFirstAction } from '../support/conflictSteps';
import { FAULTS } from '../support/faultProxy';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createUserClient } from '../support/userClient';
import { registerWalkIn } from '../support/visitSteps';

const FIRST_PASSWORD = 'the first password';
const SECOND_PASSWORD = 'the second password';

let server, site, guard, admin;
beforeEach(async () => {
  ({ server, site, guard, admin } = await createTestSite());
});

async function submitWithFault(submitWrite, fault = FAULTS.lostResponse) {
  failWrites(server, fault);
  await submitWrite();
  await screen.findByText(/this may or may not have gone through/);
  failWrites(server, FAULTS.none);
}

async function fetchSignedInUser(email, password) {
  const { user } = await signIn(createUserClient(server), { email, password });
  return user;
}

describe('New staff member', () => {
  let email;
  beforeEach(async () => {
    email = `joko.${site.id}@example.com`;
    await renderSignedIn(server, admin);
    await openSetting('Staff');
    await pressButton('New staff member');
    await fillFields({
      Name: 'Joko Susilo',
      'Work email': email,
      'First password': FIRST_PASSWORD,
    });
  });

  test.each([
    ['lostResponse', 'Joko Susilo', FIRST_PASSWORD],
    ['lostResponse', 'Joko Susanto', FIRST_PASSWORD],
    ['lostResponse', 'Joko Susilo', SECOND_PASSWORD],
    ['lostRequest', 'Joko Susanto', SECOND_PASSWORD],
  ])('after %s, a retry saves %s with "%s"', async (faultName, displayName, password) => {
    await submitWithFault(() => pressButton('Save staff member'), FAULTS[faultName]);
    await fillFields({ Name: displayName, 'First password': password });

    await pressButton('Save staff member');

    await screen.findByText(`${displayName} can now sign in`);
    expect(await fetchSignedInUser(email, password)).toMatchObject({ displayName });
  });

  test("after lostRequest, a retry with another account's email shows that error", async () => {
    await submitWithFault(() => pressButton('Save staff member'), FAULTS.lostRequest);
    await fillFields({ 'Work email': guard.email });

    await pressButton('Save staff member');

    expect(await screen.findByText('Another account uses this email')).toBeOnTheScreen();
  });
});

test.each([FIRST_PASSWORD, SECOND_PASSWORD])(
  'a retry of Change password saves "%s"',
  async (password) => {
    const fillNewPassword = (text) =>
      fillFields({ 'New password': text, 'Repeat new password': text });
    await renderSignedIn(server, guard);
    await pressButton('Account');
    await pressButton('Change password');
    await fillFields({ 'Current password': TEST_PASSWORD });
    await fillNewPassword(FIRST_PASSWORD);
    await submitWithFault(() => pressButton('Save password'));
    await fillNewPassword(password);

    await pressButton('Save password');

    await screen.findByText('Password changed');
    expect(await fetchSignedInUser(guard.email, password)).toMatchObject({ id: guard.id });
  }
);

describe('a parking rule', () => {
  beforeEach(async () => {
    await admin.post('/parking-rules', buildCarParkingRule(site));
    await renderSignedIn(server, admin);
    await openSetting('Parking rules');
    await pressLabel(/^Car/);
  });

  test('gets its first value back when the retry of an edit has that value', async () => {
    await fillFields({ 'Grace minutes': '30' });
    await submitWithFault(() => pressButton('Save rule'));
    await fillFields({ 'Grace minutes': '15' });

    await pressButton('Save rule');

    await screen.findByText('Rule saved');
    expect(await listSiteItems(admin, '/parking-rules')).toMatchObject([{ graceMinutes: 15 }]);
  });

  test('closes its form after the retry of a delete', async () => {
    async function deleteRule() {
      await pressButton('Delete rule');
      await pressDialogButton('Delete this rule?', 'Delete');
    }
    await submitWithFault(deleteRule);

    await deleteRule();

    expect(await screen.findByText('Rule deleted')).toBeOnTheScreen();
  });
});

test('the correction of a committed walk-in edits that visit', async () => {
  const services = await renderSignedIn(server, guard);
  failWrites(server, FAULTS.lostResponse);
  await registerWalkIn();
  await screen.findByText(/checked in · waiting to send$/);
  server.switches.isOffline = true;
  failWrites(server, FAULTS.none);
  await rejectFirstAction(server, services);

  await pressButton('Correct');
  await fillFields({ Name: 'Helen Okafor', Destination: 'Level 9' });
  await pressButton('Check in');

  await screen.findByText(/^Helen Okafor checked in/);
  await waitFor(async () =>
    expect(await listSiteItems(guard, '/visits')).toMatchObject([
      { visitor: { fullName: 'Helen Okafor' }, destination: 'Level 9' },
    ])
  );
});
