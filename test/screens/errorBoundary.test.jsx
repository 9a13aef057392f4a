import { screen, waitFor } from '@testing-library/react-native';

import {
  createFakeSite,
  pressButton,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { registerWalkIn } from '../support/visitSteps';

const renderError = new Error('PlayerView failed to render');

function ThrowingView() {
  throw renderError;
}

async function cacheVideoList() {
  await pressButton('Help');
  await screen.findByText('Fire doors');
  await pressButton('Back');
}

async function openVideo() {
  await pressButton('Help');
  await pressButton(/^Fire doors/);
}

let server;
let services;
beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const fakeSite = await createFakeSite();
  server = fakeSite.server;
  await fakeSite.admin.post('/videos', {
    title: 'Fire doors',
    durationSec: 30,
    videoPath: '/tutorials/fire.mp4',
  });
  services = await renderSignedIn(server, fakeSite.guard, {
    videoPlayer: { PlayerView: ThrowingView },
    crashReporter: { reportRenderError: jest.fn() },
  });
});

test('a render error goes to the crash reporter', async () => {
  await openVideo();

  expect(services.crashReporter.reportRenderError).toHaveBeenCalledWith(
    renderError,
    expect.stringContaining('VideoPlayerScreen')
  );
});

test('the recovery screen returns to Home', async () => {
  await openVideo();

  await pressButton('Back to Home');

  expect(await screen.findByLabelText('0 on site')).toBeOnTheScreen();
});

test('a pending action is sent while the recovery screen shows', async () => {
  await cacheVideoList();
  server.switches.isOffline = true;
  await registerWalkIn();
  await openVideo();
  await pressButton('Try again');
  await screen.findByText('Something went wrong');

  restoreConnection(server, services);

  await waitFor(() => expect(server.committedWrites).toHaveLength(1));
});
