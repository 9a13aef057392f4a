import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildWalkIn, SAMPLE_CAR, WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

const SUGGESTION_LABEL = /^Noemí Díaz · Brightline · \+60 12-555 0142 · Last here/;

let server, site, guard;
beforeEach(async () => {
  ({ server, site, guard } = await createTestSite());
  const visit = await guard.post('/visits', {
    ...buildWalkIn(site),
    visitor: { fullName: 'Noemí Díaz', phone: '+60 12-555 0142', company: 'Brightline' },
    hostName: 'Lena Fischer',
    purpose: 'Inspection',
    destination: 'Level 4',
    vehicle: SAMPLE_CAR,
  });
  await guard.post(`/visits/${visit.id}/check-out`);
  await renderSignedIn(server, guard);
});

async function selectSuggestion(fields) {
  await fillFields(fields);
  await pressLabel(SUGGESTION_LABEL);
}

async function submitWalkIn() {
  await pressButton('Check in');
  await screen.findByText(/ checked in$/);
}

function getFieldValues(...labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

/** Oldest first. */
async function listServerVisitors() {
  return (await listSiteItems(guard, '/visitors')).reverse();
}

describe('Walk-in', () => {
  beforeEach(() => pressButton('Walk-in'));

  test('selecting a suggestion fills the last visit', async () => {
    await selectSuggestion({ Name: 'di' });

    expect(getFieldValues('Name', 'Company', 'Host', 'Purpose', 'Destination', 'Plate')).toEqual([
      'Noemí Díaz',
      'Brightline',
      'Lena Fischer',
      'Inspection',
      'Level 4',
      'WXY 4821',
    ]);
  });

  test('selecting by a part of the phone number completes the number', async () => {
    await selectSuggestion({ Phone: '0142' });

    expect(getFieldValues('Phone')).toEqual(['+60 12-555 0142']);
  });

  test('selecting does not overwrite a typed host', async () => {
    await selectSuggestion({ Host: 'Omar Haddad', Name: 'no' });

    expect(getFieldValues('Host')).toEqual(['Omar Haddad']);
  });

  test('a new phone number updates the selected visitor', async () => {
    await selectSuggestion({ Name: 'no' });
    await fillFields({ Phone: '019 777 3310' });

    await submitWalkIn();

    expect(await listServerVisitors()).toMatchObject([
      { fullName: 'Noemí Díaz', phone: '019 777 3310' },
    ]);
  });

  test('the same name without a selection creates another visitor', async () => {
    await fillFields({ ...WALK_IN_FIELDS, Name: 'Noemí Díaz' });

    await submitWalkIn();

    expect(await listServerVisitors()).toHaveLength(2);
  });

  test('changing the name after a selection does not modify the selected visitor', async () => {
    await selectSuggestion({ Name: 'no' });
    await fillFields(WALK_IN_FIELDS);

    await submitWalkIn();

    expect(await listServerVisitors()).toMatchObject([
      { fullName: 'Noemí Díaz', phone: '+60 12-555 0142', company: 'Brightline' },
      { fullName: 'Jonas Berg', phone: '+46 70 555 0142', company: null },
    ]);
  });

  test('"Not this person" clears the filled values and keeps the edited ones', async () => {
    await selectSuggestion({ Name: 'no' });
    await fillFields({ Host: 'Omar Haddad' });

    await pressButton('Not this person');

    expect(getFieldValues('Phone', 'Company', 'Host')).toEqual(['', '', 'Omar Haddad']);
    expect(screen.queryByLabelText('Plate')).toBeNull();
  });

  test('the chips fill the frequent values offline', async () => {
    await screen.findByLabelText('Frequent hosts');
    server.switches.isOffline = true;

    for (const label of ['Lena Fischer', 'Inspection', 'Level 4']) await pressLabel(label);

    expect(getFieldValues('Host', 'Purpose', 'Destination')).toEqual([
      'Lena Fischer',
      'Inspection',
      'Level 4',
    ]);
  });

  test('typing filters the chips', async () => {
    await fillFields({ Host: 'Omar', Purpose: 'mee', Destination: 'Roof' });

    expect(screen.getByRole('radio')).toHaveAccessibleName('Meeting');
  });
});

test('suggests the visitor of a pending walk-in', async () => {
  server.switches.isOffline = true;
  await registerWalkIn();
  await screen.findByLabelText('1 on site');
  await pressButton('Walk-in');

  await fillFields({ Name: 'be' });

  expect(await screen.findByLabelText(/^Jonas Berg · .* · On site now/)).toBeOnTheScreen();
});

test('New booking reuses the selected visitor', async () => {
  await pressButton('Check in');
  await pressButton('New booking');
  await selectSuggestion({ Time: '23:59', Name: 'no' });

  await pressButton('Save booking');

  await screen.findByText('Booking saved');
  expect(await listServerVisitors()).toHaveLength(1);
});

test('the Visitors list shows its empty state for a search without a match', async () => {
  await openMenuEntry('Visitors');
  await screen.findByText('Noemí Díaz');

  await fillFields({ 'Name or phone number': 'kofi' });

  expect(await screen.findByText('No matching visitors')).toBeOnTheScreen();
});
