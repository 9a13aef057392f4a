import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { startTemporaryServer } from '../../dev/localServer/localServer';
import { blockReads } from '../support/conflictSteps';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { setUpDedicatedServer } from '../support/testServers';

const videoPlayer = { PlayerView: (props) => <View testID="player" {...props} /> };

// Videos belong to no site.
const backend = setUpDedicatedServer(startTemporaryServer);

async function listVideos() {
  const { items } = await fixture.admin.get('/videos');
  return items;
}

let fixture;
beforeEach(async () => {
  fixture = await createTestSite({}, backend);
  for (const { id } of await listVideos()) await fixture.admin.delete(`/videos/${id}`);
  await fixture.admin.post('/videos', {
    title: 'Clock in',
    durationSec: 30,
    videoPath: '/tutorials/clock-in.mp4',
  });
  await fixture.admin.post('/videos', {
    title: 'Fire doors',
    durationSec: 65,
    videoPath: 'https://videos.example.com/fire.mp4',
  });
});

describe('Help', () => {
  let services;
  beforeEach(async () => {
    services = await renderSignedIn(fixture.server, fixture.guard, { videoPlayer });
    await pressButton('Help');
  });

  test('plays a shipped tutorial from the server', async () => {
    await pressButton('Clock in, 0:30');

    expect(await screen.findByTestId('player')).toHaveProp(
      'uri',
      `${fixture.server.baseUrl}/tutorials/clock-in.mp4`
    );
  });

  test('plays a video of another host from its URL', async () => {
    await pressButton('Fire doors, 1:05');

    expect(await screen.findByTestId('player')).toHaveProp(
      'uri',
      'https://videos.example.com/fire.mp4'
    );
  });

  test('shows an error state when playback fails', async () => {
    await pressButton('Fire doors, 1:05');

    fireEvent(await screen.findByTestId('player'), 'statusChange', 'error');

    expect(screen.getByText('This video could not be played')).toBeOnTheScreen();
  });

  test('renders the offline state instead of the player', async () => {
    await screen.findByText('Fire doors');
    fixture.server.switches.isOffline = true;
    services.connectivity.emitConnection(false);

    await pressButton('Fire doors, 1:05');

    expect(await screen.findByText('Videos need a connection')).toBeOnTheScreen();
  });

  test('plays a video that was opened offline after a reconnection', async () => {
    await screen.findByText('Fire doors');
    fixture.server.switches.isOffline = true;
    services.connectivity.emitConnection(false);
    await pressButton('Fire doors, 1:05');
    await screen.findByText('Videos need a connection');

    await restoreConnection(fixture.server, services);

    expect(await screen.findByTestId('player')).toBeOnTheScreen();
  });
});

describe('Help videos', () => {
  function getListedTitles() {
    return screen
      .getAllByLabelText(/^Edit /)
      .map((row) => row.props.accessibilityLabel.replace('Edit ', ''));
  }

  beforeEach(async () => {
    await renderSignedIn(fixture.server, fixture.admin);
    await openSetting('Help videos');
  });

  test('adds a video by its link', async () => {
    await pressButton('New video');
    await fillFields({
      Title: 'Barrier',
      'Length (minutes:seconds)': '2:15',
      Link: 'https://videos.example.com/barrier.mp4',
    });

    await pressButton('Save video');

    await screen.findByLabelText('Edit Barrier');
    expect((await listVideos()).at(-1)).toMatchObject({
      title: 'Barrier',
      durationSec: 135,
      videoPath: 'https://videos.example.com/barrier.mp4',
    });
  });

  test('restores a deleted built-in video', async () => {
    await pressButton('New video');
    await pressButton('Run a patrol');

    await pressButton('Save video');

    await screen.findByLabelText('Edit Run a patrol');
    expect((await listVideos()).at(-1).videoPath).toBe('/tutorials/patrol.mp4');
  });

  test('rejects a length that is not minutes and seconds', async () => {
    await pressButton('Edit Fire doors');
    await fillFields({ 'Length (minutes:seconds)': '1:75' });

    await pressButton('Save video');

    expect(await screen.findByText('Enter a length such as 1:30')).toBeOnTheScreen();
  });

  test('moves a video up', async () => {
    await pressButton('Move Fire doors up');

    await waitFor(() => expect(getListedTitles()).toEqual(['Fire doors', 'Clock in']));
  });

  test('reloads the list instead of reordering it when it has changed', async () => {
    await screen.findByLabelText('Move Fire doors up');
    const video = {
      title: 'Patrol',
      durationSec: 40,
      videoPath: '/tutorials/patrol.mp4',
      order: 0,
    };
    await fixture.admin.post('/videos', video);

    await pressButton('Move Fire doors up');

    await screen.findByText('Not saved: this was changed after you last saw it');
    expect(getListedTitles()).toEqual(['Patrol', 'Clock in', 'Fire doors']);
  });

  test('an edit keeps an unseen change of another field', async () => {
    await pressButton('Edit Fire doors');
    await fillFields({ Title: 'Fire exits' });
    blockReads(fixture.server);
    const [, { id }] = await listVideos();
    await fixture.admin.patch(`/videos/${id}`, { durationSec: 90 });

    await pressButton('Save video');

    await screen.findByText('Video saved');
    expect((await listVideos())[1]).toMatchObject({ title: 'Fire exits', durationSec: 90 });
  });

  test('deletes a video', async () => {
    await pressButton('Edit Fire doors');

    await pressButton('Delete video');
    await pressDialogButton('Delete this video?', 'Delete');

    await waitFor(() => expect(getListedTitles()).toEqual(['Clock in']));
  });
});
