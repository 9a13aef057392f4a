import { POSITION_TIMEOUT_MS } from '@gatebook/domain/geofence';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

// Android uses `timeInterval` as the maximum age of a cached position.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 0 };
const TIMESTAMP_TOLERANCE_MS = 2000;

/** iOS has no maximum age option, so its cached positions are detected by their timestamp. */
function isCachedPosition({ timestamp }, requestTime) {
  return Platform.OS === 'ios' && timestamp < requestTime - TIMESTAMP_TOLERANCE_MS;
}

async function requestNewPosition() {
  const requestTime = Date.now();
  while (Date.now() - requestTime < POSITION_TIMEOUT_MS) {
    const result = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
    if (isCachedPosition(result, requestTime)) continue;
    const { latitude, longitude, accuracy } = result.coords;
    return {
      lat: latitude,
      lng: longitude,
      accuracyM: accuracy,
      // Only Android reports `mocked`.
      isMockLocation: result.mocked === true,
    };
  }
  return null;
}

export const location = {
  /**
   * Resolves with a new position, or with null if the device provides none before the timeout.
   *
   * @returns {Promise<?{lat: number, lng: number, accuracyM: number, isMockLocation: boolean}>}
   */
  async readPosition() {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    });
    try {
      return await Promise.race([requestNewPosition(), timeout]);
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  },
};
