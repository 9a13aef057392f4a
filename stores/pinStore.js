import { DAY_MS } from '@gatebook/domain/time';

import { createMutex, ignoreError } from '../utils/async';
import { UserFacingError } from '../utils/errors';
import { formatCount } from '../utils/text';

/**
 * @typedef {object} PinRecord
 * @property {string} salt
 * @property {string} hash
 * @property {number} attemptCount The attempts since the last correct one.
 * @property {number} unconfirmedMs The time since the server last confirmed the account.
 * @property {number} deviceTime When `unconfirmedMs` was measured.
 */

export const PIN_LENGTH = 6;

const MAX_ATTEMPT_COUNT = 5;
const MAX_UNCONFIRMED_MS = 14 * DAY_MS;
const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const REPETITION_PATTERN = /^(\d{1,3})\1+$/;
const DIGIT_SEQUENCES = ['01234567890', '09876543210'];

const BLOCKED_MESSAGE = 'Too many wrong PINs. Sign in with your password.';
const EXPIRED_MESSAGE = 'This PIN has expired. Connect this device to the network.';

/** Throws a UserFacingError unless `pin` can be a new PIN. */
export function validateNewPin(pin) {
  if (!PIN_PATTERN.test(pin)) throw new UserFacingError(`A PIN has ${PIN_LENGTH} digits`);
  if (REPETITION_PATTERN.test(pin) || DIGIT_SEQUENCES.some((digits) => digits.includes(pin))) {
    throw new UserFacingError('That PIN is too easy to guess. Choose another.');
  }
}

function throwStorageError(cause) {
  throw new UserFacingError('This device could not use its secure storage. Try again.', { cause });
}

function isBlocked({ attemptCount }) {
  return attemptCount >= MAX_ATTEMPT_COUNT;
}

function isExpired({ unconfirmedMs }) {
  return unconfirmedMs >= MAX_UNCONFIRMED_MS;
}

/** The users' PINs on this device. Each is a PinRecord in `tokenStorage`, and nowhere else. */
export function createPinStore({ tokenStorage, hashSha256, createId, getDeviceTime }) {
  const runExclusively = createMutex();

  function hashPin(pin, salt) {
    return hashSha256(`${salt}:${pin}`);
  }

  /** A backward change of the clock counts as elapsed time too, so it cannot renew a PIN. */
  async function readRecord(userId) {
    const record = await tokenStorage.getPinRecord(userId).catch(throwStorageError);
    if (!record) throw new UserFacingError('This PIN no longer works. Sign in with your password.');
    const deviceTime = getDeviceTime();
    const unconfirmedMs = record.unconfirmedMs + Math.abs(deviceTime - record.deviceTime);
    return { ...record, unconfirmedMs, deviceTime };
  }

  function writeRecord(userId, record) {
    return tokenStorage.setPinRecord(userId, record).catch(throwStorageError);
  }

  function updateRecord(userId, changes) {
    const applyChanges = async () =>
      writeRecord(userId, { ...(await readRecord(userId)), ...changes });
    return runExclusively(applyChanges).catch(ignoreError);
  }

  async function verifyPin(userId, pin) {
    const record = await readRecord(userId);
    if (isBlocked(record)) throw new UserFacingError(BLOCKED_MESSAGE);
    if (isExpired(record)) {
      await writeRecord(userId, record);
      throw new UserFacingError(EXPIRED_MESSAGE);
    }

    // Stored before the comparison, so that killing the app cannot undo an attempt.
    const attemptCount = record.attemptCount + 1;
    await writeRecord(userId, { ...record, attemptCount });
    if ((await hashPin(pin, record.salt)) !== record.hash) {
      const remainingCount = MAX_ATTEMPT_COUNT - attemptCount;
      if (remainingCount === 0) throw new UserFacingError(BLOCKED_MESSAGE);
      throw new UserFacingError(`Wrong PIN. ${formatCount(remainingCount, 'attempt')} left.`);
    }
    await writeRecord(userId, { ...record, attemptCount: 0 });
  }

  return {
    async savePin(userId, pin) {
      validateNewPin(pin);
      const salt = createId();
      const hash = await hashPin(pin, salt);
      await runExclusively(async () => {
        // Changing a PIN does not postpone its expiry.
        const { unconfirmedMs = 0 } = await readRecord(userId).catch(() => ({}));
        const deviceTime = getDeviceTime();
        await writeRecord(userId, { salt, hash, attemptCount: 0, unconfirmedMs, deviceTime });
      });
    },

    /** Rejects with a UserFacingError unless `pin` is correct, not blocked and not expired. */
    verifyPin: (userId, pin) => runExclusively(() => verifyPin(userId, pin)),

    /** Resolves with whether `verifyPin` would accept the correct PIN. */
    async isPinUsable(userId) {
      const record = await runExclusively(() => readRecord(userId)).catch(() => null);
      return record !== null && !isBlocked(record) && !isExpired(record);
    },

    recordElapsedTime: (userId) => updateRecord(userId, {}),
    recordConfirmation: (userId) => updateRecord(userId, { unconfirmedMs: 0 }),

    /** A failure is ignored, since a PinRecord opens nothing without its session. */
    deletePin: (userId) =>
      runExclusively(() => tokenStorage.deletePinRecord(userId)).catch(ignoreError),
  };
}
