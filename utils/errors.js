/** An error whose `message` is displayed to the user. `field` is the path of the invalid field. */
export class UserFacingError extends Error {
  constructor(message, { field = null, cause } = {}) {
    super(message, { cause });
    this.field = field;
  }
}

export function getErrorMessage(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong, try again';
}
