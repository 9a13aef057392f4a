/** An error whose `message` is written for the user. `field` names the form field that it is about. */
export class UserFacingError extends Error {
  constructor(message, { field = null, cause } = {}) {
    super(message, { cause });
    this.field = field;
  }
}

export function getErrorMessage(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong, try again';
}
