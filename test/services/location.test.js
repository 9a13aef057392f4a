import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '../../services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

function buildLocationResult(latitude, fields) {
  return { coords: { latitude, longitude: 101.7, accuracy: 12 }, timestamp: Date.now(), ...fields };
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReset().mockResolvedValue(buildLocationResult(3.15));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("returns the position with the API's field names", async () => {
  expect(await location.readPosition()).toEqual({
    lat: 3.15,
    lng: 101.7,
    accuracyM: 12,
    isMockLocation: false,
  });
});

test('requests high accuracy and no cached position', async () => {
  await location.readPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 4, timeInterval: 0 });
});

test('sets isMockLocation for a mocked position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocationResult(3.15, { mocked: true }));

  expect(await location.readPosition()).toMatchObject({ isMockLocation: true });
});

test('skips a position that iOS cached earlier', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const cachedResult = buildLocationResult(50, { timestamp: Date.now() - 60_000 });
  Location.getCurrentPositionAsync.mockResolvedValueOnce(cachedResult);

  const positionPromise = location.readPosition();
  await jest.advanceTimersByTimeAsync(500);

  expect(await positionPromise).toMatchObject({ lat: 3.15 });
});

test('retries every 500 ms while iOS returns a cached position', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocationResult(50, { timestamp: 0 }));

  location.readPosition();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(30);
});

test('returns a cached position on iOS when Precise Location is off', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ios: { accuracy: 'reduced' } });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 3.15, longitude: 101.7, accuracy: 5000 },
    timestamp: Date.now() - 15 * 60_000,
  });

  expect(await location.readPosition()).toMatchObject({ accuracyM: 5000 });
});

test('accepts a position of 30 minutes ago on Android with only coarse location', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ android: { accuracy: 'coarse' } });

  await location.readPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 3,
    timeInterval: 1_800_000,
  });
});

test.each([
  [14_999, expect.objectContaining({ lat: 3.15 })],
  [15_001, null],
])('applies the 15 s timeout to a position that takes %s ms', async (delayMs, expected) => {
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(buildLocationResult(3.15)), delayMs))
  );

  const positionPromise = location.readPosition();
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await positionPromise).toEqual(expected);
});

test('returns null, not the previous position, when getCurrentPositionAsync rejects', async () => {
  await location.readPosition();
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.readPosition()).toBeNull();
});
