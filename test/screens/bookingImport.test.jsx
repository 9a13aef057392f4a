import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const HEADER = 'Name,Host,Purpose,Destination,Date,Time';
const ROW_WITHOUT_HOST = 'Jonas Berg,,Audit,Lobby,2020-03-04,09:30';

/** A file with one valid row, for `dateText`, and one invalid row. */
function buildUploadPart(dateText) {
  const validRow = `Noemí Díaz,Priya Nair,Audit,Level 4,${dateText},09:30`;
  return new Blob([[HEADER, validRow, ROW_WITHOUT_HOST].join('\n')]);
}

let server, guard, file, sharing;
beforeEach(async () => {
  const uploadPart = buildUploadPart('2020-03-04');
  file = { name: 'visitors.csv', size: uploadPart.size, uploadPart, releaseFile: jest.fn() };
  sharing = { shareTextFile: jest.fn() };
  ({ server, guard } = await createTestSite({ timezone: 'Asia/Kuala_Lumpur' }));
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

describe('after a date order is chosen for an ambiguous date', () => {
  beforeEach(async () => {
    file.uploadPart = buildUploadPart('03/04/2020');
    await pressButton('Choose a CSV file');
    await pressLabel('Month first');
    await screen.findByText('Book 1 visit');
  });

  test('the preview saves nothing', async () => {
    expect(await listSiteItems(guard, '/visits')).toEqual([]);
  });

  test('the confirmation saves with that order', async () => {
    await pressButton('Book 1 visit');

    await screen.findByText('1 booking imported');
    expect(await listSiteItems(guard, '/visits')).toMatchObject([
      { scheduledAt: '2020-03-04T01:30:00.000Z' },
    ]);
  });
});

test('retries the same file after a connection failure', async () => {
  server.switches.isOffline = true;
  await pressButton('Choose a CSV file');
  await screen.findByText('Try again');
  server.switches.isOffline = false;

  await pressButton('Try again');

  expect(await screen.findByText('1 new · 1 problem')).toBeOnTheScreen();
});

test('rejects a file over 2 MB without uploading it', async () => {
  file.size = 2 * 1024 * 1024 + 1;
  const requestSpy = jest.spyOn(server, 'selectFault');

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/at most 2 MB/)).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([request]) => request.url)).not.toContain('/visits/import');
});

test('releases the file when the screen closes', async () => {
  await pressButton('Choose a CSV file');
  await screen.findByText('Noemí Díaz');

  await pressButton('Back');

  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});
