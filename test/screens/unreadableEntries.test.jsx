import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { UserFacingError } from '../../utils/errors';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  createTestSite,
  pressButton,
  pressDialogButton,
  renderApp,
  renderSignedIn,
} from '../support/renderApp';

let fixture;
beforeEach(async () => {
  fixture = await createTestSite();
});

/** The JSON of one of the guard's actions, without its last character. */
function buildTruncatedText(fields) {
  const { site, guard } = fixture;
  const author = { userId: guard.id, userName: guard.displayName };
  return JSON.stringify({ siteId: site.id, ...author, ...fields }).slice(0, -1);
}

function createServices(text) {
  return {
    storage: createMemoryStorage(new Map([['queue/7', text]])),
    sharing: { shareTextFile: jest.fn() },
  };
}

/** Launches the app on a queue that holds `text`, and presses the banner. Returns the services. */
async function openPendingChanges(user, text) {
  const services = await renderSignedIn(fixture.server, user, createServices(text));
  await pressButton('1 change not sent');
  await screen.findByText('Unreadable change 7');
  return services;
}

test('Sign in counts an unreadable entry as an unsent change', async () => {
  renderApp(fixture.server, createServices(buildTruncatedText()));

  expect(await screen.findByText('1 unsent change saved on this device')).toBeOnTheScreen();
});

test("the sign-out confirmation counts the user's unreadable entries", async () => {
  await renderSignedIn(fixture.server, fixture.guard, createServices(buildTruncatedText()));

  await pressButton('Account');
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change that cannot be read will stay/)).toBeOnTheScreen();
});

test('renders the author and no share button for a guard', async () => {
  await openPendingChanges(fixture.guard, buildTruncatedText());

  expect(screen.getByText('Saved by Amir Rahman')).toBeOnTheScreen();
  expect(screen.queryByText('Share file')).toBeNull();
});

test("renders no share button for a supervisor who is not a member of the entry's site", async () => {
  await openPendingChanges(fixture.supervisor, buildTruncatedText({ siteId: randomUUID() }));

  expect(screen.queryByText('Share file')).toBeNull();
});

test('shares the unchanged text of an entry without a siteId for any supervisor', async () => {
  const { sharing } = await openPendingChanges(fixture.supervisor, '{"id":');

  await pressButton('Share file');

  await screen.findByText('Discard');
  expect(sharing.shareTextFile).toHaveBeenCalledWith({
    fileName: 'gatebook-unreadable-change-7.txt',
    mimeType: 'text/plain',
    text: '{"id":',
  });
});

test('shares the photo of an unreadable upload', async () => {
  const photoId = randomUUID();
  const text = buildTruncatedText({ payload: { photoPath: `/media/${photoId}` } });
  const { photos } = await openPendingChanges(fixture.supervisor, text);

  await pressButton('Share photo');

  await waitFor(() => expect(photos.sharePhoto).toHaveBeenCalledWith(`${photoId}.jpg`));
});

test('renders no discard button after a share that failed', async () => {
  const { sharing } = await openPendingChanges(fixture.supervisor, buildTruncatedText());
  sharing.shareTextFile.mockRejectedValue(new UserFacingError('No space left'));

  await pressButton('Share file');

  await screen.findByText('No space left');
  expect(screen.queryByText('Discard')).toBeNull();
});

test('removes a shared entry from storage after a confirmation', async () => {
  const { storage } = await openPendingChanges(fixture.supervisor, buildTruncatedText());
  await pressButton('Share file');

  await pressButton('Discard');
  await pressDialogButton('Discard this change?', 'Discard');

  await screen.findByText('Everything is sent');
  expect(storage.values.has('queue/7')).toBe(false);
});

test('renders only a discard button for an entry whose read throws', async () => {
  await openPendingChanges(fixture.supervisor, 'x'.repeat(2_000_001));

  expect(screen.getByText('Discard')).toBeOnTheScreen();
  expect(screen.queryByText('Share file')).toBeNull();
});
