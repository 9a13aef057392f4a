import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry } from '../../dev/sampleData/watchlist';
import { formatTime } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const REASON_LABEL = 'Reason, shown to guards';

async function openWatchlist(entries = []) {
  const fixture = await createTestSite();
  const { server, site, supervisor } = fixture;
  for (const fields of entries) {
    await supervisor.post('/watchlist-entries', buildWatchlistEntry(site, fields));
  }
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Watchlist');
  return fixture;
}

test('a saved entry appears in the list', async () => {
  await openWatchlist();
  await pressButton('New entry');
  await fillFields({ Plate: 'bkt 7730', [REASON_LABEL]: 'Damaged the barrier' });

  await pressButton('Save entry');

  expect(await screen.findByLabelText('BKT 7730, Damaged the barrier')).toBeOnTheScreen();
});

test('an empty entry shows both errors', async () => {
  await openWatchlist();
  await pressButton('New entry');

  await pressButton('Save entry');

  const errors = await screen.findAllByRole('alert');
  expect(errors.map((error) => error.props.children)).toEqual([
    'Enter a name, phone number, email or plate',
    'Enter the reason',
  ]);
});

test('an entry expires at the end of its last day at the site', async () => {
  const { site, supervisor } = await openWatchlist([{ fullName: 'Victor Crane' }]);
  await pressLabel(/^Victor Crane/);
  await pressLabel('Until a date');

  await pressButton('Save entry');

  await screen.findByLabelText(/^Victor Crane.*Until /);
  const [entry] = await listSiteItems(supervisor, '/watchlist-entries');
  expect(formatTime(entry.expiresAt, site.timezone)).toBe('23:59');
});

test('editing an expired entry preserves its expiry', async () => {
  await openWatchlist([{ fullName: 'Victor Crane', expiresAt: '2020-06-15T12:00:00.000Z' }]);
  await pressLabel(/^Victor Crane/);
  await fillFields({ [REASON_LABEL]: 'Theft' });

  await pressButton('Save entry');

  expect(await screen.findByLabelText(/^Victor Crane, Theft, Expired /)).toBeOnTheScreen();
});

test('an entry can be deleted', async () => {
  await openWatchlist([{ fullName: 'Victor Crane' }]);
  await pressLabel(/^Victor Crane/);

  await pressButton('Delete entry');
  await pressDialogButton('Delete this entry?', 'Delete');

  expect(await screen.findByText('Nobody is on the watchlist')).toBeOnTheScreen();
});

test('search finds a name in any word order', async () => {
  await openWatchlist([{ fullName: 'Díaz, Noemí' }, { fullName: 'Victor Crane' }]);

  await fillFields({ 'Name, contact or plate': 'noemi diaz' });

  expect(screen.getByText('Díaz, Noemí')).toBeOnTheScreen();
  expect(screen.queryByText('Victor Crane')).toBeNull();
});

test('a flagged match shows that the server detected it', async () => {
  const { site, guard } = await openWatchlist([{ fullName: 'Victor Crane' }]);
  await guard.post('/visits', buildWalkIn(site, 'victor crane'));
  await pressLabel('Matches');

  await pressLabel(/^victor crane.*Admitted without a warning$/);

  expect(await screen.findByText(/^The server found an entry/)).toBeOnTheScreen();
});

test('a guard has no watchlist in the menu', async () => {
  const { server, guard } = await createTestSite();
  await renderSignedIn(server, guard);

  await pressLabel('More');

  expect(screen.getByText('Visitors')).toBeOnTheScreen();
  expect(screen.queryByText('Watchlist')).toBeNull();
});
