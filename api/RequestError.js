import { UserFacingError } from '../utils/errors';

/** A failed request. `status` is null when no response came from the Gatebook server. */
export class RequestError extends UserFacingError {
  constructor({
    status = null,
    code = 'no_response',
    field,
    conflict,
    mapping,
    retryAfterSeconds,
    message = 'No answer from the server',
  } = {}) {
    super(message, { field });
    this.status = status;
    this.code = code;
    this.conflict = conflict;
    this.mapping = mapping;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get isServerUnavailable() {
    return this.status === null || this.status >= 500;
  }

  get isAccountDeactivated() {
    return this.code === 'account_deactivated';
  }

  get isWriteLimitReached() {
    return this.code === 'write_limit_reached';
  }

  /** True when the server rejected the request's content, so that a retry would fail too. */
  get isRejection() {
    return !this.isServerUnavailable && this.status !== 401 && this.status !== 429;
  }
}
