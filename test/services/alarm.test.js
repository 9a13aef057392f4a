import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Vibration } from 'react-native';

import { alarm } from '../../services/alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;
beforeEach(() => {
  jest.clearAllMocks();
  player = { play: jest.fn(), pause: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockResolvedValue();
});

test('loops the tone in silent mode, and repeats the vibration', async () => {
  alarm.startAlarm();
  await flushPromises();

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('stopAlarm releases the player and cancels the vibration', async () => {
  const stopAlarm = alarm.startAlarm();
  await flushPromises();

  stopAlarm();

  expect(player.release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('plays nothing when it is stopped before the audio mode is set', async () => {
  const stopAlarm = alarm.startAlarm();

  stopAlarm();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
});
