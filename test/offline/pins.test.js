import { TEST_PIN } from '../../dev/testLogins';
import { validateNewPin } from '../../stores/pinStore';
import { ignoreError } from '../../utils/async';
import { TestDevice } from '../support/TestDevice';
import { hashSha256 } from '../support/fakeServices';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const WRONG_PIN = '905172';
const DAY_MS = 24 * 60 * 60 * 1000;

test.each(['111111', '123456', '654321', '567890', '121212', '482482'])(
  'validateNewPin rejects the predictable PIN %s',
  (pin) => {
    expect(() => validateNewPin(pin)).toThrow('too easy to guess');
  }
);

test.each(['', '48291', '4829137', '48291a'])(
  'validateNewPin rejects the format of "%s"',
  (pin) => {
    expect(() => validateNewPin(pin)).toThrow('A PIN has 6 digits');
  }
);

describe('with a locked guard', () => {
  const fixture = setUpServer();
  let device;
  beforeEach(async () => {
    const extraServices = { hashSha256: jest.fn(hashSha256) };
    device = await TestDevice.startDevice(fixture.server, fixture.guard, extraServices);
    device.goOffline();
    await submitWalkIn(device, 'Jonas Berg');
    await device.lockSession();
  });

  const unlockGuard = (pin) => device.unlockSession(fixture.guard, pin);
  const getPinRecord = (user) => device.services.tokenStorage.pinRecords.get(user.id);

  async function enterWrongPins(count) {
    for (let index = 0; index < count; index += 1) await unlockGuard(WRONG_PIN).catch(ignoreError);
  }

  function setClockOffset(dayCount) {
    device.clockOffsetMs = dayCount * DAY_MS;
    return device.syncWithServer();
  }

  test('a sign-in response that follows an unlock keeps the unlocked user active', async () => {
    const delay = createResponseDelay();
    device.network.selectFault = ({ url }) => (url === '/auth/login' ? delay.fault : FAULTS.none);
    const signInPromise = device.signIn(fixture.supervisor);
    await unlockGuard();

    delay.releaseResponses();
    await signInPromise;

    expect(device.getActiveUserId()).toBe(fixture.guard.id);
  });

  test.each([
    { wrongPinCount: 4, dayCount: 13, expected: true },
    { wrongPinCount: 5, dayCount: 0, expected: false },
    { wrongPinCount: 0, dayCount: 14, expected: false },
  ])(
    'isPinUsable is $expected after $wrongPinCount wrong PINs and $dayCount days',
    async ({ wrongPinCount, dayCount, expected }) => {
      await enterWrongPins(wrongPinCount);
      setClockOffset(dayCount);

      expect(await device.stores.pins.isPinUsable(fixture.guard.id)).toBe(expected);
    }
  );

  test('neither the PIN nor its hash is in AsyncStorage', () => {
    expect(device.getStoredText()).not.toContain(`"${TEST_PIN}"`);
    expect(device.getStoredText()).not.toContain(getPinRecord(fixture.guard).hash);
  });

  test('equal PINs of two users have different hashes', async () => {
    await device.goOnline();
    await device.signIn(fixture.supervisor);

    await device.stores.session.setPin(TEST_PIN);

    expect(getPinRecord(fixture.supervisor).hash).not.toBe(getPinRecord(fixture.guard).hash);
  });

  test('a wrong PIN reports the remaining attempts', async () => {
    await expect(unlockGuard(WRONG_PIN)).rejects.toThrow('Wrong PIN. 4 attempts left.');
    expect(device.getActiveUserId()).toBeNull();
  });

  test('a correct fifth attempt resets the count', async () => {
    await enterWrongPins(4);
    await unlockGuard();
    await device.lockSession();

    await expect(unlockGuard(WRONG_PIN)).rejects.toThrow('4 attempts left');
  });

  test('concurrent attempts are each counted', async () => {
    await Promise.all([enterWrongPins(1), enterWrongPins(1)]);

    await expect(unlockGuard(WRONG_PIN)).rejects.toThrow('2 attempts left');
  });

  test('an attempt counts when the app is killed before its result', async () => {
    const hashSpy = device.services.hashSha256.mockClear();
    hashSpy.mockReturnValueOnce(new Promise(() => {}));
    unlockGuard(WRONG_PIN);
    await waitUntil(() => hashSpy.mock.calls.length > 0);

    await device.restartApp();

    await expect(unlockGuard(WRONG_PIN)).rejects.toThrow('3 attempts left');
  });

  test('an attempt that cannot be stored is not checked', async () => {
    jest.spyOn(device.services.tokenStorage, 'setPinRecord').mockRejectedValue(new Error('Full'));

    await expect(unlockGuard()).rejects.toThrow('could not use its secure storage');
  });

  describe('after five wrong PINs and a restart', () => {
    beforeEach(async () => {
      await enterWrongPins(5);
      await device.restartApp();
      await device.goOnline();
    });

    test('the correct PIN is rejected', async () => {
      await expect(unlockGuard()).rejects.toThrow('Sign in with your password');
    });

    test('the queued action is sent', async () => {
      expect(await listServerVisits(fixture.guard)).toMatchObject([
        { checkInBy: fixture.guard.id },
      ]);
    });

    test('a password sign-in allows a new PIN', async () => {
      await device.signIn(fixture.guard);
      await device.lockSession();

      await unlockGuard();

      expect(device.getActiveUserId()).toBe(fixture.guard.id);
    });
  });

  test('the PIN is valid after 13 days offline', async () => {
    await setClockOffset(13);

    await unlockGuard();

    expect(device.getActiveUserId()).toBe(fixture.guard.id);
  });

  test.each([[[14]], [[15, 1]], [[10, 8, 12]], [[-30]]])(
    'the PIN has expired after offline clock offsets of %j days',
    async (dayCounts) => {
      for (const dayCount of dayCounts) await setClockOffset(dayCount);
      await device.restartApp();

      await expect(unlockGuard()).rejects.toThrow('This PIN has expired');
    }
  );

  test("the server's confirmation restarts the 14 days", async () => {
    await setClockOffset(10);
    await device.goOnline();
    device.goOffline();
    await setClockOffset(20);

    await unlockGuard();

    expect(device.getActiveUserId()).toBe(fixture.guard.id);
  });

  test.each([
    ['a deactivation', { isActive: false }],
    ['a password reset', { password: 'another-long-password' }],
    ['a removal from the site', { siteIds: [] }],
  ])('the next contact after %s removes the session and the PIN', async (_, changes) => {
    await fixture.admin.patch(`/users/${fixture.guard.id}`, changes);

    await device.goOnline();

    await waitUntil(() => !getPinRecord(fixture.guard));
    expect(device.stores.session.listSessions()).toEqual([]);
  });

  test('an active user who is removed from the site loses the PIN', async () => {
    await unlockGuard();
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [] });

    await device.goOnline();

    await waitUntil(() => !getPinRecord(fixture.guard));
    expect(device.stores.session.getState().hasPin).toBe(false);
  });
});
