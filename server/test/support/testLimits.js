/**
 * For every server that a test starts. On a slow machine, a test can hold a lock for longer than the
 * default timeouts. One admin also creates the sites and users of all the app's tests.
 */
export const TEST_LIMITS = {
  LOCK_TIMEOUT_MS: '30000',
  STATEMENT_TIMEOUT_MS: '30000',
  IDLE_TRANSACTION_TIMEOUT_MS: '30000',
  USER_WRITE_LIMIT: '1000000',
};
