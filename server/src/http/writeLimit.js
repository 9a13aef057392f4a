import { consumePoint, createRateLimiter } from './rateLimits.js';

const WINDOW_SECONDS = 60 * 60;

/** Returns `countWrite`, which throws a 429 once `user` has made `writeLimit` writes in an hour. */
export function createWriteLimit(pool, writeLimit) {
  const limiter = createRateLimiter(pool, {
    tableName: 'write_counts',
    keyPrefix: 'user',
    points: writeLimit,
    duration: WINDOW_SECONDS,
  });

  return async function countWrite(route, user) {
    if (route.method === 'get' || !user || route.isUrgent || route.ignoresWriteLimit) return;
    await consumePoint(limiter, user.id, 'write_limit_reached');
  };
}
