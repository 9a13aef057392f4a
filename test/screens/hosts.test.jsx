import { screen, within } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { seedHosts } from '../../dev/sampleData/hosts';
import { buildPassEntry, buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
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
import { listServerVisits } from '../support/visitActionSteps';
import { fillWalkIn, searchVisits } from '../support/visitSteps';
import { waitUntil } from '../support/waitUntil';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
  await seedHosts({ site, supervisor });
});

async function findHost(destination) {
  return (await listSiteItems(guard, '/hosts')).find((host) => host.destination === destination);
}

/** Returns the services. */
async function openVisit(visit) {
  await guard.post('/visits', visit);
  const services = await renderSignedIn(server, guard, {
    dialer: { dialNumber: jest.fn() },
    mail: { composeMail: jest.fn(async () => {}) },
    textMessages: { composeMessage: jest.fn(async () => {}) },
  });
  await searchVisits('kofi');
  await pressLabel(/^Kofi Mensah.*(Expected|On site)/);
  return services;
}

function openWalkIn(fields) {
  return openVisit(buildWalkIn(site, 'Kofi Mensah', fields));
}

async function openPassEntry(fields) {
  const pass = await guard.post('/recurring-passes', buildRecurringPass(site, 'Kofi Mensah'));
  return openVisit(buildPassEntry(pass, fields));
}

