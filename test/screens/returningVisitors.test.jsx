import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import {
  buildBooking,
  buildWalkIn,
  SAMPLE_CAR,
  WALK_IN_FIELDS,
} from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { listServerVisits } from '../support/visitActionSteps';
import { registerWalkIn, searchVisits } from '../support/visitSteps';

const SUGGESTION_LABEL = /^Noemí Díaz · Brightline · \+60 12-555 0142 · Last here/;

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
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

  test.each(['555', '012 555 0142'])(
    'selecting by name after typing %s keeps the stored phone',
    async (digits) => {
      await selectSuggestion({ Phone: digits, Name: 'no' });

      await submitWalkIn();

      expect(await listServerVisitors()).toMatchObject([{ phone: '+60 12-555 0142' }]);
    }
  );

  test('selecting by a part of the plate fills the visitor and the vehicle', async () => {
    await pressButton('Add a vehicle');

    await selectSuggestion({ Plate: '4821' });

    expect(getFieldValues('Name', 'Plate')).toEqual(['Noemí Díaz', 'WXY 4821']);
  });

  test("selecting today's booking checks it in with the typed vehicle", async () => {
    const { id } = await guard.post('/visits', buildBooking(site, 'Helen Marie Okafor'));
    await pressButton('Add a vehicle');
    await fillFields({ Plate: 'HO 77', Name: 'helen oka' });
    await pressLabel(/^Helen Marie Okafor · .*Booked today/);
    await screen.findByLabelText('Booking details');

    await submitWalkIn();

    expect(await listServerVisits(guard, { status: 'on_site' })).toMatchObject([
      { id, vehicle: { plate: 'HO 77' } },
    ]);
  });

  test('suggests someone who was turned away offline', async () => {
    await supervisor.post('/watchlist-entries', {
      siteId: site.id,
      fullName: 'Jonas Berg',
      reason: 'Trespass',
    });
    await fillFields({ Name: 'Jonas Berg' });
    await pressButton('Turn away');
    server.switches.isOffline = true;
    await pressDialogButton('Turn Jonas Berg away?', 'Turn away');
    await pressButton('Walk-in');

    await fillFields({ Name: 'be' });

    expect(await screen.findByLabelText(/^Jonas Berg · .*Turned away/)).toBeOnTheScreen();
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

  test('"Someone else" clears the filled values and keeps the edited ones', async () => {
    await selectSuggestion({ Name: 'no' });
    await fillFields({ Host: 'Omar Haddad' });

    await pressButton('Someone else');

    expect(getFieldValues('Phone', 'Company', 'Host')).toEqual(['', '', 'Omar Haddad']);
    expect(screen.queryByLabelText('Plate')).toBeNull();
  });

  test('the chips fill the frequent values offline', async () => {
    await screen.findByLabelText('Suggested hosts');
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

  expect(await screen.findByLabelText(/^Jonas Berg · .* · Already on site/)).toBeOnTheScreen();
});

test('suggests visitors for the name that Search prefilled', async () => {
  await guard.post('/visitors', { siteId: site.id, fullName: 'Helena Okada' });
  await searchVisits('helena okada');

  await pressButton('Register a walk-in');

  expect(await screen.findByLabelText(/^Helena Okada · No earlier check-in/)).toBeOnTheScreen();
});

describe('a second walk-in with the same name and phone', () => {
  beforeEach(async () => {
    await registerWalkIn();
    await screen.findByLabelText('1 on site');
    await registerWalkIn();
  });

  test('opens the visit that is on site', async () => {
    await pressDialogButton('Already on site', 'Open the visit');

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });

  test('is saved for a different person', async () => {
    await pressDialogButton('Already on site', 'A different person');

    expect(await screen.findByLabelText('2 on site')).toBeOnTheScreen();
  });
});

describe('Book again', () => {
  let visitorId;
  beforeEach(async () => {
    const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
    ({ visitorId } = await guard.post(`/visits/${booking.id}/cancel`));
    await searchVisits('kofi');
    await pressLabel(/^Kofi Mensah.*Cancelled/);
    await pressButton('Book again');
  });

  async function submitBooking(fields) {
    await fillFields({ Time: '23:59', ...fields });
    await pressButton('Save booking');
    await screen.findByText('Booking saved');
    return listServerVisits(guard, { status: 'expected' });
  }

  test("books a cancelled booking's visitor", async () => {
    expect(await submitBooking()).toMatchObject([{ visitorId, hostName: 'Priya Nair' }]);
  });

  test('with another name books a new visitor', async () => {
    const [{ visitor }] = await submitBooking({ Name: 'Sandra Weiss' });

    expect(visitor).toMatchObject({ id: expect.not.stringMatching(visitorId), phone: null });
  });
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
