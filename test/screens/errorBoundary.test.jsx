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
  await screen.findByText('Check in a booking');
  await pressButton('Back');
}

async function openVideo() {
  await pressButton('Help');
  await pressButton(/^Check in a booking/);
}

let server;
let services;
beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const fixture = await createFakeSite();
  server = fixture.server;
  services = await renderSignedIn(server, fixture.guard, {
    videoPlayer: { PlayerView: ThrowingView },
    crashReporter: { reportRenderError: jest.fn() },
  });
});

test('a render error is passed to the crash reporter', async () => {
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

  await waitFor(() => expect(server.listCommittedWrites()).toHaveLength(1));
});
