import { buildNotThisPersonAdmission } from '@gatebook/domain/watchlist';
import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry, buildWatchlistHit } from '../../dev/sampleData/watchlist';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { fillWalkIn, registerWalkIn } from '../support/visitSteps';

const WARNING = 'On the watchlist: Trespass notice';

/** Signs a guard in at a site that has one entry and a booking for Noemí Díaz. */
async function renderWithEntry(entryFields) {
  const { server, site, guard, supervisor } = await createTestSite();
  await supervisor.post('/watchlist-entries', buildWatchlistEntry(site, entryFields));
  await guard.post('/visits', buildBooking(site, 'Noemí Díaz'));
  await renderSignedIn(server, guard);
  return { server, supervisor };
}

async function submitMatchingForm() {
  await screen.findByText(WARNING);
  await pressButton('Check in');
}

async function admitVisitor(fullName, reason) {
  await pressDialogButton('Watchlist match', 'Admit with a reason');
  await fillFields({ Reason: reason });
  await pressDialogButton(`Admit ${fullName}?`, 'Admit');
}

function listMatches(user) {
  return listSiteItems(user, '/watchlist-matches');
}

describe('Walk-in', () => {
  test('denying entry records a match and no visit', async () => {
    const { supervisor } = await renderWithEntry();
    await fillWalkIn({ Name: 'noemi diaz' });
    await submitMatchingForm();

    await pressDialogButton('Watchlist match', 'Turn away');

    await screen.findByText(/^noemi diaz turned away/);
    expect(await listMatches(supervisor)).toMatchObject([{ outcome: 'turned_away' }]);
    expect(await screen.findByLabelText('0 on site')).toBeOnTheScreen();
  });

  test('denying entry requires only the name', async () => {
    const { supervisor } = await renderWithEntry();
    await pressButton('Walk-in');
    await fillFields({ Name: 'noemi diaz' });

    await pressButton('Turn away');
    await pressDialogButton('Turn noemi diaz away?', 'Turn away');

    await screen.findByText(/^noemi diaz turned away/);
    expect(await listMatches(supervisor)).toMatchObject([{ visitorName: 'noemi diaz' }]);
  });

  test('an admission requires a reason', async () => {
    await renderWithEntry();
    await fillWalkIn({ Name: 'noemi diaz' });
    await submitMatchingForm();

    await admitVisitor('noemi diaz', ' ');

    expect(await screen.findByText('Enter the reason')).toBeOnTheScreen();
  });

  test('Cancel preserves the draft and records no match', async () => {
    const { supervisor } = await renderWithEntry();
    await fillWalkIn({ Name: 'noemi diaz' });
    await submitMatchingForm();

    await pressDialogButton('Watchlist match', 'Cancel');

    await screen.findByRole('button', { name: 'Check in', disabled: false });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('noemi diaz');
    expect(await listMatches(supervisor)).toEqual([]);
  });

  test('the dialog shows the field that matched', async () => {
    await renderWithEntry({ phone: '+46 70 555 0142' });
    await fillWalkIn({ Phone: '070-555 01 42' });

    await submitMatchingForm();

    expect(await screen.findByText('Same phone')).toBeOnTheScreen();
  });

  test('the warning covers a watchlist that is indexed in several batches', async () => {
    const { server, site, guard, supervisor } = await createTestSite();
    const entries = Array(30).fill(buildWatchlistEntry(site, { reason: 'Theft' }));
    await Promise.all(entries.map((entry) => supervisor.post('/watchlist-entries', entry)));
    await renderSignedIn(server, guard);

    await fillWalkIn({ Name: 'noemi diaz' });

    expect(await screen.findByText(/^On the watchlist: Theft( · Theft){29}$/)).toBeOnTheScreen();
  });

  test('an expired entry does not interrupt the check-in', async () => {
    await renderWithEntry({ expiresAt: addMinutesToNow(-1) });

    await registerWalkIn({ Name: 'noemi diaz' });

    expect(await screen.findByText(/^noemi diaz checked in/)).toBeOnTheScreen();
  });
});

describe('Check in', () => {
  test("Visit detail links to the guard's reason for an admission", async () => {
    await renderWithEntry();
    await pressLabel(/^Noemí Díaz/);
    await submitMatchingForm();
    await admitVisitor('Noemí Díaz', 'Escorted by the host');

    await pressLabel('Visits');
    await pressLabel(/^Noemí Díaz.*On site/);
    await pressButton('Watchlist match');

    expect(await screen.findByText('Escorted by the host')).toBeOnTheScreen();
  });

  test('a denial without a connection shows on its booking', async () => {
    const { server } = await renderWithEntry();
    await pressLabel(/^Noemí Díaz/);
    await submitMatchingForm();
    server.switches.isOffline = true;
    await pressDialogButton('Watchlist match', 'Turn away');

    await pressLabel(/^Noemí Díaz.*Expected/);
    await pressButton('Booking details');

    expect(await screen.findByText('Turned away · waiting to send')).toBeOnTheScreen();
  });
});

describe('a possible match', () => {
  const POSSIBLE_WARNING = 'Possible match: Díaz, Noemí (Trespass notice)';

  async function fillSimilarWalkIn() {
    const testSite = await renderWithEntry({ phone: '555 0199' });
    await fillWalkIn({ Name: 'Noemi Maria Diaz' });
    await screen.findByText(POSSIBLE_WARNING);
    return testSite;
  }

  test('that is dismissed on the form is recorded without a dialog', async () => {
    const { supervisor } = await fillSimilarWalkIn();

    await pressButton('Not this person');
    await pressButton('Check in');

    await screen.findByText(/^Noemi Maria Diaz checked in/);
    expect(await listMatches(supervisor)).toMatchObject([{ kind: 'not_this_person' }]);
  });

  test('that is dismissed in the dialog is checked in', async () => {
    const { supervisor } = await fillSimilarWalkIn();

    await pressButton('Check in');
    await pressDialogButton('Possible match', 'Not this person');

    await screen.findByText(/^Noemi Maria Diaz checked in/);
    expect(await listMatches(supervisor)).toMatchObject([{ kind: 'not_this_person' }]);
  });

  test('that was dismissed at an earlier visit does not stop a check-in', async () => {
    const { server, site, guard, supervisor } = await createTestSite();
    const entry = await supervisor.post('/watchlist-entries', buildWatchlistEntry(site));
    const watchlistAdmission = buildNotThisPersonAdmission([buildWatchlistHit(entry)]);
    const fullName = 'Noemi Maria Diaz';
    const { id, visitor } = await guard.post(
      '/visits',
      buildWalkIn(site, fullName, { watchlistAdmission })
    );
    await guard.post(`/visits/${id}/check-out`);
    await guard.post('/visits', buildBooking(site, fullName, { visitor }));
    await renderSignedIn(server, guard);

    await pressLabel(/^Noemi Maria Diaz/);
    await pressButton('Check in');

    expect(await screen.findByText(/^Noemi Maria Diaz checked in/)).toBeOnTheScreen();
  });

  test('cannot stay dismissed once the phone number matches too', async () => {
    await fillSimilarWalkIn();
    await pressButton('Not this person');

    await fillFields({ Phone: '555 0199' });

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Not this person' })).not.toBeOnTheScreen();
  });
});

test('Edit visit warns of a name that is changed to a listed one', async () => {
  await renderWithEntry({ fullName: 'Victor Crane' });
  await pressLabel(/^Noemí Díaz/);
  await pressButton('Booking details');
  await pressButton('Edit visit');

  await fillFields({ Name: 'victor crane' });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});
