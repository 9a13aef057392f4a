import ipaddr from 'ipaddr.js';

import { hashSha256 } from '../accounts/secrets.js';
import { ApiError } from '../http/errors.js';
import { consumePoint, createRateLimiter, requireRemainingPoint } from '../http/rateLimits.js';
import { createKeyedLimit } from '../keyedLimit.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_NETWORK = 10;
const MAX_FAILURES_PER_NETWORK = 100;
// Argon2 runs in libuv's pool of 4 threads.
const MAX_CONCURRENT_ATTEMPTS_PER_NETWORK = 3;

/** An IPv6 client can use any address of its /64. An IPv4-mapped address counts as IPv4. */
function getNetwork(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return String(ipAddress);
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Returns `throttleSignIn`, which counts the attempts that throw an ApiError. A password change
 * verifies the password too, so its attempts use the same counters.
 */
export function createSignInThrottle(pool) {
  const createLimiter = (keyPrefix, points) =>
    createRateLimiter(pool, {
      tableName: 'rate_limits',
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  const accountLimiter = createLimiter('account', MAX_FAILURES_PER_EMAIL_AND_NETWORK);
  const networkLimiter = createLimiter('address', MAX_FAILURES_PER_NETWORK);
  // Without these queues, any number of parallel attempts could start before the first one fails.
  const runAccountTask = createKeyedLimit({ concurrency: 1 });
  const runNetworkTask = createKeyedLimit({ concurrency: MAX_CONCURRENT_ATTEMPTS_PER_NETWORK });

  async function runCountedAttempt({ accountKey, networkKey, errorCode }, runAttempt) {
    await requireRemainingPoint(accountLimiter, accountKey, errorCode);
    await requireRemainingPoint(networkLimiter, networkKey, errorCode);
    try {
      const result = await runAttempt();
      await accountLimiter.delete(accountKey);
      return result;
    } catch (error) {
      if (error instanceof ApiError) {
        await consumePoint(accountLimiter, accountKey, errorCode);
        await consumePoint(networkLimiter, networkKey, errorCode);
      }
      throw error;
    }
  }

  return async function throttleSignIn({ email, ipAddress, errorCode }, runAttempt) {
    const network = getNetwork(ipAddress);
    const accountKey = hashSha256(`${network} ${email}`).toString('hex');
    const networkKey = hashSha256(network).toString('hex');
    // Keeps attempts out of the queues while the network is throttled or the database is frozen.
    await requireRemainingPoint(networkLimiter, networkKey, errorCode);
    return runAccountTask(accountKey, () =>
      runNetworkTask(networkKey, () =>
        runCountedAttempt({ accountKey, networkKey, errorCode }, runAttempt)
      )
    );
  };
}
