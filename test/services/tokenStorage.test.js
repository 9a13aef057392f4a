import { tokenStorage } from '../../services/tokenStorage';

// Mocks only the native module, so that expo-secure-store's key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

const FIRST_USER_ID = '0b6f1c52-7c0e-4f0a-9d55-0d7e2f6f4a01';
const SECOND_USER_ID = '0b6f1c52-7c0e-4f0a-9d55-0d7e2f6f4a02';

test('stores one token per user ID', async () => {
  await tokenStorage.setToken(FIRST_USER_ID, 'first-token');
  await tokenStorage.setToken(SECOND_USER_ID, 'second-token');

  expect(await tokenStorage.getToken(FIRST_USER_ID)).toBe('first-token');
});

test('returns null for a deleted token', async () => {
  await tokenStorage.setToken(FIRST_USER_ID, 'first-token');

  await tokenStorage.deleteToken(FIRST_USER_ID);

  expect(await tokenStorage.getToken(FIRST_USER_ID)).toBeNull();
});

test('stores the list of user IDs', async () => {
  await tokenStorage.setUserIds([FIRST_USER_ID, SECOND_USER_ID]);

  expect(await tokenStorage.getUserIds()).toEqual([FIRST_USER_ID, SECOND_USER_ID]);
});

test('stores a PIN record as JSON', async () => {
  await tokenStorage.setPinRecord(FIRST_USER_ID, { attemptCount: 2 });

  expect(await tokenStorage.getPinRecord(FIRST_USER_ID)).toEqual({ attemptCount: 2 });
});

test('returns null for a deleted PIN record', async () => {
  await tokenStorage.setPinRecord(FIRST_USER_ID, { attemptCount: 2 });

  await tokenStorage.deletePinRecord(FIRST_USER_ID);

  expect(await tokenStorage.getPinRecord(FIRST_USER_ID)).toBeNull();
});
