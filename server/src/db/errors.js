const FOREIGN_KEY_VIOLATION = '23503';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention. Then Node's socket error codes.
const TRANSIENT_CODE_PATTERN =
  /^(08|40|53|57)|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const TRANSIENT_MESSAGE_PATTERN = /Connection terminated|trying to connect|is not queryable/;

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION;
}

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error) {
  return (
    error.severity === 'FATAL' ||
    TRANSIENT_CODE_PATTERN.test(error.code) ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}
