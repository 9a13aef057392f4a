import { Asset } from 'expo-asset';

import alarmTone from '../../assets/alarm.wav';
import { ignoreError } from '../../utils/async';

export const alarm = {
  startAlarm() {
    const audio = new Audio(Asset.fromModule(alarmTone).uri);
    audio.loop = true;
    // A browser rejects playback until the user has interacted with the page.
    audio.play().catch(ignoreError);
    return () => audio.pause();
  },
};
