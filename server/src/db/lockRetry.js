import { sleep } from '../sleep.js';
import { isLockTimeout } from './errors.js';

// Below PostgreSQL's deadlock_timeout of 1 s.
const LOCK_TIMEOUT_MS = 200;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 12;

/**
 * For a `write` that cannot acquire its locks in the order of other transactions. When it is
 * blocked, it releases its locks and runs again, so that the other transaction can commit. The
 * short lock timeout applies until the transaction of `db` ends.
 */
export async function retryOnLockTimeout(db, write) {
  await db.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}; SAVEPOINT lock_attempt`);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await write();
    } catch (error) {
      if (!isLockTimeout(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await db.query('ROLLBACK TO SAVEPOINT lock_attempt');
      await sleep(RETRY_DELAY_MS);
    }
  }
}
