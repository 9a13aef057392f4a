import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { ApiError } from './errors.js';

/** The counters are rows of `options.tableName`, so all server processes share them. */
export function createRateLimiter(pool, options) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableCreated: true,
    ...options,
  });
}

function createLimitError(errorCode, { msBeforeNext }) {
  return new ApiError(errorCode, { headers: { 'Retry-After': Math.ceil(msBeforeNext / 1000) } });
}

/** Increments the counter of `key`. Throws `errorCode` when it then exceeds the limit. */
export async function consumePoint(limiter, key, errorCode) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof Error ? rejection : createLimitError(errorCode, rejection);
  }
}

/** Throws `errorCode` when the counter of `key` has reached the limit. */
export async function requireRemainingPoint(limiter, key, errorCode) {
  const counter = await limiter.get(key);
  if (counter?.remainingPoints === 0) throw createLimitError(errorCode, counter);
}
