import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDownloads } from '../support/fakeDownloads';
import {
  createFakeSite,
  pressButton,
  pressDialogButton,
  renderSignedIn,
} from '../support/renderApp';
import { renderGuard, takeSelfie } from '../support/timeClockSteps';

test('a launch deletes the temporary files', async () => {
  const { services } = await renderGuard();

  expect(services.temporaryFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
});

test('a sign-out deletes the temporary files', async () => {
  const { deleteAllFiles } = (await renderGuard()).services.temporaryFiles;
  deleteAllFiles.mockClear();

  await pressButton('Account');
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');

  await waitFor(() => expect(deleteAllFiles).toHaveBeenCalledTimes(1));
});

test('a retake deletes the previous selfie', async () => {
  const { services } = await renderGuard();
  await takeSelfie('Clock in');

  await pressButton('Retake');
  await pressButton('Take selfie');

  await screen.findByLabelText('Your selfie');
  expect(services.photos.savePhoto).toHaveBeenCalledTimes(2);
  expect(services.photos.files.size).toBe(1);
});

describe("an exported report's file", () => {
  let downloads;
  beforeEach(async () => {
    const { server, supervisor } = await createFakeSite();
    downloads = createFakeDownloads();
    await renderSignedIn(server, supervisor, { downloads });
    await pressButton('Reports');
    await pressButton('Export CSV');
    await screen.findByText('Report ready');
  });

  test('is kept while it can be shared again', () => {
    expect(downloads.releaseFile).not.toHaveBeenCalled();
  });

  test('is released when the screen closes', async () => {
    await pressButton('Back');

    await waitFor(() => expect(downloads.releaseFile).toHaveBeenCalledTimes(1));
  });
});
