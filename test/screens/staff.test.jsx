import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const NEW_PASSWORD = 'a replacement password';

describe('Staff', () => {
  let fakeSite;
  beforeEach(async () => {
    fakeSite = await createFakeSite();
    await renderSignedIn(fakeSite.server, fakeSite.admin);
    await openSetting('Staff');
  });

  test('lists an added guard at the current site', async () => {
    await pressButton('New staff member');
    await fillFields({
      Name: 'Kofi Mensah',
      'Work email': 'Kofi@example.com',
      'First password': NEW_PASSWORD,
    });

    await pressButton('Save staff member');

    expect(
      await screen.findByLabelText('Kofi Mensah, kofi@example.com · Harbour Tower, Guard')
    ).toBeOnTheScreen();
  });

  test('is filtered by the search text', async () => {
    await screen.findByText('Amir Rahman');

    await fillFields({ 'Name, email or site': 'chong' });

    expect(screen.getByText('Mei Lin Chong')).toBeOnTheScreen();
    expect(screen.queryByText('Amir Rahman')).toBeNull();
  });

  test('removes a membership', async () => {
    await pressLabel(/^Amir Rahman/);
    await pressButton('Edit details');
    await pressLabel('Harbour Tower');

    await pressButton('Save staff member');

    expect(await screen.findByLabelText(/^Amir Rahman, .* No site/)).toBeOnTheScreen();
  });

  test('offers to reactivate a deactivated account', async () => {
    await pressLabel(/^Amir Rahman/);

    await pressButton('Deactivate account');
    await pressDialogButton('Deactivate this account?', 'Deactivate');

    expect(await screen.findByText('Reactivate account')).toBeOnTheScreen();
  });

  test('rejects a short password in a reset', async () => {
    await pressLabel(/^Amir Rahman/);
    await pressButton('Reset password');
    await fillFields({ 'New password': 'short' });

    await pressButton('Save password');

    expect(await screen.findByText('Use 12 to 128 characters')).toBeOnTheScreen();
  });

  test("offers no reset for an account that also has another admin's site", async () => {
    const { server, guard } = fakeSite;
    server.tables.users.get(guard.id).siteIds.push('other-site-id');

    await pressLabel(/^Amir Rahman/);

    await screen.findByText('Harbour Tower, 1 other site');
    expect(screen.queryByText('Reset password')).toBeNull();
  });

  test('asks before an admin leaves their last site', async () => {
    await pressLabel(new RegExp(fakeSite.admin.email));
    await pressButton('Edit details');
    await pressLabel('Harbour Tower');

    await pressButton('Save staff member');

    expect(await screen.findByText(/leaves their last site is deactivated/)).toBeOnTheScreen();
  });
});

describe('the next refresh', () => {
  test.each([
    [{ role: 'supervisor' }, 'Settings'],
    [{ siteIds: [] }, 'No site assigned, contact your supervisor'],
  ])('after the change %j shows "%s"', async (changes, expectedText) => {
    const { server, admin, guard } = await createFakeSite();
    const services = await renderSignedIn(server, guard);
    await pressLabel('More');
    await admin.patch(`/users/${guard.id}`, changes);

    services.appLifecycle.emitForeground();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function submitPasswords(fields) {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    await pressButton('Account');
    await pressButton('Change password');
    await fillFields({
      'Current password': TEST_PASSWORD,
      'New password': NEW_PASSWORD,
      'Repeat new password': NEW_PASSWORD,
      ...fields,
    });
    await pressButton('Save password');
  }

  test('confirms the change', async () => {
    await submitPasswords();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  test.each([
    ['Current password', 'This is not your current password'],
    ['Repeat new password', 'The two new passwords differ'],
  ])('shows an error beside a mistyped %s', async (label, message) => {
    await submitPasswords({ [label]: 'mistyped' });

    expect(await screen.findByHintText(message)).toHaveDisplayValue('mistyped');
  });
});
