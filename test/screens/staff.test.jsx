import { screen } from '@testing-library/react-native';

import { createDepotSite, openApiSession } from '../../dev/localServer/apiSession';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const NEW_PASSWORD = 'a replacement password';

describe('Staff', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createTestSite();
    await renderSignedIn(fixture.server, fixture.admin);
    await openSetting('Staff');
  });

  /** The unfiltered list also has other tests' accounts that have no site. */
  function searchStaff(text) {
    return fillFields({ 'Name, email, number or site': text });
  }

  async function openAccount({ email }) {
    await searchStaff(email);
    await pressLabel(new RegExp(email));
  }

  test('lists an added guard at the current site', async () => {
    await searchStaff('kofi');
    await pressButton('New staff member');
    await fillFields({
      Name: 'Kofi Mensah',
      'Work email': 'Kofi@example.com',
      'First password': NEW_PASSWORD,
    });

    await pressButton('Save staff member');

    expect(
      await screen.findByLabelText(`Kofi Mensah, kofi@example.com · ${fixture.site.name}, Guard`)
    ).toBeOnTheScreen();
  });

  test('is filtered by the search text', async () => {
    await screen.findAllByText('Amir Rahman');

    await searchStaff('chong');

    expect(screen.getByLabelText(/^Mei Lin Chong, .* Harbour Tower/)).toBeOnTheScreen();
    expect(screen.queryByText('Amir Rahman')).toBeNull();
  });

  test('removes a membership', async () => {
    await openAccount(fixture.guard);
    await pressButton('Edit details');
    await pressLabel(fixture.site.name);

    await pressButton('Save staff member');
    await pressDialogButton('Remove this access?', 'Remove access');

    expect(await screen.findByLabelText(/^Amir Rahman, .* No site/)).toBeOnTheScreen();
  });

  test('shows Reactivate for a deactivated account', async () => {
    await openAccount(fixture.guard);

    await pressButton('Deactivate account');
    await pressDialogButton('Deactivate this account?', 'Deactivate');

    expect(await screen.findByText('Reactivate account')).toBeOnTheScreen();
  });

  test('rejects a short password in a reset', async () => {
    await openAccount(fixture.guard);
    await pressButton('Reset password');
    await fillFields({ 'New password': 'short' });

    await pressButton('Save password');

    expect(await screen.findByText('Use 12 to 128 characters')).toBeOnTheScreen();
  });

  test("hides Reset password for an account that also has another admin's site", async () => {
    const { server, site, guard } = fixture;
    const otherAdmin = await openApiSession(server.baseUrl, TEST_LOGINS.admin.email);
    const otherSite = await createDepotSite(otherAdmin);
    await otherAdmin.patch(`/users/${guard.id}`, { siteIds: [site.id, otherSite.id] });

    await openAccount(fixture.guard);

    await screen.findByText(`${site.name}, 1 other site`);
    expect(screen.queryByText('Reset password')).toBeNull();
  });

  test('requires confirmation before the last site of an admin is removed', async () => {
    await openAccount(fixture.admin);
    await pressButton('Edit details');
    await pressLabel(fixture.site.name);

    await pressButton('Save staff member');

    expect(await screen.findByText(/leaves their last site is deactivated/)).toBeOnTheScreen();
  });
});

describe('the next refresh', () => {
  test.each([
    [{ role: 'supervisor' }, 'Settings'],
    [{ siteIds: [] }, 'No site assigned, contact your supervisor'],
  ])('after the change %j shows "%s"', async (changes, expectedText) => {
    const { server, admin, guard } = await createTestSite();
    const services = await renderSignedIn(server, guard);
    await pressLabel('More');
    await admin.patch(`/users/${guard.id}`, changes);

    services.appLifecycle.emitForeground();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function submitPasswords(fields) {
    const { server, guard } = await createTestSite();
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
  ])('shows an error beside an incorrect %s', async (label, message) => {
    await submitPasswords({ [label]: 'mistyped' });

    expect(await screen.findByHintText(message)).toHaveDisplayValue('mistyped');
  });
});
