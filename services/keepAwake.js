import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreError } from '../utils/async';

export const keepAwake = {
  /** Keeps the screen on, if the platform allows it, until the returned function is called. */
  acquireWakeLock(tag) {
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return function releaseWakeLock() {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },
};
