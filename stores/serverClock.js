import { ignoreError } from '../utils/async';

const STORAGE_KEY = 'clockOffsetMs';
// The Date header is truncated to seconds, so its expected value is half a second later.
const DATE_HEADER_BIAS_MS = 500;
// A smaller offset change is measurement noise, and a longer `roundTripMs` is too imprecise.
const TOLERANCE_MS = 3000;

/** The device clock, corrected by its last known offset from the server's. */
export function createServerClock({ storage, getDeviceTime }) {
  let offsetMs = 0;

  return {
    getTimestamp: () => new Date(getDeviceTime() + offsetMs).toISOString(),

    async loadOffset() {
      offsetMs = Number(await storage.getItem(STORAGE_KEY)) || 0;
    },

    recordServerDate(dateHeader, roundTripMs) {
      const measuredOffsetMs = Date.parse(dateHeader) + DATE_HEADER_BIAS_MS - getDeviceTime();
      if (roundTripMs <= TOLERANCE_MS && Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        storage.setItem(STORAGE_KEY, String(offsetMs)).catch(ignoreError);
      }
    },
  };
}
