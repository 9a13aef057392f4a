import { screen } from '@testing-library/react-native';

import { RequestError } from '../../api/RequestError';
import { importBookings } from '../../api/bookingImport';
import {
  createFakeSite,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

// The fake server parses no CSV. e2e/bookingImport.spec.js runs this screen against the real one.
jest.mock('../../api/bookingImport');

const NEW_ROW = {
  line: 2,
  status: 'new',
  message: null,
  booking: {
    visitor: { fullName: 'Noemí Díaz' },
    hostName: 'Priya Nair',
    purpose: 'Audit',
    destination: 'Level 4',
    scheduledAt: '2020-03-04T01:30:00.000Z',
  },
};
const RESULT = {
  newCount: 1,
  duplicateCount: 0,
  invalidCount: 1,
  dateOrder: 'mdy',
  ignoredColumns: [],
  rows: [NEW_ROW, { line: 3, status: 'invalid', message: 'Enter the host', booking: null }],
};

let file;
let sharing;

beforeEach(async () => {
  importBookings.mockReset().mockResolvedValue(RESULT);
  file = { name: 'visitors.csv', size: 120, uploadPart: {}, releaseFile: jest.fn() };
  sharing = { shareTextFile: jest.fn() };
  const { server, guard } = await createFakeSite({ timezone: 'Asia/Kuala_Lumpur' });
  await renderSignedIn(server, guard, { sharing, documentPicker: { pickFile: async () => file } });
  await openMenuEntry('Import bookings');
});

test('shares the template', async () => {
  await pressButton('Get the template');

  expect(sharing.shareTextFile.mock.lastCall[0].text).toContain('Name,Host,Purpose,Destination');
});

test.each([
  ['the site-local time', 'Wed 4 Mar 2020, 09:30'],
  ['the cause of an invalid row', 'Enter the host'],
  ['a warning about past dates', '1 booking is for a past date'],
])('the preview shows %s', async (_description, expectedText) => {
  await pressButton('Choose a CSV file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('saves with the chosen date order, and only after the confirmation', async () => {
  importBookings.mockRejectedValueOnce(new RequestError({ status: 400, field: 'dateOrder' }));
  await pressButton('Choose a CSV file');
  await pressLabel('Month first');

  await pressButton('Book 1 visit');

  await screen.findByText('1 booking imported');
  expect(importBookings.mock.calls.map((call) => call[2])).toMatchObject([
    { dryRun: true, dateOrder: undefined },
    { dryRun: true, dateOrder: 'mdy' },
    { dryRun: false, dateOrder: 'mdy' },
  ]);
});

test('retries the same file after a connection failure', async () => {
  importBookings.mockRejectedValueOnce(new RequestError());
  await pressButton('Choose a CSV file');

  await pressButton('Try again');

  expect(await screen.findByText('1 new · 1 problem')).toBeOnTheScreen();
});

test('rejects a file over 2 MB without uploading it', async () => {
  file.size = 2 * 1024 * 1024 + 1;

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/at most 2 MB/)).toBeOnTheScreen();
  expect(importBookings).not.toHaveBeenCalled();
});

test('releases the file when the screen closes', async () => {
  await pressButton('Choose a CSV file');
  await screen.findByText('Noemí Díaz');

  await pressButton('Back');

  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});
