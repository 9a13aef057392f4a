import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const PAST_YEAR = new Date().getFullYear() - 1;
const HEADER = 'Name,Host,Purpose,Destination,Date,Time';
const ROW_WITHOUT_HOST = `Jonas Berg,,Audit,Lobby,${PAST_YEAR}-03-04,09:30`;

/** A file with one valid row, for `dateText`, and one invalid row. */
function buildUploadPart(dateText, timeText = '09:30') {
  const validRow = `Noemí Díaz,Priya Nair,Audit,Level 4,${dateText},${timeText}`;
  return new Blob([[HEADER, validRow, ROW_WITHOUT_HOST].join('\n')]);
}

let server, guard, file, sharing;
beforeEach(async () => {
  const uploadPart = buildUploadPart(`${PAST_YEAR}-03-04`);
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
  ['the site-local time', new RegExp(`4 Mar ${PAST_YEAR}, 09:30$`)],
  ['the cause of an invalid row', 'Enter the host'],
  ['the name of an invalid row', 'Jonas Berg'],
  ['a warning about past dates', '1 booking is for a past date'],
])('the preview shows %s', async (_description, expectedText) => {
  await pressButton('Choose a file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('after a date order is chosen for an ambiguous date', () => {
  beforeEach(async () => {
    file.uploadPart = buildUploadPart(`03/04/${PAST_YEAR}`);
    await pressButton('Choose a file');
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
      { scheduledAt: `${PAST_YEAR}-03-04T01:30:00.000Z` },
    ]);
  });
});

test('retries the same file after a connection failure', async () => {
  server.switches.isOffline = true;
  await pressButton('Choose a file');
  await screen.findByText('Try again');
  server.switches.isOffline = false;

  await pressButton('Try again');

  expect(await screen.findByText('1 new · 1 problem')).toBeOnTheScreen();
});

test('rejects a file over 2 MB without uploading it', async () => {
  file.size = 2 * 1024 * 1024 + 1;
  const requestSpy = jest.spyOn(server, 'selectFault');

  await pressButton('Choose a file');

  expect(await screen.findByText(/at most 2 MB/)).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([request]) => request.url)).not.toContain('/visits/import');
});

test('releases the file when the screen closes', async () => {
  await pressButton('Choose a file');
  await screen.findByText('Noemí Díaz');

  await pressButton('Back');

  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});

test('reloads the preview with the answer for an ambiguous time', async () => {
  file.uploadPart = buildUploadPart(`${PAST_YEAR}-03-04`, '2:30');
  await pressButton('Choose a file');

  await pressLabel('Afternoon (pm)');

  expect(await screen.findByText(/4 Mar \d+, 14:30$/)).toBeOnTheScreen();
});

describe('a file with unknown headers', () => {
  async function typeDefault(label, text) {
    await pressLabel(`${label}: Choose a column`);
    await pressLabel('Not in the file: One value for all rows');
    await fillFields({ [`${label} for all rows`]: text });
  }

  async function previewWithDefault(lines, label, text) {
    file.uploadPart = new Blob([lines.join('\n')]);
    await pressButton('Choose a file');
    await pressLabel('Name: Choose a column');
    await pressLabel('Wer: Tomas Ek');
    await typeDefault(label, text);
    await pressButton('Preview');
    await screen.findByText('Book 1 visit');
  }

  const lines = ['Wer,Host,Purpose,When', `Tomas Ek,Priya Nair,Audit,${PAST_YEAR}-03-04 09:30`];

  test('renders an error for a required field without a column', async () => {
    file.uploadPart = new Blob([lines.join('\n')]);
    await pressButton('Choose a file');

    await pressButton('Preview');

    const message = 'Choose a column, or one value for all rows';
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('is saved with the chosen column and the typed value', async () => {
    await previewWithDefault(lines, 'Destination', 'Lobby');

    await pressButton('Book 1 visit');

    await screen.findByText('1 booking imported');
    expect(await listSiteItems(guard, '/visits')).toMatchObject([
      { visitor: { fullName: 'Tomas Ek' }, destination: 'Lobby' },
    ]);
  });

  test('is previewed with the stored choice for the same headers', async () => {
    await previewWithDefault(lines, 'Destination', 'Lobby');
    file.uploadPart = new Blob([lines.join('\n').replace('Tomas Ek', 'Aino Virtanen')]);

    await pressButton('Other file');

    expect(await screen.findByText('Aino Virtanen')).toBeOnTheScreen();
    expect(screen.getByText('Destination for all rows: Lobby')).toBeOnTheScreen();
  });

  test('requires a typed date again for the next file', async () => {
    const undatedLines = ['Wer,Host,Purpose,Room,Time', 'Tomas Ek,Priya Nair,Audit,Lobby,09:30'];
    await previewWithDefault(undatedLines, 'Date', `${PAST_YEAR}-03-04`);

    await pressButton('Other file');

    expect(await screen.findByLabelText('Date: Choose a column')).toBeOnTheScreen();
  });
});

describe('Undo import', () => {
  beforeEach(async () => {
    await pressButton('Choose a file');
    await pressButton('Book 1 visit');
    await screen.findByText('1 booking imported');
  });

  test('deletes the bookings from the result', async () => {
    await pressButton('Undo import');
    await pressButton('Remove bookings');

    await screen.findByText('1 booking removed');
    expect(await listSiteItems(guard, '/visits')).toEqual([]);
  });

  test('marks the import as undone in Earlier imports', async () => {
    await pressButton('Done');
    await openMenuEntry('Import bookings');
    await pressButton('Earlier imports');

    await pressButton('Undo import');
    await pressButton('Remove bookings');

    expect(await screen.findByText('Undone: 1 booking removed')).toBeOnTheScreen();
  });
});
