import { POSITION_TIMEOUT_MS } from '@gatebook/domain/geofence';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { sleep } from '../utils/async';

// Android uses `timeInterval` as the maximum age of a cached position.
const PRECISE_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 0 };
// Without precise location, the system computes a position only a few times an hour. A cached one
// is therefore accepted, and its accuracy of kilometres flags it as approximate.
const APPROXIMATE_OPTIONS = { accuracy: Location.Accuracy.Balanced, timeInterval: 30 * 60_000 };
const TIMESTAMP_TOLERANCE_MS = 2000;
const RETRY_DELAY_MS = 500;

async function isApproximateOnly() {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

/** iOS has no maximum age option, so its cached positions are detected by their timestamp. */
function isCachedPosition({ timestamp }, requestTime) {
  return Platform.OS === 'ios' && timestamp < requestTime - TIMESTAMP_TOLERANCE_MS;
}

/** Only Android reports `mocked`. */
function buildPosition({ coords: { latitude, longitude, accuracy }, mocked }) {
  return { lat: latitude, lng: longitude, accuracyM: accuracy, isMockLocation: mocked === true };
}

async function requestPosition() {
  const requestTime = Date.now();
  if (await isApproximateOnly()) {
    return buildPosition(await Location.getCurrentPositionAsync(APPROXIMATE_OPTIONS));
  }
  while (Date.now() - requestTime < POSITION_TIMEOUT_MS) {
    const result = await Location.getCurrentPositionAsync(PRECISE_OPTIONS);
    if (!isCachedPosition(result, requestTime)) return buildPosition(result);
    await sleep(RETRY_DELAY_MS);
  }
  return null;
}

export const location = {
  /**
   * Resolves with the current position, or with null if the device provides none before the timeout.
   *
   * @returns {Promise<?{lat: number, lng: number, accuracyM: number, isMockLocation: boolean}>}
   */
  async readPosition() {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    });
    try {
      return await Promise.race([requestPosition(), timeout]);
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
};
