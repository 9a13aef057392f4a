import { screen } from '@testing-library/react-native';

import { buildCarParkingRule } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

async function fillNewRule(fields) {
  const { server, supervisor } = await createFakeSite();
  await renderSignedIn(server, supervisor);
  await openSetting('Parking rules');
  await pressButton('New parking rule');
  await fillFields({
    'Currency code': 'myr',
    'Rate per hour': '20,00',
    'Daily cap': '100',
    ...fields,
  });
}

test('the editor previews the fees for 1, 3 and 25 hours', async () => {
  await fillNewRule();

  const fees = screen.getAllByText(/^MYR /).map((element) => element.props.children);

  expect(fees).toEqual(['MYR 20.00', 'MYR 60.00', 'MYR 200.00']);
});

test('a saved rule appears in the list', async () => {
  await fillNewRule();

  await pressButton('Save rule');

  expect(await screen.findByText('15 min grace · daily cap 100.00')).toBeOnTheScreen();
});

test('an unparsable amount shows an error beside its field', async () => {
  await fillNewRule({ 'Rate per hour': 'twenty' });

  await pressButton('Save rule');

  expect(await screen.findByHintText('Enter an amount, such as 20 or 20.00')).toHaveDisplayValue(
    'twenty'
  );
});

describe('an existing rule', () => {
  let server;
  beforeEach(async () => {
    const fixture = await createFakeSite();
    server = fixture.server;
    await fixture.supervisor.post('/parking-rules', buildCarParkingRule(fixture.site));
    await renderSignedIn(server, fixture.supervisor);
    await openSetting('Parking rules');
    await pressLabel(/^Car/);
  });

  test('can be deleted', async () => {
    await pressButton('Delete rule');
    await pressDialogButton('Delete this rule?', 'Delete');

    expect(await screen.findByText('Parking is free')).toBeOnTheScreen();
  });

  test('shows a connection error when saved offline', async () => {
    server.switches.isOffline = true;

    await pressButton('Save rule');

    expect(
      await screen.findByText(
        'No answer from the server, so this may or may not have gone through. It is safe to try again.'
      )
    ).toBeOnTheScreen();
  });
});

test('a guard has no parking rules in the menu', async () => {
  const { server, guard } = await createFakeSite();
  await renderSignedIn(server, guard);

  await pressLabel('More');

  expect(screen.getByText('Visitors')).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).toBeNull();
});