describe('the Host field', () => {
  beforeEach(() => renderSignedIn(server, guard));

  async function submitWalkIn() {
    await pressButton('Check in');
    await screen.findByText(/^Jonas Berg checked in/);
    await waitUntil(async () => (await listServerVisits(guard)).length > 0);
    return (await listServerVisits(guard))[0];
  }

  test('matches words in any order offline, and distinguishes equal names', async () => {
    server.switches.isOffline = true;

    await fillWalkIn({ Host: 'smi jo' });

    const chips = within(screen.getByLabelText('Suggested hosts')).getAllByRole('radio');
    expect(chips).toHaveLength(2);
    expect(screen.getByLabelText('John Smith · Level 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('John Smith · Level 7')).toBeOnTheScreen();
  });

  test('saves the chosen host and their destination', async () => {
    await fillWalkIn({ Host: 'smith', Destination: '' });

    await pressLabel('John Smith · Level 7');

    expect(await submitWalkIn()).toMatchObject({
      hostId: (await findHost('Level 7')).id,
      hostName: 'John Smith',
      destination: 'Level 7',
    });
  });

  test('saves free text that replaces a chosen host without hostId', async () => {
    await fillWalkIn({ Host: 'lena' });
    await pressLabel('Lena Fischer');

    await fillFields({ Host: 'Facilities' });

    expect(await submitWalkIn()).toMatchObject({ hostId: null, hostName: 'Facilities' });
  });

  test('"Someone else" clears hostId together with a prefilled host', async () => {
    const { id } = await guard.post('/visits', buildWalkIn(site, 'Kofi Mensah'));
    await guard.post(`/visits/${id}/check-out`);
    await pressButton('Walk-in');
    await fillFields({ Name: 'kofi' });
    await pressLabel(/^Kofi Mensah.*Use$/);
    await pressLabel('Priya Nair');

    await pressButton('Someone else');

    // The chips are hidden while `hostId` is set.
    expect(screen.getByLabelText('Suggested hosts')).toBeOnTheScreen();
  });
});

test.each([
  ['walk-in', openWalkIn],
  ['pass entry', openPassEntry],
])("Edit visit replaces a %s's host with another of the same name", async (_name, openDetail) => {
  await openDetail({ hostName: 'John Smith', hostId: (await findHost('Level 2')).id });
  await pressButton('Edit visit');

  await fillFields({ Host: 'John' });
  await pressLabel('John Smith · Level 7');
  await pressButton('Save visit');

  expect(await screen.findByText('+60 12-555 0117')).toBeOnTheScreen();
  expect(screen.queryByText('+60 12-555 0112')).toBeNull();
});

describe('Visit detail', () => {
  test('calls the host whose name was typed', async () => {
    const { dialer } = await openWalkIn({ hostName: 'omar haddad' });

    await pressButton('Call Omar Haddad');

    expect(dialer.dialNumber).toHaveBeenCalledWith('+60 12-555 0102');
  });

  test('composes a text for a host with a phone', async () => {
    const { textMessages } = await openWalkIn({ hostName: 'Omar Haddad' });

    await pressButton('Message Omar Haddad');

    expect(textMessages.composeMessage).toHaveBeenCalledWith(
      ['+60 12-555 0102'],
      `Kofi Mensah is here to see you at ${site.name}.`
    );
  });

  test('composes a mail for a host without a phone', async () => {
    const { mail } = await openWalkIn({ hostName: 'Priya Nair' });

    await pressButton('Message Priya Nair');

    expect(mail.composeMail.mock.calls).toMatchObject([[{ address: 'priya.nair@example.com' }]]);
  });

  test('composes a mail on a device that cannot send texts', async () => {
    const { mail, textMessages } = await openWalkIn({ hostName: 'Lena Fischer' });
    textMessages.composeMessage.mockRejectedValue(new Error('SMS is unavailable'));

    await pressButton('Message Lena Fischer');

    await waitUntil(() => mail.composeMail.mock.calls.length > 0);
    expect(mail.composeMail.mock.calls).toMatchObject([[{ address: 'lena.fischer@example.com' }]]);
  });

  test('records "No answer" offline, and sends it after reconnecting', async () => {
    const services = await openWalkIn({ hostName: 'Omar Haddad' });
    server.switches.isOffline = true;
    const listAttempts = async () => (await listServerVisits(guard))[0].hostContactAttempts;

    await pressButton('No answer');
    await screen.findByText(/^Host: No answer/);
    restoreConnection(server, services);

    await waitUntil(async () => (await listAttempts()).length > 0);
    expect(await listAttempts()).toMatchObject([{ outcome: 'no_answer', guardId: guard.id }]);
  });

  test('has no host buttons for an unlisted host', async () => {
    await openWalkIn({ hostName: 'Facilities' });

    await screen.findByRole('button', { name: 'Check out' });

    expect(screen.queryByLabelText('Told')).toBeNull();
  });
});

test("a booking's gate note is saved by Edit visit and shown by Check in", async () => {
  await openVisit(buildBooking(site, 'Kofi Mensah'));
  await pressButton('Edit visit');
  await fillFields({ 'Note for the gate': 'Issue a hard hat' });
  await pressButton('Save visit');

  await pressButton('Check in');

  await screen.findByLabelText('Booking details');
  expect(screen.getByText('Note for the gate: Issue a hard hat')).toBeOnTheScreen();
});

test("a booking's Check in calls the host", async () => {
  const { dialer } = await openVisit(
    buildBooking(site, 'Kofi Mensah', { hostName: 'Omar Haddad' })
  );
  await pressButton('Check in');
  await screen.findByLabelText('Booking details');

  await pressLabel('Call Omar Haddad');

  expect(dialer.dialNumber).toHaveBeenCalledTimes(1);
});

describe('the Hosts setting', () => {
  beforeEach(async () => {
    await renderSignedIn(server, supervisor);
    await openSetting('Hosts');
  });

  test('lists a new host', async () => {
    await pressButton('New host');
    await fillFields({ 'Full name': 'Aiko Mori', Destination: 'Lab 3' });

    await pressButton('Save host');

    expect(await screen.findByLabelText('Aiko Mori, Lab 3')).toBeOnTheScreen();
  });

  test('omits a deleted host', async () => {
    await fillFields({ 'Name or destination': 'dock' });
    await pressLabel(/^Omar Haddad/);

    await pressButton('Delete host');
    await pressDialogButton('Delete this host?', 'Delete');

    expect(await screen.findByText('No matching hosts')).toBeOnTheScreen();
  });
});
