import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import alarmTone from '../assets/alarm.wav';
import { ignoreError } from '../utils/async';

const VIBRATION_PATTERN_MS = [0, 800, 1200];

export const alarm = {
  /** Repeats the tone and the vibration. Returns the function that stops them. */
  startAlarm() {
    let player;
    let isStopped = false;

    async function playTone() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(
        ignoreError
      );
      if (isStopped) return;
      player = createAudioPlayer(alarmTone);
      player.loop = true;
      player.play();
    }

    // The alert must still show and vibrate when the audio session is unavailable, as in a call.
    playTone().catch(ignoreError);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);

    return function stopAlarm() {
      isStopped = true;
      Vibration.cancel();
      player?.pause();
      player?.release();
    };
  },
};
