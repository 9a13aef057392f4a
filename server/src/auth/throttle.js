import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { hashSha256 } from '../accounts/secrets.js';
import { ApiError } from '../http/errors.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

/**
 * Returns `throttleSignIn`, whose counters are shared by all server processes. A password change
 * verifies the password too, so its attempts use the same counters.
 */
export function createSignInThrottle(pool) {
  function createLimiter(keyPrefix, points) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  }

  const accountLimiter = createLimiter('account', MAX_FAILURES_PER_EMAIL_AND_ADDRESS);
  const addressLimiter = createLimiter('address', MAX_FAILURES_PER_ADDRESS);

  // An attempt is counted before it runs and refunded on success, so that parallel attempts cannot
  // exceed the limit.
  return async function throttleSignIn({ email, ipAddress, errorCode }, runAttempt) {
    const accountKey = hashSha256(`${ipAddress} ${email}`).toString('hex');
    const addressKey = hashSha256(String(ipAddress)).toString('hex');
    try {
      await accountLimiter.consume(accountKey);
      await addressLimiter.consume(addressKey);
    } catch (rejection) {
      if (rejection instanceof Error) throw rejection;
      const headers = { 'Retry-After': Math.ceil(rejection.msBeforeNext / 1000) };
      throw new ApiError(errorCode, { headers });
    }
    const result = await runAttempt();
    await accountLimiter.delete(accountKey);
    await addressLimiter.reward(addressKey);
    return result;
  };
}
