import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { videoPlayer } from '../../services/videoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const URI = 'https://videos.example.com/fire.mp4';

function renderPlayer(onStatusChange) {
  const player = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
  useVideoPlayer.mockReturnValue(player);
  render(<videoPlayer.PlayerView uri={URI} onStatusChange={onStatusChange} />);
  return player;
}

test('passes the URL to useVideoPlayer without headers', () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenLastCalledWith(URI);
});

test('playback starts on mount', () => {
  expect(renderPlayer().play).toHaveBeenCalledTimes(1);
});

test("passes the player's new status to onStatusChange", () => {
  const onStatusChange = jest.fn();
  const [, emitStatusChange] = renderPlayer(onStatusChange).addListener.mock.lastCall;

  emitStatusChange({ status: 'error' });

  expect(onStatusChange).toHaveBeenCalledWith('error');
});
