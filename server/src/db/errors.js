import { QueueTimeoutError } from '../keyedLimit.js';

const FOREIGN_KEY_VIOLATION = '23503';
const READ_ONLY_TRANSACTION = '25006';
const UNDEFINED_TABLE = '42P01';
const LOCK_NOT_AVAILABLE = '55P03';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention. Then Node's socket error codes.
const TRANSIENT_CODE_PATTERN =
  /^(08|40|53|57)|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|trying to connect|is not queryable/;

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION;
}

export function isUndefinedTable(error) {
  return error.code === UNDEFINED_TABLE;
}

export function isLockTimeout(error) {
  return error.code === LOCK_NOT_AVAILABLE;
}

/** True when PostgreSQL sent no response within pg's `query_timeout`. */
export function isResponseTimeout(error) {
  return error.message === 'Query read timeout';
}

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error) {
  return (
    error.severity === 'FATAL' ||
    error.code === READ_ONLY_TRANSACTION ||
    error instanceof QueueTimeoutError ||
    isLockTimeout(error) ||
    isResponseTimeout(error) ||
    TRANSIENT_CODE_PATTERN.test(error.code) ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}
